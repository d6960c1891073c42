import { createHash, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createLocalEngine } from '@facing/engine';
import { chooseTranslator, createPackStore, DEFAULT_MANIFEST, fetchManifest, manifestSchema, parseManifest } from '@facing/engine/packs';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';

import { createNodeFiles } from '../../files';
import { createNodeText } from '../../text-model';
import { createNodeVision } from '../../vision';

const contents = {};

function file(name, bytes) {
    contents[name] = randomBytes(bytes);
    return { name, bytes, sha256: createHash('sha256').update(contents[name]).digest('hex') };
}

const model = (id, bytes) => ({ id, repository: `maker/${id}`, revision: 'r1', licence: 'MIT', weights: file(id, bytes) });
const manifest = {
    version: '7',
    detector: model('detector', 10_000),
    recognizers: [
        { ...model('main', 20_000), scripts: ['japanese', 'chinese', 'latin'], dictionary: file('main.yml', 1_000) },
        { ...model('korean', 30_000), scripts: ['korean'], dictionary: file('korean.yml', 1_000) },
    ],
    translators: [{ ...DEFAULT_MANIFEST.translators[0], ...model('translator', 400_000) }],
};
const TRANSLATOR_PATH = 'maker/translator/resolve/r1/translator';

let root, files, server, baseUrl, requests, trouble;

/** Redirects like the hub. `trouble` may answer for the translator. */
function serve(request, response) {
    const name = request.url.split('/').pop();
    if (name === 'manifest.json') return response.end(JSON.stringify(manifest));
    if (!request.url.startsWith('/storage/')) return response.writeHead(302, { location: `/storage/${name}` }).end();
    const offset = Number(/\d+/.exec(request.headers.range ?? '0')[0]);
    requests.push([name, offset]);
    const body = contents[name].subarray(offset);
    response.statusCode = offset ? 206 : 200;
    if (name !== 'translator' || !trouble?.(response, body, offset)) response.end(body);
}

const dropAfter = (response, bytes) => response.write(bytes, () => setTimeout(() => response.destroy(), 50));
const openStore = options => createPackStore({ files, manifest, baseUrl, fetch, ...options });
const packOf = async (packs, code) => (await packs.list()).find(pack => pack.code === code);

beforeEach(async () => {
    root = await mkdtemp(join(tmpdir(), 'packs-'));
    files = createNodeFiles(root);
    [requests, trouble] = [[], null];
    server = createServer(serve).listen(0, '127.0.0.1');
    await once(server, 'listening');
    baseUrl = `http://127.0.0.1:${server.address().port}`;
});

afterEach(async () => {
    server.close().closeAllConnections();
    await rm(root, { recursive: true });
});

