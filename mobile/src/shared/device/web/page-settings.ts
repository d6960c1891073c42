import { config } from '../../config';
import type { EngineSettings } from './workers';

/** Both runtimes wait for their slowest thread, so more than a machine's fast cores only slows them. */
const MOST_THREADS = 6;

/** `npm start` writes its options into the page, so that one build serves them all. */
const fromPage = (name: string): string | undefined => document.querySelector<HTMLMetaElement>(`meta[name=${name}]`)?.content;

/** Past two cores, one is left for drawing the page. */
function defaultThreads(): number {
    const cores = navigator.hardwareConcurrency;
    return cores <= 2 ? cores : Math.min(MOST_THREADS, cores - 1);
}

export function engineSettings(): EngineSettings {
    const mirror = fromPage('model-mirror') ?? config.modelMirror;
    return { mirror: mirror && new URL(mirror, location.href).href, threads: crossOriginIsolated ? Number(fromPage('threads') ?? defaultThreads()) : 1 };
}
