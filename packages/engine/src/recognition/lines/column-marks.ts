import { overlapY } from '../../page';
import { type Cell, gapBetween, isDot, middleOf } from './cells';
import type { Stroke } from './ink-window';

// The marks of vertical text, known by their shape. In ems, with x down the column and y negative to the right.

export interface Mark {
    text: string;
    cells: Cell[];
}

const isCentredDot = (cell?: Cell): boolean => cell !== undefined && isDot(cell) && Math.abs(middleOf(cell)) < 0.2;

function countDots(cells: Cell[]): number {
    let dots = 0;
    while (isCentredDot(cells[dots]) && (dots === 0 || gapBetween(cells[dots - 1], cells[dots]) < 0.45)) dots++;
    return dots;
}

function ellipsisAt(cells: Cell[]): Mark | null {
    const dots = countDots(cells);
    // One dot too many is the top of the next letter.
    return dots < 3 ? null : { text: '…'.repeat(Math.round(dots / 3)), cells: cells.slice(0, dots % 3 === 1 ? dots - 1 : dots) };
}

/** Exclamation and question marks are set upright, up to three side by side. They are judged by their own length, as they may stand alone. */
function exclamationAt([bars, ...below]: Cell[]): Mark | null {
    const [dots] = below;
    // A curved letter over the first dot of an ellipsis looks like a question mark.
    if (!dots || [3, 6].includes(countDots(below))) return null;
    const length = dots.x + dots.w - bars.x;
    if (length < 0.55 || bars.w < 0.52 * length || bars.w > 0.8 * length || gapBetween(bars, dots) > 0.24 * length) return null;
    const isItsDot = (dot: Stroke): boolean => Math.max(dot.w, dot.h) < 0.32 * length && dot.w > 0.55 * dot.h && overlapY(dot, bars) > -0.1;
    if (bars.strokes.length !== dots.strokes.length || !dots.strokes.every(isItsDot) || bars.strokes.some(bar => bar.w < 0.8 * bars.w)) return null;
    const isStraight = (bar: Stroke): boolean => bar.h < 0.42 * bar.w || (bar.h < 0.6 * bar.w && bar.area > 0.42 * bar.w * bar.h);
    const fromLeft = [...bars.strokes].sort((a, b) => b.y - a.y);
    return { text: fromLeft.map(bar => (isStraight(bar) ? '!' : '?')).join(''), cells: [bars, dots] };
}

function dashAt([cell]: Cell[]): Mark | null {
    return cell.w > 0.62 && cell.h < 0.27 && Math.abs(middleOf(cell)) < 0.2 ? { text: cell.w < 1.5 ? 'ー' : 'ーー', cells: [cell] } : null;
}

/** A comma or full stop sits in the top right corner of its square. */
function stopAt([cell, next]: Cell[]): Mark | null {
    const isSmall = cell.strokes.length === 1 && cell.w < 0.42 && cell.h < 0.42 && cell.w > 0.12;
    return isSmall && middleOf(cell) < -0.17 && (!next || gapBetween(cell, next) > 0.22) ? { text: cell.strokes[0].isRing ? '。' : '、', cells: [cell] } : null;
}

/** The mark that the cells begin with. */
export function markAt(cells: Cell[]): Mark | null {
    return ellipsisAt(cells) ?? exclamationAt(cells) ?? dashAt(cells) ?? stopAt(cells);
}

/** What a cell that belongs to no letter is, if it has the shape of a bracket. */
export function bracketOf(cell: Cell): string | null {
    const [stroke] = cell.strokes;
    if (cell.strokes.length > 1 || cell.w < 0.16 || cell.w > 0.45 || cell.h < 0.5 || stroke.area > 0.55 * cell.w * cell.h) return null;
    const opens = stroke.balance < 0.5;
    return cell.h > 0.8 ? (opens ? '（' : '）') : opens ? '「' : '」';
}
