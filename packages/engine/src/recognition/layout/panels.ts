import { wholeRegion } from '../../imaging';
import { type Box, centreOf, type Point } from '../../page';
import type { Picture, Pixels } from '../../ports';
import { clamp } from '../numbers';
import { type Border, findBorder, type Segment } from './borders';

// A comic page is cut again and again along its longest panel border, which may slant.

const VIEW_WIDTH = 320;
const MAX_VIEW_HEIGHT = 8000;
const MAX_COST = 0.3;
/** A page is read row by row, so a border down it must be this much clearer than one across. */
const ROWS_FIRST = 0.1;

/** A picture of about this shape holds two pages, if a border runs down it this near to its middle. */
const SPREAD = { aspect: { least: 1.2, most: 1.7 }, offCentre: 0.07 };

/** Top left, top right, bottom right, bottom left. */
type Quad = [Point, Point, Point, Point];

const sideOf = ({ from, to }: Segment, { x, y }: Point): number => (to.x - from.x) * (y - from.y) - (to.y - from.y) * (x - from.x);

const isSpread = ({ width, height }: Pixels): boolean => width > SPREAD.aspect.least * height && width < SPREAD.aspect.most * height;

function cutPanels<Item extends { box: Box }>(
    view: Pixels,
    [topLeft, topRight, bottomRight, bottomLeft]: Quad,
    items: Item[],
    rightToLeft: boolean,
    mayFold = false,
): Item[][] {
    if (items.length < 2) return [items];
    const parts = (border: Segment): boolean => new Set(items.map(item => sideOf(border, centreOf(item.box)) < 0)).size === 2;
    const isFold = (border: Segment): boolean => parts(border) && [border.from, border.to].every(({ x }) => Math.abs(x / view.width - 0.5) < SPREAD.offCentre);
    const search = (across: boolean, maxCost: number, from: Point, to: Point, isWanted = parts): Border | null =>
        findBorder(view, {
            across,
            maxCost,
            isWanted,
            sides: [
                { from: topLeft, to },
                { from, to: bottomRight },
            ],
        });
    const fold = mayFold ? search(false, MAX_COST, bottomLeft, topRight, isFold) : null;
    const across = fold ? null : search(true, MAX_COST, topRight, bottomLeft);
    const down = fold ?? (across && across.cost <= ROWS_FIRST ? null : search(false, across ? across.cost - ROWS_FIRST : MAX_COST, bottomLeft, topRight));
    const cut = down ?? across;
    if (!cut) return [items];
    const part = (quad: Quad, isLeftOfCut: boolean): Item[][] =>
        cutPanels(
            view,
            quad,
            items.filter(item => sideOf(cut, centreOf(item.box)) < 0 === isLeftOfCut),
            rightToLeft,
        );
    if (!down) return [...part([topLeft, topRight, cut.to, cut.from], true), ...part([cut.from, cut.to, bottomRight, bottomLeft], false)];
    const [left, right] = [part([topLeft, cut.from, cut.to, bottomLeft], false), part([cut.from, topRight, bottomRight, cut.to], true)];
    return rightToLeft ? [...right, ...left] : [...left, ...right];
}

/** The items, panel by panel in reading order. */
export async function groupByPanel<Item extends { box: Box }>(picture: Picture, items: Item[], rightToLeft: boolean): Promise<Item[][]> {
    if (items.length < 2) return [items];
    const scale = Math.min(VIEW_WIDTH / Math.min(picture.width, picture.height), MAX_VIEW_HEIGHT / Math.max(picture.width, picture.height));
    const [width, height] = [picture.width, picture.height].map(side => clamp(Math.round(side * scale), 1, MAX_VIEW_HEIGHT));
    const view = await picture.sample(wholeRegion(picture), { width, height });
    const inView = items.map(item => ({ item, box: { x: item.box.x * scale, y: item.box.y * scale, w: item.box.w * scale, h: item.box.h * scale } }));
    const page: Quad = [
        { x: 0, y: 0 },
        { x: width, y: 0 },
        { x: width, y: height },
        { x: 0, y: height },
    ];
    return cutPanels(view, page, inView, rightToLeft, rightToLeft && isSpread(view)).map(panel => panel.map(({ item }) => item));
}
