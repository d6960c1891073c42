import type { StyledText } from '@facing/contract';

import { db } from '@/shared/db';

import type { Block, PageRange, PageState } from '../model/types';
import { announcePage } from './changes';
import { type BlockRow, toBlock } from './rows';

export type PlacedBlock = Block & { pageIndex: number };

const BLOCKS_OF_DOCUMENT = 'SELECT blocks.*, pages."index" AS pageIndex FROM pages JOIN blocks ON pageId = pages.id WHERE documentId = ?';

async function selectBlocks(rest: string, documentId: string, ...values: number[]): Promise<PlacedBlock[]> {
    const rows = await db.all<BlockRow & { pageIndex: number }>(`${BLOCKS_OF_DOCUMENT} AND ${rest}`, documentId, ...values);
    return rows.map(row => ({ ...toBlock(row), pageIndex: row.pageIndex }));
}

export function listBlocks(documentId: string, { firstPage, lastPage }: PageRange): Promise<PlacedBlock[]> {
    return selectBlocks('pages."index" BETWEEN ? AND ? ORDER BY pages."index", "order"', documentId, firstPage, lastPage);
}

export function listTranslatedBlocks(documentId: string): Promise<PlacedBlock[]> {
    return selectBlocks('translatedText IS NOT NULL ORDER BY pages."index", "order"', documentId);
}

/** Null marks the block as failed. An answer to a text that was corrected meanwhile is dropped. */
export async function saveTranslation(page: PageState, block: Block, translation: StyledText | null): Promise<void> {
    await db.run(
        'UPDATE blocks SET translatedText = ?, translatedSpans = ?, failed = ?, outdated = 0 WHERE id = ? AND sourceText = ?',
        translation?.text ?? null,
        translation?.spans.length ? JSON.stringify(translation.spans) : null,
        translation === null,
        block.id,
        block.sourceText,
    );
    announcePage(page.documentId, page.index);
}

export async function saveSpeakers(speakers: [blockId: number, speaker: string][]): Promise<void> {
    await db.run('UPDATE blocks SET speaker = said.value ->> 1 FROM json_each(?) AS said WHERE blocks.id = said.value ->> 0', JSON.stringify(speakers));
}
