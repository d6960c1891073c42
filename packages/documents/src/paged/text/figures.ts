import { type Box, overlapX, overlapY, sharedArea, unionOf } from '@facing/engine/page';

import type { Shape } from './marks';

/** A larger picture is the page's background, and the text on it is no label. */
const LARGEST_SHARE = 0.6;
/** As shares of the page's width. */
const SMALLEST_PART = 0.05;
const WIDEST_GAP = 0.08;

const areaOf = (box: Box): number => box.w * box.h;

/** Drawings and pictures, with the axes or frames that they largely fill. A label may cut a drawing in two, so near parts count as one. */
export function figuresOf(shapes: Shape[], page: Box): Box[] {
    const isModest = (box: Box): boolean => areaOf(box) < LARGEST_SHARE * areaOf(page);
    const parts = shapes.filter(({ box }) => isModest(box) && Math.min(box.w, box.h) > SMALLEST_PART * page.w);
    const drawings = parts.filter(shape => shape.figure).map(shape => shape.box);
    const frames = parts.map(shape => shape.box).filter(box => drawings.some(drawing => sharedArea(drawing, box) > areaOf(box) / 3));
    const pairs = drawings.flatMap((a, at) =>
        drawings.slice(at + 1).flatMap(b => (overlapY(a, b) > 0 && overlapX(a, b) > -WIDEST_GAP * page.w ? unionOf([a, b]) : [])),
    );
    return [...frames, ...pairs.filter(isModest)];
}
