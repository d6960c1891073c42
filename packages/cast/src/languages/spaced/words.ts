import { speechCursor } from '../../core/quotes';
import type { Paragraph } from '../../core/types';
import type { Grammar } from './grammar';
import type { Word } from './types';

// The hyphens of a French inversion (dit-elle) part words.
const WORD = /\p{L}[\p{L}\p{M}]{0,40}(?:[-'’ʼ](?!(?:t-)?(?:il|elle|je)\b)\p{L}[\p{L}\p{M}]{0,40}){0,3}/gu;
const ELISION = /^(?:[dlqjsmnct]|qu|dell|all|dall)['’](?=\p{Lu})/u;
const POSSESSIVE = /['’]s$/;
const SENTENCE_BREAK = /[.!?…:"“«„‘(]|\s'$/;
const PLAIN_GAP = /^[\s_*]+$/;
const ABBREVIATION_GAP = /^\.\s?$/;
const LONGEST_ABBREVIATION = 4;

/** Whether `word` follows a title's or an initial's full stop. */
function followsAbbreviation(previous: Word, gap: string, grammar: Grammar): boolean {
    if (!ABBREVIATION_GAP.test(gap) || previous.text.length > LONGEST_ABBREVIATION) return false;
    const kind = grammar.personWords.get(previous.lower)?.kind;
    if (kind === 'title' || kind === 'rank') return previous.capital || previous.text.length < 3;
    return previous.capital && (previous.lower === 'st' || (previous.text.length === 1 && !grammar.pronouns.has(previous.lower)));
}

export function wordsOf(paragraph: Paragraph, grammar: Grammar): Word[] {
    const { text } = paragraph;
    const isSpoken = speechCursor(paragraph);
    const words: Word[] = [];
    let end = 0;
    for (const { 0: whole, index } of text.matchAll(WORD)) {
        const previous = words.at(-1);
        const before = text.slice(end, index);
        const elided = ELISION.exec(whole)?.[0].length ?? 0;
        const bare = whole.slice(elided).replace(grammar.table.clitics ?? POSSESSIVE, '') || whole;
        const lower = bare.toLowerCase();
        const spoken = isSpoken(index);
        const joined = previous !== undefined && previous.spoken === spoken && (PLAIN_GAP.test(before) || followsAbbreviation(previous, before, grammar));
        if (previous) previous.after = before;
        words.push({
            start: index + elided,
            end: index + elided + bare.length,
            written: whole,
            text: bare,
            lower,
            before,
            after: '',
            spoken,
            capital: bare[0] !== lower[0],
            opensSentence: !joined && (!previous || previous.spoken !== spoken || SENTENCE_BREAK.test(before) || /[—–]|--/.test(before)),
            opensClause: !joined || previous.possessive,
            possessive: POSSESSIVE.test(whole),
        });
        end = index + whole.length;
    }
    if (words.length) words.at(-1)!.after = text.slice(end);
    return words;
}
