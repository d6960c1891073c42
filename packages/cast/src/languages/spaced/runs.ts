import { LANGUAGES } from '@facing/contract';

import { addTo } from '../../core/collections';
import { PERSON } from '../../core/evidence';
import type { Grammar } from './grammar';
import type { Run, Word } from './types';

const LONGEST_NAME = 5;
const LONGEST_HEADING = 14;
/** A word that is this many times commoner in lower case owes its capital to emphasis or a lost quotation mark. */
const STRAY_CAPITAL = 5;
const LATIN = /^\p{Script=Latin}/u;
const FOREIGN_TITLE = /^(?:m-?(?:lle|me|r)|mademoiselle|madame|monsieur|de)$/;
const ROMAN_NUMERAL = /^[IVXLC]+$/;

/** How a chapter uses each word: capitalised where no sentence begins, and in lower case. */
export interface Usage {
    named: Map<string, number>;
    lowerCase: Map<string, number>;
}

/** Headings capitalise any word. */
function isHeading(words: Word[]): boolean {
    if (words.length > LONGEST_HEADING || !words.every(word => word.capital || word.text.length < 5)) return false;
    return words[0]?.lower === 'chapter' || !/[.,!?…:;"”»’'—]/.test(words.at(-1)?.after ?? '');
}

export function usageOf(paragraphs: Word[][], knownWords: string[]): Usage {
    const usage: Usage = { named: new Map(knownWords.map(word => [word, Infinity])), lowerCase: new Map() };
    for (const words of paragraphs) {
        if (isHeading(words)) continue;
        for (const word of words) {
            if (!word.capital) addTo(usage.lowerCase, word.lower);
            else if (!word.opensSentence) addTo(usage.named, word.text);
        }
    }
    return usage;
}

function isNameWord(word: Word, next: Word | undefined, insideRun: boolean, usage: Usage, grammar: Grammar): boolean {
    if (!word.capital || grammar.pronouns.has(word.lower) || grammar.notNames.has(word.lower)) return false;
    if (word.text === word.text.toUpperCase()) return word.text.length === 1 && word.after.startsWith('.') && next?.capital === true && !next.opensClause;
    if (/^\p{L}-\p{L}/u.test(word.text) || ROMAN_NUMERAL.test(word.text)) return false;
    const entry = grammar.lexicon.lookUp(word.text);
    const common = entry.common || usage.lowerCase.has(word.lower);
    const isStrayCapital =
        !entry.part && (usage.lowerCase.get(word.lower) ?? 0) > STRAY_CAPITAL * (usage.named.get(word.text) ?? 0) && usage.named.has(word.text);
    if (isStrayCapital && !insideRun) return false;
    if (!word.opensSentence)
        return !common || !(grammar.modifiers.has(word.lower) || (grammar.prepositions.has(word.lower) && !grammar.particles.has(word.lower)));
    if (!common) return !grammar.lexicon.lacksDictionary || entry.part !== undefined || usage.named.has(word.text);
    if (grammar.modifiers.has(word.lower) || grammar.prepositions.has(word.lower)) return false;
    // "Will you come?" and "Hope is all we have" name nobody, even in a book about Will and Hope.
    const follower = next && !next.opensClause ? next : undefined;
    if (follower && (grammar.pronouns.has(follower.lower) || grammar.articles.has(follower.lower) || /^(?:you|we|they|it|not)$/.test(follower.lower)))
        return false;
    const acts = follower !== undefined && (grammar.lexicon.isVerb?.(follower.lower) ?? grammar.agreementOf(follower.lower) !== 0);
    if (usage.named.has(word.text)) return !usage.lowerCase.has(word.lower) || entry.part !== undefined || acts;
    return (
        entry.personhood >= PERSON.hint &&
        !usage.lowerCase.has(word.lower) &&
        ((acts && !/^(?:was|is|has|had)$/.test(follower.lower)) || follower?.capital === true)
    );
}

/** Russian novels quote whole French sentences. A word in Latin letters is a name there only among Cyrillic words, and never part of a Cyrillic name. */
function isQuotedForeign(words: Word[], at: number, run: Run, grammar: Grammar): boolean {
    if (LANGUAGES[grammar.code].script !== 'cyrillic') return false;
    const isLatin = (word?: Word): boolean => word !== undefined && LATIN.test(word.text);
    if (run.core.length && isLatin(run.core[0]) !== isLatin(words[at])) return true;
    if (!isLatin(words[at])) return false;
    const neighbours = [words[at - 1], words[at + 1]].filter(word => word && !FOREIGN_TITLE.test(word.lower));
    return words[at].opensSentence ? isLatin(words[at + 1]) || words[at + 1]?.capital !== false : neighbours.some(word => isLatin(word) && !word.capital);
}

function isTitle(word: Word, grammar: Grammar): boolean {
    const kind = grammar.personWords.get(word.lower)?.kind;
    return kind !== undefined && kind !== 'person';
}

/** Finds the runs of capitalised words that may be names. A capitalised title with no name after it is a run with no core. */
export function findRuns(words: Word[], usage: Usage, grammar: Grammar): Run[] {
    const runs: Run[] = [];
    if (isHeading(words)) return runs;
    const follows = (at: number): boolean => at < words.length && !words[at].opensClause;
    const isName = (at: number, insideRun: boolean): boolean => isNameWord(words[at], words[at + 1], insideRun, usage, grammar);
    const lowerCaseTitles = grammar.code !== 'en';

    for (let first = 0; first < words.length; first++) {
        const run: Run = { first, last: first, titles: [], core: [] };
        let at = first;
        const inRun = (): boolean => at === first || follows(at);
        while (
            inRun() &&
            run.titles.length < LONGEST_NAME &&
            isTitle(words[at], grammar) &&
            (words[at].capital || lowerCaseTitles || grammar.personWords.get(words[at].lower)!.kind !== 'rank')
        )
            run.titles.push(words[at++]);
        while (inRun() && run.core.length < LONGEST_NAME) {
            const word = words[at];
            const isParticle = at > first && grammar.particles.has(word.lower) && follows(at + 1) && words[at + 1].capital;
            if (run.core.length && isTitle(word, grammar) && (grammar.table.titlesTrail || follows(at + 1))) {
                if (grammar.table.titlesTrail) run.titles.push(words[at++]);
                if (grammar.table.titlesTrail || words[at + 1].capital) break;
            }
            const isNoun = !run.titles.length && !run.core.length && grammar.personWords.has(word.lower);
            if (isNoun || isQuotedForeign(words, at, run, grammar)) break;
            if (!isParticle && !isName(at, at > first) && !(run.titles.length && word.capital && !run.core.length && grammar.notNames.has(word.lower))) break;
            run.core.push(words[at++]);
        }
        // In "Mr. King" the second title is the surname.
        if (!run.core.length && run.titles.length > 1 && run.titles.at(-1)!.capital && grammar.personWords.get(run.titles[0].lower)?.title)
            run.core.push(run.titles.pop()!);
        if (!run.core.length && !run.titles.some(title => title.capital && !title.opensSentence)) continue;
        if (run.core.length && run.core.every(word => word.text.length === 1)) continue;
        run.last = at - 1;
        runs.push(run);
        first = run.last;
    }
    return runs;
}
