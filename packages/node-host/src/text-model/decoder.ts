import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { stopIfCancelled } from '@facing/contract';
import type { Completion, CompletionBatch, CompletionItem, TextModel } from '@facing/engine/ports';
import { type LlamaContext, LlamaGrammarEvaluationState, type Token } from 'node-llama-cpp';

import { nativeContext, nativeGrammarState, type NativeSampler, nativeSampler } from './native-context';

/** Tencent's settings for its translators. */
const SAMPLING = { topK: 20, topP: 0.6 };
/** A shorter prefix is evaluated again sooner than it is copied. */
const COPIED_PREFIX_TOKENS = 8;

interface Request {
    index: number;
    item: CompletionItem;
    prompt: Token[];
}

interface Slot {
    sequence: number;
    sampler: NativeSampler;
    /** What the sequence has evaluated. */
    held: Token[];
    /** What it evaluates next. */
    pending: Token[];
    request: Request | null;
    answer: Token[];
}

function sharedLength(a: Token[], b: Token[]): number {
    let length = 0;
    while (length < a.length && a[length] === b[length]) length++;
    return length;
}

/** Decodes a batch's items side by side, one sequence each, all stepping together. */
export function createDecoder(context: LlamaContext): Pick<TextModel, 'complete'> {
    const { model } = context;
    const native = nativeContext(context);
    const slots = Array.from({ length: context.totalSequences }, (_, sequence): Slot => ({
        sequence,
        sampler: nativeSampler(context),
        held: [],
        pending: [],
        request: null,
        answer: [],
    }));
    const bos = model.tokens.shouldPrependBosToken && model.tokens.bos !== null ? [model.tokens.bos] : [];
    const tokenize = (text: string): Token[] => [...bos, ...model.tokenize(text, true)];
    let seed = 0;
    context.onDispose.createListener(() => slots.forEach(slot => slot.sampler.dispose()));

    function rewind(slot: Slot, length: number): void {
        native.removeTokenCellsFromSequence(slot.sequence, length, -1);
        slot.held.length = length;
    }

    /** Evaluates as many pending tokens as fit in a batch. Returns the slots that have none left, with the place of their logits. */
    async function step(busy: Slot[]): Promise<[Slot, number][]> {
        const ready: [Slot, number][] = [];
        let room = context.batchSize;
        native.initBatch(room);
        for (const slot of busy) {
            const tokens = slot.pending.splice(0, room);
            if (tokens.length === 0) continue;
            const wantsLogits = slot.request && slot.pending.length === 0;
            const [logits] = native.addToBatch(
                slot.sequence,
                slot.held.length,
                Uint32Array.from(tokens),
                Uint32Array.from(wantsLogits ? [tokens.length - 1] : []),
            );
            if (wantsLogits) ready.push([slot, logits]);
            slot.held.push(...tokens);
            room -= tokens.length;
        }
        await native.decodeBatch();
        return ready;
    }

    /** Evaluates the prefix once and copies it to the other slots. The addon only copies through a file, which holds no user's text. */
    async function sharePrefix(prefix: Token[], users: Slot[]): Promise<void> {
        const lacks = (slot: Slot): boolean => prefix.length - sharedLength(prefix, slot.held) >= COPIED_PREFIX_TOKENS;
        const lacking = users.filter(lacks);
        const first = slots.find(slot => !lacks(slot)) ?? lacking.shift();
        if (!first || lacking.length === 0) return;
        rewind(first, sharedLength(prefix, first.held));
        first.pending = prefix.slice(first.held.length);
        while (first.pending.length > 0) await step([first]);
        const folder = await mkdtemp(join(tmpdir(), 'facing-prefix-'));
        try {
            const file = join(folder, 'state');
            await native.saveSequenceStateToFile(file, first.sequence, Uint32Array.from(prefix));
            for (const slot of lacking) {
                rewind(slot, 0);
                await native.loadSequenceStateFromFile(file, slot.sequence, context.contextSize);
                slot.held = [...prefix];
            }
        } finally {
            await rm(folder, { recursive: true, force: true });
        }
    }

    async function begin(slot: Slot, request: Request, temperature?: number): Promise<void> {
        const { prompt, item } = request;
        const grammar = item.grammar && new LlamaGrammarEvaluationState({ model, grammar: await model.llama.createGrammar({ grammar: item.grammar }) });
        slot.sampler.applyConfig({
            ...(temperature && { ...SAMPLING, temperature, seed: ++seed }),
            ...(grammar && { grammarEvaluationState: nativeGrammarState(grammar) }),
        });
        // The last token is always evaluated, for its logits.
        rewind(slot, Math.min(sharedLength(prompt, slot.held), prompt.length - 1));
        Object.assign(slot, { request, pending: prompt.slice(slot.held.length), answer: [] });
    }

    /** Takes the slot's next token. Returns the completion if that ends it. */
    function advance(slot: Slot, { item, prompt }: Request, token: Token | -1, stop: string[]): Completion | null {
        const ended = token === -1 || model.isEogToken(token);
        if (!ended) slot.answer.push(token);
        const text = model.detokenize(slot.answer, true, prompt.slice(-3));
        const stopAt = Math.min(...stop.map(mark => text.indexOf(mark)).filter(at => at >= 0));
        if (ended || stopAt < Infinity) return { text: text.slice(0, stopAt), truncated: false };
        if (slot.answer.length >= item.maxTokens || slot.held.length >= context.contextSize || item.isHopeless?.(text)) return { text, truncated: true };
        slot.pending = [token];
        return null;
    }

    async function decode(
        { prefix, items, stop, temperature }: CompletionBatch,
        onResult: (index: number, completion: Completion) => void,
        signal?: AbortSignal,
    ): Promise<void> {
        const waiting: Request[] = [];
        items.forEach((item, index) => {
            const prompt = tokenize(prefix + item.prompt);
            if (prompt.length < context.contextSize) waiting.push({ index, item, prompt });
            else onResult(index, { text: '', truncated: true });
        });
        if (waiting.length === 0) return;
        // The prefix's last token may merge with what follows it.
        await sharePrefix(tokenize(prefix).slice(0, -1), slots.slice(0, waiting.length));
        for (;;) {
            stopIfCancelled(signal);
            const free = slots.filter(slot => !slot.request);
            // llama.cpp runs only neighbouring sequences in one pass, so the longest go first, and the slots empty from the far end.
            const starting = waiting.splice(0, free.length).sort((a, b) => b.prompt.length - a.prompt.length);
            for (const [at, request] of starting.entries()) await begin(free[at], request, temperature);
            const busy = slots.filter(slot => slot.request);
            if (busy.length === 0) return;
            for (const [slot, logits] of await step(busy)) {
                const request = slot.request as Request;
                const completion = advance(slot, request, await native.sampleToken(logits, slot.sampler), stop);
                if (!completion) continue;
                slot.request = null;
                onResult(request.index, completion);
            }
        }
    }

    return {
        complete: (...request) =>
            decode(...request).catch(error => {
                for (const slot of slots) rewind(Object.assign(slot, { request: null, pending: [] }), 0);
                throw error;
            }),
    };
}
