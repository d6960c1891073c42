import { type Box, centreOf, growBox } from '../../page';
import type { Picture, Pixels } from '../../ports';
import { type Colour, colourDistance, distanceAt } from '../colours';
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

const [UNKNOWN, FREE, TAKEN] = [0, 1, 2];

/** The window around a block, and who has a claim to each of its pixels. */
interface Ground extends Pixels {
    claims: Uint8Array;
    background: Colour;
    tolerance: number;
}

function claim({ claims, width, height }: Ground, { x, y, w, h }: Box, state: number): void {
    const left = clamp(Math.floor(x), 0, width);
    const right = clamp(Math.ceil(x + w), 0, width);
    const bottom = Math.min(Math.ceil(y + h), height);
    for (let row = Math.max(Math.floor(y), 0); row < bottom; row++) claims.fill(state, row * width + left, row * width + right);
}

function isFree(ground: Ground, at: number): boolean {
    return ground.claims[at] === UNKNOWN ? distanceAt(ground, at, ground.background) < ground.tolerance : ground.claims[at] === FREE;
}

/** The free run through a pixel, within the ends of `limit`. */
function runThrough(ground: Ground, x: number, y: number, limit: Span): Span {
    let left = x;
    let right = x + 1;
    while (left > limit.left && isFree(ground, y * ground.width + left - 1)) left--;
    while (right < limit.right && isFree(ground, y * ground.width + right)) right++;
    return { y, left, right };
}

export async function surveyRoom(picture: Picture, { box, angle, em, background, ink, own, others, page }: RoomQuery): Promise<Room> {
    const area = growBox(box, Math.max(REACH * em, 0.6 * (box.h - box.w)), REACH * em);
    const scale = Math.min(PIXELS_PER_EM / em, MAX_WINDOW_SIDE / Math.sqrt(area.w * area.h));
    const [width, height] = [Math.ceil(area.w * scale), Math.ceil(area.h * scale)];
    const { data } = await picture.sample(regionFromFrame({ ...area, w: width / scale, h: height / scale }, angle), { width, height });
    const tolerance = Math.max(SAME_GROUND.least, SAME_GROUND.shareOfContrast * colourDistance(ink, background));
    const ground = { data, width, height, claims: new Uint8Array(width * height).fill(TAKEN), background, tolerance };
    const inWindow = ({ x, y, w, h }: Box): Box => ({ x: (x - area.x) * scale, y: (y - area.y) * scale, w: w * scale, h: h * scale });
    claim(ground, growBox(inWindow(page), -1), UNKNOWN);
    for (const other of others) claim(ground, inWindow(other), TAKEN);
    for (const line of own) claim(ground, inWindow(line), FREE);

    const middle = { x: Math.floor((centreOf(box).x - area.x) * scale), y: Math.floor((centreOf(box).y - area.y) * scale) };
    const besideText = (box.h / 2) * scale;
    const wholeRow = { y: middle.y, left: 0, right: width };
    const runs = [runThrough(ground, middle.x, middle.y, wholeRow)];
    for (const step of [1, -1]) {
        for (let y = middle.y + step; y >= 0 && y < height && isFree(ground, y * width + middle.x); y += step) {
            // A balloon narrows away from its text. Ground that widens there is the page's margin, or a neighbour.
            runs.push(runThrough(ground, middle.x, y, Math.abs(y - middle.y) < besideText ? wholeRow : runs[runs.length - 1]));
        }
        runs.reverse();
    }

    const level = runs.filter(({ y }) => y === middle.y || Math.abs(y - middle.y) < besideText);
    const widths = runs.map(({ left, right }) => right - left);
    const widthAt = (share: number): number => widths[Math.floor(share * (widths.length - 1))];
    return {
        rows: runs.map(({ y, left, right }) => ({ x: area.x + left / scale, y: area.y + y / scale, w: (right - left) / scale, h: 1 / scale })),
        enclosure: level.filter(({ left, right }) => left > 0 && right < width).length / level.length,
        roundness: 1 - Math.min(1, widthAt(0.04) / widthAt(0.5), widthAt(0.96) / widthAt(0.5)),
    };
}
