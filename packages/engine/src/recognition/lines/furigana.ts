import { type Box, centreOf, overlapX, overlapY, sharedArea, unionOf } from '../../page';
import type { Picture } from '../../ports';
import { boxInFrame, lineBox, mayBeNear, regionFromFrame } from '../frames';
import type { Job } from '../job';
import type { Reader } from '../models/reader';
import { bestOf } from '../numbers';
import { HAN } from '../text/characters';
import type { Lettering } from './ink';
import type { Stroke } from './ink-window';
import { CAREFUL, readLine, type TextLine, textOf } from './read-line';

/** Of the size of the text that it explains. */
const FURIGANA_SIZE = { least: 0.3, most: 0.68 };
const MAX_GAP = 0.45;
const ONLY_KANA = /^[\p{Script=Hiragana}\p{Script=Katakana}ー・\s]+$/u;

function standsOver(small: Box, base: Box): boolean {
    const isSmall = small.h >= FURIGANA_SIZE.least * base.h && small.h <= FURIGANA_SIZE.most * base.h;
    return (
        isSmall &&
        centreOf(small).y < base.y + 0.1 * base.h &&
        -overlapY(small, base) < MAX_GAP * base.h &&
        overlapX(small, base) > 0.5 * Math.min(small.w, base.w)
    );
}

/** Furigana that the detector passed over: rows of small ink beside the line, which no other line owns. */
function unseenFurigana(base: TextLine, lines: TextLine[]): Lettering[] {
    const { angle } = base.region;
    const box = lineBox(base.region, angle);
    const near = base.strokesAbove.filter(stroke => overlapX(stroke, box) > -0.6 * box.h && -overlapY(stroke, box) < 0.6 * box.h);
    if (near.length < 2) return [];
    const taken = lines.filter(line => line !== base && mayBeNear(base.region, line.region, base.em)).map(line => boxInFrame(line.region, angle));
    const rows: Stroke[][] = [];
    for (const stroke of near.filter(loose => !taken.some(other => sharedArea(other, loose) > 0)).sort((a, b) => a.x - b.x)) {
        const row = rows[rows.length - 1];
        if (row && -overlapX(unionOf(row), stroke) < 0.7 * box.h) row.push(stroke);
        else rows.push([stroke]);
    }
    return rows
        .filter(row => standsOver(unionOf(row), box))
        .map(row => ({ ...base, region: regionFromFrame(unionOf(row), angle), strokes: [], strokesAbove: [] }));
}

function attach(base: TextLine, furigana: TextLine): void {
    base.furigana.push(furigana.region);
    const span = lineBox(furigana.region, base.region.angle);
    const explained = base.glyphs.filter(({ char, at }) => HAN.test(char) && at > span.x - 0.35 * base.em && at < span.x + span.w + 0.35 * base.em);
    if (explained.length > 0 && ONLY_KANA.test(furigana.text)) base.readings.push({ base: textOf(explained), reading: furigana.text.replace(/\s/g, '') });
}

/** Moves furigana out of the lines and onto the text that it explains. */
export async function separateFurigana(picture: Picture, reader: Reader, lines: TextLine[], job: Job): Promise<TextLine[]> {
    const bases = lines.filter(line => HAN.test(line.text) && line.legibility > 0.8);
    const kept = lines.filter(line => {
        if (line.legibility > 0.9 && !ONLY_KANA.test(line.text) && line.text.length > 1) return true;
        const under = bases.filter(
            base =>
                mayBeNear(base.region, line.region, base.em) && standsOver(boxInFrame(line.region, base.region.angle), lineBox(base.region, base.region.angle)),
        );
        if (under.length === 0) return true;
        attach(
            bestOf(under, base => base.em),
            line,
        );
        return false;
    });
    const unseen = bases.flatMap(base => unseenFurigana(base, lines).map(lettering => ({ base, lettering })));
    await job.each(unseen, async ({ base, lettering }) => {
        const line = await readLine(picture, reader, lettering, lettering.region, CAREFUL);
        if (line.text) attach(base, line);
    });
    return kept;
}
