import { Fault } from '@facing/contract';

import { createObjectUrls, KEPT_URLS } from '../web/object-urls';
import { type Channel, connect } from '../web/rpc';

/** Two ends that copy messages and deliver them later, as threads do. */
function connected<Api extends object>(api: Api) {
    const ends: Channel[] = [0, 1].map(end => ({
        onmessage: null,
        postMessage(message) {
            const data = structuredClone(message);
            setTimeout(() => ends[1 - end].onmessage?.({ data } as MessageEvent));
        },
    }));
    connect(ends[0], api);
    return connect<Api>(ends[1]);
}

describe('calls between threads', () => {
    it('deliver every callback before the result, and bring their answers back', async () => {
        const seen: number[] = [];
        const { remote } = connected({
            async work(job: { page(index: number): Promise<string>; onProgress(done: number): void }) {
                const page = await job.page(2);
                [1, 2, 3].forEach(done => job.onProgress(done));
                return page;
            },
        });
        expect(await remote.work({ page: async index => `page ${index}`, onProgress: done => void seen.push(done) })).toBe('page 2');
        expect(seen).toEqual([1, 2, 3]);
    });

    it('keep a fault and its details', async () => {
        const { remote } = connected({ fail: () => Promise.reject(new Fault('PACK_MISSING', 'Missing.', { language: 'ko' })) });
        const error = await remote.fail().catch(caught => caught);
        expect(error).toBeInstanceOf(Fault);
        expect(error).toMatchObject({ code: 'PACK_MISSING', details: { language: 'ko' } });
    });

    it('pass on a signal, whether it fires before or during the call', async () => {
        const { remote } = connected({
            wait: ({ signal }: { signal: AbortSignal }) =>
                new Promise(done => (signal.aborted ? done('before') : signal.addEventListener('abort', () => done('during')))),
        });
        const controller = new AbortController();
        const waiting = remote.wait({ signal: controller.signal });
        controller.abort();
        expect([await waiting, await remote.wait({ signal: controller.signal })]).toEqual(['during', 'before']);
    });

    it('fail when the other end is gone', async () => {
        const { remote, fail } = connected({ hang: () => new Promise(() => {}) });
        const waiting = remote.hang();
        fail(new Error('Gone.'));
        await expect(waiting).rejects.toThrow('Gone.');
        await expect(remote.hang()).rejects.toThrow('Gone.');
    });
});

it('revokes object URLs of files that changed, were removed or were not used for long', async () => {
    const live = new Set<string>();
    let made = 0;
    URL.createObjectURL = () => [...live.add(`blob:${made++}`)].pop()!;
    URL.revokeObjectURL = url => void live.delete(url);
    let lastModified = 1;
    const urls = createObjectUrls(async () => ({ size: 1, lastModified }) as File);

    const first = await urls.get('a/1');
    expect(await urls.get('a/1')).toBe(first);
    lastModified++;
    const kept = [await urls.get('a/1'), await urls.get('ab/1')];
    expect([...live]).toEqual(kept);
    urls.forget('a');
    expect([...live]).toEqual([kept[1]]);
    for (let page = 0; page < 2 * KEPT_URLS; page++) await urls.get(`c/${page}`);
    expect(live.size).toBe(KEPT_URLS);
});
