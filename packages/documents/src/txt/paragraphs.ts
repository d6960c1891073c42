import { displayWidth, endsSentence, joinsWithoutSpace } from '../flowing';

const LINE_END = /\r{0,2}\n|[\r\f\u0085\u2028\u2029]/;
const WRAP_COLUMNS = { min: 30, max: 140 };
const SAMPLED_LINES = 4_000;
/** A line that leaves less than this share of the width free was broken by wrapping. */
const SLACK = 0.2;
const OPENS_SPEECH_OR_ITEM = /^(?:[—–「『•*-]|\d+[.)]\s)/;
const OPENS_QUOTE = /^["“«„]/;
const CAPITAL = /^\p{Lu}/u;
const SMALL_LETTER = /^\p{Ll}/u;

interface Line {
    text: string;
    indent: number;
}

/** Each line is a paragraph, unless the file was wrapped at a fixed width. */
export function findParagraphs(text: string, isHeading: (line: string) => boolean): string[] {
    const lines = text.split(LINE_END).map((line): Line => ({ text: line.trim(), indent: line.length - line.trimStart().length }));
    const columns = wrapWidth(lines.slice(0, SAMPLED_LINES));
    if (columns === null) return lines.map(line => line.text).filter(Boolean);

    const spacedApart = lines.filter(line => !line.text).length > lines.length / 20;
    const paragraphs: string[][] = [];
    lines.forEach((line, index) => {
        if (!line.text) return;
        const previous = lines[index - 1];
        if (previous?.text && runsOn(previous, line, columns, spacedApart) && !(endsSentence(previous.text) && isHeading(line.text))) {
            paragraphs[paragraphs.length - 1].push(glue(previous.text, line.text), line.text);
        } else paragraphs.push([line.text]);
    });
    return paragraphs.map(pieces => pieces.join(''));
}

function widthOf({ text, indent }: Line): number {
    return indent + (text.length > WRAP_COLUMNS.max ? text.length : displayWidth(text));
}

/** Wrapped prose has many lines of nearly one width that break in mid-sentence. Verse has them too, but starts each with a capital. */
function wrapWidth(lines: Line[]): number | null {
    const widths = lines.filter(line => line.text).map(widthOf);
    const columns = widths.sort((a, b) => a - b)[Math.floor(widths.length * 0.95)] ?? 0;
    if (columns < WRAP_COLUMNS.min || columns > WRAP_COLUMNS.max) return null;
    const followed = lines.flatMap((line, index) => (line.text && lines[index + 1]?.text ? { line, next: lines[index + 1] } : []));
    const broken = followed.filter(({ line, next }) => widthOf(line) >= columns * (1 - SLACK) && !endsSentence(line.text) && !CAPITAL.test(next.text));
    return broken.length > followed.length / 5 ? columns : null;
}

function runsOn(line: Line, next: Line, columns: number, spacedApart: boolean): boolean {
    const nextWord = Math.max(0, next.text.indexOf(' '));
    const full = widthOf(line) + nextWord >= columns * (1 - SLACK);
    if (!endsSentence(line.text)) return full || SMALL_LETTER.test(next.text);
    if (!full || next.indent > line.indent || OPENS_SPEECH_OR_ITEM.test(next.text)) return false;
    return spacedApart || !OPENS_QUOTE.test(next.text);
}

function glue(before: string, after: string): string {
    return joinsWithoutSpace(before, after) || /\p{L}-$/u.test(before.slice(-3)) ? '' : ' ';
}
