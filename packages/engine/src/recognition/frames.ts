import { regionCorners } from '../imaging';
import { type Box, boxAround, centreOf, turnPoint } from '../page';
import type { Region } from '../ports';

// Lines are compared in the frame of their own direction: there x runs along the text, and y from one line to the next.
// A column of vertical text is a line whose direction is 90 degrees, so the same rules serve both.

export function boxInFrame(region: Region, angle: number): Box {
    return boxAround(regionCorners(region).map(corner => turnPoint(corner, -angle)));
}

export function regionFromFrame(box: Box, angle: number): Region {
    return { centre: turnPoint(centreOf(box), angle), width: box.w, height: box.h, angle };
}

/** A line's box in a frame close to its own, without the thickening that a slight turn would add. */
export function lineBox({ centre, width, height }: Region, angle: number): Box {
    const { x, y } = turnPoint(centre, -angle);
    return { x: x - width / 2, y: y - height / 2, w: width, h: height };
}

/** The same rectangle, with its direction turned by some right angles. */
export function redirect(region: Region, degrees: number): Region {
    const sides = degrees % 180 === 0 ? {} : { width: region.height, height: region.width };
    return { ...region, ...sides, angle: region.angle + degrees };
}

/** A quick test that rules out most pairs: whether two regions may lie within `distance` of each other. */
export function mayBeNear(a: Region, b: Region, distance: number): boolean {
    const reach = (a.width + a.height + b.width + b.height) / 2 + distance;
    return Math.abs(a.centre.y - b.centre.y) < reach && Math.abs(a.centre.x - b.centre.x) < reach;
}
