import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

import type { PdfRuntime } from '@facing/documents/pdf';
import type { Canvas } from '@napi-rs/canvas';

/** For fonts that a PDF does not embed: what Linux, macOS and Windows have of each kind. */
const SYSTEM_FONTS: Record<string, string> = {
    'sans-serif': 'Arial, Liberation Sans, DejaVu Sans, Noto Sans CJK JP, Hiragino Sans, PingFang SC, Apple SD Gothic Neo, Microsoft YaHei, Malgun Gothic',
    serif: 'Times New Roman, Liberation Serif, DejaVu Serif, Noto Serif CJK JP, Hiragino Mincho ProN, Songti SC, SimSun',
    monospace: 'Courier New, Liberation Mono, DejaVu Sans Mono',
};

/** Loaded on demand, since most runs open no PDF. */
export async function loadPdfRuntime(): Promise<PdfRuntime> {
    const [pdfjs, { createCanvas }] = await Promise.all([import('pdfjs-dist/legacy/build/pdf.mjs'), import('@napi-rs/canvas')]);
    const home = dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));
    return {
        pdfjs,
        createCanvas: (width, height) => withSystemFonts(createCanvas(width, height)),
        readAsset: async (folder, name) => new Uint8Array(await readFile(join(home, folder, name))),
    };
}

/** Unlike a browser's, this canvas knows no generic families, and draws nothing for a character that the named fonts lack. */
function withSystemFonts(canvas: Canvas): Canvas {
    const context = canvas.getContext('2d');
    const inherited: object = Object.getPrototypeOf(context);
    Object.defineProperty(context, 'font', {
        get: () => Reflect.get(inherited, 'font', context),
        set(font: string) {
            const named = font.replace(/(sans-serif|serif|monospace)$/, generic => `${SYSTEM_FONTS[generic]}, ${SYSTEM_FONTS['sans-serif']}`);
            Reflect.set(inherited, 'font', named, context);
        },
    });
    return canvas;
}
