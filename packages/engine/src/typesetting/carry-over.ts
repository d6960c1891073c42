import type { Box, Point, Size } from '../page';
import { bottom } from './geometry';
import type { TypesetBlock } from './typeset';

export interface TypesetSlice extends Size {
    set: TypesetBlock[];
}

function moved(blocks: TypesetBlock[], scale: number, down: number): TypesetBlock[] {
    const point = ({ x, y }: Point): Point => ({ x: x * scale, y: y * scale + down });
    const box = (from: Box): Box => ({ ...point(from), w: from.w * scale, h: from.h * scale });
    return blocks.map(block => ({
        ...block,
        covers: block.covers.map(cover => cover.map(point)),
        fontSize: block.fontSize * scale,
        halo: block.halo * scale,
        lines: block.lines.map(line => ({ ...line, box: box(line.box), pivot: point(line.pivot), baseline: line.baseline * scale + down })),
        rest: '',
        bounds: box(block.bounds),
    }));
}

/** What the blocks of the slices above and below put on a strip's slice, in its own space. */
export function carryOver({ width, height }: Size, above: TypesetSlice | null, below: TypesetSlice | null): TypesetBlock[] {
    const hanging = above
        ? moved(
              above.set.filter(block => bottom(block.bounds) > above.height),
              width / above.width,
              (-above.height * width) / above.width,
          )
        : [];
    const rising = below
        ? moved(
              below.set.filter(block => block.bounds.y < 0),
              width / below.width,
              height,
          )
        : [];
    return [...hanging, ...rising];
}
