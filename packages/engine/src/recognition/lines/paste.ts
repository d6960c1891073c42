import type { Pixels } from '../../ports';

/** Copies a piece into a strip that has room for it. */
export function paste(strip: Pixels, piece: Pixels, left: number, top: number): void {
    for (let row = 0; row < piece.height; row++)
        strip.data.set(piece.data.subarray(4 * row * piece.width, 4 * (row + 1) * piece.width), 4 * ((top + row) * strip.width + left));
}
