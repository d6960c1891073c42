import { Fault, type LanguageCode, LANGUAGES, type Script } from '@facing/contract';

import type { TextBlock } from '../page';
import type { Picture } from '../ports';
import type { Job } from './job';
import { splitPrice, unstackDishes, withoutPriceColumns } from './layout/menus';
import { layOutPage } from './layout/page';
import { joinRows, splitBridge, withoutIcon } from './layout/rows';
import { sightLines } from './lines/cores';
import { separateFurigana } from './lines/furigana';
import type { TextLine } from './lines/read-line';
import { LEGIBLE, type ReaderChoice, readPage } from './lines/read-page';
import { isInUnknownScript } from './lines/unknown-script';
import type { Detector } from './models/detector';
import { KANA } from './text/characters';
import { polishJapanese } from './text/japanese';

const SQUARE_SCRIPTS: Script[] = ['japanese', 'chinese', 'korean'];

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
    if (language === null && isInUnknownScript(lines)) throw new Fault('LANGUAGE_UNKNOWN', 'The picture has text that no installed language pack reads.');
    const legible = withoutPriceColumns(lines.filter(line => line.legibility >= LEGIBLE));
    const pieces = legible
        .flatMap(line => splitBridge(line, legible))
        .map(withoutIcon)
        .flatMap(splitPrice);
    const rows = joinRows(unstackDishes(pieces)).map(line => (isJapanese ? { ...line, text: polishJapanese(line.text) } : line));
    return layOutPage(picture, rows, isJapanese, job);
}
