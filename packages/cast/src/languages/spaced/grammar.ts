import { inflectionsOf } from '@facing/contract/names';

import { listOf, memoize, pairsOf, setOf, tableOf } from '../../core/collections';
import { FEMALE, MALE } from '../../core/evidence';
import type { Lean, Reference } from '../../core/types';
import type { LanguageTable, Lexicon, SpacedLanguage } from './types';

/** A word for a person: a title, a rank, a kinship word or a plain noun. */
export interface PersonWord {
    lemma: string;
    /** The word that an abbreviation stands for. */
    spelledOut: string;
    kind: 'title' | 'rank' | 'kin' | 'person';
    lean: Lean;
    title?: string;
}

/** A language's table, made ready for look-ups. */
export interface Grammar extends SpacedLanguage {
    personWords: Map<string, PersonWord>;
    pronouns: Map<string, Pick<Reference, 'kind' | 'role' | 'lean'>>;
    articles: Set<string>;
    modifiers: Set<string>;
    prepositions: Set<string>;
    placePrepositions: Set<string>;
    placeWords: Set<string>;
    placeOpeners: Set<string>;
    notNames: Set<string>;
    particles: Set<string>;
    speechVerb: RegExp;
    agreementOf(lower: string): Lean;
}

/** The share of a gendered word's weight that a rank has when few women hold it. */
const MOSTLY = 0.15;
const ABBREVIATIONS = pairsOf("dr:doctor prof:professor capt:captain cap'n:captain cap’n:captain col:colonel lt:lieutenant sgt:sergeant rev:reverend");
const TITLE_LEANS = { mr: MALE, sir: MALE, lord: MALE, mrs: FEMALE, miss: FEMALE, lady: FEMALE };

const leansOf = (lists: LanguageTable['kin'] = {}): [string, Lean][] => [
    ...tableOf([MALE, lists.male], [FEMALE, lists.female], [MOSTLY * MALE, lists.mostlyMale], [0, lists.either]),
];

function personWordsOf({ table, code }: SpacedLanguage): Map<string, PersonWord> {
    const ofKind = (kind: PersonWord['kind'], lists: LanguageTable['kin']): PersonWord[] =>
        leansOf(lists).map(([lemma, lean]) => ({ lemma, spelledOut: ABBREVIATIONS.get(lemma) ?? lemma, kind, lean }));
    const titles = Object.entries(TITLE_LEANS).flatMap(([title, lean]) =>
        listOf(table.titles[title as keyof typeof TITLE_LEANS] ?? '').map((lemma): PersonWord => ({ lemma, spelledOut: lemma, kind: 'title', lean, title })),
    );
    const words = [...ofKind('person', table.people), ...ofKind('kin', table.kin), ...ofKind('rank', table.ranks), ...titles];
    const declined = table.nominatives ? words.flatMap(word => inflectionsOf(word.lemma, code).map(form => [form, word] as const)) : [];
    return new Map([...declined, ...words.map(word => [word.lemma, word] as const)]);
}

function pronounsOf({ subjects, possessives, reflexives, objects, firstPerson }: LanguageTable): Grammar['pronouns'] {
    const roles = { other: objects, possessor: possessives, reflexive: reflexives, subject: subjects };
    const pronouns: Grammar['pronouns'] = new Map();
    for (const [role, lists] of Object.entries(roles))
        for (const [word, lean] of leansOf(lists)) pronouns.set(word, { kind: 'pronoun', role: role as keyof typeof roles, lean });
    listOf(firstPerson).forEach((word, at) => pronouns.set(word, { kind: 'narrator', role: at ? 'other' : 'subject' }));
    return pronouns;
}

export function compileGrammar(language: SpacedLanguage): Grammar {
    const { table, lexicon } = language;
    const byEnding = (lower: string): Lean => (table.agreement?.female.test(lower) ? FEMALE : table.agreement?.male.test(lower) ? MALE : 0);
    return {
        ...language,
        personWords: personWordsOf(language),
        pronouns: pronounsOf(table),
        articles: setOf(table.articles ?? ''),
        modifiers: setOf(`${table.modifiers} ${table.articles ?? ''}`),
        prepositions: setOf(`${table.prepositions} ${table.placePrepositions}`),
        placePrepositions: setOf(table.placePrepositions),
        placeWords: setOf(table.placeWords),
        placeOpeners: setOf(table.placeOpeners ?? table.placeWords),
        notNames: setOf(table.notNames),
        particles: setOf(table.particles ?? ''),
        speechVerb: new RegExp(`(?<!\\p{L})(?:${listOf(table.speechVerbs).join('|')})(?!\\p{L})`, 'iu'),
        agreementOf: lexicon.agreementOf ?? byEnding,
    };
}

/** Remembers look-ups for one request only, since the backend keeps no text. */
export function withMemory(grammar: Grammar): Grammar {
    const lexicon: Lexicon = { ...grammar.lexicon, lookUp: memoize(grammar.lexicon.lookUp) };
    return { ...grammar, lexicon, agreementOf: memoize(grammar.agreementOf) };
}
