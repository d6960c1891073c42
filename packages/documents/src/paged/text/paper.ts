import { type Box, turnPoint } from '@facing/engine/page';
import type { Pixels } from '@facing/engine/ports';

/** As 0xrrggbb. */
export interface Colours {
    background: number;
    ink: number;
}

const COLOUR_SAMPLES = 600;
/** Summed over the three channels. */
const INK_DISTANCE = 90;
const COARSE_COLOUR = 0xe0e0e0;

export function distanceBetween(a: number, b: number): number {
    return Math.abs((a >> 16) - (b >> 16)) + Math.abs(((a >> 8) & 255) - ((b >> 8) & 255)) + Math.abs((a & 255) - (b & 255));
}

/** The drawn page, seen in one flow. It tells what a text layer leaves out: colours, rules and whether the text shows at all. */
export class Paper {
    private readonly cos: number;
    private readonly sin: number;

    constructor(
        private readonly pixels: Pixels,
        readonly angle: number,
    ) {
        const { x, y } = turnPoint({ x: 1, y: 0 }, angle);
        [this.cos, this.sin] = [Math.round(x), Math.round(y)];
    }

    /** The background is the commonest colour in the box, and the ink the one least like it. */
    coloursIn(box: Box): Colours {
        const step = Math.max(1, Math.sqrt((box.w * box.h) / COLOUR_SAMPLES));
        const groups = new Map<number, number[]>();
        for (let y = box.y, row = 0; y <= box.y + box.h; y += step, row++) {
            // Rows are staggered so that thin upright strokes are not all missed.
            for (let x = box.x + ((row * 0.4) % 1) * Math.min(step, box.w); x <= box.x + box.w; x += step) {
                const colour = this.colourAt(x, y);
                const group = groups.get(colour & COARSE_COLOUR);
                if (group) group.push(colour);
                else groups.set(colour & COARSE_COLOUR, [colour]);
            }
        }
        const common = [...groups.values()].reduce((best, group) => (group.length > best.length ? group : best));
        const background = common.sort((a, b) => a - b)[common.length >> 1];
        let ink = background;
        for (const group of groups.values())
            for (const colour of group) if (distanceBetween(colour, background) > distanceBetween(ink, background)) ink = colour;
        return { background, ink };
    }

    isInk(x: number, y: number, background: number): boolean {
        return distanceBetween(this.colourAt(x, y), background) > INK_DISTANCE;
    }

    /** The height of a line that crosses the whole box from left to right, if there is one. */
    ruleAcross({ x, y, w, h }: Box, background: number): number | null {
        for (let row = y; row <= y + h; row++) {
            let column = x;
            while (column <= x + w && this.isInk(column, row, background)) column++;
            if (column > x + w) return row;
        }
        return null;
    }

    /** The smallest box around the ink in `box`. */
    inkIn({ x, y, w, h }: Box, background: number): Box | null {
        let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
        for (let row = Math.max(y, -this.reach); row < Math.min(y + h, this.reach); row++) {
            for (let column = Math.max(x, -this.reach); column < Math.min(x + w, this.reach); column++) {
                if (!this.isInk(column, row, background)) continue;
                left = Math.min(left, column);
                right = Math.max(right, column + 1);
                top = Math.min(top, row);
                bottom = row + 1;
            }
        }
        return left < right ? { x: left, y: top, w: right - left, h: bottom - top } : null;
    }

    /** No part of the page is further from the origin, in any flow. */
    get reach(): number {
        return Math.max(this.pixels.width, this.pixels.height);
    }

    private colourAt(x: number, y: number): number {
        const { width, height, data } = this.pixels;
        const column = Math.floor(x * this.cos - y * this.sin);
        const row = Math.floor(x * this.sin + y * this.cos);
        if (!(column >= 0 && row >= 0 && column < width && row < height)) return 0xffffff;
        const at = (row * width + column) * 4;
        return (data[at] << 16) | (data[at + 1] << 8) | data[at + 2];
    }
}
