import type { PageContent } from '@facing/engine/page';

import { refresh } from '@/shared/api';
import { assignments, db, insertRows, transaction } from '@/shared/db';

import type { Page, PageRange, PageState } from '../model/types';
import { announceDocument, announcePage, KEYS } from './changes';
import { reindexPage, tallyDocument } from './derived';
import { type BlockRow, blockRow, pageId, type PageRow, toBlock, toPageState, wordsOf } from './rows';

export async function loadPage(documentId: string, index: number): Promise<Page | null> {
    const id = pageId(documentId, index);
    const row = await db.first<PageRow>('SELECT * FROM pages WHERE id = ?', id);
    if (!row) return null;
    const blocks = row.read ? await db.all<BlockRow>('SELECT * FROM blocks WHERE pageId = ? ORDER BY "order"', id) : [];
    return { ...toPageState(row), width: row.width, height: row.height, obstacles: JSON.parse(row.obstacles ?? '[]'), blocks: blocks.map(toBlock) };
}

export async function listPages(documentId: string, { firstPage, lastPage }: PageRange): Promise<PageState[]> {
    const rows = await db.all<PageRow>(
        'SELECT * FROM pages WHERE documentId = ? AND "index" BETWEEN ? AND ? ORDER BY "index"',
        documentId,
        firstPage,
        lastPage,
    );
    return rows.map(toPageState);
}

/** Shows that work has begun. It changes no total. */
export async function markPage(page: PageState, status: 'recognizing' | 'translating'): Promise<void> {
    await db.run('UPDATE pages SET status = ?, error = NULL WHERE id = ?', status, page.id);
    announcePage(page.documentId, page.index);
}

type PageOutcome = Pick<PageState, 'status'> & Partial<Pick<PageState, 'engine' | 'error' | 'queued' | 'counted'>>;

/** Ends a step on a page, storing `content` with it if the step was reading. */
export async function settlePage(page: PageState, { error, ...outcome }: PageOutcome, content?: PageContent): Promise<void> {
    const measures = content && {
        read: true,
        width: content.width,
        height: content.height,
        obstacles: JSON.stringify(content.obstacles ?? []),
        words: wordsOf(content.blocks),
    };
    const [columns, values] = assignments({ ...outcome, ...measures, error: error ? JSON.stringify(error) : null });
    await transaction(async sql => {
        const stillThere = await sql.run(`UPDATE pages SET ${columns} WHERE id = ?`, ...values, page.id);
        if (!stillThere) return;
        if (content)
            await insertRows(
                sql,
                'blocks',
                content.blocks.map(block => blockRow(page.id, block)),
            );
        await reindexPage(sql, page.documentId, page.index);
        await tallyDocument(sql, page.documentId, page.chapterId);
    });
    announcePage(page.documentId, page.index);
    announceDocument(page.documentId);
    refresh(...KEYS.chapters(page.documentId));
}
