import type { LocalEngine } from '@facing/engine';

/** Longer than reading a page takes, since loading the translator again costs seconds. */
export const IDLE_MS = 5 * 60_000;

/** The same engine, which frees its models once it has had nothing to do for a while. */
export function releasedWhenIdle(engine: LocalEngine): LocalEngine {
    let running = 0;
    let timer: ReturnType<typeof setTimeout> | undefined;

    async function busyWith<Result>(work: Promise<Result>): Promise<Result> {
        clearTimeout(timer);
        running++;
        try {
            return await work;
        } finally {
            if (--running === 0) timer = setTimeout(() => void engine.release(), IDLE_MS);
        }
    }

    return {
        ...engine,
        recognize: (picture, options) => busyWith(engine.recognize(picture, options)),
        translate: (texts, src, dst, options) => busyWith(engine.translate(texts, src, dst, options)),
        warmUp: stage => busyWith(engine.warmUp(stage)),
    };
}
