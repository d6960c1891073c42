import type { PageContent } from '@facing/engine/page';

import { refresh } from '@/shared/api';
import { assignments, db, insertRows, transaction } from '@/shared/db';

import type { Block, Page, PageRange, PageState } from '../model/types';
import { announceDocument, announcePage, KEYS } from './changes';
import { reindexPage, tallyDocument } from './derived';
import { type BlockRow, blockRow, type PageRow, toBlock, toPageState, wordsOf } from './rows';

const PAGES_A_READ = 50;

function pageRows(documentId: string, { firstPage, lastPage }: PageRange): Promise<PageRow[]> {
    return db.all<PageRow>('SELECT * FROM pages WHERE documentId = ? AND "index" BETWEEN ? AND ? ORDER BY "index"', documentId, firstPage, lastPage);
}

async function loadPages(documentId: string, range: PageRange): Promise<Page[]> {
    const rows = await pageRows(documentId, range);
    const blocks = new Map(rows.filter(row => row.read).map(row => [row.id, [] as Block[]]));
    if (blocks.size > 0) {
        const statement = 'SELECT * FROM blocks WHERE pageId IN (SELECT value FROM json_each(?)) ORDER BY pageId, "order"';
        for (const block of await db.all<BlockRow & { pageId: string }>(statement, JSON.stringify([...blocks.keys()])))
            blocks.get(block.pageId)!.push(toBlock(block));
    }
    return rows.map(row => ({
        ...toPageState(row),
        width: row.width,
        height: row.height,
        obstacles: JSON.parse(row.obstacles ?? '[]'),
        blocks: blocks.get(row.id) ?? [],
    }));
}

export async function loadPage(documentId: string, index: number): Promise<Page | null> {
    return (await loadPages(documentId, { firstPage: index, lastPage: index }))[0] ?? null;
}

/** For going through a whole document: it loads many pages at a time. A page that has not been read is null. */
export function readAhead(documentId: string): (index: number) => Promise<Page | null> {
    let held: Page[] = [];
    return async index => {
        if (!held.some(page => page.index === index)) held = await loadPages(documentId, { firstPage: index, lastPage: index + PAGES_A_READ - 1 });
        return held.find(page => page.index === index && page.read) ?? null;
    };
}

export async function listPages(documentId: string, range: PageRange): Promise<PageState[]> {
    return (await pageRows(documentId, range)).map(toPageState);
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
