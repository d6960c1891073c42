import type { SpanStyle } from '@facing/contract';

import type { XmlElement } from '../xml';
import type { Dialect } from './dialect';
import type { PlacedPiece } from './joined-text';

const WORDLIKE = /[\p{L}\p{N}]/u;
const CASED_PAIR = /^[\p{Lu}\p{Ll}]{2}$/u;

/** Neighbouring text of one look. */
export interface Run {
    start: number;
    end: number;
    key: string;
    styles: SpanStyle[];
    path: XmlElement[];
    unit?: XmlElement;
}

/** Joins pieces that look the same, however the file splits them, and all the pieces of a link or field. */
export function runsOf(pieces: PlacedPiece[], text: string, dialect: Dialect): Run[] {
    const runs: Run[] = [];
    let longest = 0;
    for (const piece of pieces) {
        const run = runOf(piece, dialect);
        const last = runs.at(-1);
        if (!run.unit && !text.slice(run.start, run.end).trim()) continue;
        const continues = last !== undefined && last.unit === run.unit && (run.unit !== undefined || last.key === run.key);
        if (!continues) runs.push(run);
        else if (run.end - run.start > longest) runs[runs.length - 1] = { ...run, start: last.start };
        else last.end = run.end;
        longest = Math.max(continues ? longest : 0, run.end - run.start);
    }
    return runs;
}

function runOf({ start, end, path }: PlacedPiece, dialect: Dialect): Run {
    const run: Run = { start, end, key: '', styles: [], path };
    for (const wrapper of path) {
        const look = dialect.lookOf(wrapper);
        if (!look) continue;
        run.key += `${look.key};`;
        run.styles = [...new Set([...run.styles, ...look.styles])];
        if (look.isUnit) run.unit ??= wrapper;
    }
    return run;
}

export function emphasisOf(run: Run): SpanStyle[] {
    return run.styles.filter(style => style === 'italic' || style === 'bold');
}

/** The look of the passage's ordinary text: the least emphasised one, and among those the most used. Undefined if all the text is in links. */
export function plainRun(runs: Run[], text: string): Run | undefined {
    const free = runs.filter(run => !run.unit);
    const worded = free.filter(run => WORDLIKE.test(text.slice(run.start, run.end)));
    const lengths = new Map<string, number>();
    for (const { key, start, end } of free) lengths.set(key, (lengths.get(key) ?? 0) + end - start);
    const used = (run: Run): number => lengths.get(run.key) ?? 0;
    return (worded.length ? worded : free).sort((a, b) => emphasisOf(a).length - emphasisOf(b).length || used(b) - used(a))[0];
}

/** A drop cap, a font change inside a word or an italic comma has no counterpart in a translation. */
export function standsOut(run: Run, plain: Run | undefined, text: string): boolean {
    if (run.unit) return true;
    const words = text.slice(run.start, run.end).trim();
    if (run.key === plain?.key || !WORDLIKE.test(words)) return false;
    const splitsWord = [run.start, run.end].some(at => at > 0 && CASED_PAIR.test(text.slice(at - 1, at + 1)));
    return !splitsWord || (words.length > 1 && emphasisOf(run).length > 0);
}
