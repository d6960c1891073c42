import { totalmem } from 'node:os';

import { Fault } from '@facing/contract';
import { createLocalEngine, type LocalEngine, type Turns } from '@facing/engine';
import { createPackStore, DEFAULT_MANIFEST, type Manifest, MANIFEST_FILE, type PackStore, parseManifest, type TranslatorEntry } from '@facing/engine/packs';
import type { FileStore } from '@facing/engine/ports';

import { cacheFolder, createNodeFiles } from '../files';
import { createNodeText } from '../text-model';
import { createThreadPool } from '../threads';
import { createNodeVision } from '../vision';

export interface NodePacksOptions {
    /** A folder of models with its own manifest. Without it, the default models are kept in the user's cache. */
    models?: string;
    /** In place of the model hub. FACING_MODEL_MIRROR sets it too. */
    mirror?: string;
    /** In place of the folder's own, or the default one. */
    manifest?: Manifest;
    use?: TranslatorEntry['use'];
}

export interface NodePacks {
    files: FileStore;
    manifest: Manifest;
    packs: PackStore;
}

async function readManifest(files: FileStore): Promise<Manifest> {
    if ((await files.size(MANIFEST_FILE)) === null)
        throw new Fault('PACK_MISSING', `${files.locate('.')} is not a folder of models: it has no ${MANIFEST_FILE}.`);
    return parseManifest(new TextDecoder().decode(await files.read(MANIFEST_FILE)));
}

/** Missing default models come from the model hub, or from a mirror. A folder of models is only read. */
export async function openNodePacks({ models, mirror, use, ...given }: NodePacksOptions = {}): Promise<NodePacks> {
    const files = createNodeFiles(models ?? cacheFolder('models'));
    const manifest = given.manifest ?? (models ? await readManifest(files) : DEFAULT_MANIFEST);
    const baseUrl = mirror ?? (process.env.FACING_MODEL_MIRROR || undefined);
    const refuse = async (url: string): Promise<never> => {
        throw new Fault('PACK_MISSING', `${models} lacks ${new URL(url).pathname.slice(1)}, or its size is not the manifest's.`);
    };
    return { files, manifest, packs: createPackStore({ files, manifest, use, memoryBytes: totalmem(), ...(models ? { fetch: refuse } : { fetch, baseUrl }) }) };
}

export interface NodeEngine extends NodePacks {
    engine: LocalEngine;
    /** A job given here takes its share of the threads from translation, which keeps those at work within `threads`. */
    turns: Turns;
}

export async function openNodeEngine({ threads, ...options }: NodePacksOptions & { threads: number }): Promise<NodeEngine> {
    const shelf = await openNodePacks(options);
    const pool = createThreadPool(threads);
    const [vision, text] = [createNodeVision({ threads, pool }), createNodeText({ threads, pool })];
    return { ...shelf, turns: pool.shares, engine: createLocalEngine({ ...shelf, vision, text }) };
}
