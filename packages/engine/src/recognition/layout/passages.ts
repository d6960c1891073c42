import { type Box, centreOf, overlapX, overlapY, unionOf } from '../../page';
import { colourDistance } from '../colours';
import { lineBox } from '../frames';
import { knob } from '../knob';
import type { TextLine } from '../lines/read-line';
import { angleBetween, bestOf, quantile } from '../numbers';
import { SQUARE_LETTER, UNSPACED, widthInEms } from '../text/characters';
import { ENDS_MID_SENTENCE, ENDS_SENTENCE, HAS_PUNCTUATION, isPrice, STARTS_ITEM } from '../text/passages';

/** The lines of one block. */
export interface Passage {
    lines: TextLine[];
    /** The direction of its lines. */
    angle: number;
    /** In the frame of that direction. */
    box: Box;
    em: number;
    vertical: boolean;
    /** Running text wraps at a margin; lettering is broken by hand, as in a balloon or on a sign. */
    setting: 'running' | 'lettering';
    centred: boolean;
}

/** A line of a stack, measured in the stack's ems. */
interface Row extends Box {
    line: TextLine;
    priced: boolean;
}

/** From this many ems on, lines of equal length mean wrapped text. */
const RUNNING_WIDTH = { horizontal: 11, vertical: 13 };
const MAX_PRICE_DISTANCE = 30;

const endOf = (box: Box): number => box.x + box.w;
const pitchOf = (a: Box, b: Box): number => centreOf(b).y - centreOf(a).y;
const offCentre = (a: Box, b: Box): number => Math.abs(centreOf(a).x - centreOf(b).x);

/** The lines that have a price next along their row. Lone numbers are no prices: a menu has several. */
export function pricedLines(lines: TextLine[]): Set<TextLine> {
    const prices = lines.filter(line => isPrice(line.text));
    const owners = prices.flatMap(price => {
        const placed = lines.map(line => ({ line, box: lineBox(line.region, line.region.angle), tag: lineBox(price.region, line.region.angle) }));
        const before = placed.filter(
            ({ line, box, tag }) =>
                line !== price && box.x < tag.x && overlapY(box, tag) > 0.3 * Math.min(box.h, tag.h) && -overlapX(box, tag) < MAX_PRICE_DISTANCE * line.em,
        );
        return before.length > 0 ? [bestOf(before, ({ box, tag }) => overlapX(box, tag)).line] : [];
    });
    return new Set(owners.length >= 3 ? [...prices, ...owners] : []);
}

function isCentred(rows: Box[]): boolean {
    const pairs = rows.slice(1).map((row, index) => [rows[index], row]);
    const centred = pairs.filter(([a, b]) => offCentre(a, b) < 0.65 && Math.abs(a.x - b.x) > Math.max(0.3, 1.5 * offCentre(a, b))).length;
    const flush = pairs.filter(([a, b]) => Math.abs(a.x - b.x) < 0.4 && offCentre(a, b) > 0.4).length;
    return centred > flush;
}

function isRunning(rows: Row[], vertical: boolean): boolean {
    const width = quantile(rows, 0.75, row => row.w);
    const full = rows.filter(row => row.w > 0.85 * width).length;
    return width >= RUNNING_WIDTH[vertical ? 'vertical' : 'horizontal'] && full >= (vertical ? 2 : 1) && (rows.length > 7 || !isCentred(rows));
}

