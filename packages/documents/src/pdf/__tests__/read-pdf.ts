import { type Box, boxAround, type PageContent, sharedArea } from '@facing/engine/page';

import { loadPdfRuntime } from '../../../../node-host/src/documents/pdf-runtime';
import { sourceOf } from '../../bytes/source';
import { openPdfPages } from '..';
import { makePdf, PAGE, type PdfOptions, type PdfPage } from './make-pdf';

export const runtime = await loadPdfRuntime();

export const open = (bytes: Uint8Array, password?: string) => openPdfPages(sourceOf(bytes), password, runtime);

export async function layerOf(page: PdfPage | string[], options?: PdfOptions) {
    const pdf = await open(makePdf([page], options));
    return pdf.text(0).finally(pdf.close);
}

export const read = async (page: PdfPage | string[], options?: PdfOptions) => (await layerOf(page, options))!;

export const textsOf = ({ blocks }: PageContent) => blocks.map(block => block.sourceText);

/** Whether a box, given in points, is out of every cover's and frame's reach and is marked as an obstacle. */
export function isLeftAlone(page: PageContent, { x, y, w, h }: Box) {
    const scale = page.width / PAGE.width;
    const meets = (other: Box) => sharedArea(other, { x: x * scale, y: y * scale, w: w * scale, h: h * scale }) > 0;
    const taken = page.blocks.flatMap(({ placement }) => [...placement!.frames, ...placement!.covers.map(boxAround)]);
    return !taken.some(meets) && page.obstacles!.some(meets);
}

export async function scanOf(content: string[]) {
    const pdf = await open(makePdf([content]));
    const { width, height, data } = await pdf.pixels(0).finally(pdf.close);
    return { width, height, data: data.filter((_, at) => at % 4 === 0) };
}
