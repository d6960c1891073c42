import type { Pixels } from '@facing/engine/ports';

import type { Stamp } from './jb2';
import type { Layer } from './layers';
import { type PageInfo, reducedSize } from './page-info';

export interface PageParts {
    background: Layer | null;
    stamps: Stamp[];
    /** The mask is painted with the foreground picture, else with each stamp's own colour, else black. */
    foreground: Layer | null;
    stampColours: number[];
}

export function composePage(info: PageInfo, parts: PageParts): Pixels {
    const page = paperOf(info, parts.background);
    paintMask(page, info, parts);
    return turned(page, info.turns);
}

function paperOf(info: PageInfo, background: Layer | null): Pixels {
    const { width, height } = reducedSize(info, info.reduction);
    if (background?.coarseness === info.reduction) return { width, height, data: background.data };
    const page = { width, height, data: new Uint8Array(width * height * 4) };
    if (background) stretch(background, page, info.reduction / background.coarseness);
    else page.data.fill(255);
    return page;
}

/** Blends two RGBA words, two channels to a multiplication. `share` of the second is out of 256. */
function mix(first: number, second: number, share: number): number {
    const even = (Math.imul(first & 0xff00ff, 256 - share) + Math.imul(second & 0xff00ff, share) + 0x800080) >> 8;
    const odd = Math.imul((first >> 8) & 0xff00ff, 256 - share) + Math.imul((second >> 8) & 0xff00ff, share) + 0x800080;
    return (even & 0xff00ff) | (odd & 0xff00ff00);
}

const wordsOf = ({ data }: Pixels): Int32Array => new Int32Array(data.buffer, data.byteOffset, data.length / 4);

/** Bilinear, with the lower left corners on each other. */
function stretch(from: Pixels, to: Pixels, step: number): void {
    const [source, target] = [wordsOf(from), wordsOf(to)];
    const placeOf = (at: number, count: number): number => Math.round(256 * Math.min(Math.max((at + 0.5) * step - 0.5, 0), count - 1));
    const columns = Int32Array.from({ length: to.width }, (_, x) => placeOf(x, from.width));
    const line = new Int32Array(from.width + 1);
    for (let y = 0; y < to.height; y++) {
        const place = placeOf(y, from.height);
        const lower = (from.height - 1 - (place >> 8)) * from.width;
        const upper = Math.max(lower - from.width, 0);
        for (let x = 0; x < from.width; x++) line[x] = mix(source[lower + x], source[upper + x], place & 255);
        const row = (to.height - 1 - y) * to.width;
        for (let x = 0; x < to.width; x++) target[row + x] = mix(line[columns[x] >> 8], line[(columns[x] >> 8) + 1], columns[x] & 255);
    }
}

const OPAQUE = 0xff000000;
const wordOf = (rgb: number): number => OPAQUE | ((rgb & 0xff) << 16) | (rgb & 0xff00) | (rgb >> 16);

/** Visits only the stamps' own pixels. A drawn pixel takes as much of the ink as the mask covers of it. */
function paintMask(page: Pixels, { width, height, reduction }: PageInfo, { stamps, foreground, stampColours }: PageParts): void {
    const target = wordsOf(page);
    const inks = foreground && wordsOf(foreground);
    const painted = new Uint8Array(Math.ceil((width * height) / 8));
    const covered = new Uint8Array(page.width * page.height);
    const drawnColumns = Int32Array.from({ length: width }, (_, x) => x / reduction);
    const inkColumns = Int32Array.from({ length: width }, (_, x) => x / (foreground?.coarseness ?? 1));
    // Where a drawn pixel is one stored pixel, ink goes straight onto the page.
    const meanInk = reduction === 1 ? target : new Int32Array(target.length);
    const shares = Int32Array.from({ length: reduction * reduction }, (_, done) => Math.round(256 / (done + 1)));

    // From the top stamp down, since a pixel is painted only once.
    for (let index = stamps.length - 1; index >= 0; index--) {
        const { shape, left, bottom } = stamps[index];
        const colour = wordOf(stampColours[index] ?? 0);
        const right = Math.min(left + shape.width, width);
        for (let y = Math.max(bottom, 0); y < Math.min(bottom + shape.height, height); y++) {
            const from = shape.origin + (bottom + shape.height - 1 - y) * shape.stride - left;
            const row = (page.height - 1 - Math.floor(y / reduction)) * page.width;
            const inkRow = foreground ? (foreground.height - 1 - Math.floor(y / foreground.coarseness)) * foreground.width : 0;
            for (let x = Math.max(left, 0); x < right; x++) {
                const stored = y * width + x;
                if (!shape.bits[from + x] || painted[stored >> 3] & (1 << (stored & 7))) continue;
                painted[stored >> 3] |= 1 << (stored & 7);
                const drawn = row + drawnColumns[x];
                meanInk[drawn] = mix(meanInk[drawn], inks ? inks[inkRow + inkColumns[x]] : colour, shares[covered[drawn]++]);
            }
        }
    }
    if (reduction === 1) return;
    for (let at = 0; at < covered.length; at++) if (covered[at]) target[at] = mix(target[at], meanInk[at], Math.round((256 * covered[at]) / shares.length));
}

function turned(page: Pixels, turns: number): Pixels {
    if (turns === 0) return page;
    const { width, height } = page;
    const upright = { ...(turns === 2 ? { width, height } : { width: height, height: width }), data: new Uint8Array(page.data.length) };
    const [source, target] = [wordsOf(page), wordsOf(upright)];
    const [start, stepAcross, stepDown] = [
        [(height - 1) * width, -width, 1],
        [height * width - 1, -1, -width],
        [width - 1, width, -1],
    ][turns - 1];
    for (let y = 0, to = 0; y < upright.height; y++) {
        for (let x = 0, from = start + y * stepDown; x < upright.width; x++, from += stepAcross) target[to++] = source[from];
    }
    return upright;
}
