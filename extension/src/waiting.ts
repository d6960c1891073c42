const POLL_MS = 50;

export const pause = (ms: number): Promise<void> => new Promise(resolve => setTimeout(resolve, ms));

const nextFrame = (): Promise<number> => new Promise(resolve => requestAnimationFrame(resolve));

/** Lets the page answer a scroll and paint. A hidden tab has no frames, so the capture rests until it is back. */
export async function settle(signal: AbortSignal): Promise<void> {
    await nextFrame();
    await pause(POLL_MS);
    await nextFrame();
    signal.throwIfAborted();
}

/** Whether `isDone` came true within about `ms`. It counts tries and not the clock, which runs on while the tab is hidden. */
export async function waitUntil(isDone: () => boolean, ms: number, signal: AbortSignal): Promise<boolean> {
    for (let waited = 0; !isDone(); waited += 1.5 * POLL_MS) {
        if (waited >= ms) return false;
        await settle(signal);
    }
    return true;
}
