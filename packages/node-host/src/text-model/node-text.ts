import type { TextRuntime } from '@facing/engine/ports';

import { createThreadPool, type ThreadPool } from '../threads';

export interface NodeTextOptions {
    threads: number;
    /** How many items may be decoded side by side. Each takes memory for a whole context, so by default the machine's memory decides. */
    sequences?: number;
    /** For sharing the threads with other work. */
    pool?: ThreadPool;
}

export function createNodeText({ threads, sequences, pool = createThreadPool(threads) }: NodeTextOptions): TextRuntime {
    return {
        async load(path, options) {
            // Importing the library takes most of a second, which a run that only recognizes need not pay.
            const [{ loadModel }, { createDecoder }] = await Promise.all([import('./loaded-model'), import('./decoder')]);
            return createDecoder(await loadModel(path, options, threads, sequences), pool);
        },
    };
}
