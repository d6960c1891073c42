import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { orderInPanel, orderOnPage } from '../layout/order';
import { blobArea, findBlobs } from '../lines/blobs';
import { parseClasses } from '../models/reader';
import { polishJapanese } from '../text/japanese';
import { isPrice, joinLines } from '../text/passages';

describe('findBlobs', () => {
    it('puts two pixels in one blob when they touch, and loses none', () => {
        const [width, height] = [9, 7];
        fc.assert(
            fc.property(fc.uint8Array({ max: 1, minLength: width * height, maxLength: width * height }), mask => {
                const blobs = findBlobs({ mask, width, height });
                const ownerOf = (x, y) => blobs.findIndex(blob => blob.some(run => run.y === y && run.start <= x && x < run.end));
                expect(blobs.reduce((area, blob) => area + blobArea(blob), 0)).toBe(mask.filter(Boolean).length);
                mask.forEach((set, index) => {
                    const [x, y] = [index % width, Math.floor(index / width)];
                    if (set) for (const below of [x - 1, x, x + 1]) expect([-1, ownerOf(x, y)]).toContain(ownerOf(below, y + 1));
                });
            }),
        );
    });

    it('keeps apart what does not touch', () => {
        expect(findBlobs({ mask: new Uint8Array([1, 0, 1, 1, 0, 1]), width: 3, height: 2 })).toHaveLength(2);
    });
});

describe('reading order', () => {
    const side = fc.integer({ min: 1, max: 300 });
    const items = fc.array(fc.record({ box: fc.record({ x: side, y: side, w: side, h: side }), vertical: fc.boolean(), running: fc.boolean() }));

    it('gives every block once, however they lie', () => {
        fc.assert(
            fc.property(items, blocks => {
                for (const ordered of [orderOnPage(blocks), orderInPanel(blocks, true)]) {
                    expect(ordered).toHaveLength(blocks.length);
                    expect(new Set(ordered).size).toBe(blocks.length);
                }
            }),
        );
    });

    it('reads vertical text tier by tier, from the right, after a title beside both', () => {
        const at = (x, y, h) => ({ box: { x, y, w: 80, h }, vertical: true, running: true });
        const blocks = [at(300, 0, 650), at(200, 0, 300), at(100, 0, 300), at(200, 350, 300), at(100, 350, 300)];
        expect(orderOnPage([...blocks].reverse())).toEqual(blocks);
    });
});

describe('text', () => {
    it.each([
        [['a broken para-', 'graph'], 'a broken paragraph'],
        [['UNBELIEV-', 'ABLE!'], 'UNBELIEVABLE!'],
        [['Franco-', 'German'], 'Franco-German'],
        [['state-of-the-', 'art'], 'state-of-the-art'],
        [['図書', '館へ'], '図書館へ'],
        [['오늘은', '좋다'], '오늘은 좋다'],
    ])('joins %j', (lines, passage) => expect(joinLines(lines)).toBe(passage));

    it('knows a price from a name', () => {
        expect(['12', '$4.50', '8,90 €', '68元/斤', '1,200円', '7 Up', 'No. 5'].map(isPrice)).toEqual([true, true, true, true, true, false, false]);
    });

    it('settles look-alikes by their neighbours', () => {
        expect(['テ一ブル', 'アメリ力ン', '駅へバスで', '入口で', '散步'].map(polishJapanese)).toEqual([
            'テーブル',
            'アメリカン',
            '駅へバスで',
            '入口で',
            '散歩',
        ]);
    });

    it('keeps a small vowel only where one can stand', () => {
        expect(['寒ぃ', '行かなぃ', 'ぉ茶', 'いいなぁ', 'ねぇ', 'ふぇっ'].map(polishJapanese)).toEqual([
            '寒い',
            '行かない',
            'お茶',
            'いいなぁ',
            'ねぇ',
            'ふぇっ',
        ]);
    });

    it('reads doubled look-alikes as laughter, but not in a number or a word', () => {
        expect(['八八八!', 'え八へ', '不不っ', '一九八八年', '不不安'].map(polishJapanese)).toEqual(['ハハハ!', 'えへへ', 'ふふっ', '一九八八年', '不不安']);
    });

    it('reads every entry of a dictionary as text', () => {
        const yaml = "Global:\n  model_name: any\nPostProcess:\n  name: CTCLabelDecode\n  character_dict:\n  - 1\n  - '~'\n  - ''''\n  - \u3000\n  - y\n";
        expect(parseClasses(new TextEncoder().encode(yaml))).toEqual(['', '1', '~', "'", '\u3000', 'y', ' ']);
    });
});
