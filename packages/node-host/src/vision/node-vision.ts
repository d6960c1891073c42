import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

import type { VisionRuntime, VisionSession } from '@facing/engine/ports';
import { createTurns } from '@facing/engine/queue';

import { createThreadPool, SHARES, type ThreadPool } from '../threads';

const ERRORS_ONLY = 3;
/** Each worker holds its own copy of the model. */
const MAX_WORKERS = 4;

/** A worker keeps the process alive only while it owes an answer. */
async function answerOf<Answer>(worker: Worker): Promise<Answer> {
    worker.ref();
    const [answer] = await once(worker, 'message').finally(() => worker.unref());
    if (answer instanceof Error) throw answer;
    return answer;
}

async function stop(worker: Worker): Promise<void> {
    worker.ref();
    worker.postMessage(null);
    await once(worker, 'exit');
}

/** onnxruntime-node blocks the thread that calls it, so sessions live in worker threads. The caller keeps its runs within `workerCount`. */
async function openSession(model: string | Uint8Array, workerCount: number, threadsEach: number): Promise<VisionSession> {
    // Idle threads would otherwise spin between runs, on cores that the next step needs.
    const settings = { intraOpNumThreads: threadsEach, logSeverityLevel: ERRORS_ONLY, extra: { session: { force_spinning_stop: '1' } } };
    const start = (): Worker => new Worker(new URL('./session-worker.mjs', import.meta.url), { workerData: { model, settings }, execArgv: [] });
    const idle = Array.from({ length: workerCount }, start);
    const [names] = await Promise.all(idle.map(worker => answerOf<Pick<VisionSession, 'inputNames' | 'outputNames'>>(worker)));
    return {
        ...names,
        async run(feeds, outputs) {
            const worker = idle.pop()!;
            try {
                worker.postMessage({ feeds, outputs });
                return await answerOf(worker);
            } finally {
                idle.push(worker);
            }
        },
        async release() {
            for (const worker of idle.splice(0)) await stop(worker);
        },
    };
}

export function createNodeVision({ threads, pool = createThreadPool(threads) }: { threads: number; pool?: ThreadPool }): VisionRuntime {
    return {
        threads,
        picturesAtOnce: SHARES,
        async open(model, options) {
            // Node unloads an addon with the last worker that used it, and this one cannot be loaded twice.
            await import('onnxruntime-node');
            const workerCount = Math.min(threads, options?.sideBySide ? MAX_WORKERS : SHARES);
            const threadsEach = Math.floor(threads / workerCount);
            const session = await openSession(model, workerCount, threadsEach);
            const { together, alone } = createTurns(workerCount);
            return {
                ...session,
                run: (feeds, outputs) => together(() => pool.cores.together(() => session.run(feeds, outputs), threadsEach)),
                release: () => alone(session.release),
            };
        },
    };
}
