import type { DocumentHost } from '@facing/documents/model';

export type PagedOpeners = Pick<DocumentHost, 'openPdf' | 'openDjvu'>;
