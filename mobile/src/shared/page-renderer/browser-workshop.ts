import { Fault } from '@facing/contract';
import { openDjvuPages } from '@facing/documents/djvu';
import { openPdfPages } from '@facing/documents/pdf';
import type { Size } from '@facing/engine/page';
import type { Pixels } from '@facing/engine/ports';
import { toByteArray } from 'base64-js';

import type { AppCalls } from './bridge/protocol';
import type { Workshop } from './bridge/serve-jobs';
import { browserPdfRuntime } from './browser-pdf-runtime';

const JPEG_QUALITY = 0.92;

export function createBrowserWorkshop(readAsset: AppCalls['readAsset']): Workshop {
    const runtime = browserPdfRuntime(async (folder, name) => toByteArray(await readAsset(folder, name)));
    return {
        open: ({ kind, password }, source) => (kind === 'pdf' ? openPdfPages(source, password, runtime) : openDjvuPages(source, decodeJpeg)),
        encodeJpeg: pixels =>
            onCanvas(pixels, async context => {
                const image = context.createImageData(pixels.width, pixels.height);
                image.data.set(pixels.data);
                context.putImageData(image, 0, 0);
                const jpeg = await context.canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
                return new Uint8Array(await jpeg.arrayBuffer());
            }),
    };
}

async function decodeJpeg(bytes: Uint8Array): Promise<Pixels> {
    const bitmap = await createImageBitmap(new Blob([bytes.slice()])).catch(() => {
        throw new Fault('FILE_CORRUPT', 'A picture in the DjVu file is damaged.');
    });
    const { width, height } = bitmap;
    return onCanvas(bitmap, async context => {
        context.drawImage(bitmap, 0, 0);
        bitmap.close();
        return { width, height, data: new Uint8Array(context.getImageData(0, 0, width, height).data.buffer) };
    });
}

async function onCanvas<Result>({ width, height }: Size, task: (context: OffscreenCanvasRenderingContext2D) => Promise<Result>): Promise<Result> {
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d', { willReadFrequently: true });
    if (!context) throw new Fault('TOO_MANY_PIXELS', 'There is not enough memory to draw this page.');
    // WebKit keeps a canvas's memory long after its last use unless it is shrunk.
    return task(context).finally(() => (canvas.width = canvas.height = 1));
}
