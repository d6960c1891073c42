import { hasLetters, stopIfCancelled } from '@facing/contract';
import pLimit from 'p-limit';

import { desk } from '@/shared/device';

import { listPages, markPage, settlePage, storedFileOf } from '@/entities/document';

import type { Errand } from './agenda';
import { updateJob } from './jobs';
import { recordSetback } from './setbacks';

/** Translation also reads pages that it depends on, and must not read one that is being read. */
const oneAtATime = pLimit(1);

/** Stores a page's blocks, unless that has been done. */
export function readPage(errand: Errand, signal: AbortSignal): Promise<void> {
    const { document, page } = errand;
    return oneAtATime(async () => {
        const [now] = await listPages(document.id, { firstPage: page.index, lastPage: page.index });
        if (now?.status !== 'pending') return;
        const onProgress = (fraction: number): void => updateJob(document.id, { reading: { page: page.index, fraction } });
        try {
            stopIfCancelled(signal);
            onProgress(0);
            await markPage(page, 'recognizing');
            const content = await desk.readPage(await storedFileOf(document), page.index, { language: document.sourceLang, signal, onProgress });
            const wordless = !content.blocks.some(block => hasLetters(block.sourceText));
            await settlePage(page, wordless ? { status: 'translated', queued: false } : { status: 'recognized' }, content);
        } catch (error) {
            await recordSetback(errand, 'read', error);
        } finally {
            updateJob(document.id, { reading: null });
        }
    });
}
