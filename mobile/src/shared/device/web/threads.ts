/** Both runtimes wait for their slowest thread, so more than a machine's fast cores only slows them. */
const MOST_THREADS = 6;

export const THREADS = crossOriginIsolated ? Math.min(MOST_THREADS, navigator.hardwareConcurrency) : 1;
