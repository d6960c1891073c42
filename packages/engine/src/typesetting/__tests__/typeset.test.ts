import { describe, expect, it } from 'vitest';

import { contrast } from '../colour';
import { carryOver, typesetPage } from '../index';
import { balloonIn, blockIn, pageOf, TO_ENGLISH } from './pages';

const set = (...args) => typesetPage(pageOf(...args), TO_ENGLISH);
const texts = block => block.lines.map(line => line.text);
const FRAME = { x: 100, y: 100, w: 200, h: 70 };
const words = count => Array(count).fill('word').join(' ');

describe('size', () => {
    it('starts at the size of the source', () => {
        expect(set([blockIn(FRAME, 'Short')])[0].fontSize).toBe(20);
    });

    it('sets an alphabet smaller than the square characters that it replaces', () => {
        expect(set([balloonIn(FRAME, 'Short', { fontSize: 40 })])[0].fontSize).toBeCloseTo(32.8);
    });

    it('keeps small lettering at its full size in a roomy balloon', () => {
        expect(set([balloonIn(FRAME, 'Short')])[0].fontSize).toBe(20);
    });

    it('lowers a shout until its words fit the balloon', () => {
        const [block] = set([balloonIn({ ...FRAME, w: 150, h: 300 }, 'Absolutely not!', { fontSize: 120 })]);
        expect(block).toMatchObject({ halo: 0, lines: [{ text: 'Absolutely' }, { text: 'not!' }] });
    });

    it('shrinks before it grows', () => {
        const [block] = set([blockIn(FRAME, words(15))]);
        expect(block.fontSize).toBeLessThan(20);
        expect(block.lines.at(-1).box.y + block.fontSize).toBeLessThanOrEqual(170);
    });

    it('stops shrinking at 70%, and grows downward', () => {
        const [block] = set([blockIn(FRAME, words(60))]);
        expect(block.fontSize).toBe(14);
        expect(block.lines[0].box.y).toBe(100);
        expect(block.lines.at(-1).box.y).toBeGreaterThan(170);
        expect(block).toMatchObject({ rest: '', halo: expect.toSatisfy(halo => halo > 0) });
    });

    it('ends in an ellipsis above a formula, and keeps the rest', () => {
        const [block] = set([blockIn({ ...FRAME, h: 120 }, words(200))], [{ x: 120, y: 260, w: 50, h: 30 }]);
        expect(texts(block).at(-1)).toMatch(/word…$/);
        expect(block.lines.at(-1).box.y + 14).toBeLessThanOrEqual(260);
        expect(`${texts(block).join(' ').slice(0, -1)} ${block.rest}`).toBe(words(200));
    });

    it('takes the free space beside a dish before cutting it short, but not its price', () => {
        const dish = blockIn({ x: 100, y: 100, w: 80, h: 22 }, 'Braised pork with greens');
        const [block] = set([dish, blockIn({ x: 320, y: 100, w: 50, h: 22 }, null), blockIn({ x: 100, y: 126, w: 80, h: 22 }, null)]);
        expect(texts(block)).toEqual(['Braised pork with greens']);
        expect(block.bounds.x + block.bounds.w).toBeLessThan(320);
    });
});

describe('lines', () => {
    it('centres and balances a balloon', () => {
        const [block] = set([balloonIn({ x: 100, y: 100, w: 200, h: 200 }, 'We should have taken the other road', { fontSize: 16 })]);
        expect(texts(block)).toEqual(['We should have', 'taken the other road']);
        for (const { box } of block.lines) expect(box.x + box.w / 2).toBeCloseTo(200);
        expect((block.lines[0].box.y + block.lines[1].box.y + block.fontSize) / 2).toBeCloseTo(200);
    });

    it('uses the bulge of a balloon rather than break a word', () => {
        const frame = { x: 130, y: 100, w: 50, h: 160 };
        const [block] = set([balloonIn(frame, 'Unbelievable!', { balloon: [{ x: 90, y: 140, w: 130, h: 80 }] })]);
        expect(texts(block)).toEqual(['Unbelievable!']);
    });

    it('hyphenates only the word that cannot fit, between syllables', () => {
        const [block] = set([balloonIn({ x: 100, y: 100, w: 56, h: 200 }, 'Such wonderfulness, friend')]);
        expect(texts(block)).toEqual(['Such', 'wonder-', 'fulness,', 'friend']);
    });

    it('widens a one-column vertical caption for whole words', () => {
        const caption = { ...balloonIn({ x: 500, y: 100, w: 22, h: 300 }, 'Meanwhile, in the harbour'), role: 'caption' };
        expect(texts(set([caption])[0]).join(' ')).toBe('Meanwhile, in the harbour');
    });

    it('keeps Japanese punctuation and small kana off the start of a line', () => {
        const text = '「ちょっと待って、ジュースを買った。」と彼女は言った。';
        for (let w = 70; w < 200; w += 7) {
            const lines = texts(typesetPage(pageOf([blockIn({ ...FRAME, w, h: 400 }, text)]), { sourceLang: 'de', targetLang: 'ja' })[0]);
            expect(lines.join('')).toBe(text);
            expect(lines.filter(line => /^[、。」ょっュー]|「$/.test(line))).toEqual([]);
        }
    });

    it('keeps a French question mark with its word', () => {
        expect(texts(set([blockIn({ ...FRAME, w: 82, h: 200 }, 'Tu viens ? Oui')])[0])).toEqual(['Tu', 'viens ?', 'Oui']);
    });

    it('runs on into the next frame', () => {
        const [block] = set([blockIn(FRAME, words(16), { frames: [FRAME, { ...FRAME, x: 500 }] })]);
        expect(new Set(block.lines.map(line => line.box.x))).toEqual(new Set([100, 500]));
        expect(block.fontSize).toBe(20);
    });

    it('turns with its frame', () => {
        expect(set([blockIn(FRAME, 'Exit', { angle: 12 })])[0].lines[0]).toMatchObject({ angle: 12, pivot: { x: 200, y: 135 } });
    });

    it('gives each script its font', () => {
        const [line] = typesetPage(pageOf([blockIn(FRAME, 'Да 漢 한')]), { sourceLang: 'en', targetLang: 'zh' })[0].lines;
        expect(line.runs.filter(run => run.text.trim()).map(run => run.face)).toEqual([
            'NunitoSans_400Regular',
            'NotoSansSC_400Regular',
            'NotoSansKR_400Regular',
        ]);
    });
});

it('leaves alone what has no translation, or is its own translation', () => {
    expect(set([blockIn(FRAME, null), blockIn({ ...FRAME, y: 300 }, ' Quelltext\n')])).toEqual([]);
});

it('keeps an ink that reads well, and replaces one that does not', () => {
    const inkOn = (background, ink) => set([blockIn(FRAME, 'Open', { background, ink })])[0].ink;
    expect(inkOn('#101030', '#ffe066')).toBe('#ffe066');
    expect(inkOn('#101030', '#404040')).toBe('#ffffff');
    expect(contrast(inkOn('#e05050', '#ffffff'), '#e05050')).toBeGreaterThan(4.5);
});

it('carries the blocks that cross the edges of a slice onto it', () => {
    const slice = { width: 1000, height: 1400, set: set([-30, 600, 1380].map(y => blockIn({ ...FRAME, y }, words(8)))) };
    const carried = carryOver({ width: 500, height: 300 }, slice, slice);
    expect(carried.map(block => [block.order, block.fontSize, block.lines[0].box.y])).toEqual([
        [2, 10, -10],
        [0, 10, 285],
    ]);
});
