import { turnPoint } from '@facing/engine/page';
import type { Pixels } from '@facing/engine/ports';

import { distanceBetween, Paper } from './paper';
import { ASCENT, COLUMN_BASELINE, DESCENT, type PageRun, type Run, sumOf, UNSPACED } from './runs';

/** Scans lean a little. Text at any other slant is a watermark or part of a drawing. */
const MAX_LEAN = 6;
const SMALLEST_SIZE = 3;
const FAINTEST_INK = 45;
const KANA = /^[\p{Script=Hiragana}\p{Script=Katakana}ー]+$/u;

export interface Flow {
    paper: Paper;
    runs: Run[];
}

/** The visible text by its direction, the direction with the most text first. */
export function flowsOf(pageRuns: PageRun[], pixels: Pixels): Flow[] {
    const flows = [0, 90, 180, 270].map((angle): Flow => ({ paper: new Paper(pixels, angle), runs: [] }));
    withStacksAsColumns(withoutOverprint(pageRuns)).forEach(({ middle, length, angle, ...run }, order) => {
        const quarter = Math.round(angle / 90);
        if (!(Math.abs(angle - quarter * 90) <= MAX_LEAN)) return;
        const { paper, runs } = flows[((quarter % 4) + 4) % 4];
        if (!(run.size >= SMALLEST_SIZE && run.size < paper.reach && length < 2 * paper.reach)) return;
        const { x, y: baseline } = turnPoint(middle, -paper.angle);
        if (!(Math.abs(x) <= paper.reach && Math.abs(baseline) <= paper.reach)) return;
        const box = { x: x - length / 2, y: baseline - ASCENT * run.size, w: length, h: (ASCENT + DESCENT) * run.size };
        const colours = paper.coloursIn(box);
        // A lone mark may be too thin for the samples to meet.
        if (run.text.length === 1 || distanceBetween(colours.ink, colours.background) >= FAINTEST_INK) runs.push({ ...run, box, baseline, order, colours });
    });
    return flows.filter(({ runs }) => runs.length > 0).sort((a, b) => lengthOf(b.runs) - lengthOf(a.runs));
}

export const lengthOf = (runs: readonly { text: string }[]): number => sumOf(runs, run => run.text.length);

/** Bold and shadows are often faked by drawing the same text again, a hair aside. */
function withoutOverprint(runs: PageRun[]): PageRun[] {
    const latest = new Map<string, PageRun>();
    return runs.filter(run => {
        const twin = latest.get(run.text);
        latest.set(run.text, run);
        return !twin || Math.hypot(twin.middle.x - run.middle.x, twin.middle.y - run.middle.y) > 0.12 * run.size;
    });
}

function centreOfRun({ middle, size, angle }: PageRun): { x: number; y: number } {
    return turnPoint({ x: middle.x, y: middle.y - COLUMN_BASELINE * size }, angle, middle);
}

const isOneSquare = (run: PageRun): boolean => !run.vertical && run.length <= 1.3 * run.size && run.text.length <= 3;

/** Browsers and word processors write a vertical column as upright characters, one under another. Numbers in any column stand so too. */
function withStacksAsColumns(runs: PageRun[]): PageRun[] {
    const isUnder = (upper: PageRun | undefined, lower: PageRun | undefined): boolean => {
        if (!upper || !lower || ![upper, lower].every(run => run.vertical || isOneSquare(run))) return false;
        if (!UNSPACED.test(upper.text + lower.text) || Math.abs(upper.size - lower.size) > 0.25 * upper.size) return false;
        const [from, to] = [centreOfRun(upper), centreOfRun(lower)];
        const { x, y } = turnPoint({ x: to.x - from.x, y: to.y - from.y }, (upper.vertical ? 90 : 0) - upper.angle);
        const gap = y - sumOf([upper, lower], run => (run.vertical ? run.length : run.size)) / 2;
        // Ruby is spread out over its word.
        const widest = KANA.test(upper.text + lower.text) ? 1.2 : 0.3;
        return Math.abs(x) < 0.7 * upper.size && gap > -0.7 * upper.size && gap < widest * upper.size;
    };
    const isBeside = (left: PageRun | undefined, right: PageRun | undefined): boolean => {
        if (!left || !right || left.vertical || right.vertical) return false;
        const { x, y } = turnPoint({ x: right.middle.x - left.middle.x, y: right.middle.y - left.middle.y }, -left.angle);
        return Math.abs(y) < 0.1 * left.size && Math.abs(x - (left.length + right.length) / 2) < 0.3 * left.size;
    };
    return runs.map((run, at) => {
        const [before, after] = [runs[at - 1], runs[at + 1]];
        if (!isOneSquare(run) || isBeside(before, run) || isBeside(run, after) || !(isUnder(before, run) || isUnder(run, after))) return run;
        const centre = centreOfRun(run);
        const middle = turnPoint({ x: centre.x, y: centre.y + COLUMN_BASELINE * run.size }, run.angle + 90, centre);
        return { ...run, middle, length: run.size, angle: run.angle + 90, vertical: true, spaced: false };
    });
}
