import { Fault } from '@facing/contract';
import { createQueue } from '@facing/engine';
import type { TextRuntime } from '@facing/engine/ports';

export interface NodeTextOptions {
    threads: number;
    /** How many items are decoded side by side. Each takes memory for a whole context. */
    sequences?: number;
}

const SEQUENCES = 12;
/** Bounds the time between two looks at the cancel signal. */
const BATCH_TOKENS = 256;

export function createNodeText({ threads, sequences = SEQUENCES }: NodeTextOptions): TextRuntime {
    return {
        async load(modelPath, { contextTokens, overrides }) {
            // Importing the library takes most of a second, which a run that only recognizes need not pay.
            const [{ getLlama, LlamaLogLevel }, { createDecoder }] = await Promise.all([import('node-llama-cpp'), import('./decoder')]);
            const llama = await getLlama({ gpu: false, build: 'never', skipDownload: true, maxThreads: threads, logLevel: LlamaLogLevel.disabled });
            const model = await llama.loadModel({ modelPath, metadataOverrides: overrides }).catch((error: Error) => {
                throw new Fault('PACK_DAMAGED', `The translation model does not load (${error.message}).`);
            });
            const context = await model.createContext({ contextSize: contextTokens, sequences, threads, batchSize: BATCH_TOKENS, swaFullCache: true });
            const decoder = createDecoder(context);
            const inTurn = createQueue();
            return {
                complete: (...request) => inTurn(() => decoder.complete(...request)),
                release: () => inTurn(() => model.dispose()),
            };
        },
    };
}
