import { refresh } from '@/shared/api';
import { db, transaction } from '@/shared/db';

import type { Chapter } from '../model/types';
import { KEYS } from './changes';
import { tallyDocument } from './derived';
import { type ChapterRow, toChapter } from './rows';

export async function listChapters(documentId: string): Promise<Chapter[]> {
    return (await db.all<ChapterRow>('SELECT * FROM chapters WHERE documentId = ? ORDER BY "index"', documentId)).map(toChapter);
}

export async function findChapter(id: string): Promise<Chapter | null> {
    const row = await db.first<ChapterRow>('SELECT * FROM chapters WHERE id = ?', id);
    return row && toChapter(row);
}

export async function markNamesFound(chapter: Chapter): Promise<void> {
    await db.run('UPDATE chapters SET namesFound = 1 WHERE id = ?', chapter.id);
}

export async function startReview(chapter: Chapter): Promise<void> {
    await db.run(`UPDATE chapters SET status = 'reviewing' WHERE id = ?`, chapter.id);
    refresh(...KEYS.chapters(chapter.documentId));
}

export async function endReview(documentId: string): Promise<void> {
    await transaction(async sql => {
        const ended = await sql.run(`UPDATE chapters SET status = 'untranslated' WHERE documentId = ? AND status = 'reviewing'`, documentId);
        if (ended > 0) await tallyDocument(sql, documentId);
    });
    refresh(...KEYS.chapters(documentId));
}
