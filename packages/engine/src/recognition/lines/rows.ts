import { overlapX, overlapY, unionOf } from '../../page';
import { colourDistance } from '../colours';
import { lineBox, regionFromFrame } from '../frames';
import { angleBetween } from '../numbers';
import { HAN, UNSPACED } from '../text/characters';
import { isPrice, joinLines, lastPriceOf } from '../text/passages';
import { textOf, type TextLine } from './read-line';

/** In ems. */
const WORD_GAP = 0.75;
/** Chinese signs and menus spread a short name over the width of a long one. */
const SPREAD_GAP = 3.6;

/** A line that ends in a price, as the name and the price. */
export function splitPrice(line: TextLine): TextLine[] {
    const last = lastPriceOf(line.text);
    const inked = line.glyphs.filter(({ char }) => char !== ' ');
    const countOf = (text: string): number => text.replace(/\s/g, '').length;
    if (!last || inked.length - countOf(last.leader + last.price) < 2) return [line];
    const price = inked.slice(-countOf(last.price));
    const nameEnd = inked[inked.length - countOf(last.leader + last.price) - 1];
    const gap = (price[0].at - nameEnd.at) / line.em;
    const isSetOff = countOf(last.leader) >= 3 || gap > 1.5 || (/[元円¥￥]/.test(last.price) && HAN.test(nameEnd.char) && gap > 0.95 && inked.length < 16);
    if (!isSetOff) return [line];
    const box = lineBox(line.region, line.region.angle);
    const [end, start] = [nameEnd.at + (UNSPACED.test(nameEnd.char) ? 0.62 : 0.45) * line.em, price[0].at - 0.4 * line.em];
    const part = (from: number, to: number): TextLine => {
        const glyphs = line.glyphs.filter(({ at }) => at >= from && at <= (from === box.x ? nameEnd.at : Infinity));
        return { ...line, glyphs, text: textOf(glyphs), region: regionFromFrame({ ...box, x: from, w: Math.max(1, to - from) }, line.region.angle) };
    };
    return [part(box.x, Math.min(end, start)), { ...part(start, box.x + box.w), furigana: [], readings: [] }].filter(({ text }) => text);
}

function continuesRow(row: TextLine, next: TextLine, isSpread: boolean): boolean {
    if (Math.abs(angleBetween(row.region.angle, next.region.angle)) > 12 || isPrice(row.text) || isPrice(next.text)) return false;
    const [a, b] = [lineBox(row.region, row.region.angle), lineBox(next.region, row.region.angle)];
    const [small, large] = [Math.min(row.em, next.em), Math.max(row.em, next.em)];
    if (overlapY(a, b) < 0.65 * Math.min(a.h, b.h) || large > 1.5 * small || b.x + b.w < a.x + a.w || b.x < a.x) return false;
    return -overlapX(a, b) < (isSpread ? SPREAD_GAP : WORD_GAP) * small && colourDistance(row.ink, next.ink) < 200;
}

function joined(row: TextLine, next: TextLine): TextLine {
    const { angle } = row.region;
    const [a, b] = [lineBox(row.region, angle), lineBox(next.region, angle)];
    const repeated = overlapX(a, b) > 0.5 * row.em && row.text.endsWith(next.text[0]) ? 1 : 0;
    const text = next.text.length > repeated ? joinLines([row.text, next.text.slice(repeated)]) : row.text;
    return {
        ...row,
        text,
        region: regionFromFrame(unionOf([a, b]), angle),
        furigana: [...row.furigana, ...next.furigana],
        readings: [...row.readings, ...next.readings],
    };
}

/** Joins the pieces into which the detector broke a line at a wide space. */
export function joinRows(lines: TextLine[]): TextLine[] {
    const isLoneHan = (line: TextLine): boolean => !line.vertical && line.text.length === 1 && HAN.test(line.text);
    const rows: { line: TextLine; last: TextLine }[] = [];
    const startOf = (line: TextLine): number => lineBox(line.region, Math.round(line.region.angle / 90) * 90).x;
    for (const next of [...lines].sort((a, b) => startOf(a) - startOf(b))) {
        const row = rows.find(({ line, last }) => continuesRow(line, next, isLoneHan(last) && isLoneHan(next)));
        if (row) Object.assign(row, { line: joined(row.line, next), last: next });
        else rows.push({ line: next, last: next });
    }
    return rows.map(({ line }) => line);
}
