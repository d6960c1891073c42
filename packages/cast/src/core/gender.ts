import { maxBy } from './collections';
import { GENDER, sexOf } from './evidence';
import type { Character, Sex } from './types';

/** How many times the evidence for a gender must outweigh that against it. */
const MARGIN = 2.5;
/** Less than this against it is a stray pronoun, which takes nothing away. */
const NOISE = 0.5;

/** The epithets under which a glossary remembers evidence that was too weak for one chapter to settle. */
const HUNCHES: Record<Sex, string> = { male: 'Seems male', female: 'Seems female' };
const HUNCH = GENDER.enough / 2;

function settledSex({ term }: Character): Sex | undefined {
    return term?.gender === 'male' || term?.gender === 'female' ? term.gender : undefined;
}

function weigh({ names, evidence, term }: Character, enough: number): Sex | undefined {
    const ofName = maxBy(names, name => Math.abs(name.lean))?.lean ?? 0;
    if (Math.abs(ofName) >= GENDER.certain) return sexOf(ofName);
    const weightOf = (sex: Sex): number =>
        evidence[sex] + (sexOf(ofName) === sex ? Math.abs(ofName) : 0) + (term?.epithets?.includes(HUNCHES[sex]) ? HUNCH : 0);
    const [male, female] = [weightOf('male'), weightOf('female')];
    const [most, least] = [Math.max(male, female), Math.min(male, female)];
    return most >= MARGIN * least && most - (least < NOISE ? 0 : least) >= enough ? sexOf(male - female) : undefined;
}

/** Only on strong evidence, since a gender once given stays. */
export function provenSex(character: Character): Sex | undefined {
    return settledSex(character) ?? weigh(character, GENDER.enough);
}

/** What to remember of a gender that this chapter's text only suggests. */
export function hunchOf(character: Character): string[] {
    const sex = provenSex(character) ? undefined : weigh({ ...character, names: [], term: undefined }, HUNCH);
    return sex ? [HUNCHES[sex]] : [];
}

/** Good enough to tell who "she" is. */
export function probableSex(character: Character): Sex | undefined {
    return settledSex(character) ?? weigh(character, GENDER.hint);
}
