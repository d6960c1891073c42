import type { LanguageCode } from '../languages';

/** A word that ends in `ending` may swap it for any of `forms`. Every rule that fits applies. */
type Rule = [ending: RegExp, forms: string];

const EAST_SLAVIC_POSSESSIVE = 'ин ина ино ины ину иной иного иному иным ином иных иными';

const RULES: Partial<Record<LanguageCode, Rule[]>> = {
    ru: [
        [/а$/, `ы и е у ой ою ей ею ${EAST_SLAVIC_POSSESSIVE}`],
        [/(?<!а)я$/, `и е ю ей ею ${EAST_SLAVIC_POSSESSIVE}`],
        [/ая$/, 'ой ую ей аи ае аю'],
        [/(?<=[бвгджзклмнпрстфхцчшщ])$/, 'а у е ом ем ым'],
        [/[йь]$/, 'я ю е ем и ью'],
        [/[иыо]й$/, 'ого ому им ым ом его ему'],
        // Older books write Григорья for Григория.
        [/(?<=[лрфтнс])ий$/, 'ья ью ье ьем'],
        // The vowel of Павел, Лев and Воронец drops out.
        [/ел$/, 'ла лу ле лом'],
        [/(?<=^л)ев$/, 'ьва ьву ьве ьвом'],
        [/ец$/, 'ца цу це цом цем'],
        [/ок$/, 'ка ку ке ком'],
    ],
    uk: [
        [/а$/, 'и і у ою ею о ої ій ин ина ине ині ину иного иної иним'],
        [/я$/, 'і ї ю ею єю е є ин їн ина їна'],
        [/ка$/, 'ці'],
        [/га$/, 'зі'],
        [/ха$/, 'сі'],
        [/(?<=[бвгґджзклмнпрстфхцчшщ])$/, 'а у е і ом ем ові еві им'],
        [/о$/, 'а у е і ом ові'],
        [/[йь]$/, 'я ю ї і ем єм еві єві'],
        [/ий$/, 'ого ому им'],
    ],
    pl: [
        [/a$/, 'y i ie ę ą o u ej'],
        [/ia$/, 'i'],
        [/(?<=[sc]k|dzk)a$/, 'iej'],
        [/ka$/, 'ce'],
        [/ga$/, 'dze'],
        [/ra$/, 'rze'],
        [/ta$/, 'cie'],
        [/da$/, 'dzie'],
        [/(?<=[^aeiouyąę])$/, 'a u owi em iem ie'],
        [/(?<=r)$/, 'ze'],
        [/t$/, 'cie'],
        [/ek$/, 'ka ku kowi kiem'],
        [/eł$/, 'ła łowi łem le'],
        [/(?<=i)$/, 'ego emu m'],
        [/y$/, 'ego emu ym'],
    ],
    cs: [
        [/a$/, 'y i ě e u o ou ovi in ina ino iny'],
        [/ka$/, 'ce'],
        [/ra$/, 'ře'],
        [/e$/, 'i í'],
        [/á$/, 'é ou'],
        [/ý$/, 'ého ému ém ým'],
        [/(?<=í)$/, 'ho mu m'],
        [/(?<=[^aeiouyáéíý])$/, 'a e i u ovi em ův ova ovo ovy'],
        [/ek$/, 'ka ku kovi kem'],
        [/el$/, 'la le lovi lem'],
        [/r$/, 'ře'],
    ],
    de: [[/(?<=[^sßxz])$/, 's']],
    nl: [[/(?<=[^sxz])$/, 's']],
    id: [[/$/, 'lah nya']],
};

const SHORTEST_INFLECTED = 2;

/** The other cases and possessives of one lower-case word of a name. A possessive after an apostrophe needs no rule: it is a word of its own. */
export function inflectionsOf(word: string, language: LanguageCode): string[] {
    if (word.length < SHORTEST_INFLECTED) return [];
    return (RULES[language] ?? []).flatMap(([ending, forms]) => (ending.test(word) ? forms.split(' ').map(form => word.replace(ending, form)) : []));
}
