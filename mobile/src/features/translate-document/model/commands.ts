import { type LanguageCode, LANGUAGES } from '@facing/contract';

import type { EngineChoice } from '@/shared/preferences';

import {
    changeDocument,
    endReview,
    type LibraryDocument,
    listBlocks,
    listPages,
    type PageRange,
    queuePages,
    redoBlocks,
    restartDocument,
    retryFailedPages,
    unqueuePages,
} from '@/entities/document';

import { updateJob } from './jobs';
import { interrupt, pagesInView, wake } from './runner';

/** Whatever held the work is asked again, and holds it again if it still applies. */
async function release(documentId: string): Promise<void> {
    await changeDocument(documentId, { paused: false });
    updateJob(documentId, { hold: null });
    wake();
}

async function rework(documentId: string, change: () => Promise<void>): Promise<void> {
    await interrupt(documentId, async () => {
        await change();
        await release(documentId);
    });
}

/** A chapter, or without a range the whole document. */
export async function translatePages(document: LibraryDocument, range: PageRange = { firstPage: 0, lastPage: document.pageCount - 1 }): Promise<void> {
    await queuePages(document.id, range);
    await release(document.id);
}

/** Goes on after a pause, a hold or a failed page. */
export async function resumeJob(documentId: string): Promise<void> {
    await retryFailedPages(documentId);
    await endReview(documentId);
    await release(documentId);
}

export function pauseJob(documentId: string): Promise<void> {
    return interrupt(documentId, () => changeDocument(documentId, { paused: true }));
}

/** Empties the queue. Pictures and pages are translated as they are shown, so those also wait for Resume. */
export function cancelJob(document: LibraryDocument): Promise<void> {
    return interrupt(document.id, async () => {
        await unqueuePages(document.id);
        await endReview(document.id);
        await changeDocument(document.id, { paused: document.layout === 'fixed' });
        updateJob(document.id, { hold: null });
    });
}

/** For Retry on a passage, and for the passages that a glossary edit affects. */
export function translateAgain(documentId: string, blockIds: number[]): Promise<void> {
    return rework(documentId, () => redoBlocks(documentId, blockIds));
}

export function correctSource(documentId: string, blockId: number, sourceText: string): Promise<void> {
    return rework(documentId, () => redoBlocks(documentId, [blockId], sourceText));
}

/** Drops the translations. Pages are recognized again if another script may need another recognizer. */
export function changeLanguages(document: LibraryDocument, sourceLang: LanguageCode | null, targetLang: LanguageCode): Promise<void> {
    const scriptOf = (code: LanguageCode | null): string | null => code && LANGUAGES[code].script;
    const reread = document.layout === 'fixed' && scriptOf(sourceLang) !== scriptOf(document.sourceLang);
    return rework(document.id, () => restartDocument(document.id, sourceLang, targetLang, reread));
}

/** Pictures and fixed pages follow the switch as they are shown, so those on screen that were translated locally are redone. */
async function redoLocalPagesInView(document: LibraryDocument): Promise<void> {
    const range = document.layout === 'fixed' && pagesInView(document.id);
    if (!range) return;
    const online = new Set((await listPages(document.id, range)).filter(page => page.engine === 'online').map(page => page.index));
    const local = (await listBlocks(document.id, range)).filter(block => block.translatedText !== null && !online.has(block.pageIndex));
    await redoBlocks(
        document.id,
        local.map(block => block.id),
    );
}

/** What is already translated stays, except a page on screen when the user chooses Online. */
export function changeEngine(document: LibraryDocument, change: { engine?: EngineChoice; glossaryEnabled?: boolean }): Promise<void> {
    return interrupt(document.id, async () => {
        await changeDocument(document.id, change);
        if (change.engine === 'online') await redoLocalPagesInView(document);
        await resumeJob(document.id);
    });
}
