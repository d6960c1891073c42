import type { LanguageCode } from '@facing/contract';
import { allLocales, type LocaleDefinition } from '@faker-js/faker';

import { FEMALE, MALE } from '../core/evidence';
import type { Lean } from '../core/types';

const LOCALES: Record<LanguageCode, (keyof typeof allLocales)[]> = {
    en: ['en', 'en_AU'],
    ja: ['ja'],
    zh: ['zh_CN'],
    'zh-TW': ['zh_TW'],
    ko: ['ko'],
    ru: ['ru'],
    uk: ['uk'],
    es: ['es', 'es_MX'],
    pt: ['pt_BR', 'pt_PT'],
    fr: ['fr'],
    de: ['de'],
    it: ['it'],
    nl: ['nl'],
    pl: ['pl'],
    cs: ['cs_CZ'],
    tr: ['tr'],
    id: ['id_ID'],
};

export const WESTERN: LanguageCode[] = ['en', 'fr', 'de', 'it', 'es', 'pt', 'nl'];

const localesOf = (languages: LanguageCode[]): LocaleDefinition[] => languages.flatMap(code => LOCALES[code].map(locale => allLocales[locale]));

/** The usual given names of some languages. One that both sexes bear leans nowhere. */
export function givenNamesOf(...languages: LanguageCode[]): Map<string, Lean> {
    const names = new Map<string, Lean>();
    const add = (list: readonly string[] | undefined, lean: Lean): void =>
        list?.forEach(name => names.set(name, (names.get(name) ?? lean) === lean ? lean : 0));
    for (const { person } of localesOf(languages)) {
        add(person?.first_name?.male, MALE);
        add(person?.first_name?.female, FEMALE);
    }
    return names;
}

/** The given names that a language's list holds for both sexes. */
export function unisexNamesOf(language: LanguageCode): string[] {
    return localesOf([language]).flatMap(({ person }) => person?.first_name?.generic ?? []);
}

export function surnamesOf(language: LanguageCode): Set<string> {
    return new Set(localesOf([language]).flatMap(({ person }) => Object.values(person?.last_name ?? {}).flat()));
}

/** Countries, regions and cities. */
export function placesOf(language: LanguageCode): Set<string> {
    return new Set(localesOf([language]).flatMap(({ location }) => [location?.country, location?.state, location?.city_name].flatMap(list => list ?? [])));
}
