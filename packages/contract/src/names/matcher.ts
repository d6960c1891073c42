import type { LanguageCode } from '../languages';
import { isWholeName } from './boundaries';
import { inflectionsOf } from './inflection';

export interface NameMatch<T> {
    /** UTF-16 offsets. A case ending is inside them; a particle, an honorific or `'s` is not. */
    start: number;
    end: number;
    /** The name as it was listed. */
    form: string;
    owner: T;
    /** The text has another case or a possessive of `form`. */
    inflected: boolean;
}

/** The names in a text, in its order and never overlapping. */
export type NameMatcher<T> = (text: string) => NameMatch<T>[];

interface Token {
    key: string;
    capital: boolean;
    start: number;
    end: number;
}

interface Node<T> {
    next: Map<string, Node<T>>;
    names: { form: string; owner: T; capitals: boolean[] }[];
}

const CJK = '\\p{Script=Han}\\p{Script=Hiragana}\\p{Script=Katakana}\\p{Script=Hangul}ー';
/** A word of a spaced script, a run of white space, or any other single character. */
const TOKEN = new RegExp(`(?:(?![${CJK}])[\\p{L}\\p{N}]\\p{M}*)+|\\s+|[^]\\p{M}*`, 'gu');
const CJK_GAP = new RegExp(`(?<=[${CJK}])[\\s・·＝=]+(?=[${CJK}])`, 'gu');
const PLAIN_WORD = /^[a-zа-я]+$/;
const SAME_MARKS: Record<string, string> = { '’': "'", ʼ: "'", '·': '・', '=': '・', ё: 'е', '\u0301': '' };

function keyOf(lowerCase: string): string {
    if (PLAIN_WORD.test(lowerCase)) return lowerCase;
    return lowerCase.trim() ? lowerCase.normalize('NFKC').replace(/[’ʼ·=ё]|\u0301/g, mark => SAME_MARKS[mark]) : ' ';
}

function tokenize(text: string): Token[] {
    let end = 0;
    return (text.match(TOKEN) ?? []).map(piece => {
        const lowerCase = piece.toLowerCase();
        end += piece.length;
        return { key: keyOf(lowerCase), capital: piece[0] !== lowerCase[0], start: end - piece.length, end };
    });
}

/** Books differ on `Mr.` and `Mr`, and on the gap inside 山田 太郎. */
function writingsOf(form: string): Set<string> {
    const name = form.trim();
    return new Set([name, name.replace(/(?<=\p{L})\.(?=\s)/gu, ''), name.replace(CJK_GAP, '')]);
}

function keepLongest<T>(candidates: NameMatch<T>[], textLength: number): NameMatch<T>[] {
    if (candidates.length < 2) return candidates;
    const taken = new Uint8Array(textLength);
    return candidates
        .sort((a, b) => b.end - b.start - (a.end - a.start) || Number(a.inflected) - Number(b.inflected) || a.start - b.start)
        .filter(({ start, end }) => {
            // What is taken is at least as long, so an overlap covers one of the two ends.
            if (taken[start] || taken[end - 1]) return false;
            taken.fill(1, start, end);
            return true;
        })
        .sort((a, b) => a.start - b.start);
}

/** Finds whole names, longest first, with their inflections in `language`. Of two owners of one form, the first listed wins. */
export function createNameMatcher<T>(names: Iterable<readonly [form: string, owner: T]>, language: LanguageCode, isWhole = isWholeName): NameMatcher<T> {
    const root: Node<T> = { next: new Map(), names: [] };
    /** For each word that a text may hold, the listed words that it can stand for. */
    const lemmas = new Map<string, Set<string>>();
    const learn = (word: string, lemma: string): unknown => lemmas.set(word, (lemmas.get(word) ?? new Set<string>()).add(lemma));

    for (const [form, owner] of names) {
        for (const tokens of Array.from(writingsOf(form), tokenize)) {
            let node = root;
            for (const { key } of tokens) {
                if (!lemmas.get(key)?.has(key)) for (const word of [key, ...inflectionsOf(key, language)]) learn(word, key);
                if (!node.next.has(key)) node.next.set(key, { next: new Map(), names: [] });
                node = node.next.get(key)!;
            }
            node.names.push({ form, owner, capitals: tokens.map(token => token.capital) });
        }
    }

    return text => {
        const tokens = tokenize(text);
        const candidates: NameMatch<T>[] = [];
        const walk = (from: Node<T>, first: number, at: number, inflectedSoFar: boolean): void => {
            const token = tokens[at];
            lemmas.get(token?.key)?.forEach(lemma => {
                const node = from.next.get(lemma);
                if (!node) return;
                const inflected = inflectedSoFar || lemma !== token.key;
                const { start } = tokens[first];
                // Rose is not a rose, but ROSE is Rose.
                const name = node.names.find(({ capitals }) => capitals.every((capital, offset) => !capital || tokens[first + offset].capital));
                if (name && isWhole(text, start, token.end, language))
                    candidates.push({ start, end: token.end, form: name.form, owner: name.owner, inflected });
                walk(node, first, at + 1, inflected);
            });
        };
        for (let first = 0; first < tokens.length; first++) walk(root, first, first, false);
        return keepLongest(candidates, text.length);
    };
}

interface Named {
    original: string;
    aliases?: string[];
}

export function formsOf({ original, aliases = [] }: Named): string[] {
    return [original, ...aliases];
}

/** Matches every form of glossary terms or rows. A form that is one term's original and another's alias belongs to the first. */
export function createGlossaryMatcher<T extends Named>(terms: readonly T[], language: LanguageCode): NameMatcher<T> {
    const originals = terms.map(term => [term.original, term] as const);
    const aliases = terms.flatMap(term => (term.aliases ?? []).map(alias => [alias, term] as const));
    return createNameMatcher([...originals, ...aliases], language);
}
