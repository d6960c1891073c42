import type { BlockRole } from '@facing/engine/page';

import { endsSentence, type Passage } from '../flowing';
import { element, GROUP_PREFIX, isElement, textOf, visit, type XmlElement, type XmlNode } from '../xml';
import type { Dialect } from './dialect';
import { type Piece, targetName } from './pieces';
import { type Inline, readInline } from './read-inline';

/** Where a passage stands in its file. */
export interface Place {
    dialect: Dialect;
    inline: Inline;
    /** Holds the passage's nodes, inside `container`. */
    group: XmlElement;
    container: XmlElement;
    /** The passage is all that its container holds, and the format lets that have a twin. */
    hasTwin: boolean;
}

export interface Slot {
    passage: Passage;
    /** Missing for a picture. */
    place?: Place;
}

/** Lists the passages of XML parts in reading order. Reading a file and rewriting it both go through it, so they always agree. */
export class Scanner {
    readonly slots: Slot[] = [];
    /** The index of the passage that each link target lies in or before. */
    readonly targets = new Map<string, number>();
    /** The index of the first passage in or after each block. */
    readonly starts = new Map<XmlElement, number>();

    scan(container: XmlElement, dialect: Dialect, ancestors: XmlElement[] = []): void {
        this.noteTarget(container);
        this.starts.set(container, this.slots.length);
        const stretches = splitIntoStretches(container, dialect);
        const isAlone = stretches.filter(stretch => Array.isArray(stretch) || dialect.kindOf(stretch) !== 'properties').length === 1;
        container.children = stretches.map(stretch => (Array.isArray(stretch) ? element(`${GROUP_PREFIX}passage`, {}, stretch) : stretch));
        const inside = [...ancestors, container];
        stretches.forEach((stretch, index) => {
            if (Array.isArray(stretch)) this.addPassage(container.children[index] as XmlElement, container, ancestors, dialect, isAlone);
            else if (holdsBlock(stretch, dialect)) this.scan(stretch, dialect, inside);
        });
    }

    private noteTarget(candidate: XmlElement): void {
        const name = targetName(candidate);
        if (name) this.targets.set(name, this.slots.length);
    }

    private addPassage(group: XmlElement, container: XmlElement, ancestors: XmlElement[], dialect: Dialect, isAlone: boolean): void {
        if (group.children.every(node => !isElement(node) && !node.trim())) return;
        const role = dialect.roleOf(container, ancestors);
        const inline = readInline(group.children, dialect, { exactSpaces: container.name === 'pre', isHeading: role === 'heading' });
        if (dialect.mixedContent) visit(group, inner => this.noteTarget(inner));
        const leading = new Set(inline.lead);
        this.addFigures(
            inline.pins.filter(pin => leading.has(pin)),
            dialect,
        );
        if (inline.text) {
            const place = { dialect, inline, group, container, hasTwin: isAlone && dialect.hasTwin(container, ancestors) };
            this.slots.push({ passage: passageOf(inline, role), place });
        }
        this.addFigures(
            inline.pins.filter(pin => !leading.has(pin)),
            dialect,
        );
        for (const { pin } of inline.pins) if (pin) dialect.follow?.(pin);
    }

    private addFigures(pins: Piece[], dialect: Dialect): void {
        for (const { pin, pinKind } of pins) {
            for (const figure of pin && pinKind === 'object' ? dialect.figuresIn(pin) : [])
                this.slots.push({ passage: { text: '', role: 'paragraph', figure } });
        }
    }
}

function passageOf({ text, spans, readings }: Inline, role: BlockRole): Passage {
    return { text, role, spans, readings };
}

function holdsBlock(node: XmlNode, dialect: Dialect): boolean {
    if (!isElement(node)) return false;
    const kind = dialect.kindOf(node);
    return kind === 'block' || ((kind === 'wrapper' || kind === 'transparent') && node.children.some(inner => holdsBlock(inner, dialect)));
}

/** A container's children as runs of inline nodes, and the elements between them. */
function splitIntoStretches(container: XmlElement, dialect: Dialect): (XmlNode[] | XmlElement)[] {
    const stretches: (XmlNode[] | XmlElement)[] = [];
    const nodes = dialect.mixedContent ? container.children : container.children.filter(isElement);
    let current: XmlNode[] | null = null;
    for (const [index, node] of nodes.entries()) {
        if (isElement(node) && (holdsBlock(node, dialect) || dialect.kindOf(node) === 'properties' || endsParagraph(nodes, index))) {
            stretches.push(node);
            current = null;
        } else if (current) current.push(node);
        else stretches.push((current = [node]));
    }
    return stretches;
}

/** Many books part their paragraphs with line breaks alone: after a sentence's end, or two in a row. */
function endsParagraph(nodes: XmlNode[], index: number): boolean {
    const isBreak = (node: XmlNode | undefined): boolean => isElement(node) && node.name === 'br';
    if (!isBreak(nodes[index])) return false;
    const beside = (step: number): XmlNode | undefined => {
        const next = nodes[index + step];
        return typeof next === 'string' && !next.trim() ? nodes[index + 2 * step] : next;
    };
    return isBreak(beside(1)) || isBreak(beside(-1)) || (beside(1) !== undefined && endsSentence(textOf(beside(-1)).trimEnd()));
}
