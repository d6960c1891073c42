import { stat } from 'node:fs/promises';

import { Fault, fromMarked, hasLetters, isFault, type LanguageCode, toMarked } from '@facing/contract';
import type { GlossaryRow } from '@facing/contract/names';
import { type OpenDocument, openDocument, readPage } from '@facing/documents';
import { DETECTION_CHARS, languageOfDetection } from '@facing/engine/detection';
import type { PageContent, TranslatedBlock } from '@facing/engine/page';
import { fileSource } from '@facing/node-host/files';

import type { TranslateSettings } from './options';
import type { Workbench } from './workbench';

export interface Passage extends TranslatedBlock {
    speaker?: string;
}

export type Page = PageContent<Passage>;

/** A file on its way through the command. */
export interface Reading {
    file: string;
    opened: OpenDocument;
    /** Null when the file has no words, or when nothing hangs on a language that could not be told. */
    language: LanguageCode | null;
    /** Those read so far. */
    pages: Page[];
    names?: GlossaryRow[];
    /** Reads it once, however often it is asked for. */
    page(index: number): Promise<Page>;
    close(): Promise<void>;
}

export function markedText({ sourceText, spans = [] }: Passage): string {
    return toMarked({ text: sourceText, spans });
}

export function setTranslation(passage: Passage, answer: string | null): void {
    if (answer === null) return;
    const { text, spans } = fromMarked(answer, { text: passage.sourceText, spans: passage.spans ?? [] });
    Object.assign(passage, { translatedText: text, translatedSpans: spans });
}

/** Reads as much of the file as it takes to know its language. */
export async function detectLanguage(reading: Reading, { engine }: Workbench, isNeeded: boolean): Promise<LanguageCode | null> {
    let sample = '';
    for (let index = 0; index < reading.opened.summary.pageCount && sample.length < DETECTION_CHARS; index++) {
        for (const { sourceText } of (await reading.page(index)).blocks) if (hasLetters(sourceText)) sample += `${sourceText}\n`;
    }
    if (!sample) return null;
    try {
        return languageOfDetection(await engine.detect(sample));
    } catch (error) {
        if (isNeeded || !isFault(error)) throw error;
        return null;
    }
}

export async function startReading(file: string, { from, password }: TranslateSettings, { turns, host, recognize }: Workbench): Promise<Reading> {
    const entry = await stat(file).catch(() => null);
    if (!entry?.isFile()) throw new Fault('FILE_UNSUPPORTED', entry ? 'It is not a file.' : 'There is no such file.');
    const opened = await turns.together(async () => openDocument({ sources: [await fileSource(file)], password }, host));
    const reads: Promise<Page>[] = [];

    async function read(index: number): Promise<Page> {
        const content = await turns.together(() => readPage(opened, index, picture => recognize(picture, reading.language)));
        return (reading.pages[index] = { ...content, blocks: content.blocks.map(block => ({ ...block, translatedText: null })) });
    }

    const reading: Reading = {
        file,
        opened,
        language: from ?? null,
        pages: [],
        page: index => (reads[index] ??= read(index)),
        close: () => Promise.allSettled(reads).then(() => opened.close()),
    };
    return reading;
}
