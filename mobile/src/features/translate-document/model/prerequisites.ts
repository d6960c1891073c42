import { Fault, hasLetters, type LanguageCode, stopIfCancelled } from '@facing/contract';
import { foldNames, termOf } from '@facing/contract/names';
import { DETECTION_CHARS, languageOfDetection } from '@facing/engine/detection';

import { engine } from '@/shared/device';

import {
    changeDocument,
    type Chapter,
    type LibraryDocument,
    listBlocks,
    listPages,
    markNamesFound,
    type PageRange,
    saveSpeakers,
    startReview,
} from '@/entities/document';
import { changeGlossary, type Glossary, loadGlossary } from '@/entities/glossary';

import { findNames } from '../api/online';
import type { Errand } from './agenda';
import { jobOf } from './jobs';
import { readPage } from './read-page';

/** A cover's few words say little, so detection reads on until it has about this much. */
const ENOUGH_TO_DETECT = 40;
const MOST_PAGES_TO_DETECT = 4;

async function readPages(document: LibraryDocument, range: PageRange, signal: AbortSignal): Promise<void> {
    for (const page of await listPages(document.id, range)) {
        if (!page.read) await readPage({ document, page }, signal);
        stopIfCancelled(signal);
        if (jobOf(document.id).hold) throw new Fault('CANCELLED', 'A page that this one depends on could not be read.');
    }
}

/** The document's language, detected and stored the first time. */
export async function sourceLanguage({ document, page }: Errand, signal: AbortSignal): Promise<LanguageCode> {
    if (document.sourceLang) return document.sourceLang;
    let sample = '';
    for (let index = page.index; index < page.index + MOST_PAGES_TO_DETECT && sample.length < ENOUGH_TO_DETECT; index++) {
        const range = { firstPage: index, lastPage: index };
        await readPages(document, range, signal);
        sample += (await listBlocks(document.id, range)).map(block => `${block.sourceText}\n`).join('');
    }
    const sourceLang = languageOfDetection(await engine.detect(sample.slice(0, DETECTION_CHARS)));
    await changeDocument(document.id, { sourceLang });
    return sourceLang;
}

async function gatherNames(document: LibraryDocument, src: LanguageCode, chapter: Chapter, signal: AbortSignal): Promise<void> {
    await readPages({ ...document, sourceLang: src }, chapter, signal);
    const blocks = (await listBlocks(document.id, chapter)).filter(block => hasLetters(block.sourceText));
    const dst = document.targetLang;
    const known = await loadGlossary(document.id);
    const { names, speakers } = await findNames(
        {
            texts: blocks.map(block => block.sourceText),
            readings: blocks.flatMap(block => block.readings ?? []),
            src,
            dst,
            glossary: known.entries.map(termOf),
            dismissed: known.dismissed,
        },
        signal,
    );
    // Read again, since the user may have edited it during the request.
    const { entries, dismissed } = await loadGlossary(document.id);
    const { added, updated } = foldNames(entries, names, { chapter: chapter.index, dst, dismissed });
    await changeGlossary(document.id, { save: [...updated, ...added] });
    await saveSpeakers(blocks.map((block, at) => [block.id, speakers[at]]));
    await markNamesFound(chapter);
}

/** The glossary to translate a chapter with. New names stop the chapter with REVIEW_NEEDED. */
export async function reviewedGlossary(document: LibraryDocument, src: LanguageCode, chapter: Chapter, signal: AbortSignal): Promise<Glossary> {
    if (!chapter.namesFound) await gatherNames(document, src, chapter, signal);
    const glossary = await loadGlossary(document.id);
    if (glossary.entries.every(entry => entry.reviewed)) return glossary;
    await startReview(chapter);
    throw new Fault('REVIEW_NEEDED', 'New names wait for a review.');
}
