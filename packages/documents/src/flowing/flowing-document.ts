import { Fault, stopIfCancelled, type StyledText } from '@facing/contract';
import type { TextBlock } from '@facing/engine/page';

import { checkPageIndex, type ExportJob, type FlowingDocument } from '../model';
import type { Book, Passage } from './book';
import { paginate } from './paginate';

export function flowingDocument(book: Book): FlowingDocument {
    const { kind, title, languageTag, passages, coverKey, rewrite } = book;
    if (!passages.some(passage => passage.text)) throw new Fault('FILE_HAS_NO_TEXT', 'The file holds no text.');
    const { pageStarts, chapters } = paginate(book);
    const passagesOn = (page: number): Passage[] => passages.slice(pageStarts[page], pageStarts[page + 1]);
    const resource = async (key: string): Promise<Uint8Array | null> => (await book.resource?.(key)) ?? null;

    async function gatherTranslations(job: ExportJob): Promise<(StyledText | null)[]> {
        const translations = passages.map((): StyledText | null => null);
        for (const [page, start] of pageStarts.entries()) {
            stopIfCancelled(job.signal);
            for (const { order, sourceText, translatedText, translatedSpans = [] } of (await job.page(page))?.blocks ?? []) {
                const belongsHere = passages[start + order]?.text === sourceText;
                if (belongsHere && translatedText?.trim() && translatedText !== sourceText)
                    translations[start + order] = { text: translatedText, spans: translatedSpans };
            }
            job.onProgress?.(page / pageStarts.length);
        }
        return translations;
    }

    return {
        layout: 'flowing',
        summary: { kind, layout: 'flowing', title, languageTag, pageCount: pageStarts.length, chapters },
        async text(index) {
            checkPageIndex(index, pageStarts.length);
            return { width: 0, height: 0, blocks: passagesOn(index).map(toBlock) };
        },
        resource,
        cover: async () => (coverKey ? resource(coverKey) : null),
        rewrite:
            rewrite &&
            (async job =>
                rewrite({
                    translations: await gatherTranslations(job),
                    bilingual: job.content === 'bilingual',
                    targetLang: job.targetLang,
                    signal: job.signal,
                })),
        close: async () => {},
    };
}

function toBlock({ text, role, spans, readings, figure }: Passage, order: number): TextBlock {
    const block: TextBlock = { bbox: { x: 0, y: 0, w: 0, h: 0 }, vertical: false, role, order, sourceText: text };
    if (spans?.length) block.spans = spans;
    if (readings?.length) block.readings = readings;
    if (figure) block.figure = figure;
    return block;
}
