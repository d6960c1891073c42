const UNSPACED = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}ー]/gu;
const SPACED_WORD = /[\p{L}\p{N}][\p{L}\p{N}\p{M}'’-]*/gu;
const LETTER = /\p{L}/u;

/** In Chinese and Japanese two characters count as one word. */
export function countWords(text: string): number {
    const unspaced = text.match(UNSPACED)?.length ?? 0;
    const spaced = (unspaced ? text.replace(UNSPACED, ' ') : text).match(SPACED_WORD)?.length ?? 0;
    return spaced + Math.ceil(unspaced / 2);
}

export function hasLetters(text: string): boolean {
    return LETTER.test(text);
}
