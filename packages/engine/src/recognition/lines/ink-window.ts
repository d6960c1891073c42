import type { Box } from '../../page';
import type { Pixels } from '../../ports';
import { type Colour, colourAt, colourDistance, medianColour } from '../colours';
import { sum } from '../numbers';
import { blobArea, blobBox, findBlobs, type Run } from './blobs';

/** How far from the background's colour towards the ink's a pixel must be. Thin strokes are paler than thick ones. */
const INK_THRESHOLD = 0.42;

/** A connected patch of ink. */
export interface Stroke extends Box {
    area: number;
    /** Its middle is hollow. */
    isRing: boolean;
    /** Where its weight lies along the line, from 0 to 1. */
    balance: number;
}

export interface Colours {
    background: Colour;
    ink: Colour;
}

/** The background is what the line, and above all its rim, mostly shows. The ink is what differs most from that along its middle. */
export function coloursOf(window: Pixels, line: Box): Colours {
    const [rim, body]: number[][] = [[], []];
    const step = Math.max(1, Math.round(line.w / 48));
    for (let x = Math.round(line.x); x < line.x + line.w; x += step) {
        for (const share of [0, 0.08, 0.92, 1]) rim.push(Math.round(line.y + share * line.h) * window.width + x);
        for (const share of [0.3, 0.4, 0.5, 0.6, 0.7]) body.push(Math.round(line.y + share * line.h) * window.width + x);
    }
    const [rimColours, bodyColours] = [rim, body].map(indexes => indexes.map(index => colourAt(window, index)));
    const all = [...rimColours, ...bodyColours];
    const usual = medianColour([...rimColours, ...all]);
    const far = Uint16Array.from(bodyColours, colour => colourDistance(colour, usual)).sort()[Math.floor(0.92 * bodyColours.length)];
    const ink = medianColour(bodyColours.filter(colour => colourDistance(colour, usual) >= far));
    // The soft edges of the letters would tint the background.
    return { ink, background: medianColour(all.filter(colour => colourDistance(colour, ink) >= 0.85 * colourDistance(usual, ink)).concat([usual])) };
}

export function inkBlobs({ data, width, height }: Pixels, { background, ink }: Colours): Run[][] {
    const [red, green, blue] = ink.map((channel, index) => channel - background[index]);
    const threshold = red * background[0] + green * background[1] + blue * background[2] + INK_THRESHOLD * (red * red + green * green + blue * blue);
    const mask = new Uint8Array(width * height);
    for (let index = 0, at = 0; index < mask.length; index++, at += 4)
        if (red * data[at] + green * data[at + 1] + blue * data[at + 2] > threshold) mask[index] = 1;
    return findBlobs({ mask, width, height });
}

export function strokeOf(blob: Run[]): Stroke {
    const [box, area] = [blobBox(blob), blobArea(blob)];
    const middleRow = Math.floor(box.y + box.h / 2);
    let moment = 0;
    let middleRuns = 0;
    for (const { y, start, end } of blob) {
        moment += ((end - start) * (start + end)) / 2;
        if (y === middleRow) middleRuns++;
    }
    return { x: box.x, y: box.y, w: box.w, h: box.h, area, balance: (moment / area - box.x) / box.w, isRing: middleRuns === 2 };
}

export function inkWithin(blob: Run[], box: Box): number {
    return sum(blob.map(({ y, start, end }) => (y >= box.y && y < box.y + box.h ? Math.max(0, Math.min(end, box.x + box.w) - Math.max(start, box.x)) : 0)));
}
