import type { LanguageCode } from '@facing/contract';
import anyAscii from 'any-ascii';

import { anyOf, memoize, pairsOf } from '../core/collections';

/**
 * A word's pronunciation, one letter a sound. Letters are as in plain Latin spelling, and besides: S (sh), Z (zh), C (ch), J (j as in jam),
 * c (ts), T (th), N (ng), y and w for glides, U for a close central vowel, and a colon after a long vowel.
 */
export type Sounds = string;

const USUAL = 'sh:S zh:Z ch:C kh:h ph:f th:t ck:k qu:kw q:k x:ks c:k ts:c j:J';
const SOFT_C = 'ce:se ci:si cy:si';

/** How each language's spelling departs from the usual. `$` marks the end of a word and `^` its start. */
const SPELLINGS: Partial<Record<LanguageCode, string>> = {
    en: `${SOFT_C} ee:i oo:u ea:i ay:ei ey$:i y$:i ie$:i th:T wh:w gh: ng$:N`,
    de: 'sch:S tsch:C ch:h ei:ai eu:oi äu:oi ie:i ä:e ö:e ü:yu ß:s z:c tz:c w:v v:f j:y ^st:St ^sp:Sp ah:a eh:e oh:o y:i',
    nl: 'sch:sh ch:h ij:ei oe:u ui:au ie:i j:y w:v',
    fr: `${SOFT_C} ç:s ch:S j:Z ge:Ze gi:Zi gue:ge gui:gi eau:o au:o ou:u oi:ua ai:e ei:e eu:e gn:ny qu:k h: y:i e$: es$: t$: d$: s$: x$: ce$:s ge$:Z`,
    es: `${SOFT_C} j:h ge:he gi:hi gue:ge gui:gi ll:y ñ:ny qu:k h: z:s`,
    pt: `${SOFT_C} ç:s ch:S j:Z ge:Ze gi:Zi gue:ge gui:gi lh:ly nh:ny qu:k h: x:S ão:an`,
    it: 'ce:Ce ci:Ci cia:Ca cio:Co cce:Ce cci:Ci ch:k ge:Je gi:Ji gia:Ja gio:Jo giu:Ju gh:g gli:li gn:ny sce:Se sci:Si z:c h: j:y',
    pl: 'sz:S cz:C rz:Z ż:Z ź:Z ś:S ć:C ch:h c:c w:v j:y ó:u ą:on ę:en y:i',
    cs: 'š:S č:C ž:Z ř:rZ ch:h c:c j:y ě:ye y:i ý:i',
    tr: 'ş:S ç:C c:J j:Z ğ: ı:U ö:yo ü:yu',
    id: 'c:C sy:S ng:N',
    ru: 'shch:S yy$:i iy$:i',
    uk: 'shch:S yy$:i iy$:i',
    zh: 'zh:J x:S q:C c:c z:z ng:N ian:ien iang:iaN ui:uei',
    ko: 'eo:o eu:U ae:e oe:we ng:N',
};

const rulesOf = memoize((language: LanguageCode) => {
    const rules = pairsOf(`${USUAL} ${SPELLINGS[language === 'zh-TW' ? 'zh' : language] ?? ''}`);
    return { rules, pattern: new RegExp(`${anyOf(rules.keys()).replace(/[$^]/g, '\\$&')}|[^]`, 'gu') };
});

/** Pronounces a word in Latin letters by the spelling rules of its language. */
export function soundsOfSpelling(word: string, language: LanguageCode): Sounds {
    const { rules, pattern } = rulesOf(language);
    return `^${word.toLowerCase()}$`
        .replace(pattern, letters => rules.get(letters) ?? anyAscii(letters).toLowerCase())
        .replace(/[^a-zA-Z]/g, '')
        .replace(/([^aeiouUn])\1/g, '$1')
        .replace(/(?<![aeiouU])y(?![aeiouU])/g, 'i');
}

/** A consonant or none, a glide or none, and a vowel or none. */
export interface Syllable {
    onset: string;
    glide: string;
    vowel: string;
    long: boolean;
}

export function syllablesOf(sounds: Sounds): Syllable[] {
    const plain = sounds.replace(/y(?![aeiouU])/g, 'i').replace(/w(?![aeiouU])/g, 'u');
    return Array.from(plain.matchAll(/([^aeiouUyw:]?)([yw]?)([aeiouU]?)(:?)/g), ([, onset, glide, vowel, long]) => ({
        onset,
        glide,
        vowel,
        long: long !== '',
    })).filter(({ onset, vowel }) => onset || vowel);
}
