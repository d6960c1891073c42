import { maxBy } from '../../core/collections';
import { GENDER, NOBLE, PERSON } from '../../core/evidence';
import type { PersonName } from '../../core/types';
import type { Grammar } from './grammar';

function withoutParticles(words: string[], grammar: Grammar): string[] {
    return words.filter((word, at) => at === words.length - 1 || !grammar.particles.has(word.toLowerCase()));
}

/** The words of a name without initials and particles, and where its first particle stood. */
function unitsOf(words: string[], grammar: Grammar): { units: string[]; surnameAt: number } {
    const whole = words.filter(word => word.replace('.', '').length > 1);
    const particleAt = whole.findIndex((word, at) => at < whole.length - 1 && grammar.particles.has(word.toLowerCase()));
    return { units: withoutParticles(whole, grammar), surnameAt: particleAt };
}

function partsOf(words: string[], grammar: Grammar): Pick<PersonName, 'given' | 'middle' | 'family' | 'lone'> {
    const { units, surnameAt } = unitsOf(words, grammar);
    const partOf = (word: string): string | undefined => grammar.lexicon.lookUp(word).part;
    // Speech shortens Иванович to Иваныч.
    const patronymic = (word: string): string => word.replace(/(?:[ое]в)?[иы]ч$/, 'ич');
    if (words.length === 1 && partOf(words[0]) === 'middle') return { lone: words[0], middle: patronymic(words[0]) };
    if (units.length < 2) return surnameAt === 0 || units.length < words.length ? { family: units[0] } : { lone: units[0] };
    const middleAt = units.findIndex((word, at) => at > 0 && partOf(word) === 'middle');
    if (middleAt > 0) return { given: units[middleAt - 1], middle: patronymic(units[middleAt]), family: units[middleAt + 1] ?? units[middleAt - 2] };
    const [first, last] = [units[0], units.at(-1)!];
    return grammar.table.surnames && partOf(first) === 'family' && partOf(last) === 'given' ? { given: last, family: first } : { given: first, family: last };
}

/** A name without titles. */
export function plainName(words: string[], grammar: Grammar): PersonName {
    const parts = partsOf(words, grammar);
    const entries = withoutParticles(words, grammar).map(word => ({ word, ...grammar.lexicon.lookUp(word) }));
    // Only a surname that declines says anything about gender: Mr. Lindsay is no woman.
    const telling = entries.filter(({ word, part }) => word !== parts.family || (part !== 'given' && grammar.table.surnames));
    const lean = maxBy(telling, entry => Math.abs(entry.lean))?.lean ?? 0;
    const [head] = entries;
    const isPhrase = entries.every(entry => entry.common) && !entries.at(-1)!.part;
    const full = entries.length > 1 && ((head.part === 'given' && !isPhrase) || parts.middle !== undefined);
    const isPlace = words.length > 1 && (grammar.placeOpeners.has(words[0].toLowerCase()) || grammar.placeWords.has(words.at(-1)!.toLowerCase()));
    const ofWords =
        entries.length > 1 && entries.every(entry => entry.common)
            ? -PERSON.enough
            : entries.reduce((sum, entry) => sum + entry.personhood, 0) / entries.length + (entries.length > 1 ? PERSON.hint / 2 : 0);
    // Ann Hall may be a person, if the text treats her as one.
    const personhood = isPlace ? (full ? -PERSON.hint : PERSON.never) : full ? PERSON.enough : ofWords;
    return { text: words.join(' '), ...parts, lean, personhood, vocative: head.vocative, common: entries.every(entry => entry.common) };
}

/**
 * A name after a title such as Mr. or Lady. The title stays in its text where a relative could bear the same name without it.
 * `isGiven` tells whether a single word after the title is a given name.
 */
export function titledName(written: string, words: string[], grammar: Grammar, isGiven: (word: string, title: string) => boolean): PersonName {
    const { spelledOut, title = spelledOut, lean: leanOfTitle } = grammar.personWords.get(written.toLowerCase().replace('.', ''))!;
    const sex = Math.trunc(leanOfTitle);
    const name = plainName(words, grammar);
    const text = grammar.table.titlesTrail ? `${name.text} ${written}` : `${written} ${name.text}`;
    const titled = { ...name, title, untitled: name.text, lean: sex * GENDER.certain, personhood: PERSON.enough };
    // A surname that shows its gender needs no title.
    if (grammar.table.surnames && name.lean * sex >= GENDER.likely) return { ...name, personhood: PERSON.enough };
    if (name.lone) {
        if (!isGiven(name.lone, title!)) return { ...titled, text, lone: undefined, family: name.lone };
        return NOBLE.has(title!) ? { ...titled, text, lone: undefined, given: name.lone } : { ...name, personhood: PERSON.enough };
    }
    // Mrs. John Hale is not John.
    if (name.given && title === 'mrs' && name.lean > 0) return { ...titled, text, given: undefined, family: name.text };
    if (!name.given || NOBLE.has(title!)) return { ...titled, text };
    return title === 'mrs' && name.family && !grammar.table.titlesTrail ? { ...titled, implies: `${written} ${name.family}` } : titled;
}

/** A rank or a kinship word that serves as a name. It needs speech tags to count as one. */
export function roleName(text: string, grammar: Grammar): PersonName {
    const { lemma, lean } = grammar.personWords.get(text.toLowerCase())!;
    return { text, role: lemma, lean: lean * GENDER.enough, personhood: -PERSON.enough };
}

export function isListedGiven(word: string, title: string, grammar: Grammar): boolean {
    const { part, lean } = grammar.lexicon.lookUp(word);
    if (title === 'sir' || grammar.table.titlesTrail) return true;
    return part === 'given' && (title === 'lord' ? lean > 0 : (title === 'miss' || title === 'lady') && lean <= -GENDER.likely);
}

/** Takes apart a form that a glossary lists. */
export function parseName(text: string, grammar: Grammar): PersonName {
    const words = text.split(/\s+/).filter(Boolean);
    const titleAt = grammar.table.titlesTrail ? words.length - 1 : 0;
    const personWord = grammar.personWords.get(words[titleAt]?.toLowerCase().replace('.', ''));
    if (!words.length) return { text, lean: 0, personhood: 0 };
    if (words.length === 1)
        return grammar.personWords.has(words[0].toLowerCase()) ? { ...roleName(words[0], grammar), lone: words[0] } : plainName(words, grammar);
    const rest = words.toSpliced(titleAt, 1);
    if (!personWord?.title && !(personWord?.kind === 'rank' && rest.length === 1)) return plainName(personWord ? rest : words, grammar);
    return titledName(words[titleAt], rest, grammar, (word, title) => NOBLE.has(title) && isListedGiven(word, title, grammar));
}
