import { totalmem } from 'node:os';

import { Fault } from '@facing/contract';
import type { TextModelOptions } from '@facing/engine/ports';
import type { Token } from 'node-llama-cpp';

import { SHARES } from '../threads';
import { type Addon, type NativeContext, type NativeModel, openAddon, type Override } from './addon';

/** llama.cpp's kernels work in fours, and gain nothing past 16. */
const SEQUENCES = { step: 4, most: 16 };
const CONTEXT_SHARE_OF_MEMORY = 1 / 8;
/** Bounds the time between two looks at the cancel signal. */
export const BATCH_TOKENS = 256;
/** The smallest batch that llama.cpp takes, whose scratch space hardly counts beside a sequence's cache. */
const PROBE_BATCH_TOKENS = 1;

export interface LoadedModel {
    addon: Addon;
    model: NativeModel;
    /** One for each lane. */
    contexts: NativeContext[];
    /** In each context. */
    sequenceCount: number;
    /** For each sequence. */
    contextTokens: number;
    /** With control tokens, and a BOS if the model's file asks for one. */
    tokenize(text: string): Token[];
}

export async function loadModel(path: string, { contextTokens, overrides = {} }: TextModelOptions, threads: number, sequences?: number): Promise<LoadedModel> {
    const addon = await openAddon();
    const overridesList = Object.entries(overrides).map(([key, value]): Override => [key, value, Number.isInteger(value) ? 0 : 1]);
    const model = new addon.AddonModel(path, { addonExports: addon, gpuLayers: 0, useMmap: true, overridesList });
    if (!(await model.init())) throw new Fault('PACK_DAMAGED', 'The translation model does not load.');
    const contexts: NativeContext[] = [];

    async function openContext(count: number, batchSize: number): Promise<NativeContext> {
        const shape = { contextSize: count * contextTokens, sequences: count, batchSize };
        const context = new addon.AddonContext(model, { ...shape, threads, flashAttention: 'auto', swaFullCache: true });
        if (await context.init()) return context;
        for (const held of [...contexts, model]) await held.dispose();
        throw new Fault('TRANSLATION_FAILED', 'There is not enough memory for the translation model.');
    }

    async function countThatFits(): Promise<number> {
        const probe = await openContext(1, PROBE_BATCH_TOKENS);
        const bytesEach = probe.getMemoryBreakdown().cpuRam;
        await probe.dispose();
        return Math.max(1, SEQUENCES.step * Math.floor((totalmem() * CONTEXT_SHARE_OF_MEMORY) / bytesEach / SEQUENCES.step));
    }

    const most = sequences ?? (await countThatFits());
    // An odd number of threads has no halves.
    const laneCount = threads % SHARES === 0 && most >= SHARES * SEQUENCES.most ? SHARES : 1;
    const sequenceCount = Math.min(most, SEQUENCES.most);
    while (contexts.length < laneCount) contexts.push(await openContext(sequenceCount, BATCH_TOKENS));
    const bos = model.shouldPrependBosToken() ? [model.tokenBos()] : [];
    return { addon, model, contexts, sequenceCount, contextTokens, tokenize: text => [...bos, ...model.tokenize(text, true)] as Token[] };
}
