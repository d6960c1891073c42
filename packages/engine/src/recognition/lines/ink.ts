import { type Box, centreOf, growBox, overlapX, overlapY, sharedArea, unionOf } from '../../page';
import type { Picture, Region } from '../../ports';
import { colourDistance } from '../colours';
import { lineBox, regionFromFrame } from '../frames';
import { quantile, sum } from '../numbers';
import { type Colours, coloursOf, inkBlobs, inkWithin, type Stroke, strokeOf } from './ink-window';

// The window in which a line is examined, in thicknesses of the line as the detector saw it.
const PIXELS_PER_THICKNESS = 28;
const WINDOW = { above: 0.65, below: 0.3, ends: 2 };
const MAX_WINDOW_WIDTH = 2400;
const MAX_WIDENINGS = 2;
const MIN_CONTRAST = 60;
/** More ink than this share from outside means that the line lies on artwork. */
const MAX_FOREIGN_INK = 0.2;
const MAX_GLYPH_GAP = 0.7;

/** A line measured by its ink, which is exact where the detector's outline is rough. */
export interface Lettering extends Colours {
    /** In the direction of reading, tight around the ink. */
    region: Region;
    /** In the line's frame, from its start. None when the ink could not be told from what lies behind it. */
    strokes: Stroke[];
    /** Loose ink just above the line, where furigana stands. */
    strokesAbove: Stroke[];
}

const areaOf = (strokes: Stroke[]): number => sum(strokes.map(stroke => stroke.area));

/** The band that most of the ink fills. It leaves out a stray stroke, and furigana that the detector took in. */
function bodyOf(strokes: Stroke[]): Box {
    const whole = unionOf(strokes);
    const [top, bottom] = [
        quantile(
            strokes,
            0.15,
            ({ y }) => y,
            ({ area }) => area,
        ),
        quantile(
            strokes,
            0.85,
            ({ y, h }) => y + h,
            ({ area }) => area,
        ),
    ];
    const tops = strokes.map(({ y }) => y).filter(y => y > whole.y + 0.22 * whole.h && y < whole.y + 0.45 * whole.h);
    const underFurigana = tops.find(y => {
        const above = strokes.filter(stroke => stroke.y < y);
        const isSmallPrint = above.length >= 3 && above.every(stroke => stroke.y + stroke.h <= y && stroke.w < 0.5 * whole.h);
        return isSmallPrint && areaOf(above) < 0.3 * areaOf(strokes) && strokes.some(stroke => stroke.h > 0.75 * (whole.y + whole.h - y));
    });
    const y = Math.max(top, underFurigana ?? top);
    return { ...whole, y, h: bottom - y };
}

/** The strokes of the line. It is followed past the detector's ends, which often leave out dots, dashes and marks. */
function gatherLine(loose: Stroke[], seen: Box, isColumn: boolean, isTaken: (stroke: Stroke) => boolean): Stroke[] {
    const inside = loose.filter(
        stroke => overlapX(stroke, seen) >= 0.5 * Math.min(stroke.w, seen.w) && overlapY(stroke, growBox(seen, 0, -0.06 * seen.h)) >= 0.6 * stroke.h,
    );
    if (inside.length === 0) return [];
    const inked = bodyOf(inside);
    const body = growBox(inked, 0, Math.max(0, 0.55 * seen.h - inked.h) / 2);
    const inBand = loose.filter(stroke => overlapY(stroke, growBox(body, 0, 0.1 * body.h)) >= 0.55 * stroke.h);
    const own = inBand.filter(stroke => overlapX(stroke, seen) >= 0.5 * Math.min(stroke.w, seen.w));
    if (own.length === 0) return [];
    let reach = unionOf(own);
    const beyond = inBand.filter(stroke => !own.includes(stroke) && stroke.area >= 3 && stroke.h < 1.3 * body.h);
    for (const stroke of beyond.sort((a, b) => overlapX(b, reach) - overlapX(a, reach))) {
        if (-overlapX(stroke, reach) > MAX_GLYPH_GAP * Math.max(body.h, isColumn ? 0 : 0.8 * seen.h)) continue;
        // The detector often sees a long dash and its marks as a line of their own. Letters stay with the line that they were seen in.
        const isMark = stroke.h < 0.3 * body.h || (stroke.h < 0.5 * body.h && stroke.w > 1.25 * stroke.h);
        if (isTaken(stroke) && !(isColumn && isMark)) continue;
        own.push(stroke);
        reach = unionOf([reach, stroke]);
    }
    return own;
}

