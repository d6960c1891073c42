import { useCallback, useMemo } from 'react';
import type { LanguageCode } from '@facing/contract';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import dayjs from 'dayjs';

import { DOCUMENT_KEYS, type DocumentKind, eraseDocument, type LibraryDocument, type LibraryTotals, libraryTotals, listDocuments } from '@/entities/document';
import { interrupt } from '@/features/translate-document';

const ROWS_AT_A_TIME = 40;

export const SHELVES = {
    all: undefined,
    pictures: ['image', 'screen'],
    comics: ['comic'],
    papers: ['pdf', 'djvu'],
    books: ['epub', 'fb2', 'txt'],
    office: ['docx', 'pptx'],
} satisfies Record<string, DocumentKind[] | undefined>;

/** Days back from today's midnight. */
export const PERIODS = { any: null, today: 0, week: 6, month: 29 } as const;

export interface Filters {
    text: string;
    shelf: keyof typeof SHELVES;
    language: LanguageCode | null;
    period: keyof typeof PERIODS;
}

export const NO_FILTERS: Filters = { text: '', shelf: 'all', language: null, period: 'any' };

interface LibraryRows {
    documents: LibraryDocument[] | undefined;
    error: Error | null;
    loadMore(): void;
    reload(): void;
}

/** A running job changes the library after every page, so it is followed only while it is `inFront`. */
export function useLibraryRows(filters: Filters, inFront: boolean): LibraryRows {
    const days = PERIODS[filters.period];
    const filter = {
        text: filters.text,
        kinds: SHELVES[filters.shelf],
        language: filters.language ?? undefined,
        openedSince: days === null ? undefined : dayjs().startOf('day').subtract(days, 'day').valueOf(),
    };
    const query = useInfiniteQuery({
        queryKey: [...DOCUMENT_KEYS.library, 'rows', filter],
        queryFn: ({ pageParam }) => listDocuments(filter, ROWS_AT_A_TIME, pageParam),
        initialPageParam: 0,
        getNextPageParam: (last, _pages, offset) => (last.length === ROWS_AT_A_TIME ? offset + ROWS_AT_A_TIME : undefined),
        placeholderData: keepPreviousData,
        enabled: inFront,
    });
    const { data, fetchNextPage } = query;
    return {
        documents: useMemo(() => data?.pages.flat(), [data]),
        error: query.error,
        loadMore: useCallback(() => void fetchNextPage({ cancelRefetch: false }), [fetchNextPage]),
        reload: () => void query.refetch(),
    };
}

export function useLibraryTotals(inFront: boolean): LibraryTotals | undefined {
    return useQuery({ queryKey: [...DOCUMENT_KEYS.library, 'totals'], queryFn: libraryTotals, enabled: inFront }).data;
}

/** Its job stops first, so that nothing is written for it afterwards. */
export function deleteDocument(document: LibraryDocument): Promise<void> {
    return interrupt(document.id, () => eraseDocument(document));
}
