import { countWords } from '@facing/contract';
import { type Box, centreOf, cornersOf, growBox, overlapX, overlapY, type TextBlock, turnPoint, unionOf } from '@facing/engine/page';

import { keptRunsOf } from './formulas';
import { isMarker, textOfLines } from './line-text';
import { type Line, lineOf } from './lines';
import type { Paper } from './paper';
import { endsSentence, type Paragraph } from './paragraphs';
import { bottomOf, commonest, lastOf, rightOf, type Run, turnBox } from './runs';

const COVER_MARGIN = 0.08;
const NARROWEST_FRAME = 3;
const HEADING_SIZE = 1.15;
const MOST_WORDS_IN_A_HEADING = 20;

export interface PageContext {
    paper: Paper;
    page: Box;
    bodySize: number;
    paragraphs: Paragraph[];
    /** All the page's lines, in lower case. */
    text: string;
}

export interface PlacedBlock {
    block: Omit<TextBlock, 'order'>;
    /** Formulas and list markers in or beside it that stay as drawn. */
    kept: Box[];
}

export function placeBlock(passage: Paragraph[], context: PageContext): PlacedBlock {
    const { marker, parts } = withMarkerApart(passage);
    const lines = parts.flat();
    const runs = lines.flatMap(line => line.runs);
    const kept = new Set(lines.flatMap(line => [...keptRunsOf(line.runs)]));
    const { size } = passage[0];
    const byLength = <Key>(keyOf: (run: Run) => Key): Key => commonest(runs, keyOf, run => run.text.length);
    const vertical = byLength(run => run.vertical);
    const onPage = (box: Box): Box => turnBox(box, context.paper.angle);

    const rubies = runs.flatMap(run => run.ruby ?? []);
    const readings = rubies.filter(({ base }) => base).map(({ base, reading }) => ({ base, reading }));
    const lettering = [...lines.flatMap(line => stretchesOf(line, kept).map(stretch => unionOf(stretch.map(run => run.box)))), ...rubies.map(ruby => ruby.box)];
    const sourceText = textOf(lines, passage[0].breaks, context.text);
    const standsOut = size >= HEADING_SIZE * context.bodySize || (lines.every(line => line.bold) && !/[.。]$/.test(sourceText));

    const centred = !vertical && isCentred(passage[0], context);
    const frames =
        lines.length === 1 && kept.size === 0 && !vertical ? [withRoomBeside(lines[0], centred, context)] : parts.flatMap(part => framesOf(part, kept));

    return {
        kept: [...kept, ...marker].map(run => onPage(run.box)),
        block: {
            bbox: onPage(unionOf(runs.map(run => run.box))),
            vertical,
            role: standsOut && countWords(sourceText) <= MOST_WORDS_IN_A_HEADING ? 'heading' : 'paragraph',
            sourceText,
            ...(readings.length > 0 && { readings }),
            placement: {
                frames: frames.map(frame => turnedAboutCentre(frame, context.paper.angle, vertical)),
                covers: lettering.map(box => cornersOf(onPage(growBox(box, COVER_MARGIN * size, (COVER_MARGIN * size) / 2)))),
                angle: (context.paper.angle + (vertical ? 270 : 0)) % 360,
                fontSize: size,
                align: centred ? 'center' : 'start',
                background: hexOf(byLength(run => run.colours.background)),
                ink: hexOf(byLength(run => run.colours.ink)),
            },
        },
    };
}

const hexOf = (colour: number): string => `#${colour.toString(16).padStart(6, '0')}`;

/** A frame is given unturned, about its centre on the page. A translation of vertical text runs across the columns. */
function turnedAboutCentre(frame: Box, angle: number, across: boolean): Box {
    const { x, y } = turnPoint(centreOf(frame), angle);
    const [w, h] = across ? [frame.h, frame.w] : [frame.w, frame.h];
    return { x: x - w / 2, y: y - h / 2, w, h };
}

function textOf(lines: Line[], breaks: Set<Line>, pageText: string): string {
    const verses: string[][] = [[]];
    for (const line of lines) {
        lastOf(verses).push(line.text);
        if (breaks.has(line) && !endsSentence(line.text)) verses.push([]);
    }
    return verses.map(verse => textOfLines(verse, pageText)).join(' ');
}

