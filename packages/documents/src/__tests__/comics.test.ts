import type { PageContent } from '@facing/engine/page';
import type { Picture } from '@facing/engine/ports';
import { describe, expect, it, vi } from 'vitest';

import { buildCapture, buildCbz, zipOf } from '../fixtures';
import { type FixedDocument, openDocument, readPage, sourceOf } from '../index';
import { drawPng, host, open } from './support';

const openFixed = async (...files: Uint8Array[]) => (await open(...files)) as FixedDocument;
const sizesOf = (comic: FixedDocument) => Promise.all(Array.from({ length: comic.summary.pageCount }, (_, index) => comic.pageSize(index)));
const noise = (x: number, y: number) => (Math.imul(x * 7_919 + y * 104_729, x * y + 2_654_435_761) >>> 13) & 255;

describe('pictures and comics', () => {
    it('makes one document of several pictures, and of nothing else', async () => {
        const pictures = await openFixed(await drawPng(4, 6), await drawPng(8, 2));
        expect(pictures.summary).toMatchObject({ kind: 'image', pageCount: 2 });
        expect(await sizesOf(pictures)).toEqual([
            { width: 4, height: 6 },
            { width: 8, height: 2 },
        ]);
        await expect(open(await drawPng(4, 6), 'Words.')).rejects.toMatchObject({ code: 'FILE_UNSUPPORTED' });
    });

    it('orders pages naturally, by folder, without hidden files', async () => {
        const names = ['Ch 2/p1.png', 'Ch 2/P2.PNG', 'Ch 2/p2a.png', 'Ch 2/p10', 'Ch 10/p01.jpg'];
        const pages = await Promise.all(names.map(async (name, index) => [name, await drawPng(index + 1, 1)] as const));
        const comic = await openFixed(await zipOf({ ...Object.fromEntries(pages.reverse()), '__MACOSX/._p1.png': 'x', 'ComicInfo.xml': '<a/>', README: 'x' }));
        expect((await sizesOf(comic)).map(size => size.width)).toEqual([1, 2, 3, 4, 5]);
        expect(comic.summary).toMatchObject({
            kind: 'comic',
            chapters: [
                { title: 'Ch 2', firstPage: 0 },
                { title: 'Ch 10', firstPage: 4 },
            ],
        });
    });

    it('reads only headers to open and measure a comic, and each page once to show it', async () => {
        const pages = await Promise.all([500, 501].map(width => drawPng(width, 500, noise)));
        const source = sourceOf(await buildCbz(Array.from({ length: 20 }, (_, index) => pages[index % 2])));
        const read = vi.spyOn(source, 'read');
        const bytesRead = () => read.mock.calls.reduce((sum, [, length]) => sum + length, 0);
        const comic = (await openDocument({ sources: [source] }, host)) as FixedDocument;
        await sizesOf(comic);
        expect(bytesRead()).toBeLessThan(source.size / 5);
        read.mockClear();
        (await comic.picture(7)).release();
        expect(Buffer.compare(await comic.encodedPicture!(7), pages[1])).toBe(0);
        expect(bytesRead()).toBeLessThan(pages[1].length * 1.1);
    });

    it('tells a strip from printed pages of equal width', async () => {
        const isStrip = async (height: number, shade: (slice: number) => (x: number, y: number) => number) =>
            (await open(await buildCbz(await Promise.all([0, 1, 2].map(slice => drawPng(100, height, shade(slice))))))).summary.strip ?? false;
        expect(await isStrip(300, () => () => 255)).toBe(true);
        expect(await isStrip(120, () => x => (x > 30 && x < 60 ? 0 : 255))).toBe(true);
        expect(await isStrip(140, () => (_, y) => (y > 10 && y < 130 ? 0 : 255))).toBe(false);
        expect(await isStrip(140, slice => (x, y) => noise(x, y + slice * 500))).toBe(false);
    });

    it("follows a capture's manifest, and refuses a malformed one", async () => {
        const slice = await drawPng(4, 4);
        expect((await open(await buildCapture([slice, slice], 'Episode 1'))).summary).toMatchObject({
            kind: 'comic',
            title: 'Episode 1',
            strip: true,
            capture: true,
            pageCount: 2,
        });
        const good = { version: 1, title: '', pageUrl: 'https://example.com/', slices: ['a.png'] };
        for (const manifest of [
            '{',
            'null',
            ...[{ slices: [] }, { slices: ['../b.png'] }, { pageUrl: 'javascript:1' }, { version: 2 }].map(bad => JSON.stringify({ ...good, ...bad })),
        ]) {
            await expect(open(await zipOf({ 'capture.json': manifest, 'a.png': slice }))).rejects.toMatchObject({
                code: 'FILE_CORRUPT',
                message: expect.stringContaining('manifest'),
            });
        }
    });
});

describe('readPage', () => {
    /** Each run of dark rows is a block. Its measure wavers with the picture's height, as a real recognizer's does. */
    async function findBars(picture: Picture): Promise<PageContent> {
        const { width, height } = picture;
        const { data } = await picture.sample({ centre: { x: width / 2, y: height / 2 }, width, height, angle: 0 }, picture);
        const rows = Array.from({ length: height }, (_, y) => (data[(y * width + width / 2) * 4] < 128 ? '#' : ' ')).join('');
        const blocks = [...rows.matchAll(/#+/g)].map(({ 0: bar, index }, order) => {
            const bbox = { x: 20, y: index + (height % 2 ? 1 : -1), w: 60, h: bar.length };
            const placement = {
                frames: [bbox],
                balloon: [bbox],
                covers: [[bbox]],
                angle: 0,
                fontSize: 10,
                align: 'center' as const,
                background: '#ffffff',
                ink: '#000000',
            };
            return { bbox, placement, vertical: false, role: 'bubble' as const, order, sourceText: `${bar.length}` };
        });
        return { width, height, blocks };
    }

    async function readStrip(heights: number[], [top, bottom]: number[]) {
        const tops = heights.map((_, index) => heights.slice(0, index).reduce((sum, height) => sum + height, 0));
        const slices = heights.map((height, index) =>
            drawPng(100, height, (x, y) => (x >= 20 && x < 80 && y + tops[index] >= top && y + tops[index] < bottom ? 0 : 255)),
        );
        const strip = await open(await buildCapture(await Promise.all(slices)));
        return Promise.all(heights.map((_, index) => readPage(strip, index, findBars)));
    }

    it('gives a block that is cut between slices, whole, to the slice with its centre', async () => {
        const [upper, lower] = await readStrip([200, 200], [190, 230]);
        expect(upper.blocks).toEqual([]);
        expect(lower).toMatchObject({ height: 200, blocks: [{ sourceText: '40', order: 0, bbox: { y: -11 } }] });
        expect(lower.blocks[0].placement).toMatchObject({ frames: [{ y: -11 }], balloon: [{ y: -11 }], covers: [[{ y: -11 }]] });
    });

    it.each([[[200, 201]], [[201, 200]], [[190, 7, 6, 200]]])('finds a block once when its centre lies on a cut, in slices of %j', async heights => {
        for (const top of [179, 180, 181])
            expect((await readStrip(heights, [top, top + 40])).flatMap(page => page.blocks.map(block => block.sourceText))).toEqual(['40']);
    });

    it("uses a page's own text without recognition", async () => {
        const recognize = vi.fn();
        expect((await readPage(await open('Words.'), 0, recognize)).blocks[0].sourceText).toBe('Words.');
        expect(recognize).not.toHaveBeenCalled();
    });
});
