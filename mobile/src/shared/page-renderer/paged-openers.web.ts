import { openDjvu } from '@facing/documents/djvu';
import { openPdf, type PdfAssetFolder } from '@facing/documents/pdf';
import type { Imaging } from '@facing/engine/ports';

import type { PagedOpeners } from './types';

/** Runs in the engine's worker. */
export function createPagedOpeners({ imaging }: { imaging: Imaging }): PagedOpeners {
    return {
        async openPdf(source, password) {
            const { browserPdfRuntime } = await import('./browser-pdf-runtime');
            return openPdf(source, password, { ...browserPdfRuntime(fetchAsset), imaging });
        },
        openDjvu: source => openDjvu(source, imaging),
    };
}

async function fetchAsset(folder: PdfAssetFolder, name: string): Promise<Uint8Array> {
    const response = await fetch(`/pdfjs/${folder}/${name}`);
    if (!response.ok) throw new Error(`The app has no ${folder}/${name}.`);
    return new Uint8Array(await response.arrayBuffer());
}
