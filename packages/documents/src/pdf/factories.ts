import type { PdfAssetFolder, PdfCanvas, PdfRuntime } from './platform';

const ASSET_FOLDERS: Record<string, PdfAssetFolder> = { cMapUrl: 'cmaps', standardFontDataUrl: 'standard_fonts', wasmUrl: 'wasm' };
// A CMap's name comes from the file, and must not lead out of the folder.
const ASSET_NAME = /^\w[\w.-]*$/;
// These files are Liberation 1, which is under the GPL. Without them pdf.js draws Helvetica in the system's sans-serif.
const UNSHIPPED = /^Liberation/;

interface Surface {
    canvas: PdfCanvas | null;
    context: unknown;
}

/** The classes through which pdf.js reaches canvases and its own data files, in place of the DOM and the network. */
export function factoriesFor(runtime: PdfRuntime): Record<'CanvasFactory' | 'FilterFactory' | 'BinaryDataFactory', object> {
    class CanvasFactory {
        create(width: number, height: number): Surface {
            const canvas = runtime.createCanvas(width, height);
            return { canvas, context: canvas.getContext('2d', { willReadFrequently: true }) };
        }

        reset({ canvas }: Surface, width: number, height: number): void {
            if (canvas) Object.assign(canvas, { width, height });
        }

        destroy(surface: Surface): void {
            if (surface.canvas) freeCanvas(surface.canvas);
            surface.canvas = surface.context = null;
        }
    }

    class BinaryDataFactory {
        async fetch({ kind, filename }: { kind: string; filename: string }): Promise<Uint8Array> {
            if (!ASSET_NAME.test(filename) || UNSHIPPED.test(filename)) throw new Error('No such asset.');
            return runtime.readAsset(ASSET_FOLDERS[kind], filename);
        }
    }

    return { CanvasFactory, FilterFactory, BinaryDataFactory };
}

/** Web views keep a canvas's memory long after its last use unless it is shrunk. */
export function freeCanvas(canvas: PdfCanvas): void {
    canvas.width = canvas.height = 1;
}

const noFilter = (): string => 'none';

/** pdf.js's own filters are SVG elements, which neither a worker, Node nor WebKit's canvas can use. */
class FilterFactory {
    addFilter = noFilter;
    addHCMFilter = noFilter;
    addAlphaFilter = noFilter;
    addLuminosityFilter = noFilter;
    addHighlightHCMFilter = noFilter;
    destroy(): void {}
}
