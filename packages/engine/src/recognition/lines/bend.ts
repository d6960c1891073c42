import { type Point, toDegrees, turnPoint } from '../../page';
import type { Picture, Region } from '../../ports';
import { lineBox } from '../frames';
import { clamp } from '../numbers';
import type { Run } from './blobs';
import { paste } from './paste';

// The lines of a photographed book curve towards its spine. Such a line is followed by a bend: points along its middle, in its own frame.

const STRETCHES = 8;
const MIN_SLENDERNESS = 9;
/** Of the line's own thickness. */
const MIN_SAG = 0.45;

/** A line as the detector sees it. A bent one's region is its chord. */
export interface Sighting extends Region {
    bend?: Point[];
}

/** The core as a bent line, if its blob sags from the straight. */
export function followBend(blob: Run[], core: Region, scale: Point, area: number): Sighting {
    const thickness = area / core.width;
    if (core.width < MIN_SLENDERNESS * 2 * thickness || core.height < (1 + MIN_SAG) * thickness) return core;
    const box = lineBox(core, core.angle);
    const sums = Array.from({ length: STRETCHES }, () => ({ x: 0, y: 0, count: 0 }));
    for (const { y, start, end } of blob) {
        for (let x = start; x < end; x += 2) {
            const point = turnPoint({ x: (x + 0.5) * scale.x, y: (y + 0.5) * scale.y }, -core.angle);
            const total = sums[clamp(Math.floor(((point.x - box.x) / box.w) * STRETCHES), 0, STRETCHES - 1)];
            Object.assign(total, { x: total.x + point.x, y: total.y + point.y, count: total.count + 1 });
        }
    }
    const bend = sums.map(({ x, y, count }) => ({ x: x / count, y: y / count - box.y - box.h / 2 }));
    const heights = bend.map(({ y }) => y);
    return Math.max(...heights) - Math.min(...heights) > MIN_SAG * thickness ? { ...core, height: thickness * 1.1, bend } : core;
}

function sagAt(bend: Point[], x: number): number {
    const next = bend.findIndex(point => point.x > x);
    const index = next < 0 ? bend.length - 1 : Math.max(1, next);
    const [a, b] = [bend[index - 1], bend[index]];
    return a.y + ((b.y - a.y) * (x - a.x)) / (b.x - a.x);
}

/** The part of a region from one share of its length to another, moved onto the bend. */
function stretchOf(region: Region, bend: Point[], from: number, to: number): Region {
    const box = lineBox(region, region.angle);
    const [start, end] = [from, to].map(share => ({ x: box.x + share * box.w, y: box.y + box.h / 2 + sagAt(bend, box.x + share * box.w) }));
    const centre = turnPoint({ x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 }, region.angle);
    return {
        centre,
        width: Math.hypot(end.x - start.x, end.y - start.y),
        height: region.height,
        angle: region.angle + toDegrees(Math.atan2(end.y - start.y, end.x - start.x)),
    };
}

/** The straight pieces that a line's region really takes up. */
export function piecesOf(region: Region, bend?: Point[]): Region[] {
    return bend ? Array.from({ length: STRETCHES }, (_, index) => stretchOf(region, bend, index / STRETCHES, (index + 1) / STRETCHES)) : [region];
}

/** The picture as it would be if this line were straight. It serves regions in the line's direction only. */
export function straightened(picture: Picture, bend: Point[]): Picture {
    return {
        ...picture,
        async sample(region, { width, height }) {
            const strip = { width, height, data: new Uint8Array(width * height * 4) };
            for (let index = 0; index < STRETCHES; index++) {
                const [left, right] = [index, index + 1].map(edge => Math.round((edge * width) / STRETCHES));
                const piece = await picture.sample(stretchOf(region, bend, left / width, right / width), { width: right - left, height });
                paste(strip, piece, left, 0);
            }
            return strip;
        },
    };
}
