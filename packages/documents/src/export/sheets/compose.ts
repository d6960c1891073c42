import { stopIfCancelled } from '@facing/contract';
import type { Box, PageContent, Size, TranslatedBlock } from '@facing/engine/page';
import type { Imaging } from '@facing/engine/ports';
import {
    carryOver,
    type Fonts,
    type PlainText,
    turned,
    type TypesetBlock,
    typesetPage,
    typesetPlain,
    type TypesetSlice,
    typesetToFill,
} from '@facing/engine/typesetting';

import type { ExportJob, FixedDocument } from '../../model';

/** Both as shares of the page's width. */
const NOTE_SIZE = 1 / 60;
const NOTE_MARGIN = 1 / 25;
export const NOTE_INK = '#222222';

export interface ExportTools {
    imaging: Imaging;
    fonts: Fonts;
}

/** One copy of the page on a sheet. Its text is in the page's own space. */
export interface Pane {
    left: number;
    blocks: TypesetBlock[];
    /** Source text that stays in view, so that a PDF can make it searchable. */
    sourceBlocks: TranslatedBlock[];
}

/** A stretch of a page as one sheet of the export. Lengths are in the page's pixels. */
export interface Sheet extends Size {
    /** The part of the page that each pane shows. */
    view: Box;
    panes: Pane[];
    /** Under the panes, in the sheet's space. */
    notes: PlainText[];
}

export interface ComposedPage {
    index: number;
    size: Size;
    sheets: Sheet[];
}

const reaches = (box: Box, view: Box): boolean => box.y < view.y + view.h && box.y + box.h > view.y;
const startsIn = (box: Box, view: Box): boolean => Math.max(0, box.y) >= view.y && box.y < view.y + view.h;

/** Cuts a page taller than `tallest` widths into stretches, between blocks where it can. */
function cutViews({ width, height }: Size, blocks: Box[], tallest: number): Box[] {
    const views: Box[] = [];
    const lowestFirst = [...blocks].sort((a, b) => b.y - a.y);
    for (let top = 0; top < height;) {
        let end = height;
        if (height - top > width * tallest) {
            const wanted = top + Math.ceil((width * tallest) / 2);
            end = lowestFirst.reduce((cut, box) => (box.y < cut && box.y + box.h > cut ? Math.floor(box.y) : cut), wanted);
            if (end < (top + wanted) / 2) end = wanted;
        }
        views.push({ x: 0, y: top, w: width, h: end - top });
        top = end;
    }
    return views;
}

/** It repeats its block's last line, by which a reader finds it. */
const noteOf = ({ lines, rest }: TypesetBlock): string => `${lines[lines.length - 1]?.text ?? '…'} ${rest}`;

function setNotes(texts: string[], view: Box, left: number, language: string): { notes: PlainText[]; height: number } {
    const [size, margin] = [view.w * NOTE_SIZE, view.w * NOTE_MARGIN];
    let top = view.h + margin / 2;
    const notes = texts.map(text => {
        const note = typesetPlain(text, turned({ x: left + margin, y: top, w: view.w - 2 * margin, h: size }, 0), size, language);
        top = note.lines[note.lines.length - 1].box.y + 2 * size;
        return note;
    });
    return { notes, height: notes.length > 0 ? Math.ceil(top + margin / 2) : view.h };
}

function composeSheet(view: Box, page: PageContent<TranslatedBlock> | null, set: TypesetBlock[], carried: TypesetBlock[], job: ExportJob): Sheet {
    const inView = (page?.blocks ?? []).filter(block => startsIn(block.bbox, view));
    const covered = new Set(set.filter(block => block.lines.length > 0).map(block => block.order));
    const original: Pane = { left: 0, blocks: [], sourceBlocks: inView };
    const translated: Pane = {
        left: job.content === 'bilingual' ? view.w : 0,
        blocks: [...carried, ...set].filter(block => reaches(block.bounds, view)),
        sourceBlocks: inView.filter(block => !covered.has(block.order)),
    };
    const panes = { recognized: [original], translated: [translated], bilingual: [original, translated] }[job.content];
    const notes = set.filter(block => block.rest && startsIn(block.bounds, view)).map(noteOf);
    if (job.watermark) notes.push(job.watermark);
    return { view, panes, width: view.w * panes.length, ...setNotes(notes, view, translated.left, job.targetLang) };
}

/** Lays out the export one page at a time, reporting progress and stopping when the job is cancelled. */
export async function* composePages(file: FixedDocument, job: ExportJob, tallest = Infinity): AsyncGenerator<ComposedPage, undefined> {
    const { pageCount, strip } = file.summary;
    async function typesetAt(index: number): Promise<TypesetSlice & { page: PageContent<TranslatedBlock> | null }> {
        stopIfCancelled(job.signal);
        const page = await job.page(index);
        return { ...(await file.pageSize(index)), page, set: page && job.content !== 'recognized' ? typesetPage(page, job) : [] };
    }

    let above: TypesetSlice | null = null;
    let slice = await typesetAt(0);
    for (let index = 0; index < pageCount; index++) {
        const below = index + 1 < pageCount ? await typesetAt(index + 1) : null;
        const { page, set, ...size } = slice;
        const carried = strip ? carryOver(size, above, below) : [];
        const occupied = [...set.map(block => block.bounds), ...(page?.blocks ?? []).map(block => block.bbox)];
        yield { index, size, sheets: cutViews(size, occupied, tallest).map(view => composeSheet(view, page, set, carried, job)) };
        [above, slice] = [slice, below ?? slice];
        job.onProgress?.((index + 1) / pageCount);
    }
}

/** The source text laid roughly over its lettering. Vertical writing runs down its columns. */
export function hiddenText({ sourceText, bbox, vertical }: TranslatedBlock, language: string | null): PlainText[] {
    if (bbox.w <= 0 || bbox.h <= 0) return [];
    const onItsSide = { x: bbox.x + (bbox.w - bbox.h) / 2, y: bbox.y + (bbox.h - bbox.w) / 2, w: bbox.h, h: bbox.w };
    return [typesetToFill(sourceText, vertical ? turned(onItsSide, 90) : turned(bbox, 0), language)];
}
