import type { Reading } from '@facing/contract';

import type { Point } from '../../page';
import type { Picture, Region } from '../../ports';
import { lineBox } from '../frames';
import type { Glyph, Reader, Transcript } from '../models/reader';
import { angleBetween, clamp, sum } from '../numbers';
import { HAN, heightInEms, SQUARE_LETTER, widthInEms } from '../text/characters';
import { cellsOf } from './cells';
import type { Lettering } from './ink';
import { repairColumn, repairRow } from './repair';

export interface TextLine extends Lettering {
    text: string;
    /** Each `at` is in the line's own frame. */
    glyphs: Glyph[];
    /** The font size, in pixels. */
    em: number;
    /** From 0 to 1: how sure the recognizer is, and how much of the line's length its text accounts for. */
    legibility: number;
    vertical: boolean;
    bend?: Point[];
    /** What follows it along its row belongs to another block. */
    isCutOff?: boolean;
    furigana: Region[];
    readings: Reading[];
}

/** How a line is shown to the recognizer: the strip's height, its width for each thickness of the line, and the margin across it. */
export interface StripShape {
    height: number;
    stretch: number;
    margin: number;
}

/** The recognizer's cost is the strip's area. A tight, low strip reads clean print as well as a full one does. */
export const QUICK = {
    column: { height: 36, stretch: 24, margin: 0.14 },
    squareRow: { height: 36, stretch: 28, margin: 0.14 },
    upright: { height: 36, stretch: 28, margin: 0.2 },
    // Narrow letters need more room than square characters.
    alphabetic: { height: 36, stretch: 38, margin: 0.14 },
} satisfies Record<string, StripShape>;
export const CAREFUL: StripShape = { height: 48, stretch: 42, margin: 0.3 };
/** How much of its em a column's ink is wide. */
const COLUMN_FILL = { kanji: 0.95, kana: 0.86 };
const END_MARGIN = 0.3;
const STEP_WIDTH = 8;
const MAX_STRIP_WIDTH = 4000;
/** A text this much narrower than its line has lost characters, or is in a script that the recognizer skips. */
const LEAST_FILL = 0.6;

async function transcribe(picture: Picture, reader: Reader, line: Region, shape: StripShape): Promise<Transcript> {
    const region = { ...line, width: line.width + END_MARGIN * line.height, height: line.height * (1 + shape.margin) };
    const width = clamp(Math.round((shape.stretch * region.width) / line.height / STEP_WIDTH) * STEP_WIDTH, 3 * STEP_WIDTH, MAX_STRIP_WIDTH);
    const { glyphs, runnersUp } = await reader.read(await picture.sample(region, { width, height: shape.height }));
    const box = lineBox(region, region.angle);
    const place = (glyph: Glyph): Glyph => ({ ...glyph, at: box.x + glyph.at * box.w });
    return { glyphs: glyphs.map(place), runnersUp: runnersUp.map(place) };
}

export const textOf = (glyphs: Glyph[]): string =>
    glyphs
        .map(({ char }) => char)
        .join('')
        .replace(/\s+/g, ' ')
        .replace(/\.{2,}|\.*…[.…]*\.|\.+…/g, '…')
        .replace(/(?<=\p{L})’(?=\p{L})/gu, "'")
        .trim();

/** The length along the line that has ink, so that wide letter spacing does not count as lost text. */
function inkedLength({ strokes, region }: Lettering): number {
    let [length, reached] = [0, -Infinity];
    for (const { x, w } of strokes) {
        length += clamp(x + w - reached, 0, w + 0.3 * region.height);
        reached = Math.max(reached, x + w);
    }
    return length || region.width;
}

function repaired(transcript: Transcript, { strokes, region }: Lettering, vertical: boolean, em: number): Glyph[] {
    if (strokes.length === 0 || (vertical && /\p{Script=Hangul}|[a-z]{3}/iu.test(textOf(transcript.glyphs)))) return transcript.glyphs;
    const scaled = (glyphs: Glyph[], factor: number): Glyph[] => glyphs.map(glyph => ({ ...glyph, at: glyph.at * factor }));
    const inEms = { glyphs: scaled(transcript.glyphs, 1 / em), runnersUp: scaled(transcript.runnersUp, 1 / em) };
    return scaled((vertical ? repairColumn : repairRow)(inEms, cellsOf(strokes, lineBox(region, region.angle), em)), em);
}

export async function readLine(picture: Picture, reader: Reader, lettering: Lettering, seen: Region, shape: StripShape): Promise<TextLine> {
    // A line of dots or low letters is thinner than its type.
    const thickness = Math.max(lettering.region.height, 0.58 * seen.height);
    const transcript = await transcribe(picture, reader, { ...lettering.region, height: thickness }, shape);
    const read = textOf(transcript.glyphs);
    const vertical = Math.abs(angleBetween(90, seen.angle)) <= 45 && (SQUARE_LETTER.test(read) || !/[\p{L}\p{N}]{2}/u.test(read));
    const glyphs = repaired(transcript, lettering, vertical, thickness / (vertical ? COLUMN_FILL[HAN.test(read) ? 'kanji' : 'kana'] : heightInEms(read)));
    const text = textOf(glyphs);
    const inked = glyphs.filter(({ char }) => char !== ' ');
    const fullEm = thickness / (vertical ? COLUMN_FILL[HAN.test(text) ? 'kanji' : 'kana'] : heightInEms(text));
    // A curved or tilted line is thicker than its type, which its length gives away.
    const em = text.length > 3 ? Math.min(fullEm, (1.3 * lettering.region.width) / widthInEms(text)) : fullEm;
    const fill = (widthInEms(text.replace(/ /g, '')) * fullEm) / inkedLength(lettering);
    const legibility = (sum(inked.map(({ confidence }) => confidence)) / (inked.length || 1)) * Math.min(1, fill / LEAST_FILL);
    return { ...lettering, text, glyphs, em, legibility, vertical, furigana: [], readings: [] };
}
