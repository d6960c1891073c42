import { Fault } from '@facing/contract';
import { type ImageMeta, imageMeta } from 'image-meta';

import type { Size } from '../page';

/** Above a 108-megapixel photo, and a strip of 1,600 by 60,000. */
export const MAX_PICTURE_PIXELS = 120_000_000;

const PICTURE_FORMATS = ['jpg', 'png', 'webp', 'gif', 'bmp', 'heic'] as const;
export type PictureFormat = (typeof PICTURE_FORMATS)[number];

export interface PictureFacts extends Size {
    format: PictureFormat;
}

const FIRST_SIDEWAYS_ORIENTATION = 5;
const JPEG = { marker: 0xff, startOfScan: 0xda, endOfImage: 0xd9 };
const PNG = { signatureBytes: 8, chunkOverhead: 12, endChunk: 0x49454e44 };
const GIF_TRAILER = 0x3b;

function jpegIsWhole(bytes: Uint8Array, view: DataView): boolean {
    // Skips the segments first, because a thumbnail in one of them has an end marker of its own.
    let at = 2;
    while (at + 4 <= bytes.length && bytes[at + 1] !== JPEG.startOfScan) {
        at += bytes[at] !== JPEG.marker || bytes[at + 1] === JPEG.marker ? 1 : 2 + view.getUint16(at + 2);
    }
    for (let end = bytes.lastIndexOf(JPEG.endOfImage); end > at; end = bytes.lastIndexOf(JPEG.endOfImage, end - 1)) {
        if (bytes[end - 1] === JPEG.marker) return true;
    }
    return false;
}

function pngIsWhole(bytes: Uint8Array, view: DataView): boolean {
    for (let at = PNG.signatureBytes; at + PNG.chunkOverhead <= bytes.length; at += PNG.chunkOverhead + view.getUint32(at)) {
        if (view.getUint32(at + 4) === PNG.endChunk) return true;
    }
    return false;
}

function heicIsWhole(bytes: Uint8Array, view: DataView): boolean {
    let at = 0;
    while (at + 16 <= bytes.length) {
        const length = view.getUint32(at) === 1 ? Number(view.getBigUint64(at + 8)) : view.getUint32(at);
        if (length === 0) return true;
        at += length;
    }
    return at <= bytes.length;
}

/** Decoders show half a picture without complaint, so each format's own end is looked for. */
const IS_WHOLE: Record<PictureFormat, (bytes: Uint8Array, view: DataView) => boolean> = {
    jpg: jpegIsWhole,
    png: pngIsWhole,
    heic: heicIsWhole,
    webp: (bytes, view) => view.getUint32(4, true) + 8 <= bytes.length,
    bmp: (bytes, view) => view.getUint32(2, true) <= bytes.length,
    gif: bytes => bytes.subarray(-16).includes(GIF_TRAILER),
};

function readHeader(bytes: Uint8Array): ImageMeta {
    try {
        return imageMeta(bytes);
    } catch {
        throw new Fault('FILE_CORRUPT', 'This is not a picture, or its header is damaged.');
    }
}

/** A picture's format and upright size, without decoding it. Refuses one that is empty, cut short or past the pixel limit. */
export function measurePicture(bytes: Uint8Array): PictureFacts {
    if (bytes.length === 0) throw new Fault('FILE_EMPTY', 'The file is empty.');
    const { type, width, height, orientation = 1 } = readHeader(bytes);
    const format = PICTURE_FORMATS.find(known => known === type);
    if (!format) throw new Fault('FILE_UNSUPPORTED', `Pictures of the type ${type} cannot be read.`);
    if (!(width > 0 && height > 0)) throw new Fault('FILE_CORRUPT', 'The picture has no size.');
    if (width * height > MAX_PICTURE_PIXELS) {
        throw new Fault('TOO_MANY_PIXELS', `The picture has more than ${MAX_PICTURE_PIXELS / 1e6} million pixels.`, { limit: MAX_PICTURE_PIXELS });
    }
    if (!IS_WHOLE[format](bytes, new DataView(bytes.buffer, bytes.byteOffset, bytes.length))) throw new Fault('FILE_CORRUPT', 'The picture is cut short.');
    return orientation >= FIRST_SIDEWAYS_ORIENTATION ? { format, width: height, height: width } : { format, width, height };
}
