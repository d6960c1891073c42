import { centreOf, overlapX, overlapY } from '../../page';
import type { Picture } from '../../ports';
import { colourDistance, distanceAt } from '../colours';
import { lineBox, mayBeNear, regionFromFrame } from '../frames';
import type { Job } from '../job';
import type { TextLine } from '../lines/read-line';
import { angleBetween, clamp } from '../numbers';
import { SQUARE_LETTER } from '../text/characters';

/** From the middle of one line to the middle of the next, in ems. */
const MAX_PITCH = { vertical: 2.05, square: 2.05, alphabetic: 1.85 };
const MAX_SIZE_RATIO = 1.45;
const MAX_TURN = 12;
const OTHER_BACKGROUND = 150;

interface Link {
    upper: TextLine;
    lower: TextLine;
    cost: number;
    /** Close columns that start level belong together, whatever artwork shows between them. */
    isSure: boolean;
}

function linkOf(upper: TextLine, lower: TextLine): Link | null {
    if (Math.abs(angleBetween(upper.region.angle, lower.region.angle)) > MAX_TURN) return null;
    const { angle } = (upper.region.width > lower.region.width ? upper : lower).region;
    const [a, b] = [lineBox(upper.region, angle), lineBox(lower.region, angle)];
    const [small, large] = [Math.min(upper.em, lower.em), Math.max(upper.em, lower.em)];
    const hasWords = [upper, lower].every(line => /\p{L}.*\p{L}/u.test(line.text));
    const pitch = (centreOf(b).y - centreOf(a).y) / (hasWords ? (small + large) / 2 : large);
    const maxPitch = upper.vertical || lower.vertical ? MAX_PITCH.vertical : SQUARE_LETTER.test(upper.text) ? MAX_PITCH.square : MAX_PITCH.alphabetic;
    const shared = overlapX(a, b) / Math.min(a.w, b.w);
    if (pitch < 0.55 || pitch > maxPitch || shared < 0.3 || large > small * MAX_SIZE_RATIO * (hasWords ? 1 : 1.3)) return null;
    const isSure = upper.vertical && lower.vertical && pitch < 1.6 && Math.abs(a.x - b.x) < 0.3 * small && large < 1.25 * small;
    if (!isSure && colourDistance(upper.background, lower.background) > OTHER_BACKGROUND && upper.strokes.length > 0 && lower.strokes.length > 0) return null;
    return { upper, lower, isSure, cost: pitch - shared + Math.min(Math.abs(a.x - b.x), Math.abs(centreOf(a).x - centreOf(b).x)) / large / 4 };
}

/** Whether an outline or a rule runs between two lines, along nearly all that they share. */
async function isRuledOff(picture: Picture, { upper, lower }: Link): Promise<boolean> {
    const { angle } = upper.region;
    const [a, b] = [lineBox(upper.region, angle), lineBox(lower.region, angle)];
    const margin = 0.08 * upper.em;
    const gap = { x: Math.max(a.x, b.x), y: a.y + a.h + margin, w: overlapX(a, b), h: -overlapY(a, b) - 2 * margin };
    if (gap.h < 0.3 * upper.em || gap.w < 1 || lower.furigana.length > 0 || upper.strokes.length === 0 || lower.strokes.length === 0) return false;
    const size = { width: clamp(Math.round((gap.w / upper.em) * 6), 4, 48), height: clamp(Math.round(gap.h), 2, 24) };
    const pixels = await picture.sample(regionFromFrame(gap, angle), size);
    const inkFrom = 0.3 * colourDistance(upper.ink, upper.background);
    let crossed = 0;
    for (let x = 0; x < size.width; x++) {
        let y = 0;
        while (y < size.height && distanceAt(pixels, y * size.width + x, upper.background) < inkFrom) y++;
        if (y < size.height) crossed++;
    }
    return crossed >= 0.9 * size.width;
}

/** Chains of lines that follow one another closely in one size, each in reading order. */
export async function stackLines(picture: Picture, lines: TextLine[], job: Job): Promise<TextLine[][]> {
    const links = lines.flatMap(upper =>
        lines.flatMap(lower => (upper !== lower && mayBeNear(upper.region, lower.region, 2 * upper.em) && linkOf(upper, lower)) || []),
    );
    const [after, followers] = [new Map<TextLine, TextLine>(), new Set<TextLine>()];
    for (const link of links.sort((a, b) => a.cost - b.cost)) {
        if (after.has(link.upper) || followers.has(link.lower) || after.get(link.lower) === link.upper) continue;
        await job.pause();
        if (!link.isSure && (await isRuledOff(picture, link))) continue;
        after.set(link.upper, link.lower);
        followers.add(link.lower);
    }
    return lines
        .filter(line => !followers.has(line))
        .map(first => {
            const stack = [first];
            for (let next = after.get(first); next; next = after.get(next)) stack.push(next);
            return stack;
        });
}
