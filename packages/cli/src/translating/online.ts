import { findNamesOnline, type GlossaryTerm, type LanguageCode, type Send, translateOnline } from '@facing/contract';
import { foldNames, type GlossaryRow, newRow, termOf } from '@facing/contract/names';

import { showProgress } from '../progress';
import type { TranslateSettings } from './options';
import { markedText, type Reading, setTranslation } from './reading';

function chosenRow(
    { original, gender, spelling, customSpelling, aliases = [], epithets = [], aliasSpellings = [] }: GlossaryTerm,
    dst: LanguageCode,
): GlossaryRow {
    const chosen = { gender, genderChosen: gender !== 'unknown', spelling, customSpelling: customSpelling ?? null, aliases, epithets, aliasSpellings };
    return { ...newRow({ original }, { chapter: -1, dst }), ...chosen, reviewed: true };
}

/** Goes through a file that has been read whole, chapter by chapter as the app does. The names stage accepts each proposal; a translation uses just the glossary given. */
export async function runOnline(reading: Reading, src: LanguageCode, { to: dst, stage, glossary }: TranslateSettings, send: Send): Promise<void> {
    const { chapters } = reading.opened.summary;
    const firstPages = chapters.length > 0 ? chapters.map(chapter => chapter.firstPage) : [0];
    const show = showProgress((done, total) => `${reading.file}: chapter ${done} of ${total}`);
    let rows = stage === 'names' || glossary ? (glossary ?? []).map(term => chosenRow(term, dst)) : undefined;
    let context: string[] = [];

    for (const [chapter, firstPage] of firstPages.entries()) {
        const passages = reading.pages.slice(firstPage, firstPages[chapter + 1]).flatMap(page => page.blocks.filter(block => block.sourceText.trim()));
        if (passages.length === 0) continue;
        const job = { texts: passages.map(markedText), src, dst, context: rows && context, readings: passages.flatMap(passage => passage.readings ?? []) };
        const cast = rows && (await findNamesOnline({ ...job, glossary: stage === 'names' ? rows.map(termOf) : glossary }, send));
        if (rows && cast) {
            rows = foldNames(rows, cast.names, { chapter, dst }).rows;
            passages.forEach((passage, index) => (passage.speaker = cast.speakers[index]));
        }
        if (stage === 'translate') {
            const answers = await translateOnline({ ...job, glossary, speakers: cast?.speakers }, send);
            passages.forEach((passage, index) => setTranslation(passage, answers[index]));
        }
        context = job.texts;
        if (firstPages.length > 1) show(chapter + 1, firstPages.length);
    }
    reading.names = rows;
}
