import { anyOf, listOf, tableOf } from '../../core/collections';
import { FEMALE, MALE } from '../../core/evidence';
import type { Lean } from '../../core/types';
import type { PersonWord } from './references';

interface Lists {
    male: string;
    female: string;
    either?: string;
}

export const leansOf = ({ male, female, either }: Lists): Map<string, Lean> => tableOf([0, either], [MALE, male], [FEMALE, female]);

/** `people` may mean anybody in the cast; `trades` mean a stranger unless a character bears them. */
export function personWordsOf(lists: { narrator: string; pronouns: Lists; people: Lists; trades: Lists }): Map<string, PersonWord> {
    return new Map<string, PersonWord>([
        ...Array.from(leansOf(lists.trades), ([word, lean]): [string, PersonWord] => [word, { kind: 'noun', lean, epithet: word }]),
        ...Array.from(leansOf(lists.people), ([word, lean]): [string, PersonWord] => [word, { kind: 'noun', lean }]),
        ...Array.from(leansOf(lists.pronouns), ([word, lean]): [string, PersonWord] => [word, { kind: 'pronoun', lean }]),
        ...listOf(lists.narrator).map((word): [string, PersonWord] => [word, { kind: 'narrator' }]),
    ]);
}

/** Reads the gender of a word from a table where `pattern` finds one. In the pattern, `%` stands for the word. */
export function leanFinder(pattern: string, leans: Map<string, Lean>): (text: string) => Lean {
    const finder = new RegExp(pattern.replace('%', `(${anyOf(leans.keys())})`), 'u');
    return text => leans.get(finder.exec(text)?.[1] ?? '') ?? 0;
}

export function nounLeans(words: Map<string, PersonWord>): Map<string, Lean> {
    return new Map([...words].flatMap(([word, { kind, lean }]) => (kind === 'noun' ? [[word, lean ?? 0] as const] : [])));
}

/** Weighs the marks of men's and of women's speech in a line. */
export function voiceReader(male: RegExp, female: RegExp, weight: number): (line: string) => Lean {
    return line => (Number(male.test(line)) - Number(female.test(line))) * weight;
}
