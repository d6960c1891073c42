import { Fault, fromMarked, hasLetters, type LanguageCode, type OnlineJob, recordFault, type StyledText, toMarked } from '@facing/contract';
import { formsOf, termOf } from '@facing/contract/names';

import { engine } from '@/shared/device';

import { type Answer, type Block, findChapter, listBlocks, loadPage, markPage, saveTranslations, settlePage } from '@/entities/document';
import { currentTier, isMetered, spendPage } from '@/entities/entitlement';
import type { Glossary } from '@/entities/glossary';

import { translatePassages } from '../api/online';
import type { Errand } from './agenda';
import { engineOf, usesGlossary } from './choices';
import { jobOf, updateJob } from './jobs';
import { reviewedGlossary, sourceLanguage } from './prerequisites';
import { recordSetback } from './setbacks';

/** How much the latest page moves the estimate of the time left. */
const PACE_WEIGHT = 0.3;

type OnAnswer = (block: Block, answer: string | null) => void;
type Translate = (blocks: Block[], onAnswer: OnAnswer) => Promise<void>;

const styled = (block: Block): StyledText => ({ text: block.sourceText, spans: block.spans ?? [] });
const marked = (block: Block): string => toMarked(styled(block));

function onDevice({ document }: Errand, src: LanguageCode, signal: AbortSignal): Translate {
    return async (blocks, onAnswer) => {
        for (const retry of [false, true]) {
            const batch = blocks.filter(block => block.failed === retry);
            if (batch.length === 0) continue;
            await engine.translate(batch.map(marked), src, document.targetLang, { signal, retry, onResult: (at, answer) => onAnswer(batch[at], answer) });
        }
    };
}

async function castHints({ document, page }: Errand, blocks: Block[], { entries, dismissed }: Glossary): Promise<Partial<OnlineJob>> {
    const nearby = await listBlocks(document.id, { firstPage: page.index - 1, lastPage: page.index });
    const first = nearby.findIndex(block => block.id === blocks[0].id);
    const before = nearby.slice(0, first).filter(block => hasLetters(block.sourceText));
    // A speaker may since have been merged into another entry, or dismissed.
    const originals = new Map(entries.flatMap(entry => formsOf(entry).map(form => [form, entry.original])));
    return { glossary: entries.map(termOf), dismissed, speakers: blocks.map(block => originals.get(block.speaker ?? '') ?? ''), context: before.map(marked) };
}

/** A page that is resumed sends the very requests that it would have sent, so the server knows one that it has already charged. */
function online(errand: Errand, src: LanguageCode, glossary: Glossary | null, signal: AbortSignal): Translate {
    return async (blocks, onAnswer) => {
        const job = { texts: blocks.map(marked), src, dst: errand.document.targetLang, ...(glossary && (await castHints(errand, blocks, glossary))) };
        await translatePassages(job, errand.page.id, signal, (at, answer) => onAnswer(blocks[at], answer));
    };
}

/** Stores answers as they come, so that an interruption loses none. Gives whether any passage was translated. */
async function translateBlocks({ page }: Errand, blocks: Block[], translate: Translate): Promise<boolean> {
    const answers: Answer[] = [];
    let stored = 0;
    let storing = Promise.resolve();
    // A response's answers are stored together: half of them would leave a new request, and a second charge, for the rest.
    async function storeNew(): Promise<void> {
        const fresh = answers.slice(stored);
        if (fresh.length === 0) return;
        stored = answers.length;
        await saveTranslations(page, fresh);
        updateJob(page.documentId, { translating: { page: page.index, fraction: stored / blocks.length } });
    }
    try {
        await translate(blocks, (block, answer) => {
            answers.push({ block, translation: answer === null ? null : fromMarked(answer, styled(block)) });
            storing = storing.then(storeNew);
            // A failed write is thrown below.
            storing.catch(() => undefined);
        });
    } finally {
        await storing;
    }
    return answers.some(answer => answer.translation !== null);
}

async function attempt(errand: Errand, signal: AbortSignal): Promise<void> {
    const { document, page } = errand;
    const src = await sourceLanguage(errand, signal);
    if (src === document.targetLang) throw new Fault('SAME_LANGUAGE', 'The document is already in the target language.', { language: src });
    const tier = currentTier();
    const chapter = usesGlossary(document, tier) && page.chapterId ? await findChapter(page.chapterId) : null;
    const glossary = chapter && (await reviewedGlossary(document, src, chapter, signal));
    const chosen = engineOf(document, tier);
    const translate = chosen === 'online' ? online(errand, src, glossary, signal) : onDevice(errand, src, signal);

    const passages = (await loadPage(document.id, page.index))?.blocks.filter(block => hasLetters(block.sourceText)) ?? [];
    const due = passages.filter(block => block.translatedText === null || block.outdated);
    const work = async (): Promise<boolean> => due.length === 0 || (await translateBlocks(errand, due, translate)) || due.length < passages.length;
    const metered = isMetered(tier, document.kind) && !page.counted && passages.length > 0;
    const succeeded = await (metered ? spendPage(page.words, work) : work());

    if (succeeded) await settlePage(page, { status: 'translated', engine: chosen, queued: false, counted: true });
    else await settlePage(page, { status: 'failed', queued: false, error: recordFault(new Fault('TRANSLATION_FAILED', 'No passage passed its checks.')) });
}

/** Translates what a page still lacks, on whichever engine the document uses. */
export async function translatePage(errand: Errand, signal: AbortSignal): Promise<void> {
    const { documentId, index } = errand.page;
    const began = Date.now();
    try {
        updateJob(documentId, { translating: { page: index, fraction: 0 } });
        await markPage(errand.page, 'translating');
        await attempt(errand, signal);
        const took = Date.now() - began;
        updateJob(documentId, { msPerPage: PACE_WEIGHT * took + (1 - PACE_WEIGHT) * (jobOf(documentId).msPerPage ?? took) });
    } catch (error) {
        await recordSetback(errand, 'translate', error);
    } finally {
        updateJob(documentId, { translating: null });
    }
}
