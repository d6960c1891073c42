import { Fault } from '@facing/contract';

import { createDispatcher, IDLE_MS, SILENCE_MS } from '../bridge/dispatcher';
import { RANGE_BYTES } from '../bridge/protocol';
import { createRemoteOpeners } from '../bridge/remote-openers';
import { serveJobs } from '../bridge/serve-jobs';

const FILE = Uint8Array.from({ length: 2 * RANGE_BYTES + 5 }, (_, at) => at % 251);
const HANGING_PAGE = 7;
const never = () => new Promise(() => undefined);
const asJson = value => (value === undefined ? undefined : JSON.parse(JSON.stringify(value)));
const settle = () => jest.advanceTimersByTimeAsync(1);

/** Both ends of the bridge, with JSON between them. The web view's "page" is the file's bytes from that index on. */
function connect() {
    const dispatcher = createDispatcher(async () => '');
    const log = { views: 0, opened: 0, closed: 0, longestRead: 0, hangs: 1 };
    let living: symbol | null = null;

    const workshop = {
        async open({ kind, password }, source) {
            if (password === 'wrong') throw new Fault('PASSWORD_WRONG', 'No.', { tries: 1 });
            log.opened++;
            return {
                summary: { kind, pageCount: 9 },
                pageSize: async index => (index === HANGING_PAGE && log.hangs-- > 0 ? never() : { width: index, height: source.size }),
                text: async () => null,
                pixels: async index => ({ data: await source.read(index, source.size) }),
                close: async () => void log.closed++,
            };
        },
        encodeJpeg: async ({ data }) => data,
    };

    function load() {
        const page = (living = Symbol());
        log.views++;
        const across =
            call =>
            async (...args) => {
                const result = living === page ? await call(...asJson(args)) : await never();
                return living === page ? asJson(result) : never();
            };
        void serveJobs(Object.fromEntries(Object.entries(dispatcher.calls).map(([name, call]) => [name, across(call)])), workshop);
    }

    dispatcher.subscribe(() => (dispatcher.viewKey() === null ? (living = null) : load()));
    const source = {
        size: FILE.length,
        async read(offset, length) {
            log.longestRead = Math.max(log.longestRead, length);
            return FILE.subarray(offset, offset + length);
        },
    };
    return { dispatcher, log, source, reload: load, ...createRemoteOpeners(dispatcher, { decode: async bytes => bytes }) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a document crosses whole, in ranges, and answers keep to their questions', async () => {
    const { openPdf, source, log } = connect();
    const pdf = await openPdf(source, 'secret');
    expect(pdf).toMatchObject({ summary: { kind: 'pdf' }, original: { source, password: 'secret' } });
    const [picture, size, text] = await Promise.all([pdf.picture(3), pdf.pageSize(2), pdf.text(1)]);
    expect(Buffer.compare(picture, FILE.subarray(3))).toBe(0);
    expect([size, text]).toEqual([{ width: 2, height: FILE.length }, null]);
    expect(log).toMatchObject({ opened: 1, longestRead: RANGE_BYTES });
});

test('a fault keeps its code and details', async () => {
    const { openPdf, source } = connect();
    await expect(openPdf(source, 'wrong')).rejects.toMatchObject({ name: 'Fault', code: 'PASSWORD_WRONG', details: { tries: 1 } });
});

test('a reloaded web view opens the file again and takes over the job', async () => {
    const { openDjvu, source, reload, log } = connect();
    const size = (await openDjvu(source)).pageSize(HANGING_PAGE);
    await settle();
    reload();
    expect(await size).toMatchObject({ width: HANGING_PAGE });
    expect(log.opened).toBe(2);
});

test('a page that brings the web view down twice fails alone', async () => {
    const { openDjvu, source, reload, log } = connect();
    log.hangs = 2;
    const djvu = await openDjvu(source);
    const outcomes = Promise.allSettled([djvu.pageSize(HANGING_PAGE), djvu.pageSize(1)]);
    for (let crash = 0; crash < 2; crash++) await settle().then(reload);
    expect(await outcomes).toMatchObject([{ reason: { code: 'FILE_TOO_LARGE' } }, { value: { width: 1 } }]);
});

test('a silent web view is replaced, and the job then times out', async () => {
    const { openDjvu, source, log } = connect();
    log.hangs = 2;
    const djvu = await openDjvu(source);
    const outcomes = Promise.allSettled([djvu.pageSize(HANGING_PAGE), djvu.pageSize(1)]);
    await jest.advanceTimersByTimeAsync(2 * SILENCE_MS + 10);
    expect(await outcomes).toMatchObject([{ reason: { code: 'TIMEOUT' } }, { value: { width: 1 } }]);
    expect(log.views).toBe(3);
});

test('the web view exists only while there is work, and lets go of closed files', async () => {
    const { openDjvu, source, dispatcher, log } = connect();
    expect(dispatcher.viewKey()).toBeNull();
    await (await openDjvu(source)).close();
    const djvu = await openDjvu(source);
    expect(log.closed).toBe(1);
    await jest.advanceTimersByTimeAsync(IDLE_MS + 10);
    expect(dispatcher.viewKey()).toBeNull();
    expect(await djvu.pageSize(4)).toMatchObject({ width: 4 });
});
