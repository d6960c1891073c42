import { expect, it, vi } from 'vitest';

import { createLocalEngine } from '../local-engine';
import { DEFAULT_MANIFEST } from '../packs';

const PICTURE = { width: 100, height: 100 };
const VISION = { detectorPath: 'detector', recognizers: [{ scripts: ['latin'] }] };

function slowEngine() {
    const loading = [];
    const load = () => new Promise(resolve => loading.push(resolve));
    const packs = { vision: async () => VISION, translator: async () => ({ ...DEFAULT_MANIFEST.translators[0], path: 'translator' }) };
    return { loading, engine: createLocalEngine({ files: { locate: path => path, read: load }, packs, vision: { threads: 1 }, text: { load } }) };
}

it.each([
    ['translation', (engine, signal) => engine.translate(['Wo ist mein Buch?'], 'de', 'en', { signal })],
    ['recognition', (engine, signal) => engine.recognize(PICTURE, { language: 'de', signal })],
])('ends a cancelled %s without waiting for its model to load', async (_, start) => {
    const { engine, loading } = slowEngine();
    const cancel = new AbortController();
    const work = start(engine, cancel.signal);
    await vi.waitUntil(() => loading.length > 0, 30_000);
    cancel.abort();
    await expect(work).rejects.toMatchObject({ code: 'CANCELLED' });
});

it('keeps the model that a cancelled translation was loading for the next', async () => {
    const { engine, loading } = slowEngine();
    const cancel = new AbortController();
    const cancelled = engine.translate(['Wo ist mein Buch?'], 'de', 'en', { signal: cancel.signal }).catch(() => undefined);
    await vi.waitUntil(() => loading.length > 0, 30_000);
    cancel.abort();
    await cancelled;
    const complete = vi.fn(async (_, onResult) => onResult(0, { text: 'Good morning!', truncated: false }));
    loading[0]({ complete });
    expect(await engine.translate(['Guten Morgen!'], 'de', 'en')).toEqual(['Good morning!']);
    expect([loading.length, complete.mock.calls.length]).toEqual([1, 1]);
});
