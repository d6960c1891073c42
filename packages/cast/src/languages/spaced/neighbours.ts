import { PERSON } from '../../core/evidence';
import { givenNamesOf } from '../given-names';
import type { Decliner } from './declension';
import type { Grammar } from './grammar';
import type { Run, Word } from './types';

const NO_CLUES = { title: 0, verb: 0, afterPreposition: false };

/** Whether a run's first word belongs to another phrase than the given name after it: "in Paris Ann slept", "отдал Зотову Глеб". */
function opensWithStranger({ first, core }: Run, words: Word[], grammar: Grammar, decline?: Decliner): boolean {
    const [head, next] = core.slice(0, 2).map(({ text }) => {
        const base = decline?.([text], NO_CLUES).words[0] ?? text;
        return { ...grammar.lexicon.lookUp(base), declined: base !== text };
    });
    if (next?.part !== 'given') return false;
    if (head.personhood < PERSON.hint && !head.common) return grammar.placePrepositions.has(words[first - 1]?.lower);
    return head.part === 'family' ? head.declined !== next.declined : head.part === 'given' && next.declined && head.lean * next.lean < 0;
}

/** "Брат Нины" is Nina's brother, and "брат Глеб" is Gleb. */
function ownsRelative({ titles, core }: Run, grammar: Grammar, decline: Decliner): boolean {
    const relative = grammar.personWords.get(titles.at(-1)?.lower ?? '');
    if (relative?.kind !== 'kin' || !core.length) return false;
    const [base] = decline(
        core.map(word => word.text),
        { ...NO_CLUES, afterRelative: true },
    ).words;
    const { lean } = grammar.lexicon.lookUp(base);
    return base !== core[0].text && (relative.lemma === titles.at(-1)!.lower || lean * relative.lean < 0);
}

/** Parts words that only happen to stand side by side. */
export function partNeighbours(run: Run, words: Word[], grammar: Grammar, decline?: Decliner): Run[] {
    if (decline && ownsRelative(run, grammar, decline)) return [{ ...run, first: run.first + run.titles.length, titles: [] }];
    if (run.core.length < 2 || grammar.table.titlesTrail || !opensWithStranger(run, words, grammar, decline)) return [run];
    const last = run.first + run.titles.length;
    return [
        { ...run, last, core: run.core.slice(0, 1) },
        { first: last + 1, last: run.last, titles: [], core: run.core.slice(1) },
    ];
}

/** German and Dutch write a possessive without an apostrophe, and German capitalises what is owned: "Annas Jacke" is no full name. */
export function markBarePossessives(paragraphs: Word[][], grammar: Grammar): void {
    const capitalised = new Set(paragraphs.flatMap(words => words.flatMap(word => (word.capital ? [word.text] : []))));
    const listed = givenNamesOf(grammar.code);
    for (const words of paragraphs) {
        words.forEach((word, at) => {
            const stem = word.text.slice(0, -1);
            if (!word.text.endsWith('s') || listed.has(word.text) || !(listed.has(stem) || capitalised.has(stem)) || words[at + 1]?.opensClause !== false)
                return;
            if (grammar.lexicon.lookUp(stem).part !== 'given' || grammar.personWords.has(words[at - 1]?.lower)) return;
            Object.assign(word, { text: stem, lower: stem.toLowerCase(), end: word.end - 1, possessive: true });
            words[at + 1].opensClause = true;
        });
    }
}
