import { type Size, toRadians } from '@facing/engine/page';
import type { Pixels, Region } from '@facing/engine/ports';

// Pixels are signed words, which stay small integers for the compiler.
const OPAQUE = 0xff << 24;
const WHITE = -1;
const RED_AND_BLUE = 0x00ff00ff;
const GREEN = 0x0000ff00;

const wordsOf = ({ data }: Pixels): Int32Array => new Int32Array(data.buffer, data.byteOffset, data.length / 4);

/** Blends two pixels, all channels at once; `weight` runs from 0 to 256. */
function blend(a: number, b: number, weight: number): number {
    const redAndBlue = Math.imul(a & RED_AND_BLUE, 256 - weight) + Math.imul(b & RED_AND_BLUE, weight) + 0x00800080;
    const green = (a & GREEN) * (256 - weight) + (b & GREEN) * weight + 0x8000;
    return ((redAndBlue >>> 8) & RED_AND_BLUE) | ((green >>> 8) & GREEN);
}

/** Bilinear sampling of a turned region. It skips pixels when it reduces by more than half. */
export function resample(source: Pixels, region: Region, { width, height }: Size): Pixels {
    const result = { width, height, data: new Uint8Array(width * height * 4) };
    const [from, to] = [wordsOf(source), wordsOf(result)];
    const [cos, sin] = [Math.cos(toRadians(region.angle)), Math.sin(toRadians(region.angle))];
    const [stepU, stepV] = [region.width / width, region.height / height];
    const [lastX, lastY, stride] = [source.width - 1, source.height - 1, source.width];
    for (let row = 0, at = 0; row < height; row++) {
        const u = (0.5 - width / 2) * stepU;
        const v = (row + 0.5 - height / 2) * stepV;
        let x = region.centre.x + u * cos - v * sin - 0.5;
        let y = region.centre.y + u * sin + v * cos - 0.5;
        for (let column = 0; column < width; column++, at++, x += stepU * cos, y += stepU * sin) {
            if (x < -0.5 || y < -0.5 || x > lastX + 0.5 || y > lastY + 0.5) {
                to[at] = WHITE;
                continue;
            }
            const fixedX = x > 0 ? (x * 256 + 0.5) | 0 : 0;
            const fixedY = y > 0 ? (y * 256 + 0.5) | 0 : 0;
            const corner = (fixedY >> 8) * stride + (fixedX >> 8);
            const right = fixedX >> 8 < lastX ? 1 : 0;
            const below = fixedY >> 8 < lastY ? corner + stride : corner;
            const upper = blend(from[corner], from[corner + right], fixedX & 255);
            to[at] = blend(upper, blend(from[below], from[below + right], fixedX & 255), fixedY & 255) | OPAQUE;
        }
    }
    return result;
}

/** Half the width and height, each pixel the mean of four. */
export function halve(source: Pixels): Pixels {
    const [width, height] = [Math.ceil(source.width / 2), Math.ceil(source.height / 2)];
    const result = { width, height, data: new Uint8Array(width * height * 4) };
    const [from, to] = [wordsOf(source), wordsOf(result)];
    for (let row = 0, at = 0; row < height; row++) {
        const upper = 2 * row * source.width;
        const lower = 2 * row + 1 < source.height ? upper + source.width : upper;
        for (let left = 0; left < source.width; left += 2, at++) {
            const right = Math.min(left + 1, source.width - 1);
            to[at] = blend(blend(from[upper + left], from[upper + right], 128), blend(from[lower + left], from[lower + right], 128), 128) | OPAQUE;
        }
    }
    return result;
}
