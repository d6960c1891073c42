import type { Box, Point } from '../../page';

/** About this many tops and bottoms are tried in all. */
const EDGES_TRIED = 28;

/** The ends that all rows share from the middle one out to `row`. */
interface Limit {
    left: number;
    right: number;
    row: Box;
}

/** Width counts for more than height, because words must fit across. */
export const roominess = (width: number, height: number): number => width ** 1.3 * height;

function limitsOf(side: Box[], step: number): Limit[] {
    const limits: Limit[] = [];
    for (let index = 0, left = -Infinity, right = Infinity; index < side.length; index++) {
        const row = side[index];
        left = Math.max(left, row.x);
        right = Math.min(right, row.x + row.w);
        if ((side.length - 1 - index) % step === 0) limits.push({ left, right, row });
    }
    return limits;
}

/** The roomiest box within the rows that holds `centre`, and reaches at most `slack` further on one side of it than on the other. */
export function bestBoxIn(rows: Box[], centre: Point, slack: number): Box {
    const middle = Math.max(
        0,
        rows.findIndex(row => row.y + row.h > centre.y),
    );
    const step = Math.ceil(rows.length / EDGES_TRIED);
    const bottoms = limitsOf(rows.slice(middle), step);
    let best = { box: rows[middle], score: -Infinity };
    for (const top of limitsOf(rows.slice(0, middle + 1).reverse(), step)) {
        for (const bottom of bottoms) {
            const toLeft = centre.x - Math.max(top.left, bottom.left);
            const toRight = Math.min(top.right, bottom.right) - centre.x;
            const toTop = centre.y - top.row.y;
            const toBottom = bottom.row.y + bottom.row.h - centre.y;
            const left = Math.min(toLeft, toRight + slack);
            const above = Math.min(toTop, toBottom + slack);
            const w = left + Math.min(toRight, toLeft + slack);
            const h = above + Math.min(toBottom, toTop + slack);
            const score = roominess(w, h);
            if (score > best.score) best = { box: { x: centre.x - left, y: centre.y - above, w, h }, score };
        }
    }
    return best.box;
}
