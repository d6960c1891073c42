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
    page(index: number): Promise<Page>;
}

export function markedText({ sourceText, spans = [] }: Passage): string {
    return toMarked({ text: sourceText, spans });
}

export function setTranslation(passage: Passage, answer: string | null): void {
    if (answer === null) return;
    const { text, spans } = fromMarked(answer, { text: passage.sourceText, spans: passage.spans ?? [] });
    Object.assign(passage, { translatedText: text, translatedSpans: spans });
}

async function detect(reading: Reading, { engine }: Workbench, isNeeded: boolean): Promise<LanguageCode | null> {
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

/** Opens the file, and reads as much of it as it takes to know its language. */
export async function startReading(file: string, { from, password, stage }: TranslateSettings, workbench: Workbench): Promise<Reading> {
    const entry = await stat(file).catch(() => null);
    if (!entry?.isFile()) throw new Fault('FILE_UNSUPPORTED', entry ? 'It is not a file.' : 'There is no such file.');
    const opened = await workbench.inTurn(async () => openDocument({ sources: [await fileSource(file)], password }, workbench.host));
    const reading: Reading = {
        file,
        opened,
        language: from ?? null,
        pages: [],
        async page(index) {
            if (index < reading.pages.length) return reading.pages[index];
            const content = await workbench.inTurn(() => readPage(opened, index, picture => workbench.recognize(picture, reading.language)));
            return (reading.pages[index] = { ...content, blocks: content.blocks.map(block => ({ ...block, translatedText: null })) });
        },
    };
    try {
        reading.language ??= await detect(reading, workbench, stage !== 'recognize');
        return reading;
    } catch (error) {
        await opened.close();
        throw error;
    }
}
