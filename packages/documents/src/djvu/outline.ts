import type { Bookmark } from '../paged';
import { ByteReader, damaged } from './bytes';
import { inflateBzz } from './bzz';
import type { Component } from './container';

const MAX_DEPTH = 64;

export function readOutline(chunk: Uint8Array, pages: Component[]): Bookmark[] {
    const pageNamed = new Map<string, number>(pages.flatMap(({ names }, page) => names.map(name => [`#${name}`, page] as const)));
    const reader = new ByteReader(inflateBzz(chunk));
    let left = reader.uint(2);

    function readBookmark(depth: number): Bookmark {
        if (left-- <= 0 || depth > MAX_DEPTH) throw damaged('its outline does not add up');
        // Today's writers put the high byte of the count where the reference has the first byte of the title's length.
        const childCount = reader.uint(1) + reader.uint(1) * 256;
        const title = reader.text(reader.uint(2));
        const link = reader.text(reader.uint(3));
        const page = pageNamed.get(link) ?? (/^#\d+$/.test(link) ? Number(link.slice(1)) - 1 : null);
        return { title, page, children: Array.from({ length: childCount }, () => readBookmark(depth + 1)) };
    }

    const outline: Bookmark[] = [];
    while (left > 0) outline.push(readBookmark(0));
    return outline;
}
