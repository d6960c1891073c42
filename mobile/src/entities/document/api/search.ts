import type { SQLiteBindValue } from 'expo-sqlite';
import type { LanguageCode } from '@facing/contract';

import { db } from '@/shared/db';

import { foldText } from '../lib/fold-text';
import type { DocumentKind, LibraryDocument } from '../model/types';
import { listBlocksOfPages, type PlacedBlock } from './blocks';
import { type DocumentRow, toDocument } from './rows';

const PAGES_A_READ = 50;

export interface LibraryFilter {
    text?: string;
    kinds?: DocumentKind[];
    /** As source or target. */
    language?: LanguageCode;
    openedSince?: number;
}

/** GLOB scans faster than LIKE. Bracketing its wildcards keeps the query text. */
const containing = (folded: string): string => `*${folded.replace(/[*?[]/g, '[$&]')}*`;

export async function listDocuments({ text = '', kinds, language, openedSince }: LibraryFilter, limit: number, offset = 0): Promise<LibraryDocument[]> {
    const query = foldText(text);
    const conditions: [string, ...SQLiteBindValue[]][] = [['1']];
    if (kinds) conditions.push(['kind IN (SELECT value FROM json_each(?))', JSON.stringify(kinds)]);
    if (language) conditions.push(['? IN (sourceLang, targetLang)', language]);
    if (openedSince) conditions.push(['updatedAt >= ?', openedSince]);
    if (query) {
        const inText = 'EXISTS (SELECT 1 FROM page_texts WHERE documentId = documents.id AND folded GLOB ?)';
        conditions.push([`(foldedTitle GLOB ? OR ${inText})`, containing(query), containing(query)]);
    }
    const rows = await db.all<DocumentRow>(
        `SELECT * FROM documents WHERE ${conditions.map(([condition]) => condition).join(' AND ')} ORDER BY updatedAt DESC LIMIT ? OFFSET ?`,
        ...conditions.flatMap(([, ...values]) => values),
        limit,
        offset,
    );
    return rows.map(toDocument);
}

export interface LibraryTotals {
    documents: number;
    languages: LanguageCode[];
}

export async function libraryTotals(): Promise<LibraryTotals> {
    const pairs = await db.all<Pick<LibraryDocument, 'sourceLang' | 'targetLang'> & { documents: number }>(
        'SELECT sourceLang, targetLang, count(*) AS documents FROM documents GROUP BY 1, 2',
    );
    return {
        documents: pairs.reduce((sum, pair) => sum + pair.documents, 0),
        languages: [...new Set(pairs.flatMap(pair => [pair.sourceLang ?? pair.targetLang, pair.targetLang]))],
    };
}

export interface SearchHit {
    block: PlacedBlock;
    side: 'source' | 'translation';
}

/** The first passages of a document whose original or translation holds `text`. */
export async function searchDocument(documentId: string, text: string, limit: number): Promise<SearchHit[]> {
    const query = foldText(text);
    if (!query) return [];
    const pages = await db.all<{ pageIndex: number }>(
        'SELECT pageIndex FROM page_texts WHERE documentId = ? AND folded GLOB ? ORDER BY pageIndex',
        documentId,
        containing(query),
    );
    const hits: SearchHit[] = [];
    for (let first = 0; first < pages.length && hits.length < limit; first += PAGES_A_READ) {
        const indexes = pages.slice(first, first + PAGES_A_READ).map(page => page.pageIndex);
        for (const block of await listBlocksOfPages(documentId, indexes)) {
            if (foldText(block.translatedText ?? '').includes(query)) hits.push({ block, side: 'translation' });
            else if (foldText(block.sourceText).includes(query)) hits.push({ block, side: 'source' });
        }
    }
    return hits.slice(0, limit);
}
