import { randomUUID } from 'node:crypto';

import { afterAll, afterEach, beforeAll, describe, expect, it, vi } from 'vitest';

import { DAY_MS, WEEK_MS } from '../domain/allowance';
import { type PrefixBackend, startPrefixBackend } from '../testing';
import { post, signIn, textOf } from './support/client';
import { PATIENCE } from './support/processes';

let backend: PrefixBackend;
let time = Date.parse('2030-03-01T10:00:00Z');
const passOf = (deviceId = randomUUID(), start = time) => ({ kind: 'pass', deviceId, passStart: new Date(start).toISOString() });

beforeAll(async () => {
    const limits = { proChars: 100, passChars: 30, passesPerDay: 3, namesPerMinute: 3, requestsPerMinute: 500, concurrency: 1, queueLength: 1 };
    backend = await startPrefixBackend({ ...limits, corsOrigins: ['https://app.example'], now: () => new Date(time) });
});
afterEach(() => {
    backend.answerWith(null);
    time += 2 * DAY_MS;
});
afterAll(() => backend.close());

describe('the allowance', () => {
    it('is counted in source characters, without context or markers', async () => {
        const { translate } = await signIn(backend.url);
        const { body } = await translate({ texts: ['<s1>𠮷田</s1>', 'です'], context: ['前の段落。'], src: 'ja', dst: 'en' });
        expect(body).toMatchObject({ translations: ['[en] <s1>𠮷田</s1>', '[en] です'], charsUsed: 4, charsWeekLeft: 96 });
    });

    it('answers 402 when it does not cover the request, and can be spent to the last character', async () => {
        const { translate } = await signIn(backend.url);
        expect(await translate(textOf(101))).toMatchObject({ status: 402, body: { code: 'ALLOWANCE_EMPTY', charsWeekLeft: 100 } });
        expect((await translate(textOf(100))).body.charsWeekLeft).toBe(0);
    });

    it('charges nothing for a failure, and once for a retry, even of the last characters', async () => {
        const { translate, left } = await signIn(backend.url);
        backend.answerWith(500);
        expect((await translate(textOf(100), { key: 'retried-key' })).status).toBe(500);
        expect(await left()).toBe(100);
        backend.answerWith(null);
        for (let tries = 0; tries < 2; tries++)
            expect((await translate(textOf(100), { key: 'retried-key' })).body).toMatchObject({ charsUsed: 100, charsWeekLeft: 0 });
    });

    it('charges again for another text under the same key', async () => {
        const { translate } = await signIn(backend.url);
        await translate(textOf(10), { key: 'reused-key' });
        expect((await translate(textOf(11), { key: 'reused-key' })).body.charsWeekLeft).toBe(79);
    });

    it('resets seven days after the week began, and keeps the rhythm over idle weeks', async () => {
        const [proof, start] = [{ kind: 'test', transactionId: randomUUID() }, time];
        const { translate, left } = await signIn(backend.url, proof);
        await translate(textOf(60));
        time = start + WEEK_MS - 1;
        expect(await left()).toBe(40);
        expect((await translate(textOf(1))).status).toBe(401);
        time = start + WEEK_MS;
        expect(await left()).toBe(100);
        time = start + 3.5 * WEEK_MS;
        expect((await post(`${backend.url}/token`, proof)).body.weekStart).toBe(new Date(start + 3 * WEEK_MS).toISOString());
    });

    it('gives names for free, but only of a text that it would cover, and only so often', async () => {
        const { translate } = await signIn(backend.url);
        const names = (chars: number) => translate({ ...textOf(chars), stage: 'names' });
        expect((await names(100)).body).toMatchObject({ translations: [], names: [], speakers: [''], charsUsed: 0, charsWeekLeft: 100 });
        expect((await names(101)).status).toBe(402);
        await names(1);
        const refused = await names(1);
        expect(refused.status).toBe(429);
        expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
    });
});

describe('passes', () => {
    it('have the smaller allowance, which a new install or a new start does not refill or prolong', async () => {
        const deviceId = randomUUID();
        await (await signIn(backend.url, passOf(deviceId, time + 50 * WEEK_MS))).translate(textOf(20));
        time += WEEK_MS - 1;
        expect((await post(`${backend.url}/token`, passOf(deviceId))).body).toMatchObject({ charsWeekLeft: 10, expiresAt: new Date(time + 1).toISOString() });
        time += 1;
        expect(await post(`${backend.url}/token`, passOf(deviceId))).toMatchObject({ status: 403, body: { message: 'The pass has ended.' } });
    });

    it('are capped by the day, for new devices only', async () => {
        const passes = Array.from({ length: 5 }, () => passOf());
        const statuses = await Promise.all(passes.map(async pass => (await post(`${backend.url}/token`, pass)).status));
        expect([...statuses].sort()).toEqual([200, 200, 200, 429, 429]);
        expect((await post(`${backend.url}/token`, passes[statuses.indexOf(200)])).status).toBe(200);
    });
});

describe('the queue', () => {
    it('answers 503 with Retry-After when full, and frees place and allowance when clients leave', async () => {
        const { translate, left } = await signIn(backend.url);
        backend.answerWith('hang');
        const leaving = new AbortController();
        const requests = [1, 2, 3].map(() => translate(textOf(30), { signal: leaving.signal }));
        const refused = await Promise.race(requests);
        expect([refused.status, refused.headers.get('retry-after')]).toEqual([503, '5']);
        leaving.abort();
        await Promise.allSettled(requests);
        backend.answerWith(null);
        expect(await left()).toBe(100);
        await vi.waitFor(async () => expect((await translate(textOf(100))).status).toBe(200), PATIENCE);
    });
});

describe('bad requests', () => {
    it.each([
        ['an image', { ...textOf(1), image: 'AAAA' }, 400, /field/],
        ['a number among the texts', { ...textOf(1), texts: [1] }, 400, /^texts\.0/],
        ['an unknown language', { ...textOf(1), src: 'xx' }, 400, /^src/],
        ['too much text', textOf(20_001), 400, /20000 characters/],
        ['speakers that do not line up', { ...textOf(1), speakers: ['a', 'b'] }, 400, /^speakers/],
        ['broken JSON', '{"texts": [', 400, /JSON/],
        ['a huge body', textOf(1_500_000), 413, /too large/],
    ])('refuses %s', async (_, request, status, message) => {
        const { translate } = await signIn(backend.url);
        expect(await translate(request)).toMatchObject({ status, body: { code: 'BAD_REQUEST', message: expect.stringMatching(message) } });
    });

    it('refuses a missing or made-up token', async () => {
        for (const headers of [{}, { authorization: 'Bearer made-up' }]) expect((await post(`${backend.url}/translate`, textOf(1), headers)).status).toBe(401);
    });
});

it('lets the web build in from loopback and listed origins only', async () => {
    const allowed = async (origin: string) => {
        const response = await fetch(`${backend.url}/translate`, { method: 'OPTIONS', headers: { origin, 'access-control-request-method': 'POST' } });
        return response.headers.get('access-control-allow-origin') === origin;
    };
    expect(await Promise.all(['http://localhost:8081', 'https://app.example', 'https://localhost.example'].map(allowed))).toEqual([true, true, false]);
});
