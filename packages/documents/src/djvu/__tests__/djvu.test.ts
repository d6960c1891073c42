import { isFault } from '@facing/contract';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { createNodeImaging } from '../../../../node-host/src/imaging';
import { sourceOf } from '../../bytes/source';
import { damagedCopies, runTool } from '../../paged/__tests__/tools';
import { lines, rectangle } from '../../pdf/__tests__/make-pdf';
import { openDjvu, openDjvuPages } from '..';
import { inflateBzz } from '../bzz';
import { composePage } from '../compose';
import { assembled, bilevel, bundled, chunkOf, distanceFromReference, edited, painted, photo, printed, referenceText } from './make-djvu';

const ROWS = ['The ferry leaves the old har-', 'bour at dawn and reaches the', 'island before the café opens.'];
const PRINT = [...lines(ROWS, 60, 100, { font: 'mono', size: 12 }), rectangle(60, 400, 300, 80)];
const [WIDTH, HEIGHT] = [1200, 1600];
const mask = bilevel(printed(PRINT, 144), '-lossy');
const Sjbz = chunkOf(mask, 'Sjbz');
const layer = (coarseness: number) => chunkOf(photo(painted(Math.ceil(WIDTH / coarseness), Math.ceil(HEIGHT / coarseness)), '-slice 100'), 'BG44');

const open = (bytes: Uint8Array) => openDjvuPages(sourceOf(bytes), () => Promise.reject(new Error('No JPEG was expected.')));
const distanceOf = async (file: Uint8Array) => distanceFromReference(file, await (await open(file)).pixels(0));

/** Word boxes for ROWS, two pixels to the point. */
function hiddenText(rows = ROWS) {
    const box = (from: number, to: number, row: number) =>
        [120 + 14.4 * from, HEIGHT - 206 - 30 * row, 120 + 14.4 * to, HEIGHT - 182 - 30 * row].map(Math.round).join(' ');
    const words = (line: string, row: number) =>
        [...line.matchAll(/\S+/g)].map(({ 0: word, index }) => `(word ${box(index, index + word.length, row)} "${word}")`);
    return `select 1; set-txt\n(page 0 0 ${WIDTH} ${HEIGHT} ${rows.map((line, row) => `(line ${box(0, line.length, row)} ${words(line, row).join(' ')})`).join(' ')})\n.\n`;
}

test('BZZ gives back whatever was packed, over several blocks', () => {
    const texts = fc.array(fc.string(), { maxLength: 20 }).map(parts => Buffer.from(parts.join(' ').repeat(300)));
    fc.assert(
        fc.property(fc.oneof(fc.uint8Array({ maxLength: 30_000, size: 'max' }), texts), bytes => {
            expect(Buffer.compare(inflateBzz(runTool('bzz -e10 in out', { in: bytes })), bytes)).toBe(0);
        }),
        { numRuns: 25 },
    );
});

describe('a page looks as in ddjvu', () => {
    test.each(['-lossless', '-lossy'])('in black and white, %s', async options => {
        expect(await distanceOf(bilevel(printed(PRINT, 100), options))).toBe(0);
    });

    test.each(['', '-crcbfull', '-crcbhalf', '-crcbnone', '-slice 60+40+40+60'])('as a photograph %s', async options => {
        expect(await distanceOf(photo(painted(203, 131), options))).toBe(0);
    });

    test('as a photograph of any small size', async () => {
        await fc.assert(
            fc.asyncProperty(fc.integer({ min: 16, max: 140 }), fc.integer({ min: 16, max: 140 }), fc.constantFrom(1, 3), async (width, height, channels) => {
                expect(await distanceOf(photo(painted(width, height, channels)))).toBe(0);
            }),
            { numRuns: 20 },
        );
    });

    test('with a coarse background, under a foreground picture or coloured shapes', async () => {
        expect(await distanceOf(assembled({ Sjbz, FG44: layer(12), BG44: layer(3) }))).toBeLessThan(1);
        expect(await distanceOf(assembled({ Sjbz, FGbz: '#c01020#2040f0:0,600,1200,300', BG44: layer(3) }))).toBeLessThan(1);
    });

    test('with a JPEG background', async () => {
        const imaging = createNodeImaging({ threads: 1 });
        const BGjp = await imaging.encode(await (await open(photo(painted(400, 534)))).pixels(0), 'jpeg');
        const file = assembled({ Sjbz, FGbz: '#000080', BGjp });
        const picture = await (await openDjvu(sourceOf(file), imaging)).picture(0);
        const size = { width: WIDTH, height: HEIGHT };
        expect(distanceFromReference(file, await picture.sample({ ...size, centre: { x: WIDTH / 2, y: HEIGHT / 2 }, angle: 0 }, size))).toBeLessThan(2);
    });

    test.each([1, 2, 3])('turned by %i quarters', async quarters => {
        const file = edited(photo(painted(90, 50)), `select 1; set-rotation ${quarters}`);
        expect(await (await open(file)).pageSize(0)).toEqual(quarters === 2 ? { width: 90, height: 50 } : { width: 50, height: 90 });
        expect(await distanceOf(file)).toBe(0);
    });

    test('when it is large and drawn smaller', async () => {
        const file = bilevel(printed(PRINT, 360));
        expect(await (await open(file)).pageSize(0)).toEqual({ width: 1500, height: 2000 });
        expect(await distanceOf(file)).toBeLessThan(0.01);
    });
});

