import { createTurns, type Turns } from '@facing/engine/queue';

/** Two jobs on half of the threads each end sooner than one after the other on all, since no thread waits for another. */
export const SHARES = 2;

/** Keeps the threads at work within `count`, however many models use them. */
export interface ThreadPool {
    count: number;
    /** How many threads make one share. */
    perShare: number;
    /** A page that is being read takes one. A decoding step takes one, or both. */
    shares: Turns;
    /** A run of a model takes a place for each of its threads. */
    cores: Turns;
}

export function createThreadPool(count: number): ThreadPool {
    return { count, perShare: Math.max(1, Math.floor(count / SHARES)), shares: createTurns(Math.min(SHARES, count)), cores: createTurns(count) };
}
