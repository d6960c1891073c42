import type { ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';

import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';

import { signIn, textOf } from './support/client';
import { PATIENCE, serve, startInstance, startPostgres } from './support/processes';

const ALLOWANCE = 1_000;

let postgres: Awaited<ReturnType<typeof startPostgres>>;
let model: Awaited<ReturnType<typeof serve>>;
let instances: Awaited<ReturnType<typeof startInstance>>[] = [];
let mood: 'answers' | 'stalls' | 'complains' = 'answers';
const stalled: ServerResponse[] = [];

beforeAll(async () => {
    postgres = await startPostgres();
    model = await serve(async (request, response) => {
        if (request.method === 'GET') return void response.end(JSON.stringify({ data: [{ id: 'stand-in' }] }));
        const body = await json(request);
        if (mood === 'stalls') return void stalled.push(response);
        if (mood === 'complains') return void response.writeHead(500).end(JSON.stringify({ error: body }));
        setTimeout(() => response.end(JSON.stringify({ choices: [{ text: 'Ah, marmalade!', finish_reason: 'stop' }] })), 20);
    });
    const environment = {
        DATABASE_URL: postgres.url,
        FACING_MODEL_SERVER: model.url,
        FACING_DEVELOPMENT: 'true',
        FACING_PRO_CHARS: String(ALLOWANCE),
        FACING_CONCURRENCY: '16',
        FACING_QUEUE_LENGTH: '200',
        FACING_LEASE_SECONDS: '3',
    };
    instances = await Promise.all([startInstance(environment), startInstance(environment)]);
});

afterAll(async () => {
    await Promise.all([...instances.map(instance => instance.kill()), model?.close()]);
    await postgres?.close();
});

describe('two instances on one PostgreSQL server', () => {
    it('never overspend one allowance under 200 requests at once', async () => {
        const { translate, left } = await signIn(instances[0].url);
        const answers = await Promise.all(Array.from({ length: 200 }, (_, index) => translate(textOf(15), { at: instances[index % 2].url })));
        const count = (status: number) => answers.filter(answer => answer.status === status).length;
        expect([count(200), count(402)]).toEqual([66, 134]);
        expect(await left()).toBe(ALLOWANCE - 66 * 15);
    });

    it('charge once for one request sent many times at once', async () => {
        const { translate, left } = await signIn(instances[0].url);
        const answers = await Promise.all(Array.from({ length: 20 }, (_, index) => translate(textOf(15), { key: 'same-key', at: instances[index % 2].url })));
        expect(answers.map(answer => answer.status)).toEqual(Array(20).fill(200));
        expect(await left()).toBe(ALLOWANCE - 15);
    });

    it('keep no text, name or token in their logs or storage, also when something fails', async () => {
        const { translate, token } = await signIn(instances[0].url, { kind: 'test', transactionId: 'receipt-walrus' });
        const glossary = [{ original: 'Walrus', gender: 'male', spelling: 'custom', customSpelling: 'Carpenter' }];
        const request = { texts: ['oysters の話'], context: ['Walrus の前置き'], src: 'ja', dst: 'en', glossary };
        const statuses = [];
        for (const body of [request, { ...request, stage: 'names' }, { ...request, oysters: 1 }, '{"texts": [oysters'])
            statuses.push((await translate(body, { key: 'walrus-key' })).status);
        mood = 'complains';
        statuses.push((await translate(request)).status);
        mood = 'answers';
        await fetch(`${instances[0].url}/oysters?text=oysters`);
        expect(statuses).toEqual([200, 200, 400, 400, 500]);
        await vi.waitFor(() => expect(instances[0].log()).toContain('"status":404'), PATIENCE);
        const kept = instances[0].log() + postgres.dump();
        expect(kept).toContain('COPY public.charges');
        expect(kept).not.toMatch(/oysters|walrus|carpenter|marmalade|あ/i);
        expect(kept).not.toContain(token);
    });

    it('lose no allowance and no chapter when one is killed in mid-request', async () => {
        const [survivor, victim] = instances;
        const { translate, left } = await signIn(survivor.url);
        const half = { ...textOf(1), texts: ['あ'.padEnd(ALLOWANCE / 2, ' ')] };
        mood = 'stalls';
        const lost = ['is-retried', 'is-given-up'].map(key => translate(half, { key, at: victim.url }).catch(() => 'lost'));
        await vi.waitUntil(() => stalled.length === 2, PATIENCE);
        mood = 'answers';
        expect((await translate(textOf(1))).status).toBe(402);

        await victim.kill();
        expect(await Promise.all(lost)).toEqual(['lost', 'lost']);
        expect(await left()).toBe(ALLOWANCE);
        expect((await translate(half, { key: 'is-retried' })).body).toMatchObject({ translations: ['Ah, marmalade!'], charsWeekLeft: ALLOWANCE / 2 });
        await vi.waitFor(
            async () => expect((await translate(half, { key: 'another-one' })).body).toMatchObject({ charsUsed: ALLOWANCE / 2, charsWeekLeft: 0 }),
            PATIENCE,
        );
    });

    it('stop the model when the client leaves', async () => {
        const { translate, left } = await signIn(instances[0].url);
        const leaving = new AbortController();
        [mood, stalled.length] = ['stalls', 0];
        const request = translate(textOf(5), { signal: leaving.signal }).catch(() => undefined);
        await vi.waitUntil(() => stalled.length === 1, PATIENCE);
        leaving.abort();
        await request;
        await vi.waitUntil(() => stalled[0].destroyed, PATIENCE);
        expect(await left()).toBe(ALLOWANCE);
    });

    it('report the loss of the database, and stay up', async () => {
        const health = async () => (await fetch(`${instances[0].url}/health`)).status;
        expect(await health()).toBe(200);
        await postgres.close();
        expect([await health(), await health()]).toEqual([503, 503]);
    });
});
