import { joinLines } from '@facing/engine/recognition/text';

import { countOf, rightOf, type Run, UNSPACED } from './runs';

const WORD_GAP = 0.17;
const RIGHT_TO_LEFT = /[\p{Script=Arabic}\p{Script=Hebrew}]/gu;
const PLAIN_SCRIPT = '0123456789+-−()';
const RAISED = '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁽⁾';
const LOWERED = '₀₁₂₃₄₅₆₇₈₉₊₋₋₍₎';
/** TeX draws an accent as a character of its own, and the letter under it next. */
const ACCENTS = '`´ˆ˜¯˘˙¨˚˝ˇ¸';
const COMBINING = '\u0300\u0301\u0302\u0303\u0304\u0306\u0307\u0308\u030a\u030b\u030c\u0327';

/** A bullet, or the number of an item or section. */
export const MARKER =
    /^(?:[•‣⁃∗*·\u25a0-\u25ff\u2700-\u27bf\ue000-\uf8ff]|\(?(?:\d{1,3}|[a-z]|[ivx]{1,4})\)|\[\d{1,3}\]|\d{1,2}\.(?:\d{1,2}\.?)*|[①-⑳])(?=\s|$)/u;

export const isMarker = (text: string): boolean => MARKER.exec(text)?.[0] === text;

export function isRightToLeft(text: string): boolean {
    return 2 * countOf(text, RIGHT_TO_LEFT) > countOf(text, /\p{L}/gu);
}

/** The text of runs that stand from left to right on one baseline. */
export function textOfLine(runs: Run[], baseline: number, size: number): string {
    const pieces: string[] = [];
    let end = -Infinity;
    runs.forEach((run, at) => {
        const gap = (run.box.x - end) / size;
        end = Math.max(end, rightOf(run.box));
        const before = pieces[pieces.length - 1] ?? '';
        const accent = gap < -0.1 && before ? ACCENTS.indexOf(before[before.length - 1]) : -1;
        if (accent >= 0) {
            pieces[pieces.length - 1] = before.slice(0, -1) + run.text[0].replace('ı', 'i') + COMBINING[accent] + run.text.slice(1);
            return;
        }
        const isTight = UNSPACED.test(before.slice(-1)) && UNSPACED.test(run.text[0] ?? '');
        if (at > 0 && (isTight ? gap > 0.8 : gap > WORD_GAP || (run.spaced && run.order === runs[at - 1].order + 1))) pieces.push(' ');
        pieces.push(run.size < 0.85 * size && !run.vertical ? asScript(run, (baseline - run.baseline) / size) : run.text);
    });
    if (isRightToLeft(pieces.join(''))) pieces.reverse();
    return pieces.join('').replace(/\s+/g, ' ').trim().normalize('NFC');
}

/** Keeps a footnote mark or an exponent from reading as part of the word or number before it. */
function asScript({ text, math }: Run, rise: number): string {
    if (rise > -0.1 && rise < 0.2) return text;
    const places = [...text].map(character => PLAIN_SCRIPT.indexOf(character));
    if (places.every(place => place >= 0)) return places.map(place => (rise > 0 ? RAISED : LOWERED)[place]).join('');
    return math && /^\p{L}/u.test(text) ? `${rise > 0 ? '^' : '_'}${text}` : text;
}

/** Joins a paragraph's lines. A hyphen at a line's end stays if the rest of the word has another, or the page has the word hyphenated elsewhere. */
export function textOfLines(lines: string[], pageText: string): string {
    return lines.reduce((text, line) => {
        const [head] = /\p{L}+-$/u.exec(text.slice(-60)) ?? [];
        const [tail, more] = /^\p{L}+(-\p{L})?/u.exec(line) ?? [];
        const isCompound = head && tail && (more || pageText.includes((head + tail).toLowerCase()));
        return isCompound || /[^\s\p{L}]-$|\S[–—/]$/u.test(text.slice(-2)) ? text + line : joinLines([text, line]);
    });
}
