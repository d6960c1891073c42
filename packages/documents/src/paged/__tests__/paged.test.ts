import fc from 'fast-check';
import { expect, test } from 'vitest';

import { type Bookmark, chaptersOf, readTextLayer } from '..';

const mark = (title: string, page: number | null, children: Bookmark[] = []): Bookmark => ({ title, page, children });

test('a book without an outline has runs of pages', () => {
    expect(chaptersOf([], 25).map(chapter => chapter.firstPage)).toEqual([0, 10, 20]);
});

test('a bookmark around the whole book, or a long part, gives way to its children', () => {
    const titles = (outline: Bookmark[]) => chaptersOf(outline, 200).map(chapter => chapter.title);
    expect(titles([mark('Contents', null, [mark('One', 0), mark('Two', 9)])])).toEqual(['One', 'Two']);
    expect(titles([mark('Short', 0, [mark('Section', 3)]), mark('Long', 20, [mark('A', 22), mark('B', 90)])])).toEqual(['Short', 'Long', 'A', 'B']);
});

test('chapters start at page 0 and rise within the book, whatever the outline', () => {
    const { bookmark } = fc.letrec<{ bookmark: Bookmark }>(tie => ({
        bookmark: fc.record({
            title: fc.string(),
            page: fc.option(fc.integer({ min: -5, max: 320 })),
            children: fc.oneof({ maxDepth: 3 }, fc.constant([]), fc.array(tie('bookmark'), { maxLength: 4 })),
        }),
    }));
    fc.assert(
        fc.property(fc.array(bookmark, { maxLength: 5 }), fc.integer({ min: 1, max: 300 }), (outline, pageCount) => {
            const starts = chaptersOf(outline, pageCount).map(chapter => chapter.firstPage);
            expect(starts[0]).toBe(0);
            starts.forEach((start, at) => expect(start).toBeLessThan(starts[at + 1] ?? pageCount));
        }),
    );
});

test('any scatter of runs gives finite blocks, with no word in two of them', () => {
    const side = 240;
    const pixels = { width: side, height: side, data: Uint8Array.from({ length: side * side * 4 }, (_, at) => ((at >> 2) % 7 < 2 ? 0 : 255)) };
    const rarely = fc.nat(7).map(value => value === 0);
    const run = fc.record({
        text: fc.constantFrom('harbour', 'The quay.', 'har-', '港', 'みなと', '1)', '=', 'x', '42', '......', ''),
        middle: fc.record({ x: fc.integer({ min: -20, max: 260 }), y: fc.nat(20).map(row => row * 12) }),
        length: fc.nat(90),
        size: fc.constantFrom(0, 5, 10, 10, 10, 30, NaN),
        angle: fc.constantFrom(0, 0, 0, 0, 90, -90, 180, 40),
        vertical: rarely,
        spaced: fc.boolean(),
        bold: rarely,
        math: rarely,
        stacked: rarely,
    });
    let laidOut = 0;
    fc.assert(
        fc.property(fc.array(run, { maxLength: 60, size: 'max' }), runs => {
            const filler = { ...runs[0], text: 'ferry '.repeat(80), middle: { x: 120, y: 120 }, length: 240, size: 200, angle: 180, math: false };
            const page = readTextLayer([...runs, filler], pixels, false);
            if (!page) return;
            laidOut++;
            expect(JSON.stringify(page)).not.toContain('null');
            expect(page.blocks.map(block => block.order)).toEqual(page.blocks.map((_, at) => at));
            const quays = page.blocks.flatMap(block => block.sourceText.match(/quay/g) ?? []);
            expect(quays.length).toBeLessThanOrEqual(runs.filter(({ text }) => text.includes('quay')).length);
        }),
        { numRuns: 400 },
    );
    expect(laidOut).toBeGreaterThan(100);
});
