import { type Box, centreOf, growBox } from '../../page';
import type { Picture } from '../../ports';
import { type Colour, colourDistance } from '../colours';
import { regionFromFrame } from '../frames';
import { clamp } from '../numbers';

const PIXELS_PER_EM = 8;
const MAX_WINDOW_SIDE = 220;
/** How far around a block its room is looked for, in ems. */
const REACH = 5;
const SAME_GROUND = { least: 36, shareOfContrast: 0.14 };

/** The plain ground around a block, in the block's upright frame. */
export interface Room {
    /** The free run through the block's middle, row by row from the top. */
    rows: Box[];
    /** The share of the rows beside the text that end at something on both sides. */
    enclosure: number;
    /** How much its width changes towards its ends, from 0 for a box to 1. */
    roundness: number;
}

export interface RoomQuery {
    /** The block's box, in the frame of `angle`. */
    box: Box;
    angle: number;
    em: number;
    background: Colour;
    ink: Colour;
    /** The block's own lettering, which counts as free, and other blocks' room, which does not. */
    own: Box[];
    others: Box[];
    page: Box;
}

interface Span {
    y: number;
    left: number;
    right: number;
}

export async function surveyRoom(picture: Picture, { box, angle, em, background, ink, own, others, page }: RoomQuery): Promise<Room> {
    const area = growBox(box, Math.max(REACH * em, 0.6 * (box.h - box.w)), REACH * em);
    const scale = Math.min(PIXELS_PER_EM / em, MAX_WINDOW_SIDE / Math.sqrt(area.w * area.h));
    const [width, height] = [Math.ceil(area.w * scale), Math.ceil(area.h * scale)];
    const { data } = await picture.sample(regionFromFrame({ ...area, w: width / scale, h: height / scale }, angle), { width, height });
    const [UNKNOWN, FREE, TAKEN] = [0, 1, 2];
    const claims = new Uint8Array(width * height).fill(TAKEN);
    const claim = ({ x, y, w, h }: Box, state: number): void => {
        const [left, right] = [Math.floor((x - area.x) * scale), Math.ceil((x + w - area.x) * scale)].map(edge => clamp(edge, 0, width));
        const [top, bottom] = [Math.floor((y - area.y) * scale), Math.ceil((y + h - area.y) * scale)].map(edge => clamp(edge, 0, height));
        for (let row = top; row < bottom; row++) claims.fill(state, row * width + left, row * width + right);
    };
    claim(growBox(page, -1 / scale), UNKNOWN);
    for (const other of others) claim(other, TAKEN);
    for (const line of own) claim(line, FREE);
    const tolerance = Math.max(SAME_GROUND.least, SAME_GROUND.shareOfContrast * colourDistance(ink, background));
    const [red, green, blue] = background;
    const isFree = (at: number): boolean =>
        claims[at] === UNKNOWN
            ? Math.abs(data[4 * at] - red) + Math.abs(data[4 * at + 1] - green) + Math.abs(data[4 * at + 2] - blue) < tolerance
            : claims[at] === FREE;

    const middle = { x: Math.floor((centreOf(box).x - area.x) * scale), y: Math.floor((centreOf(box).y - area.y) * scale) };
    const isBesideText = (y: number): boolean => Math.abs(y - middle.y) < (box.h / 2) * scale;
    const runAt = (y: number, inner?: Span): Span | null => {
        if (y < 0 || y >= height || (inner && !isFree(y * width + middle.x))) return null;
        // A balloon narrows away from its text. Ground that widens there is the page's margin, or a neighbour.
        const limit = inner && !isBesideText(y) ? inner : { left: 0, right: width };
        let [left, right] = [middle.x, middle.x + 1];
        while (left > limit.left && isFree(y * width + left - 1)) left--;
        while (right < limit.right && isFree(y * width + right)) right++;
        return { y, left, right };
    };
    const runs: Span[] = [];
    for (let run = runAt(middle.y); run; run = runAt(run.y - 1, run)) runs.unshift(run);
    for (let run = runAt(middle.y + 1, runs[runs.length - 1]); run; run = runAt(run.y + 1, run)) runs.push(run);

    const level = runs.filter(({ y }) => y === middle.y || isBesideText(y));
    const widths = runs.map(({ left, right }) => right - left);
    const widthAt = (share: number): number => widths[Math.floor(share * (widths.length - 1))];
    return {
        rows: runs.map(({ y, left, right }) => ({ x: area.x + left / scale, y: area.y + y / scale, w: (right - left) / scale, h: 1 / scale })),
        enclosure: level.filter(({ left, right }) => left > 0 && right < width).length / level.length,
        roundness: 1 - Math.min(1, widthAt(0.04) / widthAt(0.5), widthAt(0.96) / widthAt(0.5)),
    };
}

/** The box within the rows that scores best, among those that hold the row at `y`. */
export function bestBoxIn(rows: Box[], y: number, score: (box: Box) => number): Box {
    const middle = Math.max(
        0,
        rows.findIndex(row => row.y + row.h > y),
    );
    const step = Math.ceil(rows.length / 28);
    const narrowing = (side: Box[]): { left: number; right: number; row: Box }[] => {
        let [left, right] = [-Infinity, Infinity];
        const limits = side.map(row => ({ left: (left = Math.max(left, row.x)), right: (right = Math.min(right, row.x + row.w)), row }));
        return limits.filter((_, index) => (limits.length - 1 - index) % step === 0);
    };
    let best = { box: rows[middle], score: -Infinity };
    const bottoms = narrowing(rows.slice(middle));
    for (const top of narrowing(rows.slice(0, middle + 1).reverse())) {
        for (const bottom of bottoms) {
            const x = Math.max(top.left, bottom.left);
            const box = { x, y: top.row.y, w: Math.min(top.right, bottom.right) - x, h: bottom.row.y + bottom.row.h - top.row.y };
            const value = score(box);
            if (value > best.score) best = { box, score: value };
        }
    }
    return best.box;
}
