import { hasLetters } from '@facing/contract';
import { type Box, overlapX, unionOf } from '@facing/engine/page';

import { lengthOf } from './flows';
import { markFormulas } from './formulas';
import { isMarker, textOfLine } from './line-text';
import type { Paper } from './paper';
import { ASCENT, commonest, DESCENT, indexByBaseline, lastOf, rightOf, type Run } from './runs';

/** A gap up to this is always a space. */
const SPACE = 0.7;
/** A wider one is a stretched space, up to this, unless the lines around it have the same gap. */
const WIDEST_SPACE = 2.5;
const LEADERS = /(?:\s?[.·…_]){5,}[\s\divxlc]*$/;

export interface Line {
    runs: Run[];
    /** As wide as its runs, and as high as its main type. */
    box: Box;
    baseline: number;
    size: number;
    text: string;
    bold: boolean;
    formula: boolean;
    /** An entry of a contents list, which leads to its page number. */
    leads: boolean;
}

interface Piece {
    runs: Run[];
    left: number;
    right: number;
    baseline: number;
    size: number;
}

export function linesOf(runs: Run[], paper: Paper): Line[] {
    const pieces = joinWideSpaces(piecesOf(withDropCapsRaised(runs)), paper);
    const lines = pieces.flatMap(piece => {
        const kept = withoutLeaders(piece.runs);
        return kept.length === 0 ? [] : { ...lineOf(withDrawnHyphen(kept, paper)), leads: kept !== piece.runs };
    });
    markFormulas(lines);
    return lines;
}

export function lineOf(runs: Run[]): Line {
    const largest = runs.reduce((size, run) => Math.max(size, run.size), 0);
    const unscripted = runs.filter(run => run.size >= 0.85 * largest);
    const main = (lengthOf(unscripted) * 4 >= lengthOf(runs) ? unscripted : runs).reduce((best, run) => (run.text.length > best.text.length ? run : best));
    const { baseline, size } = main;
    const { x, w } = unionOf(runs.map(run => run.box));
    return {
        runs,
        baseline,
        size,
        box: { x, y: baseline - ASCENT * size, w, h: (ASCENT + DESCENT) * size },
        text: textOfLine(runs, baseline, size),
        bold: commonest(
            runs,
            run => run.bold,
            run => run.text.length * (run.bold ? 1 : 6),
        ),
        formula: false,
        leads: false,
    };
}

/** A large initial stands on a later line's baseline, but belongs to the first line. */
function withDropCapsRaised(runs: Run[]): Run[] {
    return runs.map((run, at) => {
        const next = runs[at + 1];
        if (!next || !/^\p{Pi}?\p{Lu}$/u.test(run.text) || run.size < 1.9 * next.size) return run;
        const isBeside = Math.abs(next.box.x - rightOf(run.box)) < next.size && next.baseline > run.box.y && next.baseline < run.baseline + 1;
        return isBeside
            ? { ...run, baseline: next.baseline, size: next.size, box: { ...run.box, w: next.box.x - run.box.x, h: run.baseline - run.box.y } }
            : run;
    });
}

/** Sweeps from left to right, so that the order in which the file draws its text does not matter. */
function piecesOf(runs: Run[]): Piece[] {
    const pieces: Piece[] = [];
    let open: Piece[] = [];
    for (const run of [...runs].sort((a, b) => a.box.x - b.box.x)) {
        open = open.filter(piece => run.box.x - piece.right < 2 * piece.size);
        const driftOf = (piece: Piece): number => Math.abs(piece.baseline - run.baseline);
        const [piece] = open
            .filter(other => isOnLine(other, run) && run.box.x - other.right <= SPACE * Math.max(other.size, run.size))
            .sort((a, b) => driftOf(a) - driftOf(b));
        if (piece) {
            piece.runs.push(run);
            piece.right = Math.max(piece.right, rightOf(run.box));
            if (run.size >= 0.85 * piece.size) Object.assign(piece, { baseline: run.baseline, size: run.size });
        } else {
            pieces.push({ runs: [run], left: run.box.x, right: rightOf(run.box), baseline: run.baseline, size: run.size });
            open.push(lastOf(pieces));
        }
    }
    return pieces;
}

function isOnLine(a: Pick<Run, 'baseline' | 'size'>, b: Pick<Run, 'baseline' | 'size'>): boolean {
    const [small, large] = [Math.min(a.size, b.size), Math.max(a.size, b.size)];
    return large < 2.5 * small && Math.abs(a.baseline - b.baseline) <= 0.55 * large;
}

