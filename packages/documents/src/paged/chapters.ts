import type { ChapterOutline } from '../model';

const PAGES_IN_A_RUN = 10;
const LONGEST_CHAPTER = 60;

export interface Bookmark {
    title: string;
    /** Null when it points to no page of this file. */
    page: number | null;
    children: Bookmark[];
}

/** The outline's top level; a bookmark that wraps the whole book, or a long part of it, gives way to its children. Without an outline, runs of pages. */
export function chaptersOf(outline: Bookmark[], pageCount: number): ChapterOutline[] {
    const named = startsWithin(outline, 0, pageCount, true);
    if (named.length === 0) {
        return Array.from({ length: Math.ceil(pageCount / PAGES_IN_A_RUN) }, (_, run) => ({ title: '', firstPage: run * PAGES_IN_A_RUN }));
    }
    return named[0].firstPage === 0 ? named : [{ title: '', firstPage: 0 }, ...named];
}

function startsWithin(bookmarks: Bookmark[], from: number, to: number, isTop: boolean): ChapterOutline[] {
    const placed = bookmarks
        .flatMap(placedOrItsChildren)
        .filter(({ page }) => page >= from && page < to)
        .sort((a, b) => a.page - b.page)
        .filter(({ page }, at, all) => page !== all[at - 1]?.page);
    return placed.flatMap(({ title, page, children }, at) => {
        const end = placed[at + 1]?.page ?? to;
        const opensUp = end - page > LONGEST_CHAPTER || (isTop && placed.length === 1);
        const inner = opensUp ? startsWithin(children, page, end, false) : [];
        return inner[0]?.firstPage === page ? inner : [{ title: title.replace(/\s+/g, ' ').trim(), firstPage: page }, ...inner];
    });
}

function placedOrItsChildren(bookmark: Bookmark): (Bookmark & { page: number })[] {
    return bookmark.page === null ? bookmark.children.flatMap(placedOrItsChildren) : [{ ...bookmark, page: bookmark.page }];
}
