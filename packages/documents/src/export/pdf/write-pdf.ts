import { PDFDocument, PDFName } from '@cantoo/pdf-lib';
import { type PlainText, turned, typesetToFill } from '@facing/engine/typesetting';

import type { ExportJob, FixedDocument } from '../../model';
import { composePages, createFontShelf, type ExportTools, hiddenText, NOTE_INK, type Sheet } from '../sheets';
import { type Artwork, embedPicture } from './artwork';
import { addBookmarks, type SheetBookmark } from './bookmarks';
import { createLettering, type Lettering } from './lettering';
import { clip, colour, numbers } from './operators';
import { openVectorPages } from './vector-pages';

/** In points: a picture is as wide as A4, and readers refuse longer sides. */
const PICTURE_WIDTH = 595;
const LONGEST_SIDE = 14_400;
/** A picture more than this many widths tall goes on several sheets. */
const TALLEST_SHEET = 4;
const WATERMARK = { ink: '#808080', opacity: 0.3, angle: -30 };
const INVISIBLE_TEXT = '3 Tr';

interface SheetParts {
    sheet: Sheet;
    artwork: Artwork;
    /** Points to a pixel. */
    scale: number;
    /** Search skips the artwork's own text, and finds what we set instead. */
    muted: boolean;
}

/** The watermark across the page. Its words also stand under the page, as text. */
function stamp(text: string, { width, view }: Sheet, language: string): PlainText {
    const w = Math.min(width * 0.8, view.h * 1.4);
    const { fontSize, lines } = typesetToFill(text, turned({ x: (width - w) / 2, y: view.h / 2 - w / 24, w, h: w / 12 }, 0), language);
    const pivot = { x: width / 2, y: view.h / 2 };
    return { fontSize, lines: lines.map(line => ({ ...line, box: { ...line.box, x: pivot.x - line.box.w / 2 }, pivot, angle: WATERMARK.angle })) };
}

async function drawSheet({ sheet, artwork: { box }, scale, muted }: SheetParts, job: ExportJob, lettering: Lettering): Promise<string> {
    const { view } = sheet;
    const artwork = `q ${numbers(box.w, 0, 0, -box.h, box.x, box.y + box.h)} cm /Artwork Do Q`;
    const operators = [`${numbers(scale, 0, 0, -scale, 0, sheet.height * scale)} cm`];
    for (const { left, blocks, sourceBlocks } of sheet.panes) {
        operators.push(`q ${numbers(1, 0, 0, 1, left, -view.y)} cm ${clip(view)}`, muted ? `/Span <</ActualText ()>> BDC ${artwork} EMC` : artwork);
        operators.push(await lettering.blocks(blocks), INVISIBLE_TEXT);
        for (const text of sourceBlocks.flatMap(block => hiddenText(block, job.sourceLang))) operators.push(await lettering.text(text));
        operators.push('Q');
    }
    for (const note of sheet.notes) operators.push(colour(NOTE_INK), await lettering.text(note));
    if (job.watermark) operators.push(`/Faint gs ${colour(WATERMARK.ink)}`, await lettering.shapes(stamp(job.watermark, sheet, job.targetLang), 'f'));
    return operators.join('\n');
}

async function addSheet(pdf: PDFDocument, parts: SheetParts, job: ExportJob, lettering: Lettering): Promise<void> {
    const { context } = pdf;
    const { node } = pdf.addPage([parts.sheet.width * parts.scale, parts.sheet.height * parts.scale]);
    node.set(PDFName.Contents, context.register(context.flateStream(await drawSheet(parts, job, lettering))));
    node.set(
        PDFName.Resources,
        context.obj({ Font: lettering.fonts(), XObject: { Artwork: parts.artwork.ref }, ExtGState: { Faint: { ca: WATERMARK.opacity } } }),
    );
}

/** Each original page with its translation set as on screen, as searchable text. */
export async function exportPdf(file: FixedDocument, job: ExportJob, { imaging, fonts }: ExportTools): Promise<Uint8Array> {
    const pdf = await PDFDocument.create({ updateMetadata: false });
    pdf.setTitle(job.title);
    const language = job.content === 'recognized' ? job.sourceLang : job.targetLang;
    if (language) pdf.setLanguage(language);
    const lettering = createLettering(pdf, createFontShelf(fonts));
    const vectorPage = await openVectorPages(pdf, file);
    const titles = new Map(file.summary.chapters.map(({ firstPage, title }) => [firstPage, title]));
    const bookmarks: SheetBookmark[] = [];

    for await (const page of composePages(file, job, file.original ? Infinity : TALLEST_SHEET)) {
        const title = titles.get(page.index);
        if (title) bookmarks.push({ title, sheet: pdf.getPageCount() });
        const vector = await vectorPage(page.index);
        const artwork = vector ? page.sheets.map(({ view }) => ({ ref: vector.ref, box: view })) : await embedPicture(pdf, file, page, imaging);
        for (const [at, sheet] of page.sheets.entries()) {
            const scale = Math.min((vector?.width ?? PICTURE_WIDTH) / page.size.width, LONGEST_SIDE / Math.max(sheet.width, sheet.height));
            const muted = vector !== null && sheet.panes.some(pane => pane.blocks.length + pane.sourceBlocks.length > 0);
            await addSheet(pdf, { sheet, artwork: artwork[at], scale, muted }, job, lettering);
        }
    }
    addBookmarks(pdf, bookmarks);
    return pdf.save();
}
