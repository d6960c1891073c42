import type { VisionRuntime } from '@facing/engine/ports';

import { appAssetUrl } from './app-assets';
import onnxWorkerUrl from './onnx.worker?url';
import { bytesOf, fileAt } from './opfs';
import { type RunningWorker, startWorker } from './start-worker';
import type { OnnxWorker } from './workers';

/** Each holds its own copy of the model. */
const MOST_WORKERS = 4;

/** A session lives in workers of its own, since ending them is the only way to get WebAssembly's memory back. */
export const createWebVisionRuntime = (threads: number): VisionRuntime => ({
    threads,
    async open(model, { sideBySide = false } = {}) {
        const bytes = typeof model === 'string' ? await bytesOf(await fileAt(model)) : model;
        const script = await appAssetUrl(onnxWorkerUrl);
        const workers = Array.from({ length: sideBySide ? Math.min(threads, MOST_WORKERS) : 1 }, () => startWorker<OnnxWorker>(script));
        const release = async (): Promise<void> => workers.forEach(worker => worker.stop());
        const [names] = await Promise.all(workers.map(({ remote }) => remote.open(bytes, sideBySide ? 1 : threads))).catch(async error => {
            await release();
            throw error;
        });

        const idle = [...workers];
        const waiting: ((worker: RunningWorker<OnnxWorker>) => void)[] = [];
        return {
            ...names,
            release,
            async run(feeds, outputs) {
                const worker = idle.pop() ?? (await new Promise<RunningWorker<OnnxWorker>>(take => waiting.push(take)));
                try {
                    return await worker.remote.run(feeds, outputs);
                } finally {
                    const next = waiting.shift();
                    if (next) next(worker);
                    else idle.push(worker);
                }
            },
        };
    },
});
