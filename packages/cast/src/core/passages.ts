import { hasLetters } from '@facing/contract';

import type { Paragraph, Part, Passage, Reference, Span } from './types';

const SENTENCE_END = /[。！？．]|[.!?…](?=\s+[^\s\p{Ll}])/gu;

/** The full stop of a title or an initial lies inside a reference, and ends nothing. */
function sentenceEnds(text: string, references: Reference[]): number[] {
    let next = 0;
    return Array.from(text.matchAll(SENTENCE_END), found => found.index + 1).filter(end => {
        while (next < references.length && references[next].end <= end) next++;
        return next === references.length || references[next].start >= end;
    });
}

/** Cuts a paragraph into quotations and sentences of narration, each with its references. */
export function toPassage(paragraph: Paragraph, references: Reference[]): Passage {
    const { text, quotes } = paragraph;
    const ends = sentenceEnds(text, references);
    const parts: Part[] = [];
    let [start, nextEnd, nextReference] = [0, 0, 0];

    const cut = (end: number, spoken: boolean): void => {
        const first = nextReference;
        while (nextReference < references.length && references[nextReference].start < end) nextReference++;
        const piece = text.slice(start, end);
        if (spoken || hasLetters(piece)) parts.push({ start, end, text: piece.trim(), spoken, references: references.slice(first, nextReference) });
        start = end;
    };
    const narrateUpTo = (end: Span['end']): void => {
        for (; nextEnd < ends.length && ends[nextEnd] < end; nextEnd++) if (ends[nextEnd] > start) cut(ends[nextEnd], false);
        cut(end, false);
    };

    for (const quote of quotes) {
        narrateUpTo(quote.start);
        cut(quote.end, true);
    }
    narrateUpTo(text.length);
    return { ...paragraph, parts };
}
