import type { LanguageCode } from '@facing/contract';

import type { Lean, Profile, Span } from '../../core/types';

/** Lists are lower-case words with spaces between them. */
interface ByGender {
    male?: string;
    female?: string;
    mostlyMale?: string;
    either?: string;
}

/** The function words and forms of address of a language that is written with spaces and capitals. */
export interface LanguageTable {
    /** Titles that tell people of one surname apart, by what they correspond to in English. */
    titles: Partial<Record<'mr' | 'mrs' | 'miss' | 'sir' | 'lord' | 'lady', string>>;
    /** Titles follow the name. */
    titlesTrail?: boolean;
    /** Ranks and trades. They may stand before a name, or for a person alone. */
    ranks: ByGender;
    /** Kinship words. They may stand before a name too. */
    kin: ByGender;
    /** Nouns that may mean anybody of that gender. */
    people: ByGender;
    subjects: ByGender;
    possessives?: ByGender;
    reflexives?: ByGender;
    objects?: ByGender;
    /** "I" first, then its other forms. */
    firstPerson: string;
    /** A regular expression's source for whole words. */
    speechVerbs: string;
    reaction?: RegExp;
    staysSpeech?: RegExp;
    manners?: RegExp[];
    /** "Voice", where its owner's name follows it. */
    voice?: RegExp;
    /** "Is" and "was". */
    copulas?: string;
    /** Rows of `full:short,short`. */
    nicknames?: string;
    /** Given names whose ending shows their gender. */
    givenEndings?: { male: RegExp; female: RegExp };
    /** The words with which people give their own name. */
    selfNaming?: RegExp;
    articles?: string;
    /** Words that follow an article in a speech tag, and are nobody's role. Where given, any other word there is one. */
    notRoles?: RegExp;
    /** Words that may come between a verb or a comma and the name: "said poor Tom", "yes, my dear Tom". */
    modifiers: string;
    prepositions: string;
    /** Those that mostly take places. */
    placePrepositions: string;
    /** Words that make a place or a thing of a name. */
    placeWords: string;
    /** Those that come first, where they differ. */
    placeOpeners?: string;
    /** Capitalised words that are no character: deities, feasts, pronouns of respect. */
    notNames: string;
    /** Lower-case words inside a surname. */
    particles?: string;
    /** What may cling to the end of a name. */
    clitics?: RegExp;
    /** Past tenses that show their subject's gender. */
    agreement?: { male: RegExp; female: RegExp };
    /** Surnames that show their bearer's gender. */
    surnames?: { male: RegExp; female: RegExp };
    /** Names decline, and these are the endings that a nominative may have. */
    nominatives?: string;
    capitalizesNouns?: boolean;
    /** A possessive adds -s without an apostrophe. */
    hasBarePossessives?: boolean;
    /** Speech tags stand inside the quotation, set off by commas only. */
    hasIncises?: boolean;
}

/** What dictionaries say of one capitalised word. */
export interface Entry {
    part?: 'given' | 'middle' | 'family';
    lean: Lean;
    personhood: number;
    /** Also an ordinary word. */
    common: boolean;
    /** A form that only serves to call somebody. */
    vocative?: boolean;
}

/** What a language knows beyond its table. */
export interface Lexicon extends Pick<Profile, 'variantsOf'> {
    lookUp(word: string): Entry;
    /** `common` is then known of function words only. */
    lacksDictionary?: boolean;
    isVerb?(lower: string): boolean;
    /** The gender that a verb form shows. */
    agreementOf?(lower: string): Lean;
    /** The gender of a noun for a person, 0 when it has none, or undefined for other words. */
    personNounOf?(lower: string): Lean | undefined;
}

export interface SpacedLanguage {
    code: LanguageCode;
    table: LanguageTable;
    lexicon: Lexicon;
}

export interface Word extends Span {
    /** With any clitic. */
    written: string;
    text: string;
    lower: string;
    /** The punctuation and spaces on each side. */
    before: string;
    after: string;
    spoken: boolean;
    capital: boolean;
    opensSentence: boolean;
    opensClause: boolean;
    possessive: boolean;
}

/** Capitalised words in a row, `words[first..last]` of their paragraph, with any titles among them. */
export interface Run {
    first: number;
    last: number;
    titles: Word[];
    core: Word[];
}