/** A bullet or number that hangs before its paragraph stays where it is. */
function withMarkerApart(passage: Paragraph[]): { marker: Run[]; parts: Line[][] } {
    const parts = passage.map(paragraph => paragraph.lines);
    const [first, ...below] = parts[0];
    const [marker, ...rest] = first.runs;
    const hangs = rest.length > 0 && isMarker(marker.text) && rest[0].box.x - rightOf(marker.box) > 0.2 * first.size;
    if (!hangs || marker.vertical || below.some(line => line.box.x < rightOf(marker.box))) return { marker: [], parts };
    return { marker: [marker], parts: [[lineOf(rest), ...below], ...parts.slice(1)] };
}

function stretchesOf({ runs }: Line, kept: Set<Run>): Run[][] {
    const stretches: Run[][] = [[]];
    for (const run of runs) {
        if (kept.has(run)) stretches.push([]);
        else lastOf(stretches).push(run);
    }
    return stretches.filter(stretch => stretch.length > 0);
}

/** One frame, or with a kept formula in a line: the lines above it, the room on either side of it, and the lines below. */
function framesOf(lines: Line[], kept: Set<Run>): Box[] {
    const column = unionOf(lines.map(line => line.box));
    const frames: Box[] = [];
    let top: number | null = null;
    const close = (bottom: number): void => {
        if (top !== null) frames.push({ ...column, y: top, h: bottom - top });
        top = null;
    };
    lines.forEach((line, at) => {
        const formulas = line.runs.filter(run => kept.has(run));
        if (formulas.length === 0) top ??= line.box.y;
        else {
            if (at > 0) close(bottomOf(lines[at - 1].box));
            let left = column.x;
            for (const { x, w } of [...formulas.map(run => growBox(run.box, 0.2 * line.size)), { x: rightOf(column), w: 0 }]) {
                if (x > left) frames.push({ ...line.box, x: left, w: x - left });
                left = Math.max(left, x + w);
            }
        }
    });
    close(bottomOf(column));
    const roomy = frames.filter(frame => frame.w >= NARROWEST_FRAME * lines[0].size);
    return roomy.length > 0 ? roomy : frames;
}

/** A lone line may use the blank paper beside it, as far as its column goes, so that a longer translation need not shrink. */
function withRoomBeside({ box, size, runs }: Line, centred: boolean, { paper, paragraphs }: PageContext): Box {
    const inColumn = paragraphs.filter(other => overlapX(other.box, box) > 0);
    const [nearest] = inColumn.filter(other => other.lines.length > 1).sort((a, b) => overlapY(b.box, box) - overlapY(a.box, box));
    const column = unionOf([box, ...(nearest ? [nearest] : inColumn).map(other => other.box)]);
    const gap = size / 2;
    const inkIn = (from: number, to: number): Box | null => paper.inkIn({ ...box, x: from, w: to - from }, runs[0].colours.background);
    const after = inkIn(rightOf(box) + gap / 2, rightOf(column));
    const roomAfter = Math.max(0, (after ? after.x - gap : rightOf(column)) - rightOf(box));
    if (!centred) return { ...box, w: box.w + roomAfter };
    const before = inkIn(column.x, box.x - gap / 2);
    return growBox(box, Math.min(roomAfter, Math.max(0, box.x - (before ? rightOf(before) + gap : column.x))), 0);
}

/** A single line is centred when it shares its middle, and not its start, with the page or a wider neighbour. */
function isCentred({ lines, box, size, centred }: Paragraph, { page, paragraphs }: PageContext): boolean {
    if (lines.length > 1) return centred;
    const near = paragraphs
        .map(other => other.box)
        .filter(other => other !== box && overlapX(other, box) > 0 && Math.abs(centreOf(other).y - box.y) < other.h / 2 + 5 * size);
    if (near.some(other => Math.abs(other.x - box.x) < 0.2 * size)) return false;
    return [page, ...near].some(other => other.w > box.w + size && Math.abs(centreOf(other).x - centreOf(box).x) < 0.4 * size);
}