test.each([1, 2])('a later shape lies over an earlier one, at a reduction of %i', reduction => {
    const stamp = { shape: { width: 2, height: 2, stride: 2, origin: 0, bits: Uint8Array.of(1, 1, 1, 1) }, left: 0, bottom: 0 };
    const parts = { background: null, foreground: null, stamps: [stamp, stamp], stampColours: [0xff0000, 0x0000ff] };
    expect([...composePage({ width: 2, height: 2, turns: 0, reduction }, parts).data.subarray(0, 4)]).toEqual([0, 0, 255, 255]);
});

test('a reduced pixel is the mean of the inks and paper in it', () => {
    const shape = { width: 1, height: 2, stride: 1, origin: 0, bits: Uint8Array.of(1, 1) };
    const parts = { background: null, foreground: null, stamps: [0, 1].map(left => ({ shape, left, bottom: 0 })), stampColours: [0xc80000, 0x0000c8] };
    const [red, green, blue] = composePage({ width: 2, height: 2, turns: 0, reduction: 2 }, parts).data;
    expect([red, green, blue].map(level => Math.round(level / 10))).toEqual([10, 0, 10]);
});

describe('hidden text', () => {
    test.each([0, 1])('becomes a paragraph, on a page turned by %i quarters', async quarters => {
        const file = edited(mask, `${hiddenText()}set-rotation ${quarters}`);
        const { blocks } = (await (await open(file)).text(0))!;
        const expected = referenceText(file)
            .replace(/-\s+/, '')
            .replace(/[\s\p{Cc}]+/gu, ' ')
            .trim();
        expect(blocks).toMatchObject([{ sourceText: expected, placement: { angle: (360 - 90 * quarters) % 360, background: '#ffffff', ink: '#000000' } }]);
    });

    test('that is missing or shuffled leaves the page to recognition', async () => {
        expect(await (await open(mask)).text(0)).toBeNull();
        const shuffled = ROWS.map(row => row.replace(/\b(\w)(\w+)/g, (_, first, rest) => rest + first.toUpperCase()));
        expect(await (await open(edited(mask, hiddenText(shuffled)))).text(0)).toBeNull();
    });
});

describe('a bundle', () => {
    const small = photo(painted(64, 48));
    const outline = 'set-outline\n(bookmarks ("Départ" "#1" ("Inner" "#2")) ("Web" "https://example.org") ("Return" "#p3.djvu"))\n.\n';
    const book = edited(bundled([mask, small, small]), outline);

    test('has its pages and chapters', async () => {
        const djvu = await open(book);
        expect(djvu.summary).toMatchObject({
            pageCount: 3,
            chapters: [
                { title: 'Départ', firstPage: 0 },
                { title: 'Return', firstPage: 2 },
            ],
        });
        expect(distanceFromReference(book, await djvu.pixels(1), 2)).toBe(0);
    });

    test('is refused when it is cut short, only an index, or too long', async () => {
        await expect(open(book.subarray(0, book.length - 20))).rejects.toMatchObject({ code: 'FILE_CORRUPT' });
        await expect(open(runTool('djvmcvt -i in.djvu . out', { 'in.djvu': book }))).rejects.toMatchObject({ code: 'FILE_UNSUPPORTED' });
        await expect(open(bundled(Array(2001).fill(photo(painted(16, 16)))))).rejects.toMatchObject({ code: 'TOO_MANY_PAGES' });
    });

    test('that is damaged gives pages or faults', async () => {
        const print = edited(bilevel(printed(PRINT, 40), '-lossy'), hiddenText());
        await fc.assert(
            fc.asyncProperty(fc.oneof(...[print, small, edited(bundled([print, small, small]), outline)].map(damagedCopies)), async bytes => {
                try {
                    const djvu = await open(bytes);
                    for (let index = 0; index < djvu.summary.pageCount; index++) {
                        await djvu.text(index);
                        expect(await djvu.pixels(index)).toMatchObject(await djvu.pageSize(index));
                    }
                } catch (error) {
                    if (!isFault(error)) throw error;
                }
            }),
            { numRuns: 400 },
        );
    });
});
