import { regionCorners } from '../../imaging';
import { type Box, centreOf, growBox, overlapX, overlapY, type Placement, turnPoint, unionOf } from '../../page';
import { hexOf } from '../colours';
import { clamp } from '../numbers';
import { bestBoxIn, roominess } from './best-box';
import type { Survey } from './survey';

// In ems.
const OUTLINE_CLEARANCE = 0.15;
/** How much further a frame may reach on one side of the source text than on the other. */
const MAX_LOPSIDEDNESS = 1.2;
const BALLOON_SLABS = 24;

function clipRows(rows: Box[], bounds: Box): Box[] {
    return rows
        .filter(row => overlapY(row, bounds) > 0 && overlapX(row, bounds) > 0)
        .map(row => ({ ...row, x: Math.max(row.x, bounds.x), w: overlapX(row, bounds) }));
}

/** The largest box in the rows, or the source's own where they leave less than that. */
function roomiestFrame(rows: Box[], { upright, em }: Survey): Box {
    const frame = bestBoxIn(rows, centreOf(upright), MAX_LOPSIDEDNESS * em);
    return roominess(frame.w, frame.h) < roominess(upright.w, upright.h) ? upright : growBox(frame, -OUTLINE_CLEARANCE * em);
}

function slabsOf(survey: Survey, frame: Box): Box[] {
    // Where an outline is broken a row runs out into the page, so none may reach far past the frame.
    const rows = clipRows(survey.room.rows, growBox(frame, 0.2 * frame.w + 0.5 * survey.em, 0.25 * frame.h + 0.5 * survey.em));
    const each = Math.ceil(rows.length / BALLOON_SLABS);
    return Array.from({ length: Math.ceil(rows.length / each) }, (_, index) => {
        const slab = rows.slice(index * each, (index + 1) * each);
        const x = Math.max(...slab.map(row => row.x));
        return { ...unionOf(slab), x, w: Math.min(...slab.map(row => row.x + row.w)) - x };
    });
}

/** A label's own box, lengthened into the free ground beside it, since its translation is often longer. */
function labelFrame({ room: { rows }, upright, em }: Survey, centred: boolean): Box {
    const beside = rows.filter(row => overlapY(row, upright) > 0.5 * row.h);
    if (beside.length === 0) return upright;
    const left = Math.max(0, upright.x - Math.max(...beside.map(row => row.x)) - 2 * OUTLINE_CLEARANCE * em);
    const right = Math.max(0, Math.min(...beside.map(row => row.x + row.w)) - upright.x - upright.w - 2 * OUTLINE_CLEARANCE * em);
    const whole = unionOf(rows);
    const tall = growBox(upright, 0, clamp(Math.min(upright.y - whole.y, whole.y + whole.h - upright.y - upright.h), 0, 0.15 * em));
    return centred ? growBox(tall, Math.min(left, right), 0) : { ...tall, w: tall.w + right };
}

function frameOf(survey: Survey, fillsShape: boolean, centred: boolean): Box {
    const { upright, em, vertical, room } = survey;
    if (survey.setting === 'running' && (survey.lines.length > 1 || vertical)) return growBox(upright, 0, 0.1 * em);
    if (fillsShape) return roomiestFrame(room.rows, survey);
    return vertical ? roomiestFrame(clipRows(room.rows, growBox(upright, 1.5 * em, 0.3 * em)), survey) : labelFrame(survey, centred);
}

/** Where and how the passage's translation is to be set. */
export function placementOf(survey: Survey, isComic: boolean): Placement {
    const fillsShape = survey.enclosed && (isComic || survey.vertical || (survey.inBalloon && survey.centred));
    const centred = fillsShape || (survey.setting === 'lettering' && (isComic || survey.vertical)) || survey.centred;
    const frame = frameOf(survey, fillsShape, centred);
    const centre = turnPoint(centreOf(frame), survey.tilt);
    const hasShape = fillsShape && survey.inBalloon && survey.tilt === 0 && frame !== survey.upright;
    return {
        frames: [{ ...frame, x: centre.x - frame.w / 2, y: centre.y - frame.h / 2 }],
        ...(hasShape ? { balloon: slabsOf(survey, frame) } : {}),
        covers: survey.covers.map(regionCorners),
        angle: survey.tilt,
        fontSize: survey.em,
        align: centred ? 'center' : 'start',
        background: hexOf(survey.background),
        ink: hexOf(survey.ink),
    };
}