describe('language packs', () => {
    it('shares files between packs, and keeps what another pack needs', async () => {
        const packs = openStore({ manifest: await fetchManifest(baseUrl, fetch) });
        expect(await packOf(packs, 'ja')).toEqual({ code: 'ja', downloaded: false, sizeMb: 0.431, missingMb: 0.431, version: '7' });
        const progress = [];
        await Promise.all([packs.download('ja', { onProgress: each => progress.push(each) }), packs.download('ko')]);
        expect([progress[0], progress.at(-1)]).toEqual([0, 431_000].map(doneBytes => ({ doneBytes, totalBytes: 431_000 })));
        expect(requests).toHaveLength(6);

        await packs.remove('ja');
        expect(await packOf(packs, 'ja')).toMatchObject({ downloaded: false, missingMb: 0.021 });
        expect(await packOf(packs, 'ko')).toMatchObject({ downloaded: true, missingMb: 0 });
        expect((await packs.vision()).recognizers.map(({ id }) => id)).toEqual(['korean']);
        await packs.remove('ko');
        expect([await packs.vision(), await packs.translator()]).toEqual([null, null]);
    });

    it('resumes when the connection drops', async () => {
        trouble = (response, body) => body.length > 150_000 && (dropAfter(response, body.subarray(0, 100_000)) || true);
        await openStore().download('ja');
        const offsets = requests.filter(([name]) => name === 'translator').map(([, offset]) => offset);
        expect(offsets.length).toBeGreaterThan(2);
        expect(offsets.at(-1)).toBeGreaterThanOrEqual(250_000);
        expect(contents.translator.equals(await files.read(TRANSLATOR_PATH))).toBe(true);
    });

    it('keeps a cancelled download out of sight, and resumes it after a restart', async () => {
        trouble = (response, body) => response.write(body.subarray(0, 100_000)) || true;
        const cancel = new AbortController();
        const onProgress = ({ doneBytes }) => doneBytes === 131_000 && cancel.abort();
        await expect(openStore().download('ja', { signal: cancel.signal, onProgress })).rejects.toMatchObject({ code: 'CANCELLED' });
        const packs = openStore();
        expect(await packOf(packs, 'ja')).toMatchObject({ downloaded: false, missingMb: 0.3 });
        expect(await packs.translator()).toBeNull();
        trouble = null;
        await packs.download('ja');
        expect(requests.at(-1)).toEqual(['translator', 100_000]);
    });

    it('starts over when a server ignores Range', async () => {
        await files.write(`${TRANSLATOR_PATH}.part`, contents.translator.subarray(0, 5_000));
        trouble = response => response.writeHead(200).end(contents.translator);
        await openStore().download('ja');
        expect(await files.size(TRANSLATOR_PATH)).toBe(400_000);
    });

    it.each([
        ['a corrupt byte', (response, body) => response.end(body.map((byte, at) => (at === 777 ? byte ^ 1 : byte))), { code: 'DOWNLOAD_CORRUPT' }],
        ['a refusal', response => response.writeHead(403).end(), { code: 'DOWNLOAD_REFUSED', details: { status: 403 } }],
        ['a dead connection', response => response.destroy(), { code: 'OFFLINE' }],
    ])('names %s as the cause, installs nothing, and works next time', async (_, answer, fault) => {
        const packs = openStore();
        trouble = answer;
        await expect(packs.download('ja')).rejects.toMatchObject(fault);
        expect(await packs.translator()).toBeNull();
        trouble = null;
        await packs.download('ja');
        expect((await packOf(packs, 'ja')).downloaded).toBe(true);
    });

    it('checks for space before asking for anything', async () => {
        await expect(openStore({ files: { ...files, freeBytes: async () => 1e6 } }).download('ja')).rejects.toMatchObject({ code: 'NO_SPACE' });
        expect(requests).toEqual([]);
    });

    it('offers a pack again once its model has failed to load', async () => {
        const packs = openStore();
        const engine = createLocalEngine({ files, packs, vision: createNodeVision({ threads: 1 }), text: createNodeText({ threads: 1 }) });
        await expect(engine.translate(['猫だ'], 'ja', 'en')).rejects.toMatchObject({
            code: 'PACK_MISSING',
            message: 'Download the Japanese pack when online.',
        });
        await packs.download('ja');
        await files.write(TRANSLATOR_PATH, randomBytes(400_000));
        await expect(engine.translate(['猫だ'], 'ja', 'en')).rejects.toMatchObject({ code: 'PACK_DAMAGED' });
        expect(await packOf(packs, 'ja')).toMatchObject({ downloaded: false, missingMb: 0.4 });
        await openStore().download('ja');
        expect(contents.translator.equals(await files.read(TRANSLATOR_PATH))).toBe(true);
    });
});

describe('the manifest', () => {
    it('picks the translator by memory and use', () => {
        const idFor = options => chooseTranslator({ manifest: manifestSchema.parse(DEFAULT_MANIFEST), ...options }).id;
        expect([{ memoryBytes: 3.9e9 }, { memoryBytes: 5.6e9 }, { use: 'server' }].map(idFor)).toEqual(['LMT-60-0.6B', 'Hy-MT2-1.8B', 'Hy-MT2-7B']);
    });

    it('refuses a path that leaves the folder', () => {
        const escaping = { ...manifest, detector: { ...manifest.detector, revision: '..' } };
        expect(() => parseManifest(JSON.stringify(escaping))).toThrow('detector.revision');
        expect(() => files.locate('../outside')).toThrow('outside the folder');
    });
});
