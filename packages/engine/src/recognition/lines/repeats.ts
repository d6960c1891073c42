import { sharedArea } from '../../page';
import { boxInFrame, lineBox, mayBeNear } from '../frames';
import { countLetters } from '../text/characters';
import type { TextLine } from './read-line';

const MOSTLY = 0.7;

function liesWithin({ region: inner }: TextLine, { region: outer }: TextLine): boolean {
    const around = Math.abs(outer.angle - inner.angle) < 20 ? lineBox(outer, inner.angle) : boxInFrame(outer, inner.angle);
    return sharedArea(lineBox(inner, inner.angle), around) > MOSTLY * inner.width * inner.height;
}

/** Of two lines over the same ink, the one that read more letters, and more surely, stays. */
export function withoutRepeats(lines: TextLine[]): TextLine[] {
    const ranked = lines.map(line => ({ line, worth: (countLetters(line.text) + 0.1) * line.legibility ** 3 })).sort((a, b) => b.worth - a.worth);
    const kept: TextLine[] = [];
    for (const { line } of ranked) {
        const repeats = (other: TextLine): boolean =>
            (other.region.height < 2.5 * line.region.height && liesWithin(line, other)) || (line.legibility < 0.85 && liesWithin(other, line));
        if (!kept.some(other => mayBeNear(line.region, other.region, 0) && repeats(other))) kept.push(line);
    }
    return kept;
}
