import type { GlossaryTerm } from '@facing/contract';

import type { Pace } from './pace';

export type Sex = 'male' | 'female';

/** Evidence of gender: above zero for male, below zero for female. */
export type Lean = number;

export interface Span {
    start: number;
    end: number;
}

/** One way of writing a name, taken apart. */
export interface PersonName {
    /** As a glossary row lists it. */
    text: string;
    given?: string;
    /** A patronymic. */
    middle?: string;
    family?: string;
    /** A single word that may be a given name, a surname or a nickname. */
    lone?: string;
    /** Tells people of one surname apart, such as `mrs`. */
    title?: string;
    /** Another form that this one implies: Mrs. Ann Hale is also Mrs. Hale. */
    implies?: string;
    /** `text` without its title. */
    untitled?: string;
    /** Only used to call its bearer, so never the name of a row that has another. */
    vocative?: boolean;
    /** A role that serves as a name, such as the Queen. */
    role?: string;
    /** Made of ordinary words alone. */
    common?: boolean;
    lean: Lean;
    /** How much the name alone suggests a person. */
    personhood: number;
}

/** Words that stand for somebody. `narrator` is the "I" of narration. */
export interface Reference extends Span {
    kind: 'name' | 'pronoun' | 'noun' | 'narrator';
    role: 'subject' | 'possessor' | 'reflexive' | 'address' | 'other';
    name?: PersonName;
    /** What this occurrence says about gender. */
    lean?: Lean;
    /** How much this occurrence suggests a person; below zero, a place or a thing. */
    personhood?: number;
    /** A rank or trade: one that stands with a name, or a noun that may be a stranger's. */
    epithet?: string;
    /** A noun such as "people", which is nobody's standing name. */
    vague?: boolean;
    afterArticle?: boolean;
    /** The one who speaks or narrates gives this as their own name. */
    introduces?: boolean;
    /** The name stands in another case than the nominative. */
    oblique?: boolean;
    /** "Our hero". */
    leads?: boolean;
    /** The title that the person behind a noun probably bears: `mrs` for "her mother". */
    title?: string;
}

/** A paragraph, and where in it somebody speaks. */
export interface Paragraph {
    text: string;
    quotes: Span[];
    /** Its last quotation runs on into the next paragraph. */
    runsOn: boolean;
}

/** A quotation, or one sentence of narration. */
export interface Part extends Span {
    text: string;
    spoken: boolean;
    references: Reference[];
}

export interface Passage extends Paragraph {
    parts: Part[];
}

export interface Character {
    term?: GlossaryTerm;
    names: PersonName[];
    mentions: { reference: Reference; passage: number; part: Part }[];
    epithets: Set<string>;
    personhood: number;
    evidence: Record<Sex, number>;
}

/** What the core needs to know of a language. */
export interface Profile {
    /** The references of each paragraph, in order and never overlapping. `known` are the forms that the glossary lists. */
    findReferences(paragraphs: Paragraph[], known: string[], pace: Pace): Promise<Reference[][]>;
    parseName(text: string): PersonName;
    /** Whether a sentence of narration reports speech. */
    reportsSpeech(sentence: string): boolean;
    /** Opens a sentence that belongs to the quotation before it, even across a paragraph break. */
    quotative?: RegExp;
    /** Narration which says that somebody does not speak, or has spoken already. */
    reaction?: RegExp;
    /** Ends narration after which somebody else than its subject speaks. */
    handsOver?: RegExp;
    /** Words after a dash that only a speaker would say, so that the dash opens no tag. */
    staysSpeech?: RegExp;
    /** What stands between a name and a noun that describes its bearer: "Ann was Tom's sister". */
    copula?: RegExp;
    /** A speech tag inside a line of dialogue that no mark sets off. */
    incise?: RegExp;
    /** Speech tags stand before their quotation, so a sentence after one is never its tag unless it ends there. */
    tagsLead?: boolean;
    /** Other given names that may mean the same person: the full form of a nickname, or the reverse. */
    variantsOf?(given: string): string[];
    /** Marks of how somebody speaks, such as the familiar "you". */
    manners?: RegExp[];
    /** What a line says about the gender of who speaks it. */
    voiceOf?(line: string): Lean;
}
