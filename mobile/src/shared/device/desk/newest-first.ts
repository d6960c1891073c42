export type Queue = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** One job at a time, and of those waiting the latest: after a fast scroll, that is the page on screen. */
export function newestFirst(): Queue {
    const waiting: (() => void)[] = [];
    let busy = false;
    return async work => {
        if (busy) await new Promise<void>(start => waiting.push(start));
        busy = true;
        try {
            return await work();
        } finally {
            const next = waiting.pop();
            busy = next !== undefined;
            next?.();
        }
    };
}
