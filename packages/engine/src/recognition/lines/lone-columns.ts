import { regionOfBox, wholeRegion } from '../../imaging';
import { type Box, centreOf, growBox, sharedArea, type Size } from '../../page';
import type { Picture, Pixels, Region } from '../../ports';
import { boxInFrame, redirect } from '../frames';
import { quantile } from '../numbers';
import { countLetters } from '../text/characters';
import { blobBox, findBlobs } from './blobs';
import { measureInk } from './ink';
import type { TextLine } from './read-line';

// The detector passes over a balloon that holds only dots, a mark or a few thin letters. Its ink stands alone in the middle of a white shape.

const CELLS_PER_EM = 5;
const MAX_CELLS_ACROSS = 280;
// Brightness, up to 255.
const PAPER = 230;
const PRINT = 90;
/** In cells: the gaps within a letter, and between two. */
const GAP = { across: 2, down: 3 };
/** In ems. */
const COLUMN = { widest: 2.2, shortest: 0.6, longest: 8, farthestOutline: 4 };
/** How much nearer one side of the balloon may be than the other. */
const MAX_LOPSIDEDNESS = 2.2;
const MOST_STROKES = 20;
const SURE = { letters: 0.85, marks: 0.75 };
const ONLY_MARKS = /^ー*[っッ]?[…!?！？]+$/;

interface Mask extends Size {
    mask: Uint8Array;
}

/** What is not paper, with small gaps closed so that a column is one patch. Green stands for brightness. */
function closedInk({ data, width, height }: Pixels): Mask {
    const mask = new Uint8Array(width * height);
    const lastInColumn = new Int32Array(width).fill(-GAP.down - 2);
    for (let y = 0, at = 0; y < height; y++) {
        for (let x = 0, lastInRow = -GAP.across - 2; x < width; x++, at++) {
            if (data[4 * at + 1] >= PAPER) continue;
            mask[at] = 1;
            if (x - lastInRow <= GAP.across + 1) for (let back = x - lastInRow - 1; back > 0; back--) mask[at - back] = 1;
            if (y - lastInColumn[x] <= GAP.down + 1) for (let back = y - lastInColumn[x] - 1; back > 0; back--) mask[at - back * width] = 1;
            lastInRow = x;
            lastInColumn[x] = y;
        }
    }
    return { mask, width, height };
}

function isColumnSized(box: Box): boolean {
    const w = box.w / CELLS_PER_EM;
    const h = box.h / CELLS_PER_EM;
    return w <= COLUMN.widest && h >= Math.max(COLUMN.shortest, 0.8 * w) && h <= COLUMN.longest;
}

function isAloneInMiddle({ mask, width }: Mask, box: Box): boolean {
    const y = Math.floor(centreOf(box).y);
    const row = mask.subarray(y * width, (y + 1) * width);
    const [left, right] = [box.x > 0 ? row.lastIndexOf(1, box.x - 1) : -1, row.indexOf(1, box.x + box.w)];
    const gaps = [box.x - left, right + 1 - box.x - box.w];
    return Math.min(left, right) >= 0 && Math.max(...gaps) <= Math.min(COLUMN.farthestOutline * CELLS_PER_EM, MAX_LOPSIDEDNESS * Math.min(...gaps));
}

/** A scrap of artwork is mostly one stroke, a hatching of many, or pale. */
async function looksPrinted(picture: Picture, place: Region): Promise<boolean> {
    const { data } = await picture.sample(place, { width: Math.ceil(place.width), height: Math.ceil(place.height) });
    if (!data.some(channel => channel < PRINT)) return false;
    const { strokes } = await measureInk(picture, place, []);
    return strokes.length > 1 && strokes.length <= MOST_STROKES;
}

/** Places that may hold a short column which is not among the page's `lines`. They point downwards. */
export async function sightLoneColumns(picture: Picture, lines: TextLine[]): Promise<Region[]> {
    const em = quantile(
        lines,
        0.5,
        line => line.em,
        line => line.text.length,
    );
    const cell = Math.max(em / CELLS_PER_EM, Math.min(picture.width, picture.height) / MAX_CELLS_ACROSS);
    const [width, height] = [picture.width, picture.height].map(side => Math.ceil(side / cell));
    const ink = closedInk(await picture.sample(wholeRegion(picture), { width, height }));
    const [scaleX, scaleY] = [picture.width / width, picture.height / height];
    const taken = lines.map(line => boxInFrame(line.region, 0));
    const places = findBlobs(ink)
        .map(blobBox)
        .filter(isColumnSized)
        .flatMap(box => {
            if (!isAloneInMiddle(ink, box)) return [];
            const found = { x: box.x * scaleX, y: box.y * scaleY, w: box.w * scaleX, h: box.h * scaleY };
            const padded = growBox(found, Math.max(cell, em - found.w) / 2, cell / 2);
            return taken.some(other => sharedArea(other, padded) > 0) ? [] : [redirect(regionOfBox(padded), 90)];
        });
    const printed = await Promise.all(places.map(place => looksPrinted(picture, place)));
    return places.filter((_, index) => printed[index]);
}

/** A nose or a mouth also stands alone, and can read as one letter. */
export function isLoneSpeech({ text, legibility }: TextLine): boolean {
    return ONLY_MARKS.test(text) ? legibility >= SURE.marks : legibility >= SURE.letters && countLetters(text) > 1;
}
