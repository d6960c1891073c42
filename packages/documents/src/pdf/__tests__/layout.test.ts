import { describe, expect, test } from 'vitest';

import { lines, PAGE, rectangle, stroke, text } from './make-pdf';
import { isLeftAlone, read, textsOf } from './read-pdf';

const mono = { font: 'mono', size: 10 } as const;
const FERRY = ['The ferry leaves the harbour at dawn and', 'reaches the island well before the market', 'opens its gates.'];
const BAKER = ['A baker meets it on the quay with a cart', 'of loaves that are still warm inside.'];

describe('columns', () => {
    const left = ['The ferry leaves the old har-', 'bour at dawn and reaches the', 'island before the market opens.'];
    const right = ['A baker meets it on the quay,', 'with a cart of loaves that are', 'still warm from the oven.'];

    test.each([
        ['a wide', 320],
        ['a narrow', 258],
    ])('drawn row by row across %s gutter are read left first, with the broken word rejoined', async (_, x) => {
        const [first, second] = [lines(left, 60, 200, mono), lines(right, x, 200, mono)];
        expect(textsOf(await read(first.flatMap((row, at) => [row, second[at]])))).toEqual([
            'The ferry leaves the old harbour at dawn and reaches the island before the market opens.',
            right.join(' '),
        ]);
    });

    test('follow a title that spans them, though both break at the same height', async () => {
        const page = await read([
            ...lines(['Third part, on the right, up', 'at the top of its column.'], 320, 200, mono),
            ...lines(['Fourth part, on the right and', 'under the third.'], 320, 260, mono),
            ...lines(['First part, on the left, up', 'at the top of its column.'], 60, 200, mono),
            ...lines(['Second part, on the left and', 'under the first.'], 60, 260, mono),
            text('Notes from the Island', 205, 150, { font: 'bold', size: 20 }),
        ]);
        expect(textsOf(page).map(passage => passage.split(' ')[0])).toEqual(['Notes', 'First', 'Second', 'Third', 'Fourth']);
        expect(page.blocks[0]).toMatchObject({ role: 'heading', placement: { align: 'center' } });
    });

    test('of short numbered items are lists, not a table', async () => {
        const item = (number: number, rows: string[], x: number, y: number) => [text(`${number}.`, x, y, mono), ...lines(rows, x + 20, y, mono)];
        const page = await read([
            ...item(1, ['Leaving the Old', 'Harbour'], 60, 200),
            ...item(2, ['Crossing the', 'Bay'], 60, 225),
            ...item(3, ['Reaching the', 'Island'], 300, 200),
            ...item(4, ['Going Home'], 300, 225),
        ]);
        expect(textsOf(page)).toEqual(['Leaving the Old Harbour', 'Crossing the Bay', 'Reaching the Island', 'Going Home']);
    });

    test('share a sentence as one block with two frames, past a footnote', async () => {
        const page = await read([
            ...lines(['The keeper climbs the tower each', 'evening and lights the lamp that'], 60, 600, mono),
            text('The tower is ninety feet high.', 60, 680, { size: 8 }),
            ...lines(['guides the boats home across the', 'bay after dark.'], 300, 200, mono),
        ]);
        expect(textsOf(page)).toEqual([
            'The keeper climbs the tower each evening and lights the lamp that guides the boats home across the bay after dark.',
            'The tower is ninety feet high.',
        ]);
        const [first, second] = page.blocks[0].placement!.frames;
        expect(second.x).toBeGreaterThan(first.x + first.w);
    });
});

