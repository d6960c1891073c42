import { Fault, type LanguageCode } from '@facing/contract';

import type { TextBlock } from '../page';
import type { Picture } from '../ports';
import type { Job } from './job';
import { trace } from './knob';
import { layOutPage } from './layout/page';
import { sightLines } from './lines/cores';
import { slenderness } from './lines/directions';
import { separateFurigana } from './lines/furigana';
import type { TextLine } from './lines/read-line';
import { LEGIBLE, type ReaderChoice, readPage } from './lines/read-page';
import { joinRows, splitPrice } from './lines/rows';
import type { Detector } from './models/detector';
import { sum } from './numbers';
import { KANA } from './text/characters';
import { polishJapanese } from './text/japanese';

/** With this share of its print unread, a page is in a script that no recognizer at hand knows. */
const FOREIGN_SHARE = 0.3;

function isInForeignScript(lines: TextLine[]): boolean {
    // Short shapes and lettering on artwork are often sound effects, icons or no text at all.
    const print = lines.filter(line => slenderness(line.region) >= (line.strokes.length > 0 ? 1.8 : 4));
    const lengthOf = (some: TextLine[]): number => sum(some.map(line => slenderness(line.region)));
    const unread = lengthOf(print.filter(line => line.legibility < LEGIBLE));
    trace('foreign', unread.toFixed(0), (unread / lengthOf(print)).toFixed(2));
    return unread >= 5 && unread >= FOREIGN_SHARE * lengthOf(print);
}

function looksJapanese(lines: TextLine[]): boolean {
    const chars = lines.flatMap(line => [...line.text]);
    return chars.filter(char => KANA.test(char)).length > 0.15 * chars.length;
}

export async function recognizePage(
    picture: Picture,
    detector: Detector,
    choices: ReaderChoice[],
    language: LanguageCode | null,
    job: Job,
): Promise<TextBlock[]> {
    const sightings = await sightLines(picture, detector, job);
    if (sightings.length === 0) return [];
    const { lines: found, reader } = await readPage(picture, sightings, choices, job);
    const isJapanese = language ? language === 'ja' : looksJapanese(found);
    const lines = isJapanese ? await separateFurigana(picture, reader, found, job) : found;
    if (language === null && isInForeignScript(lines)) throw new Fault('LANGUAGE_UNKNOWN', 'The picture has text that no installed language pack reads.');
    const legible = lines.filter(line => line.legibility >= LEGIBLE).flatMap(splitPrice);
    const rows = joinRows(legible).map(line => (isJapanese ? { ...line, text: polishJapanese(line.text) } : line));
    return layOutPage(picture, rows, isJapanese, job);
}
