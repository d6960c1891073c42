import { type Box, boxAround, centreOf, type Point, toDegrees, turnPoint } from '../../page';
import type { Region } from '../../ports';
import type { TextMap } from '../models/detector';
import { createSets } from '../numbers';

/** Pixels `start` up to `end` of a row. */
export interface Run {
    y: number;
    start: number;
    end: number;
}

/** The connected patches of a mask, each as its runs from the top down. */
export function findBlobs({ mask, width, height }: Pick<TextMap, 'mask' | 'width' | 'height'>): Run[][] {
    const runs: Run[] = [];
    const sets = createSets();
    for (let y = 0, above = 0; y < height; y++) {
        // `indexOf` is native, so the empty parts of the page cost no JavaScript.
        const row = mask.subarray(y * width, (y + 1) * width);
        const firstOfRow = runs.length;
        for (let start = row.indexOf(1); start >= 0;) {
            const gap = row.indexOf(0, start);
            const end = gap < 0 ? width : gap;
            const index = sets.add();
            runs.push({ y, start, end });
            while (above < firstOfRow && runs[above].end < start) above++;
            for (let other = above; other < firstOfRow && runs[other].start <= end; other++) sets.join(index, other);
            start = row.indexOf(1, end);
        }
        above = firstOfRow;
    }
    return sets.gather(runs);
}

export function blobBox(blob: Run[]): Box {
    let left = blob[0].start;
    let right = blob[0].end;
    for (const { start, end } of blob) {
        if (start < left) left = start;
        if (end > right) right = end;
    }
    return { x: left, y: blob[0].y, w: right - left, h: blob[blob.length - 1].y + 1 - blob[0].y };
}

export function blobArea(blob: Run[]): number {
    let area = 0;
    for (const { start, end } of blob) area += end - start;
    return area;
}

function halfHull(ordered: Point[]): Point[] {
    const chain: Point[] = [];
    for (const point of ordered) {
        while (chain.length >= 2) {
            const a = chain[chain.length - 2];
            const b = chain[chain.length - 1];
            if ((b.x - a.x) * (point.y - a.y) > (b.y - a.y) * (point.x - a.x)) break;
            chain.pop();
        }
        chain.push(point);
    }
    return chain.slice(0, -1);
}

/** Runs come from the top down and from the left, so their ends are already in order. */
function convexHull(blob: Run[]): Point[] {
    const ends: Point[] = [];
    for (const { y, start, end } of blob) ends.push({ x: start, y: y + 0.5 }, { x: end, y: y + 0.5 });
    return [...halfHull(ends), ...halfHull(ends.reverse())];
}

/** A tilt must save this share of the area to be believed. */
const TILT_SAVING = 0.12;

/** The smallest rectangle around a blob, turned by 45 degrees at most. */
export function enclose(blob: Run[], scale: Point): Region {
    const hull = convexHull(blob).map(({ x, y }) => ({ x: x * scale.x, y: y * scale.y }));
    const fit = (angle: number): Region => {
        const box = boxAround(hull.map(point => turnPoint(point, -angle)));
        return { centre: turnPoint(centreOf(box), angle), width: box.w, height: box.h + scale.y, angle };
    };
    const area = (region: Region): number => region.width * region.height;
    const level = fit(0);
    const tilted = hull
        .map((point, index) => {
            const next = hull[(index + 1) % hull.length];
            return fit(((toDegrees(Math.atan2(next.y - point.y, next.x - point.x)) + 405) % 90) - 45);
        })
        .reduce((best, region) => (area(region) < area(best) ? region : best), level);
    return area(tilted) < area(level) * (1 - TILT_SAVING) ? tilted : level;
}
