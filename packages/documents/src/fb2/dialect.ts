import type { SpanStyle } from '@facing/contract';

import type { Dialect, ElementKind } from '../markup';
import { attribute, localName, textOf, type XmlElement } from '../xml';

const STYLES = new Map<string, SpanStyle>([
    ['emphasis', 'italic'],
    ['strong', 'bold'],
    ...['style', 'strikethrough', 'sub', 'sup', 'code'].map((name): [string, SpanStyle] => [name, 'other']),
]);
const CELLS = ['td', 'th', 'date'];
const NOTE_MARK = /^[[{(]?(?:\d{1,4}|\*+)[\]})]$|^\*+$/;

export function linkedId(link: XmlElement | undefined): string | undefined {
    return /^#(.+)/.exec(attribute(link, 'href') ?? '')?.[1];
}

export function isNotes(body: XmlElement): boolean {
    return /notes|comments/i.test(body.attributes.name ?? '');
}

function kindOf(node: XmlElement): ElementKind {
    const name = localName(node);
    if (name === 'image') return 'object';
    if (name === 'a') return node.attributes.type === 'note' || (linkedId(node) && NOTE_MARK.test(textOf(node).trim())) ? 'note' : 'wrapper';
    return STYLES.has(name) ? 'wrapper' : 'block';
}

export const fb2Dialect: Dialect = {
    mixedContent: true,
    kindOf,
    lookOf(wrapper) {
        const style = STYLES.get(localName(wrapper));
        return style ? { key: `${wrapper.name} ${wrapper.attributes.name}`, styles: [style] } : { key: 'link', styles: ['link'], isUnit: true };
    },
    textOf,
    roleOf(container, ancestors) {
        if (ancestors.some(isNotes)) return 'caption';
        return container.name === 'subtitle' || ancestors.at(-1)?.name === 'title' ? 'heading' : 'paragraph';
    },
    figuresIn: image => [linkedId(image) ?? []].flat(),
    write: text => [text],
    adopt({ attributes }, language) {
        if (attributes['xml:lang']) attributes['xml:lang'] = language;
    },
    repeats: pin => kindOf(pin) === 'note',
    hasTwin: container => !CELLS.includes(container.name),
    appended: translation => [' / ', ...translation],
};
