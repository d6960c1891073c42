import type { PDFDocument, PDFRef } from '@cantoo/pdf-lib';
import { regionOfBox } from '@facing/engine/imaging';
import type { Box } from '@facing/engine/page';
import type { Imaging } from '@facing/engine/ports';
import { imageMeta } from 'image-meta';

import type { FixedDocument } from '../../model';
import type { ComposedPage } from '../sheets';

const UPRIGHT = 1;

/** An object that fills the unit square, and the part of the page that it shows. */
export interface Artwork {
    ref: PDFRef;
    box: Box;
}

async function embedJpeg(pdf: PDFDocument, bytes: Uint8Array): Promise<PDFRef> {
    // pdf-lib reads the whole buffer from its start.
    return (await pdf.embedJpg(bytes.byteOffset === 0 ? bytes : new Uint8Array(bytes))).ref;
}

/** A page's picture for each of its sheets. An upright JPEG goes in as it is; anything else is encoded sheet by sheet. */
export async function embedPicture(pdf: PDFDocument, file: FixedDocument, { index, size, sheets }: ComposedPage, imaging: Imaging): Promise<Artwork[]> {
    const stored = await file.encodedPicture?.(index);
    const { type, orientation = UPRIGHT } = stored ? imageMeta(stored) : {};
    if (stored && type === 'jpg' && orientation === UPRIGHT) {
        const whole = { ref: await embedJpeg(pdf, stored), box: { x: 0, y: 0, w: size.width, h: size.height } };
        return sheets.map(() => whole);
    }

    const picture = await file.picture(index);
    try {
        const artwork: Artwork[] = [];
        for (const { view } of sheets) {
            const pixels = await picture.sample(regionOfBox(view), { width: view.w, height: view.h });
            artwork.push({ ref: await embedJpeg(pdf, await imaging.encode(pixels, 'jpeg')), box: view });
        }
        return artwork;
    } finally {
        picture.release();
    }
}
