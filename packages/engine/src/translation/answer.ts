import { countWords, dropStrayMarkers, hasLetters, LANGUAGES, stripMarkers } from '@facing/contract';

import type { Detector } from '../detection';
import { countOf, HAN, KANA, LETTERS, SCRIPT_LETTERS } from '../detection/scripts';
import { changesNumbers } from './numbers';
import { TOKEN_BREAK } from './prompt';
import { isSurelyIn } from './source-text';
import type { LanguagePair, Term } from './types';

export type Flaw = 'cut short' | 'rambles' | 'wrong language' | 'changed number';

/** Something said this often in a row, and for this many characters, is a loop unless the source repeats itself too. */
const LOOPS = [
    { times: 3, chars: 36 },
    { times: 5, chars: 20 },
];
const LONGEST_LOOP_UNIT = 80;
/** An answer's words against its source's. Short sources get some slack both ways. */
const LENGTH = { most: 3.5, least: 0.25, slack: 8 };
/** Up to this many words make a label, such as a dish, and may read the same in two languages. */
const LABEL_WORDS = 3;
const FOREIGN_SHARE = 0.15;
/** Japanese of this many characters has some kana. */
const KANJI_RUN = 14;

function endsInLoop(text: string, allowed: number): boolean {
    for (let unit = 1; unit <= Math.min(LONGEST_LOOP_UNIT, text.length / 3); unit++) {
        let run = unit;
        while (run < text.length && text[text.length - 1 - run] === text[text.length - 1 - run + unit]) run++;
        const times = run / unit;
        if (times > allowed && LOOPS.some(loop => times >= loop.times && run >= loop.chars)) return true;
    }
    return false;
}

function mostRepeats(source: string): number {
    return Math.max(0, ...Array.from(source.toLowerCase().matchAll(/(.{1,40}?)\1+/gu), ([run, unit]) => (run.length > 2 ? run.length / unit.length + 2 : 0)));
}

/** Tells, while an answer is still being written, that it can no longer pass. */
export function watchForRambling(marked: string): (answerSoFar: string) => boolean {
    const source = stripMarkers(marked);
    const allowedRepeats = mostRepeats(source);
    const mostWords = LENGTH.slack + LENGTH.most * countWords(source);
    return answer => endsInLoop(answer.toLowerCase(), allowedRepeats) || countWords(stripMarkers(answer)) > mostWords;
}

function rambles(source: string, answer: string): boolean {
    const [allowedRepeats, lower] = [mostRepeats(source), answer.toLowerCase()];
    // A loop may also end before the answer does.
    return watchForRambling(source)(answer) || Array.from(lower.matchAll(/[\s\p{P}]/gu)).some(({ index }) => endsInLoop(lower.slice(0, index), allowedRepeats));
}

const bare = (text: string): string => text.toLowerCase().replace(/[^\p{L}]/gu, '');

function isInWrongLanguage(source: string, whole: string, { src, dst }: LanguagePair, terms: Term[], detect: Detector): boolean {
    const answer = terms.reduce((text, { to }) => text.split(to).join(' '), whole);
    const [from, to] = [LANGUAGES[src].script, LANGUAGES[dst].script];
    const isLabel = countWords(source) <= LABEL_WORDS;
    if (!hasLetters(answer)) return false;
    const own = countOf(SCRIPT_LETTERS[to], answer);
    // Latin letters are at home everywhere, in brands and codes.
    const latin = to === 'latin' ? 0 : countOf(SCRIPT_LETTERS.latin, answer);
    const letters = countOf(LETTERS, answer);
    if (letters - own - latin > letters * FOREIGN_SHARE) return true;
    if (own === 0) return !isLabel || !bare(source).includes(bare(answer));
    if (to === 'japanese') return countOf(KANA, answer) === 0 && countOf(HAN, answer) >= KANJI_RUN;
    if (to !== 'latin' && to !== 'cyrillic') return false;
    // A line of names, which has no word in lower case, may rightly come back as it went.
    if (bare(answer) === bare(source)) return !isLabel && /\s\p{Ll}/u.test(source);
    return (from === to && isSurelyIn(src, answer, detect)) || (dst !== 'en' && isSurelyIn('en', answer, detect));
}

export function findFlaw(marked: string, markedAnswer: string, pair: LanguagePair, terms: Term[], detect: Detector): Flaw | null {
    const [source, answer] = [stripMarkers(marked), stripMarkers(markedAnswer)];
    if (!/[\p{L}\p{N}]/u.test(answer) || countWords(answer) < LENGTH.least * (countWords(source) - LENGTH.slack)) return 'cut short';
    if (rambles(source, answer)) return 'rambles';
    if (isInWrongLanguage(source, answer, pair, terms, detect)) return 'wrong language';
    return changesNumbers(source, answer) ? 'changed number' : null;
}

const QUOTES = `"“”„«»「」『』`;
const QUOTED = new RegExp(`^[${QUOTES}]([^${QUOTES}]*)[${QUOTES}]$`);
const SYMBOL = /[*_#|~^`=\\•♪★☆→\ufffd]/g;

/** Takes off what models add: a copied label, quotes, markup, and the full stop after a dish. */
export function tidyAnswer(raw: string, source: string, { dst }: LanguagePair): string {
    const label = new RegExp(String.raw`^(?:\[(?:Source Text|Translation)\]|(?:${LANGUAGES[dst].englishName}(?: translation)?|Translation)[:：])\s*`, 'i');
    let answer = dropStrayMarkers(raw.split(`<${TOKEN_BREAK}`).join('<'), source).trim();
    if (!/[:：\]]/.test(source)) answer = answer.replace(label, '');
    if (!new RegExp(`[${QUOTES}'‘—(（]`).test(source)) answer = answer.replace(QUOTED, '$1');
    if (!source.includes('<')) answer = answer.replace(/<\/?[a-z]{1,6}>/g, '');
    const normal = source.normalize('NFKC').replace(/〜/g, '~');
    answer = answer.replace(SYMBOL, symbol => (normal.includes(symbol) ? symbol : ''));
    const isLabel = countWords(source) <= LABEL_WORDS && /[^\P{L}\p{Script=Hiragana}]$/u.test(source);
    return (isLabel ? answer.replace(/^[-–:.,\s]+|([^.])[.。,;:]$/g, '$1') : answer).trim();
}
