import { Fault } from '@facing/contract';
import type { Size } from '@facing/engine/page';
import type { Pixels } from '@facing/engine/ports';
import type { PageViewport, PDFPageProxy } from 'pdfjs-dist';

import { MOST_PAGE_PIXELS } from '../paged';
import { freeCanvas } from './factories';
import type { PdfRuntime } from './platform';

/** 200 dpi is sharp at a phone's zoom and ample for recognition. */
const USUAL_SCALE = 200 / 72;
const FEWEST_PIXELS = 2_500_000;
const LONGEST_SIDE = 16_000;

export function viewportOf(page: PDFPageProxy): PageViewport {
    const { width, height } = page.getViewport({ scale: 1 });
    const scaleFor = (pixels: number): number => Math.sqrt(pixels / (width * height));
    const scale = Math.min(Math.max(USUAL_SCALE, scaleFor(FEWEST_PIXELS)), scaleFor(MOST_PAGE_PIXELS), LONGEST_SIDE / Math.max(width, height));
    return page.getViewport({ scale });
}

export function sizeOf(page: PDFPageProxy): Size {
    const { width, height } = viewportOf(page);
    return { width: Math.max(1, Math.round(width)), height: Math.max(1, Math.round(height)) };
}

export async function drawPage(page: PDFPageProxy, runtime: PdfRuntime): Promise<Pixels> {
    const { width, height } = sizeOf(page);
    const canvas = runtime.createCanvas(width, height);
    try {
        const context = canvas.getContext('2d', { willReadFrequently: true });
        if (!context) throw new Fault('TOO_MANY_PIXELS', 'There is not enough memory to draw this page.');
        await page.render({ canvas: canvas as never, viewport: viewportOf(page) }).promise;
        const { data } = context.getImageData(0, 0, width, height);
        return { width, height, data: new Uint8Array(data.buffer, data.byteOffset, data.length) };
    } finally {
        freeCanvas(canvas);
    }
}
