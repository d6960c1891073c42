import type { Box } from '@facing/engine/page';
import type { Pixels } from '@facing/engine/ports';

import { bottomOf, rightOf } from './runs';

const CELLS_ALONG_A_PAGE = 300;
const VISIBLE_CONTRAST = 48;
const STROKE_CONTRAST = 100;
/** A shape of fewer cells is dust, or an accent that reaches past its line. */
const FEWEST_CELLS = 6;
/** In a table or a text box nearly all of the ink lies in upright and level lines. */
const MOST_STRAIGHT_IN_A_FIGURE = 0.8;

export interface Shape {
    box: Box;
    /** Its ink alone, in boxes. */
    parts: Box[];
    /** A drawing or a picture, not rules or a frame. */
    figure: boolean;
}

/** A coarse map of where the page has edges. Flat colour and gradients have none, so a tinted box is only its outline. */
export class Marks {
    private readonly cell: number;
    private readonly across: number;
    private readonly down: number;
    private readonly inked: Uint8Array;
    private readonly strokes: Uint8Array;
    private readonly edgesAcross: Uint8Array;
    private readonly edgesDown: Uint8Array;

    constructor({ width, height, data }: Pixels) {
        const cell = (this.cell = Math.max(2, Math.round(Math.sqrt(width * height * Math.SQRT2) / CELLS_ALONG_A_PAGE)));
        [this.across, this.down] = [Math.ceil(width / cell), Math.ceil(height / cell)];
        this.inked = new Uint8Array(this.across * this.down);
        this.strokes = new Uint8Array(this.across * this.down);
        this.edgesAcross = new Uint8Array(this.across * this.down);
        this.edgesDown = new Uint8Array(this.across * this.down);

        /** Notes where the light changes most along a line of pixels, and returns its contrast. */
        const scan = (pixel: number, stride: number, steps: number, edges: Uint8Array, at: number): number => {
            let [darkest, lightest, previous, sharpest, edge] = [255, 0, 0, 0, 0];
            for (let step = 0, byte = pixel * 4; step <= steps; step++, byte += stride * 4) {
                const light = (data[byte] + 2 * data[byte + 1] + data[byte + 2]) >> 2;
                darkest = Math.min(darkest, light);
                lightest = Math.max(lightest, light);
                if (step > 0 && Math.abs(light - previous) > sharpest) {
                    sharpest = Math.abs(light - previous);
                    edge = step;
                }
                previous = light;
            }
            if (lightest - darkest > VISIBLE_CONTRAST) edges[at] = edge;
            return lightest - darkest;
        };
        // The middle row and the middle column of a cell meet every line that passes through it.
        for (let top = 0, at = 0; top < height; top += cell) {
            for (let left = 0; left < width; left += cell, at++) {
                const [w, h] = [Math.min(cell, width - 1 - left), Math.min(cell, height - 1 - top)];
                if (scan((top + (h >> 1)) * width + left, 1, w, this.edgesAcross, at) > STROKE_CONTRAST) this.strokes[at] = 1;
                scan(top * width + left + (w >> 1), width, h, this.edgesDown, at);
                if (this.edgesAcross[at] || this.edgesDown[at]) this.inked[at] = 1;
            }
        }
    }

    /** The share of the page with sharp strokes side by side, as lettering has and lines and photographs mostly lack. */
    letteringShare(): number {
        const { strokes, inked } = this;
        let count = 0;
        for (let at = 1; at < strokes.length - 1; at++) count += inked[at] & strokes[at - 1] & strokes[at] & strokes[at + 1];
        return count / strokes.length;
    }

    erase(box: Box): void {
        const [left, right] = [Math.max(0, Math.floor((box.x - 1) / this.cell)), Math.min(this.across, Math.ceil(rightOf(box) / this.cell))];
        const [top, bottom] = [Math.max(0, Math.floor((box.y - 1) / this.cell)), Math.min(this.down, Math.ceil(bottomOf(box) / this.cell))];
        for (let row = top; row < bottom && left < right; row++) this.inked.fill(0, row * this.across + left, row * this.across + right);
    }

    /** What has not been erased, in connected shapes. */
    shapes(): Shape[] {
        const { across, down, inked } = this;
        const waiting = inked.slice();
        const shapes: Shape[] = [];
        for (let start = waiting.indexOf(1); start >= 0; start = waiting.indexOf(1, start)) {
            const cells = [start];
            waiting[start] = 0;
            let [left, right, bottom] = [across, 0, 0];
            for (const at of cells) {
                const [x, y] = [at % across, Math.floor(at / across)];
                [left, right, bottom] = [Math.min(left, x), Math.max(right, x), Math.max(bottom, y)];
                for (let row = Math.max(0, y - 1); row <= Math.min(down - 1, y + 1); row++) {
                    for (let next = row * across + Math.max(0, x - 1); next <= row * across + Math.min(across - 1, x + 1); next++) {
                        if (waiting[next]) cells.push(next);
                        waiting[next] = 0;
                    }
                }
            }
            if (cells.length < FEWEST_CELLS) continue;
            const top = Math.floor(start / across);
            const straight = cells.filter(at => this.isInLine(at)).length;
            shapes.push({
                box: this.boxOf(left, top, right - left + 1, bottom - top + 1),
                parts: this.partsOf(cells),
                figure: straight < MOST_STRAIGHT_IN_A_FIGURE * cells.length,
            });
        }
        return shapes;
    }

    /** An upright or level line has its edge at the same place in the next cell. */
    private isInLine(at: number): boolean {
        const repeats = (edges: Uint8Array, step: number): boolean => edges[at] > 0 && (edges[at] === edges[at - step] || edges[at] === edges[at + step]);
        return repeats(this.edgesAcross, this.across) || repeats(this.edgesDown, 1);
    }

    /** Runs of cells in a row, each joined to an equal run above it. */
    private partsOf(cells: number[]): Box[] {
        const parts: Box[] = [];
        const endingAt = new Map<string, Box>();
        cells.sort((a, b) => a - b);
        for (let from = 0, to = 1; from < cells.length; from = to++) {
            while (cells[to] === cells[to - 1] + 1 && cells[to] % this.across > 0) to++;
            const above = endingAt.get(`${cells[from] - this.across}+${to - from}`);
            const part = above ?? this.boxOf(cells[from] % this.across, Math.floor(cells[from] / this.across), to - from, 0);
            if (!above) parts.push(part);
            part.h += this.cell;
            endingAt.set(`${cells[from]}+${to - from}`, part);
        }
        return parts;
    }

    private boxOf(x: number, y: number, w: number, h: number): Box {
        return { x: x * this.cell, y: y * this.cell, w: w * this.cell, h: h * this.cell };
    }
}
