import { strToU8 } from 'fflate';

import type { Slice } from '../archive/capture-archive';

const JPEG_QUALITY = 0.95;
const PROBE_SIDE = 16;

export interface Region {
    x: number;
    y: number;
    width: number;
    height: number;
}

function newCanvas(width: number, height: number): CanvasRenderingContext2D {
    const context = Object.assign(document.createElement('canvas'), { width, height }).getContext('2d', { willReadFrequently: true });
    if (!context) throw new Error('The browser has no canvas left.');
    return context;
}

/** Null where the browser keeps the pixels from us, as it does for another site's picture. */
function probe(picture: CanvasImageSource): Uint8ClampedArray | null {
    const context = newCanvas(PROBE_SIDE, PROBE_SIDE);
    try {
        context.drawImage(picture, 0, 0, PROBE_SIDE, PROBE_SIDE);
        return context.getImageData(0, 0, PROBE_SIDE, PROBE_SIDE).data;
    } catch {
        return null;
    }
}

export const isReadable = (picture: CanvasImageSource): boolean => probe(picture) !== null;

/** Nothing is drawn on it yet, or WebGL draws it and keeps no copy. */
export function isBlank(picture: CanvasImageSource): boolean {
    const pixels = probe(picture);
    return pixels !== null && Math.max(...pixels) === 0;
}

export function encodeRegion(picture: CanvasImageSource, { x, y, width, height }: Region): Slice {
    const context = newCanvas(width, height);
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
    context.drawImage(picture, x, y, width, height, 0, 0, width, height);
    // Unlike toBlob, this does not wait for the page to be idle, which an animated one never is.
    const address = context.canvas.toDataURL('image/jpeg', JPEG_QUALITY);
    // iOS frees a canvas late, and allows few.
    context.canvas.height = 0;
    return { bytes: bytesOfDataUrl(address), extension: 'jpg' };
}

export function bytesOfDataUrl(address: string): Uint8Array<ArrayBuffer> {
    return strToU8(atob(address.slice(address.indexOf(',') + 1)), true) as Uint8Array<ArrayBuffer>;
}
