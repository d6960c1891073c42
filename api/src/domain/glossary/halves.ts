import { stripMarkers } from '@facing/contract';

/** Where a piece may be cut, best first: after a sentence, then after a clause. An initial or a title ends neither. */
const CUTS = [/(?:[。！？]+|(?<!(?:^|\P{L})\p{Lu}\p{Ll}{0,2})[.!?…]+(?=["”»']?\s))["”»」』']?\s*/gu, /[;:,]["”»']?\s+|[、，；]|\s[—–]\s/g];
const SHORTEST_LETTERS = 3;

/** The two parts of a piece on either side of the cut nearest its middle, or null if it has no cut. Its spans are given up. */
export function halve(piece: string): [string, string] | null {
    const text = stripMarkers(piece);
    const isPart = (part: string): boolean => part.replace(/\P{L}/gu, '').length >= SHORTEST_LETTERS;
    for (const cut of CUTS) {
        const [end] = Array.from(text.matchAll(cut), match => match.index + match[0].length)
            .filter(at => isPart(text.slice(0, at)) && isPart(text.slice(at)))
            .sort((a, b) => Math.abs(2 * a - text.length) - Math.abs(2 * b - text.length));
        if (end) return [text.slice(0, end).trim(), text.slice(end).trim()];
    }
    return null;
}
