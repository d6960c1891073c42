import { useEffect, useId } from 'react';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { files } from '@/shared/device';
import { toastFault } from '@/shared/ui';

import { KEYS } from '../api/changes';
import { listChapters } from '../api/chapters';
import { changeDocument, findDocument } from '../api/documents';
import { loadPage } from '../api/pages';
import { countQueuedPages } from '../api/queue';
import type { Chapter, LibraryDocument, Page } from './types';

/** Undefined while it loads, and null when there is no such document. */
export function useDocument(id: string): LibraryDocument | null | undefined {
    return useQuery({ queryKey: KEYS.record(id), queryFn: () => findDocument(id) }).data;
}

/** For the screen that opens a document: it records the visit, and its first `lastPosition` never comes from an earlier visit's cache. */
export function useOpenedDocument(id: string): LibraryDocument | null | undefined {
    const visit = useId();
    useEffect(() => void changeDocument(id, { updatedAt: Date.now() }).catch(toastFault), [id]);
    return useQuery({ queryKey: [...KEYS.record(id), visit], queryFn: () => findDocument(id), gcTime: 0 }).data;
}

export function useChapters(documentId: string): Chapter[] | undefined {
    return useQuery({ queryKey: KEYS.chapters(documentId), queryFn: () => listChapters(documentId) }).data;
}

/** Follows the page live: its status, its outlines, then each translation. Blocks that did not change keep their identity. */
export function usePage(documentId: string, index: number): Page | null | undefined {
    return useQuery({ queryKey: KEYS.page(documentId, index), queryFn: () => loadPage(documentId, index) }).data;
}

export function useQueuedCount(documentId: string): number {
    return useQuery({ queryKey: [...KEYS.record(documentId), 'queued'], queryFn: () => countQueuedPages(documentId) }).data ?? 0;
}

export function useFileUri(path: string | null): UseQueryResult<string> {
    return useQuery({ queryKey: ['file', path], queryFn: () => files.uri(path!), enabled: path !== null, gcTime: 0 });
}
