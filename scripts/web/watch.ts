import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';

import { CACHE } from '../lib/paths';
import { EXPO, launch } from '../lib/run';
import { prepareRuntime } from './runtime';
import { writeServiceWorker } from './service-worker';
import { passTo, serveFolder, type Site } from './site';

const RETRY_MS = 500;
/** Metro announces changes over WebSockets, for which the app has no other use. */
const DEAF_TO_METRO = '<script>WebSocket = class extends EventTarget { send() {} close() {} };</script>';

/** The app as its sources are whenever a page is loaded. An open page is left alone, since reloading it would drop its models. */
export async function watchedSite(metroPort: number): Promise<Site> {
    const folder = join(CACHE, `watch-${metroPort}`);
    await rm(folder, { recursive: true, force: true });
    const runtime = await prepareRuntime(folder);

    // Under CI, Metro would not watch.
    const metro = launch('expo', ['start', '--localhost', '--port', String(metroPort)], {
        ...EXPO,
        env: { ...EXPO.env, CI: '0', BROWSER: 'none', EXPO_UNSTABLE_HEADLESS: '1' },
    });
    const metroUrl = `http://localhost:${metroPort}`;
    while (!(await fetch(`${metroUrl}/status`).catch(() => undefined))) {
        if (metro.exitCode !== null) throw new Error('Metro did not start.');
        await pause(RETRY_MS);
    }

    let rebuilding: Promise<void> | undefined;
    const rebuild = (): Promise<void> =>
        (rebuilding ??= runtime
            .rebuild()
            .then(() => writeServiceWorker(folder))
            // esbuild has printed the cause, and the last good workers stay.
            .catch(() => undefined)
            .finally(() => (rebuilding = undefined)));
    await rebuild();

    const [fromFolder, fromMetro] = [serveFolder(folder), passTo(metroUrl)];
    return {
        async page() {
            const [response] = await Promise.all([fetch(metroUrl, { headers: { accept: 'text/html' } }), rebuild()]);
            return (await response.text()).replace('<head>', `<head>${DEAF_TO_METRO}`);
        },
        serveFile: (request, response) => fromFolder(request, response, () => fromMetro(request, response)),
        async close() {
            metro.kill();
            await runtime.dispose();
        },
    };
}
