import { regionCorners } from '../../imaging';
import { type BlockRole, type Box, centreOf, growBox, overlapX, overlapY, type Placement, sharedArea, turnPoint, unionOf } from '../../page';
import type { Picture, Region } from '../../ports';
import { hexOf, medianColour } from '../colours';
import { boxInFrame, regionFromFrame } from '../frames';
import type { Passage } from '../layout/passages';
import { angleBetween } from '../numbers';
import { bestBoxIn, type Room, surveyRoom } from './room';

/** A smaller tilt is the detector's noise, and level text is sharper. */
const LEAST_TILT = 1.5;
/** In ems. */
const COVER_MARGIN = 0.1;
const OUTLINE_CLEARANCE = 0.2;
const BALLOON_SLABS = 24;

export interface Setting {
    placement: Placement;
    enclosure: Extract<BlockRole, 'bubble' | 'caption'> | null;
}

/** How far the passage's letters are turned from upright. */
export function tiltOf({ angle, vertical }: Passage): number {
    const tilt = angleBetween(vertical ? 90 : 0, angle);
    return Math.abs(tilt) < (vertical ? 4 : 1) * LEAST_TILT ? 0 : tilt;
}

export const regionOf = (passage: Passage): Region => regionFromFrame(passage.box, passage.angle);

function coversOf({ lines, em }: Passage): Region[] {
    const margin = 2 * (1 + COVER_MARGIN * em);
    return lines.flatMap(line => [line.region, ...line.furigana]).map(region => ({ ...region, width: region.width + margin, height: region.height + margin }));
}

/** A neighbour keeps half of the gap between it and `box`. */
function withItsShare(neighbour: Box, box: Box): Box {
    const [gapX, gapY] = [-overlapX(neighbour, box), -overlapY(neighbour, box)];
    return gapX > gapY ? growBox(neighbour, Math.max(0, gapX / 2), 0) : growBox(neighbour, 0, Math.max(0, gapY / 2));
}

function slabsOf(rows: Box[], frame: Box, em: number): Box[] {
    const each = Math.ceil(rows.length / BALLOON_SLABS);
    // Where an outline is broken a row runs out into the page, so none may reach far past the frame.
    const bounds = growBox(frame, 0.25 * frame.w + 0.5 * em, 0.3 * frame.h + 0.5 * em);
    return Array.from({ length: Math.ceil(rows.length / each) }, (_, index) => {
        const slab = rows.slice(index * each, (index + 1) * each);
        const x = Math.max(bounds.x, ...slab.map(row => row.x));
        return { ...unionOf(slab), x, w: Math.min(bounds.x + bounds.w, ...slab.map(row => row.x + row.w)) - x };
    }).filter(slab => slab.w > 0 && overlapY(slab, bounds) > 0);
}

/** The largest box of a balloon that keeps the translation about where the source was. */
function balloonFrame({ rows }: Room, box: Box, em: number): Box {
    const centre = centreOf(box);
    const balanced = (free: Box): Box => {
        const [left, right, above, below] = [centre.x - free.x, free.x + free.w - centre.x, centre.y - free.y, free.y + free.h - centre.y];
        const [halfWidth, halfHeight] = [Math.min(left, right) + 1.2 * em, Math.min(above, below) + 1.2 * em];
        const [x, y] = [centre.x - Math.min(left, halfWidth), centre.y - Math.min(above, halfHeight)];
        return { x, y, w: centre.x + Math.min(right, halfWidth) - x, h: centre.y + Math.min(below, halfHeight) - y };
    };
    // Width counts for more than height, because words must fit across.
    const frame = balanced(bestBoxIn(rows, centre.y, free => balanced(free).w ** 1.3 * balanced(free).h));
    return frame.w * frame.h < 0.7 * box.w * box.h ? box : growBox(frame, -OUTLINE_CLEARANCE * em * 0.5);
}

