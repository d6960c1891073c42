import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

import type { PdfRuntime } from '@facing/documents/pdf';

/** Loaded on demand, since most runs open no PDF. */
export async function loadPdfRuntime(): Promise<PdfRuntime> {
    const [pdfjs, { createCanvas }] = await Promise.all([import('pdfjs-dist/legacy/build/pdf.mjs'), import('@napi-rs/canvas')]);
    const home = dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));
    return { pdfjs, createCanvas, readAsset: async (folder, name) => new Uint8Array(await readFile(join(home, folder, name))) };
}
