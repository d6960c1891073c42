import { createHash } from 'node:crypto';
import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join, relative } from 'node:path';

import { CACHE, MOBILE, ROOT } from '../lib/paths';
import { EXPO, run } from '../lib/run';
import { prepareRuntime } from './runtime';
import { writeServiceWorker } from './service-worker';

const EXPORT = join(CACHE, 'web');
const STAMP = join(CACHE, 'web.stamp');
const SOURCES = [MOBILE, join(ROOT, 'scripts/web'), ...['contract', 'engine', 'documents'].map(name => join(ROOT, 'packages', name))];
const NOT_SOURCE = /^(node_modules|__tests__|android|ios|dist|\.expo|\.cache|expo-env\.d\.ts)$/;

async function sourcesIn(folder: string): Promise<string[]> {
    const entries = (await readdir(folder, { withFileTypes: true })).filter(({ name }) => !NOT_SOURCE.test(name));
    return (await Promise.all(entries.map(entry => (entry.isDirectory() ? sourcesIn(join(folder, entry.name)) : join(folder, entry.name))))).flat();
}

/** Changes whenever the export would. */
async function fingerprint(): Promise<string> {
    const hash = createHash('sha256').update(JSON.stringify(Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'))));
    for (const path of [join(ROOT, 'pnpm-lock.yaml'), ...(await Promise.all(SOURCES.map(sourcesIn))).flat().sort()]) {
        hash.update(relative(ROOT, path)).update(await readFile(path));
    }
    return hash.digest('hex');
}

/** The folder of the web build, made again only if a source has changed. */
export async function exportWeb(): Promise<string> {
    const current = await fingerprint();
    if (current === (await readFile(STAMP, 'utf8').catch(() => ''))) return EXPORT;
    console.log('Building the web app. The first time takes a few minutes.');
    await rm(STAMP, { force: true });
    await run('expo', ['export', '--platform', 'web', '--output-dir', EXPORT], EXPO);
    const runtime = await prepareRuntime(EXPORT);
    await runtime.rebuild().finally(runtime.dispose);
    await writeServiceWorker(EXPORT);
    await writeFile(STAMP, current);
    return EXPORT;
}
