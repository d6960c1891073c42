import { sharedArea } from '@facing/engine/page';
import fc from 'fast-check';

import { clustersOf } from '../lib/clusters';
import { locate } from '../lib/scroll-position';
import { thumbSized } from '../lib/targets';

const side = max => fc.integer({ min: 1, max });
const boxes = fc.array(fc.record({ x: side(300), y: side(300), w: side(60), h: side(60) }), { maxLength: 12 });
const pairsOf = items => items.flatMap((item, at) => items.slice(at + 1).map(other => [item, other]));

it('puts every block in one cluster, and no two clusters overlap', () => {
    fc.assert(
        fc.property(boxes, all => {
            const clusters = clustersOf(all, box => box);
            expect(clusters.flatMap(cluster => cluster.items)).toHaveLength(all.length);
            for (const [a, b] of pairsOf(clusters)) expect(sharedArea(a.box, b.box)).toBe(0);
        }),
    );
});

it('makes a lone small block as large as a thumb', () => {
    expect(thumbSized([{ x: 100, y: 100, w: 10, h: 60 }], 44)).toEqual([{ x: 83, y: 100, w: 44, h: 60 }]);
});

it('never grows a target over a block that it was clear of', () => {
    fc.assert(
        fc.property(boxes, all => {
            thumbSized(all, 44).forEach((target, at) => {
                for (const other of all) if (sharedArea(all[at], other) === 0) expect(sharedArea(target, other)).toBe(0);
            });
        }),
    );
});

describe('the place in a column of pages', () => {
    const column = { pageCount: 10, rowOf: page => ({ y: page * 500, height: 500 }) };

    it('is the page at the top, and how far down it', () => {
        expect(locate(column, 1_125, 700)).toEqual({ position: { page: 2, offset: 250 }, view: { firstPage: 2, lastPage: 3, page: 2 } });
    });

    it('counts the next page as read once little is left of this one', () => {
        expect(locate(column, 1_400, 700).view).toEqual({ firstPage: 2, lastPage: 4, page: 3 });
    });

    it('ends on the last page, although that never comes to the top', () => {
        expect(locate(column, 3_700, 1_300).view.page).toBe(9);
    });
});
