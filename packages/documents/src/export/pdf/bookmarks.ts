import { type PDFDocument, PDFHexString, PDFName } from '@cantoo/pdf-lib';

export interface SheetBookmark {
    title: string;
    sheet: number;
}

/** One level of bookmarks, as the linked list that a PDF's outline is. */
export function addBookmarks(pdf: PDFDocument, bookmarks: SheetBookmark[]): void {
    if (bookmarks.length === 0) return;
    const { context } = pdf;
    const root = context.nextRef();
    const refs = bookmarks.map(() => context.nextRef());
    bookmarks.forEach(({ title, sheet }, at) => {
        const entry = { Title: PDFHexString.fromText(title), Parent: root, Prev: refs[at - 1], Next: refs[at + 1], Dest: [pdf.getPage(sheet).ref, 'Fit'] };
        context.assign(refs[at], context.obj(entry));
    });
    context.assign(root, context.obj({ Type: 'Outlines', First: refs[0], Last: refs[refs.length - 1], Count: refs.length }));
    pdf.catalog.set(PDFName.of('Outlines'), root);
}
