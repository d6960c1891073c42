import { useQuery } from '@tanstack/react-query';

import { db } from '@/shared/db';

import { DOCUMENT_KEYS } from '@/entities/document';

interface Gaps {
    untranslated: number;
    unread: number;
}

const COUNT_GAPS = `SELECT total(status != 'translated' OR EXISTS (SELECT 1 FROM blocks WHERE pageId = pages.id AND failed)) AS untranslated, total(NOT read) AS unread
    FROM pages WHERE documentId = ?`;

/** How many pages a copy would lack. It follows a running job. */
export function useGaps(documentId: string): Gaps | null | undefined {
    return useQuery({ queryKey: [...DOCUMENT_KEYS.record(documentId), 'gaps'], queryFn: () => db.first<Gaps>(COUNT_GAPS, documentId) }).data;
}
