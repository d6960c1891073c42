import { stopIfCancelled, type StyledText } from '@facing/contract';
import type { TextBlock, TranslatedBlock } from '@facing/engine/page';

import type { ExportJob, OpenDocument } from '../model';

export interface Rendering extends StyledText {
    isTranslation: boolean;
}

export interface ExportedBlock extends Pick<TextBlock, 'role' | 'figure'> {
    /** What is written for the block: its source, its translation, or both. */
    renderings: Rendering[];
}

/** The blocks of every page. A page that was never read gives its own text, if it has any. */
export async function exportedPages(opened: OpenDocument, job: ExportJob): Promise<ExportedBlock[][]> {
    const pages: ExportedBlock[][] = [];
    for (let index = 0; index < opened.summary.pageCount; index++) {
        stopIfCancelled(job.signal);
        const blocks: (TextBlock & Partial<TranslatedBlock>)[] = ((await job.page(index)) ?? (await opened.text(index)))?.blocks ?? [];
        pages.push(blocks.map(block => ({ role: block.role, figure: block.figure, renderings: renderingsOf(block, job) })));
        job.onProgress?.(index / opened.summary.pageCount);
    }
    return pages;
}

function renderingsOf(
    { sourceText, spans = [], translatedText, translatedSpans = [] }: TextBlock & Partial<TranslatedBlock>,
    { content }: ExportJob,
): Rendering[] {
    if (!sourceText) return [];
    const source = { text: sourceText, spans, isTranslation: false };
    if (content === 'recognized' || !translatedText?.trim() || translatedText === sourceText) return [source];
    const translation = { text: translatedText, spans: translatedSpans, isTranslation: true };
    return content === 'bilingual' ? [source, translation] : [translation];
}
