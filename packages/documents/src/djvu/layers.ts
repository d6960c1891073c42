import { Fault } from '@facing/contract';
import type { Size } from '@facing/engine/page';
import type { Pixels } from '@facing/engine/ports';

import { ByteReader, damaged } from './bytes';
import { inflateBzz } from './bzz';
import { type Chunk, chunksNamed } from './container';
import { decodeWavelets, waveletSize } from './iw44';
import { reducedSize } from './page-info';

const MAX_COARSENESS = 12;
/** An A4 sheet at 600 dpi passes. */
const MAX_LAYER_PIXELS = 40_000_000;
const LISTS_STAMPS = 0x80;

export type JpegDecoder = (bytes: Uint8Array) => Promise<Pixels>;

/** A picture that covers the page from its lower left corner, each of its pixels over `coarseness` stored pixels each way. */
export interface Layer extends Pixels {
    coarseness: number;
}

export async function readLayer(chunks: Chunk[], which: 'BG' | 'FG', page: Size, decodeJpeg: JpegDecoder): Promise<Layer | null> {
    const wavelets = chunksNamed(chunks, `${which}44`);
    if (wavelets.length > 0) {
        const coarseness = coarsenessOf(waveletSize(wavelets[0]), page);
        return { ...decodeWavelets(wavelets), coarseness };
    }
    const [jpeg] = chunksNamed(chunks, `${which}jp`);
    if (!jpeg) return null;
    const pixels = await decodeJpeg(jpeg);
    return { ...pixels, coarseness: coarsenessOf(pixels, page) };
}

function coarsenessOf(layer: Size, page: Size): number {
    for (let coarseness = 1; coarseness <= MAX_COARSENESS; coarseness++) {
        const { width, height } = reducedSize(page, coarseness);
        if (width !== layer.width || height !== layer.height) continue;
        if (width * height > MAX_LAYER_PIXELS) throw new Fault('TOO_MANY_PIXELS', 'A picture in this DjVu file is too large.', { limit: MAX_LAYER_PIXELS });
        return coarseness;
    }
    throw damaged('a picture does not fit its page');
}

/** From an FGbz chunk: each stamp's colour as 0xrrggbb. */
export function readStampColours(chunk: Uint8Array): number[] {
    const reader = new ByteReader(chunk);
    const version = reader.uint(1);
    const palette = Array.from({ length: reader.uint(2) }, () => reader.uint(1) | (reader.uint(1) << 8) | (reader.uint(1) << 16));
    if (!(version & LISTS_STAMPS)) return [];
    const count = reader.uint(3);
    const indices = new ByteReader(inflateBzz(reader.bytes()));
    if (indices.remaining < 2 * count) throw damaged('its list of colours is cut short');
    return Array.from({ length: count }, () => palette[indices.uint(2)] ?? 0);
}
