import type { Point } from '../../page';
import type { Pixels } from '../../ports';

// A panel's border is a long straight edge: the gutter's light, with something darker just to one side. Green stands for brightness.

const SAMPLES = 40;
const EDGE_CONTRAST = 70;
const LIGHT = 190;
/** The cost of a sample that is off a border: little where a balloon or margin may hide it, in full where artwork runs through. */
const MISS = { light: 0.45, dark: 1 };
const PERFECT_COST = 0.08;
const MAX_SLANT = { across: 0.35, down: 0.45 };
/** A slanted border is looked for only through edges that were seen at both of two places along it. */
const PROBES = [
    [0.1, 0.9],
    [0.25, 0.75],
    [0.1, 0.55],
    [0.45, 0.9],
];
const MARGIN = 2;

export interface Segment {
    from: Point;
    to: Point;
}

export interface Border extends Segment {
    /** From 0, for a border that shows all the way, to 1. */
    cost: number;
}

export interface BorderSearch {
    /** The two sides that the border joins. */
    sides: [Segment, Segment];
    across: boolean;
    maxCost: number;
    isWanted: (border: Segment) => boolean;
}

const between = (a: Point, b: Point, share: number): Point => ({ x: a.x + (b.x - a.x) * share, y: a.y + (b.y - a.y) * share });

function indexAt({ width, height }: Pixels, x: number, y: number): number {
    return x < MARGIN || y < MARGIN || x >= width - MARGIN || y >= height - MARGIN ? -1 : 4 * ((y | 0) * width + (x | 0)) + 1;
}

function isEdge(data: Uint8Array, at: number, offset: number): boolean {
    const dark = data[at] - EDGE_CONTRAST;
    return data[at] > LIGHT && (data[at + offset] < dark || data[at + 2 * offset] < dark);
}

function costOf(view: Pixels, { from, to }: Segment, offset: number, limit: number): number {
    let before = 0;
    let after = 0;
    for (let sample = 0; sample < SAMPLES; sample++) {
        // Samples are taken in a scattered order, so that a line through artwork fails early.
        const share = (((sample * 17 + 20) % SAMPLES) + 0.5) / SAMPLES;
        const at = indexAt(view, from.x + (to.x - from.x) * share, from.y + (to.y - from.y) * share);
        const miss = at < 0 || view.data[at] > LIGHT ? MISS.light : MISS.dark;
        if (at < 0 || !isEdge(view.data, at, -offset)) before += miss;
        if (at < 0 || !isEdge(view.data, at, offset)) after += miss;
        if (before > limit * SAMPLES && after > limit * SAMPLES) return Infinity;
    }
    return Math.min(before, after) / SAMPLES;
}

/** The segment from a share of the way along one side to a share along the other. */
function chordOf(sides: BorderSearch['sides'], start: number, end: number): Segment {
    return { from: between(sides[0].from, sides[0].to, start), to: between(sides[1].from, sides[1].to, end) };
}

/** Which of the segments have an edge at `share` of their length. */
function edgesAt(view: Pixels, segments: Segment[], share: number, side: number): number[] {
    const found: number[] = [];
    for (let step = 0; step < segments.length; step++) {
        const { from, to } = segments[step];
        const at = indexAt(view, from.x + (to.x - from.x) * share, from.y + (to.y - from.y) * share);
        if (at >= 0 && isEdge(view.data, at, side)) found.push(step);
    }
    return found;
}

function clearer(best: Border | null, segment: Segment, view: Pixels, offset: number, search: BorderSearch): Border | null {
    const limit = best?.cost ?? search.maxCost;
    const cost = costOf(view, segment, offset, limit);
    return cost < limit && search.isWanted(segment) ? { ...segment, cost } : best;
}

/** The clearest wanted border from one side to the other. */
export function findBorder(view: Pixels, search: BorderSearch): Border | null {
    const { sides, across } = search;
    const [first, second] = sides;
    const [axis, other] = across ? (['y', 'x'] as const) : (['x', 'y'] as const);
    const offset = across ? 4 * view.width : 4;
    const steps = Math.ceil(Math.max(first.to[axis] - first.from[axis], second.to[axis] - second.from[axis]));
    const maxShift = MAX_SLANT[across ? 'across' : 'down'] * (second.from[other] - first.from[other]);
    const level: Segment[] = [];
    let best: Border | null = null;
    for (let step = 0; step < steps; step++) {
        level.push(chordOf(sides, step / steps, step / steps));
        best = clearer(best, level[step], view, offset, search);
    }
    for (const [near, far] of PROBES) {
        for (const side of best && best.cost <= PERFECT_COST ? [] : [-offset, offset]) {
            const farEdges = edgesAt(view, level, far, side);
            for (const step of edgesAt(view, level, near, side)) {
                for (const farStep of farEdges) {
                    const shift = (farStep - step) / (far - near);
                    const start = step - shift * near;
                    if (Math.abs(shift) <= maxShift && Math.min(start, start + shift) >= 0 && Math.max(start, start + shift) <= steps)
                        best = clearer(best, chordOf(sides, start / steps, (start + shift) / steps), view, offset, search);
                }
            }
        }
    }
    return best;
}
