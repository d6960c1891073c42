import { countWords } from '@facing/contract';
import { type Box, boxAround, growBox, type PageContent, sharedArea } from '@facing/engine/page';
import type { Pixels } from '@facing/engine/ports';

import { placeBlock, type PlacedBlock } from './blocks';
import { figuresOf } from './figures';
import { type Flow, flowsOf, lengthOf } from './flows';
import { withFractionsJoined } from './formulas';
import { type Line, linesOf } from './lines';
import { Marks } from './marks';
import { inReadingOrder, passagesOf } from './order';
import { type Paragraph, paragraphsOf } from './paragraphs';
import { withRubyAttached } from './ruby';
import { commonest, type PageRun, turnBox } from './runs';
import { readsAsText } from './soundness';

/** A dense newspaper page, a character to a run, has half as many. */
const MAX_RUNS = 40_000;
const MAX_LINES = 5_000;
const LEAST_VISIBLE_SHARE = 0.6;
/** Lettering that the layer lacks makes it unsound when it is this many times the rest, and about ten lines or more. */
const MOST_UNREAD = { times: 3, share: 0.01 };
const SIZE_TOLERANCE = { typeset: 0.08, scan: 0.28 };
/** Recognizers size each line or word afresh. */
const MOST_TYPESET_SIZES = 20;
const MOST_WORDS_IN_A_LABEL = 4;
/** A lone letter of an alphabet is a label or a variable. */
const WORD = /\p{L}\p{M}*\p{L}|[\p{Lo}]/u;
const ROMAN_PAGE_NUMBER = /^[\s–—-]*(?=[ivxlc])(xc|xl|l?x{0,3})(ix|iv|v?i{0,3})[\s–—-]*$/i;

/** A page's blocks from its own text, or null if that text cannot be trusted. In a scan, the text's sizes and positions are an earlier recognizer's guesses. */
export function readTextLayer(pageRuns: PageRun[], pixels: Pixels, isScan: boolean): PageContent | null {
    if (pageRuns.length > MAX_RUNS) return null;
    const flows = flowsOf(pageRuns, pixels);
    const runs = flows.flatMap(flow => flow.runs);
    if (runs.length === 0 || lengthOf(runs) < LEAST_VISIBLE_SHARE * lengthOf(pageRuns)) return null;

    const linesByFlow = flows.map(({ runs, paper }) => linesOf(withFractionsJoined(withRubyAttached(runs), paper), paper));
    const lines = linesByFlow.flat();
    if (lines.length > MAX_LINES || !readsAsText(lines, isScan)) return null;

    const marks = new Marks(pixels);
    const lettering = marks.letteringShare();
    for (const { runs, paper } of flows) for (const run of runs) marks.erase(turnBox(run.box, paper.angle));
    const unread = marks.letteringShare();
    if (unread > MOST_UNREAD.share && unread > MOST_UNREAD.times * (lettering - unread)) return null;

    const page = { x: 0, y: 0, w: pixels.width, h: pixels.height };
    const setting: Setting = {
        page,
        figures: figuresOf(marks.shapes(), page),
        tolerance: isScan || new Set(runs.map(run => run.size.toFixed(1))).size > MOST_TYPESET_SIZES ? SIZE_TOLERANCE.scan : SIZE_TOLERANCE.typeset,
        text: lines.map(line => line.text.toLowerCase()).join('\n'),
        bodySize: commonest(
            runs,
            run => Math.round(run.size),
            run => run.text.length,
        ),
    };
    const laidOut = flows.map((flow, at) => layOut(flow, linesByFlow[at], setting));
    const placed = laidOut.flatMap(flow => flow.placed);
    const blocks = placed.map(({ block }, order) => ({ ...block, order }));

    for (const { bbox, placement } of blocks) {
        const isOneFrame = placement?.frames.length === 1;
        for (const box of isOneFrame ? [bbox] : (placement?.covers.map(boxAround) ?? [])) marks.erase(box);
    }
    const obstacles = [...laidOut.flatMap(flow => flow.untouched), ...placed.flatMap(({ kept }) => kept)];
    for (const { box, parts } of marks.shapes()) {
        const holdsText = blocks.some(({ bbox }) => sharedArea(bbox, box) > 0);
        obstacles.push(...(holdsText ? parts : [box]));
    }
    return { width: pixels.width, height: pixels.height, blocks, obstacles };
}

interface Setting {
    page: Box;
    figures: Box[];
    tolerance: number;
    text: string;
    bodySize: number;
}

function layOut({ paper }: Flow, lines: Line[], { figures, tolerance, text, bodySize, ...setting }: Setting): { placed: PlacedBlock[]; untouched: Box[] } {
    const { angle } = paper;
    const page = turnBox(setting.page, -angle);

    function isLabel({ lines, box, size }: Paragraph): boolean {
        const onPage = turnBox(box, angle);
        const isInside = (figure: Box): boolean =>
            Math.min(figure.w, figure.h) > 3 * size && sharedArea(growBox(figure, size / 2), onPage) > 0.8 * box.w * box.h;
        return size < 1.3 * bodySize && lines.every(line => countWords(line.text) <= MOST_WORDS_IN_A_LABEL) && figures.some(isInside);
    }

    const isPassage = (paragraph: Paragraph): boolean =>
        paragraph.lines.some(line => !line.formula && WORD.test(line.text) && !ROMAN_PAGE_NUMBER.test(line.text)) && !isLabel(paragraph);

    const all = paragraphsOf(lines, paper, tolerance);
    const paragraphs = all.filter(isPassage);
    const context = { paper, page, bodySize, paragraphs, text };
    return {
        placed: passagesOf(inReadingOrder(paragraphs, page), tolerance).map(passage => placeBlock(passage, context)),
        untouched: all.filter(paragraph => !isPassage(paragraph)).map(({ box }) => turnBox(box, angle)),
    };
}
