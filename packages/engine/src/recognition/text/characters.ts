import { sum } from '../numbers';

export const KANA = /[\p{Script=Hiragana}\p{Script=Katakana}ー]/u;
export const HAN = /\p{Script=Han}/u;
export const SQUARE_LETTER = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Hangul}]/u;
/** Characters of the scripts that put no space between words, with their punctuation. */
export const UNSPACED = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\u3000-\u303f\u30fb\u30fc\uff01-\uff60]/u;

const NARROW = /[\s.,:;!'’|iIl1jtfr()]/u;
const TALL = /[\p{Lu}\p{N}bdfhklt!?/()бйёіїфß]|[À-ž]/u;
const HANGING = /[gjpqy()çęąşдруфцщ]/u;

/** Roughly how wide a text is set, in ems. */
export function widthInEms(text: string): number {
    return sum(
        [...text].map(char =>
            SQUARE_LETTER.test(char) || UNSPACED.test(char) || char === '…' ? 1 : NARROW.test(char) ? 0.3 : /\p{Lu}/u.test(char) ? 0.66 : 0.55,
        ),
    );
}

/** Roughly how far a text's ink reaches from top to bottom, in ems. */
export function heightInEms(text: string): number {
    return SQUARE_LETTER.test(text) ? 0.92 : (TALL.test(text) ? 0.76 : 0.55) + (HANGING.test(text) ? 0.2 : /[,;]/.test(text) ? 0.13 : 0);
}

/** Letters and digits, without the long vowel mark, which also serves as a dash. */
export function countLetters(text: string): number {
    return text.replace(/[^\p{L}\p{N}]|ー/gu, '').length;
}
