import type { StyledText } from '@facing/contract';

import { db } from '@/shared/db';

import type { Block, PageRange, PageState } from '../model/types';
import { announcePage } from './changes';
import { type BlockRow, toBlock } from './rows';

export type PlacedBlock = Block & { pageIndex: number };

const BLOCKS_OF_DOCUMENT = 'SELECT blocks.*, pages."index" AS pageIndex FROM pages JOIN blocks ON pageId = pages.id WHERE documentId = ?';

async function selectBlocks(rest: string, documentId: string, ...values: (number | string)[]): Promise<PlacedBlock[]> {
    const rows = await db.all<BlockRow & { pageIndex: number }>(`${BLOCKS_OF_DOCUMENT} AND ${rest}`, documentId, ...values);
    return rows.map(row => ({ ...toBlock(row), pageIndex: row.pageIndex }));
}

export function listBlocks(documentId: string, { firstPage, lastPage }: PageRange): Promise<PlacedBlock[]> {
    return selectBlocks('pages."index" BETWEEN ? AND ? ORDER BY pages."index", "order"', documentId, firstPage, lastPage);
}

export function listBlocksOfPages(documentId: string, indexes: number[]): Promise<PlacedBlock[]> {
    return selectBlocks('pages."index" IN (SELECT value FROM json_each(?)) ORDER BY pages."index", "order"', documentId, JSON.stringify(indexes));
}

export function listTranslatedBlocks(documentId: string): Promise<PlacedBlock[]> {
    return selectBlocks('translatedText IS NOT NULL ORDER BY pages."index", "order"', documentId);
}

export interface Answer {
    block: Block;
    /** Null marks the block as failed. */
    translation: StyledText | null;
}

/** Stores all of the answers or none. One to a text that was corrected meanwhile is dropped. */
export async function saveTranslations(page: PageState, answers: Answer[]): Promise<void> {
    const rows = answers.map(({ block, translation }) => [block.id, block.sourceText, translation?.text, translation?.spans.length ? translation.spans : null]);
    await db.run(
        `UPDATE blocks SET translatedText = answer.value ->> 2, translatedSpans = answer.value ->> 3, failed = answer.value ->> 2 IS NULL, outdated = 0
         FROM json_each(?) AS answer WHERE blocks.id = answer.value ->> 0 AND sourceText = answer.value ->> 1`,
        JSON.stringify(rows),
    );
    announcePage(page.documentId, page.index);
}

export async function saveSpeakers(speakers: [blockId: number, speaker: string][]): Promise<void> {
    await db.run('UPDATE blocks SET speaker = said.value ->> 1 FROM json_each(?) AS said WHERE blocks.id = said.value ->> 0', JSON.stringify(speakers));
}
