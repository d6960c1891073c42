import type { Piece } from './pieces';

const ROUNDING = 1e-6;
const MAX_BALANCED_LINES = 16;
/** What a line gains by ending at a pause, beside its squared share of unused width. */
const PAUSE_BONUS = 0.06;
const PAUSE = /[.,!?:;…—、。，！？]$/;

/** The end of the longest line from `from` that fits in `width` ems; `from` when not even one piece does. */
export function fillLine(pieces: Piece[], from: number, width: number): number {
    let used = 0;
    let end = from;
    for (let at = from; at < pieces.length; at++) {
        used += pieces[at].width;
        if (used > width + ROUNDING) break;
        if (used + pieces[at].hyphen <= width + ROUNDING) end = at + 1;
        used += pieces[at].space;
    }
    return end;
}

/** Where each line ends when all are filled in turn. It stops when the pieces or the lines run out. */
export function fillLines(pieces: Piece[], widths: number[]): number[] {
    const ends: number[] = [];
    let end = 0;
    for (let line = 0; line < widths.length && end < pieces.length; line++) {
        end = fillLine(pieces, end, widths[line]);
        ends.push(end);
    }
    return ends;
}

/** Moves the breaks of filled lines so that each is about as full as the others, and the middle ones are the longest. */
export function balanceLines(pieces: Piece[], widths: number[], filled: number[]): number[] {
    const count = filled.length;
    if (count < 2 || count > MAX_BALANCED_LINES) return filled;

    let best = new Map<number, { cost: number; ends: number[] }>([[0, { cost: 0, ends: [] }]]);
    for (let line = 0; line < count; line++) {
        const next: typeof best = new Map();
        const wanted = widths[line] * (line === 0 || line === count - 1 ? 0.9 : 1);
        for (const [from, before] of best) {
            const longest = fillLine(pieces, from, widths[line]);
            let used = 0;
            for (let end = from + 1; end <= longest; end++) {
                const piece = pieces[end - 1];
                used += piece.width;
                const cost = before.cost + (1 - used / wanted) ** 2 - (PAUSE.test(piece.text) ? PAUSE_BONUS : 0);
                const fits = used + piece.hyphen <= widths[line] + ROUNDING;
                if (fits && cost < (next.get(end)?.cost ?? Infinity)) next.set(end, { cost, ends: [...before.ends, end] });
                used += piece.space;
            }
        }
        best = next;
    }
    return best.get(pieces.length)?.ends ?? filled;
}

export function joinPieces(pieces: Piece[]): string {
    return pieces.map((piece, at) => piece.text + (at < pieces.length - 1 ? (piece.space ? ' ' : '') : piece.hyphen ? '-' : '')).join('');
}
