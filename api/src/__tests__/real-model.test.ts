import { type ChildProcess, spawn, spawnSync } from 'node:child_process';

import { openNodePacks } from '@facing/node-host/engine';
import { testModelsFolder } from '@facing/node-host/test-models';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';

import { type Backend, startBackend } from '..';
import { findWrongPronoun, namesGrammar, pronounGrammar } from '../domain/glossary/constraints';
import { connectModelServer } from '../infrastructure/model-server';
import { post } from './support/client';
import { freePort, PATIENCE, stop } from './support/processes';

const LLAMA_SERVER = process.env.LLAMA_SERVER ?? 'llama-server';
const hasLlamaServer = Boolean(process.env.CI) || !spawnSync(LLAMA_SERVER, ['--version']).error;
if (!hasLlamaServer) console.warn('llama-server is not on PATH or in LLAMA_SERVER, so its tests are skipped.');

const PAIR = { src: 'ja', dst: 'en' } as const;
const CHAPTER = {
    ...PAIR,
    texts: ['リンは自分の部屋に戻った。', '帽子を取って、すぐに寝た。', 'ケンはリンに手紙を書いた。'],
    glossary: [
        { original: 'リン', gender: 'female', spelling: 'custom', customSpelling: 'Thaddock' },
        { original: 'ケン', gender: 'male', spelling: 'keep' },
    ],
};

async function expectConsistentChapter({ url }: Backend) {
    const { status, body } = await post(`${url}/translate`, CHAPTER);
    expect([status, body.failed]).toEqual([200, []]);
    const [alone, unnamed, both] = body.translations;
    expect([alone, both, both]).toEqual([expect.stringContaining('Thaddock'), expect.stringContaining('Thaddock'), expect.stringContaining('ケン')]);
    expect(`${alone} ${unnamed}`).not.toMatch(/\b(he|him|his|himself)\b|[ぁ-ん]/i);
}

it('keeps names and genders on the model in its own process', async () => {
    const backend = await startBackend({ port: 0, unmetered: true, threads: 2, models: await testModelsFolder() });
    await expectConsistentChapter(backend).finally(backend.close);
});

describe.runIf(hasLlamaServer)('with llama-server', () => {
    const key = { modelServerKind: 'llama-server', modelServerKey: 'operator-key' } as const;
    let server: ChildProcess;
    let modelServer: string;
    let backend: Backend;

    beforeAll(async () => {
        const models = await testModelsFolder();
        const { files, packs } = await openNodePacks({ models });
        const port = String(await freePort());
        modelServer = `http://127.0.0.1:${port}`;
        const settings = `--host 127.0.0.1 --port ${port} --api-key ${key.modelServerKey} -t 2 -c 2048 -np 2 --swa-full --no-warmup`;
        server = spawn(LLAMA_SERVER, ['-m', files.locate((await packs.translator())!.path), ...settings.split(' ')], { stdio: 'ignore' });
        await vi.waitFor(async () => expect((await fetch(`${modelServer}/health`)).status).toBe(200), PATIENCE);
        backend = await startBackend({ port: 0, unmetered: true, models, modelServer, ...key });
    });
    afterAll(() => Promise.all([stop(server), backend?.close()]));

    async function complete(prompt: string, grammar?: string) {
        let completion = { text: '', truncated: false };
        await connectModelServer(modelServer, key).complete(
            { prefix: '', items: [{ prompt, maxTokens: 24, grammar }], stop: ['\n'] },
            (_, result) => (completion = result),
        );
        return completion;
    }

    it('keeps names and genders', () => expectConsistentChapter(backend));

    it('obeys both kinds of grammar, whatever marks the text holds', async () => {
        const [answer, rule] = ['"A\\b" [x] 😀 said he.', { only: 'female', freeObjects: false } as const];
        const grammar = pronounGrammar(answer, findWrongPronoun(answer, rule, 'en', [])!, rule, PAIR)!;
        expect((await complete('Say:', grammar)).text).toMatch(/^ ?"A\\b" \[x\] 😀 said (she|her)/);
        expect((await complete('The cat sat on', namesGrammar([{ standIn: "O'Quill", wordsBefore: 0 }], PAIR))).text).toContain("O'Quill");
    });

    it('fails only the passage whose prompt is too long', async () => {
        expect(await complete('word '.repeat(3_000))).toEqual({ text: '', truncated: true });
    });

    it('answers 503 once it is gone', async () => {
        await stop(server);
        expect(await post(`${backend.url}/translate`, CHAPTER)).toMatchObject({ status: 503, body: { code: 'SERVER_BUSY' } });
    });
});
