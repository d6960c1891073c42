import type { Picture, Region } from '../../ports';
import { boxInFrame, mayBeNear, redirect } from '../frames';
import type { Job } from '../job';
import type { Reader } from '../models/reader';
import { bestOf, quantile, sum } from '../numbers';
import { type Sighting, straightened } from './bend';
import { directLines, slenderness } from './directions';
import { measureInk } from './ink';
import { isLoneSpeech, sightLoneColumns } from './lone-columns';
import { CAREFUL, QUICK, readLine, type StripShape, type TextLine } from './read-line';
import { withoutRepeats } from './repeats';
import { mayStandUpright, withUprightLetters } from './upright';

const CERTAIN = 0.95;
const SURE = 0.9;
const PLAUSIBLE = 0.8;
export const LEGIBLE = 0.7;
const HOPELESS = 0.4;
const ARTWORK_SIZE = 3;
/** In thicknesses. In a longer column, the other letters tell the recognizer which way a doubtful one lies. */
const LONGEST_UPRIGHT = 8;
/** How many of the longest lines decide which recognizer reads the page, and which way up it is. */
const SAMPLE_LINES = 6;
/** A later choice must read this much better than an earlier one. */
const CLEAR_LEAD = 0.04;

/** Opens a recognizer; they are tried in order, and only while none reads well. */
export type ReaderChoice = () => Promise<Reader>;

export interface PageLines {
    lines: TextLine[];
    reader: Reader;
}

interface Attempt {
    reader: Reader;
    /** 180 for a page that is upside down. */
    turn: number;
    lines: Map<Region, TextLine>;
    score: number;
}

const weightOf = (line: TextLine): number => slenderness(line.region);

/** Every line of the page, legible or not. `hasSquareScript` is null for an unknown language. */
export async function readPage(
    picture: Picture,
    sightings: Sighting[],
    choices: ReaderChoice[],
    hasSquareScript: boolean | null,
    job: Job,
): Promise<PageLines> {
    // Longest first, so that the threads finish together.
    const seen = directLines(sightings).sort((a, b) => slenderness(b) - slenderness(a));

    async function read(reader: Reader, region: Sighting, turn: number, shape?: StripShape): Promise<TextLine> {
        const turned = redirect(region, turn);
        const others = seen.filter(other => other !== region && mayBeNear(region, other, 6 * region.height)).map(other => boxInFrame(other, turned.angle));
        const bend = turn === 0 ? region.bend : region.bend?.map(({ x, y }) => ({ x: -x, y: -y })).reverse();
        const view = bend ? straightened(picture, bend) : picture;
        const lettering = await measureInk(view, turned, others);
        const readAs = async (strip: StripShape): Promise<TextLine> => ({ ...(await readLine(view, reader, lettering, turned, strip)), bend });
        if (shape) return readAs(shape);
        if (turned.angle <= 45 || hasSquareScript === false) return readAs(hasSquareScript ? QUICK.squareRow : QUICK.alphabetic);
        const column = await readAs(QUICK.column);
        // It may be a line of an alphabet on a page that lies sideways.
        const isSettled = hasSquareScript || slenderness(region) < 3 || (column.vertical && column.legibility >= LEGIBLE);
        return isSettled ? column : readAs(QUICK.alphabetic);
    }

    async function attempt(reader: Reader, turn: number): Promise<Attempt> {
        const sample = seen.slice(0, SAMPLE_LINES);
        const lines = await job.each(sample, region => read(reader, region, turn));
        const score = sum(lines.map(line => line.legibility * weightOf(line))) / sum(lines.map(weightOf));
        return { reader, turn, score, lines: new Map(sample.map((region, index) => [region, lines[index]])) };
    }

    async function chooseAttempt(): Promise<Attempt> {
        let best: Attempt | undefined;
        for (const turn of [0, 180]) {
            for (const choice of choices) {
                const next = await attempt(await choice(), turn);
                if (!best || next.score > best.score + CLEAR_LEAD * (turn ? 4 : 1)) best = next;
                const lines = [...best.lines.values()];
                const isUpright = lines.some(line => line.legibility > 0.97 && line.text.length > 3);
                if (best.score >= CERTAIN || (isUpright && choice === choices[choices.length - 1])) return best;
            }
        }
        return best as Attempt;
    }

    const { reader, turn, lines: sampled } = await chooseAttempt();

    const usualThickness = quantile(seen, 0.5, region => region.height, slenderness);

    async function readWell(region: Region): Promise<TextLine> {
        const tries = [sampled.get(region) ?? (await read(reader, region, turn))];
        const isDoubtful = (bar: number): boolean => tries.every(line => line.legibility < bar);
        const [shape, runsDown] = [slenderness(region), region.angle > 45];
        // Something huge and illegible among ordinary lines is artwork, and not worth another try.
        const isArtwork = isDoubtful(LEGIBLE) && (region.height > ARTWORK_SIZE * usualThickness || (tries[0].strokes.length === 0 && shape < 2.5));
        if (isArtwork) return tries[0];
        if (isDoubtful(CERTAIN) && runsDown && shape < LONGEST_UPRIGHT && turn === 0 && mayStandUpright(tries[0])) {
            const upright = await readLine(withUprightLetters(picture, tries[0]), reader, tries[0], redirect(region, turn), QUICK.upright);
            if (upright.vertical && upright.legibility > Math.max(PLAUSIBLE, tries[0].legibility + CLEAR_LEAD)) tries.push(upright);
        }
        if (isDoubtful(SURE) && (!isDoubtful(HOPELESS) || shape > 5)) tries.push(await read(reader, region, turn, CAREFUL));
        if (isDoubtful(LEGIBLE) && shape < 2.2) tries.push(await read(reader, region, runsDown ? turn - 90 : turn + 90));
        if (isDoubtful(LEGIBLE) && shape > 3 && runsDown) tries.push(await read(reader, region, turn + 180));
        return bestOf(tries, line => line.legibility - (line.region.angle === tries[0].region.angle ? 0 : 0.2));
    }

    const lines = await job.each(seen, readWell, 'reading');
    const legible = lines.filter(line => line.legibility >= LEGIBLE);
    const isSetInColumns = turn === 0 && 2 * legible.filter(line => line.vertical).length > legible.length;
    const lone = isSetInColumns ? await job.each(await sightLoneColumns(picture, legible), readWell) : [];
    return { lines: withoutRepeats([...lines, ...lone.filter(isLoneSpeech)]), reader };
}
