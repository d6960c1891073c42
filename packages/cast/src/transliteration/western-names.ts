import type { Lean } from '../core/types';
import { givenNamesOf, WESTERN } from '../languages/given-names';
import { soundsOfEnglish } from './english-sounds';
import { soundsOfSpelling } from './sounds';
import { writeHangul, writeKatakana } from './writers';

interface WesternName {
    name: string;
    lean: Lean;
}

/** Authors differ on long vowels and doubled consonants. */
const keyOf = (written: string): string => written.replace(/[ーッ]/g, '');

const names = new Map<string, WesternName>();
for (const language of WESTERN) {
    for (const [name, lean] of givenNamesOf(language)) {
        const sounds = language === 'en' ? soundsOfEnglish(name) : soundsOfSpelling(name, language);
        for (const key of [keyOf(writeKatakana(sounds)), writeHangul(sounds)]) {
            const first = names.get(key) ?? { name, lean };
            names.set(key, first.lean === lean ? first : { ...first, lean: 0 });
        }
    }
}

/** The European given name that katakana or hangul spell. Short words match by chance, and are left out. */
export function westernNameOf(written: string): WesternName | undefined {
    return written.length > 2 ? names.get(keyOf(written)) : undefined;
}
