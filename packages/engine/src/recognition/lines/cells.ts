import { type Box, centreOf, overlapX, unionOf } from '../../page';
import type { Stroke } from './ink-window';

/** Strokes that stand side by side across a line. In ems, with x along the line and y from its middle. */
export interface Cell extends Box {
    strokes: Stroke[];
}

const DOT = 0.3;
const SPECK_AREA = 0.004;

export const middleOf = (box: Box): number => centreOf(box).y;
export const gapBetween = (a: Box, b: Box): number => -overlapX(a, b);
export const isDot = ({ w, h }: Box): boolean => w <= DOT && h <= DOT;
export const distanceTo = (at: number, box: Box): number => Math.max(0, box.x - at, at - box.x - box.w);

export function cellsOf(strokes: Stroke[], line: Box, em: number): Cell[] {
    const cells: Cell[] = [];
    for (const { x, y, w, h, area, ...shape } of strokes) {
        const stroke = { ...shape, x: x / em, y: (y - middleOf(line)) / em, w: w / em, h: h / em, area: area / em ** 2 };
        const last = cells[cells.length - 1];
        if (stroke.area < SPECK_AREA) continue;
        if (last && overlapX(last, stroke) > 0.01) Object.assign(last, unionOf([last, stroke]), { strokes: [...last.strokes, stroke] });
        else cells.push({ ...stroke, strokes: [stroke] });
    }
    return cells;
}
