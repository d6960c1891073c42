import { Fault } from '@facing/contract';
import type { ByteSource } from '@facing/engine/ports';

import { decodeSavedText, MEGABYTE, readWhole } from '../bytes';
import { type Book, chaptersAtHeadings, type Passage } from '../flowing';
import { liftRuby, withoutTypistNotes } from './aozora';
import { findHeadings, isNamedHeading } from './headings';
import { findParagraphs } from './paragraphs';

const MAX_TEXT_BYTES = 32 * MEGABYTE;
const MAX_LINES = 500_000;
/** Longer than any novelist's paragraph: such a file has lost its line ends. */
const MAX_PARAGRAPH_LENGTH = 20_000;
const SENTENCES = /[^]{1,1500}(?:$|[.!?]\s|[。！？])|[^]{1,1500}\s|[^]{1,1500}/gu;
const CONTROLS = /[^\P{Cc}\t\n\r\f\u0085]/gu;
const UNREADABLE = /[\ue000-\uf8ff\ufffd]/g;
const BINARY_SHARE = 0.02;
const SAMPLED_CHARACTERS = 4_096;

export async function readTxt(source: ByteSource): Promise<Book> {
    const text = decodeSavedText(await readWhole(source, 'The text file', MAX_TEXT_BYTES));
    refuseBinary(text.slice(0, SAMPLED_CHARACTERS));
    refuseEndlessLines(text);
    const paragraphs = findParagraphs(withoutTypistNotes(text).replace(CONTROLS, ''), isNamedHeading).flatMap(cutIfEndless);
    const passages = paragraphs.map((line): Passage => ({ role: 'paragraph', ...liftRuby(line) }));
    const headings = findHeadings(passages.map(passage => passage.text));
    for (const index of headings) passages[index].role = 'heading';
    return { kind: 'txt', title: null, languageTag: null, passages, chapters: chaptersAtHeadings(passages, headings) };
}

function refuseBinary(sample: string): void {
    const strays = (sample.match(CONTROLS)?.length ?? 0) + (sample.match(UNREADABLE)?.length ?? 0);
    if (strays > Math.max(1, sample.length * BINARY_SHARE)) {
        throw new Fault(
            'FILE_UNSUPPORTED',
            'This is not a supported kind of file, or it is text in an unknown encoding, such as UTF-16 without a byte-order mark.',
        );
    }
}

function refuseEndlessLines(text: string): void {
    const lineEnd = /\r\n?|\n/g;
    for (let lines = 0; lineEnd.test(text); lines++) {
        if (lines > MAX_LINES) throw new Fault('FILE_TOO_LARGE', `The text has more than ${MAX_LINES} lines.`, { limit: MAX_LINES });
    }
}

function cutIfEndless(paragraph: string): string[] {
    if (paragraph.length <= MAX_PARAGRAPH_LENGTH) return [paragraph];
    return (paragraph.match(SENTENCES) ?? []).map(piece => piece.trim()).filter(Boolean);
}
