import { type Box, centreOf, unionOf } from '../../page';
import type { Glyph, Transcript } from '../models/reader';
import { bestOf, sum } from '../numbers';
import { SQUARE_LETTER } from '../text/characters';
import { fullKanaOf, smallKanaOf } from '../text/japanese';
import { type Cell, distanceTo, gapBetween, isDot, middleOf } from './cells';
import { bracketOf, type Mark, markAt } from './column-marks';

// The recognizer drops marks and small kana, above all in vertical text, or takes them for others. Their ink is plain enough to put that right.
// Positions are in ems.

const SMALL_KANA = { atMost: 0.77, offCentre: -0.03, surelyFull: 0.9 };
const MISREAD_MARK = /[\p{P}\p{S}ー一二1lIi]/u;
const BRACKET = /[\p{Ps}\p{Pe}]/u;
const KATAKANA = /\p{Script=Katakana}/u;
/** The confidence given to what the ink shows. */
const SEEN_IN_INK = 0.92;
const GUESSED = 0.7;

const isLetter = (glyph: Glyph): boolean => !MISREAD_MARK.test(glyph.char) && glyph.confidence > 0.8;
const glyphOver = (box: Box, char: string): Glyph => ({ char, confidence: SEEN_IN_INK, at: centreOf(box).x });
const looksSmall = (shape: Box): boolean => Math.max(shape.w, shape.h) < SMALL_KANA.atMost && middleOf(shape) < SMALL_KANA.offCentre;

/** Whether the recognizer has a better account of this ink. */
function isOverruled({ text, cells }: Mark, glyphs: Glyph[]): boolean {
    const span = unionOf(cells);
    const over = glyphs.filter(glyph => distanceTo(glyph.at, span) === 0);
    if (/[!?]/.test(text))
        return over.some(isLetter) || (text === '?' && glyphs.some(glyph => isLetter(glyph) && glyph.char !== 'っ' && distanceTo(glyph.at, span) < 0.15));
    if (text === '、') return over.some(isLetter) || glyphs.every(glyph => glyph.at > span.x);
    if (text[0] !== 'ー') return false;
    const followsKatakana = glyphs.some(glyph => KATAKANA.test(glyph.char) && distanceTo(glyph.at, span) < 0.8);
    return over.some(
        glyph =>
            /[!！〜～~]/.test(glyph.char) ||
            (/[1lI]/.test(glyph.char) && !followsKatakana) ||
            (isLetter(glyph) && text === 'ー' && Math.abs(glyph.at - centreOf(span).x) < 0.25),
    );
}

/** Gives each glyph the cells nearest to it that fit in one em, and returns the cells left over. */
function shareCells(glyphs: Glyph[], cells: Cell[]): { shapes: Map<Glyph, Box>; spare: Cell[] } {
    const shapes = new Map<Glyph, Box>();
    const spare: Cell[] = [];
    const nearestFirst = cells
        .map(cell => ({ cell, distance: Math.min(...glyphs.map(glyph => distanceTo(glyph.at, cell))) }))
        .sort((a, b) => a.distance - b.distance);
    for (const { cell } of nearestFirst) {
        const grown = (glyph: Glyph): Box => unionOf([cell, shapes.get(glyph) ?? cell]);
        const takers = glyphs.filter(glyph => distanceTo(glyph.at, cell) < 0.6 && (!shapes.has(glyph) || grown(glyph).w < 1.1));
        if (takers.length === 0) spare.push(cell);
        else {
            const taker = bestOf(takers, glyph => -distanceTo(glyph.at, cell));
            shapes.set(taker, grown(taker));
        }
    }
    return { shapes, spare };
}

function sized(glyph: Glyph, shape?: Box): Glyph {
    if (!shape) return glyph;
    if (looksSmall(shape)) return { ...glyph, char: smallKanaOf(glyph.char) };
    return shape.h > SMALL_KANA.surelyFull && shape.w < 1.1 ? { ...glyph, char: fullKanaOf(glyph.char) } : glyph;
}

/** Ink that no glyph accounts for is the likeliest letter that the recognizer passed over there. */
function recover(cell: Cell, runnersUp: Glyph[]): Glyph[] {
    const fits = ({ char, confidence }: Glyph): boolean =>
        looksSmall(cell) ? smallKanaOf(char) !== fullKanaOf(char) : SQUARE_LETTER.test(char) && confidence > 0.05;
    const guesses = runnersUp.filter(guess => distanceTo(guess.at, cell) < 0.15 && fits(guess));
    if (guesses.length > 0 && cell.h >= 0.35 && cell.w >= 0.3 && cell.w <= 1.1) {
        return [sized({ ...glyphOver(cell, bestOf(guesses, guess => guess.confidence).char), confidence: GUESSED }, cell)];
    }
    const bracket = bracketOf(cell);
    return bracket ? [glyphOver(cell, bracket)] : [];
}

export function repairColumn({ glyphs: read, runnersUp }: Transcript, cells: Cell[]): Glyph[] {
    let glyphs = read.filter(({ char }) => char !== ' ');
    const [marks, letterCells]: [Glyph[], Cell[]] = [[], []];
    for (let index = 0; index < cells.length;) {
        const mark = markAt(cells.slice(index));
        if (!mark || isOverruled(mark, glyphs)) {
            letterCells.push(cells[index++]);
            continue;
        }
        const span = unionOf(mark.cells);
        glyphs = glyphs.filter(glyph => isLetter(glyph) || distanceTo(glyph.at, span) > (BRACKET.test(glyph.char) ? 0 : 0.3));
        marks.push(glyphOver(span, mark.text));
        index += mark.cells.length;
    }
    const { shapes, spare } = shareCells(glyphs, letterCells);
    return [...glyphs.map(glyph => sized(glyph, shapes.get(glyph))), ...spare.flatMap(cell => recover(cell, runnersUp)), ...marks].sort((a, b) => a.at - b.at);
}

/** Close dots on the baseline run together into one flat stroke. */
function dotsIn(cell: Cell): number {
    const isRun = cell.h < 0.22 && cell.w > 1.7 * cell.h && cell.w < 0.9 && middleOf(cell) > 0.13;
    return isRun ? Math.min(3, Math.round(cell.w / cell.h / 1.15)) : Number(isDot(cell));
}

/** Restores the dots that open or close a horizontal line. */
export function repairRow({ glyphs }: Transcript, cells: Cell[]): Glyph[] {
    return [cells, [...cells].reverse()].reduce((repaired, fromEnd) => {
        const isOnLine = (cell: Cell, index: number): boolean =>
            index === 0 || (gapBetween(cell, fromEnd[index - 1]) < 0.45 && Math.abs(middleOf(cell) - middleOf(fromEnd[0])) < 0.12);
        const dots = fromEnd.slice(
            0,
            Math.max(
                0,
                fromEnd.findIndex((cell, index) => dotsIn(cell) === 0 || !isOnLine(cell, index)),
            ),
        );
        const count = sum(dots.map(dotsIn));
        if (count < 3) return repaired;
        const span = unionOf(dots);
        const kept = repaired.filter(glyph => distanceTo(glyph.at, span) > (/[.…·。]/.test(glyph.char) ? 0.5 : -1));
        const ellipsis = glyphOver(span, '…'.repeat(Math.min(3, Math.round(count / 3))));
        return fromEnd === cells ? [ellipsis, ...kept] : [...kept, ellipsis];
    }, glyphs);
}
