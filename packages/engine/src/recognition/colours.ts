import type { Pixels } from '../ports';

export type Colour = [red: number, green: number, blue: number];

export function colourAt({ data }: Pixels, index: number): Colour {
    return [data[4 * index], data[4 * index + 1], data[4 * index + 2]];
}

/** The sum of the three channels' differences, up to 765. */
export function colourDistance(a: Colour, b: Colour): number {
    return Math.abs(a[0] - b[0]) + Math.abs(a[1] - b[1]) + Math.abs(a[2] - b[2]);
}

export function distanceAt({ data }: Pixels, index: number, colour: Colour): number {
    return Math.abs(data[4 * index] - colour[0]) + Math.abs(data[4 * index + 1] - colour[1]) + Math.abs(data[4 * index + 2] - colour[2]);
}

function medianOf(colours: readonly Colour[], channel: number): number {
    const values = new Uint8Array(colours.length);
    for (let index = 0; index < values.length; index++) values[index] = colours[index][channel];
    return values.sort()[values.length >> 1];
}

export function medianColour(colours: readonly Colour[]): Colour {
    return [medianOf(colours, 0), medianOf(colours, 1), medianOf(colours, 2)];
}

export function hexOf(colour: Colour): string {
    return `#${colour.map(channel => channel.toString(16).padStart(2, '0')).join('')}`;
}
