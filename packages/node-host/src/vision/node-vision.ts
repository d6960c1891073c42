import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

import type { VisionRuntime, VisionSession } from '@facing/engine/ports';
import { createTurns } from '@facing/engine/queue';

const ERRORS_ONLY = 3;
/** Each worker holds its own copy of the model. */
const MAX_WORKERS = 4;
/** While one picture is decoded, measured or laid out, the other keeps the models busy. */
export const PICTURES_AT_ONCE = 2;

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

export function createNodeVision({ threads }: { threads: number }): VisionRuntime {
    const places = Math.min(threads, MAX_WORKERS);
    const { together, alone } = createTurns(places);
    return {
        threads,
        picturesAtOnce: PICTURES_AT_ONCE,
        async open(model, options) {
            // Node unloads an addon with the last worker that used it, and this one cannot be loaded twice.
            await import('onnxruntime-node');
            const [workerCount, inTurn] = options?.sideBySide ? [places, together] : [1, alone];
            const session = await openSession(model, workerCount, Math.floor(threads / workerCount));
            return { ...session, run: (feeds, outputs) => inTurn(() => session.run(feeds, outputs)), release: () => alone(session.release) };
        },
    };
}
