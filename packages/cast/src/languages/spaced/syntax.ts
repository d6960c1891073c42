import type { Lean, Reference } from '../../core/types';
import type { Grammar } from './grammar';
import type { Word } from './types';

const MOST_MODIFIERS = 3;
const TAG_WORDS = 6;
const VERB_REACH = 3;
const CALL_ENDS = /^[_*]?(?:[,.!?;:…—–]|--|\s[—–-])/;
const PARTICLE = /^(?:in|on|out|up|back|forth)$/;
const CONJUNCTION = /^(?:and|but|or|when|while|as|that|if|then|so|until|till|before|after|because|though|although|yet|now|where|which|whom)$/;

/** The index of the first word of the phrase whose head begins at `first`: "my poor old friend". */
function phraseStart(words: Word[], first: number, grammar: Grammar): number {
    let start = first;
    while (first - start < MOST_MODIFIERS && !words[start].opensClause && grammar.modifiers.has(words[start - 1].lower)) start--;
    return start;
}

/** The word that governs a phrase, such as its preposition or verb. */
export function governorOf(words: Word[], first: number, grammar: Grammar): Word | undefined {
    const start = phraseStart(words, first, grammar);
    return words[start].opensClause ? undefined : words[start - 1];
}

export function followerOf(words: Word[], last: number): Word | undefined {
    return words[last + 1]?.opensClause ? undefined : words[last + 1];
}

export function followsArticle(words: Word[], first: number, grammar: Grammar): boolean {
    const start = phraseStart(words, first, grammar);
    return start < first && grammar.articles.has(words[start].lower);
}

/** Whether a word is in the first clause after a line of speech, and not its first word. */
export function isInTrailingTag(words: Word[], at: number): boolean {
    let start = at;
    while (at - start < TAG_WORDS && !words[start].opensClause) start--;
    return !words[at].spoken && start < at && words[start - 1]?.spoken === true;
}

/** Only a person stands in "said the ferryman", whether or not a list has the word. */
export function isSpeakingNoun(words: Word[], at: number, grammar: Grammar): boolean {
    const word = words[at];
    if (word.spoken || word.capital || !grammar.table.notRoles || grammar.table.notRoles.test(word.lower) || !followsArticle(words, at, grammar)) return false;
    const verbAt = phraseStart(words, at, grammar) - 1;
    const follower = followerOf(words, at)?.lower;
    if (words[verbAt]?.spoken) return follower !== undefined && grammar.speechVerb.test(follower);
    const endsPhrase = follower === undefined || follower.endsWith('ly') || grammar.prepositions.has(follower) || grammar.placePrepositions.has(follower);
    return endsPhrase && words[verbAt - 1]?.spoken === true && grammar.speechVerb.test(words[verbAt].lower);
}

/** The gender shown by a verb beside a phrase. A verb before it may have its subject already. */
export function agreementAround(words: Word[], first: number, last: number, clauseTaken: boolean, grammar: Grammar): Lean {
    if (!grammar.table.agreement) return 0;
    const governor = governorOf(words, first, grammar);
    let lean = governor && !clauseTaken ? grammar.agreementOf(governor.lower) : 0;
    for (let at = last; !lean && at < last + VERB_REACH && followerOf(words, at)?.capital === false; at++) lean = grammar.agreementOf(words[at + 1].lower);
    return lean;
}

/** A name that a speaker calls out: set off by punctuation, and neither an item of a list nor an apposition. */
function isAddress(words: Word[], first: number, last: number, grammar: Grammar): boolean {
    const start = phraseStart(words, first, grammar);
    const [previous, next] = [words[start - 1], words[last + 1]];
    const { after } = words[last];
    const loosely = !words[start].opensClause && /^(?:oh|ah|yes|no|please|thanks|hello|hi|hey|morning|night|bye)$/.test(previous.lower);
    if ((!words[start].opensClause && !loosely) || !(CALL_ENDS.test(after) || !next?.spoken) || grammar.articles.has(words[start].lower)) return false;
    if (next?.spoken && !next.opensSentence && (next.capital ? !grammar.pronouns.has(next.lower) : /^(?:who|whom|whose|котор)/.test(next.lower))) return false;
    if (words[start].opensSentence) return /^[_*]?[,!—-]/.test(after);
    return !(previous.capital && !previous.opensSentence && !grammar.pronouns.has(previous.lower)) && grammar.personWords.get(previous.lower)?.kind !== 'kin';
}

/** `clauseTaken` says that somebody was already named in this clause. */
function isSubject(words: Word[], first: number, last: number, clauseTaken: boolean, grammar: Grammar): boolean {
    const governor = governorOf(words, first, grammar);
    const { isVerb } = grammar.lexicon;
    if (!governor) return true;
    const at = words.lastIndexOf(governor, first);
    // "Put in Tom" is a speech tag.
    if (
        isVerb &&
        words[at - 2]?.spoken &&
        !governor.spoken &&
        PARTICLE.test(governor.lower) &&
        grammar.speechVerb.test(`${words[at - 1].lower} ${governor.lower}`)
    )
        return true;
    if (grammar.prepositions.has(governor.lower)) return false;
    if (!isVerb) return !clauseTaken;
    if (CONJUNCTION.test(governor.lower) && !clauseTaken) return true;
    const inverted = !clauseTaken && (words[at - 1]?.spoken || governor.opensClause || words[at - 1].lower.endsWith('ly')) && !governor.lower.endsWith('ing');
    if (inverted && (grammar.speechVerb.test(governor.lower) || (words[at - 1]?.spoken && isVerb(governor.lower)))) return true;
    const follower = followerOf(words, last);
    return follower !== undefined && isVerb(follower.lower);
}

export function roleOf(words: Word[], first: number, last: number, clauseTaken: boolean, grammar: Grammar): Reference['role'] {
    if (words[last].possessive || grammar.table.voice?.test(governorOf(words, first, grammar)?.lower ?? '')) return 'possessor';
    if (words[first].spoken && isAddress(words, first, last, grammar)) return 'address';
    return isSubject(words, first, last, clauseTaken, grammar) ? 'subject' : 'other';
}