/** A label's own box, lengthened into the free ground beside it, since its translation is often longer. */
function labelFrame({ rows }: Room, box: Box, em: number, centred: boolean): Box {
    const beside = rows.filter(row => overlapY(row, box) > 0.5 * row.h);
    const left = Math.max(0, box.x - Math.max(...beside.map(row => row.x)) - OUTLINE_CLEARANCE * em);
    const right = Math.max(0, Math.min(...beside.map(row => row.x + row.w)) - box.x - box.w - OUTLINE_CLEARANCE * em);
    const spare = (edge: number): number => Math.min(0.15 * em, Math.max(0, edge));
    const last = rows[rows.length - 1];
    const tall = growBox(box, 0, Math.min(spare(box.y - rows[0].y), spare(last.y + last.h - box.y - box.h)));
    if (beside.length === 0) return tall;
    return centred ? growBox(tall, Math.min(left, right), 0) : { ...tall, w: tall.w + right };
}

function enclosureOf(passage: Passage, room: Room, box: Box): Setting['enclosure'] {
    if (passage.setting === 'running' || room.enclosure < 0.6 || !room.capped || passage.lines.every(line => line.strokes.length === 0)) return null;
    const level = room.rows.filter(row => overlapY(row, box) > 0);
    const offCentre = Math.abs(centreOf(level[level.length >> 1] ?? box).x - centreOf(box).x);
    if (!passage.vertical && !passage.centred && (passage.lines.length > 1 || offCentre > passage.em)) return null;
    return room.roundness > 0.15 ? 'bubble' : 'caption';
}

/** Where and how the passage's translation is to be set. `neighbours` are the page's other passages. */
export async function placePassage(picture: Picture, passage: Passage, neighbours: Passage[]): Promise<Setting> {
    const { em, lines, vertical } = passage;
    const angle = tiltOf(passage);
    const covers = coversOf(passage);
    const box = unionOf(lines.map(line => boxInFrame(line.region, angle)));
    const colours = { background: medianColour(lines.map(line => line.background)), ink: medianColour(lines.map(line => line.ink)) };
    const near = growBox(box, 12 * em + box.h);
    const others = neighbours.map(other => boxInFrame(regionOf(other), angle)).filter(other => sharedArea(other, near) > 0);
    const page = boxInFrame({ centre: { x: picture.width / 2, y: picture.height / 2 }, width: picture.width, height: picture.height, angle: 0 }, angle);
    const query = { ...colours, box, angle, em, page, own: covers.map(cover => boxInFrame(cover, angle)) };
    const isLettered = vertical ? passage.setting === 'lettering' : passage.centred;
    const room = await surveyRoom(picture, { ...query, others: others.map(other => (isLettered ? withItsShare(other, box) : growBox(other, 0.3 * em, 0))) });
    const enclosure = enclosureOf(passage, room, box);
    const centred = enclosure !== null || isLettered;
    const isWrapped = passage.setting === 'running' && (lines.length > 1 || vertical);
    const frame = isWrapped
        ? growBox(box, 0, 0.1 * em)
        : enclosure
          ? balloonFrame(room, box, em)
          : vertical
            ? balloonFrame(clipRoom(room, growBox(box, 1.5 * em, 0.3 * em)), box, em)
            : labelFrame(room, box, em, centred);
    const centre = turnPoint(centreOf(frame), angle);
    const placement: Placement = {
        frames: [{ ...frame, x: centre.x - frame.w / 2, y: centre.y - frame.h / 2 }],
        ...(enclosure === 'bubble' && angle === 0 && frame !== box ? { balloon: slabsOf(room.rows, frame, em) } : {}),
        covers: covers.map(regionCorners),
        angle,
        fontSize: em,
        align: centred ? 'center' : 'start',
        background: hexOf(colours.background),
        ink: hexOf(colours.ink),
    };
    return { placement, enclosure };
}

function clipRoom(room: Room, bounds: Box): Room {
    const rows = room.rows.filter(row => overlapY(row, bounds) > 0).map(row => ({ ...row, x: Math.max(row.x, bounds.x), w: overlapX(row, bounds) }));
    return { ...room, rows };
}
