import type { Size } from '@facing/engine/page';

import { BLOCK_SIDE, BUCKET_SIZE, BUCKETS_IN_BLOCK, type Coefficients } from './iw44-coefficients';

/** A component's samples with six fractional bits, bottom row first. */
export interface Plane {
    samples: Int16Array;
    stride: number;
}

/** A coefficient's number interleaves the bits of its column and row, most significant first. */
const everyOtherBit = (index: number): number => [0, 2, 4, 6, 8].reduce((place, bit) => (place << 1) | ((index >> bit) & 1), 0);

/** The inverse transform (section 10.6). With `halved`, the finest scale is left out and the plane is half as wide and high. */
export function reconstruct(coefficients: Coefficients, size: Size, halved: boolean): Plane {
    const shrink = halved ? 1 : 0;
    const side = BLOCK_SIDE >> shrink;
    const plane = scatter(coefficients, shrink);
    const [width, height] = [(size.width + shrink) >> shrink, (size.height + shrink) >> shrink];
    for (let scale = side / 2; scale >= 1; scale /= 2) {
        const [across, down] = [Math.ceil(width / scale), Math.ceil(height / scale)];
        restoreColumns(plane.samples, scale, across, scale * plane.stride, down);
        for (let row = 0; row < down; row++) restoreRow(plane.samples, row * scale * plane.stride, scale, across);
    }
    return plane;
}

function scatter({ values, active, blocksAcross }: Coefficients, shrink: number): Plane {
    const side = BLOCK_SIDE >> shrink;
    const stride = blocksAcross * side;
    const offsets = Int32Array.from({ length: side * side }, (_, index) => (everyOtherBit(index >> 1) >> shrink) * stride + (everyOtherBit(index) >> shrink));
    const blockCount = active.length / BUCKETS_IN_BLOCK;
    const samples = new Int16Array(blockCount * side * side);
    for (let block = 0; block < blockCount; block++) {
        const corner = Math.floor(block / blocksAcross) * side * stride + (block % blocksAcross) * side;
        const firstValue = block * BUCKETS_IN_BLOCK * BUCKET_SIZE;
        for (let first = 0; first < offsets.length; first += BUCKET_SIZE) {
            if (!active[(firstValue + first) >> 4]) continue;
            for (let at = first; at < first + BUCKET_SIZE; at++) samples[corner + offsets[at]] = values[firstValue + at];
        }
    }
    return { samples, stride };
}

const lift = (near: number, far: number): number => (9 * near - far + 16) >> 5;
const predict = (near: number, far: number): number => (9 * near - far + 8) >> 4;

/** Samples past the end are zero, except that the first eight places hold `padding`. */
function liftAtEdge(samples: Int16Array, at: number, step: number, k: number, count: number, padding = 0): void {
    const after = (by: number): number => (k + by < count ? samples[at + by * step] : k + by < 8 ? padding : 0);
    samples[at] -= lift((k >= 1 ? samples[at - step] : 0) + after(1), (k >= 3 ? samples[at - 3 * step] : 0) + after(3));
}

function predictAtEdge(samples: Int16Array, at: number, step: number, k: number, count: number): void {
    samples[at] += k + 1 < count ? (samples[at - step] + samples[at + step] + 1) >> 1 : samples[at - step];
}

/** All columns together, a row at a time, so that memory is read in order. */
function restoreColumns(samples: Int16Array, scale: number, across: number, step: number, count: number): void {
    const far = 3 * step;
    for (let k = 0; k < count; k += 2) {
        const end = k * step + across * scale;
        if (k < 3 || k + 3 >= count) for (let at = k * step; at < end; at += scale) liftAtEdge(samples, at, step, k, count);
        else for (let at = k * step; at < end; at += scale) samples[at] -= lift(samples[at - step] + samples[at + step], samples[at - far] + samples[at + far]);
    }
    for (let k = 1; k < count; k += 2) {
        const end = k * step + across * scale;
        if (k < 3 || k + 3 >= count) for (let at = k * step; at < end; at += scale) predictAtEdge(samples, at, step, k, count);
        else
            for (let at = k * step; at < end; at += scale)
                samples[at] += predict(samples[at - step] + samples[at + step], samples[at - far] + samples[at + far]);
    }
}

function restoreRow(samples: Int16Array, start: number, step: number, count: number): void {
    const far = 3 * step;
    // In a row of under eight samples, real files repeat the last odd sample past the end where the reference has zero.
    const padding = count >= 4 ? samples[start + ((count - 2) | 1) * step] : 0;
    for (let k = 0, at = start; k < count; k += 2, at += 2 * step) {
        if (k < 3 || k + 3 >= count) liftAtEdge(samples, at, step, k, count, padding);
        else samples[at] -= lift(samples[at - step] + samples[at + step], samples[at - far] + samples[at + far]);
    }
    for (let k = 1, at = start + step; k < count; k += 2, at += 2 * step) {
        if (k < 3 || k + 3 >= count) predictAtEdge(samples, at, step, k, count);
        else samples[at] += predict(samples[at - step] + samples[at + step], samples[at - far] + samples[at + far]);
    }
}
