import { type LanguageCode, LANGUAGES, type Script } from '../languages';
import type { GlossaryTerm } from '../protocol';

const LETTERS_OF: Record<Script, RegExp> = {
    latin: /^\p{Script=Latin}*$/u,
    cyrillic: /^\p{Script=Cyrillic}*$/u,
    japanese: /^[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}ー]*$/u,
    chinese: /^\p{Script=Han}*$/u,
    korean: /^\p{Script=Hangul}*$/u,
};

/** Whether a reader of `language` can read the name as it stands. */
export function isInScriptOf(name: string, language: LanguageCode): boolean {
    return LETTERS_OF[LANGUAGES[language].script].test(name.replace(/\P{L}|ʼ/gu, ''));
}

/** Whether a form is an ordinary word, such as "the General". It is translated like any other, unless the user gives it a spelling. */
export function isRole({ original, epithets }: Pick<GlossaryTerm, 'original' | 'epithets'>, form = original): boolean {
    return epithets?.includes(form.toLowerCase()) ?? false;
}

/** Whether the translation must have a form as `spellingsOf` gives it. A custom spelling of a name does not reach a role among its aliases. */
export function isEnforced(term: GlossaryTerm, form: string): boolean {
    if (!isRole(term, form)) return true;
    return term.spelling === 'custom' && (isRole(term) || (term.aliasSpellings?.some(({ alias }) => alias === form) ?? false));
}

const WORD = /[^\s・·]+/g;
/** The least likeness of two spellings of one word. */
const ALIKE = 0.25;

function letterPairs(word: string): Set<string> {
    const padded = ` ${word.toLowerCase()} `;
    return new Set(Array.from({ length: padded.length - 1 }, (_, at) => padded.slice(at, at + 2)));
}

/** From 0 to 1: the share of letter pairs that two words have in common. */
export function likeness(a: string, b: string): number {
    const [left, right] = [letterPairs(a), letterPairs(b)];
    return (2 * [...left].filter(pair => right.has(pair)).length) / (left.size + right.size);
}

/** Which word of the custom spelling stands for each word of the usual one: the most alike, then those left over, in order. */
function pairWords(usual: string, custom: string): Map<string, string> {
    const [from, to] = [new Set(usual.match(WORD)), new Set(custom.match(WORD))];
    if (from.size === 1) return new Map([[usual, custom]]);
    const pairs = new Map<string, string>();
    const ranked = [...from].flatMap(word => [...to].map(other => ({ word, other, score: likeness(word, other) }))).sort((a, b) => b.score - a.score);
    for (const { word, other, score } of ranked) {
        if (score < ALIKE || !from.has(word) || !to.has(other)) continue;
        pairs.set(word, other);
        from.delete(word);
        to.delete(other);
    }
    const leftOver = [...to];
    if (from.size === to.size) [...from].forEach((word, at) => pairs.set(word, leftOver[at]));
    return pairs;
}

/** One new word for a name of several can only mean what the character is called: the first alias that is part of the name. */
function renameEverydayForm(usual: string, custom: string, usualAliases: string[]): Map<string, string> {
    const everyday =
        custom.match(WORD)?.length === 1 && usualAliases.find(alias => alias !== usual && ` ${usual} `.replace(/[・·]/g, ' ').includes(` ${alias} `));
    return new Map(everyday ? [[everyday, custom]] : []);
}

/**
 * How each form of a term is spelled in the translation. An alias keeps a spelling of its own: the one chosen for it, or else its usual one
 * with the words that the custom spelling changed. `usualSpelling` is a transliteration where scripts differ, and otherwise the form itself.
 */
export function spellingsOf(term: GlossaryTerm, usualSpelling: (form: string) => string): Map<string, string> {
    const aliases = (term.aliases ?? []).filter(alias => alias !== term.original);
    const custom = term.spelling === 'custom' ? term.customSpelling?.trim() : undefined;
    if (!custom) return new Map([term.original, ...aliases].map(form => [form, form]));

    const chosen = new Map(term.aliasSpellings?.map(({ alias, spelling }) => [alias, spelling.trim()]));
    const paired = pairWords(usualSpelling(term.original), custom);
    const changed = paired.size > 0 ? paired : renameEverydayForm(usualSpelling(term.original), custom, aliases.map(usualSpelling));
    // Ann → Ann Lee must not make Ann Lee Lee of the alias Ann Lee.
    const derive = (usual: string): string =>
        changed.get(usual) ?? (custom.includes(' ') && usual.includes(custom) ? usual : usual.replace(WORD, word => changed.get(word) ?? word));
    return new Map([[term.original, custom], ...aliases.map(alias => [alias, chosen.get(alias) || derive(usualSpelling(alias))] as const)]);
}
