import { measure, type Typeface } from './metrics';

/** Text that stays on one line. Widths are in ems. */
export interface Piece {
    text: string;
    width: number;
    /** What stands between it and the next piece on the same line. */
    space: number;
    /** The width of the hyphen that shows when a line ends here. */
    hyphen: number;
    /** Where its word starts in the passage. */
    wordStart: number;
}

const UNSPACED = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}ー、。〈-】〜！（），：；？]/u;
const NEVER_STARTS_LINE = /[\p{Pe}\p{Pf}\p{M}、。，．・：；？！,.:;?!%％…‥ー〜～ゝゞヽヾ々ぁぃぅぇぉっゃゅょゎァィゥェォッャュョヮヵヶ]/u;
const NEVER_ENDS_LINE = /[\p{Ps}\p{Pi}¥￥$£¿¡]/u;
const BREAKS_AFTER = /\p{L}(?:[-–—/…]+|\.{2,})$/u;
const MAY_BREAK_INSIDE = /[-–—/…\u2e80-\uabff\uf900-\uffef\ud840-\ud8bf]|\.\./;
const LETTER = /\p{L}/u;
const ALPHABETIC = /[\p{Script=Latin}\p{Script=Cyrillic}]/u;
const VOWEL = /[aeiouyàáâãäåąæèéêëęěìíîïıòóôõöøœùúûüůýаеёиоуыэюяєії]/i;
const OPENS_SYLLABLE = /^(?:[cpstwg]h|[bcdfgkpt]r|[bcfgkp]l|[lnc]h|qu|[cs]z|rz)$/i;
const CLOSES_SYLLABLE = /[ьъйx]/i;
/** French sets a space before these and inside its quotes, where a line must not break. */
const WORD = /(?:« )?[^ ]+(?: [!?:;»]+(?![^ .,]))*[.,]*/g;
const MIN_HYPHENATED_LETTERS = 3;

/** One space between words, accents composed, and no control or invisible characters. */
export function tidy(text: string): string {
    return text
        .normalize('NFC')
        .replace(/[^\S\u00a0]+/g, ' ')
        .replace(/[\p{Cc}\p{Cf}\p{Cs}\ufe00-\ufe0f]/gu, '')
        .replace(/ {2,}/g, ' ')
        .trim();
}

function breaksBetween(before: string, last: string, next: string): boolean {
    if (NEVER_STARTS_LINE.test(next) || NEVER_ENDS_LINE.test(last) || last === ' ' || next === ' ') return false;
    return UNSPACED.test(last) || UNSPACED.test(next) || (LETTER.test(next) && BREAKS_AFTER.test(before.slice(-8)));
}

function splitAtBreaks(word: string): string[] {
    if (!MAY_BREAK_INSIDE.test(word)) return [word];
    const parts: string[] = [];
    let last = '';
    for (const character of word) {
        if (!last || breaksBetween(parts[parts.length - 1], last, character)) parts.push(character);
        else parts[parts.length - 1] += character;
        last = character;
    }
    return parts;
}

/** Cuts tidy text wherever a line may break: between words, after dashes, and between Chinese or Japanese characters by their rules. */
export function cutPieces(text: string, typeface: Typeface): Piece[] {
    const space = measure(' ', typeface);
    const pieces: Piece[] = [];
    for (const word of text.matchAll(WORD)) {
        let wordStart = word.index;
        for (const part of splitAtBreaks(word[0])) {
            const piece = { text: part, width: measure(part, typeface), space: 0, hyphen: 0, wordStart };
            wordStart += part.length;
            if (text[wordStart] === ' ') piece.space = space;
            pieces.push(piece);
        }
    }
    return pieces;
}

/** Syllables in the alphabets that we set mostly open with one consonant or a usual pair, which needs no dictionary. */
function opensSyllable(letters: string[], at: number): boolean {
    const around = letters.slice(Math.max(0, at - MIN_HYPHENATED_LETTERS), at + MIN_HYPHENATED_LETTERS);
    if (around.length < 2 * MIN_HYPHENATED_LETTERS || !around.every(letter => ALPHABETIC.test(letter))) return false;
    if (VOWEL.test(letters[at]) || CLOSES_SYLLABLE.test(letters[at]) || !around.slice(0, MIN_HYPHENATED_LETTERS).some(letter => VOWEL.test(letter)))
        return false;
    if (OPENS_SYLLABLE.test(letters[at] + letters[at + 1])) return VOWEL.test(letters[at + 2]);
    return VOWEL.test(letters[at + 1]) && !OPENS_SYLLABLE.test(letters[at - 1] + letters[at]) && !/^ck$/i.test(letters[at - 1] + letters[at]);
}

function breakPiece(piece: Piece, width: number, typeface: Typeface, anywhere: boolean): Piece[] {
    const letters = [...piece.text];
    const hyphen = measure('-', typeface);
    const reach = [0];
    for (const letter of letters) reach.push(reach[reach.length - 1] + measure(letter, typeface));

    const parts: Piece[] = [];
    let from = 0;
    while (from < letters.length) {
        const left = piece.width - reach[from];
        const even = left / Math.ceil(left / Math.max(width - hyphen, hyphen));
        const unevenness = (end: number): number => Math.abs(reach[end] - reach[from] - even);
        let fitting = from + 1;
        let syllable = 0;
        for (let end = from + 1; left > width && end < letters.length; end++) {
            const fits = reach[end] - reach[from] + hyphen <= width;
            if (!fits && (anywhere || syllable)) break;
            if (fits) fitting = end;
            if (end - from > 1 && opensSyllable(letters, end) && (!syllable || unevenness(end) < unevenness(syllable))) syllable = end;
        }
        const to = left <= width ? letters.length : syllable || (anywhere ? fitting : letters.length);
        const isLast = to === letters.length;
        const hyphenated = !isLast && ALPHABETIC.test(letters[to - 1]) && ALPHABETIC.test(letters[to]);
        parts.push({
            ...piece,
            text: letters.slice(from, to).join(''),
            width: reach[to] - reach[from],
            space: isLast ? piece.space : 0,
            hyphen: hyphenated ? hyphen : 0,
        });
        from = to;
    }
    return parts;
}

/** Breaks only the pieces wider than `width`: between syllables, or with `anywhere` wherever they must. */
export function breakLongPieces(pieces: Piece[], width: number, typeface: Typeface, anywhere: boolean): Piece[] {
    return pieces.flatMap(piece => (piece.width > width ? breakPiece(piece, width, typeface, anywhere) : piece));
}

export function widestPiece(pieces: Piece[]): number {
    return pieces.reduce((widest, piece) => Math.max(widest, piece.width + piece.hyphen), 0);
}
