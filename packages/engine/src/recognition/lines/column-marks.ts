import { type Box, centreOf, overlapX, overlapY, unionOf } from '../../page';
import { knob, trace } from '../knob';
import type { Glyph, Transcript } from '../models/reader';
import { bestOf, sum } from '../numbers';
import { KANA, SQUARE_LETTER } from '../text/characters';
import { fullKanaOf, smallKanaOf } from '../text/japanese';
import type { Stroke } from './ink';

// In vertical text the recognizer drops marks and small kana, or takes them for others. Their ink is plain enough to put that right.
// Everything here is in ems, with x down the column and y from its middle, negative to the right.

/** Strokes that stand side by side across the column. */
interface Cell extends Box {
    strokes: Stroke[];
}

interface Mark {
    text: string;
    cells: Cell[];
}

const DOT = 0.3;
const SMALL_KANA = { atMost: knob('small', 0.77), surelyFull: 0.9 };
const MISREAD_MARK = /[\p{P}\p{S}\sー一二1lIi]/u;

const middleOf = (box: Box): number => centreOf(box).y;
const isDot = ({ w, h }: Box): boolean => w <= DOT && h <= DOT;
const isCentredDot = (cell?: Cell): boolean => cell !== undefined && isDot(cell) && Math.abs(middleOf(cell)) < 0.17;

function cellsOf(strokes: Stroke[]): Cell[] {
    const cells: Cell[] = [];
    for (const stroke of strokes.filter(({ area }) => area > 0.005)) {
        const last = cells[cells.length - 1];
        if (last && overlapX(last, stroke) > 0.01) Object.assign(last, unionOf([last, stroke]), { strokes: [...last.strokes, stroke] });
        else cells.push({ ...stroke, strokes: [stroke] });
    }
    return cells;
}

/** Exclamation and question marks, which are set upright and side by side. */
function exclamationAt([bars, dots]: Cell[]): string | null {
    if (!dots || bars.w < 0.38 || dots.w > DOT || dots.x + dots.w - bars.x > 1.12 || -overlapX(bars, dots) > 0.26) return null;
    if (bars.strokes.length !== dots.strokes.length || !dots.strokes.every(dot => isDot(dot) && overlapY(dot, bars) > -0.08)) return null;
    if (bars.strokes.some(bar => bar.w < 0.8 * bars.w)) return null;
    const isStraight = (bar: Stroke): boolean => bar.h < 0.27 || (bar.h < 0.36 && bar.area > 0.42 * bar.w * bar.h);
    return [...bars.strokes]
        .sort((a, b) => b.y - a.y)
        .map(bar => (isStraight(bar) ? '!' : '?'))
        .join('');
}

function markAt(cells: Cell[], index: number): Mark | null {
    const cell = cells[index];
    let dots = 0;
    while (isCentredDot(cells[index + dots]) && (dots === 0 || -overlapX(cells[index + dots - 1], cells[index + dots]) < 0.45)) dots++;
    if (dots >= 3) return { text: '…'.repeat(Math.round(dots / 3)), cells: cells.slice(index, index + (dots % 3 === 1 ? dots - 1 : dots)) };
    const exclamation = exclamationAt(cells.slice(index, index + 2));
    if (exclamation) return { text: exclamation, cells: cells.slice(index, index + 2) };
    if (cell.w > 0.62 && cell.h < 0.27 && Math.abs(middleOf(cell)) < 0.2) return { text: 'ー'.repeat(Math.max(1, Math.round(cell.w))), cells: [cell] };
    const next = cells[index + 1];
    if (cell.strokes.length === 1 && cell.w < 0.42 && cell.h < 0.42 && cell.w > 0.12 && middleOf(cell) < -0.17 && (!next || -overlapX(cell, next) > 0.35)) {
        return { text: cell.strokes[0].isRing ? '。' : '、', cells: [cell] };
    }
    return null;
}

const distanceTo = (at: number, box: Box): number => Math.max(0, box.x - at, at - box.x - box.w);

/** Gives each glyph the cells nearest to it that fit in one em, and returns the cells left over. */
function shareCells(glyphs: Glyph[], cells: Cell[]): { shapes: Map<Glyph, Box>; spare: Cell[] } {
    const shapes = new Map<Glyph, Box>();
    const spare: Cell[] = [];
    const nearness = (cell: Cell): number => Math.min(...glyphs.map(glyph => distanceTo(glyph.at, cell)));
    for (const cell of [...cells].sort((a, b) => nearness(a) - nearness(b))) {
        const grown = (glyph: Glyph): Box => unionOf([cell, shapes.get(glyph) ?? cell]);
        const takers = glyphs.filter(glyph => distanceTo(glyph.at, cell) < 0.6 && (!shapes.has(glyph) || grown(glyph).w < 1.1));
        if (takers.length === 0) spare.push(cell);
        else {
            const taker = bestOf(takers, glyph => -distanceTo(glyph.at, cell));
            shapes.set(taker, grown(taker));
        }
    }
    return { shapes, spare: spare.sort((a, b) => a.x - b.x) };
}

