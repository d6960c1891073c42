import { countWords, MARKER, stripMarkers } from '@facing/contract';

/** A stretch of a text that is translated in one go. */
export interface Piece {
    text: string;
    /** Markers around the whole piece, which need not cross the model. */
    opening: string;
    closing: string;
    /** The line breaks that follow it, or "". */
    breaks: string;
}

/** A block up to this size goes whole. A longer one goes in runs of sentences of up to this size. */
const PIECE = { words: 40, chars: 320 };
/** A sentence is only cut when it is longer than this. */
const SENTENCE = { words: 100, chars: 640 };

const CLOSERS = String.raw`(?:["'”’»」』）)\]]|<\/s\d+>|<s\d+\/>)*`;
const SENTENCE_END = new RegExp(
    String.raw`[。！？]+${CLOSERS}(?![とっ])\s*|[.!?…]${CLOSERS}\s+(?=[^\p{Ll}\s])|[!?](?=[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}])`,
    'gu',
);
const ABBREVIATION = /(?:^|[^\p{L}])(?:\p{Lu}|\p{Ll}|\d{1,2}|Mrs?|Ms|Dr|Prof|St|Sra?|Mme|Mlle|Nr|No|vs|ca|bzw|Fig|ул|им)\.\s+$/u;
const ABBREVIATION_CHARS = 12;
/** Where to cut a sentence that is too long, best first. The last never parts a marker or a surrogate pair. */
const CUTS = [/[,;:—]\s+|[、，；：]/g, /\s+/g, /(?:<\/?s\d+\/?>|[^]){1,20}/gu];

type Limit = typeof PIECE;

const wordsOf = (text: string): number => countWords(stripMarkers(text));
const fits = (text: string, limit: Limit): boolean => text.length <= limit.chars && wordsOf(text) <= limit.words;

function cutAfter(text: string, pattern: RegExp, isCut: (end: number) => boolean = () => true): string[] {
    const ends = Array.from(text.matchAll(pattern), match => match.index + match[0].length).filter(isCut);
    return [...ends, text.length].map((end, index) => text.slice(ends[index - 1] ?? 0, end)).filter(Boolean);
}

function pack(parts: string[], limit: Limit): string[] {
    const packed: string[] = [];
    for (const part of parts) {
        if (packed.length > 0 && fits(packed[packed.length - 1] + part, limit)) packed[packed.length - 1] += part;
        else packed.push(part);
    }
    return packed;
}

function shorten(sentence: string, level = 0): string[] {
    if (fits(sentence, SENTENCE) || level === CUTS.length) return [sentence];
    return pack(
        cutAfter(sentence, CUTS[level]).flatMap(part => shorten(part, level + 1)),
        PIECE,
    );
}

function cutLine(line: string): string[] {
    if (fits(line, PIECE)) return [line];
    const sentences = cutAfter(line, SENTENCE_END, end => !ABBREVIATION.test(line.slice(Math.max(0, end - ABBREVIATION_CHARS), end)));
    return pack(
        sentences.flatMap(sentence => shorten(sentence)),
        PIECE,
    );
}

const EDGE_MARKERS = /^((?:<s\d+\/>)*)([^]*?)((?:<s\d+\/>)*)$/;
const WRAPPED = /^(<s(\d+)>)([^]*)(<\/s\2>)$/;

function peel(marked: string, breaks: string): Piece {
    const [, before, core, after] = EDGE_MARKERS.exec(marked) ?? ['', '', marked, ''];
    const [, opening, , text, closing] = WRAPPED.exec(core) ?? ['', '', '', core, ''];
    return { text, opening: before + opening, closing: closing + after, breaks };
}

/** A span that runs over a cut is closed before it and opened again after it. */
export function cutIntoPieces(text: string): Piece[] {
    const pieces: Piece[] = [];
    let open = '';
    for (const [, line, breaks] of text.trim().matchAll(/([^\r\n\u2028\u2029]+)(\s*)/g)) {
        cutLine(line).forEach((part, index, parts) => {
            const reopened = open && `<s${open}>`;
            for (const [, closing, number, empty] of part.matchAll(MARKER)) if (!empty) open = closing ? '' : number;
            pieces.push(peel(reopened + part.trim() + (open && `</s${open}>`), index === parts.length - 1 ? breaks.replace(/\r\n?/g, '\n') : ''));
        });
    }
    return pieces;
}

/** `gap` goes between sentences. */
export function joinPieces(pieces: Piece[], answers: string[], gap: string): string {
    const joined = pieces.map(({ opening, closing, breaks }, index) => opening + answers[index] + closing + (breaks || (index < pieces.length - 1 ? gap : '')));
    return joined.join('').replace(/<\/s(\d+)>(\s*)<s\1>/g, '$2');
}
