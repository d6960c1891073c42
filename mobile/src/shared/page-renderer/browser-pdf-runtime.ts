import type { PdfRuntime } from '@facing/documents/pdf';
import * as pdfjs from 'pdfjs-dist/legacy/build/pdf.mjs';
import * as pdfjsWorker from 'pdfjs-dist/legacy/build/pdf.worker.mjs';

/** For a worker or a hidden web view. Both are off the app's thread already, so pdf.js needs no Worker of its own. */
export function browserPdfRuntime(readAsset: PdfRuntime['readAsset']): PdfRuntime {
    Object.assign(globalThis, { pdfjsWorker });
    return { pdfjs, readAsset, createCanvas: (width, height) => new OffscreenCanvas(width, height) };
}
