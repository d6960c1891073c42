import { PDFDict, PDFDocument, PDFName, PDFObjectCopier, type PDFPage, PDFPageEmbedder, type PDFRef, type TransformationMatrix } from '@cantoo/pdf-lib';

import type { FixedDocument } from '../../model';

const UNSEEN_ANNOTATIONS = ['/Link', '/Popup'];
const LAYERS = PDFName.of('OCProperties');

export interface VectorPage {
    /** Fills the unit square, upright. */
    ref: PDFRef;
    /** In points. */
    width: number;
}

/** Null where the page has to be drawn as a picture instead. */
export type VectorPages = (index: number) => Promise<VectorPage | null>;

/** Filled-in fields, stamps and ink are not part of a page's content, and would be lost. */
function showsAnnotations({ node }: PDFPage): boolean {
    const annotations = node.Annots()?.asArray() ?? [];
    return annotations.some(annotation => !UNSEEN_ANNOTATIONS.includes(String(node.context.lookupMaybe(annotation, PDFDict)?.get(PDFName.of('Subtype')))));
}

async function asForm(page: PDFPage): Promise<VectorPage> {
    const edges = [page.getMediaBox(), page.getCropBox()].map(({ x, y, width, height }) => ({ across: [x, x + width], up: [y, y + height] }));
    const left = Math.max(...edges.map(({ across }) => Math.min(...across)));
    const right = Math.min(...edges.map(({ across }) => Math.max(...across)));
    const bottom = Math.max(...edges.map(({ up }) => Math.min(...up)));
    const top = Math.min(...edges.map(({ up }) => Math.max(...up)));
    const [w, h] = [right - left, top - bottom];
    if (!(w > 0 && h > 0)) throw new RangeError('The page has no area.');

    const quarterTurns = ((Math.round(page.getRotation().angle / 90) % 4) + 4) % 4;
    const matrices: TransformationMatrix[] = [
        [1 / w, 0, 0, 1 / h, -left / w, -bottom / h],
        [0, -1 / w, 1 / h, 0, -bottom / h, right / w],
        [-1 / w, 0, 0, -1 / h, right / w, top / h],
        [0, 1 / w, -1 / h, 0, top / h, -left / w],
    ];
    const embedder = await PDFPageEmbedder.for(page.node, { left, bottom, right, top }, matrices[quarterTurns]);
    return { ref: await embedder.embedIntoContext(page.doc.context), width: quarterTurns % 2 ? h : w };
}

/** pdf-lib is stricter than the renderer, so whatever it cannot take apart is drawn as a picture. */
export async function openVectorPages(pdf: PDFDocument, { original, summary }: FixedDocument): Promise<VectorPages> {
    const bytes = await original?.source.read(0, original.source.size);
    const pages = bytes
        ? await PDFDocument.load(bytes, { password: original?.password ?? '', updateMetadata: false })
              .then(source => source.getPages())
              .catch(() => [])
        : [];
    if (pages.length !== summary.pageCount) return async () => null;

    const source = pages[0].doc;
    const copier = PDFObjectCopier.for(source.context, pdf.context);
    const layers = source.catalog.get(LAYERS);
    if (layers) pdf.catalog.set(LAYERS, copier.copy(layers));

    return async index => {
        try {
            if (showsAnnotations(pages[index])) return null;
            const form = await asForm(pages[index]);
            return { ...form, ref: copier.copy(form.ref) };
        } catch {
            return null;
        }
    };
}
