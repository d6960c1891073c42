import { boxAround, type Point } from '@facing/engine/page';
import type { Pixels } from '@facing/engine/ports';
import { channelsOf } from '@facing/engine/typesetting';

const SAMPLES_PER_ROW = 4;
const DISC_CORNERS = 10;

/** Where a row enters and leaves the shape, by the non-zero rule. */
function spansAt(contours: Point[][], y: number): [number, number][] {
    const crossings: { x: number; winding: number }[] = [];
    for (const contour of contours) {
        contour.forEach((from, at) => {
            const to = contour[(at + 1) % contour.length];
            if (from.y <= y !== to.y <= y)
                crossings.push({ x: from.x + ((y - from.y) * (to.x - from.x)) / (to.y - from.y), winding: Math.sign(to.y - from.y) });
        });
    }
    crossings.sort((a, b) => a.x - b.x);
    let winding = 0;
    return crossings.flatMap((crossing, at): [number, number][] => ((winding += crossing.winding) === 0 ? [] : [[crossing.x, crossings[at + 1].x]]));
}

/** Fills a shape with smooth edges. */
export function fillShape({ data, width, height }: Pixels, contours: Point[][], colour: string): void {
    const bounds = boxAround(contours.flat());
    const left = Math.max(0, Math.floor(bounds.x));
    const right = Math.min(width, Math.ceil(bounds.x + bounds.w));
    if (right <= left) return;
    const channels = channelsOf(colour).map(value => value * 255);
    const coverage = new Float32Array(right - left);
    for (let y = Math.max(0, Math.floor(bounds.y)); y < Math.min(height, bounds.y + bounds.h); y++) {
        coverage.fill(0);
        for (let sample = 0.5; sample < SAMPLES_PER_ROW; sample++) {
            for (const [from, to] of spansAt(contours, y + sample / SAMPLES_PER_ROW)) {
                for (let x = Math.max(left, Math.floor(from)); x < Math.min(right, to); x++) coverage[x - left] += Math.min(to, x + 1) - Math.max(from, x);
            }
        }
        for (let x = left; x < right; x++) {
            const at = (y * width + x) * 4;
            const share = coverage[x - left] / SAMPLES_PER_ROW;
            for (let channel = 0; share > 0 && channel < 3; channel++) data[at + channel] += Math.round((channels[channel] - data[at + channel]) * share);
        }
    }
}

/** A shape with a rim of `reach` around it, made of copies of itself moved in a ring. */
export function fillWithRim(pixels: Pixels, contours: Point[][], reach: number, colour: string): void {
    for (const radius of [reach / 2, reach]) {
        for (let corner = 0; corner < DISC_CORNERS; corner++) {
            const direction = (2 * Math.PI * corner) / DISC_CORNERS;
            fillShape(pixels, moved(contours, radius * Math.cos(direction), radius * Math.sin(direction)), colour);
        }
    }
}

function moved(contours: Point[][], dx: number, dy: number): Point[][] {
    return contours.map(contour => contour.map(({ x, y }) => ({ x: x + dx, y: y + dy })));
}
