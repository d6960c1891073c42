import { UNSPACED } from './characters';

const AMOUNT = String.raw`\d+(?:[.,]\d+)*`;
const CURRENCY = '[$€£¥￥₩₽₴₺]';
const UNIT = String.raw`(?:[元円块塊원]|руб\.?|грн\.?|zł|Kč|TL|[.,]-|${CURRENCY})`;
const PRICE = String.raw`(?:${CURRENCY}\s?${AMOUNT}|${AMOUNT}\s?${UNIT}|\d+[.,]\d\d)(?:\s?/\s?\p{L}{1,3})?`;
const BARE_PRICE = new RegExp(`^(?:${PRICE}|${AMOUNT})$`, 'u');
const LAST_PRICE = new RegExp(`([\\s.·…_-]*)(${PRICE}|${AMOUNT})$`, 'u');

export const ENDS_SENTENCE = /[.!?。！？…][”"’»」』）)]*$/u;
export const ENDS_MID_SENTENCE = /(?:[,，、;；]|\p{L}-)$/u;
export const HAS_PUNCTUATION = /[.,](?:\s|$)|[!?。、，！？…]/u;
/** Dots that lead the eye to a price. */
export const LEADER = /\s?\.?…[….\s]*$/u;
export const STARTS_ITEM = /^(?:[•·●○■□◆◇▪※*★☆►▶①-⑳【]|[-–]\s|\(?\d{1,2}[.)）、](?!\d)|\[\d{1,3}\]|\(?[a-z]\)\s)/u;
/** A name in capitals, then a dash or a colon before its description. */
export const STARTS_DISH = /^[^\p{Ll}–—:]*\p{Lu}{3}[^\p{Ll}–—:]*(?:[–—:]|\s-)\s?\P{Ll}{0,6}\p{Ll}/u;

export const isPrice = (text: string): boolean => BARE_PRICE.test(text);

/** A number that ends a line, with the dots or spaces that lead to it. */
export function lastPriceOf(text: string): { leader: string; price: string } | null {
    const match = LAST_PRICE.exec(text.slice(-80));
    return match && { leader: match[1], price: match[2] };
}

/** One passage from its lines: no space in Chinese or Japanese, and a word that was broken at a line's end made whole. */
export function joinLines(lines: readonly string[]): string {
    return lines.reduce((text, line) => {
        if (/\p{L}[-‐¬]$/u.test(text)) {
            const isOneWord = /^\p{Ll}/u.test(line) || (/\p{Lu}{2}.$/u.test(text) && /^\p{Lu}{2}/u.test(line));
            return (isOneWord && !/-\p{L}+.$/u.test(text) ? text.slice(0, -1) : text) + line;
        }
        return UNSPACED.test(text.slice(-1)) || UNSPACED.test(line[0]) ? text + line : `${text} ${line}`;
    });
}
