import { countWords } from '@facing/contract';
import { type Box, overlapY, unionOf } from '@facing/engine/page';

import { MARKER } from './line-text';
import { endsSentence, type Paragraph, startsInLowerCase } from './paragraphs';
import { bottomOf, lastOf, quantileOf, rightOf, sumOf } from './runs';

const MARGIN_SHARE = 0.09;
const MOST_WORDS_IN_A_CELL = 4;
/** In ems. */
const NARROWEST_COLUMN = 10;
const CAPTION = /^\p{L}+\.?\s?\d+([.-]\d+)*\s?[:.–—]/u;

/** Running heads, then the body column by column, then running feet. `page` is the page's box in the same flow. */
export function inReadingOrder(paragraphs: Paragraph[], page: Box): Paragraph[] {
    const bands = splitAlong(paragraphs, 'y');
    const isInMargin = (band: Paragraph[] | undefined, inner: Paragraph[] = []): boolean =>
        !!band?.every(({ lines, box, size }) => {
            const isOutermost = Math.min(box.y - page.y, bottomOf(page) - bottomOf(box)) < MARGIN_SHARE * page.h;
            return lines.length === 1 && isOutermost && inner.every(other => overlapY(other.box, box) < -size);
        });
    const head = isInMargin(bands[0], bands[1]) ? bands.splice(0, 1) : [];
    const foot = isInMargin(lastOf(bands), bands[bands.length - 2]) ? bands.splice(-1) : [];
    return [head, bands, foot].flatMap(part => ordered(part.flat()));
}

function ordered(paragraphs: Paragraph[]): Paragraph[] {
    if (paragraphs.length <= 1) return paragraphs;
    const [columns, bands] = [splitAlong(paragraphs, 'x'), splitAlong(paragraphs, 'y')];
    if (columns.length > 1) {
        const panels = panelsOf(columns);
        return (panels.length > 1 ? panels : bands.length > 1 ? bands : columns).flatMap(ordered);
    }
    if (bands.length === 1) return [...paragraphs].sort((a, b) => a.box.y - b.box.y);
    // Two columns may happen to break at the same height. Bands that share a gutter are read as one.
    const sections = [bands[0]];
    for (const band of bands.slice(1)) {
        const together = [...lastOf(sections), ...band];
        if (splitAlong(together, 'x').length > 1) sections[sections.length - 1] = together;
        else sections.push(band);
    }
    return sections.flatMap(ordered);
}

/** A column of short cells is read row by row with the column of text beside it. */
function panelsOf(columns: Paragraph[][]): Paragraph[][] {
    const panels: Paragraph[][] = [];
    let cells: Paragraph[] = [];
    for (const column of columns) {
        cells = cells.concat(column);
        if (!holdsCells(column)) panels.push(cells.splice(0));
    }
    return [...panels.slice(0, -1), [...(lastOf(panels) ?? []), ...cells]];
}

function holdsCells(paragraphs: Paragraph[]): boolean {
    if (2 * paragraphs.filter(({ lines }) => MARKER.test(lines[0].text)).length > paragraphs.length) return false;
    const words = paragraphs.map(({ lines }) => sumOf(lines, line => countWords(line.text)));
    const inCells = sumOf(words, count => (count <= 3 * MOST_WORDS_IN_A_CELL ? count : 0));
    return quantileOf(words, 0.5) <= MOST_WORDS_IN_A_CELL && 2 * inCells > sumOf(words, count => count);
}

/** Cuts wherever a white strip runs through everything. */
function splitAlong(paragraphs: Paragraph[], axis: 'x' | 'y'): Paragraph[][] {
    const groups: Paragraph[][] = [];
    let end = -Infinity;
    for (const paragraph of [...paragraphs].sort((a, b) => a.box[axis] - b.box[axis])) {
        if (paragraph.box[axis] > end - 0.2 * paragraph.size) groups.push([]);
        lastOf(groups).push(paragraph);
        end = Math.max(end, axis === 'x' ? rightOf(paragraph.box) : bottomOf(paragraph.box));
    }
    return groups;
}

/** Joins each paragraph that breaks off at the foot of a column to its rest in the next, past any footnotes, tables and captions between them. */
export function passagesOf(paragraphs: Paragraph[], tolerance: number): Paragraph[][] {
    const taken = new Set<Paragraph>();

    function restOf(at: number): number {
        const paragraph = paragraphs[at];
        const { box, size, lines } = paragraph;
        if (endsSentence(lastOf(lines).text) || box.w < NARROWEST_COLUMN * size || rightOf(box) - rightOf(lastOf(lines).box) > 0.2 * box.w) return -1;
        const isBodyText = (other: Paragraph): boolean =>
            Math.abs(other.size - size) <= (tolerance / 2) * size &&
            !CAPTION.test(other.lines[0].text) &&
            (other.box.w > box.w / 2 || endsSentence(other.lines[0].text));
        const next = paragraphs.findIndex((other, place) => place > at && !taken.has(other) && isBodyText(other));
        return next >= 0 && continues(paragraph, paragraphs[next]) ? next : -1;
    }

    return paragraphs.flatMap((first, start) => {
        if (taken.has(first)) return [];
        const passage: Paragraph[] = [];
        for (let at = start; at >= 0; at = restOf(at)) {
            taken.add(paragraphs[at]);
            passage.push(paragraphs[at]);
        }
        return [passage];
    });
}

function continues(first: Paragraph, rest: Paragraph): boolean {
    const [last, opening] = [lastOf(first.lines), rest.lines[0]];
    const gutter = rest.box.x - rightOf(first.box);
    if (gutter < 0 || gutter > first.box.w / 2 || opening.baseline > last.baseline - first.size / 2 || MARKER.test(opening.text)) return false;
    if (startsInLowerCase(opening.text)) return true;
    const isIndented = opening.box.x - unionOf(rest.lines.map(line => line.box)).x > 0.7 * rest.size;
    return first.lines.length > 1 && last.bold === opening.bold && !isIndented && Math.abs(first.box.w - rest.box.w) < 0.15 * first.box.w;
}
