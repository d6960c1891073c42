import type { Reading } from '@facing/contract';

import { isElement, type XmlElement, type XmlNode } from '../xml';
import type { Dialect } from './dialect';

const MAX_READING_LENGTH = 120;

/** Text or a pin, with the wrappers around it, outermost first. */
export interface Piece {
    path: XmlElement[];
    text: string;
    /** White space in it is meant as written. */
    exact?: boolean;
    pin?: XmlElement;
    pinKind?: 'note' | 'object' | 'anchor';
}

export interface Flattened {
    pieces: Piece[];
    readings: Reading[];
    /** Wrappers that links can lead to. */
    targets: XmlElement[];
}

export function targetName({ name, attributes }: XmlElement): string | undefined {
    return attributes.id ?? (name === 'a' ? attributes.name : undefined);
}

/** A passage's nested markup as a flat list. */
export function flatten(nodes: XmlNode[], dialect: Dialect, exact: boolean): Flattened {
    const flat: Flattened = { pieces: [], readings: [], targets: [] };

    function walk(node: XmlNode, path: XmlElement[]): void {
        if (!isElement(node)) return void (dialect.mixedContent && flat.pieces.push({ path, text: node, exact }));
        const kind = dialect.kindOf(node);
        if (kind === 'note' || kind === 'object' || kind === 'anchor') return void flat.pieces.push({ path, text: '', pin: node, pinKind: kind });
        if (targetName(node)) flat.targets.push(node);
        if (kind === 'properties' || kind === 'ignored') return;
        if (kind === 'text') return void flat.pieces.push({ path, text: dialect.textOf(node), exact: true });
        if (kind === 'ruby' && dialect.rubyOf) {
            const { base, readings } = dialect.rubyOf(node);
            flat.readings.push(...readings.filter(reading => [reading.base, reading.reading].every(text => text && text.length <= MAX_READING_LENGTH)));
            const outsideRun = path.filter(wrapper => dialect.kindOf(wrapper) !== 'run');
            return base.forEach(part => walk(part, outsideRun));
        }
        const inner = kind === 'transparent' ? path : [...path, node];
        for (const part of node.children) walk(part, inner);
    }

    for (const node of nodes) walk(node, []);
    return flat;
}
