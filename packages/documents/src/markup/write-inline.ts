import type { StyledText } from '@facing/contract';

import { stretchesOf } from '../flowing';
import { clone, element, isElement, removeChildren, visit, type XmlElement, type XmlNode } from '../xml';
import type { Dialect } from './dialect';
import { type Piece, targetName } from './pieces';
import type { Inline } from './read-inline';

const LABEL_BEFORE_TAB = /^(\S{1,12})\t/;
const LABEL_AFTER_TAB = /\t(\S{1,12})$/;

export interface WriteOptions {
    language: string;
    /** The source stays in the file, so nothing that must be unique is written again. */
    besideSource: boolean;
}

/** The translation in the markup of its source. */
export function writeInline(source: Inline, translation: StyledText, dialect: Dialect, { language, besideSource }: WriteOptions): XmlNode[] {
    const root = element('');
    const open: { wrapper: XmlElement; copy: XmlElement; closing: XmlNode[] }[] = [];
    const named = new Set<XmlElement>();

    function closeDownTo(depth: number): void {
        for (const { copy, closing } of open.splice(depth)) copy.children.push(...closing);
    }

    function put(wrappers: XmlElement[], nodes: XmlNode[]): void {
        const path = besideSource ? wrappers.filter(wrapper => !dialect.staysSingle?.(wrapper)) : wrappers;
        const differs = path.findIndex((wrapper, depth) => open[depth]?.wrapper !== wrapper || dialect.kindOf(wrapper) === 'run');
        closeDownTo(differs < 0 ? path.length : differs);
        for (const wrapper of path.slice(open.length)) {
            const { copy, closing } = shellOf(wrapper, dialect, language);
            if (besideSource || named.has(wrapper)) forgetNames(copy);
            named.add(wrapper);
            (open.at(-1)?.copy ?? root).children.push(copy);
            open.push({ wrapper, copy, closing });
        }
        (open.at(-1)?.copy ?? root).children.push(...nodes);
    }

    for (const { path, text, exact, pin } of piecesFor(source, withTabsOf(source.text, translation))) {
        if (pin && !besideSource) put(path, [pin]);
        else if (pin && dialect.repeats(pin)) put(path, [forgetNames(clone(pin))]);
        for (const part of (exact ? text : text.replace(/\s+/g, ' ')).split(/([\t\n])/)) {
            if (part) put(part === '\n' && dialect.breaksOutsideRuns ? [] : path, dialect.write(part));
        }
    }
    for (const { path, pin } of besideSource ? source.trail : []) {
        if (!pin || !dialect.endsPage?.(pin) || path.length === 0) continue;
        removeChildren(path[path.length - 1], node => node === pin);
        put(path, [pin]);
    }
    closeDownTo(0);
    const lost = besideSource ? [] : source.targets.filter(target => !named.has(target));
    return [...lost.map(target => element('span', { id: targetName(target) ?? '' })), ...root.children];
}

/** A copy of an element without its content: its properties before the content are in it, and those after the content are `closing`. */
export function shellOf(original: XmlElement, dialect: Dialect, language: string): { copy: XmlElement; closing: XmlNode[] } {
    const children = original.children.filter(isElement);
    const isProperties = (node: XmlElement): boolean => dialect.kindOf(node) === 'properties';
    const content = children.findIndex(node => !isProperties(node));
    const opening = content < 0 ? children : children.slice(0, content);
    const copy = element(original.name, { ...original.attributes }, opening.map(clone));
    dialect.adopt(copy, language);
    return { copy, closing: children.slice(opening.length).filter(isProperties).map(clone) };
}

export function forgetNames(copy: XmlElement): XmlElement {
    visit(copy, ({ name, attributes }) => {
        delete attributes.id;
        if (name === 'a') delete attributes.name;
    });
    return copy;
}

/** Pins and links that the translation lacks follow it. */
function piecesFor(source: Inline, translation: StyledText): Piece[] {
    const unplaced = new Set(source.spans.map(span => span.id));
    const words = (text: string, path = source.plainPath): Piece => ({ path, text: text.replace(/\r\n?/g, '\n'), exact: true });
    const body = stretchesOf(translation).flatMap(({ text, span }): Piece[] => {
        const mark = span && source.marks[span.id - 1];
        if (!mark) return [words(text)];
        if (mark.pins.length > 0) return [words(text), ...(unplaced.delete(span.id) ? mark.pins : [])];
        if (text) unplaced.delete(span.id);
        return [words(text, mark.path)];
    });
    const rest = source.spans.flatMap(({ id, start, end, styles }): Piece[] => {
        if (!unplaced.has(id)) return [];
        const { path, pins } = source.marks[id - 1];
        return styles.includes('link') && path !== source.plainPath ? [words(' '), words(source.text.slice(start, end), path)] : pins;
    });
    return [...source.lead, ...body, ...rest, ...source.trail];
}

/** Translators turn the tab after an item's number, or before a page number, into a space. */
function withTabsOf(source: string, { text, spans }: StyledText): StyledText {
    const [before, after] = [LABEL_BEFORE_TAB.exec(source)?.[1], LABEL_AFTER_TAB.exec(source)?.[1]];
    const opened = before && text.startsWith(`${before} `) ? `${before}\t${text.slice(before.length + 1)}` : text;
    return { text: after && opened.endsWith(` ${after}`) ? `${opened.slice(0, -after.length - 1)}\t${after}` : opened, spans };
}
