import { type Box, centreOf, growBox, overlapX, overlapY, sharedArea, unionOf } from '../../page';
import type { Picture, Pixels, Region } from '../../ports';
import { type Colour, colourAt, distanceAt, medianColour } from '../colours';
import { lineBox, regionFromFrame } from '../frames';
import { knob } from '../knob';
import { quantile, sum } from '../numbers';
import { blobArea, blobBox, findBlobs, type Run } from './blobs';

// The window in which a line is examined, in thicknesses of the line as the detector saw it.
const PIXELS_PER_THICKNESS = knob('ppt', 26);
const WINDOW = { above: 0.65, below: 0.3, ends: 3 };
const MAX_WINDOW_WIDTH = 2400;
const INK_THRESHOLD = knob('inkT', 0.42);
const MIN_CONTRAST = 60;
/** More ink than this share from outside means that the line lies on artwork. */
const MAX_FOREIGN_INK = 0.2;
const MAX_GLYPH_GAP = knob('ggap', 0.6);

/** A connected patch of ink, in the frame of its line. */
export interface Stroke extends Box {
    area: number;
    /** Its middle is hollow. */
    isRing: boolean;
}

/** A line measured by its ink, which is exact where the detector's outline is rough. */
export interface Lettering {
    /** In the direction of reading, tight around the ink. */
    region: Region;
    background: Colour;
    ink: Colour;
    /** None when the ink could not be told from what lies behind it. */
    strokes: Stroke[];
    /** Loose ink just above the line, where furigana stands. */
    strokesAbove: Stroke[];
}

function coloursOf(window: Pixels, line: Box): Pick<Lettering, 'background' | 'ink'> {
    const [rim, body]: number[][] = [[], []];
    const step = Math.max(1, Math.round(line.w / 60));
    for (let x = Math.round(line.x); x < line.x + line.w; x += step) {
        for (const share of [0, 0.08, 0.92, 1]) rim.push(Math.round(line.y + share * line.h) * window.width + x);
        for (const share of [0.3, 0.4, 0.5, 0.6, 0.7]) body.push(Math.round(line.y + share * line.h) * window.width + x);
    }
    const background = medianColour(rim.map(index => colourAt(window, index)));
    const far = quantile(body, 0.92, index => distanceAt(window, index, background));
    return { background, ink: medianColour(body.filter(index => distanceAt(window, index, background) >= far).map(index => colourAt(window, index))) };
}

/** The patches that are nearer to the ink's colour than to the background's. */
function inkBlobs({ data, width, height }: Pixels, background: Colour, ink: Colour): Run[][] {
    const [red, green, blue] = ink.map((channel, index) => channel - background[index]);
    const threshold = red * background[0] + green * background[1] + blue * background[2] + INK_THRESHOLD * (red * red + green * green + blue * blue);
    const mask = new Uint8Array(width * height);
    for (let index = 0, at = 0; index < mask.length; index++, at += 4)
        if (red * data[at] + green * data[at + 1] + blue * data[at + 2] > threshold) mask[index] = 1;
    return findBlobs({ mask, width, height });
}

function isHollow(blob: Run[], box: Box): boolean {
    return blob.filter(({ y }) => y === Math.floor(box.y + box.h / 2)).length === 2;
}

function inkWithin(blobs: Run[][], box: Box): number {
    return sum(
        blobs.flat().map(({ y, start, end }) => (y >= box.y && y < box.y + box.h ? Math.max(0, Math.min(end, box.x + box.w) - Math.max(start, box.x)) : 0)),
    );
}