const looksSmall = (shape: Box): boolean => Math.max(shape.w, shape.h) < SMALL_KANA.atMost && middleOf(shape) < knob('off', -0.03);

function sized(glyph: Glyph, shape?: Box): Glyph {
    if (!shape) return glyph;
    if (smallKanaOf(glyph.char) !== glyph.char || fullKanaOf(glyph.char) !== glyph.char)
        trace('kana', glyph.char, shape.w.toFixed(2), shape.h.toFixed(2), middleOf(shape).toFixed(2));
    if (looksSmall(shape)) return { ...glyph, char: smallKanaOf(glyph.char) };
    return shape.h > SMALL_KANA.surelyFull ? { ...glyph, char: fullKanaOf(glyph.char) } : glyph;
}

function recover(cell: Cell, { runnersUp }: Transcript): Glyph[] {
    if (cell.h < 0.35 || cell.w < 0.3 || cell.w > 1.1) return [];
    const guesses = runnersUp.filter(
        guess =>
            distanceTo(guess.at, cell) < 0.15 &&
            (looksSmall(cell) ? smallKanaOf(fullKanaOf(guess.char)) !== fullKanaOf(guess.char) : SQUARE_LETTER.test(guess.char)),
    );
    const guess = guesses.length > 0 ? bestOf(guesses, ({ confidence }) => confidence) : null;
    return guess && (looksSmall(cell) || guess.confidence > 0.05) ? [sized({ ...guess, confidence: 0.7, at: centreOf(cell).x }, cell)] : [];
}

/** A column's glyphs, corrected by its ink. Positions are in the pixels of `line`, the column's box in its own frame. */
export function repairColumn(transcript: Transcript, strokes: Stroke[], line: Box, em: number): Glyph[] {
    const inEms = (glyph: Glyph): Glyph => ({ ...glyph, at: glyph.at / em });
    const read = { glyphs: transcript.glyphs.filter(({ char }) => char !== ' ').map(inEms), runnersUp: transcript.runnersUp.map(inEms) };
    const cells = cellsOf(
        strokes.map(stroke => ({
            ...stroke,
            x: stroke.x / em,
            y: (stroke.y - middleOf(line)) / em,
            w: stroke.w / em,
            h: stroke.h / em,
            area: stroke.area / em ** 2,
        })),
    );
    const isLetter = (glyph: Glyph): boolean => !MISREAD_MARK.test(glyph.char) && glyph.confidence > 0.8;
    let glyphs = read.glyphs;
    const [marks, letterCells]: [Glyph[], Cell[]] = [[], []];
    for (let index = 0; index < cells.length;) {
        const mark = markAt(cells, index);
        const span = mark && unionOf(mark.cells);
        const within = span ? glyphs.filter(glyph => distanceTo(glyph.at, span) < (isLetter(glyph) ? 0.001 : 0.3)) : [];
        const isDigit =
            mark?.text === 'ー' &&
            within.some(glyph => /[1lI]/.test(glyph.char)) &&
            !glyphs.some(glyph => KANA.test(glyph.char) && span && distanceTo(glyph.at, span) < 0.8 && /\p{Script=Katakana}/u.test(glyph.char));
        if (!mark || !span || isDigit || (within.some(isLetter) && /[!?]/.test(mark.text))) {
            letterCells.push(cells[index++]);
            continue;
        }
        glyphs = glyphs.filter(glyph => !within.includes(glyph) || isLetter(glyph) || (/[「」『』（）()]/.test(glyph.char) && distanceTo(glyph.at, span) > 0));
        marks.push({ char: mark.text, confidence: sum([0.9]), at: centreOf(span).x });
        index += mark.cells.length;
    }
    const { shapes, spare } = shareCells(glyphs, letterCells);
    return [...glyphs.map(glyph => sized(glyph, shapes.get(glyph))), ...spare.flatMap(cell => recover(cell, read)), ...marks]
        .sort((a, b) => a.at - b.at)
        .map(glyph => ({ ...glyph, at: glyph.at * em }));
}
