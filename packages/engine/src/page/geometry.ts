import type { Box, Point } from './blocks';

export const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;
export const toDegrees = (radians: number): number => (radians * 180) / Math.PI;

/** Turns a point clockwise about `pivot`. */
export function turnPoint({ x, y }: Point, degrees: number, pivot: Point = { x: 0, y: 0 }): Point {
    const cos = Math.cos(toRadians(degrees));
    const sin = Math.sin(toRadians(degrees));
    const dx = x - pivot.x;
    const dy = y - pivot.y;
    return { x: pivot.x + dx * cos - dy * sin, y: pivot.y + dx * sin + dy * cos };
}

export function centreOf({ x, y, w, h }: Box): Point {
    return { x: x + w / 2, y: y + h / 2 };
}

/** Clockwise from the top left. */
export function cornersOf({ x, y, w, h }: Box): Point[] {
    return [
        { x, y },
        { x: x + w, y },
        { x: x + w, y: y + h },
        { x, y: y + h },
    ];
}

export function boxAround(points: readonly Point[]): Box {
    let left = Infinity;
    let top = Infinity;
    let right = -Infinity;
    let bottom = -Infinity;
    for (const { x, y } of points) {
        if (x < left) left = x;
        if (x > right) right = x;
        if (y < top) top = y;
        if (y > bottom) bottom = y;
    }
    return { x: left, y: top, w: right - left, h: bottom - top };
}

export function unionOf(boxes: readonly Box[]): Box {
    const corners: Point[] = [];
    for (const { x, y, w, h } of boxes) corners.push({ x, y }, { x: x + w, y: y + h });
    return boxAround(corners);
}

/** The length that two boxes share from left to right; negative by the gap between them. */
export function overlapX(a: Box, b: Box): number {
    return Math.min(a.x + a.w, b.x + b.w) - Math.max(a.x, b.x);
}

export function overlapY(a: Box, b: Box): number {
    return Math.min(a.y + a.h, b.y + b.h) - Math.max(a.y, b.y);
}

export function sharedArea(a: Box, b: Box): number {
    return Math.max(0, overlapX(a, b)) * Math.max(0, overlapY(a, b));
}

export function growBox({ x, y, w, h }: Box, dx: number, dy = dx): Box {
    return { x: x - dx, y: y - dy, w: w + 2 * dx, h: h + 2 * dy };
}
