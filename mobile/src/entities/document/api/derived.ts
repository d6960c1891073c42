import { insertRows, type Sql } from '@/shared/db';

import { foldText } from '../lib/fold-text';
import { pageId } from './rows';

interface Texts {
    sourceText: string;
    translatedText?: string | null;
}

/** A folded query has no line break, so a match never spans two passages. */
export function searchRow(documentId: string, pageIndex: number, blocks: Texts[]): Record<string, unknown> {
    return { documentId, pageIndex, folded: blocks.map(block => `${foldText(block.sourceText)}\n${foldText(block.translatedText ?? '')}`).join('\n') };
}

export async function reindexPage(sql: Sql, documentId: string, index: number): Promise<void> {
    const blocks = await sql.all<Texts>('SELECT sourceText, translatedText FROM blocks WHERE pageId = ?', pageId(documentId, index));
    await insertRows(sql, 'page_texts', [searchRow(documentId, index, blocks)], 'REPLACE');
}

/** Brings a document's totals, and the status of its chapters (or just one), in line with its pages. */
export async function tallyDocument(sql: Sql, documentId: string, chapterId: string | null = null): Promise<void> {
    await sql.run(
        `UPDATE documents SET (wordCount, progress) = (SELECT total(words), total(status = 'translated') / count(*) FROM pages WHERE documentId = documents.id) WHERE id = ?`,
        documentId,
    );
    await sql.run(
        `UPDATE chapters SET status = (
            SELECT CASE
                WHEN min(pages.status = 'translated') THEN 'done'
                WHEN chapters.status = 'reviewing' THEN 'reviewing'
                WHEN max(pages.status = 'failed') THEN 'failed'
                WHEN max(pages.queued) THEN 'translating'
                ELSE 'untranslated'
            END FROM pages WHERE chapterId = chapters.id
        ) WHERE documentId = ? AND id = coalesce(?, id)`,
        documentId,
        chapterId,
    );
}
