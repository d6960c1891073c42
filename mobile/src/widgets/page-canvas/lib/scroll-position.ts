import type { Position } from '@/entities/document';

import type { PagesInView } from '../model/types';

export const OFFSET_STEPS = 1000;

export interface Column {
    pageCount: number;
    rowOf: (page: number) => { y: number; height: number };
}

export const viewOf = (page: number): PagesInView => ({ page, firstPage: page, lastPage: page });

function pageAt({ pageCount, rowOf }: Column, y: number): number {
    let [low, high] = [0, pageCount - 1];
    while (low < high) {
        const middle = Math.ceil((low + high) / 2);
        if (rowOf(middle).y <= y) low = middle;
        else high = middle - 1;
    }
    return low;
}

/** Where the reader is when the screen shows `height` of the column from `top`. */
export function locate(column: Column, top: number, height: number): { position: Position; view: PagesInView } {
    const firstPage = pageAt(column, top + 1);
    const lastPage = pageAt(column, top + height - 1);
    const [first, last] = [column.rowOf(firstPage), column.rowOf(lastPage)];
    const mostlyPast = first.y + first.height - top < Math.min(first.height / 2, height / 3);
    const atEnd = top > 1 && lastPage === column.pageCount - 1 && last.y + last.height <= top + height + 1;
    return {
        position: { page: firstPage, offset: Math.max(0, ((top - first.y) / Math.max(1, first.height)) * OFFSET_STEPS) },
        view: { firstPage, lastPage, page: atEnd ? lastPage : Math.min(lastPage, firstPage + Number(mostlyPast)) },
    };
}
