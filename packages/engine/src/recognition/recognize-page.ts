import { Fault, type LanguageCode, LANGUAGES, type Script } from '@facing/contract';

import type { TextBlock } from '../page';
import type { Picture } from '../ports';
import type { Job } from './job';
import { trace } from './knob';
import { splitPrice, unstackDishes } from './layout/menus';
import { layOutPage } from './layout/page';
import { joinRows, splitBridge, withoutIcon } from './layout/rows';
import { sightLines } from './lines/cores';
import { slenderness } from './lines/directions';
import { separateFurigana } from './lines/furigana';
import type { TextLine } from './lines/read-line';
import { LEGIBLE, type ReaderChoice, readPage } from './lines/read-page';
import type { Detector } from './models/detector';
import { sum } from './numbers';
import { KANA } from './text/characters';
import { polishJapanese } from './text/japanese';

const SQUARE_SCRIPTS: Script[] = ['japanese', 'chinese', 'korean'];
/** The share of a page's print that shows an unknown script: read badly, or clean and yet read as nothing. */
const FOREIGN_SHARE = { illegible: 0.45, blank: 0.1 };
/** In characters. */
const LEAST_FOREIGN_LENGTH = 5;

function isInForeignScript(lines: TextLine[]): boolean {
    // Short shapes and lettering on artwork are often sound effects, icons or no text at all.
    const print = lines.filter(line => slenderness(line.region) >= (line.strokes.length >= 3 ? 1.7 : 4));
    const lengthOf = (some: TextLine[]): number => sum(some.map(line => slenderness(line.region)));
    const illegible = lengthOf(print.filter(line => line.legibility < LEGIBLE));
    const blank = lengthOf(
        print.filter(line => line.legibility < 0.3 && line.strokes.length >= slenderness(line.region) && line.text.length < 0.5 * slenderness(line.region)),
    );
    trace('foreign', illegible.toFixed(0), (illegible / lengthOf(print)).toFixed(2), blank.toFixed(0), (blank / lengthOf(print)).toFixed(2));
    const isMuch = (length: number, share: number): boolean => length >= Math.max(LEAST_FOREIGN_LENGTH, share * lengthOf(print));
    return isMuch(illegible, FOREIGN_SHARE.illegible) || isMuch(blank, FOREIGN_SHARE.blank);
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
    const sightings = await sightLines(picture, detector, language, job);
    if (sightings.length === 0) return [];
    const { lines: found, reader } = await readPage(picture, sightings, choices, language !== null && SQUARE_SCRIPTS.includes(LANGUAGES[language].script), job);
    const isJapanese = language ? language === 'ja' : looksJapanese(found);
    const lines = isJapanese ? await separateFurigana(picture, reader, found, job) : found;
    if (language === null && isInForeignScript(lines)) throw new Fault('LANGUAGE_UNKNOWN', 'The picture has text that no installed language pack reads.');
    const legible = lines.filter(line => line.legibility >= LEGIBLE);
    const pieces = legible
        .flatMap(line => splitBridge(line, legible))
        .map(withoutIcon)
        .flatMap(splitPrice);
    const rows = joinRows(unstackDishes(pieces)).map(line => (isJapanese ? { ...line, text: polishJapanese(line.text) } : line));
    return layOutPage(picture, rows, isJapanese, job);
}
