import { LANGUAGES } from '@facing/contract';

import type { PromptTemplate } from '../packs';
import type { Hints, LanguagePair, Term } from './types';

/** Invisible. After `<`, it keeps `<eos>` and its kin from being read as control tokens. */
export const TOKEN_BREAK = '\u200b';
const TOKEN_START = /<(?!\/?s\d+\/?>)(?=\S)/g;
const PER_TEXT_PLACEHOLDER = /\{(?:text|terms|context)\}/;

/** Room for an answer: this many tokens for each that the source is thought to have, and a few more. */
const ANSWER_TOKENS = { perSourceToken: 3, spare: 16 };

export interface Prompt {
    /** The same for every text of this kind and language pair. */
    prefix: string;
    rest: string;
    maxTokens: number;
}

/** One pass, so a placeholder inside a value stays text. */
function fill(template: string, values: Record<string, string>): string {
    return template.replace(/\{(\w+)\}/g, (placeholder, name) => values[name] ?? placeholder);
}

function asText(text: string): string {
    return text.replace(/\s+/g, ' ').replace(TOKEN_START, `<${TOKEN_BREAK}`);
}

/** On the high side for any of the models: a token for each wide character, and one for every 2.5 others. */
function estimateTokens(text: string): number {
    const wide = text.match(/[\u2e80-\uffff]/g)?.length ?? 0;
    return Math.ceil(wide + (text.length - wide) / 2.5);
}

export function createPrompter(template: PromptTemplate, contextTokens: number, { src, dst }: LanguagePair): (text: string, hints: Hints) => Prompt {
    const names = { source: LANGUAGES[src].englishName, target: LANGUAGES[dst].englishName };
    const writePairs = (form = '', pairs: Term[]): string => pairs.map(({ from, to }) => fill(form, { ...names, from: asText(from), to: asText(to) })).join('');
    const { pair, sentences } = template.examples ?? {};
    const examples = writePairs(pair, sentences?.[src].map((from, index) => ({ from, to: sentences[dst][index] })) ?? []);

    function write(values: Record<'text' | 'terms' | 'context', string>): [prefix: string, rest: string] {
        const { terms, context } = values;
        const prompt =
            (terms && context && template.withTermsAndContext) || (terms && template.withTerms) || (context && template.withContext) || template.plain;
        const turn = fill(template.turn, { prompt });
        const shared = turn.search(PER_TEXT_PLACEHOLDER);
        return [fill(turn.slice(0, shared), { ...names, examples }), fill(turn.slice(shared), { ...names, ...values })];
    }

    return (source, hints) => {
        const values = { text: asText(source), terms: writePairs(template.term, hints.terms ?? []), context: '' };
        const maxTokens = ANSWER_TOKENS.spare + ANSWER_TOKENS.perSourceToken * estimateTokens(values.text);
        const background = asText(hints.context?.trim() ?? '');
        if (background) {
            const room = contextTokens - maxTokens - estimateTokens(write({ ...values, context: ' ' }).join(''));
            const kept = Math.floor((background.length * room) / estimateTokens(background));
            values.context = kept > 0 ? Array.from(background).slice(-kept).join('') : '';
        }
        const [prefix, rest] = write(values);
        return { prefix, rest, maxTokens: Math.max(ANSWER_TOKENS.spare, Math.min(maxTokens, contextTokens - estimateTokens(prefix + rest))) };
    };
}
