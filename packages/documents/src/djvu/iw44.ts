import type { Size } from '@facing/engine/page';
import type { Pixels } from '@facing/engine/ports';

import { ByteReader, damaged } from './bytes';
import { Coefficients } from './iw44-coefficients';
import { type Plane, reconstruct } from './iw44-wavelet';
import { ZpDecoder } from './zp';

const HIGH_BIT = 0x80;
const VERSION = 1;

interface Header extends Size {
    grey: boolean;
    /** This many slices pass before the colour components join in. */
    colourDelay: number;
    halfColour: boolean;
}

export function waveletSize(firstChunk: Uint8Array): Size {
    return readHeader(new ByteReader(firstChunk.subarray(2)));
}

/** A background or foreground picture from its chunks (appendix 1), each of which refines the ones before. */
export function decodeWavelets(chunks: Uint8Array[]): Pixels {
    const readers = chunks.map((chunk, serial) => {
        const reader = new ByteReader(chunk);
        if (reader.uint(1) !== serial) throw damaged('its picture is out of order');
        return { reader, sliceCount: reader.uint(1) };
    });
    const header = readHeader(readers[0].reader);
    const luma = new Coefficients(header);
    const chroma = header.grey ? [] : [new Coefficients(header), new Coefficients(header)];
    let slice = 0;
    for (const { reader, sliceCount } of readers) {
        const zp = new ZpDecoder(reader.bytes());
        for (const end = slice + sliceCount; slice < end; slice++) {
            luma.readSlice(zp);
            if (slice >= header.colourDelay) chroma.forEach(component => component.readSlice(zp));
        }
    }
    const [blue, red] = chroma.map(component => reconstruct(component, header, header.halfColour));
    const brightness = reconstruct(luma, header, false);
    return { width: header.width, height: header.height, data: header.grey ? greyPixels(header, brightness) : colourPixels(header, brightness, blue, red) };
}

function readHeader(reader: ByteReader): Header {
    const [major, minor, width, height] = [reader.uint(1), reader.uint(1), reader.uint(2), reader.uint(2)];
    if ((major & ~HIGH_BIT) !== VERSION) throw damaged('its picture has an unknown version');
    const delay = minor >= 2 ? reader.uint(1) : HIGH_BIT;
    return { width, height, grey: major >= HIGH_BIT, colourDelay: delay & ~HIGH_BIT, halfColour: delay < HIGH_BIT };
}

function signedByte(sample: number): number {
    const value = (sample + 32) >> 6;
    return value < -128 ? -128 : value > 127 ? 127 : value;
}

function greyPixels({ width, height }: Size, { samples, stride }: Plane): Uint8Array {
    const data = new Uint8Array(width * height * 4);
    for (let y = height - 1, to = 0; y >= 0; y--) {
        for (let x = 0; x < width; x++, to += 4) {
            data[to] = data[to + 1] = data[to + 2] = 127 - signedByte(samples[y * stride + x]);
            data[to + 3] = 255;
        }
    }
    return data;
}

function colourPixels({ width, height, halfColour }: Header, luma: Plane, blue: Plane, red: Plane): Uint8Array {
    const data = new Uint8ClampedArray(width * height * 4);
    const shrink = halfColour ? 1 : 0;
    for (let y = height - 1, to = 0; y >= 0; y--) {
        const [lumaRow, colourRow] = [y * luma.stride, (y >> shrink) * blue.stride];
        for (let x = 0; x < width; x++, to += 4) {
            const level = signedByte(luma.samples[lumaRow + x]) + 128;
            const cb = signedByte(blue.samples[colourRow + (x >> shrink)]);
            const cr = signedByte(red.samples[colourRow + (x >> shrink)]);
            const redShift = cr + (cr >> 1);
            data[to] = level + redShift;
            data[to + 1] = level - (cb >> 2) - (redShift >> 1);
            data[to + 2] = level - (cb >> 2) + 2 * cb;
            data[to + 3] = 255;
        }
    }
    return new Uint8Array(data.buffer);
}