function wraps(rows: Row[], index: number): boolean {
    const [a, b, c] = [rows[index - 1], rows[index], rows[index + 1]];
    // Margins are taken from nearby lines, since a photographed page's drift.
    const near = rows.slice(Math.max(0, index - 3), index + 2);
    const firstWord = UNSPACED.test(b.line.text[0]) ? 1 : widthInEms(b.line.text.split(' ')[0]);
    const isFull = endOf(a) + firstWord + 1 > Math.max(...near.map(endOf));
    const isIndented = b.x - a.x > 0.6 && (!c || b.x - c.x > 0.6);
    if (ENDS_SENTENCE.test(a.line.text)) return isFull && !isIndented && (a.x - b.x < 0.6 || index === 1 || a.x - rows[index - 2].x > 0.6 || !c);
    const goesOn = ENDS_MID_SENTENCE.test(a.line.text) || (/^\p{Ll}/u.test(b.line.text) && /\p{Ll}.* .*\p{L}$/u.test(a.line.text) && a.w > 0.6 * b.w);
    return (
        goesOn ||
        (isFull &&
            Math.max(a.line.em, b.line.em) < 1.22 * Math.min(a.line.em, b.line.em) &&
            (rows.length > 2 || HAS_PUNCTUATION.test(a.line.text + b.line.text)))
    );
}

/** Short lines one under another, with nothing to show that they make a sentence. */
function isList(rows: Row[], centred: boolean): boolean {
    const punctuated = rows.filter(row => HAS_PUNCTUATION.test(row.line.text.replace(/\d[.,]\d/g, ''))).length;
    if (centred) return rows.length >= 6 && punctuated === 0;
    const goesOn = rows.slice(1).some((row, index) => /^\p{Ll}+\b(?!\.\p{L})/u.test(row.line.text) && !SQUARE_LETTER.test(rows[index].line.text));
    const isShouted = rows.every(row => /^[^\p{Ll}\p{Lo}]+$/u.test(row.line.text)) && rows.length < 4;
    return !goesOn && !isShouted && punctuated < rows.length / 6;
}

function breaksBefore(rows: Row[], vertical: boolean, running: boolean): (index: number) => boolean {
    const centred = isCentred(rows);
    const list = !vertical && !running && isList(rows, centred);
    const pitches = rows.slice(1).map((row, index) => pitchOf(rows[index], row));
    const usualPitch = quantile(pitches, 0.3, pitch => pitch);
    return index => {
        const [a, b] = [rows[index - 1], rows[index]];
        if (list || a.priced || b.priced || STARTS_ITEM.test(b.line.text)) return true;
        if (pitchOf(a, b) > usualPitch * knob('pitch', 1.3) + (b.line.furigana.length > 0 ? 0.5 : 0.1)) return true;
        if (!vertical && colourDistance(a.line.ink, b.line.ink) > 220) return true;
        if (running) return !wraps(rows, index);
        // The lobes of a joined balloon are each set by themselves.
        return Math.abs(a.x - b.x) > knob('shift', 1.25) && offCentre(a, b) > (vertical ? 0.4 : 1.3) && (vertical || Math.abs(endOf(a) - endOf(b)) > 0.5);
    };
}

function measure(lines: TextLine[]): Pick<Passage, 'angle' | 'em' | 'vertical'> {
    const longest = bestOf(lines, line => line.region.width);
    const byLength = (value: (line: TextLine) => number): number => quantile(lines, 0.5, value, line => line.region.width);
    const angle = longest.region.angle + byLength(line => angleBetween(longest.region.angle, line.region.angle));
    return { angle, em: byLength(line => line.em), vertical: longest.vertical };
}

/** Cuts a stack of lines into paragraphs, balloons or the items of a list. */
export function splitStack(stack: TextLine[], priced: Set<TextLine>): Passage[] {
    const { angle, em, vertical } = measure(stack);
    const rows = stack.map(line => {
        const { x, y, w, h } = lineBox(line.region, angle);
        return { x: x / em, y: y / em, w: w / em, h: h / em, line, priced: priced.has(line) };
    });
    const running = isRunning(rows, vertical);
    const breaks = breaksBefore(rows, vertical, running);
    const groups: Row[][] = [];
    rows.forEach((row, index) => (index === 0 || breaks(index) ? groups.push([row]) : groups[groups.length - 1].push(row)));
    return groups.map(group => {
        const lines = group.map(row => row.line);
        const own = measure(lines);
        const box = unionOf(lines.map(line => lineBox(line.region, own.angle)));
        return { ...own, lines, box, setting: running ? 'running' : 'lettering', centred: isCentred(group.length > 1 ? group : rows) };
    });
}
