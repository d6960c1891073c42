import { Fault, LANGUAGES, stopIfCancelled } from '@facing/contract';

import { loadDetector } from '../detection';
import type { TranslatorEntry } from '../packs';
import type { TextModel } from '../ports';
import { createQueue, type Queue } from '../queue';
import { cutIntoPieces, joinPieces } from './pieces';
import { createPrompter } from './prompt';
import { needsTranslation } from './source-text';
import { createTask, type Try } from './task';
import type { HintedOptions, LanguagePair, Translator } from './types';

const ATTEMPTS = 2;
const RETRY_TEMPERATURE = 0.7;

interface Job {
    nextTry(): Try;
    /** Those who wait for this piece. */
    listeners: ((translation: string | null) => void)[];
}

function sharedStart(texts: string[]): string {
    // Prefixes nest, or part after a control token, which must not be cut in two.
    const [first] = texts;
    let length = 0;
    while (length < first.length && texts.every(text => text[length] === first[length])) length++;
    return length === first.length ? first : first.slice(0, length).replace(/<[^>]*$/, '');
}

export function createTranslator(
    model: TextModel,
    { template, contextTokens, pivots }: Pick<TranslatorEntry, 'template' | 'contextTokens' | 'pivots'>,
): Translator {
    const inTurn: Queue = model.sideBySide ? job => job() : createQueue();

    /** Returns the jobs that are to be tried again. */
    async function runBatch(tries: [Job, Try][], temperature: number | undefined, signal?: AbortSignal): Promise<Job[]> {
        if (tries.length === 0) return [];
        const prefix = sharedStart(tries.map(([, each]) => each.prefix));
        const items = tries.map(([, each]) => ({
            prompt: each.prefix.slice(prefix.length) + each.rest,
            maxTokens: each.maxTokens,
            grammar: each.grammar,
            isHopeless: each.isHopeless,
        }));
        const unanswered = new Set(items.keys());
        const again = new Set<Job>();
        await inTurn(() => {
            stopIfCancelled(signal);
            return model.complete(
                { prefix, items, stop: template.stop, temperature },
                (index, completion) => {
                    if (!unanswered.delete(index)) return;
                    const [job, attempt] = tries[index];
                    const verdict = attempt.judge(completion);
                    if (verdict === undefined) again.add(job);
                    else job.listeners.forEach(listener => listener(verdict));
                },
                signal,
            );
        });
        if (unanswered.size > 0) throw new Fault('TRANSLATION_FAILED', `The model left ${unanswered.size} of ${items.length} texts unanswered.`);
        return tries.map(([job]) => job).filter(job => again.has(job));
    }

    async function translateDirectly(texts: string[], pair: LanguagePair, options: HintedOptions): Promise<(string | null)[]> {
        const { signal, onResult, hints, retry = false, attempts = ATTEMPTS } = options;
        const detect = await loadDetector();
        const setting = { pair, attempts, detect, prompt: createPrompter(template, contextTokens, pair) };
        const gap = ['chinese', 'japanese'].includes(LANGUAGES[pair.dst].script) ? '' : ' ';
        const results: (string | null)[] = texts.map(() => null);
        const jobs = new Map<string, Job>();

        texts.forEach((text, index) => {
            const finish = (translation: string | null): void => {
                results[index] = translation;
                onResult?.(index, translation);
            };
            const pieces = cutIntoPieces(text);
            const answers = pieces.map(piece => piece.text);
            const wanted = [...pieces.keys()].filter(at => needsTranslation(answers[at], pair, detect));
            let waiting = wanted.length;
            let failed = false;
            if (waiting === 0) finish(text);
            for (const at of wanted) {
                const piece = answers[at];
                // Without hints, equal pieces are translated once.
                const key = hints ? `${index} ${piece}` : piece;
                const job = jobs.get(key) ?? { nextTry: createTask(piece, attempt => hints?.({ index, piece, attempt }), setting), listeners: [] };
                jobs.set(key, job);
                job.listeners.push(answer => {
                    if (answer === null) failed = true;
                    else answers[at] = answer;
                    if (--waiting === 0) finish(failed ? null : joinPieces(pieces, answers, gap));
                });
            }
        });

        for (let round = [...jobs.values()]; round.length > 0;) {
            const tries = round.map((job): [Job, Try] => [job, job.nextTry()]);
            const isSampled = ([, { isRepeat }]: [Job, Try]): boolean => retry || isRepeat;
            const greedy = tries.filter(each => !isSampled(each));
            round = [...(await runBatch(greedy, undefined, signal)), ...(await runBatch(tries.filter(isSampled), RETRY_TEMPERATURE, signal))];
        }
        return results;
    }

    return {
        async translate(texts, src, dst, options = {}) {
            stopIfCancelled(options.signal);
            if (!pivots || src === dst || pivots.includes(src) || pivots.includes(dst)) return translateDirectly(texts, { src, dst }, options);
            const [via] = pivots;
            const detect = await loadDetector();
            const wanted = texts.map(text => needsTranslation(text, { src, dst }, detect));
            const halfway = await translateDirectly(
                texts.map((text, index) => (wanted[index] ? text : '')),
                { src, dst: via },
                { signal: options.signal, retry: options.retry },
            );
            const outcome = (index: number, translation: string | null): string | null => (wanted[index] ? halfway[index] && translation : texts[index]);
            const onResult = (index: number, translation: string | null): void => options.onResult?.(index, outcome(index, translation));
            const translations = await translateDirectly(
                halfway.map(text => text ?? ''),
                { src: via, dst },
                { ...options, onResult },
            );
            return translations.map((translation, index) => outcome(index, translation));
        },
    };
}