/** Follows the line past the detector's ends, which often leave out dots, dashes and marks. */
function gatherLine(loose: Stroke[], seen: Box, isTaken: (stroke: Stroke) => boolean): Stroke[] {
    const spine = growBox(seen, -0.2 * seen.h, -0.3 * seen.h);
    const onSpine = loose.filter(stroke => sharedArea(stroke, spine) > 0);
    if (onSpine.length === 0) return [];
    const body = unionOf([...onSpine, growBox(seen, -0.2 * seen.h)]);
    const inBand = loose.filter(stroke => overlapY(stroke, growBox(body, 0, 0.1 * seen.h)) >= 0.6 * stroke.h);
    const own = new Set([...onSpine, ...inBand.filter(stroke => overlapX(stroke, seen) >= 0.5 * stroke.w)]);
    const extent = unionOf([...own]);
    const beyond = inBand.filter(stroke => !own.has(stroke) && stroke.area >= 4 && !isTaken(stroke)).sort((a, b) => overlapX(b, extent) - overlapX(a, extent));
    let reach = extent;
    for (const stroke of beyond) {
        if (-overlapX(stroke, reach) > MAX_GLYPH_GAP * body.h) continue;
        own.add(stroke);
        reach = unionOf([reach, stroke]);
    }
    return [...own];
}

/** Measures a line that the detector saw at `seen`. Ink inside `others`, which are boxes in this line's frame, is left to them. */
export async function measureInk(picture: Picture, seen: Region, others: Box[]): Promise<Lettering> {
    const line = lineBox(seen, seen.angle);
    const area = {
        x: line.x - WINDOW.ends * line.h,
        y: line.y - WINDOW.above * line.h,
        w: line.w + 2 * WINDOW.ends * line.h,
        h: line.h * (1 + WINDOW.above + WINDOW.below),
    };
    const scale = Math.min(PIXELS_PER_THICKNESS / line.h, MAX_WINDOW_WIDTH / area.w);
    const size = { width: Math.ceil(area.w * scale), height: Math.ceil(area.h * scale) + 1 };
    const window = await picture.sample(regionFromFrame({ ...area, w: size.width / scale, h: size.height / scale }, seen.angle), size);
    const inWindow = { x: (line.x - area.x) * scale, y: (line.y - area.y) * scale, w: line.w * scale, h: line.h * scale };
    const inFrame = (stroke: Stroke): Stroke => ({
        ...stroke,
        x: area.x + stroke.x / scale,
        y: area.y + stroke.y / scale,
        w: stroke.w / scale,
        h: stroke.h / scale,
        area: stroke.area / scale ** 2,
    });
    const isTaken = (stroke: Stroke): boolean => others.some(other => sharedArea(other, { ...centreOf(inFrame(stroke)), w: 1, h: 1 }) > 0);

    const colours = coloursOf(window, inWindow);
    const unmeasured = { ...colours, region: { ...seen, width: seen.width - 0.15 * seen.height, height: seen.height * 0.9 }, strokes: [], strokesAbove: [] };
    if (sum(colours.ink.map((channel, index) => Math.abs(channel - colours.background[index]))) < MIN_CONTRAST) return unmeasured;

    const [loose, foreign]: [Stroke[], Run[][]] = [[], []];
    for (const blob of inkBlobs(window, colours.background, colours.ink)) {
        const box = blobBox(blob);
        const isCut = box.y === 0 || box.y + box.h === size.height || box.h > 1.35 * inWindow.h;
        const runsOut = box.x === 0 || box.x + box.w === size.width;
        const isDash = box.h < 0.25 * inWindow.h && Math.abs(centreOf(box).y - centreOf(inWindow).y) < 0.15 * inWindow.h;
        if (isCut || (runsOut && !isDash)) foreign.push(blob);
        else if (box.w * box.h > 1) loose.push({ ...box, area: blobArea(blob), isRing: isHollow(blob, box) });
    }
    const own = gatherLine(loose, inWindow, isTaken);
    if (inkWithin(foreign, growBox(inWindow, -0.22 * inWindow.h)) >= MAX_FOREIGN_INK * sum(own.map(stroke => stroke.area))) return unmeasured;
    const tight = unionOf(own);
    const above = loose.filter(stroke => centreOf(stroke).y < tight.y && !own.includes(stroke));
    const strokes = own.map(inFrame).sort((a, b) => a.x - b.x);
    return { ...colours, region: regionFromFrame(unionOf(strokes), seen.angle), strokes, strokesAbove: above.map(inFrame) };
}
