import { wholeRegion } from '../../imaging';
import { type Box, centreOf, type Point } from '../../page';
import type { Picture } from '../../ports';
import { clamp } from '../numbers';

// A comic page is cut again and again along its longest panel border, which may slant.

const VIEW_WIDTH = 320;
const MAX_VIEW_HEIGHT = 8000;
const SAMPLES = 40;
/** A border is ink this many view pixels from the gutter's light. */
const REACH = 2;
const EDGE_CONTRAST = 70;
const LIGHT = 190;
/** The cost of a sample that is off a border: little where a balloon or margin may hide it, in full where artwork runs through. */
const MISS = { light: 0.45, dark: 1 };
const MAX_COST = 0.3;
const PERFECT_COST = 0.08;
/** A page is read row by row, so a border down it must be this much clearer than one across. */
const ROWS_FIRST = 0.1;
const MAX_SLANT = { across: 0.35, down: 0.45 };

/** Top left, top right, bottom right, bottom left. */
type Quad = [Point, Point, Point, Point];

interface Cut {
    from: Point;
    to: Point;
    cost: number;
}

interface View {
    width: number;
    height: number;
    /** RGBA, of which green stands for brightness. */
    data: Uint8Array;
}

const between = (a: Point, b: Point, share: number): Point => ({ x: a.x + (b.x - a.x) * share, y: a.y + (b.y - a.y) * share });
const sideOf = ({ from, to }: Pick<Cut, 'from' | 'to'>, { x, y }: Point): number => (to.x - from.x) * (y - from.y) - (to.y - from.y) * (x - from.x);

function costOf({ width, height, data }: View, from: Point, to: Point, offset: number, limit: number): number {
    let [costBefore, costAfter] = [0, 0];
    for (let sample = 0; sample < SAMPLES; sample++) {
        // Samples are taken in a scattered order, so that a line through artwork fails early.
        const share = (((sample * 17 + 20) % SAMPLES) + 0.5) / SAMPLES;
        const x = (from.x + (to.x - from.x) * share) | 0;
        const y = (from.y + (to.y - from.y) * share) | 0;
        if (x < REACH || y < REACH || x >= width - REACH || y >= height - REACH) {
            costBefore += MISS.light;
            costAfter += MISS.light;
            continue;
        }
        const at = 4 * (y * width + x) + 1;
        const here = data[at];
        const miss = here > LIGHT ? MISS.light : MISS.dark;
        const edge = here > LIGHT ? here - EDGE_CONTRAST : 0;
        if (data[at - offset] >= edge && data[at - REACH * offset] >= edge) costBefore += miss;
        if (data[at + offset] >= edge && data[at + REACH * offset] >= edge) costAfter += miss;
        if (costBefore > limit * SAMPLES && costAfter > limit * SAMPLES) return Infinity;
    }
    return Math.min(costBefore, costAfter) / SAMPLES;
}

/** The best border from the side `a`-`b` to the side `c`-`d` that has blocks on both sides. */
function bestCut(view: View, [a, b, c, d]: Quad, boxes: Box[], across: boolean, limit: number): Cut | null {
    const [axis, other] = across ? (['y', 'x'] as const) : (['x', 'y'] as const);
    const centres = boxes.map(centreOf);
    const steps = Math.ceil(Math.max(b[axis] - a[axis], d[axis] - c[axis]));
    const maxShift = Math.min(steps, MAX_SLANT[across ? 'across' : 'down'] * (c[other] - a[other]));
    const ends = (start: Point, end: Point): Point[] => Array.from({ length: steps }, (_, step) => between(start, end, step / steps));
    const [starts, stops] = [ends(a, b), ends(c, d)];
    const offset = across ? 4 * view.width : 4;
    let best: Cut | null = null;
    for (let shift = 0; shift <= maxShift && !(best && best.cost <= PERFECT_COST); shift = shift > 0 ? -shift : 2 - shift) {
        for (let step = Math.max(0, -shift); step < Math.min(steps, steps - shift); step++) {
            const [from, to] = [starts[step], stops[step + shift]];
            const cost = costOf(view, from, to, offset, best?.cost ?? limit);
            if (cost >= (best?.cost ?? limit)) continue;
            const before = centres.filter(centre => sideOf({ from, to }, centre) < 0).length;
            if (before > 0 && before < centres.length) best = { from, to, cost };
        }
    }
    return best;
}

function cutPanels<Item extends { box: Box }>(view: View, [topLeft, topRight, bottomRight, bottomLeft]: Quad, items: Item[], rightToLeft: boolean): Item[][] {
    if (items.length < 2) return [items];
    const boxes = items.map(item => item.box);
    const across = bestCut(view, [topLeft, bottomLeft, topRight, bottomRight], boxes, true, MAX_COST);
    const down = bestCut(view, [topLeft, topRight, bottomLeft, bottomRight], boxes, false, across ? across.cost - ROWS_FIRST : MAX_COST);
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
    return cutPanels(view, page, inView, rightToLeft).map(panel => panel.map(({ item }) => item));
}
