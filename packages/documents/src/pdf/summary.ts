import type { PDFDocumentProxy } from 'pdfjs-dist';

import type { DocumentSummary } from '../model';
import { type Bookmark, chaptersOf, checkPageCount } from '../paged';

type OutlineItem = Awaited<ReturnType<PDFDocumentProxy['getOutline']>>[number];

const OUTLINE_DEPTH = 3;
/** What authoring tools write when nobody gave a title. */
const STOCK_TITLE = /^(untitled\b.*|microsoft (word|powerpoint) - .*|.*\.(docx?|pdf|dvi|indd|qxd|tex|rtf|odt|pptx?))$/i;

export async function summarize(pdf: PDFDocumentProxy): Promise<DocumentSummary> {
    checkPageCount(pdf.numPages);
    const info: { Title?: string; Language?: string } = (await pdf.getMetadata()).info;
    const title = info.Title?.trim();
    return {
        kind: 'pdf',
        layout: 'fixed',
        title: title && !STOCK_TITLE.test(title) ? title : null,
        languageTag: info.Language || null,
        pageCount: pdf.numPages,
        chapters: chaptersOf(await bookmarksOf(pdf, (await pdf.getOutline()) ?? [], OUTLINE_DEPTH), pdf.numPages),
    };
}

async function bookmarksOf(pdf: PDFDocumentProxy, items: OutlineItem[], depth: number): Promise<Bookmark[]> {
    if (depth === 0) return [];
    return Promise.all(
        items.map(async item => ({
            title: item.title,
            // A bookmark that leads nowhere must not keep the file from opening.
            page: await pageOf(pdf, item).catch(() => null),
            children: await bookmarksOf(pdf, item.items, depth - 1),
        })),
    );
}

async function pageOf(pdf: PDFDocumentProxy, { dest }: OutlineItem): Promise<number | null> {
    const target = (typeof dest === 'string' ? await pdf.getDestination(dest) : dest)?.[0];
    if (target === undefined || target === null) return null;
    return typeof target === 'number' ? target : pdf.getPageIndex(target);
}
