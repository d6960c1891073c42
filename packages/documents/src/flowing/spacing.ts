const UNSPACED = /[\u3000-\u30ff\u3400-\u9fff\uf900-\ufaff\uff00-\uffef]/;
const WIDE = /[\u1100-\u11ff\u2e80-\ud7af\uf900-\ufaff\uff00-\uff60]/g;
const SENTENCE_END = /[.!?…。．！？」』”»"]["'’)）\]]?$/;

/** Chinese and Japanese put no space where a line was wrapped. */
export function joinsWithoutSpace(before: string, after: string): boolean {
    return UNSPACED.test(before.slice(-1)) && UNSPACED.test(after.charAt(0));
}

export function endsSentence(text: string): boolean {
    return SENTENCE_END.test(text.slice(-3));
}

/** In columns, of which a Chinese, Japanese or Korean character takes two. */
export function displayWidth(text: string): number {
    return text.length + (text.match(WIDE)?.length ?? 0);
}
