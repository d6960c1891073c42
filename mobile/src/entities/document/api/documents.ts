import type { LanguageCode } from '@facing/contract';
import type { DocumentSummary } from '@facing/documents/model';
import type { PageContent } from '@facing/engine/page';

import { refresh } from '@/shared/api';
import { assignments, db, insertRows, transaction } from '@/shared/db';
import type { EngineChoice } from '@/shared/preferences';

import { foldText } from '../lib/fold-text';
import type { DocumentKind, LibraryDocument, Position } from '../model/types';
import { announceDocument, KEYS } from './changes';
import { searchRow, tallyDocument } from './derived';
import { blockRow, type DocumentRow, pageId, toDocument, wordsOf } from './rows';

/** Keeps each statement's JSON small, and lets the interface draw between them. */
const PAGES_A_STATEMENT = 100;

export const LONGEST_TITLE = 200;

export interface NewDocument {
    id: string;
    title: string;
    kind: DocumentKind;
    sourceLang: LanguageCode | null;
    targetLang: LanguageCode;
    filePath: string;
    fileNames: string[];
    thumbnailPath: string | null;
    engine: EngineChoice;
    glossaryEnabled: boolean;
}

/** Stores a document whole or not at all. `contents` are its first pages, where they are already read. */
export async function addDocument(document: NewDocument, summary: DocumentSummary, contents: PageContent[]): Promise<void> {
    const { id } = document;
    const { pageCount, layout, strip = false } = summary;
    const now = Date.now();
    const chapters = summary.chapters
        .map(({ title, firstPage }, index) => ({ title, firstPage, lastPage: (summary.chapters[index + 1]?.firstPage ?? pageCount) - 1 }))
        .filter(chapter => chapter.lastPage >= chapter.firstPage)
        .map((chapter, index) => ({ id: `${id}#${index}`, documentId: id, index, ...chapter }));
    const pages = Array.from({ length: pageCount }, (_, index) => ({
        id: pageId(id, index),
        documentId: id,
        index,
        chapterId: null as string | null,
        status: contents[index] ? 'recognized' : 'pending',
        read: !!contents[index],
        words: wordsOf(contents[index]?.blocks ?? []),
    }));
    for (const chapter of chapters) for (const page of pages.slice(chapter.firstPage, chapter.lastPage + 1)) page.chapterId = chapter.id;

    await transaction(async sql => {
        await insertRows(sql, 'documents', [{ ...document, foldedTitle: foldText(document.title), layout, strip, pageCount, createdAt: now, updatedAt: now }]);
        await insertRows(sql, 'chapters', chapters);
        await insertRows(sql, 'pages', pages);
        for (let first = 0; first < contents.length; first += PAGES_A_STATEMENT) {
            const batch = contents.slice(first, first + PAGES_A_STATEMENT);
            await insertRows(
                sql,
                'blocks',
                batch.flatMap((page, at) => page.blocks.map(block => blockRow(pageId(id, first + at), block))),
            );
            await insertRows(
                sql,
                'page_texts',
                batch.map((page, at) => searchRow(id, first + at, page.blocks)),
            );
        }
        await tallyDocument(sql, id);
    });
    announceDocument(id);
}

export async function findDocument(id: string): Promise<LibraryDocument | null> {
    const row = await db.first<DocumentRow>('SELECT * FROM documents WHERE id = ?', id);
    return row && toDocument(row);
}

type DocumentChange = Partial<Pick<LibraryDocument, 'title' | 'sourceLang' | 'engine' | 'glossaryEnabled' | 'paused'>>;

export async function changeDocument(id: string, change: DocumentChange): Promise<void> {
    const [columns, values] = assignments(change.title === undefined ? change : { ...change, foldedTitle: foldText(change.title) });
    await db.run(`UPDATE documents SET ${columns} WHERE id = ?`, ...values, id);
    announceDocument(id);
}

/** Only the library shows when a document was last opened. */
export async function noteVisit(id: string): Promise<void> {
    await db.run('UPDATE documents SET updatedAt = ? WHERE id = ?', Date.now(), id);
    refresh(...KEYS.library);
}

/** Nothing on screen depends on it, so no query is refreshed: `useOpenedDocument` reads it afresh. */
export async function savePosition(id: string, { page, offset }: Position): Promise<void> {
    await db.run('UPDATE documents SET lastPage = ?, lastOffset = ? WHERE id = ?', page, Math.round(offset), id);
}
