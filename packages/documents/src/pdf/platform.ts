import type { Imaging } from '@facing/engine/ports';
import type * as PdfJs from 'pdfjs-dist';

export type PdfLibrary = Pick<typeof PdfJs, 'getDocument' | 'PDFDataRangeTransport'>;

/** The folders of pdfjs-dist that a host must be able to read offline. */
export type PdfAssetFolder = 'cmaps' | 'standard_fonts' | 'wasm';

export interface PdfCanvas {
    width: number;
    height: number;
    getContext(kind: '2d', options: object): { getImageData(x: number, y: number, width: number, height: number): { data: Uint8ClampedArray } } | null;
}

export interface PdfRuntime {
    /** pdf.js's legacy build, able to reach its worker code. */
    pdfjs: PdfLibrary;
    createCanvas(width: number, height: number): PdfCanvas;
    readAsset(folder: PdfAssetFolder, name: string): Promise<Uint8Array>;
}

export interface PdfPlatform extends PdfRuntime {
    imaging: Imaging;
}
