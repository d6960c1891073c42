import { buildEpub, DOT_PNG } from '@facing/documents/fixtures';
import type { FixedDocument } from '@facing/documents/model';
import type { Imaging, Picture } from '@facing/engine/ports';

import { createDesk, type DeskHost } from '../desk/create-desk';
import { newestFirst } from '../desk/newest-first';
import { KEPT_VIEWS } from '../desk/page-views';
import { createPhoneFileStore } from '../phone/file-store';

const files = createPhoneFileStore('desk');
const never = () => new Promise<never>(() => {});

const pictureOf = (width: number, height: number): Picture => ({
    width,
    height,
    sample: async (_, size) => ({ ...size, data: new Uint8Array() }),
    release: jest.fn(),
});

/** "Encodes" a picture as its size. */
const imaging = {
    decode: async () => pictureOf(1, 1),
    encode: async ({ width, height }) => new TextEncoder().encode(`${width}x${height}`),
} as Imaging;

const textAt = async (path: string) => new TextDecoder().decode(await files.read(path));

async function stored(folder: string, bytes: Uint8Array) {
    await files.write(`${folder}/0`, bytes);
    return { folder, paths: [`${folder}/0`] };
}

const storedPdf = (folder: string) => stored(folder, new TextEncoder().encode('%PDF-1.7\n'));

function deskWithPages(width: number, height: number, host: Partial<DeskHost> = {}) {
    const document = {
        layout: 'fixed',
        summary: { kind: 'pdf', layout: 'fixed', title: null, languageTag: null, pageCount: 1000, chapters: [] },
        pageSize: async () => ({ width, height }),
        text: async () => null,
        picture: jest.fn(async () => pictureOf(width, height)),
        close: jest.fn(async () => {}),
    } satisfies FixedDocument;
    const openPdf = jest.fn(async () => document);
    return { document, openPdf, desk: createDesk({ files, imaging, openPdf, recognize: never, ...host } as DeskHost) };
}

afterEach(() => files.remove(''));

it('cuts a tall page into tiles that cover it exactly', async () => {
    const { tiles } = await deskWithPages(800, 10_001).desk.viewPage(await storedPdf('a'), 0);
    expect(tiles.map(({ top, height }) => [top, height])).toEqual([
        [0, 3334],
        [3334, 3334],
        [6668, 3333],
    ]);
    expect(await textAt(tiles[2].path)).toBe('800x3333');
});

it('scales a page that is wider than a texture, and keeps its coordinates', async () => {
    const view = await deskWithPages(8192, 6000).desk.viewPage(await storedPdf('a'), 0);
    expect(view).toMatchObject({ width: 8192, height: 6000, tiles: [{ top: 0, height: 6000 }] });
    expect(await textAt(view.tiles[0].path)).toBe('4096x3000');
});

it('draws a page once, also when asked twice at once or after a restart', async () => {
    const file = await storedPdf('a');
    const { desk, document } = deskWithPages(800, 1200);
    const [view] = await Promise.all([desk.viewPage(file, 3), desk.viewPage(file, 3)]);
    expect(document.picture).toHaveBeenCalledTimes(1);
    const restarted = deskWithPages(800, 1200);
    expect(await restarted.desk.viewPage(file, 3)).toEqual(view);
    expect(restarted.openPdf).not.toHaveBeenCalled();
});

it('keeps only the views nearest the page being read', async () => {
    const file = await storedPdf('a');
    const { desk } = deskWithPages(800, 1200);
    for (let index = 0; index < KEPT_VIEWS + 2; index++) await desk.viewPage(file, index);
    const kept = (await files.list('a/views')).map(Number);
    expect([kept.length, Math.min(...kept)]).toEqual([KEPT_VIEWS, 2]);
});

it('shows a picture from its own file', async () => {
    const file = await stored('a', DOT_PNG);
    expect((await deskWithPages(1, 1).desk.viewPage(file, 0)).tiles).toEqual([{ path: 'a/0', top: 0, height: 1 }]);
});

it('shows pages and covers while recognition runs', async () => {
    const file = await storedPdf('a');
    const { desk } = deskWithPages(800, 8000);
    void desk.readPage(file, 0, { language: 'ja' });
    expect((await desk.viewPage(file, 1)).width).toBe(800);
    expect(await textAt((await desk.thumbnail(file))!)).toBe('240x360');
});

it('closes documents that are no longer used, but none that is being read', async () => {
    const { desk, document, openPdf } = deskWithPages(800, 1200);
    const busy = await storedPdf('busy');
    void desk.readPage(busy, 0, { language: 'ja' });
    for (const folder of ['a', 'b', 'c', 'd']) await desk.inspect(await storedPdf(folder));
    await desk.inspect(busy);
    expect([openPdf.mock.calls.length, document.close.mock.calls.length]).toEqual([5, 2]);
});

it('opens again after a failure', async () => {
    const file = await storedPdf('a');
    const { desk, openPdf } = deskWithPages(800, 1200);
    openPdf.mockRejectedValueOnce(new Error('The web view was not ready.'));
    await expect(desk.inspect(file)).rejects.toThrow();
    expect((await desk.inspect(file)).kind).toBe('pdf');
});

it("keeps a book's figures inside its folder", async () => {
    const file = await stored('a', await buildEpub({ chapters: [{ title: 'One', body: '<p>Text.</p><img src="dot.png"/>' }] }));
    const { desk } = deskWithPages(1, 1);
    const key = (await desk.readPage(file, 0, { language: null })).blocks.find(block => block.figure)!.figure!;
    const path = await desk.figure(file, key);
    expect(path).toMatch(/^a\/figures\/\w+\.png$/);
    expect(await files.size(path!)).toBe(DOT_PNG.length);
    expect(await desk.figure(file, '../../other')).toBeNull();
});

it('draws the page asked for last before those that were scrolled past', async () => {
    const inTurn = newestFirst();
    const order: number[] = [];
    await Promise.all([1, 2, 3, 4].map(page => inTurn(async () => order.push(page))));
    expect(order).toEqual([1, 4, 3, 2]);
});
