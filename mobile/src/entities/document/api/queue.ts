import type { SQLiteBindValue } from 'expo-sqlite';
import type { LanguageCode } from '@facing/contract';

import { db, type Sql, transaction } from '@/shared/db';

import type { PageRange, PageState } from '../model/types';
import { announceEverything } from './changes';
import { reindexPage, tallyDocument } from './derived';
import { type PageRow, toPageState } from './rows';

const WAITING = `status = iif(read, 'recognized', 'pending'), error = NULL`;
const PAGES_OF_DOCUMENT = 'pageId IN (SELECT id FROM pages WHERE documentId = ?)';
const UNTRANSLATED = 'translatedText = NULL, translatedSpans = NULL, failed = 0';

async function rework(documentId: string, work: (sql: Sql) => Promise<unknown>): Promise<void> {
    await transaction(async sql => {
        await work(sql);
        await tallyDocument(sql, documentId);
    });
    announceEverything(documentId);
}

function changePages(documentId: string, change: string, condition: string, ...values: SQLiteBindValue[]): Promise<void> {
    return rework(documentId, sql => sql.run(`UPDATE pages SET ${change} WHERE documentId = ? AND ${condition}`, documentId, ...values));
}

/** Asks for every page of the range that is not translated, and for failed passages on the others. */
export function queuePages(documentId: string, { firstPage, lastPage }: PageRange): Promise<void> {
    const unfinished = `(status != 'translated' OR EXISTS (SELECT 1 FROM blocks WHERE pageId = pages.id AND failed))`;
    const change = `queued = 1, error = NULL, status = iif(status IN ('failed', 'translated'), iif(read, 'recognized', 'pending'), status)`;
    return changePages(documentId, change, `"index" BETWEEN ? AND ? AND ${unfinished}`, firstPage, lastPage);
}

export function unqueuePages(documentId: string): Promise<void> {
    return changePages(documentId, 'queued = 0', 'queued');
}

export function retryFailedPages(documentId: string): Promise<void> {
    return changePages(documentId, WAITING, `status = 'failed'`);
}

/** At start-up: work that was cut off waits again, with every passage that it had finished. */
export async function reopenInterruptedPages(): Promise<void> {
    await db.run(`UPDATE pages SET ${WAITING} WHERE status IN ('recognizing', 'translating', 'failed') AND (status != 'failed' OR queued)`);
}

/** Queues some passages to be translated afresh. `sourceText` corrects a misread one. */
export function redoBlocks(documentId: string, blockIds: number[], sourceText?: string): Promise<void> {
    const ids = JSON.stringify(blockIds);
    const chosen = 'id IN (SELECT value FROM json_each(?))';
    return rework(documentId, async sql => {
        await sql.run(`UPDATE blocks SET outdated = 1 WHERE ${chosen}`, ids);
        if (sourceText !== undefined) {
            await sql.run(`UPDATE blocks SET sourceText = ?, ${UNTRANSLATED}, extras = json_remove(extras, '$.spans') WHERE ${chosen}`, sourceText, ids);
        }
        const pages = await sql.all<{ index: number }>(
            `UPDATE pages SET ${WAITING}, queued = 1 WHERE id IN (SELECT pageId FROM blocks WHERE ${chosen}) RETURNING "index"`,
            ids,
        );
        for (const { index } of pages) await reindexPage(sql, documentId, index);
    });
}

/** Drops every translation, and with `reread` the recognized text too. */
export function restartDocument(documentId: string, sourceLang: LanguageCode | null, targetLang: LanguageCode, reread: boolean): Promise<void> {
    return rework(documentId, async sql => {
        const stale = await sql.all<{ index: number }>(
            'SELECT "index" FROM pages WHERE documentId = ? AND EXISTS (SELECT 1 FROM blocks WHERE pageId = pages.id AND (? OR translatedText IS NOT NULL))',
            documentId,
            reread,
        );
        await sql.run('UPDATE documents SET sourceLang = ?, targetLang = ? WHERE id = ?', sourceLang, targetLang, documentId);
        await sql.run(`UPDATE chapters SET namesFound = 0, status = 'untranslated' WHERE documentId = ?`, documentId);
        await sql.run(`${reread ? 'DELETE FROM blocks' : `UPDATE blocks SET ${UNTRANSLATED}`} WHERE ${PAGES_OF_DOCUMENT}`, documentId);
        if (reread) await sql.run('UPDATE pages SET read = 0, words = 0 WHERE documentId = ?', documentId);
        await sql.run(`UPDATE pages SET ${WAITING}, engine = NULL, counted = 0 WHERE documentId = ?`, documentId);
        for (const { index } of stale) await reindexPage(sql, documentId, index);
    });
}

/** The first queued pages of each document that is not paused, the most recently opened document first. */
export async function nextQueuedPages(perDocument: number): Promise<PageState[]> {
    const rows = await db.all<PageRow>(
        `SELECT pages.* FROM (SELECT DISTINCT documentId FROM pages WHERE queued) AS waiting
         JOIN documents ON documents.id = waiting.documentId AND NOT paused
         JOIN pages ON pages.id IN (SELECT id FROM pages WHERE documentId = documents.id AND queued AND status != 'failed' ORDER BY "index" LIMIT ?)
         ORDER BY updatedAt DESC, "index"`,
        perDocument,
    );
    return rows.map(toPageState);
}

export async function countQueuedPages(documentId: string): Promise<number> {
    return (await db.first<{ pages: number }>('SELECT count(*) AS pages FROM pages WHERE documentId = ? AND queued', documentId))!.pages;
}
