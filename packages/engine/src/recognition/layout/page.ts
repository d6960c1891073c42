import { type BlockRole, type Box, overlapY, type TextBlock, unionOf } from '../../page';
import type { Picture } from '../../ports';
import { boxInFrame } from '../frames';
import type { Job } from '../job';
import type { TextLine } from '../lines/read-line';
import { bestOf, quantile, sum } from '../numbers';
import { placementOf } from '../placement/placement';
import { type Survey, surveyPassage } from '../placement/survey';
import { countLetters } from '../text/characters';
import { ENDS_SENTENCE, isPrice } from '../text/passages';
import { menuOf } from './menus';
import { orderInPanel, orderOnPage } from './order';
import { groupByPanel } from './panels';
import { splitStack } from './passages';
import { stackLines } from './stacks';

const HEADING_SIZE = 1.3;
/** Past this many blocks to a page's height, a picture is no comic. */
const MAX_BALLOONS_A_PAGE = 50;
const PAGE_ASPECT = 1.5;
const COMIC_SHARE = 0.4;

const lengthOf = (passage: Survey): number => passage.text.length;
const shareOf = (passages: Survey[], test: (passage: Survey) => boolean): number => sum(passages.filter(test).map(lengthOf)) / sum(passages.map(lengthOf));

function looksLikeComic(picture: Picture, passages: Survey[]): boolean {
    const pages = Math.max(1, picture.height / picture.width / PAGE_ASPECT);
    const isSpoken = ({ vertical, setting, inBalloon, enclosed, lines, text }: Survey): boolean =>
        vertical ? setting === 'lettering' : (inBalloon && lines.length > 1) || (enclosed && ENDS_SENTENCE.test(text));
    return passages.length <= MAX_BALLOONS_A_PAGE * pages && shareOf(passages, isSpoken) >= COMIC_SHARE;
}

/** A scrap of artwork, an icon or part of a drawn sound effect, which the recognizer took for a letter or two. */
function isStray({ text, lines, enclosed, inBalloon, em }: Survey, isComic: boolean, bodyEm: number): boolean {
    const letters = countLetters(text);
    const isClear = lines.every(line => line.strokes.length > 0 && line.legibility > 0.9);
    if (!isComic)
        return (
            letters === 0 || (letters < 3 && lines[0].legibility < (/\p{Lo}{2}/u.test(text) ? 0.8 : isClear && (letters === 2 || isPrice(text)) ? 0.9 : 0.97))
        );
    if (!/\p{L}/u.test(text.replace(/[ー一二]/g, ''))) return !(enclosed && /[!?！？]|^…+$/.test(text) && em < 3 * bodyEm) && !(inBalloon && letters > 2);
    if (letters >= 4 || (inBalloon && em < 2 * bodyEm && (isClear || letters > 1))) return false;
    if (enclosed && /[!?！？…ー]$/.test(text) && lines.every(line => line.legibility > 0.85)) return false;
    return letters < 2 || lines.some(line => line.legibility < (enclosed && em < 1.5 * bodyEm ? 0.88 : 0.93));
}

async function inComicOrder(picture: Picture, passages: Survey[], rightToLeft: boolean): Promise<Survey[]> {
    // A shout in larger type is a block of its own, but is read with the rest of its balloon.
    const balloons = new Map<unknown, Survey[]>();
    for (const passage of passages) {
        const key = passage.vertical ? passage : passage.stack;
        balloons.set(key, [...(balloons.get(key) ?? []), passage]);
    }
    const items = [...balloons.values()].map(parts => ({ parts, box: unionOf(parts.map(part => boxInFrame(part.region, 0))) }));
    const panels = await groupByPanel(picture, items, rightToLeft);
    return panels.flatMap(panel => orderInPanel(panel, rightToLeft)).flatMap(item => item.parts);
}

/** In the frame of the page's tilt, so that a skewed or sideways page is read like any other. A price follows its dish. */
function inPageOrder(passages: Survey[]): Survey[] {
    const tilt = quantile(passages, 0.5, passage => passage.tilt, lengthOf);
    const items = passages.map(passage => ({
        passages: [passage],
        box: boxInFrame(passage.region, tilt),
        vertical: passage.vertical,
        running: passage.setting === 'running',
    }));
    const names = items.filter(item => !isPrice(item.passages[0].text));
    const loose = items
        .filter(item => !names.includes(item))
        .sort((a, b) => a.box.x - b.box.x)
        .filter(price => {
            const before = names.filter(({ box }) => box.x < price.box.x && overlapY(box, price.box) > 0.3 * price.box.h);
            if (before.length > 0) bestOf(before, ({ box }) => box.x + overlapY(box, price.box)).passages.push(...price.passages);
            return before.length === 0;
        });
    return orderOnPage([...names, ...loose]).flatMap(item => item.passages);
}

function roleOf(passage: Survey, isComic: boolean, bodyEm: number): BlockRole {
    if (isComic) return passage.inBalloon ? 'bubble' : 'caption';
    if (passage.em > HEADING_SIZE * bodyEm && passage.lines.length <= 3) return 'heading';
    if (passage.setting === 'lettering') return 'caption';
    return passage.vertical ? 'column' : 'paragraph';
}

function within(picture: Picture, { x, y, w, h }: Box): Box {
    const [left, top] = [Math.max(0, Math.floor(x)), Math.max(0, Math.floor(y))];
    return { x: left, y: top, w: Math.min(picture.width, Math.ceil(x + w)) - left, h: Math.min(picture.height, Math.ceil(y + h)) - top };
}

/** Groups a page's lines into blocks, in reading order, each with the place for its translation. */
export async function layOutPage(picture: Picture, lines: TextLine[], isJapanese: boolean, job: Job): Promise<TextBlock[]> {
    const menu = menuOf(lines);
    const passages = (await stackLines(picture, lines, job)).flatMap(stack => splitStack(stack, menu));
    const surveys = await job.each(passages, passage => surveyPassage(picture, passage, passages), 'placing');
    const isComic = menu === null && looksLikeComic(picture, surveys);
    const bodyEm = quantile(surveys, 0.5, passage => passage.em, lengthOf);
    const kept = surveys.filter(passage => !isStray(passage, isComic, bodyEm));
    await job.pause();
    const ordered = isComic ? await inComicOrder(picture, kept, isJapanese || shareOf(kept, passage => passage.vertical) > 0.5) : inPageOrder(kept);
    return ordered.map((passage, order) => {
        const readings = passage.lines.flatMap(line => line.readings);
        return {
            bbox: within(picture, unionOf(passage.lines.map(line => boxInFrame(line.region, 0)))),
            vertical: passage.vertical,
            role: roleOf(passage, isComic, bodyEm),
            order,
            sourceText: passage.text,
            placement: placementOf(passage, isComic),
            ...(readings.length > 0 ? { readings } : {}),
        };
    });
}
