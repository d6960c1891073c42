import type { Paragraph, Profile, Span } from './types';

/** Each opening mark, and the marks that close it. */
const DOUBLE_MARKS: Record<string, string> = { '“': '”"', '"': '"”', '„': '“”"', '«': '»', '»': '«', '「': '」', '『': '』', '＂': '＂' };
const SINGLE_MARKS: Record<string, string> = { '‘': "’'", "'": "'’" };
const MARK = /[“”"„«»「」『』＂‘’']/g;
const NESTING = /[«「『]/;
const LETTER = /[\p{L}\p{N}]/u;

const OPENS_WITH_DASH = /^\s*(?:[—–―]|--?(?=[\s\p{L}¿¡]))/u;
const DASH = /[—–―]|(?<=\s)--?|--?(?=\s)/g;
const UNSPACED = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}]/u;

const ENDS_LIKE_SPEECH = /[.,!?…;:—–。！？，．、～~-][\s_*'’]{0,3}.?$/u;
const FOLLOWED_LIKE_SPEECH = /^(?:[,.]?\s*[—–]|,\s\p{Ll}+ (?:\p{Lu}|er\b|sie\b|hij\b|ze\b)|と(?!い[うっ]|は|か)|って|\s*$)/u;

function usesSingleMarks(texts: string[]): boolean {
    const opening = (mark: RegExp): number => texts.filter(text => mark.test(text)).length;
    return opening(/(?:^|[,:] )['‘]\p{Lu}/u) > opening(/["“«„]/);
}

function isApostrophe(text: string, at: number): boolean {
    const [before, after] = [text[at - 1] ?? ' ', text[at + 1] ?? ' '];
    return LETTER.test(after) || (LETTER.test(before) && after === ' ') || before === ' ';
}

function markedSpans(text: string, marks: Record<string, string>): Pick<Paragraph, 'quotes' | 'runsOn'> {
    const quotes: Span[] = [];
    let open: { mark: string; start: number; depth: number } | undefined;
    for (const { 0: mark, index } of text.matchAll(MARK)) {
        if (!open) {
            if (marks[mark] && !(SINGLE_MARKS[mark] && LETTER.test(text[index - 1] ?? ''))) open = { mark, start: index, depth: 1 };
        } else if (marks[open.mark].includes(mark)) {
            if ((SINGLE_MARKS[mark] || mark === '’') && isApostrophe(text, index)) continue;
            if (--open.depth) continue;
            quotes.push({ start: open.start, end: index + 1 });
            open = undefined;
        } else if (mark === open.mark && NESTING.test(mark)) open.depth++;
    }
    if (open) quotes.push({ start: open.start, end: text.length });
    return { quotes, runsOn: open !== undefined };
}

/** Titles and single words are quoted too. */
function isSpeech(text: string, { start, end }: Span): boolean {
    const before = text.slice(Math.max(0, start - 3), start);
    if ((start < 3 && !LETTER.test(before)) || /[:：]\s*$/.test(before)) return true;
    return ENDS_LIKE_SPEECH.test(text.slice(Math.max(start, end - 5), end)) || FOLLOWED_LIKE_SPEECH.test(text.slice(end, end + 24));
}

/** In a line that a dash opens, further dashes set off the narrator's words. Between quotation marks it takes a verb of speech too. */
function dashedSpans(text: string, profile: Profile, isQuoted = false): Span[] {
    const quotes: Span[] = [];
    let start: number | undefined = 0;
    for (const { 0: dash, index } of text.matchAll(DASH)) {
        if (index < 3) continue;
        const [before, after] = [text.slice(Math.max(0, index - 4), index), text.slice(index + dash.length, index + 80)];
        if (start === undefined) {
            if (/[.,:;!?…]\s*$/.test(before) || /^[.,:;]/.test(after)) start = index;
            continue;
        }
        const reports = profile.reportsSpeech(after.split(/[,.!?—–]/)[0]);
        const afterStop = /[.!?…]["»”]?\s*$/.test(before);
        const carriesOn = /^\s*\p{Ll}/u.test(after);
        const opensTag = isQuoted
            ? reports && carriesOn && /[,!?…]\s*$|\.\.\s*$/.test(before)
            : reports || afterStop || (/,\s*$/.test(before) && carriesOn && !profile.staysSpeech?.test(after));
        if (opensTag) {
            quotes.push({ start, end: index });
            start = undefined;
        }
    }
    if (start !== undefined) quotes.push({ start, end: text.length });
    return quotes;
}

function withoutDashedTags(text: string, quote: Span, profile: Profile): Span[] {
    return dashedSpans(text.slice(quote.start, quote.end), profile, true).map(({ start, end }) => ({ start: quote.start + start, end: quote.start + end }));
}

function withoutIncise(text: string, quote: Span, incise: RegExp): Span[] {
    const found = incise.exec(text.slice(quote.start, quote.end));
    if (!found) return [quote];
    const start = quote.start + found.index;
    return [
        { start: quote.start, end: start },
        { start: start + found[0].length, end: quote.end },
    ].filter(span => LETTER.test(text.slice(span.start, span.end)));
}

/** Finds the speech of each paragraph, whether quotation marks or dashes set it off. */
export function findSpeech(texts: string[], profile: Profile): Paragraph[] {
    const marks = usesSingleMarks(texts) ? { ...DOUBLE_MARKS, ...SINGLE_MARKS } : DOUBLE_MARKS;
    const { incise } = profile;
    return texts.map(text => {
        const dashed = OPENS_WITH_DASH.test(text) && !UNSPACED.test(text.slice(0, 8));
        const marked = dashed ? { quotes: dashedSpans(text, profile), runsOn: false } : markedSpans(text, marks);
        const quotes = dashed
            ? marked.quotes
            : marked.quotes
                  .filter(quote => isSpeech(text, quote))
                  .flatMap(quote => (text[quote.start] === '«' ? withoutDashedTags(text, quote, profile) : [quote]));
        return { text, quotes: incise ? quotes.flatMap(quote => withoutIncise(text, quote, incise)) : quotes, runsOn: marked.runsOn };
    });
}

/** Tells whether offsets, asked for in rising order, lie in speech. */
export function speechCursor({ quotes }: Paragraph): (offset: number) => boolean {
    let next = 0;
    return offset => {
        while (next < quotes.length && quotes[next].end <= offset) next++;
        return next < quotes.length && quotes[next].start <= offset;
    };
}
