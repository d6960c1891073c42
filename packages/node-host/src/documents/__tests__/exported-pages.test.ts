import { readFileSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { blockAt, exported, pixelsOf, plainPicture, render, run, save, textOf } from './exported-pages';

const FRAME = { x: 100, y: 100, w: 400, h: 120 };
const jpeg = await plainPicture(600, 800).jpeg().toBuffer();
const greeting = () => [blockAt(FRAME, 'Guten Morgen', 'Good morning'), blockAt({ ...FRAME, y: 500 }, '4,50 €', '4,50 €')];
const isBlue = ([red, , blue]) => blue > red + 80;
const pageSizes = path => [...run('pdfinfo', '-l', '99', path).matchAll(/size: +([\d.]+) x ([\d.]+)/g)].map(size => size.slice(1).map(Number).map(Math.round));

/** qpdf writes the cross-reference table. */
function pdfOf(objects, ...options) {
    const body = objects.map((object, at) => `${at + 1} 0 obj\n${object}\nendobj\n`).join('');
    const rough = save(`%PDF-1.4\n${body}trailer\n<</Root 1 0 R/Size ${objects.length + 1}>>\n%%EOF`);
    run('qpdf', '--no-warn', '--warning-exit-0', ...options, '--replace-input', rough);
    return readFileSync(rough);
}

/** One page with a red square in its lower left corner. */
function vectorPdf(entries = '', ...options) {
    const content = '1 0 0 rg 20 20 100 100 re f 0 g BT /F 18 Tf 150 300 Td (Guten Morgen) Tj ET';
    const objects = [
        '<</Type/Catalog/Pages 2 0 R>>',
        '<</Type/Pages/Kids[3 0 R]/Count 1>>',
        `<</Type/Page/Parent 2 0 R/MediaBox[0 0 400 600]${entries}/Contents 4 0 R/Resources<</Font<</F<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>>>>>>>`,
        `<</Length ${content.length}>>\nstream\n${content}\nendstream`,
    ];
    return pdfOf(objects, ...options);
}

describe('a PDF of pictures', () => {
    it('is sound, keeps the JPEG as it is, and covers only the source', async () => {
        const path = await exported([jpeg], greeting);
        run('qpdf', '--check', path);
        expect(readFileSync(path).includes(jpeg)).toBe(true);
        expect(textOf(path)).toBe('Good morning 4,50 €');
        const page = await render(path);
        expect(page.at(0.8, 0.26)).toEqual([255, 255, 255]);
        expect(isBlue(page.at(0.2, 0.64))).toBe(true);
    });

    it.each([
        ['ja', 'おはよう、世界'],
        ['zh', '早上好，这个世界'],
        ['zh-TW', '早安，這個世界'],
        ['ko', '좋은 아침'],
        ['uk', 'Доброго ранку, їжаку'],
        ['en', 'office <b>& (a\\b) 这 한'],
    ])('has %s as searchable text in small subset fonts', async (targetLang, text) => {
        const path = await exported([jpeg], () => [blockAt(FRAME, 'Guten Morgen', text)], { targetLang });
        expect(textOf(path)).toBe(text);
        for (const font of run('pdffonts', path).trim().split('\n').slice(2)) expect(font).toMatch(/yes +yes +yes/);
        expect(readFileSync(path).length).toBeLessThan(30_000);
    });

    it('puts the original beside the translation when bilingual', async () => {
        const path = await exported([jpeg], greeting, { content: 'bilingual' });
        expect(pageSizes(path)).toEqual([[1190, 793]]);
        expect(textOf(path, '-x', '0', '-y', '0', '-W', '595', '-H', '793')).toBe('Guten Morgen 4,50 €');
        expect(textOf(path, '-x', '595', '-y', '0', '-W', '595', '-H', '793')).toBe('Good morning 4,50 €');
    });

    it('makes the untouched page searchable when recognized', async () => {
        const path = await exported([jpeg], greeting, { content: 'recognized' });
        expect(textOf(path)).toBe('Guten Morgen 4,50 €');
        expect((await render(path)).data).toSatisfy(data => data.every((value, at) => at % 3 !== 2 || value > 150));
    });

    it('has the watermark on every page, and only when asked', async () => {
        const marked = await exported([jpeg, jpeg], greeting, { watermark: 'Made for free' });
        for (const page of ['1', '2']) expect(textOf(marked, '-f', page, '-l', page)).toContain('Made for free');
        const { data, width, height } = await render(marked);
        const middle = data.subarray(Math.round(height * 0.42) * width * 3, Math.round(height * 0.52) * width * 3);
        expect(middle.filter((red, at) => at % 3 === 0 && red > 60 && red < 90).length).toBeGreaterThan(2000);
        expect(textOf(await exported([jpeg], greeting))).not.toContain('free');
    });

    it('adds the rest of a cut block as a note under the page', async () => {
        const long = Array.from({ length: 120 }, (_, at) => `w${at}`);
        const path = await exported([jpeg], () => [blockAt(FRAME, 'Lang', long.join(' ')), blockAt({ ...FRAME, y: 222 }, '1', null)]);
        expect(pageSizes(path)[0][1]).toBeGreaterThan(800);
        expect(new Set(textOf(path).split(/[ …]+/))).toEqual(new Set([...long, '1']));
    });

    it('cuts a tall strip into sheets between its balloons', async () => {
        const strip = await plainPicture(600, 6000).png().toBuffer();
        const path = await exported([strip], () => [1150, 3000, 5800].map(y => blockAt({ ...FRAME, y }, 'Hallo', `At ${y}`)));
        expect(pageSizes(path).length).toBeGreaterThan(3);
        expect(textOf(path)).toBe('At 1150 At 3000 At 5800');
        expect(textOf(path, '-l', '1')).toBe('');
    });

    it('sets a photo upright by its EXIF rotation', async () => {
        const corner = { input: await plainPicture(100, 100).negate().png().toBuffer(), left: 0, top: 0 };
        const turned = await plainPicture(600, 800).composite([corner]).withMetadata({ orientation: 3 }).jpeg().toBuffer();
        const page = await render(await exported([turned], () => []));
        expect([isBlue(page.at(0.05, 0.05)), isBlue(page.at(0.95, 0.95))]).toEqual([true, false]);
    });

    it('stops when cancelled', async () => {
        await expect(exported([jpeg], greeting, { signal: AbortSignal.abort() })).rejects.toMatchObject({ code: 'CANCELLED' });
    });
});

describe('a PDF of a PDF', () => {
    it('stays vector, and search finds the translation instead of the covered source', async () => {
        const path = await exported([vectorPdf()], () => greeting().slice(0, 1));
        expect(run('pdfimages', '-list', path).trim().split('\n')).toHaveLength(2);
        expect(pageSizes(path)).toEqual([[400, 600]]);
        expect(textOf(path)).toBe('Good morning');
    });

    it.each([0, 90, 180, 270])('looks like a cropped original turned by %i degrees', async angle => {
        const original = vectorPdf(`/Rotate ${angle}/CropBox[10 10 390 500]`);
        const [before, after] = await Promise.all([save(original), await exported([original], () => [])].map(path => render(path)));
        const corners = page => [0.15, 0.85].flatMap(across => [0.15, 0.85].map(down => page.at(across, down)));
        expect(corners(before)).toContainEqual([255, 0, 0]);
        expect(corners(after)).toEqual(corners(before));
    });

    it('keeps the chapters as bookmarks', async () => {
        const objects = [
            '<</Type/Catalog/Pages 2 0 R/Outlines 6 0 R>>',
            '<</Type/Pages/Kids[3 0 R 4 0 R 5 0 R]/Count 3>>',
            ...Array(3).fill('<</Type/Page/Parent 2 0 R/MediaBox[0 0 400 600]>>'),
            '<</Type/Outlines/First 7 0 R/Last 8 0 R/Count 2>>',
            '<</Title(Einleitung \\(1\\))/Parent 6 0 R/Next 8 0 R/Dest[4 0 R/Fit]>>',
            '<</Title<FEFF7D508AD6>/Parent 6 0 R/Prev 7 0 R/Dest[5 0 R/Fit]>>',
        ];
        const path = await exported([pdfOf(objects)], () => []);
        run('qpdf', '--check', path);
        expect(JSON.parse(run('qpdf', '--json', '--json-key=outlines', path)).outlines).toMatchObject([
            { title: 'Einleitung (1)', destpageposfrom1: 2 },
            { title: '結論', destpageposfrom1: 3 },
        ]);
    });

    it('opens a protected original with its password', async () => {
        const path = await exported([vectorPdf('', '--encrypt', 'sesame', 'owner', '256', '--')], () => [], { password: 'sesame' });
        expect(textOf(path)).toBe('Guten Morgen');
    });
});

describe('a PNG', () => {
    it('looks like the PDF', async () => {
        const blocks = () => [blockAt(FRAME, 'Guten Morgen', 'Good morning, 世界', { fontSize: 40, angle: 10 })];
        const picture = await pixelsOf(await exported([jpeg], blocks, { format: 'png' }));
        const page = await render(await exported([jpeg], blocks), '-scale-to-x', '600', '-scale-to-y', '800');
        const dark = ({ data }) => data.filter((value, at) => at % 3 === 2 && value < 100).length;
        expect(dark(picture)).toBeGreaterThan(1000);
        expect(picture.data.filter((value, at) => Math.abs(value - page.data[at]) > 200).length / 3).toBeLessThan(dark(picture) / 10);
    });

    it('is twice as wide when bilingual', async () => {
        const picture = await pixelsOf(await exported([jpeg], greeting, { format: 'png', content: 'bilingual' }));
        expect([picture.width, isBlue(picture.at(0.4, 0.26)), isBlue(picture.at(0.9, 0.26))]).toEqual([1200, true, false]);
    });
});
