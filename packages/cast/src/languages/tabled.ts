import stopword from 'stopword';

import type { Profile } from '../core/types';
import { listLookUp } from './spaced/list-lexicon';
import { spacedProfile } from './spaced/profile';
import { shortFormsOf } from './spaced/short-forms';
import { INDONESIAN, TURKISH } from './spaced/tables/genderless';
import { DUTCH, GERMAN } from './spaced/tables/germanic';
import { FRENCH, ITALIAN, PORTUGUESE, SPANISH } from './spaced/tables/romance';
import { CZECH, POLISH, UKRAINIAN } from './spaced/tables/slavic';
import type { Entry } from './spaced/types';

const LANGUAGES = {
    uk: [UKRAINIAN, stopword.ukr],
    pl: [POLISH, stopword.pol],
    cs: [CZECH, stopword.ces],
    es: [SPANISH, stopword.spa],
    pt: [PORTUGUESE, stopword.por],
    fr: [FRENCH, stopword.fra],
    it: [ITALIAN, stopword.ita],
    de: [GERMAN, stopword.deu],
    nl: [DUTCH, stopword.nld],
    tr: [TURKISH, stopword.tur],
    id: [INDONESIAN, stopword.ind],
} as const;

/** The profile of a language that has a table and lists of names, but no dictionary. */
export function tabledProfile(code: keyof typeof LANGUAGES): Profile {
    const [table, stopWords] = LANGUAGES[code];
    const common = new Set(stopWords);
    const nicknames = shortFormsOf(table.nicknames ?? '');
    const lookUpInLists = listLookUp(code, table, lower => common.has(lower));
    const lookUp = (word: string): Entry => lookUpInLists(nicknames.get(word)?.[0] ?? word);
    return spacedProfile({ code, table, lexicon: { lookUp, variantsOf: given => nicknames.get(given) ?? [], lacksDictionary: true } });
}