/** Measures a line that the detector saw at `seen`. Ink inside `others`, which are boxes in this line's frame, is left to them. */
export async function measureInk(picture: Picture, seen: Region, others: Box[], widenings = 0): Promise<Lettering> {
    const line = lineBox(seen, seen.angle);
    const ends = WINDOW.ends * (1 + 2 * widenings) * line.h;
    const area = { x: line.x - ends, y: line.y - WINDOW.above * line.h, w: line.w + 2 * ends, h: line.h * (1 + WINDOW.above + WINDOW.below) };
    const scale = Math.min(PIXELS_PER_THICKNESS / line.h, MAX_WINDOW_WIDTH / area.w);
    const size = { width: Math.ceil(area.w * scale), height: Math.ceil(area.h * scale) + 1 };
    const window = await picture.sample(regionFromFrame({ ...area, w: size.width / scale, h: size.height / scale }, seen.angle), size);
    const inWindow = { x: (line.x - area.x) * scale, y: (line.y - area.y) * scale, w: line.w * scale, h: line.h * scale };
    const inFrame = ({ x, y, w, h, ...stroke }: Stroke): Stroke => ({
        ...stroke,
        x: area.x + x / scale,
        y: area.y + y / scale,
        w: w / scale,
        h: h / scale,
        area: stroke.area / scale ** 2,
    });

    const colours = coloursOf(window, inWindow);
    const unmeasured = { ...colours, region: { ...seen, height: seen.height * 0.9 }, strokes: [], strokesAbove: [] };
    if (colourDistance(colours.ink, colours.background) < MIN_CONTRAST) return unmeasured;

    const loose: Stroke[] = [];
    let foreignInk = 0;
    for (const blob of inkBlobs(window, colours)) {
        const stroke = strokeOf(blob);
        const isCut = stroke.y === 0 || stroke.y + stroke.h === size.height || stroke.h > 1.35 * inWindow.h;
        const isDash = stroke.h < 0.25 * inWindow.h && Math.abs(centreOf(stroke).y - centreOf(inWindow).y) < 0.2 * inWindow.h;
        const runsOut = stroke.x === 0 || stroke.x + stroke.w === size.width;
        // A long flat stroke off the middle is an underline, or an edge of the balloon.
        if (isCut || (!isDash && (runsOut || (stroke.w > 2.5 * inWindow.h && stroke.area < 0.15 * stroke.w * inWindow.h))))
            foreignInk += inkWithin(blob, growBox(inWindow, -0.22 * inWindow.h));
        else if (stroke.area > 1) loose.push(stroke);
    }
    const own = gatherLine(loose, inWindow, seen.angle > 45, stroke =>
        others.some(other => sharedArea(other, { ...centreOf(inFrame(stroke)), w: 1, h: 1 }) > 0),
    );
    if (foreignInk >= MAX_FOREIGN_INK * areaOf(own)) return unmeasured;
    const tight = unionOf(own);
    const mayGoOn = Math.min(tight.x, size.width - tight.x - tight.w) < inWindow.h;
    if (mayGoOn && widenings < MAX_WIDENINGS) return measureInk(picture, seen, others, widenings + 1);
    const strokes = own.map(inFrame).sort((a, b) => a.x - b.x);
    const strokesAbove = loose.filter(stroke => centreOf(stroke).y < tight.y && !own.includes(stroke)).map(inFrame);
    return { ...colours, region: regionFromFrame(unionOf(strokes), seen.angle), strokes, strokesAbove };
}
