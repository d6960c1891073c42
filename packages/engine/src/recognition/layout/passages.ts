import { type Box, centreOf, unionOf } from '../../page';
import type { Region } from '../../ports';
import { colourDistance } from '../colours';
import { lineBox, regionFromFrame } from '../frames';
import type { TextLine } from '../lines/read-line';
import { angleBetween, bestOf, quantile } from '../numbers';
import { countLetters, SQUARE_LETTER, UNSPACED, widthInEms } from '../text/characters';
import { ENDS_MID_SENTENCE, ENDS_SENTENCE, HAS_PUNCTUATION, joinLines, LEADER, STARTS_DISH, STARTS_ITEM } from '../text/passages';
import type { Menu } from './menus';

/** The lines of one block. */
export interface Passage {
    lines: TextLine[];
    text: string;
    /** Around its lines, in their direction. */
    region: Region;
    em: number;
    vertical: boolean;
    /** Running text wraps at a margin; lettering is broken by hand, as in a balloon or on a sign. */
    setting: 'running' | 'lettering';
    centred: boolean;
    /** The lines that it was cut from. */
    stack: TextLine[];
}

/** A line of a stack, measured in the stack's ems. */
interface Row extends Box {
    line: TextLine;
    priced: boolean;
}

/** From this many ems on, lines of equal length mean wrapped text. */
const RUNNING_WIDTH = { horizontal: 11, vertical: 13 };
/** A line this much larger than its neighbours is a title or a shout, and is set in its own size. */
const DISPLAY_SIZE = { mixedCase: 1.26, evenHeight: 1.12 };

/** In ems. */
const LOBE_SHIFT = 1.25;
/** Of the usual distance between lines. */
const PARAGRAPH_PITCH = 1.3;
const OTHER_INK = 220;

const endOf = (box: Box): number => box.x + box.w;
const pitchOf = (a: Box, b: Box): number => centreOf(b).y - centreOf(a).y;
const offCentre = (a: Box, b: Box): number => Math.abs(centreOf(a).x - centreOf(b).x);

function isCentred(rows: Box[]): boolean {
    const pairs = rows.slice(1).map((row, index) => [rows[index], row]);
    const centred = pairs.filter(
        ([a, b]) => offCentre(a, b) < 0.65 && Math.abs(a.x - b.x) > Math.max(0.3, 1.5 * offCentre(a, b)) && (a.x - b.x) * (endOf(a) - endOf(b)) < 0,
    ).length;
    const flush = pairs.filter(([a, b]) => Math.abs(a.x - b.x) < 0.4 && offCentre(a, b) > 0.4).length;
    return centred > flush;
}

const isFlush = (row: Box, rows: Box[]): boolean => rows.filter(other => Math.abs(other.x - row.x) < 0.5).length >= 3;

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
    if (ENDS_SENTENCE.test(a.line.text)) return isFull && (!isIndented || STARTS_ITEM.test(a.line.text));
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

function breaksBefore(rows: Row[], vertical: boolean, running: boolean, menu: Menu | null): (index: number) => boolean {
    const centred = isCentred(rows);
    const list = !vertical && !running && isList(rows, centred);
    const pitches = rows.slice(1).map((row, index) => pitchOf(rows[index], row));
    const usualPitch = quantile(pitches, 0.3, pitch => pitch);
    const bodyEm = quantile(
        rows,
        0.3,
        row => row.line.em,
        row => Math.min(3, countLetters(row.line.text)) ** 2,
    );
    const hasLowerCase = rows.some(row => /\p{Ll}/u.test(row.line.text));
    const isDisplay = ({ line: { text, em } }: Row): boolean => {
        const isCapitals = hasLowerCase && /^\P{Ll}*\p{Lu}{3}\P{Ll}*$/u.test(text);
        if (isCapitals && text.endsWith('!')) return true;
        return em > DISPLAY_SIZE[isCapitals || SQUARE_LETTER.test(text) ? 'evenHeight' : 'mixedCase'] * bodyEm && /\p{L}.*\p{L}/u.test(text);
    };
    return index => {
        const [a, b] = [rows[index - 1], rows[index]];
        if (list || a.priced || b.priced || STARTS_ITEM.test(b.line.text) || (menu && STARTS_DISH.test(b.line.text))) return true;
        if (menu?.fillsPage && !ENDS_MID_SENTENCE.test(a.line.text) && !/^\p{Ll}/u.test(b.line.text) && !(running && a.w > 2 * RUNNING_WIDTH.horizontal))
            return true;
        // Furigana pushes a balloon's columns apart.
        const sharesTop = vertical && !running && Math.abs(a.x - b.x) < 0.5;
        if (pitchOf(a, b) > usualPitch * PARAGRAPH_PITCH + 0.1 && !sharesTop) return true;
        // A letter or two is too little ink to tell a colour by.
        const changesColour = colourDistance(a.line.ink, b.line.ink) > OTHER_INK && [a, b].every(row => countLetters(row.line.text) > 2);
        if (!vertical && (changesColour || (!running && isDisplay(a) !== isDisplay(b)))) return true;
        if (running) return !wraps(rows, index);
        // The lobes of a joined balloon are each set by themselves.
        if (vertical) return Math.abs(a.x - b.x) > LOBE_SHIFT && offCentre(a, b) > 0.4;
        return offCentre(a, b) > LOBE_SHIFT && (centred || (Math.abs(a.x - b.x) > LOBE_SHIFT && Math.abs(endOf(a) - endOf(b)) > 0.5));
    };
}

function measure(lines: TextLine[]): Pick<Passage, 'em' | 'vertical'> & { angle: number } {
    const longest = bestOf(lines, line => line.region.width);
    const byLength = (value: (line: TextLine) => number): number => quantile(lines, 0.5, value, line => line.region.width);
    const angle = longest.region.angle + byLength(line => angleBetween(longest.region.angle, line.region.angle));
    return { angle, em: byLength(line => line.em), vertical: longest.vertical };
}

/** Cuts a stack of lines into paragraphs, balloons or the items of a list. */
export function splitStack(stack: TextLine[], menu: Menu | null): Passage[] {
    const { angle, em, vertical } = measure(stack);
    const rows = stack.map(line => {
        const { x, y, w, h } = lineBox(line.region, angle);
        return { x: x / em, y: y / em, w: w / em, h: h / em, line, priced: menu !== null && (menu.priced.has(line) || LEADER.test(line.text)) };
    });
    const running = isRunning(rows, vertical);
    const breaks = breaksBefore(rows, vertical, running, menu);
    const groups: Row[][] = [];
    rows.forEach((row, index) => (index === 0 || breaks(index) ? groups.push([row]) : groups[groups.length - 1].push(row)));
    return groups.map(group => {
        const lines = group.map(row => row.line);
        const { angle: direction, ...own } = measure(lines);
        const box = unionOf(lines.map(line => lineBox(line.region, direction)));
        return {
            ...own,
            lines,
            text: joinLines(lines.map(line => (menu && line.text.replace(LEADER, '')) || line.text)),
            region: regionFromFrame(box, direction),
            setting: running ? 'running' : 'lettering',
            centred: !running && (group.length > 1 ? isCentred(group) : isCentred(rows) && !group[0].priced && !isFlush(group[0], rows)),
            stack,
        };
    });
}
