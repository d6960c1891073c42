import { type Box, centreOf, overlapX, overlapY } from '../../page';
import { bestOf, sum } from '../numbers';

export interface Placed {
    box: Box;
    vertical: boolean;
    /** Running text, which is read column by column. Other things are read row by row. */
    running: boolean;
}

/** Balloons of one panel: from the top corner at which reading starts, diagonally down. */
export function orderInPanel<Item extends { box: Box }>(items: Item[], rightToLeft: boolean): Item[] {
    const precedes = (a: Box, b: Box): boolean => {
        const ahead = (centreOf(a).x - centreOf(b).x) * (rightToLeft ? 1 : -1);
        const above = b.y - a.y;
        if (overlapX(a, b) > 0.5 * Math.min(a.w, b.w)) return above > 0;
        if (overlapY(a, b) > (rightToLeft ? 0 : 0.3 * Math.min(a.h, b.h))) return ahead > 0;
        return ahead * (rightToLeft ? 1 : 0.2) + above > 0;
    };
    const leads = new Map(items.map(item => [item, items.filter(other => other !== item && precedes(item.box, other.box)).length]));
    return [...items].sort((a, b) => (leads.get(b) ?? 0) - (leads.get(a) ?? 0) || a.box.y - b.box.y);
}

/** The groups that clear gaps along an axis leave, from the left or the top. */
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
const isVertical = (items: Placed[]): boolean => sum(items.map(({ box, vertical }) => (vertical ? 2 : -1) * box.w * box.h)) > 0;

/** Rows that share a gutter belong to one set of columns, though their paragraphs happen to end level. */
function sectionsOf<Item extends Placed>(rows: Item[][]): Item[][] {
    const sections = [rows[0]];
    for (const row of rows.slice(1)) {
        const last = sections[sections.length - 1];
        const merged = [...last, ...row];
        if (!isVertical(merged) && bandsOf(last, 'x').length > 1 && bandsOf(merged, 'x').length > 1) sections[sections.length - 1] = merged;
        else sections.push(row);
    }
    return sections.length > 1 ? sections : rows;
}

/** Columns from the left, each from the top, with whatever spans them in its place. Vertical text goes tier by tier, each from the right. */
export function orderOnPage<Item extends Placed>(items: Item[]): Item[] {
    if (items.length < 2) return items;
    const vertical = isVertical(items);
    const columns = vertical ? bandsOf(items, 'x').reverse() : bandsOf(items, 'x');
    if (!vertical && columns.filter(isColumn).length > 1) return columns.flatMap(orderOnPage);
    const rows = bandsOf(items, 'y');
    if (rows.length > 1) return sectionsOf(rows).flatMap(orderOnPage);
    // A vertical title may stand beside several tiers, which must stay whole.
    if (columns.length > 1) return (vertical ? [columns[0], columns.slice(1).flat()] : columns).flatMap(orderOnPage);
    // Nothing cuts cleanly: the block most in the way is set aside, and the rest is read around it.
    const longest = bestOf(items, ({ box }) => (vertical ? box.h : box.w));
    const isBefore = ({ box }: Item): boolean => (vertical ? centreOf(box).x > centreOf(longest.box).x : centreOf(box).y < centreOf(longest.box).y);
    const rest = items.filter(item => item !== longest);
    return [...orderOnPage(rest.filter(isBefore)), longest, ...orderOnPage(rest.filter(item => !isBefore(item)))];
}
