import { maxBy } from './collections';
import { GENDER, sexOf } from './evidence';
import type { Character, Sex } from './types';

/** How many times the evidence for a gender must outweigh that against it. */
const MARGIN = 2.5;

function settledSex({ term }: Character): Sex | undefined {
    return term?.gender === 'male' || term?.gender === 'female' ? term.gender : undefined;
}

function weigh({ names, evidence }: Character, enough: number): Sex | undefined {
    const ofName = maxBy(names, name => Math.abs(name.lean))?.lean ?? 0;
    if (Math.abs(ofName) >= GENDER.certain) return sexOf(ofName);
    const [male, female] = [evidence.male + Math.max(0, ofName), evidence.female + Math.max(0, -ofName)];
    return Math.max(male, female) >= MARGIN * Math.min(male, female) ? sexOf(male - female, enough) : undefined;
}

/** Only on strong evidence, since a gender once given stays. */
export function provenSex(character: Character): Sex | undefined {
    return settledSex(character) ?? weigh(character, GENDER.enough);
}

/** Good enough to tell who "she" is. */
export function probableSex(character: Character): Sex | undefined {
    return settledSex(character) ?? weigh(character, GENDER.hint);
}
