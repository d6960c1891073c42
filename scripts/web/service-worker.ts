import { createHash } from 'node:crypto';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join, relative, sep } from 'node:path';

import { bundleAlone, WORKER_SOURCES } from './runtime';

const NAME = 'service-worker.js';

/** Writes the service worker that keeps everything in `folder` for offline use. */
export async function writeServiceWorker(folder: string): Promise<void> {
    const entries = await readdir(folder, { recursive: true, withFileTypes: true });
    const paths = entries.filter(entry => entry.isFile() && entry.name !== NAME).map(entry => join(entry.parentPath, entry.name));
    const hash = createHash('sha256');
    for (const path of paths.sort()) hash.update(await readFile(path));
    const app = { version: hash.digest('hex'), files: paths.map(path => `/${relative(folder, path).replaceAll(sep, '/')}`) };
    await writeFile(join(folder, NAME), `const APP = ${JSON.stringify(app)};\n${await bundleAlone(join(WORKER_SOURCES, 'service.worker.ts'), folder)}`);
}