function joinWideSpaces(pieces: Piece[], paper: Paper): Piece[] {
    const between = indexByBaseline(pieces);
    const taken = new Set<Piece>();

    /** Counts the lines above and below that leave the same gap and start or end at it, as columns and tables do. */
    function witnessesOf(left: Piece, right: Piece): number {
        const { baseline, size } = left;
        let count = 0;
        for (const side of [between(baseline - 5 * size, baseline - 0.6 * size).reverse(), between(baseline + 0.6 * size, baseline + 5 * size)]) {
            let [from, to] = [left.right, right.left];
            const edges: Piece[] = [];
            for (const other of side) {
                if (other.right > from && other.left < to) {
                    if (other.left - from > to - other.right) to = other.left;
                    else from = other.right;
                }
                if (to - from < SPACE * size) break;
                if (Math.abs(other.left - right.left) < 0.15 * size || Math.abs(other.right - right.right) + Math.abs(other.left - right.left) < size)
                    edges.push(other);
                else if (other.left >= to && other.left - to < 1.5 * size && other.runs[0].order < right.runs[0].order === other.baseline < baseline)
                    count += 0.5;
            }
            count += edges.length;
        }
        return count;
    }

    function nextOf(left: Piece): Piece | undefined {
        const { baseline, size } = left;
        const [right] = between(baseline - 0.55 * size, baseline + 0.55 * size)
            .filter(other => other.left >= left.right && !taken.has(other) && other !== left && isOnLine(left, other))
            .sort((a, b) => a.left - b.left);
        if (!right) return undefined;
        const gap = right.left - left.right;
        const isDrawnNext = Math.abs(right.runs[0].order - lastOf(left.runs).order) <= 4;
        if (gap > WIDEST_SPACE * size || !isDrawnNext) return undefined;
        const opensItem = isMarker(left.runs.map(run => run.text).join('')) && right.runs.some(run => hasLetters(run.text));
        if (!opensItem && witnessesOf(left, right) >= (gap > 1.5 * size ? 1 : 2)) return undefined;
        const gapBox = { x: left.right + 0.25 * size, y: baseline - 0.6 * size, w: gap - 0.5 * size, h: 0.5 * size };
        return paper.inkIn(gapBox, lastOf(left.runs).colours.background) ? undefined : right;
    }

    return pieces.flatMap(first => {
        if (taken.has(first)) return [];
        const runs: Run[] = [];
        for (let piece: Piece | undefined = first; piece; piece = nextOf(piece)) {
            taken.add(piece);
            runs.push(...piece.runs);
        }
        return { ...first, runs };
    });
}

/** The dots that lead to a page number stay on the page, and so does the number. */
function withoutLeaders(runs: Run[]): Run[] {
    const text = runs.map(run => run.text).join('');
    const tailAt = text.search(/[^\s.·…_\divxlc][\s.·…_\divxlc]{0,400}$/) + 1;
    const found = LEADERS.exec(text.slice(tailAt, tailAt + 400));
    if (!found) return runs;
    let left = tailAt + found.index;
    return runs.flatMap(run => {
        const kept = run.text.slice(0, Math.max(0, left));
        left -= run.text.length;
        if (kept === run.text) return run;
        // A run's letters have no positions of their own, so their width is a generous guess.
        return kept ? { ...run, text: kept, box: { ...run.box, w: Math.min(run.box.w, kept.length * run.size * (/[^\0-\u2e7f]/.test(kept) ? 1 : 0.6)) } } : [];
    });
}

/** pdf.js drops a hyphen that the file calls soft, though it is drawn. */
function withDrawnHyphen(runs: Run[], paper: Paper): Run[] {
    const last = lastOf(runs);
    if (!/\p{Ll}$/u.test(last.text) || last.math) return runs;
    const { size, baseline, box } = last;
    const after = { x: rightOf(box) + 0.1 * size, y: baseline - 0.7 * size, w: 0.5 * size, h: 0.7 * size };
    const ink = paper.inkIn(after, last.colours.background);
    const isHyphen =
        ink && ink.h < 0.17 * size && ink.w > 0.12 * size && overlapX(ink, after) < 0.4 * size && Math.abs(baseline - ink.y - 0.3 * size) < 0.12 * size;
    return isHyphen ? [...runs.slice(0, -1), { ...last, text: `${last.text}-`, box: { ...box, w: rightOf(ink) - box.x } }] : runs;
}
