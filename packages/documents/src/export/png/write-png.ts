import { Fault } from '@facing/contract';
import { wholeRegion } from '@facing/engine/imaging';
import type { Pixels } from '@facing/engine/ports';
import type { PlainText } from '@facing/engine/typesetting';

import type { ExportJob, FixedDocument } from '../../model';
import { composePages, createFontShelf, type ExportTools, type FontShelf, NOTE_INK, type Pane } from '../sheets';
import { fillShape, fillWithRim } from './raster';

const WHITE = 255;

async function paintText(pixels: Pixels, { lines, fontSize }: PlainText, colour: string, shelf: FontShelf, halo = 0): Promise<void> {
    for (const line of lines) {
        for (const letter of await shelf.lettersOf(line, fontSize)) {
            if (halo > 0) fillWithRim(pixels, letter, halo, colour);
            else fillShape(pixels, letter, colour);
        }
    }
}

async function paintPane(page: Pixels, { blocks }: Pane, shelf: FontShelf): Promise<Pixels> {
    const pixels = { ...page, data: page.data.slice() };
    for (const { covers, background } of blocks) for (const cover of covers) fillShape(pixels, [cover], background);
    for (const block of blocks) if (block.halo > 0) await paintText(pixels, block, block.background, shelf, block.halo);
    for (const block of blocks) await paintText(pixels, block, block.ink, shelf);
    return pixels;
}

/** One picture with its translation set as on screen, or beside the original. */
export async function exportPng(file: FixedDocument, job: ExportJob, { imaging, fonts }: ExportTools): Promise<Uint8Array> {
    if (file.summary.pageCount > 1) throw new Fault('EXPORT_UNSUPPORTED', 'A PNG holds one page. Export this document as a PDF.');
    const shelf = createFontShelf(fonts);
    const { size, sheets } = (await composePages(file, job).next()).value!;
    const [{ width, height, panes, notes }] = sheets;
    const picture = await file.picture(0);
    const page = await picture.sample(wholeRegion(size), size).finally(() => picture.release());

    const sheet = { width, height, data: new Uint8Array(width * height * 4).fill(WHITE) };
    for (const pane of panes) {
        const { data } = await paintPane(page, pane, shelf);
        for (let y = 0; y < page.height; y++) sheet.data.set(data.subarray(y * page.width * 4, (y + 1) * page.width * 4), (y * width + pane.left) * 4);
    }
    for (const note of notes) await paintText(sheet, note, NOTE_INK, shelf);
    return imaging.encode(sheet, 'png');
}
