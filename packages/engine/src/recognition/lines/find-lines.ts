import { type LanguageCode, LANGUAGES, type Script } from '@facing/contract';

import { wholeRegion } from '../../imaging';
import type { Picture } from '../../ports';
import type { Job } from '../job';
import type { Detector } from '../models/detector';
import type { Sighting } from './bend';
import { createSighter } from './cores';
import { runsInColumns } from './directions';
import { LEGIBLE, type PageLines, type ReaderChoice, readPage } from './read-page';
import { isInUnknownScript } from './unknown-script';

const SQUARE_SCRIPTS: Script[] = ['japanese', 'chinese', 'korean'];
const SWATCH = { width: 16, height: 16 };
const MAX_TINT = 24;

async function isBlackAndWhite(picture: Picture): Promise<boolean> {
    const { data } = await picture.sample(wholeRegion(picture), SWATCH);
    return data.every((red, at) => at % 4 > 0 || Math.abs(red - data[at + 1]) + Math.abs(red - data[at + 2]) < MAX_TINT);
}

/** Finds and reads a picture's lines; null when it has none. What may be manga gets a glance first, which is three times as quick. */
export async function findLines(
    picture: Picture,
    detector: Detector,
    choices: ReaderChoice[],
    language: LanguageCode | null,
    job: Job,
): Promise<PageLines | null> {
    const hasSquareScript = language && SQUARE_SCRIPTS.includes(LANGUAGES[language].script);
    const sightLines = createSighter(picture, detector, job);
    const read = async (seen: Sighting[]): Promise<PageLines | null> => (seen.length > 0 ? readPage(picture, seen, choices, hasSquareScript, job) : null);

    if (language === 'ja' || (language === null && (await isBlackAndWhite(picture)))) {
        const seen = await sightLines('glance');
        // A glance that sees nothing has already looked closer.
        if (seen.length === 0) return null;
        const page = language === 'ja' || runsInColumns(seen) ? await read(seen) : null;
        if (page?.lines.some(line => line.legibility >= LEGIBLE) && !isInUnknownScript(page.lines)) return page;
    }
    return read(await sightLines('full'));
}
