import type { Reading, SpanStyle } from '@facing/contract';

import { resolveLink } from '../archive';
import type { Dialect, ElementKind, Look, Ruby } from '../markup';
import {
    attribute,
    child,
    decodeXml,
    descendants,
    element,
    isElement,
    localName,
    parseXml,
    textOf,
    visit,
    type XmlElement,
    type XmlFile,
    type XmlNode,
} from '../xml';
import { type ClassStyles, stylesOfDeclarations } from './styles';

const wordsIn = (list: string): string[] => list.split(' ');
const entriesFor = <Value>(value: Value, names: string): [string, Value][] => wordsIn(names).map(name => [name, value]);

const KINDS = new Map<string, ElementKind>([
    ...entriesFor<ElementKind>(
        'block',
        'address article aside blockquote body caption center col colgroup dd details div dl dt fieldset figcaption figure footer form',
    ),
    ...entriesFor<ElementKind>('block', 'h1 h2 h3 h4 h5 h6 header hgroup hr legend li main nav ol p pre section summary table tbody td tfoot th thead tr ul'),
    ...entriesFor<ElementKind>('object', 'audio canvas embed iframe img input math object picture select svg switch textarea video'),
    ...entriesFor<ElementKind>('anchor', 'link meta noscript script style template'),
    ...entriesFor<ElementKind>('ignored', 'rp rt rtc wbr'),
    ['br', 'text'],
    ['rb', 'transparent'],
    ['ruby', 'ruby'],
]);
const TAG_STYLES = new Map<string, SpanStyle>([
    ...entriesFor<SpanStyle>('italic', 'cite dfn em i var'),
    ...entriesFor<SpanStyle>('bold', 'b strong'),
    ...entriesFor<SpanStyle>('other', 'code del ins kbd mark q s samp strike sub sup tt u'),
]);
const WITH_TWIN = /^(?:p|div|pre|h[1-6])$/;
const WITHOUT_TWINS_INSIDE = /^(?:nav|hgroup|summary|legend)$/;
const UNCLOSED_VOID_TAG = /<(br|hr|img|link|meta|col)(\s[^<>]*[^/<>]|\s)?>|<\/(?:br|hr|img|link|meta|col)>/g;
const NOTE_MARK = /^[[(（〔]?(?:[*†‡§※＊注]{0,3}\p{N}{0,4}|[a-z])[\])）〕]?$/u;
const BACK_ARROW = /^[↩↑←⤴^][\ufe0e\ufe0f]?$/;

const navigationLabels = new WeakSet<XmlElement>();

/** Some books hold HTML that is not quite XML. */
export function parseXhtml(bytes: Uint8Array): XmlFile {
    return parseXml(decodeXml(bytes).replace(UNCLOSED_VOID_TAG, (_, name?: string, attributes = '') => (name ? `<${name}${attributes}/>` : '')));
}

export function hasType(candidate: XmlElement, type: string): boolean {
    return wordsIn(candidate.attributes['epub:type'] ?? '').includes(type) || candidate.attributes.role === `doc-${type}`;
}

export function setLanguage({ attributes }: XmlElement, language: string): void {
    attributes['xml:lang'] = language;
    if ('lang' in attributes) attributes.lang = language;
    if (attributes.dir === 'rtl') attributes.dir = 'ltr';
}

export interface XhtmlContext {
    path: string;
    classes: ClassStyles;
    /** The book's pages are set right to left, so a translation beside them must state its own direction. */
    rightToLeft?: boolean;
}