describe('paragraphs', () => {
    test('part at a short line, an indent and a bullet', async () => {
        const page = await read([
            ...lines([...FERRY, ...BAKER], 60, 100, mono),
            ...lines(['It is a long day for all on the island.'], 60, 300, mono),
            text('Nobody minds that, since the view is', 78, 312.5, mono),
            text('fine from every hill.', 60, 325, mono),
            ...['bring a warm coat for the open deck', 'bring coins for the ticket machine'].flatMap((item, at) => [
                text(`${at + 1})`, 60, 400 + at * 12.5, mono),
                text(item, 84, 400 + at * 12.5, mono),
            ]),
        ]);
        expect(textsOf(page)).toEqual([
            FERRY.join(' '),
            BAKER.join(' '),
            'It is a long day for all on the island.',
            'Nobody minds that, since the view is fine from every hill.',
            'bring a warm coat for the open deck',
            'bring coins for the ticket machine',
        ]);
        expect(isLeftAlone(page, { x: 60, y: 394, w: 11, h: 6 })).toBe(true);
    });

    test('of one line may use the rest of their column, up to any ink', async () => {
        const page = await read([text('Fares', 60, 70, mono), ...lines(FERRY, 60, 100, mono), text('Notes', 60, 170, mono), rectangle(150, 155, 1, 25)]);
        const rights = page.blocks.map(({ placement }) => Math.round(((placement!.frames[0].x + placement!.frames[0].w) * PAGE.width) / page.width));
        expect(rights).toEqual([rights[1], 306, 145]);
    });

    test('keep the hyphen of a compound', async () => {
        const page = await read(lines(['A well-kept boat is a well-', 'kept secret, and an up-to-', 'date chart is another one.'], 60, 100, mono));
        expect(textsOf(page)).toEqual(['A well-kept boat is a well-kept secret, and an up-to-date chart is another one.']);
    });

    test('rejoin a word at a hyphen that the file calls soft', async () => {
        const content = lines(['The ferry leaves the old har-', 'bour at dawn.'], 60, 100, { font: 'remapped' });
        expect(textsOf(await read(content, { toUnicode: byte => (byte === 0x2d ? 0xad : byte) }))).toEqual(['The ferry leaves the old harbour at dawn.']);
    });

    test('take in a drop capital, and read faked bold once', async () => {
        const page = await read([
            text('T', 60, 212.5, { size: 30 }),
            ...lines(['he ferry leaves the harbour at', 'dawn and reaches the island by'], 80, 200, mono),
            text('noon, if the weather is kind.', 60, 225, mono),
            text('Timetable', 60, 400),
            text('Timetable', 60.3, 400),
        ]);
        expect(textsOf(page)).toEqual(['The ferry leaves the harbour at dawn and reaches the island by noon, if the weather is kind.', 'Timetable']);
    });

    test('have the size and colours of their type', async () => {
        const page = await read([rectangle(40, 70, 400, 100, '0 0.2 0.4'), ...lines(FERRY, 60, 100, { size: 14, colour: '1 1 0' })]);
        expect(page.blocks).toHaveLength(1);
        expect(page.blocks[0].placement).toMatchObject({ background: '#003366', ink: '#ffff00', align: 'start', angle: 0 });
        expect(page.blocks[0].placement!.fontSize).toBeCloseTo((14 * page.width) / PAGE.width, 0);
    });

    test.each(['17', '- 17 -', 'xiv'])('leave the page number %s alone', async number => {
        const page = await read([...lines(FERRY, 60, 700, mono), text(number, 170, 740, mono)]);
        expect(textsOf(page)).toEqual([FERRY.join(' ')]);
        expect(isLeftAlone(page, { x: 170, y: 734, w: 12, h: 6 })).toBe(true);
    });
});

describe('tables', () => {
    const rows = [
        ['Port', 'Cargo', 'Tons'],
        ['Northby', 'Timber', '120'],
        ['Southby', 'Barley', '85'],
    ];
    const cells = rows.flatMap((row, down) => row.map((cell, across) => text(cell, 65 + across * 60, 212 + down * 16)));
    const grid = [0, 1, 2, 3].flatMap(at => [rectangle(60, 200 + at * 16, 180, 0.5), rectangle(60 + at * 60, 200, 0.5, 48)]);

    test.each([
        ['ruled', grid],
        ['open', []],
    ])('that are %s give a block a cell, row by row', async (_, rules) => {
        expect(textsOf(await read([...rules, ...cells]))).toEqual(['Port', 'Cargo', 'Tons', 'Northby', 'Timber', 'Southby', 'Barley']);
    });

    test('of contents keep their dots and page numbers', async () => {
        const page = await read(lines(['The crossing ................. 3', 'The market ................... 9'], 60, 200, mono));
        expect(textsOf(page)).toEqual(['The crossing', 'The market']);
    });
});

