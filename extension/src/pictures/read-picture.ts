import { imageMeta } from 'image-meta';

import type { Slice } from '../archive/capture-archive';
import { isImage, ownSizeOf, type PagePicture } from '../chapter/page-pictures';
import type { Scroller } from '../chapter/scroller';
import { encodeRegion, isBlank, isReadable } from './canvas';
import { photograph } from './screenshots';

/** What the app decodes on every system. Anything else is drawn and saved as JPEG. */
const KEPT_FORMATS = ['jpg', 'png', 'webp', 'gif'];
const SHAPE_TOLERANCE = 0.02;
const FETCH_TIMEOUT_MS = 20_000;
/** iOS silently leaves a larger canvas empty. */
const MAX_TILE_SIDE = 4_096;

/** The file as the site sent it, or null if it is withheld, or is not the picture that the page shows. */
async function originalOf(image: HTMLImageElement, signal: AbortSignal): Promise<Slice | null> {
    const request = new AbortController();
    const abort = (): void => request.abort();
    const timer = setTimeout(abort, FETCH_TIMEOUT_MS);
    signal.addEventListener('abort', abort);
    try {
        const response = await fetch(image.currentSrc, { cache: 'force-cache', signal: request.signal });
        if (!response.ok) return null;
        // In Firefox the buffer is the page's, whose methods are closed to us, so it is copied.
        const bytes = new Uint8Array(structuredClone(await response.arrayBuffer()));
        const { type = '', width = 0, height = 1 } = imageMeta(bytes);
        const sameShape = Math.abs(width / height / (image.naturalWidth / image.naturalHeight) - 1) <= SHAPE_TOLERANCE;
        return sameShape && KEPT_FORMATS.includes(type) ? { bytes, extension: type } : null;
    } catch {
        return null;
    } finally {
        clearTimeout(timer);
        signal.removeEventListener('abort', abort);
    }
}

function* tilesOf(picture: PagePicture): Generator<Slice> {
    const { width, height } = ownSizeOf(picture);
    const tileHeight = Math.ceil(height / Math.ceil(height / Math.min(MAX_TILE_SIDE, Math.floor(MAX_TILE_SIDE ** 2 / width))));
    for (let y = 0; y < height; y += tileHeight) yield encodeRegion(picture, { x: 0, y, width, height: Math.min(tileHeight, height - y) });
}

/** One picture as one or more slices, from the best source that the browser allows: its file, its pixels, or the screen. */
export async function* readPicture(picture: PagePicture, scroller: Scroller, signal: AbortSignal): AsyncGenerator<Slice> {
    const original = isImage(picture) && (await originalOf(picture, signal));
    if (original) yield original;
    else if (isReadable(picture) && !isBlank(picture)) yield* tilesOf(picture);
    else yield* photograph(picture, scroller, signal);
}
