import { openDjvu } from '@facing/documents/djvu';
import { openPdf } from '@facing/documents/pdf';

import type { PagedOpenerOptions, PagedOpeners } from './types';

/** Runs in the desk's worker. */
export function createPagedOpeners({ imaging, readAsset }: Required<PagedOpenerOptions>): PagedOpeners {
    return {
        async openPdf(source, password) {
            const { browserPdfRuntime } = await import('./browser-pdf-runtime');
            return openPdf(source, password, { ...browserPdfRuntime((folder, name) => readAsset(`/pdfjs/${folder}/${name}`)), imaging });
        },
        openDjvu: source => openDjvu(source, imaging),
    };
}
