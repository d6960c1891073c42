import type { DocumentHost } from '@facing/documents/model';
import type { Imaging } from '@facing/engine/ports';

export type PagedOpeners = Pick<DocumentHost, 'openPdf' | 'openDjvu'>;

export interface PagedOpenerOptions {
    imaging: Imaging;
    /** On the web: reads one of the site's own files from the offline cache. */
    readAsset?(url: string): Promise<Uint8Array>;
}

export interface PdfOriginalPageProps {
    uri: string;
    password?: string;
    pageIndex: number;
    width: number;
    height: number;
    onError?: () => void;
}
