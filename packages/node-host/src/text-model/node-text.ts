import { Fault } from '@facing/contract';
import { createQueue, type Queue } from '@facing/engine';
import type { TextRuntime } from '@facing/engine/ports';

export interface NodeTextOptions {
    threads: number;
    /** How many items are decoded side by side. Each takes memory for a whole context. */
    sequences?: number;
    /** Each decoding step takes a turn here, so other work that takes turns never shares the threads with it. */
    inTurn?: Queue;
}

const SEQUENCES = 8;
/** Bounds the time between two looks at the cancel signal. */
const BATCH_TOKENS = 256;

export function createNodeText({ threads, sequences = SEQUENCES, inTurn = createQueue() }: NodeTextOptions): TextRuntime {
    return {
        async load(modelPath, { contextTokens, overrides }) {
            // Importing the library takes most of a second, which a run that only recognizes need not pay.
            const [{ getLlama, LlamaLogLevel }, { createDecoder }] = await Promise.all([import('node-llama-cpp'), import('./decoder')]);
            const llama = await getLlama({ gpu: false, build: 'never', skipDownload: true, maxThreads: threads, logLevel: LlamaLogLevel.disabled });
            const model = await llama.loadModel({ modelPath, metadataOverrides: overrides }).catch((error: Error) => {
                throw new Fault('PACK_DAMAGED', `The translation model does not load (${error.message}).`);
            });
            const context = await model.createContext({ contextSize: contextTokens, sequences, threads, batchSize: BATCH_TOKENS, swaFullCache: true });
            return createDecoder(context, inTurn);
        },
    };
}
