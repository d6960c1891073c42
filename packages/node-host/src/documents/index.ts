import { openDjvu } from '@facing/documents/djvu';
import type { DocumentHost } from '@facing/documents/model';
import { openPdf } from '@facing/documents/pdf';
import type { Imaging } from '@facing/engine/ports';

import { loadPdfRuntime } from './pdf-runtime';

export { loadPdfRuntime };

export function createNodeDocumentHost(imaging: Imaging): DocumentHost {
    return {
        imaging,
        openPdf: async (source, password) => openPdf(source, password, { ...(await loadPdfRuntime()), imaging }),
        openDjvu: source => openDjvu(source, imaging),
    };
}
