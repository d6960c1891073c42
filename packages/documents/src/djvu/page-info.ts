import { Fault } from '@facing/contract';
import type { Size } from '@facing/engine/page';

import { MOST_PAGE_PIXELS } from '../paged';
import { ByteReader, damaged } from './bytes';

/** An A2 sheet at 600 dpi passes. */
const MAX_STORED_PIXELS = 150_000_000;
const FLAGS_AT = 9;
const CLOCKWISE_TURNS: Record<number, number> = { 5: 1, 2: 2, 6: 3 };

/** Width and height are as stored, before turning. */
export interface PageInfo extends Size {
    /** Quarter turns clockwise that set the page upright. */
    turns: number;
    /** This many stored pixels, each way, make one drawn pixel. */
    reduction: number;
}

export function pageInfoOf(chunk: Uint8Array): PageInfo {
    const reader = new ByteReader(chunk);
    const [width, height] = [reader.uint(2), reader.uint(2)];
    if (width === 0 || height === 0) throw damaged('a page has no size');
    if (width * height > MAX_STORED_PIXELS) throw new Fault('TOO_MANY_PIXELS', 'A page of this DjVu file is too large.', { limit: MAX_STORED_PIXELS });
    return { width, height, turns: CLOCKWISE_TURNS[chunk[FLAGS_AT] & 7] ?? 0, reduction: Math.ceil(Math.sqrt((width * height) / MOST_PAGE_PIXELS)) };
}

export function reducedSize({ width, height }: Size, reduction: number): Size {
    return { width: Math.ceil(width / reduction), height: Math.ceil(height / reduction) };
}

export function uprightSize(info: PageInfo): Size {
    const { width, height } = reducedSize(info, info.reduction);
    return info.turns % 2 ? { width: height, height: width } : { width, height };
}
