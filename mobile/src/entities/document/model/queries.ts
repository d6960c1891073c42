import { useEffect, useId } from 'react';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import { files } from '@/shared/device';
import { toastFault } from '@/shared/ui';

import { KEYS } from '../api/changes';
import { listChapters } from '../api/chapters';
import { findDocument, noteVisit } from '../api/documents';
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
    const document = useQuery({ queryKey: [...KEYS.record(id), visit], queryFn: () => findDocument(id), gcTime: 0 }).data;
    const found = !!document;
    // Only then, since the read would wait for the write.
    useEffect(() => void (found && noteVisit(id).catch(toastFault)), [id, found]);
    return document;
}

export function useChapters(documentId: string): Chapter[] | undefined {
    return useQuery({ queryKey: KEYS.chapters(documentId), queryFn: () => listChapters(documentId) }).data;
}

export function pageQuery(documentId: string, index: number): UseQueryOptions<Page | null> {
    return { queryKey: KEYS.page(documentId, index), queryFn: () => loadPage(documentId, index) };
}

/** Follows the page live: its status, its outlines, then each translation. Blocks that did not change keep their identity. */
export function usePage(documentId: string, index: number): Page | null | undefined {
    return useQuery(pageQuery(documentId, index)).data;
}

export function useQueuedCount(documentId: string): number {
    return useQuery({ queryKey: [...KEYS.record(documentId), 'queued'], queryFn: () => countQueuedPages(documentId) }).data ?? 0;
}

export function useFileUri(path: string | null): UseQueryResult<string> {
    return useQuery({ queryKey: ['file', path], queryFn: () => files.uri(path!), enabled: path !== null, gcTime: 0 });
}
