import { type Box, centreOf, cornersOf, type Point, type Size, turnPoint } from '../page';
import type { Region } from '../ports';

export function regionOfBox(box: Box): Region {
    return { centre: centreOf(box), width: box.w, height: box.h, angle: 0 };
}

export function wholeRegion({ width, height }: Size): Region {
    return regionOfBox({ x: 0, y: 0, w: width, h: height });
}

export function regionCorners({ centre, width, height, angle }: Region): Point[] {
    return cornersOf({ x: centre.x - width / 2, y: centre.y - height / 2, w: width, h: height }).map(corner => turnPoint(corner, angle, centre));
}
