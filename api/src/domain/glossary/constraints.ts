import { type LanguageCode, LANGUAGES, type Script } from '@facing/contract';
import type { LanguagePair } from '@facing/engine/translation';

import { AGREEING_VERB, ENGLISH_OBJECT, SEXES, TARGET_PRONOUNS } from './gendered-words';
import type { KnownGender } from './scenes';
import { isUnspaced, overlapsAny, type Stretch } from './text';

/** GBNF has no script classes. Latin letters are at home everywhere, so they are never forbidden. */
const RANGES = { cyrillic: '\\u0400-\\u04ff', kana: '\\u3040-\\u30ff', han: '\\u3400-\\u9fff', hangul: '\\uac00-\\ud7af' };
const RANGES_OF: Record<Script, string[]> = {
    latin: [],
    cyrillic: [RANGES.cyrillic],
    japanese: [RANGES.kana, RANGES.han],
    chinese: [RANGES.han],
    korean: [RANGES.hangul],
};
/** In these, an apostrophe after a name is the English possessive, copied. */
const WITHOUT_APOSTROPHES: LanguageCode[] = ['es', 'pt', 'cs', 'id', 'ru'];
/** How much later than in the source a name may come, in words. */
const WORDS_OF_SLACK = 3;

const takesSuffixes = (language: LanguageCode): boolean => isUnspaced(language) || language === 'ko';

/** A GBNF string. Escaping all but letters and digits keeps any text from being read as grammar. */
function literal(text: string): string {
    return `"${text.replace(/[^\p{L}\p{N} ]/gu, mark => `\\U${mark.codePointAt(0)!.toString(16).padStart(8, '0')}`)}"`;
}

/** The source's letters that the target does not have, for a character class. */
function foreignLetters({ src, dst }: LanguagePair): string {
    if (src === 'en' && WITHOUT_APOSTROPHES.includes(dst)) return "'’";
    return RANGES_OF[LANGUAGES[src].script].filter(range => !RANGES_OF[LANGUAGES[dst].script].includes(range)).join('');
}

/** Line breaks are allowed, since some models end their answer with one. */
const anyText = (pair: LanguagePair): string => `[^\\x00${foreignLetters(pair)}]*`;

/** Keeps a model from copying the source. Undefined where the two languages share their letters. */
export function scriptGrammar(pair: LanguagePair): string | undefined {
    return foreignLetters(pair) ? `root ::= ${anyText(pair)}` : undefined;
}

/** Whether a name came back with a piece of the source stuck to it, such as an honorific. */
export function hasForeignSuffix(answer: string, names: Stretch[], pair: LanguagePair): boolean {
    const foreign = new RegExp(`[${foreignLetters(pair)}]`);
    return names.some(({ end }) => foreign.test(answer.charAt(end)));
}

function capitalize(word: string): string {
    return word[0].toUpperCase() + word.slice(1);
}

/** What the pronouns of an answer are held to. */
export interface PronounRule {
    only: KnownGender;
    /** A neutral character's stand-in, which may take the place of any pronoun. */
    ownName?: string;
    /** A bystander's, for an object that the source left out: "hugged her" may be right, and becomes "hugged Ann". */
    objectName?: string;
    /** The source may have left out an object who has no name to go by. */
    freeObjects: boolean;
}

/** The first pronoun of a gender that the piece does not have. Names are passed over: He may be a surname. */
export function findWrongPronoun(answer: string, { only, freeObjects }: PronounRule, dst: LanguageCode, names: Stretch[]): RegExpExecArray | undefined {
    const wrong = SEXES.filter(sex => sex !== only).flatMap(sex => TARGET_PRONOUNS[dst]?.found[sex] ?? []);
    return wrong
        .flatMap(pattern => [...answer.matchAll(new RegExp(pattern, `${pattern.flags}g`))])
        .filter(({ index }) => !overlapsAny({ start: index, end: index + 1 }, names) && !(freeObjects && ENGLISH_OBJECT.test(answer.slice(index))))
        .sort((a, b) => a.index - b.index)[0];
}

/**
 * Has the model write the answer again as far as the wrong pronoun, choose a right word there, and go on freely, so that what follows agrees.
 * A grammar that merely forbade "he" would let its token through as the start of "her", and the model would be left to finish that word.
 * Null when the language offers nothing else.
 */
export function pronounGrammar(answer: string, wrong: RegExpExecArray, { only, ownName, objectName }: PronounRule, pair: LanguagePair): string | null {
    const { dst } = pair;
    const { offered, alsoThings } = TARGET_PRONOUNS[dst]!;
    const before = answer.slice(0, wrong.index);
    const kept = alsoThings ? before.replace(AGREEING_VERB, '') : before;
    const isCapital = /^\p{Lu}/u.test(answer.slice(kept.length));
    const pronouns = offered[only].map(word => (isCapital ? capitalize(word) : word));
    const isObject = ENGLISH_OBJECT.test(answer.slice(wrong.index));
    const choices = [...pronouns, ownName, dst === 'en' && ownName && `${ownName}'s`, isObject && objectName].filter(choice => typeof choice === 'string');
    const isContracted = /^['’]\p{L}/u.test(answer.slice(wrong.index + wrong[0].length));
    const wordEnd = takesSuffixes(dst) ? '' : `[ \\n.,;:!?”"<—…${isContracted ? "'’" : ''}]`;
    return choices.length === 0 ? null : `root ::= " "? ${literal(kept)} (${choices.map(literal).join(' | ')}) ${wordEnd} ${anyText(pair)}`;
}

/** The answer must hold each name, in order, and no later than about where the source has it. It cannot end a sentence before one. */
export function namesGrammar(names: { standIn: string; wordsBefore: number }[], pair: LanguagePair): string {
    const { dst } = pair;
    const word = isUnspaced(dst) ? `[^\\n。！？${foreignLetters(pair)}]{1,2}` : `[^\\n .!?${foreignLetters(pair)}]{1,24} " "`;
    const parts = names.map(({ standIn, wordsBefore }, at) => {
        const parting = at > 0 && !isUnspaced(dst) ? '[^\\n .!?]{0,3} " "' : '';
        return `${parting} word{0,${wordsBefore + WORDS_OF_SLACK}} ${literal(standIn)}`;
    });
    return `root ::= " "? ["“«]? ${parts.join(' ')} ${takesSuffixes(dst) ? anyText(pair) : `([ \\n.,;:!?'’”"»<—…] ${anyText(pair)})?`}\nword ::= ${word}`;
}
