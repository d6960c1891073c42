import { refresh } from '@/shared/api';

export const KEYS = {
    library: ['library'],
    /** Everything about one document. */
    all: (id: string) => ['document', id],
    record: (id: string) => ['document', id, 'record'],
    chapters: (id: string) => ['document', id, 'chapters'],
    page: (id: string, index: number) => ['document', id, 'page', index],
} as const;

export function announceDocument(id: string): void {
    refresh(...KEYS.record(id));
    refresh(...KEYS.library);
}

export function announcePage(documentId: string, index: number): void {
    refresh(...KEYS.page(documentId, index));
}

export function announceEverything(id: string): void {
    refresh(...KEYS.all(id));
    refresh(...KEYS.library);
}
