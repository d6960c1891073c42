import { Fault } from '@facing/contract';
import type { PageContent, Size } from '@facing/engine/page';
import type { Imaging, Pixels } from '@facing/engine/ports';

import { type DocumentSummary, type FixedDocument, MAX_PAGES, tooManyPages } from '../model';

/** An A4 sheet at 300 dpi. Larger pages are drawn at a lower resolution. */
export const MOST_PAGE_PIXELS = 9_000_000;

/** A PDF or DjVu file whose pages come as plain pixels, for a host that has no Imaging. */
export interface PagedFile {
    summary: DocumentSummary;
    pageSize(index: number): Promise<Size>;
    text(index: number): Promise<PageContent | null>;
    pixels(index: number): Promise<Pixels>;
    close(): Promise<void>;
}

export function asFixedDocument({ pixels, ...file }: PagedFile, imaging: Imaging): FixedDocument {
    return { ...file, layout: 'fixed', picture: async index => imaging.fromPixels(await pixels(index)) };
}

export function checkPageCount(pageCount: number): void {
    if (pageCount === 0) throw new Fault('FILE_CORRUPT', 'The file has no pages.');
    if (pageCount > MAX_PAGES) throw tooManyPages();
}

/** A page is usually drawn twice in a row, for its text's colours and for the screen. */
export function keepingLastPage(): (index: number, draw: () => Promise<Pixels>) => Promise<Pixels> {
    let last: { index: number; pixels: Pixels } | undefined;
    return async (index, draw) => {
        if (last?.index === index) return last.pixels;
        const pixels = await draw();
        last = { index, pixels };
        return pixels;
    };
}
