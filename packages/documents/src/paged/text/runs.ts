import { type Box, boxAround, cornersOf, type Point, turnPoint } from '@facing/engine/page';

import type { Colours } from './paper';

// Lengths throughout this folder are in pixels, and thresholds in ems.
export const ASCENT = 0.85;
export const DESCENT = 0.25;
/** From the middle of a vertical column to where a baseline would be, were the column laid on its side. */
export const COLUMN_BASELINE = (ASCENT - DESCENT) / 2;

export const UNSPACED = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\u3000-\u303fー・\uff00-\uffef]/u;

/** A stretch of text in one font, as a file gives it, in the pixels of the upright page. */
export interface PageRun {
    text: string;
    /** The middle of its baseline. */
    middle: Point;
    length: number;
    size: number;
    /** Of the direction of writing, clockwise: 90 for a vertical column. */
    angle: number;
    vertical: boolean;
    /** The file puts a space before it. */
    spaced: boolean;
    bold: boolean;
    math: boolean;
    /** A formula in two dimensions, or a part of one, which plain text cannot show. */
    stacked: boolean;
}

/**
 * A run in its flow: the page turned so that the writing goes right and the lines go down.
 * Vertical Japanese and sideways pages are thus laid out by the same rules as upright text.
 */
export interface Run extends Omit<PageRun, 'middle' | 'length' | 'angle'> {
    box: Box;
    baseline: number;
    /** Its place in the file. */
    order: number;
    colours: Colours;
    /** Over its ruby. */
    ruby?: { box: Box; base: string; reading: string }[];
}

export const rightOf = (box: Box): number => box.x + box.w;
export const bottomOf = (box: Box): number => box.y + box.h;
export const lastOf = <Item>(items: readonly Item[]): Item => items[items.length - 1];
export const sumOf = <Item>(items: readonly Item[], amount: (item: Item) => number): number => items.reduce((sum, item) => sum + amount(item), 0);
export const countOf = (text: string, pattern: RegExp): number => text.match(pattern)?.length ?? 0;

export function quantileOf(values: number[], share: number): number {
    return [...values].sort((a, b) => a - b)[Math.floor((values.length - 1) * share)];
}

/** The key that carries most weight. */
export function commonest<Item, Key>(items: readonly Item[], keyOf: (item: Item) => Key, weightOf: (item: Item) => number): Key {
    const weights = new Map<Key, number>();
    for (const item of items) weights.set(keyOf(item), (weights.get(keyOf(item)) ?? 0) + weightOf(item));
    return [...weights].reduce((best, entry) => (entry[1] > best[1] ? entry : best))[0];
}

export function turnBox(box: Box, degrees: number): Box {
    return boxAround(cornersOf(box).map(corner => turnPoint(corner, degrees)));
}

/** Finds the items whose baseline lies between two heights. */
export function indexByBaseline<Item extends { baseline: number }>(items: readonly Item[]): (from: number, to: number) => Item[] {
    const sorted = [...items].sort((a, b) => a.baseline - b.baseline);
    const firstFrom = (height: number): number => {
        let [low, high] = [0, sorted.length];
        while (low < high) {
            const middle = (low + high) >> 1;
            if (sorted[middle].baseline < height) low = middle + 1;
            else high = middle;
        }
        return low;
    };
    return (from, to) => sorted.slice(firstFrom(from), firstFrom(to));
}
