import { addTo, memoize } from '../../core/collections';
import { PERSON } from '../../core/evidence';
import { givenNamesOf } from '../given-names';
import type { Decliner } from './declension';
import type { Grammar } from './grammar';
import { followsArticle } from './syntax';
import type { Entry, Run, Word } from './types';

const NO_CLUES = { title: 0, verb: 0, afterPreposition: false };
const GENITIVE = /(?:[ая]|го)$/;

type Alone = Entry & { text: string; base: string; declined: boolean };

/** What a word is, whatever stands beside it. */
function readAlone(text: string, grammar: Grammar, decline?: Decliner): Alone {
    const base = decline?.([text], NO_CLUES).words[0] ?? text;
    return { ...grammar.lexicon.lookUp(base), text, base, declined: base !== text };
}

/** Whether a run's first word belongs to another phrase than the given name after it: "in Paris Ann slept", "отдал Зотову Глеб". */
function opensWithStranger({ first }: Run, [head, next]: Alone[], words: Word[], grammar: Grammar): boolean {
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

/** The words of one name agree in case, and it has one surname. "Сказал Зотов Глебу" names two people. */
function disagree(head: Alone, next: Alone): boolean {
    const isMan = ({ base, lean }: Alone): boolean => lean > 0 && /[^аеиоуыэюя]$/.test(base);
    if (next.part === 'middle') return false;
    if (head.part === 'family' && next.part === 'family') return true;
    // After a woman's patronymic, Зотова is her surname and no case of Зотов.
    const leavesWomansName = head.part === 'middle' && !GENITIVE.test(next.text);
    if (head.declined !== next.declined) return next.declined ? isMan(head) || leavesWomansName : isMan(next);
    return head.declined && isMan(head) && isMan(next) && GENITIVE.test(head.text) !== GENITIVE.test(next.text);
}

/** Gives a function that parts words which only happen to stand side by side. `runs` are the chapter's, and `known` the glossary's names. */
export function createParter(runs: Run[], known: string[][], grammar: Grammar, decline?: Decliner): (run: Run, words: Word[]) => Run[] {
    const read = memoize((text: string) => readAlone(text, grammar, decline));
    const keyOf = (name: string[]): string => name.map(word => read(word).base).join(' ');
    const uses = new Map(known.map(name => [keyOf(name), Infinity]));
    for (const { core } of runs) addTo(uses, keyOf(core.map(word => word.text)));

    // "To the Wizard Ann bowed": the pair occurs once, and each of its words is a name by itself.
    function meetByChance({ first, titles, core }: Run, words: Word[]): boolean {
        const texts = core.map(word => word.text);
        if (core.length !== 2 || uses.get(keyOf(texts))! > 1 || !uses.has(keyOf(texts.slice(1)))) return false;
        const [head, next] = texts.map(read);
        if (titles.length || !uses.has(head.base)) return false;
        if (!head.part && followsArticle(words, first, grammar)) return true;
        // Where names decline, nobody has two given names.
        return decline !== undefined && head.part !== 'family' && next.part === 'given';
    }

    return (run, words) => {
        if (decline && ownsRelative(run, grammar, decline)) return [{ ...run, first: run.first + run.titles.length, titles: [] }];
        if (run.core.length < 2 || grammar.table.titlesTrail) return [run];
        const alone = run.core.map(({ text }) => read(text));
        const cut =
            opensWithStranger(run, alone, words, grammar) || meetByChance(run, words)
                ? 1
                : alone.findIndex((word, at) => decline && at > 0 && disagree(alone[at - 1], word));
        if (cut < 0) return [run];
        const first = run.first + run.titles.length + cut;
        return [
            { ...run, last: first - 1, core: run.core.slice(0, cut) },
            { first, last: run.last, titles: [], core: run.core.slice(cut) },
        ];
    };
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
