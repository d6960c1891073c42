import { Fault } from '@facing/contract';
import type { TextModel } from '@facing/engine/ports';

import { SHARES, type ThreadPool } from '../threads';
import { type Call, createLane, type Lane, type Request } from './lane';
import type { LoadedModel } from './loaded-model';

/** A free sequence takes the next waiting item at once, from whichever batch. A second lane takes what the first has no room for. */
export function createDecoder(loaded: LoadedModel, pool: ThreadPool): TextModel {
    const lanes = loaded.contexts.map(context => createLane(loaded, context));
    const working = new Map<Lane, Promise<void>>();
    const calls = new Set<Call>();
    let waiting: Request[] = [];

    const waitingFor = (lane: Lane): number => Math.max(0, waiting.length - (lane === lanes[0] ? 0 : lanes[0].room()));
    const hasWork = (lane: Lane): boolean => lane.isBusy() || waitingFor(lane) > 0;

    function advance(lane: Lane, shares: number): Promise<void> {
        const threads = shares === SHARES ? pool.count : pool.perShare;
        return pool.cores.together(() => lane.advance(waiting.splice(0, Math.min(lane.room(), waitingFor(lane))), threads), threads);
    }

    async function work(lane: Lane): Promise<void> {
        do {
            // A lane that works alone also takes the other share, if that is free.
            await pool.shares
                .together(shares => advance(lane, shares), 1, lanes.some(other => other !== lane && hasWork(other)) ? 1 : SHARES)
                .catch(error => calls.forEach(call => call.fail(error)));
            for (const call of calls) if (call.signal?.aborted) call.fail(new Fault('CANCELLED', 'Cancelled.'));
            lane.keepOnly(calls);
            wake();
        } while (hasWork(lane));
        working.delete(lane);
    }

    function wake(): void {
        for (const lane of lanes) if (!working.has(lane) && hasWork(lane)) working.set(lane, work(lane));
    }

    return {
        sideBySide: true,

        complete: (batch, onResult, signal) =>
            new Promise((resolve, reject) => {
                if (batch.items.length === 0) return resolve();
                const call: Call = {
                    ...batch,
                    prefixTokens: loaded.tokenize(batch.prefix),
                    signal,
                    left: batch.items.length,
                    report(index, completion) {
                        try {
                            if (calls.has(call)) onResult(index, completion);
                        } catch (error) {
                            call.fail(error);
                        }
                        if (--call.left === 0 && calls.delete(call)) resolve();
                    },
                    fail(error) {
                        calls.delete(call);
                        waiting = waiting.filter(request => request.call !== call);
                        reject(error);
                    },
                };
                calls.add(call);
                const requests = batch.items.map((item, index) => ({ call, index, item }));
                // A sampled batch is a retry, which an almost finished page is waiting for.
                waiting = batch.temperature ? [...requests, ...waiting] : [...waiting, ...requests];
                wake();
            }),

        async release() {
            while (working.size > 0) await Promise.all(working.values());
            for (const lane of lanes) await lane.release();
            await loaded.model.dispose();
        },
    };
}
