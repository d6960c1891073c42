import { centreOf, overlapX, overlapY, turnPoint } from '../../page';
import { lineBox, mayBeNear } from '../frames';
import type { TextLine } from '../lines/read-line';
import { angleBetween, bestOf } from '../numbers';
import { HAN, UNSPACED } from '../text/characters';
import { isPrice, lastPriceOf } from '../text/passages';
import { partOf } from './rows';

/** In ems. */
const MAX_PRICE_DISTANCE = 30;
/** Fewer numbers than this are page numbers and the like. */
const MIN_PRICES = 3;

export interface Menu {
    /** The prices, and the lines that have one next along their row. */
    priced: Set<TextLine>;
    /** Prices are so many that a line without one is still an entry of its own. */
    fillsPage: boolean;
}

export function menuOf(lines: TextLine[]): Menu | null {
    const prices = lines.filter(line => isPrice(line.text));
    const owners = prices.flatMap(price => {
        const placed = lines
            .filter(line => mayBeNear(line.region, price.region, MAX_PRICE_DISTANCE * line.em))
            .map(line => ({ line, box: lineBox(line.region, line.region.angle), tag: lineBox(price.region, line.region.angle) }));
        const before = placed.filter(
            ({ line, box, tag }) =>
                box.x < tag.x && overlapY(box, tag) > 0.2 * Math.min(box.h, tag.h) && -overlapX(box, tag) < MAX_PRICE_DISTANCE * line.em && line !== price,
        );
        return before.length > 0 ? [bestOf(before, ({ box, tag }) => box.x + overlapY(box, tag)).line] : [];
    });
    return owners.length >= MIN_PRICES ? { priced: new Set([...prices, ...owners]), fillsPage: prices.length > 0.18 * lines.length } : null;
}

/** A line that ends in a price, as the name and the price. Dots that lead from one to the other are left out. */
export function splitPrice(line: TextLine): TextLine[] {
    const last = lastPriceOf(line.text);
    if (!last) return [line];
    const inked = line.glyphs.filter(({ char }) => char !== ' ');
    const price = inked.slice(-last.price.replace(/\s/g, '').length);
    const name = inked.slice(0, -price.length);
    while (name.length > 0 && /^[.·…_]+$/.test(name[name.length - 1].char)) name.pop();
    const priceStart = price[0].at - 0.4 * line.em;
    if (name.length === 0) return [last.leader.trim() ? partOf(line, priceStart, Infinity) : line];
    const nameEnd = name[name.length - 1];
    const gap = (price[0].at - nameEnd.at) / line.em;
    const isSetOff = gap > 1.5 || (HAN.test(nameEnd.char) && gap > 0.7 && name.length >= 3 && inked.length < 16 && /[元円¥￥]|^\d\d$/.test(last.price));
    if (!isSetOff) return [line];
    return [
        partOf(line, -Infinity, Math.min(priceStart, nameEnd.at + (UNSPACED.test(nameEnd.char) ? 0.6 : 0.4) * line.em)),
        partOf(line, priceStart, Infinity),
    ].filter(({ text }) => text);
}

function charactersOf(column: TextLine): TextLine[] {
    const { angle } = column.region;
    const { y, h } = lineBox(column.region, angle);
    return column.glyphs.map(glyph => {
        const region = { centre: turnPoint({ x: glyph.at, y: y + h / 2 }, angle), width: column.em, height: column.em, angle: angle - 90 };
        return { ...column, region, vertical: false, text: glyph.char, glyphs: [{ ...glyph, at: centreOf(lineBox(region, region.angle)).x }] };
    });
}

/** Prices one under another that the detector took for one line. Its reading is a jumble, so they are left as they are in the picture. */
export function withoutPriceColumns(lines: TextLine[]): TextLine[] {
    const runsDown = (line: TextLine): boolean => Math.abs(angleBetween(0, line.region.angle)) > 45;
    if (lines.filter(runsDown).length > 0.3 * lines.length) return lines;
    return lines.filter(line => !runsDown(line) || line.text.replace(/\D/g, '').length < Math.max(4, 0.6 * line.text.length));
}

/**
 * Chinese menus spread each name over the same width, so the characters line up and the detector sees columns.
 * A column whose characters are level with prices is taken apart again. A column of nothing but the prices' unit is left as it is in the picture.
 */
export function unstackDishes(lines: TextLine[]): TextLine[] {
    const units = lines.filter(line => line.vertical && /^[\d.]*元[\d.元]{2,}$/.test(line.text));
    const prices = [...lines.filter(line => !line.vertical && isPrice(line.text)), ...units.flatMap(charactersOf)];
    if (prices.length < 2 * MIN_PRICES) return lines;
    const isPriced = ({ region, em }: TextLine): boolean =>
        prices.some(price => {
            const [box, tag] = [lineBox(region, region.angle), lineBox(price.region, region.angle)];
            return tag.x > box.x && tag.x - box.x < 9 * em && overlapY(box, tag) > 0.4 * Math.min(box.h, tag.h) && tag.h < 1.6 * box.h && tag.h > 0.6 * box.h;
        });
    return lines.flatMap(line => {
        if (units.includes(line)) return [];
        const characters = line.vertical && /^\p{Script=Han}{2,}$/u.test(line.text) ? charactersOf(line) : [];
        return characters.filter(isPriced).length > 0.7 * characters.length ? characters : [line];
    });
}
