import { stopIfCancelled } from '@facing/contract';

import type { RecognizeOptions } from '../local-engine.types';

/** Where each stage starts and ends, as a share of the whole. */
const STAGES = { finding: [0, 0.35], reading: [0.35, 0.95], placing: [0.95, 1] };
const LONGEST_BUSY_MS = 40;

/** One picture's recognition: its progress, its cancellation and its share of the threads. */
export interface Job {
    /** Stops a cancelled job, and lets the screen draw now and then. */
    pause(): Promise<void>;
    report(stage: keyof typeof STAGES, fraction: number): void;
    /** Works through the items, as many at a time as there are threads. */
    each<Item, Result>(items: readonly Item[], work: (item: Item) => Promise<Result>, stage?: keyof typeof STAGES): Promise<Result[]>;
}

export function startJob({ signal, onProgress }: RecognizeOptions, threads: number): Job {
    let [lastPause, reported] = [Date.now(), 0];
    const job: Job = {
        async pause() {
            if (Date.now() - lastPause > LONGEST_BUSY_MS) {
                await new Promise(resolve => setTimeout(resolve));
                lastPause = Date.now();
            }
            stopIfCancelled(signal);
        },
        report(stage, fraction) {
            const [from, to] = STAGES[stage];
            const progress = from + (to - from) * fraction;
            if (progress > reported) onProgress?.((reported = progress));
        },
        async each<Item, Result>(items: readonly Item[], work: (item: Item) => Promise<Result>, stage?: keyof typeof STAGES) {
            const results: Result[] = [];
            let [next, done] = [0, 0];
            const lane = async (): Promise<void> => {
                while (next < items.length) {
                    const index = next++;
                    await job.pause();
                    results[index] = await work(items[index]);
                    if (stage) job.report(stage, ++done / items.length);
                }
            };
            // Every lane ends before a failure is passed on, since the caller may then release the picture.
            for (const lot of await Promise.allSettled(Array.from({ length: threads }, lane))) if (lot.status === 'rejected') throw lot.reason;
            return results;
        },
    };
    return job;
}
