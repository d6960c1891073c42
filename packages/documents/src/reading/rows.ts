import type { Picture, Pixels } from '@facing/engine/ports';

const BLANK_RANGE = 24;

/** The picture's full width between two heights, stretched to the given size. */
export function sampleRows(picture: Picture, top: number, bottom: number, width: number, height: number): Promise<Pixels> {
    const region = { centre: { x: picture.width / 2, y: (top + bottom) / 2 }, width: picture.width, height: bottom - top, angle: 0 };
    return picture.sample(region, { width, height });
}

/** The green channel, which is close enough to brightness. */
export function shadesOf({ data }: Pixels): number[] {
    return Array.from({ length: data.length / 4 }, (_, pixel) => data[pixel * 4 + 1]);
}

export function isBlank(shades: number[]): boolean {
    return Math.max(...shades) - Math.min(...shades) < BLANK_RANGE;
}
