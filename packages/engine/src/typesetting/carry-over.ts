import type { Box, Point } from '../page';
import { bottom } from './geometry';
import type { TypesetBlock } from './typeset';

/** What the blocks of a strip's slice, `height` tall, put on the slice below it, in that slice's space. `scale` is its width over theirs. */
export function carryOver(blocks: TypesetBlock[], height: number, scale: number): TypesetBlock[] {
    const point = ({ x, y }: Point): Point => ({ x: x * scale, y: (y - height) * scale });
    const box = (from: Box): Box => ({ ...point(from), w: from.w * scale, h: from.h * scale });
    return blocks
        .filter(block => bottom(block.bounds) > height)
        .map(block => ({
            ...block,
            covers: block.covers.map(cover => cover.map(point)),
            fontSize: block.fontSize * scale,
            halo: block.halo * scale,
            lines: block.lines.map(line => ({ ...line, box: box(line.box), pivot: point(line.pivot), baseline: (line.baseline - height) * scale })),
            rest: '',
            bounds: box(block.bounds),
        }));
}
