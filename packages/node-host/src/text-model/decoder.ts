import { Fault } from '@facing/contract';
import type { Queue } from '@facing/engine';
import type { Completion, CompletionBatch, CompletionItem, TextModel } from '@facing/engine/ports';
import { type LlamaContext, LlamaGrammarEvaluationState, type Token } from 'node-llama-cpp';

import { nativeGrammarState, type NativeSampler, nativeSampler } from './native-context';
import { createSequences, type Feed, type Sequence, sharedLength } from './sequences';

/** Tencent's settings for its translators. */
const SAMPLING = { topK: 20, topP: 0.6 };

/** A call of `complete`. */
interface Call extends CompletionBatch {
    prefixTokens: Token[];
    signal?: AbortSignal;
    /** Items not yet reported. */
    left: number;
    report(index: number, completion: Completion): void;
    fail(error: unknown): void;
}

interface Request {
    call: Call;
    index: number;
    item: CompletionItem;
}

interface Job extends Request {
    sequence: Sequence;
    sampler: NativeSampler;
    /** The prompt, then the answer so far. The sequence holds some start of it. */
    tokens: Token[];
    promptLength: number;
}

/** Decodes items side by side, one sequence each. A free sequence takes the next waiting item at once, from whichever batch. */
export function createDecoder(context: LlamaContext, inTurn: Queue): TextModel {
    const { model } = context;
    const sequences = createSequences(context);
    const samplers = sequences.all.map(() => nativeSampler(context));
    const bos = model.tokens.shouldPrependBosToken && model.tokens.bos !== null ? [model.tokens.bos] : [];
    const tokenize = (text: string): Token[] => [...bos, ...model.tokenize(text, true)];
    const calls = new Set<Call>();
    let waiting: Request[] = [];
    let jobs: Job[] = [];
    let working: Promise<void> | null = null;
    let seed = 0;

    async function feed(sequence: Sequence, tokens: Token[]): Promise<void> {
        while (sequence.held.length < tokens.length) {
            await sequences.evaluate([{ sequence, tokens: tokens.slice(sequence.held.length, sequence.held.length + context.batchSize) }]);
        }
    }

    async function start(request: Request, sequence: Sequence): Promise<void> {
        const { call, item, index } = request;
        const tokens = tokenize(call.prefix + item.prompt);
        if (tokens.length >= context.contextSize) return call.report(index, { text: '', truncated: true });
        const grammar = item.grammar && new LlamaGrammarEvaluationState({ model, grammar: await model.llama.createGrammar({ grammar: item.grammar }) });
        const sampler = samplers[sequence.id];
        sampler.applyConfig({
            ...(call.temperature && { ...SAMPLING, temperature: call.temperature, seed: ++seed }),
            ...(grammar && { grammarEvaluationState: nativeGrammarState(grammar) }),
        });
        // The prefix's last token may merge with what follows it, and the prompt's last is always evaluated, for its logits.
        const prefix = tokens.slice(0, Math.min(sharedLength(call.prefixTokens, tokens), call.prefixTokens.length - 1));
        await sequences.recall(sequence, tokens.slice(0, -1), prefix.length);
        await feed(sequence, prefix);
        jobs.push({ ...request, sequence, sampler, tokens, promptLength: tokens.length });
    }

    async function fillSequences(): Promise<void> {
        const free = sequences.all.filter(sequence => !jobs.some(job => job.sequence === sequence));
        // With the longest first, the sequences empty from the far end and those at work stay neighbours.
        const starting = waiting.splice(0, free.length).sort((a, b) => b.item.prompt.length - a.item.prompt.length);
        for (const [at, request] of starting.entries()) await start(request, free[at]).catch(request.call.fail);
        jobs.sort((a, b) => a.sequence.id - b.sequence.id);
    }

    /** Returns the completion if this token ends it. */
    function extend({ tokens, promptLength, item, call }: Job, token: Token | -1): Completion | null {
        const ended = token === -1 || model.isEogToken(token);
        if (!ended) tokens.push(token);
        const text = model.detokenize(tokens.slice(promptLength), true, tokens.slice(Math.max(0, promptLength - 3), promptLength));
        const stopAt = Math.min(...call.stop.map(mark => text.indexOf(mark)).filter(at => at >= 0));
        if (ended || stopAt < Infinity) return { text: text.slice(0, stopAt), truncated: false };
        const isOver = tokens.length - promptLength >= item.maxTokens || tokens.length >= context.contextSize || item.isHopeless?.(text);
        return isOver ? { text, truncated: true } : null;
    }

    async function advance(): Promise<void> {
        await fillSequences();
        // Prompts are read apart from the steps. Each step then runs the output layer, which is as wide as the vocabulary, just once.
        const reading = jobs.find(({ sequence, tokens }) => sequence.held.length < tokens.length - 1);
        if (reading)
            return feed(reading.sequence, reading.tokens.slice(0, Math.min(reading.tokens.length - 1, reading.sequence.held.length + context.batchSize)));
        if (jobs.length === 0) return;
        const next = await sequences.step(jobs.map(({ sequence, tokens, sampler }): Feed => ({ sequence, tokens: tokens.slice(-1), sampler })));
        jobs = jobs.filter((job, at) => {
            const completion = extend(job, next[at]);
            if (completion) job.call.report(job.index, completion);
            return !completion;
        });
    }

    async function work(): Promise<void> {
        while (calls.size > 0) {
            await inTurn(advance).catch(error => {
                sequences.clear();
                calls.forEach(call => call.fail(error));
            });
            for (const call of calls) if (call.signal?.aborted) call.fail(new Fault('CANCELLED', 'Cancelled.'));
            jobs = jobs.filter(job => calls.has(job.call));
        }
        working = null;
    }

    return {
        sideBySide: true,

        complete: (batch, onResult, signal) =>
            new Promise((resolve, reject) => {
                if (batch.items.length === 0) return resolve();
                const call: Call = {
                    ...batch,
                    prefixTokens: tokenize(batch.prefix),
                    signal,
                    left: batch.items.length,
                    report(index, completion) {
                        try {
                            if (calls.has(call)) onResult(index, completion);
                        } catch (error) {
                            call.fail(error);
                        }
                        if (--call.left === 0 && calls.delete(call)) resolve();
                    },
                    fail(error) {
                        calls.delete(call);
                        waiting = waiting.filter(request => request.call !== call);
                        reject(error);
                    },
                };
                calls.add(call);
                const requests = batch.items.map((item, index) => ({ call, index, item }));
                // A sampled batch is a retry, which an almost finished page is waiting for.
                waiting = batch.temperature ? [...requests, ...waiting] : [...waiting, ...requests];
                working ??= work();
            }),

        async release() {
            await working;
            samplers.forEach(sampler => sampler.dispose());
            await model.dispose();
        },
    };
}
