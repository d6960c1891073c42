import { Fault, type LanguageCode } from '@facing/contract';

import type { TextBlock } from '../page';
import type { Picture } from '../ports';
import type { Job } from './job';
import { splitPrice, unstackDishes, withoutPriceColumns } from './layout/menus';
import { layOutPage } from './layout/page';
import { joinRows, splitBridge, withoutIcon } from './layout/rows';
import { findLines } from './lines/find-lines';
import { separateFurigana } from './lines/furigana';
import type { TextLine } from './lines/read-line';
import { LEGIBLE, type ReaderChoice } from './lines/read-page';
import { isInUnknownScript } from './lines/unknown-script';
import type { Detector } from './models/detector';
import { KANA } from './text/characters';
import { polishJapanese } from './text/japanese';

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
    const page = await findLines(picture, detector, choices, language, job);
    if (!page) return [];
    const { lines: found, reader } = page;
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
