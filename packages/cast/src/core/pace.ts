import { setImmediate } from 'node:timers/promises';

import { stopIfCancelled } from '@facing/contract';

/** How long the search may keep the event loop before other requests get a turn. */
const SLICE_MS = 20;

/** Spreads long work over turns of the event loop, and stops it when the caller has gone. */
export interface Pace {
    /** Goes between two stages. */
    rest(): Promise<void>;
    map<T, R>(items: Iterable<T>, work: (item: T, index: number) => R): Promise<R[]>;
}

export function createPace(signal?: AbortSignal): Pace {
    let restedAt = performance.now();
    const isDue = (): boolean => performance.now() - restedAt >= SLICE_MS;
    const rest = async (): Promise<void> => {
        if (isDue()) {
            await setImmediate();
            restedAt = performance.now();
        }
        stopIfCancelled(signal);
    };
    return {
        rest,
        async map(items, work) {
            const results = [];
            for (const item of items) {
                if (isDue()) await rest();
                results.push(work(item, results.length));
            }
            return results;
        },
    };
}
