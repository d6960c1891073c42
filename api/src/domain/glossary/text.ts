import { type LanguageCode, LANGUAGES, MARKER, stripMarkers } from '@facing/contract';
import type { NameMatcher } from '@facing/contract/names';
import { cutIntoPieces, type Piece } from '@facing/engine/translation';

export interface Stretch {
    start: number;
    end: number;
}

export function isUnspaced(language: LanguageCode): boolean {
    return ['japanese', 'chinese'].includes(LANGUAGES[language].script);
}

export function overlapsAny({ start, end }: Stretch, others: Stretch[]): boolean {
    return others.some(other => other.start < end && start < other.end);
}

/** Runs a matcher over the words of a marked text, so that a drop capital hides no name. The offsets are the marked text's. */
export function throughMarkers<T>(match: NameMatcher<T>): NameMatcher<T> {
    return marked => {
        const markers = [...marked.matchAll(MARKER)];
        if (markers.length === 0) return match(marked);
        let [next, skipped] = [0, 0];
        const placeOf = (offset: number): number => {
            while (next < markers.length && markers[next].index <= offset + skipped) skipped += markers[next++][0].length;
            return offset + skipped;
        };
        return match(marked.replace(MARKER, '')).map(found => ({ ...found, start: placeOf(found.start), end: placeOf(found.end - 1) + 1 }));
    };
}

const SPACED_LETTER = /[\p{Script=Latin}\p{Script=Cyrillic}]/u;

/** Writes over each match. A span that began or ended inside a name takes in the whole of it. */
export function replaceMatches<Match extends Stretch>(marked: string, matches: Match[], write: (match: Match) => string): string {
    let [result, at] = ['', 0];
    for (const match of matches) {
        const inner = marked.slice(match.start, match.end).match(MARKER) ?? [];
        const opening = inner.length > 0 && !inner[0]?.includes('/') ? inner.shift() : '';
        const name = write(match);
        // Latin letters need the spaces that Japanese leaves out: between two names, and after a full stop.
        const touches = (at > 0 && at === match.start) || /\p{Ll}[.!?]$/u.test(marked.slice(Math.max(at, match.start - 2), match.start));
        const gap = touches && SPACED_LETTER.test(name[0]) ? ' ' : '';
        result += marked.slice(at, match.start) + gap + opening + name + inner.join('');
        at = match.end;
    }
    return result + marked.slice(at);
}

/** Where a piece may be cut, best first: after a sentence, then between speech and its tag, then after a clause. An initial or a title ends neither. */
const [SENTENCE_END, SPEECH_END, CLAUSE_END] = [
    /(?:[。！？]+|(?<!(?:^|\P{L})\p{Lu}\p{Ll}{0,2})[.!?…]+(?=["”»']?\s))["”»」』']?\s*/gu,
    /,["”»]\s+|["”»],\s+/g,
    /[;:,]["”»']?\s+|[、，；]|\s[—–]\s|(?<=\p{L})(?:—|--)(?=\p{L})/gu,
];
const SHORTEST_LETTERS = 3;

/** The two parts of a piece on either side of the cut nearest its middle, or null if it has no cut outside its names. */
export function halve(piece: string, names: Stretch[], atClauses = true): Piece[] | null {
    const partsAt = (cut: number): string[] => [piece.slice(0, cut), piece.slice(cut)];
    for (const pattern of atClauses ? [SENTENCE_END, SPEECH_END, CLAUSE_END] : [SENTENCE_END]) {
        const [cut] = Array.from(piece.matchAll(pattern), match => match.index + match[0].length)
            .filter(
                at =>
                    !overlapsAny({ start: at, end: at }, names) &&
                    partsAt(at).every(part => stripMarkers(part).replace(/\P{L}/gu, '').length >= SHORTEST_LETTERS),
            )
            .sort((a, b) => Math.abs(2 * a - piece.length) - Math.abs(2 * b - piece.length));
        // Cut as two lines are, a span over the cut is closed before it and opened again after it.
        if (cut) return cutIntoPieces(partsAt(cut).join('\n')).map(half => ({ ...half, breaks: '' }));
    }
    return null;
}

const WESTERN_MARKS: Record<string, string> = { '「': '“', '」': '”', '『': '“', '』': '”', '。': '.', '、': ', ', '，': ', ', '！': '!', '？': '?' };

/** For a line that is only a name, which never reaches the model. */
export function punctuateFor(language: LanguageCode, text: string): string {
    return isUnspaced(language) ? text : text.replace(/[「」『』。、，！？]/g, mark => WESTERN_MARKS[mark]);
}
