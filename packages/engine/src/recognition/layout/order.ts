import { type Box, centreOf, overlapX, overlapY, unionOf } from '../../page';
import { knob } from '../knob';
import { bestOf, quantile } from '../numbers';

export interface Placed {
    box: Box;
    /** Running text, which is read column by column. Other things are read row by row. */
    running: boolean;
}

/** Balloons of one panel: from the top corner at which reading starts, diagonally down. */
export function orderInPanel<Item extends Placed>(items: Item[], rightToLeft: boolean): Item[] {
    const precedes = (a: Box, b: Box): boolean => {
        const ahead = (centreOf(a).x - centreOf(b).x) * (rightToLeft ? 1 : -1);
        const above = b.y - a.y;
        if (overlapX(a, b) > 0.5 * Math.min(a.w, b.w)) return above > 0;
        if (overlapY(a, b) > (rightToLeft ? 0 : 0.3 * Math.min(a.h, b.h))) return ahead > 0;
        return ahead * (rightToLeft ? knob('diag', 1) : 0.2) + above > 0;
    };
    const left = [...items];
    return items.map(() => {
        const next = bestOf(left, item => left.filter(other => other !== item && precedes(item.box, other.box)).length);
        return left.splice(left.indexOf(next), 1)[0];
    });
}

/** The groups that clear gaps along an axis leave, in order. */
function bandsOf<Item extends Placed>(items: Item[], axis: 'x' | 'y'): Item[][] {
    const side = axis === 'x' ? 'w' : 'h';
    const bands: Item[][] = [];
    let reached = -Infinity;
    for (const item of [...items].sort((a, b) => a.box[axis] - b.box[axis])) {
        const slack = 0.2 * Math.min(item.box.w, item.box.h, 30);
        if (item.box[axis] + slack >= reached) bands.push([]);
        bands[bands.length - 1].push(item);
        reached = Math.max(reached, item.box[axis] + item.box[side] - slack);
    }
    return bands;
}

const isColumn = (items: Placed[]): boolean => items.some(item => item.running) || items.length >= 4;

/** Blocks of a page of horizontal lines: columns from the left, each from the top, and whatever spans them in its place. */
export function orderOnPage<Item extends Placed>(items: Item[]): Item[] {
    if (items.length < 2) return items;
    const columns = bandsOf(items, 'x');
    if (columns.filter(isColumn).length > 1) return columns.flatMap(orderOnPage);
    const rows = bandsOf(items, 'y');
    if (rows.length === 1) {
        if (columns.length > 1) return columns.flatMap(orderOnPage);
        // Nothing cuts cleanly: the widest block is set aside, and the rest is read around it.
        const widest = bestOf(items, item => item.box.w);
        const level = quantile([widest], 0.5, item => centreOf(item.box).y);
        const rest = items.filter(item => item !== widest);
        return [...orderOnPage(rest.filter(item => centreOf(item.box).y < level)), widest, ...orderOnPage(rest.filter(item => centreOf(item.box).y >= level))];
    }
    // Rows that share a gutter belong to one set of columns, though their paragraphs happen to end level.
    const sections = [rows[0]];
    for (const row of rows.slice(1)) {
        const last = sections[sections.length - 1];
        const merged = [...last, ...row];
        const sharesGutter =
            bandsOf(last, 'x').length > 1 && bandsOf(merged, 'x').length > 1 && -overlapY(unionOf(last.map(item => item.box)), row[0].box) < Infinity;
        if (sharesGutter && merged.length < items.length) sections[sections.length - 1] = merged;
        else sections.push(row);
    }
    return sections.flatMap(orderOnPage);
}
