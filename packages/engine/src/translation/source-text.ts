import { countWords, hasLetters, type LanguageCode, LANGUAGES, stripMarkers } from '@facing/contract';

import type { Detector } from '../detection';
import { countOf, HAN, KANA, LETTERS, SCRIPT_LETTERS } from '../detection/scripts';
import { withoutPrices } from './numbers';
import type { LanguagePair } from './types';

const ADDRESS = /(?:https?:\/\/|www\.)[!-~]+|[\w.+-]{1,64}@[\w-]+\.[\w.-]+/gi;
/** Fewer words than this are too few to tell their language by. */
const TELLING_WORDS = 3;
const SURE = 0.65;

export function isSurelyIn(code: LanguageCode, text: string, detect: Detector): boolean {
    if (countWords(text) < TELLING_WORDS) return false;
    const { lang, confidence } = detect(text);
    return lang === code && confidence >= SURE;
}

/** False for prices, numbers, addresses and text that is already in the target language. */
export function needsTranslation(marked: string, { src, dst }: LanguagePair, detect: Detector): boolean {
    const text = withoutPrices(stripMarkers(marked).replace(ADDRESS, ' '));
    if (src === dst || !hasLetters(text)) return false;
    const [from, to] = [LANGUAGES[src].script, LANGUAGES[dst].script];
    if (from === 'chinese' && to === 'japanese' && countOf(KANA, text) > 1) return false;
    if (from === to) return !isSurelyIn(dst, text, detect);
    if (countOf(SCRIPT_LETTERS[from], text) > 0 || (from === 'korean' && countOf(HAN, text) > 0)) return true;
    // Only other scripts are left: a brand or a code stays, and so does the target language.
    if (countWords(text) < TELLING_WORDS && countOf(SCRIPT_LETTERS.latin, text) === countOf(LETTERS, text)) return false;
    if (countOf(SCRIPT_LETTERS[to], text) === 0) return true;
    const { lang, confidence } = detect(text);
    return lang !== dst && confidence >= SURE;
}

/** Fewer capitals than this are more likely initials than lettering. */
const SHOUTED_LETTERS = 4;

function toSentenceCase(text: string, src: LanguageCode): string {
    const lower = (word: string): string => (src === 'tr' ? word.replace(/I/g, 'ı').replace(/İ/g, 'i') : word).toLowerCase();
    let startsSentence = true;
    return text.replace(/<\/?s\d+\/?>|[\p{L}\p{N}]+|[.!?]+(?=[\s<"”»])/gu, token => {
        if (token.startsWith('<')) return token;
        const keepsCapital = startsSentence || (src === 'en' && token === 'I');
        startsSentence = /^(?:\.$|\.*[!?])/.test(token);
        if (/\d/.test(token)) return token;
        return keepsCapital ? token[0] + lower(token.slice(1)) : lower(token);
    });
}

/** The text as models know it best: capitals in sentence case, and drawn-out sounds shortened, since both make them loop. */
export function normalizeSource(marked: string, src: LanguageCode): string {
    const text = marked.normalize('NFC').replace(/([\p{L}!?！？~〜])\1{4,}/gu, '$1$1$1$1');
    const words = stripMarkers(text);
    return countOf(/\p{Lu}/gu, words) >= SHOUTED_LETTERS && !/[^\P{Ll}ß]/u.test(words) ? toSentenceCase(text, src) : text;
}
