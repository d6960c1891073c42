import { sum } from '../numbers';
import { slenderness } from './directions';
import type { TextLine } from './read-line';
import { LEGIBLE } from './read-page';

// Lengths are in characters. Short or tiny shapes are often sound effects, icons or no text at all.
const LEAST_PIXELS = 12;
const MISREAD = { shortestLine: 4, least: 10, share: 0.45 };
const SKIPPED = { shortestLine: 1.7, least: 5, share: 0.1 };

const lengthOf = (line: TextLine): number => slenderness(line.region);
const isMisread = (line: TextLine): boolean => line.legibility < LEGIBLE;
/** Clean print, of which the recognizer made next to nothing. */
const isSkipped = (line: TextLine): boolean =>
    line.legibility < 0.3 && line.strokes.length >= Math.max(3, lengthOf(line)) && line.text.length < 0.5 * lengthOf(line);

/** A recognizer passes over a script that it does not know, or reads it with little confidence. */
export function isInUnknownScript(lines: TextLine[]): boolean {
    const isMuch = (test: (line: TextLine) => boolean, { shortestLine, least, share }: typeof MISREAD): boolean => {
        const print = lines.filter(line => lengthOf(line) >= shortestLine && line.region.height >= LEAST_PIXELS);
        return sum(print.filter(test).map(lengthOf)) >= Math.max(least, share * sum(print.map(lengthOf)));
    };
    return isMuch(isMisread, MISREAD) || isMuch(isSkipped, SKIPPED);
}
