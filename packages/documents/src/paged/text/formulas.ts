import { overlapX, overlapY, unionOf } from '@facing/engine/page';

import type { Line } from './lines';
import type { Paper } from './paper';
import { countOf, indexByBaseline, rightOf, type Run, sumOf, UNSPACED } from './runs';

const MATH_SIGN = /[=<>±×÷\u2190-\u21ff\u2200-\u22ff\u27c0-\u27ff\u2a00-\u2aff\u{1d400}-\u{1d7ff}]/u;
/** A name with its argument, such as `f(x)`, is no word. */
const WORD = /[^\P{L}\u{1d400}-\u{1d7ff}]{2,}(?![(\p{L}])|[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Hangul}]+/gu;
const FUNCTION_NAME = /^(arc)?(sin|cos|tan|cot)h?$|^(ln|log|exp|lim|sup|inf|max|min|arg|det|dim|mod|ker|deg|gcd)$/;
/** The share of words below which a line is a formula; more when it is, or stands beside, an expression of several storeys. */
const LEAST_PROSE = { alone: 0.3, inDisplay: 0.58 };

/** Two letters in a row are a word, unless they stand among mathematical signs. */
function proseLengthOf({ text, math, stacked }: Run): number {
    const shortest = MATH_SIGN.test(text) ? 3 : 2;
    const isWord = (word: string): boolean => UNSPACED.test(word) || (word.length >= shortest && !FUNCTION_NAME.test(word));
    return math || stacked ? 0 : sumOf(text.match(WORD) ?? [], word => (isWord(word) ? word.length : 0));
}

function proseShareOf({ runs, size, text }: Line): number {
    if (!runs.some(run => run.math || run.stacked || MATH_SIGN.test(run.text))) return 1;
    const largest = runs.reduce((most, run) => Math.max(most, run.size), size);
    return sumOf(runs, run => (run.size < 0.85 * largest ? 0 : proseLengthOf(run))) / Math.max(1, countOf(text, /\S/gu));
}

/** Marks the lines of mathematics. One with a few words is prose all the same if it opens with them or carries on a paragraph. */
export function markFormulas(lines: Line[]): void {
    const between = indexByBaseline(lines);
    const shares = new Map(lines.map(line => [line, proseShareOf(line)]));
    const doubtful = between(-Infinity, Infinity).filter(line => {
        const { baseline, size, box, runs } = line;
        const share = shares.get(line) ?? 1;
        const opensWithWords = !runs[0].math && /^\p{L}{2,} \p{L}{2}|^\p{Lu}\p{Ll}+ [^=]/u.test(line.text);
        const holdsClause = runs.some(run => !run.math && /(\p{L}{2,20} ){3}\p{L}{2}/u.test(run.text));
        const carriesOn = between(baseline - 1.6 * size, baseline - 0.6 * size).some(
            above => !above.formula && Math.abs(above.box.x - box.x) < 0.3 * size && above.box.w > Math.max(15 * size, box.w - size),
        );
        if (share > 0 && (opensWithWords || holdsClause || carriesOn)) return false;
        line.formula = share < (runs.some(run => run.stacked) ? LEAST_PROSE.inDisplay : LEAST_PROSE.alone);
        return !line.formula && share < 1;
    });
    for (const line of doubtful) {
        const { baseline, size, box } = line;
        const touches = (other: Line): boolean => other.formula && overlapX(other.box, box) > -1.5 * size && overlapY(other.box, box) > 0;
        line.formula = (shares.get(line) ?? 1) < LEAST_PROSE.inDisplay && between(baseline - 2 * size, baseline + 2 * size).some(touches);
    }
}

/** Which of a line's runs stay as drawn: each stacked part, with the rest of its expression. */
export function keptRunsOf(runs: Run[]): Set<Run> {
    const kept = new Set(runs.filter(run => run.stacked));
    const isSymbolic = (run: Run): boolean => run.math || (proseLengthOf(run) === 0 && !/\p{L}{2}/u.test(run.text));
    for (const sequence of [runs, [...runs].reverse()]) {
        sequence.forEach((run, at) => {
            if (kept.has(sequence[at - 1]) && isSymbolic(run)) kept.add(run);
        });
    }
    return kept;
}

/** Makes one run of each numerator, bar and denominator. Files draw them in that order, and only the page shows the bar. */
export function withFractionsJoined(runs: Run[], paper: Paper): Run[] {
    const joined: Run[] = [];
    for (let at = 0; at < runs.length; at++) {
        const lower = runs[at];
        const bar = joined.length > 0 ? barBetween(joined[joined.length - 1], lower, paper) : null;
        if (!bar) {
            joined.push(lower);
            continue;
        }
        const isAlong = (run: Run | undefined, side: number): boolean =>
            !!run &&
            run.box.x >= bar.left - run.size / 4 &&
            rightOf(run.box) <= bar.right + run.size / 4 &&
            isWithin(side * (run.baseline - bar.y), 0, 1.6 * run.size);
        let [first, end] = [joined.length, at];
        while (isAlong(joined[first - 1], -1)) first--;
        while (isAlong(runs[end], 1)) end++;
        const [above, below] = [joined.slice(first), runs.slice(at, end)];
        const box = unionOf([...above, ...below].map(run => run.box));
        const host = [joined[first - 1], runs[end]].find(
            run => run && isWithin(run.baseline - bar.y, 0, 0.6 * run.size) && overlapX(run.box, box) > -1.5 * run.size,
        );
        // An underline or a table's rule has no text at its own height, or is longer than what stands on it.
        if (!host || above.length === 0 || below.length === 0 || bar.right - bar.left > box.w + host.size) {
            joined.push(lower);
            continue;
        }
        const text = `${termOf(above)}/${termOf(below)}`;
        const whole = unionOf([box, { x: bar.left, y: bar.y, w: bar.right - bar.left, h: 0 }]);
        joined.splice(first, above.length, { ...above[0], text, box: whole, baseline: host.baseline, size: host.size, math: true, stacked: true });
        at = end - 1;
    }
    return joined;
}

const isWithin = (value: number, low: number, high: number): boolean => value > low && value < high;

function termOf(runs: Run[]): string {
    const text = runs.map(run => run.text).join('');
    return /^[\p{L}\p{N}.,]+$/u.test(text) ? text : `(${text})`;
}

function barBetween(upper: Run, lower: Run, paper: Paper): { left: number; right: number; y: number } | null {
    const drop = lower.baseline - upper.baseline;
    if (lower.box.x >= rightOf(upper.box) || !isWithin(drop, 0.7 * lower.size, 2.2 * lower.size)) return null;
    const { background } = lower.colours;
    const [from, to] = [Math.min(lower.box.x, upper.box.x), rightOf(upper.box)];
    const y = paper.ruleAcross({ x: from + 1, y: upper.baseline + 1, w: to - from - 2, h: drop - 0.6 * lower.size }, background);
    if (y === null) return null;
    let [left, right] = [from, to - 1];
    while (from - left < paper.reach && paper.isInk(left - 1, y, background)) left--;
    while (right - to < paper.reach && paper.isInk(right + 1, y, background)) right++;
    return { left, right, y };
}
