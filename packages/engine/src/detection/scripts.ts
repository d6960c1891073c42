import type { Script } from '@facing/contract';

export const HAN = /\p{Script=Han}/gu;
export const KANA = /[\p{Script=Hiragana}\p{Script=Katakana}]/gu;
export const LETTERS = /\p{L}/gu;

export const SCRIPT_LETTERS: Record<Script, RegExp> = {
    latin: /\p{Script=Latin}/gu,
    cyrillic: /\p{Script=Cyrillic}/gu,
    korean: /\p{Script=Hangul}/gu,
    chinese: HAN,
    japanese: /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}ー]/gu,
};

export function countOf(pattern: RegExp, text: string): number {
    return text.match(pattern)?.length ?? 0;
}