describe('formulas and figures', () => {
    test('an inline fraction and a display equation stay intact', async () => {
        const page = await read([
            text('The tide covers the causeway for a while:', 60, 200, mono),
            text('it takes about', 60, 214, mono),
            text('3', 151, 210, { size: 7 }),
            rectangle(150, 211.3, 5.5, 0.4),
            text('4', 151, 217.5, { size: 7 }),
            text('of an hour to drain away', 162, 214, mono),
            text('and its depth follows a simple rule:', 60, 228, mono),
            text('h(t) = A sin(wt) +', 150, 270, { font: 'italic' }),
            text('ab + c', 238, 262, { font: 'italic' }),
            rectangle(237, 267, 30, 0.5),
            text('2m', 245, 278, { font: 'italic' }),
            text('(1)', 330, 270),
            text('Cross it only at low water.', 60, 310, mono),
        ]);
        expect(textsOf(page)).toEqual([
            'The tide covers the causeway for a while: it takes about 3/4 of an hour to drain away and its depth follows a simple rule:',
            'Cross it only at low water.',
        ]);
        expect(page.blocks[0].placement!.frames).toHaveLength(4);
        expect(isLeftAlone(page, { x: 150, y: 205, w: 5.5, h: 12.5 })).toBe(true);
        expect(isLeftAlone(page, { x: 150, y: 254, w: 195, h: 26 })).toBe(true);
    });

    test('an underlined word is no fraction', async () => {
        const page = await read([text('Mind', 60, 200, mono), rectangle(60, 201.5, 24, 0.5), text('Step', 60, 212, mono)]);
        expect(textsOf(page).join(' ')).toBe('Mind Step');
    });

    test('a drawing keeps its labels, and its caption is a block', async () => {
        const wave = Array.from({ length: 200 }, (_, at): [number, number] => [100 + at * 1.5, 300 + 80 * Math.sin(at / 12)]);
        const page = await read([stroke(wave), text('low water', 218, 372, { size: 9 }), text('Figure 1: The tides of one day.', 170, 420)]);
        expect(textsOf(page)).toEqual(['Figure 1: The tides of one day.']);
        expect(isLeftAlone(page, { x: 100, y: 220, w: 300, h: 160 })).toBe(true);
    });
});

describe('direction', () => {
    const columns = ['今朝は港に霧が出て、船はなかなか出', 'なかった。'];

    test('vertical Japanese reads from the right, with its ruby as a reading', async () => {
        const page = await read([
            ...columns.map((column, at) => text(column, 400 - at * 28, 100, { font: 'down', size: 16 })).reverse(),
            text('みなと', 412, 144, { font: 'down', size: 8 }),
        ]);
        expect(page.blocks).toMatchObject([
            { sourceText: columns.join(''), vertical: true, readings: [{ base: '港', reading: 'みなと' }], placement: { angle: 0 } },
        ]);
        const [{ bbox, placement }] = page.blocks;
        expect(placement!.covers).toHaveLength(3);
        expect(placement!.frames[0].w).toBeCloseTo(bbox.w);
        expect(placement!.frames[0].h).toBeCloseTo(bbox.h);
    });

    test('so do upright characters set one under another', async () => {
        const page = await read(
            columns.flatMap((column, at) => [...column].map((letter, row) => text(letter, 400 - at * 28, 100 + row * 16, { font: 'across', size: 16 }))),
        );
        expect(page.blocks).toMatchObject([{ sourceText: columns.join(''), vertical: true }]);
    });

    test('horizontal Japanese gains no spaces, and loses its ruby', async () => {
        const page = await read([
            ...columns.map((row, at) => text(row, 60, 200 + at * 28, { font: 'across', size: 16 })),
            text('きり', 140, 185, { font: 'across', size: 8 }),
        ]);
        expect(page.blocks).toMatchObject([{ sourceText: columns.join(''), vertical: false, readings: [{ base: '霧', reading: 'きり' }] }]);
    });

    test.each([90, 180, 270])('a page turned by %i degrees turns its frames', async rotate => {
        const content = [...lines(FERRY, 60, 100, mono), ...lines(BAKER, 60, 200, mono)];
        const [upright, page] = [await read(content), await read({ content, rotate })];
        expect(textsOf(page)).toEqual(textsOf(upright));
        expect(page.width).toBe(rotate === 180 ? upright.width : upright.height);
        const { frames, angle } = page.blocks[0].placement!;
        expect(angle).toBe(rotate);
        expect(frames[0].w).toBeCloseTo(upright.blocks[0].placement!.frames[0].w);
        expect(frames[0].x + frames[0].w / 2).toBeCloseTo(page.blocks[0].bbox.x + page.blocks[0].bbox.w / 2);
    });

    test('sideways text on a page that is turned to match is upright', async () => {
        const page = await read({ rotate: 90, content: FERRY.map((row, at) => text(row, 100 + at * 13, 700, { ...mono, angle: 270 })) });
        expect(page.blocks).toMatchObject([{ sourceText: FERRY.join(' '), placement: { angle: 0 } }]);
    });

    test('a slanted watermark is left out', async () => {
        const page = await read([text('DRAFT', 100, 200, { size: 60, angle: -40, colour: '0.9 0.9 0.9' }), ...lines(FERRY, 60, 100, mono)]);
        expect(textsOf(page)).toEqual([FERRY.join(' ')]);
    });
});
