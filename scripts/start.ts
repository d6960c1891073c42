// npm start [-- --models DIR] [--port N] [--threads N] [--watch]
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { exportWeb } from './web/export';
import { serveWeb } from './web/server';
import { exportedSite } from './web/site';
import { watchedSite } from './web/watch';

const DEFAULT_PORT = 8080;

/** The app translates on its own, so a backend that cannot start only costs the online engine. */
async function startLocalBackend(models?: string, threads?: number): Promise<{ url: string; close(): Promise<void> } | undefined> {
    try {
        const { settingsFromEnvironment, startBackend } = await import('@facing/api');
        return await startBackend({
            port: 0,
            development: true,
            modelUse: 'device',
            ...settingsFromEnvironment(),
            ...(models && { models }),
            ...(threads && { threads }),
        });
    } catch (error) {
        console.warn(`Online translation is off, since the backend did not start: ${(error as Error).message}`);
        return undefined;
    }
}

async function start(): Promise<void> {
    const { values } = parseArgs({
        options: { models: { type: 'string' }, port: { type: 'string' }, threads: { type: 'string' }, watch: { type: 'boolean' } },
    });
    const port = Number(values.port ?? process.env.PORT ?? DEFAULT_PORT);
    const threads = values.threads === undefined ? undefined : Number(values.threads);
    if (threads !== undefined && !(Number.isInteger(threads) && threads > 0)) throw new Error('--threads takes a whole number above 0.');
    // npm runs scripts in the project's root, and says where it was called from.
    const models = values.models && resolve(process.env.INIT_CWD ?? '.', values.models);

    const site = values.watch ? await watchedSite(port + 1) : exportedSite(await exportWeb());
    const backend = await startLocalBackend(models, threads);
    const stop = (code: number): Promise<never> => Promise.allSettled([site.close(), backend?.close()]).then(() => process.exit(code));
    for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => stop(0));
    try {
        const { url } = await serveWeb({ port, site, models, threads, backendUrl: backend?.url });
        console.log(`Facing Page is at ${url}\nLanguage packs come from ${models ?? 'the model hub'}.`);
    } catch (error) {
        const { code, message } = error as NodeJS.ErrnoException;
        console.error(code === 'EADDRINUSE' ? `Port ${port} is taken. Choose another with: npm start -- --port N` : message);
        await stop(1);
    }
}

await start().catch(error => {
    console.error(error.message);
    process.exit(1);
});
