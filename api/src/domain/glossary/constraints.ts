import type { LanguageCode } from '@facing/contract';

import { AGREEING_VERB, SEXES, TARGET_PRONOUNS } from './gendered-words';
import type { KnownGender } from './scenes';

const ANY = '[^\\n]*';
const UNSPACED_TARGETS: LanguageCode[] = ['ja', 'zh', 'zh-TW'];
/** How much later than in the source a name may come, in words. */
const WORDS_OF_SLACK = 3;

/** A GBNF string. Escaping all but letters and digits keeps any text from being read as grammar. */
function literal(text: string): string {
    return `"${text.replace(/[^\p{L}\p{N} ]/gu, mark => `\\U${mark.codePointAt(0)!.toString(16).padStart(8, '0')}`)}"`;
}

function capitalize(word: string): string {
    return word[0].toUpperCase() + word.slice(1);
}

/** The first pronoun of a gender that the passage does not have. Names are passed over: He may be a surname. */
export function findWrongPronoun(answer: string, only: KnownGender, dst: LanguageCode, names: { start: number; end: number }[]): RegExpExecArray | undefined {
    const wrong = SEXES.filter(sex => sex !== only).flatMap(sex => TARGET_PRONOUNS[dst]?.found[sex] ?? []);
    return wrong
        .flatMap(pattern => [...answer.matchAll(new RegExp(pattern, `${pattern.flags}g`))])
        .filter(({ index }) => !names.some(({ start, end }) => start <= index && index < end))
        .sort((a, b) => a.index - b.index)[0];
}

/**
 * Has the model write the answer again as far as the wrong pronoun, choose a right one there, and go on freely, so that what follows agrees.
 * A grammar that merely forbade "he" would let its token through as the start of "her", and the model would be left to finish that word.
 */
export function pronounGrammar(answer: string, wrong: RegExpExecArray, only: KnownGender, dst: LanguageCode, name?: string): string {
    const { offered, alsoThings } = TARGET_PRONOUNS[dst]!;
    const before = answer.slice(0, wrong.index);
    const kept = alsoThings ? before.replace(AGREEING_VERB, '') : before;
    const isCapital = /^\p{Lu}/u.test(answer.slice(kept.length));
    const choices = [
        ...offered[only].map(word => (isCapital ? capitalize(word) : word)),
        ...(only === 'neutral' && name ? [name, ...(dst === 'en' ? [`${name}'s`] : [])] : []),
    ];
    const isContracted = /^['’]\p{L}/u.test(answer.slice(wrong.index + wrong[0].length));
    const wordEnd = UNSPACED_TARGETS.includes(dst) || dst === 'ko' ? '' : `[ .,;:!?”"<—…${isContracted ? "'’" : ''}]`;
    return `root ::= " "? ${literal(kept)} (${choices.map(literal).join(' | ')}) ${wordEnd} ${ANY}`;
}

/** The answer must hold each name, in order, and no later than about where the source has it. It cannot end a sentence before one. */
export function namesGrammar(names: { standIn: string; wordsBefore: number }[], dst: LanguageCode): string {
    const isUnspaced = UNSPACED_TARGETS.includes(dst);
    const word = isUnspaced ? '[^\\n。！？]{1,2}' : '[^\\n .!?]{1,24} " "';
    const parts = names.map(({ standIn, wordsBefore }, at) => {
        const parting = at > 0 && !isUnspaced ? '[^\\n .!?]{0,3} " "' : '';
        return `${parting} word{0,${wordsBefore + WORDS_OF_SLACK}} ["“«]? ${literal(standIn)}`;
    });
    return `root ::= " "? ${parts.join(' ')} ${isUnspaced || dst === 'ko' ? ANY : `([ .,;:!?'’”"»<—…] ${ANY})?`}\nword ::= ${word}`;
}
