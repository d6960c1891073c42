/** Ends once the browser holds a copy of the whole app, or has refused to keep one. */
export async function keepAppOffline(): Promise<void> {
    const registration = await navigator.serviceWorker?.register('/service-worker.js').catch(() => undefined);
    const worker = registration?.installing ?? registration?.waiting;
    if (!worker) return;
    await new Promise<void>(settled => worker.addEventListener('statechange', () => ['activated', 'redundant'].includes(worker.state) && settled()));
}
