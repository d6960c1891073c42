import type { Span, StyledText } from './styled-text';

/** `<s1>`, `</s1>`, or `<s1/>` for a span without words. */
export const MARKER = /<(\/?)s(\d+)(\/?)>/g;

/** Invisible. After `<`, it keeps the user's own `<s1>` from being a marker. */
const JOINER = '\u2060';
const LOOK_ALIKE = /<(\u2060*\/?s(\d+)\/?>)/g;
const ESCAPED_LOOK_ALIKE = /<\u2060(\u2060*\/?s\d+\/?>)/g;

const escapeText = (text: string): string => text.replace(LOOK_ALIKE, `<${JOINER}$1`);
const unescapeText = (text: string): string => text.replace(ESCAPED_LOOK_ALIKE, '<$1');
const lengthOf = (span: Span): number => span.end - span.start;
const byPosition = (a: Span, b: Span): number => a.start - b.start || a.end - b.end;

/** Spans by marker number. Numbers that the text itself uses are skipped, so a look-alike stays text even if a model drops its joiner. */
function numberSpans({ text, spans }: StyledText): Map<string, Span> {
    const taken = new Set(Array.from(text.matchAll(LOOK_ALIKE), match => match[2]));
    const numbered = new Map<string, Span>();
    let number = 0;
    for (const span of [...spans].sort(byPosition)) {
        do number++;
        while (taken.has(String(number)));
        numbered.set(String(number), span);
    }
    return numbered;
}

/** A passage as the translator takes it. Use it for passages without spans too. */
export function toMarked(source: StyledText): string {
    let marked = '';
    let at = 0;
    for (const [number, { start, end }] of numberSpans(source)) {
        marked += escapeText(source.text.slice(at, start));
        marked += start === end ? `<s${number}/>` : `<s${number}>${escapeText(source.text.slice(start, end))}</s${number}>`;
        at = end;
    }
    return marked + escapeText(source.text.slice(at));
}

export function stripMarkers(marked: string): string {
    return marked.replace(MARKER, '');
}

interface MarkedReading {
    text: string;
    /** Null unless every marker came back once, closed, around some words and not nested. */
    spans: Span[] | null;
}

function readMarkers(answer: string, numbered: Map<string, Span>): MarkedReading {
    const spans = new Map<string, Span>();
    let open: { number: string; start: number } | null = null;
    let sound = true;
    let text = '';
    let at = 0;
    for (const match of answer.matchAll(MARKER)) {
        const [marker, closing, number, empty] = match;
        const span = numbered.get(number);
        if (!span) continue;
        text += unescapeText(answer.slice(at, match.index));
        at = match.index + marker.length;
        if (closing) {
            sound &&= open?.number === number && open.start < text.length;
            spans.set(number, { ...span, start: open?.start ?? 0, end: text.length });
            open = null;
        } else {
            sound &&= !open && !spans.has(number) && Boolean(empty) === (lengthOf(span) === 0);
            if (empty) spans.set(number, { ...span, start: text.length, end: text.length });
            else open = { number, start: text.length };
        }
    }
    return { text: text + unescapeText(answer.slice(at)), spans: sound && !open && spans.size === numbered.size ? [...spans.values()] : null };
}

/** The longest span of the style that covers most of the passage, if one does. */
function mainSpan({ text, spans }: StyledText): Span | undefined {
    const covered = new Map<string, number>();
    // Two links are two things, however alike they look.
    const lookOf = (span: Span): string => (span.styles.includes('link') ? String(span.id) : span.styles.join());
    for (const span of spans) covered.set(lookOf(span), (covered.get(lookOf(span)) ?? 0) + lengthOf(span));
    const candidates = spans.filter(span => !span.styles.includes('note') && 2 * (covered.get(lookOf(span)) ?? 0) > text.length);
    return candidates.sort((a, b) => lengthOf(b) - lengthOf(a))[0];
}

function withMainStyle(translation: string, source: StyledText): StyledText {
    const main = mainSpan(source);
    const spans = main ? [{ ...main, start: 0, end: translation.length }] : [];
    let text = translation;
    for (const span of [...source.spans].sort(byPosition)) {
        const isNote = span.styles.includes('note');
        if (span === main || (lengthOf(span) > 0 && !isNote && !span.styles.includes('link'))) continue;
        if (lengthOf(span) > 0 && !isNote) text += ' ';
        spans.push({ ...span, start: text.length, end: text.length + lengthOf(span) });
        text += source.text.slice(span.start, span.end);
    }
    return { text, spans };
}

/** Reads the answer to `toMarked(source)`. If its markers are wrong, it takes the passage's main style and keeps the links and notes at its end. */
export function fromMarked(answer: string, source: StyledText): StyledText {
    const { text, spans } = readMarkers(answer, numberSpans(source));
    return spans ? { text, spans } : withMainStyle(text, source);
}

/** Whether an answer has the markers of the marked text that it translates, in a form that `fromMarked` takes. */
export function keepsMarkers(answer: string, marked: string): boolean {
    const numbered = new Map<string, Span>();
    for (const [, , number, empty] of marked.matchAll(MARKER)) numbered.set(number, { id: 0, start: 0, end: empty ? 0 : 1, styles: [] });
    return readMarkers(answer, numbered).spans !== null;
}

/** Removes markers that a model made up: those whose number the marked text has neither as a marker nor as a look-alike. */
export function dropStrayMarkers(answer: string, marked: string): string {
    const known = new Set(Array.from(marked.matchAll(LOOK_ALIKE), match => match[2]));
    return answer.replace(MARKER, (marker, _closing, number) => (known.has(number) ? marker : ''));
}