export function xhtmlDialect({ path, classes, rightToLeft }: XhtmlContext): Dialect {
    const direction: Record<string, string> = rightToLeft ? { dir: 'ltr' } : {};
    return {
        mixedContent: true,
        kindOf,
        lookOf: wrapper => lookOf(wrapper, classes),
        textOf: () => '\n',
        rubyOf,
        roleOf(container, ancestors) {
            const around = [...ancestors, container];
            if (around.some(block => /^h[1-6]$/.test(block.name))) return 'heading';
            return around.some(block => block.name.endsWith('caption') || hasType(block, 'footnote')) ? 'caption' : 'paragraph';
        },
        figuresIn(object) {
            const links = [
                ...descendants(object, 'img').map(img => img.attributes.src),
                ...descendants(object, 'image').map(image => attribute(image, 'href')),
            ];
            return links.flatMap(link => (link && resolveLink(path, link)?.path) || []);
        },
        write: text => [text === '\n' ? element('br') : text],
        adopt(copy, language) {
            const isBlock = kindOf(copy) === 'block';
            if (isBlock || attribute(copy, 'lang') || copy.attributes.dir) setLanguage(copy, language);
            if (isBlock) Object.assign(copy.attributes, direction);
        },
        repeats: pin => kindOf(pin) === 'note' || localName(pin) === 'math',
        hasTwin: (container, ancestors) => WITH_TWIN.test(container.name) && !ancestors.some(block => WITHOUT_TWINS_INSIDE.test(block.name)),
        appended: (translation, container, language) => [
            navigationLabels.has(container) ? ' / ' : element('br'),
            element('span', { 'xml:lang': language, ...direction }, translation),
        ],
    };
}

/** An entry of a navigation list must stay one link, so its text is translated inside the link. */
export function markNavigationLabels(body: XmlElement): void {
    for (const nav of descendants(body, 'nav')) {
        visit(nav, item => {
            const label = item.name === 'li' && (child(item, 'a') ?? child(item, 'span'));
            if (label) navigationLabels.add(label);
        });
    }
}

function kindOf(node: XmlElement): ElementKind {
    const known = KINDS.get(localName(node));
    if (known) return known;
    if (navigationLabels.has(node)) return 'block';
    if (node.children.length === 0 || (hasType(node, 'pagebreak') && textOf(node).length < 10)) return 'anchor';
    if (node.name === 'sup' || node.name === 'a') return noteKind(node) ?? 'wrapper';
    return 'wrapper';
}

/** A bare number that links somewhere is a note's mark only if it is raised, bracketed or declared so. */
function noteKind(node: XmlElement): ElementKind | null {
    const [link] = descendants(node, 'a').filter(candidate => candidate.attributes.href?.includes('#'));
    if (!link) return null;
    const mark = textOf(node).trim();
    if (BACK_ARROW.test(mark)) return 'object';
    if (hasType(link, 'noteref')) return 'note';
    const isSetApart = descendants(node, 'sup').length > 0 || /^[^\p{L}\p{N}]|注/u.test(mark) || /note|fn/i.test(link.attributes.class ?? '');
    return mark && isSetApart && NOTE_MARK.test(mark) ? 'note' : null;
}

function lookOf({ name, attributes }: XmlElement, classes: ClassStyles): Look | null {
    if (name === 'a' && attributes.href !== undefined) return { key: 'link', styles: ['link'], isUnit: true };
    const styles = [
        ...(TAG_STYLES.has(name) ? [TAG_STYLES.get(name) as SpanStyle] : []),
        ...wordsIn(attributes.class ?? '').flatMap(className => classes.get(className) ?? []),
        ...(attributes.style ? stylesOfDeclarations(attributes.style) : []),
    ];
    return styles.length ? { key: [name, attributes.class, attributes.style].join(), styles } : null;
}

/** Readings follow their bases, each its own or all together. */
function rubyOf(ruby: XmlElement): Ruby {
    const isAnnotation = (node: XmlNode): boolean => isElement(node) && KINDS.get(node.name) === 'ignored';
    const base = ruby.children.filter(node => !isAnnotation(node) && (isElement(node) || node.trim()));
    const spoken = descendants(ruby, 'rt').map(rt => textOf(rt).trim());
    const reading: Reading = { base: base.map(textOf).join('').trim(), reading: spoken.join('') };
    return { base, readings: [reading] };
}
