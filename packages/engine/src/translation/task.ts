import { keepsMarkers, stripMarkers } from '@facing/contract';

import type { Detector } from '../detection';
import type { Completion, CompletionItem } from '../ports';
import { findFlaw, type Flaw, tidyAnswer, watchForRambling } from './answer';
import { splitOffPrice } from './numbers';
import type { Prompt } from './prompt';
import { normalizeSource } from './source-text';
import type { Hints, LanguagePair } from './types';

export interface TaskSetting {
    pair: LanguagePair;
    attempts: number;
    detect: Detector;
    prompt(text: string, hints: Hints): Prompt;
}

/** One try at a piece. */
export interface Try extends Omit<CompletionItem, 'prompt'>, Prompt {
    /** The model has had this very question, so a greedy answer would be the same. */
    isRepeat: boolean;
    /** The translation; null when the piece has failed for good; undefined when it is to be tried again. */
    judge(completion: Completion): string | null | undefined;
}

/** Returns a function that gives a piece's next try. Each try leaves out what made the earlier ones fail. */
export function createTask(piece: string, hintsFor: (attempt: number) => Hints | undefined, { pair, attempts, detect, prompt }: TaskSetting): () => Try {
    const asked = new Set<string>();
    const flaws = new Set<Flaw>();
    let withMarkers = true;
    let attempt = 0;

    return () => {
        const hints = hintsFor(attempt) ?? {};
        const whole = normalizeSource(hints.text ?? piece, pair.src);
        const source = withMarkers ? whole : stripMarkers(whole);
        const [text, price] = (flaws.size > 0 && splitOffPrice(source)) || [source, ''];
        // A lone sound effect tends to come back as the translated context.
        const question = prompt(text, flaws.has('rambles') ? { ...hints, context: undefined } : hints);
        const key = question.prefix + question.rest + (hints.grammar ?? '');
        const isRepeat = asked.has(key);
        asked.add(key);

        function judge({ text: raw, truncated }: Completion): string | null | undefined {
            const answer = tidyAnswer(raw, text, pair);
            const flaw = truncated ? 'rambles' : findFlaw(text, answer, pair, hints.terms ?? [], detect);
            if (text !== stripMarkers(text) && (flaw || !keepsMarkers(answer, text))) {
                withMarkers = false;
                return undefined;
            }
            if (flaw) flaws.add(flaw);
            const complete = price ? `${answer} ${price}` : answer;
            const accepted = flaw ? null : hints.review ? hints.review(complete) : complete;
            return accepted ?? (++attempt < attempts ? undefined : null);
        }

        return { ...question, grammar: hints.grammar, isHopeless: watchForRambling(text), isRepeat, judge };
    };
}
