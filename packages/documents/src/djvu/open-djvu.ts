import { Fault, isFault } from '@facing/contract';
import type { PageContent } from '@facing/engine/page';
import type { ByteSource, Imaging, Pixels } from '@facing/engine/ports';
import { createQueue } from '@facing/engine/queue';

import { checkPageIndex, type FixedDocument } from '../model';
import { asFixedDocument, chaptersOf, checkPageCount, keepingLastPage, type PagedFile, readTextLayer } from '../paged';
import { type Component, readChunks, readDirectory, readInfoChunk } from './container';
import { createPageDrawer } from './draw';
import { readHiddenText } from './hidden-text';
import type { JpegDecoder } from './layers';
import { readOutline } from './outline';
import { type PageInfo, pageInfoOf, uprightSize } from './page-info';
import { runsOf } from './text-runs';

export async function openDjvu(source: ByteSource, imaging: Imaging): Promise<FixedDocument> {
    return asFixedDocument(await openDjvuPages(source, bytes => decodePixels(bytes, imaging)), imaging);
}

export async function openDjvuPages(source: ByteSource, decodeJpeg: JpegDecoder): Promise<PagedFile> {
    if (source.size === 0) throw new Fault('FILE_EMPTY', 'The file is empty.');
    const { components, outline } = await readDirectory(source);
    const pages = components.filter(component => component.isPage);
    checkPageCount(pages.length);

    function pageAt(index: number): Component {
        checkPageIndex(index, pages.length);
        return pages[index];
    }

    // Only one page is in memory at a time.
    const inTurn = createQueue();
    const draw = createPageDrawer(source, components, decodeJpeg);
    const infoOf = async (index: number): Promise<PageInfo> => pageInfoOf(await readInfoChunk(source, pageAt(index)));
    const drawn = keepingLastPage();
    const pixels = (index: number): Promise<Pixels> => drawn(index, async () => draw(await infoOf(index), await readChunks(source, pageAt(index))));
    const chapters = chaptersOf(outline ? noneIfDamaged(() => readOutline(outline, pages)) : [], pages.length);

    async function readText(index: number): Promise<PageContent | null> {
        const chunks = await readChunks(source, pageAt(index));
        const lines = noneIfDamaged(() => readHiddenText(chunks));
        if (lines.length === 0) return null;
        const page = await pixels(index);
        return readTextLayer(runsOf(lines, await infoOf(index), page), page, true);
    }

    return {
        summary: { kind: 'djvu', layout: 'fixed', title: null, languageTag: null, pageCount: pages.length, chapters },
        pageSize: async index => uprightSize(await infoOf(index)),
        text: index => inTurn(() => readText(index)),
        pixels: index => inTurn(() => pixels(index)),
        close: async () => undefined,
    };
}

/** A book can be read without its outline, and a page recognised without its hidden text. */
function noneIfDamaged<Item>(read: () => Item[]): Item[] {
    try {
        return read();
    } catch (error) {
        if (isFault(error, 'FILE_CORRUPT')) return [];
        throw error;
    }
}

async function decodePixels(bytes: Uint8Array, imaging: Imaging): Promise<Pixels> {
    const picture = await imaging.decode(bytes);
    const { width, height } = picture;
    return picture.sample({ centre: { x: width / 2, y: height / 2 }, width, height, angle: 0 }, { width, height }).finally(() => picture.release());
}
