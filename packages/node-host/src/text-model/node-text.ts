import { totalmem } from 'node:os';

import { Fault } from '@facing/contract';
import { createQueue, type Queue } from '@facing/engine';
import type { TextRuntime } from '@facing/engine/ports';

export interface NodeTextOptions {
    threads: number;
    /** How many items are decoded side by side. Each takes memory for a whole context, so by default the machine's memory decides. */
    sequences?: number;
    /** Each decoding step takes a turn here, so other work that takes turns never shares the threads with it. */
    inTurn?: Queue;
}

/** llama.cpp's kernels work in fours, and gain nothing past 16. */
const SEQUENCE_COUNTS = [16, 12, 8, 4];
const CONTEXT_SHARE_OF_MEMORY = 1 / 8;
/** Bounds the time between two looks at the cancel signal. */
const BATCH_TOKENS = 256;

export function createNodeText({ threads, sequences, inTurn = createQueue() }: NodeTextOptions): TextRuntime {
    return {
        async load(modelPath, { contextTokens, overrides }) {
            // Importing the library takes most of a second, which a run that only recognizes need not pay.
            const [{ getLlama, LlamaLogLevel }, { createDecoder }] = await Promise.all([import('node-llama-cpp'), import('./decoder')]);
            const llama = await getLlama({ gpu: false, build: 'never', skipDownload: true, maxThreads: threads, logLevel: LlamaLogLevel.disabled });
            const model = await llama
                .loadModel({ modelPath, metadataOverrides: overrides, gpuLayers: 0, ignoreMemorySafetyChecks: true })
                .catch((error: Error) => {
                    throw new Fault('PACK_DAMAGED', `The translation model does not load (${error.message}).`);
                });
            const shape = { contextSize: contextTokens, batchSize: BATCH_TOKENS, swaFullCache: true };
            const fits = (count: number): boolean =>
                model.fileInsights.estimateContextResourceRequirements({ ...shape, sequences: count, modelGpuLayers: 0 }).cpuRam <=
                totalmem() * CONTEXT_SHARE_OF_MEMORY;
            const context = await model.createContext({
                ...shape,
                threads,
                sequences: sequences ?? SEQUENCE_COUNTS.find(fits) ?? 1,
                ignoreMemorySafetyChecks: true,
            });
            return createDecoder(context, inTurn);
        },
    };
}
