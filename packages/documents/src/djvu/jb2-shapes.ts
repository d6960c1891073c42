import type { Size } from '@facing/engine/page';

import type { ZpDecoder } from './zp';

/** A byte a pixel, top row first; the pixel at (x, y) is `bits[origin + y * stride + x]`. */
export interface Shape extends Size {
    bits: Uint8Array;
    origin: number;
    stride: number;
}

/** White all around, so that a template can look past the edge without a test. */
const MARGIN = 3;

function blankShape(width: number, height: number): Shape {
    const stride = width + MARGIN;
    return { width, height, stride, origin: MARGIN * stride + MARGIN, bits: new Uint8Array(stride * (height + 2 * MARGIN)) };
}

/** Each pixel's context is three pixels two rows up, five one row up, and two to its left. */
export function readShape(zp: ZpDecoder, contexts: Uint8Array, width: number, height: number): Shape {
    const shape = blankShape(width, height);
    const { bits, stride } = shape;
    for (let y = 0; y < height; y++) {
        const start = shape.origin + y * stride;
        const [up, twoUp] = [start - stride, start - 2 * stride];
        let context = (bits[twoUp] << 8) | (bits[twoUp + 1] << 7) | (bits[up] << 4) | (bits[up + 1] << 3) | (bits[up + 2] << 2);
        for (let x = 0; x < width; x++) {
            const bit = (bits[start + x] = zp.bit(contexts, context));
            context = ((context << 1) & 0b1101111010) | (bits[twoUp + x + 2] << 7) | (bits[up + x + 3] << 2) | bit;
        }
    }
    return shape;
}

/** Each pixel's context is three pixels above it, one to its left, and seven around the same place in `match`. */
export function readRefinedShape(zp: ZpDecoder, contexts: Uint8Array, width: number, height: number, match: Shape): Shape {
    const shape = blankShape(width, height);
    const { bits, stride } = shape;
    const guide = centredOn(shape, match);
    for (let y = 0; y < height; y++) {
        const start = shape.origin + y * stride;
        const [up, down] = [start - stride, start + stride];
        let context = (bits[up] << 8) | (guide[start - 1] << 4) | (guide[start] << 3) | (guide[down - 1] << 1) | guide[down];
        for (let x = 0, bit = 0; x < width; x++) {
            context = ((context << 1) & 0b11000110110) | (bits[up + x + 1] << 8) | (bit << 7) | (guide[up + x] << 6);
            context |= (guide[start + x + 1] << 3) | guide[down + x + 1];
            bit = bits[start + x] = zp.bit(contexts, context);
        }
    }
    return shape;
}

/** The pixels of `match` in the layout of `shape`, centre on centre, out to one pixel past its edges. */
function centredOn(shape: Shape, match: Shape): Uint8Array {
    const guide = new Uint8Array(shape.bits.length);
    const dx = ((match.width - 1) >> 1) - ((shape.width - 1) >> 1);
    const dy = (match.height >> 1) - (shape.height >> 1);
    const [left, right] = [Math.max(-1, -dx), Math.min(shape.width + 1, match.width - dx)];
    for (let y = Math.max(-1, -dy); y < Math.min(shape.height + 1, match.height - dy); y++) {
        const [to, from] = [shape.origin + y * shape.stride, match.origin + (y + dy) * match.stride + dx];
        for (let x = left; x < right; x++) guide[to + x] = match.bits[from + x];
    }
    return guide;
}

/** A shape enters the library without its empty edge rows and columns. */
export function trimmed(shape: Shape): Shape {
    const { bits, origin, stride } = shape;
    const isBlank = (start: number, step: number, count: number): boolean => {
        for (let at = 0; at < count; at++) if (bits[start + at * step]) return false;
        return true;
    };
    let [left, top, right, bottom] = [0, 0, shape.width, shape.height];
    while (top < bottom && isBlank(origin + top * stride, 1, shape.width)) top++;
    while (top < bottom && isBlank(origin + (bottom - 1) * stride, 1, shape.width)) bottom--;
    while (left < right && isBlank(origin + left, stride, shape.height)) left++;
    while (left < right && isBlank(origin + right - 1, stride, shape.height)) right--;
    return { width: right - left, height: bottom - top, stride, origin: origin + top * stride + left, bits };
}
