import { lengthOf } from './flows';
import type { Line } from './lines';
import { countOf, sumOf } from './runs';

const FEWEST_TO_JUDGE = 20;
const MOST_UNMAPPED = 0.1;
const LEAST_WORDLIKE = 0.6;
/** A scan's text is worth keeping only if it is about as good as recognition would be. */
const LEAST_WORDLIKE_IN_A_SCAN = 0.85;

const MOST_SHUFFLED = 0.07;

/** A word's capital turns up inside it when its letters are stored out of order. */
const SHUFFLED = /^\p{Ll}+\p{Lu}/u;
const UNMAPPED = /[\p{Cc}\p{Co}\p{Cn}\ufffd]/gu;
/** Ordinary punctuation counts neither for nor against a text. */
const COUNTED = /[^\s.,:;()[\]'’‘"“”„«»/…·•_=+−–—\u3000-\u303f-]/gu;
const TOKEN = /[\p{L}\p{M}\p{N}\p{Sc}%]+/gu;

/** Whether the characters that a file gives for its glyphs read as language at all. */
export function readsAsText(lines: Line[], isScan: boolean): boolean {
    const plain = lines.flatMap(line => line.runs).filter(run => !run.math && run.text.length > 1);
    if (sumOf(plain, run => countOf(run.text, UNMAPPED)) > MOST_UNMAPPED * sumOf(plain, run => run.text.length)) return false;
    // Junk looks like mathematics, so formulas in ordinary fonts are excused only while they are the lesser part.
    const doubtful = lines.filter(line => !(line.formula && line.runs.some(run => run.math)));
    const prose = doubtful.filter(line => !line.formula);
    const text = (2 * lengthOf(prose) > lengthOf(doubtful) ? prose : doubtful).map(line => line.text).join(' ');
    const counted = countOf(text, COUNTED);
    if (counted < FEWEST_TO_JUDGE) return true;
    const tokens = text.match(TOKEN) ?? [];
    if (isScan && tokens.filter(token => SHUFFLED.test(token)).length > Math.max(3, MOST_SHUFFLED * tokens.length)) return false;
    const wordlike = sumOf(tokens, token => (isWordlike(token) ? token.length : 0));
    return wordlike >= (isScan ? LEAST_WORDLIKE_IN_A_SCAN : LEAST_WORDLIKE) * counted;
}

function isWordlike(token: string): boolean {
    if (!/[A-Za-zÀ-ÿ]/.test(token) || /[^\0-\u2e7f]/.test(token)) return true;
    // Cyrillic or Greek bytes that were read as Western European ones.
    if (token.length >= 3 && countOf(token, /[À-ÿ]/g) > 0.7 * token.length) return false;
    // Case or digits that flip within a word, and long words without a vowel.
    if (countOf(token, /\p{Ll}\p{Lu}|\p{L}\d+\p{L}|\p{L}[$%]|\p{Lu}{2}\p{Ll}{2}/gu) * 8 > token.length) return false;
    return !/[b-df-hj-np-tv-xz]{7}|^[b-df-hj-np-tv-xz]{5,}$/i.test(token);
}
