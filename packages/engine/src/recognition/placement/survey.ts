import { wholeRegion } from '../../imaging';
import { type Box, centreOf, growBox, overlapX, overlapY, unionOf } from '../../page';
import type { Picture, Region } from '../../ports';
import { medianColour } from '../colours';
import { boxInFrame, mayBeNear } from '../frames';
import type { Passage } from '../layout/passages';
import { piecesOf } from '../lines/bend';
import type { Colours } from '../lines/ink-window';
import { angleBetween } from '../numbers';
import { type Room, surveyRoom } from './room';

/** A smaller tilt is the detector's noise, and level text is sharper. */
const LEAST_TILT = { row: 1.5, column: 5 };
/** In ems, beyond one pixel. */
const COVER_MARGIN = 0.1;
const NEIGHBOURHOOD = 10;

/** A passage with what lies around it. */
export interface Survey extends Passage, Colours {
    /** How far its letters are turned from upright. */
    tilt: number;
    /** Its box in the frame of that tilt, as are the room's rows. */
    upright: Box;
    covers: Region[];
    room: Room;
    /** An outline, or the edge of its plain ground, runs around it. */
    enclosed: boolean;
    /** It is enclosed, and set in the middle of a rounded shape. */
    inBalloon: boolean;
}

function tiltOf({ region: { angle }, vertical }: Passage): number {
    const tilt = angleBetween(vertical ? 90 : 0, angle);
    return Math.abs(tilt) < LEAST_TILT[vertical ? 'column' : 'row'] ? 0 : tilt;
}

function coversOf({ lines, em }: Passage): Region[] {
    const margin = 2 * (1 + COVER_MARGIN * em);
    return lines
        .flatMap(line => [...piecesOf(line.region, line.bend), ...line.furigana])
        .map(region => ({ ...region, width: region.width + margin, height: region.height + margin }));
}

/** A neighbour keeps half of the gap between it and `box`. */
function withItsShare(neighbour: Box, box: Box): Box {
    const [gapX, gapY] = [-overlapX(neighbour, box), -overlapY(neighbour, box)];
    return gapX > gapY ? growBox(neighbour, Math.max(0, gapX / 2), 0) : growBox(neighbour, 0, Math.max(0, gapY / 2));
}

export async function surveyPassage(picture: Picture, passage: Passage, all: Passage[]): Promise<Survey> {
    const { em, lines, vertical, setting } = passage;
    const tilt = tiltOf(passage);
    const covers = coversOf(passage);
    const upright = unionOf(lines.map(line => boxInFrame(line.region, tilt)));
    const colours = { background: medianColour(lines.map(line => line.background)), ink: medianColour(lines.map(line => line.ink)) };
    const neighbours = all
        .filter(other => other !== passage && mayBeNear(other.region, passage.region, NEIGHBOURHOOD * em))
        .map(other => boxInFrame(other.region, tilt));
    const spreadsBothWays = vertical || passage.centred;
    const room = await surveyRoom(picture, {
        ...colours,
        box: upright,
        angle: tilt,
        em,
        page: boxInFrame(wholeRegion(picture), tilt),
        own: covers.map(cover => boxInFrame(cover, tilt)),
        others: neighbours.map(other => (spreadsBothWays ? withItsShare(other, upright) : growBox(other, 0.3 * em, 0))),
    });
    const enclosed = setting === 'lettering' && room.enclosure >= 0.5 && lines.some(line => line.strokes.length > 0);
    const level = room.rows.find(row => row.y + row.h > centreOf(upright).y) ?? upright;
    const isInMiddle = spreadsBothWays || Math.abs(centreOf(level).x - centreOf(upright).x) < em;
    return { ...passage, ...colours, tilt, upright, covers, room, enclosed, inBalloon: enclosed && isInMiddle && room.roundness > 0.2 };
}
