import { type Box, centreOf, growBox, sharedArea, turnPoint, unionOf } from '@facing/engine/page';
import type { Pixels } from '@facing/engine/ports';

import { COLUMN_BASELINE, DESCENT, type PageRun, Paper, quantileOf, turnBox, UNSPACED } from '../paged';
import type { HiddenWord } from './hidden-text';
import { type PageInfo, reducedSize } from './page-info';

// Hidden text has boxes but no type sizes or baselines. They are worked out from how far its letters reach, in ems.
const REACH = { tall: 0.7, short: 0.47, below: 0.21, square: 0.92 };
const TALL = /[\p{Lu}\dbdfhijklßбфйё()[\]/?!"“”'’À-ž]/u;
const HANGING = /[gjpqyQдзруфцщ()[\]βγζημξρφχψ]/u;
const CASED = /[\p{Lu}\p{Ll}\d]/u;
const CLINGS_BACK = /^[,.;:!?)\]»”-]/;
const CLINGS_ON = /[([«„]$|\p{L}-$/u;
const NARROWEST_SPACE = 0.22;
/** No page's words cover it more often than this. */
const MOST_OVERLAP = 3;

export function runsOf(lines: HiddenWord[][], info: PageInfo, pixels: Pixels): PageRun[] {
    const page = { x: 0, y: 0, w: pixels.width, h: pixels.height };
    const upright = lines
        .map(line => phrasesOf(line).map(({ text, box }) => ({ text, box: uprightBox(box, info) })))
        .map(line => line.filter(({ box }) => sharedArea(box, page) > 0))
        .filter(line => line.length > 0);
    if (upright.flat().reduce((area, { box }) => area + box.w * box.h, 0) > MOST_OVERLAP * page.w * page.h) return [];
    return upright.flatMap(line => runsOfLine(line, pixels));
}

/** Some writers give every word of a phrase the whole phrase's box. */
function phrasesOf(line: HiddenWord[]): HiddenWord[] {
    const phrases: HiddenWord[] = [];
    for (const { text, box } of line) {
        const [clean, last] = [text.replace(/[\s\p{Cc}]+/gu, ' ').trim(), phrases[phrases.length - 1]];
        if (!clean) continue;
        if (last && last.box.x === box.x && last.box.y === box.y && last.box.w === box.w) last.text += ` ${clean}`;
        else phrases.push({ text: clean, box });
    }
    return phrases;
}

function uprightBox({ x, y, w, h }: Box, info: PageInfo): Box {
    const { reduction, turns } = info;
    const { width, height } = reducedSize(info, reduction);
    const box = turnBox({ x: x / reduction, y: height - (y + h) / reduction, w: w / reduction, h: h / reduction }, 90 * turns);
    const page = turnBox({ x: 0, y: 0, w: width, h: height }, 90 * turns);
    return { ...box, x: box.x - page.x, y: box.y - page.y };
}

function angleOf(line: HiddenWord[]): number {
    const { w, h } = unionOf(line.map(word => word.box));
    const text = line.map(word => word.text).join('');
    if (text.length < (UNSPACED.test(text) ? 2 : 4) || h < 1.5 * w) return 0;
    return UNSPACED.test(text) || line[line.length - 1].box.y > line[0].box.y ? 90 : 270;
}

function runsOfLine(line: HiddenWord[], pixels: Pixels): PageRun[] {
    const angle = angleOf(line);
    const paper = new Paper(pixels, angle);
    const words = line.map(({ text, box }) => {
        const stated = turnBox(box, -angle);
        const { background } = paper.coloursIn(growBox(stated, stated.h / 4));
        const ink = paper.inkIn(stated, background) ?? stated;
        return { text, stated, background, ...measure(text, stated, ink) };
    });
    const measured = words.some(word => word.sure) ? words.filter(word => word.sure) : words;
    const size = quantileOf(
        measured.map(word => word.size),
        0.5,
    );
    const baselineOf = ({ ink, drop }: (typeof words)[number]): number => ink.y + ink.h - drop * size;
    const lineBaseline = quantileOf(measured.map(baselineOf), 0.5);

    return words.map((word, at) => ({
        text: word.text,
        // A word's own baseline follows a leaning scan.
        middle: turnPoint({ x: centreOf(word.ink).x, y: word.sure && word.text.length > 2 ? baselineOf(word) : lineBaseline }, angle),
        // Letters are a little wider than their ink.
        length: word.ink.w + size / 20,
        size,
        angle,
        vertical: angle === 90 && line.some(({ text }) => UNSPACED.test(text)),
        spaced:
            at > 0
                ? !CLINGS_BACK.test(word.text) && !CLINGS_ON.test(words[at - 1].text)
                : followsSpace(word.stated.x, lineBaseline, size, paper, word.background),
        bold: false,
        math: false,
        stacked: false,
    }));
}

/** `drop` is how far the ink hangs below the baseline. Punctuation alone gives no sure measure. */
function measure(text: string, stated: Box, ink: Box): { ink: Box; size: number; drop: number; sure: boolean } {
    if (UNSPACED.test(text)) return { ink, size: ink.h / REACH.square, drop: REACH.square / 2 - COLUMN_BASELINE, sure: true };
    if (!CASED.test(text)) return { ink: { ...ink, y: stated.y, h: stated.h }, size: stated.h / (1 + DESCENT / 2), drop: REACH.below, sure: false };
    const drop = HANGING.test(text) ? REACH.below : /[,;]/.test(text) ? REACH.below / 2 : 0;
    return { ink, size: ink.h / (drop + (TALL.test(text) ? REACH.tall : REACH.short)), drop, sure: true };
}

/** Some writers cut a line into pieces anywhere, even within a word. The page shows whether there is a space at the cut. */
function followsSpace(x: number, baseline: number, size: number, paper: Paper, background: number): boolean {
    const band = { y: baseline - REACH.short * size, w: size / 2, h: REACH.short * size };
    const [before, after] = [paper.inkIn({ ...band, x: x - band.w }, background), paper.inkIn({ ...band, x }, background)];
    return !before || (!!after && after.x - before.x - before.w > NARROWEST_SPACE * size);
}
