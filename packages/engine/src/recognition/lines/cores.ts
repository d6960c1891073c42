import { regionOfBox } from '../../imaging';
import type { Point, Size } from '../../page';
import type { Picture, Region } from '../../ports';
import type { Job } from '../job';
import { type Detector, DETECTOR_STEP, type TextMap } from '../models/detector';
import { quantile } from '../numbers';
import { followBend, type Sighting } from './bend';
import { blobArea, enclose, findBlobs, type Run } from './blobs';

/** The pixels of a full look at one page. */
const PAGE_PIXELS = 1_150_000;
/** A manga page at a glance. Its lettering is larger than that of alphabets, and keeps its size in a strip or a spread. */
const GLANCE = { width: 490, height: 692 };
/** A longer picture is a strip of several pages. */
const MAX_PAGE_ASPECT = 2.4;
const FIRST_MAX_SCALE = 1.25;
const MAX_SCALE = 2;
const MAX_CLOSE_SHORT_SIDE = 1600;
const MAX_MAP_PIXELS = 48_000_000;
const TILE_PIXELS = 1_200_000;
const TILE_MAX_SIDE = 1536;
const TILE_MARGIN = 2 * DETECTOR_STEP;
const MIN_STRENGTH = 0.45;
const MIN_AREA = 8;
/** Lines thinner than this, in the detector's pixels, run together or get lost. */
const TOO_THIN = 13;
const COMFORTABLE = 18;
const MARGINS = { ends: 1.2, besideRow: 1.15, besideColumn: 0.65 };

interface Stretch {
    start: number;
    end: number;
    keepFrom: number;
    keepTo: number;
}

/** Cuts a side into overlapping stretches, each of which answers for its middle part only. */
function stretchesOf(length: number, longest: number): Stretch[] {
    const count = length <= longest ? 1 : Math.ceil(length / (longest - 2 * TILE_MARGIN));
    const edge = (index: number): number => Math.round((index * length) / count / DETECTOR_STEP) * DETECTOR_STEP;
    return Array.from({ length: count }, (_, index) => {
        const [keepFrom, keepTo] = [edge(index), edge(index + 1)];
        return { start: Math.max(0, keepFrom - TILE_MARGIN), end: Math.min(length, keepTo + TILE_MARGIN), keepFrom, keepTo };
    });
}

/** Tiles are stitched into one map before lines are looked for, so a line across a seam is found once. */
async function mapPicture(picture: Picture, { width, height }: Size, detector: Detector, job: Job): Promise<TextMap> {
    const map = { width, height, mask: new Uint8Array(width * height), strength: new Uint8Array(width * height) };
    const [scaleX, scaleY] = [picture.width / width, picture.height / height];
    for (const across of stretchesOf(width, TILE_MAX_SIDE)) {
        const w = across.end - across.start;
        for (const down of stretchesOf(height, Math.min(TILE_MAX_SIDE, TILE_PIXELS / w))) {
            await job.pause();
            const h = down.end - down.start;
            const region = regionOfBox({ x: across.start * scaleX, y: down.start * scaleY, w: w * scaleX, h: h * scaleY });
            const tile = await detector.map(await picture.sample(region, { width: w, height: h }));
            for (let y = down.keepFrom; y < down.keepTo; y++) {
                const row = (y - down.start) * w - across.start;
                map.mask.set(tile.mask.subarray(row + across.keepFrom, row + across.keepTo), y * width + across.keepFrom);
                map.strength.set(tile.strength.subarray(row + across.keepFrom, row + across.keepTo), y * width + across.keepFrom);
            }
            job.report('finding', (across.keepFrom * height + (across.keepTo - across.keepFrom) * down.keepTo) / (width * height));
        }
    }
    return map;
}

function isClear({ strength, width }: TextMap, blob: Run[]): boolean {
    const area = blobArea(blob);
    let total = 0;
    for (const { y, start, end } of blob) for (let at = y * width + start; at < y * width + end; at++) total += strength[at];
    return area >= MIN_AREA && total / area / 255 >= MIN_STRENGTH;
}

/** `pixel` is the size of one of the detector's pixels in the picture. */
function lineAround(blob: Run[], pixel: Point): Sighting {
    const core = followBend(blob, enclose(blob, pixel), pixel, blobArea(blob) * pixel.x * pixel.y);
    // The detector marks a shrunken line. This undoes the shrinking.
    const margin = (core.width * core.height) / (core.width + core.height);
    const [sideways, upwards] = core.height > core.width * 1.2 ? [MARGINS.besideColumn, MARGINS.ends] : [MARGINS.ends, MARGINS.besideRow];
    return { ...core, width: core.width + margin * sideways, height: core.height + margin * upwards };
}

async function sight(picture: Picture, scale: number, detector: Detector, job: Job): Promise<Sighting[]> {
    const [width, height] = [picture.width, picture.height].map(side => Math.max(1, Math.round((side * scale) / DETECTOR_STEP)) * DETECTOR_STEP);
    const map = await mapPicture(picture, { width, height }, detector, job);
    const pixel = { x: picture.width / width, y: picture.height / height };
    return findBlobs(map)
        .filter(blob => isClear(map, blob))
        .map(blob => lineAround(blob, pixel));
}

export const lengthOf = (region: Region): number => Math.max(region.width, region.height);
export const thicknessOf = (region: Region): number => Math.min(region.width, region.height);

/** Gives a function that looks at the picture, and again closer if its print turns out fine. The regions are turned by 45 degrees at most. */
export function createSighter(picture: Picture, detector: Detector, job: Job): (look: 'glance' | 'full') => Promise<Sighting[]> {
    const shortSide = Math.min(picture.width, picture.height);
    const closest = Math.min(MAX_SCALE, MAX_CLOSE_SHORT_SIDE / shortSide, Math.sqrt(MAX_MAP_PIXELS / (picture.width * picture.height)));
    const pagePixels = Math.min(picture.width * picture.height, MAX_PAGE_ASPECT * shortSide ** 2);
    const full = Math.min(FIRST_MAX_SCALE, Math.sqrt(PAGE_PIXELS / pagePixels), closest);
    // Both looks can come to the same scale.
    const seen = new Map<number, Sighting[]>();

    async function sightAt(scale: number): Promise<Sighting[]> {
        const found = seen.get(scale) ?? (await sight(picture, scale, detector, job));
        seen.set(scale, found);
        return found;
    }

    return async look => {
        const scale = look === 'full' ? full : Math.min(full, Math.max(GLANCE.width / picture.width, GLANCE.height / picture.height));
        const found = await sightAt(scale);
        const finest = quantile(found, 0.25, region => thicknessOf(region) * (region.height > region.width ? 1.2 : 1), lengthOf) * scale;
        // Where nothing was found, the print may be too fine to see at all.
        const closer = Math.min(closest, finest > 0 ? (scale * COMFORTABLE) / finest : Math.min(1, full));
        return finest < TOO_THIN && closer > scale * 1.2 ? sightAt(closer) : found;
    };
}
