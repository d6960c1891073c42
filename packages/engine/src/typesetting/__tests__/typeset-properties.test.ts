import fc from 'fast-check';
import { expect, it } from 'vitest';

import { cornersOf, growBox, overlapX, overlapY } from '../../page';
import { boundsWithin } from '../geometry';
import { outlineOf, turned, typesetPage } from '../index';
import { blockIn, pageOf, TO_ENGLISH } from './pages';

const whole = (min, max) => fc.integer({ min, max });
const box = fc.record({ x: whole(0, 500), y: whole(0, 500), w: whole(4, 260), h: whole(4, 260) });
const word = fc.oneof(fc.stringMatching(/^[a-zа-я]{1,16}[,!]?$/), fc.stringMatching(/^[あいっ漢字한글、。「」]{1,12}$/), fc.stringMatching(/^[0-9]{1,30}$/));
const text = fc.array(word, { minLength: 1, maxLength: 40 }).map(words => words.join(' '));
const block = fc
    .record({
        frame: box,
        text: fc.option(text, { freq: 6 }),
        role: fc.constantFrom('bubble', 'caption', 'paragraph'),
        align: fc.constantFrom('center', 'start'),
        vertical: fc.boolean(),
        bulges: fc.boolean(),
        fontSize: whole(6, 60),
        angle: fc.constantFrom(0, 0, 0, 4, -25, 90),
    })
    .map(({ frame, text, role, vertical, bulges, ...placement }) => {
        const covers = [outlineOf(turned(growBox(frame, -frame.w / 4, -frame.h / 4), placement.angle))];
        return blockIn(frame, text, { ...placement, covers, balloon: bulges ? [growBox(frame, 40)] : undefined }, { role, vertical });
    });
const page = fc.tuple(fc.array(block, { minLength: 1, maxLength: 7 }), fc.array(box, { maxLength: 2 })).map(parts => pageOf(...parts));
const RUNS = { numRuns: 600 };

const crosses = (line, points, margin = 0) => {
    const other = boundsWithin(points, line.pivot, line.angle);
    return Math.min(overlapX(line.box, other), overlapY(line.box, other)) > margin + 0.1;
};
/** Two rectangles are apart if they are in the axes of either. */
const collide = (a, b) => crosses(a, outlineOf(b)) && crosses(b, outlineOf(a));

it('never sets a line over another line, an obstacle or the lettering of another block', () => {
    fc.assert(
        fc.property(page, content => {
            const lines = typesetPage(content, TO_ENGLISH).flatMap(({ order, lines }) => lines.map(line => ({ ...line, order })));
            for (const line of lines) {
                expect(lines.filter(other => other !== line && collide(line, other))).toEqual([]);
                expect(content.obstacles.filter(obstacle => crosses(line, cornersOf(obstacle)))).toEqual([]);
                const others = content.blocks.filter(other => other.order !== line.order);
                expect(others.filter(({ placement }) => crosses(line, placement.covers[0], placement.fontSize * 0.2))).toEqual([]);
            }
        }),
        RUNS,
    );
});

it('loses no word: what is not shown is in the rest, after an ellipsis', () => {
    const letters = string => string.replace(/[-… ]/g, '');
    fc.assert(
        fc.property(page, content => {
            const set = typesetPage(content, TO_ENGLISH);
            expect(set.map(({ order }) => order)).toEqual(content.blocks.filter(({ translatedText }) => translatedText).map(({ order }) => order));
            for (const { order, lines, rest } of set) {
                const wanted = letters(content.blocks[order].translatedText);
                const shown = letters(lines.map(line => line.text).join(''));
                expect(wanted.startsWith(shown) && wanted.endsWith(letters(rest))).toBe(true);
                expect(shown.length + letters(rest).length).toBeGreaterThanOrEqual(wanted.length);
                if (lines.length > 0) expect(lines.at(-1).text.endsWith('…')).toBe(rest !== '');
            }
        }),
        RUNS,
    );
});

it('sets any string without failing', () => {
    fc.assert(
        fc.property(fc.string({ unit: 'binary', maxLength: 80 }), box, (string, frame) => {
            for (const { lines } of typesetPage(pageOf([blockIn(frame, string)]), TO_ENGLISH)) {
                for (const line of lines) expect(line.box.w).toBeLessThanOrEqual(1000);
            }
        }),
    );
});
