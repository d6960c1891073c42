import type { DocumentHost } from '@facing/documents/model';
import type { Imaging } from '@facing/engine/ports';

import { loadPdfRuntime } from './pdf-runtime';

export { loadPdfRuntime };

/** The readers of paged files load when one is opened, which keeps the command's start short. */
export function createNodeDocumentHost(imaging: Imaging): DocumentHost {
    return {
        imaging,
        openPdf: async (source, password) => (await import('@facing/documents/pdf')).openPdf(source, password, { ...(await loadPdfRuntime()), imaging }),
        openDjvu: async source => (await import('@facing/documents/djvu')).openDjvu(source, imaging),
    };
}
