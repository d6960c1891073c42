import { MAX_PICTURE_PIXELS, measurePicture } from '@facing/engine/imaging';
import type { Size } from '@facing/engine/page';
import type { Imaging } from '@facing/engine/ports';
import { imageMeta } from 'image-meta';

import { checkPageIndex, type DocumentSummary, type FixedDocument, MAX_PAGES, tooManyPages } from '../model';
import { pictureType } from './media-type';

const UPRIGHT = 1;
const HEADER_BYTES = 4_096;
const LONG_HEADER_BYTES = 128 * 1024;
/** The page being read and its neighbours, which a strip's recognition also needs. */
const PAGES_KEPT = 4;

export interface StoredPicture {
    read(): Promise<Uint8Array>;
    readStart(length: number): Promise<Uint8Array>;
}

type Description = Pick<DocumentSummary, 'kind'> & Partial<Pick<DocumentSummary, 'title' | 'languageTag' | 'chapters'>>;

/** A document with one stored picture a page. Only the latest few are held, still encoded. */
export async function pictureDocument(pages: StoredPicture[], description: Description, imaging: Imaging): Promise<FixedDocument> {
    if (pages.length > MAX_PAGES) throw tooManyPages();
    const kept = new Map<number, Promise<Uint8Array>>();
    const sizes = new Map<number, Size>();

    async function encodedPicture(index: number): Promise<Uint8Array> {
        checkPageIndex(index, pages.length);
        const bytes = kept.get(index) ?? pages[index].read();
        kept.delete(index);
        kept.set(index, bytes);
        if (kept.size > PAGES_KEPT) kept.delete([...kept.keys()][0]);
        bytes.catch(() => kept.delete(index));
        return bytes;
    }

    async function measure(index: number): Promise<Size> {
        for (const length of kept.has(index) ? [] : [HEADER_BYTES, LONG_HEADER_BYTES]) {
            const size = sizeInHeader(await pages[index].readStart(length));
            if (size) return size;
        }
        return measurePicture(await encodedPicture(index));
    }

    async function pageSize(index: number): Promise<Size> {
        checkPageIndex(index, pages.length);
        const { width, height } = sizes.get(index) ?? (await measure(index));
        sizes.set(index, { width, height });
        return { width, height };
    }

    await pageSize(0);
    return {
        layout: 'fixed',
        summary: { layout: 'fixed', title: null, languageTag: null, chapters: [{ title: '', firstPage: 0 }], pageCount: pages.length, ...description },
        pageSize,
        encodedPicture,
        text: async () => null,
        picture: async index => imaging.decode(await encodedPicture(index)),
        close: async () => kept.clear(),
    };
}

/** Null if metadata pushes the size past these bytes, or if the picture needs `measurePicture` to turn or refuse it. */
function sizeInHeader(start: Uint8Array): Size | null {
    try {
        const { width, height, orientation = UPRIGHT, type } = imageMeta(start);
        const pixels = width * height;
        return pictureType(start) && type !== 'heic' && orientation === UPRIGHT && pixels > 0 && pixels <= MAX_PICTURE_PIXELS ? { width, height } : null;
    } catch {
        return null;
    }
}
