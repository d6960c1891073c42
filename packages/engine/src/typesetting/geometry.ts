import { type Box, boxAround, centreOf, cornersOf, overlapX, overlapY, type Point, turnPoint } from '../page';

/** A box in a space that is turned `angle` degrees clockwise about `pivot`. */
export interface TurnedBox {
    box: Box;
    pivot: Point;
    angle: number;
}

const TOUCHING = 0.01;

export const right = (box: Box): number => box.x + box.w;
export const bottom = (box: Box): number => box.y + box.h;
export const between = (left: number, top: number, rightEdge: number, bottomEdge: number): Box => ({
    x: left,
    y: top,
    w: rightEdge - left,
    h: bottomEdge - top,
});
export const overlapAcross = (a: Box, b: Box): boolean => overlapX(a, b) > TOUCHING;
export const overlapDown = (a: Box, b: Box): boolean => overlapY(a, b) > TOUCHING;
export const overlap = (a: Box, b: Box): boolean => overlapDown(a, b) && overlapAcross(a, b);

export function turned(box: Box, angle: number): TurnedBox {
    return { box, pivot: centreOf(box), angle };
}

/** Its corners on the page. */
export function outlineOf({ box, pivot, angle }: TurnedBox): Point[] {
    return angle === 0 ? cornersOf(box) : cornersOf(box).map(corner => turnPoint(corner, angle, pivot));
}

/** The box that holds page points, as seen from inside a turned space. */
export function boundsWithin(points: Point[], pivot: Point, angle: number): Box {
    return boxAround(angle === 0 ? points : points.map(point => turnPoint(point, -angle, pivot)));
}
