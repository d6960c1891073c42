import { hasLetters } from '@facing/contract';

import { type BlockRole, type Box, overlapY, type TextBlock, unionOf } from '../../page';
import type { Picture } from '../../ports';
import { boxInFrame } from '../frames';
import type { Job } from '../job';
import { trace } from '../knob';
import type { TextLine } from '../lines/read-line';
import { bestOf, quantile, sum } from '../numbers';
import { placePassage, regionOf, type Setting, tiltOf } from '../placement/placement';
import { isPrice, joinLines } from '../text/passages';
import { orderInPanel, orderOnPage } from './order';
import { groupByPanel } from './panels';
import { type Passage, pricedLines, splitStack } from './passages';
import { stackLines } from './stacks';

const HEADING_SIZE = 1.3;
/** Past this many blocks a picture is no comic page, and is not searched for panels. */
const MAX_BALLOONS_A_PAGE = 60;

type Draft = Passage & Setting & { text: string };

const lengthOf = (draft: Draft): number => draft.text.length;
const shareOf = (drafts: Draft[], test: (draft: Draft) => boolean): number => sum(drafts.filter(test).map(lengthOf)) / sum(drafts.map(lengthOf));

async function inComicOrder(picture: Picture, drafts: Draft[], rightToLeft: boolean): Promise<Draft[]> {
    const items = drafts.map(draft => ({ draft, box: boxInFrame(regionOf(draft), 0), running: false }));
    const panels = await groupByPanel(
        picture,
        items.map(item => item.box),
        rightToLeft,
    );
    return panels
        .flatMap(panel =>
            orderInPanel(
                panel.map(index => items[index]),
                rightToLeft,
            ),
        )
        .map(item => item.draft);
}

/** In the frame of the page's main direction, so that a skewed, sideways or vertical page is read like any other. A price follows its dish. */
function inPageOrder(drafts: Draft[]): Draft[] {
    const angle = quantile(drafts, 0.5, draft => draft.angle, lengthOf);
    const items = drafts.map(draft => ({ drafts: [draft], box: boxInFrame(regionOf(draft), angle), running: draft.setting === 'running' }));
    const names = items.filter(item => !isPrice(item.drafts[0].text));
    const loose = items
        .filter(item => !names.includes(item))
        .sort((a, b) => a.box.x - b.box.x)
        .filter(price => {
            const before = names.filter(({ box }) => box.x < price.box.x && overlapY(box, price.box) > 0.3 * price.box.h);
            if (before.length > 0) bestOf(before, ({ box }) => box.x + box.w).drafts.push(...price.drafts);
            return before.length === 0;
        });
    return orderOnPage([...names, ...loose]).flatMap(item => item.drafts);
}

function roleOf(draft: Draft, isComic: boolean, bodyEm: number): BlockRole {
    if (isComic) return draft.enclosure ?? 'caption';
    if (draft.em > HEADING_SIZE * bodyEm && draft.lines.length <= 3) return 'heading';
    if (draft.setting === 'lettering') return 'caption';
    return draft.vertical ? 'column' : 'paragraph';
}

function within(picture: Picture, { x, y, w, h }: Box): Box {
    const [left, top] = [Math.max(0, Math.floor(x)), Math.max(0, Math.floor(y))];
    return { x: left, y: top, w: Math.min(picture.width, Math.ceil(x + w)) - left, h: Math.min(picture.height, Math.ceil(y + h)) - top };
}

/** Groups a page's lines into blocks, in reading order, each with the place for its translation. */
export async function layOutPage(picture: Picture, lines: TextLine[], isJapanese: boolean, job: Job): Promise<TextBlock[]> {
    const priced = pricedLines(lines);
    const passages = (await stackLines(picture, lines, job)).flatMap(stack => splitStack(stack, priced));
    const place = async (passage: Passage): Promise<Draft> => ({
        ...passage,
        ...(await placePassage(
            picture,
            passage,
            passages.filter(other => other !== passage),
        )),
        text: joinLines(passage.lines.map(line => line.text)),
    });
    const placed = await job.each(passages, place, 'placing');
    const pages = Math.max(1, picture.height / picture.width / 1.5);
    const isComic =
        priced.size === 0 &&
        placed.length <= MAX_BALLOONS_A_PAGE * pages &&
        shareOf(placed, draft => draft.enclosure === 'bubble' || (draft.vertical && draft.setting === 'lettering')) >= 0.4;
    const isVertical = shareOf(placed, draft => draft.vertical) > 0.5;
    const isStray = (draft: Draft): boolean => {
        trace(
            'block',
            draft.text,
            draft.enclosure,
            draft.setting,
            draft.centred,
            tiltOf(draft).toFixed(0),
            draft.em.toFixed(0),
            draft.lines.map(line => line.legibility.toFixed(2) + '/' + line.strokes.length).join(),
        );
        const onArt = draft.lines.every(line => line.strokes.length === 0);
        const letters = draft.text.replace(/[^\p{L}\p{N}]/gu, '').length;
        const doubt = Math.min(...draft.lines.map(line => line.legibility));
        if (isComic && draft.enclosure === null) return !hasLetters(draft.text) || letters < 2 || (letters < 4 && (onArt || doubt < 0.9));
        return letters === 0 ? draft.enclosure !== 'bubble' : letters === 1 && (onArt || doubt < 0.9) && draft.enclosure !== 'bubble';
    };
    const drafts = placed.filter(draft => !isStray(draft));
    await job.pause();
    const ordered = isComic ? await inComicOrder(picture, drafts, isVertical || isJapanese) : inPageOrder(drafts);
    const bodyEm = quantile(drafts, 0.5, draft => draft.em, lengthOf);
    return ordered.map((draft, order) => {
        const readings = draft.lines.flatMap(line => line.readings);
        const bbox = within(picture, unionOf(draft.lines.map(line => boxInFrame(line.region, 0))));
        return {
            bbox,
            vertical: draft.vertical,
            role: roleOf(draft, isComic, bodyEm),
            order,
            sourceText: draft.text,
            placement: draft.placement,
            ...(readings.length > 0 ? { readings } : {}),
        };
    });
}
