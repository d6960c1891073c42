import { Fault } from '@facing/contract';
import type { ByteSource } from '@facing/engine/ports';
import type { PDFPageProxy } from 'pdfjs-dist';

import type { FixedDocument } from '../model';
import { asFixedDocument, createTurns, keepingLastPage, type PagedFile } from '../paged';
import { drawPage, sizeOf } from './draw';
import type { PdfPlatform, PdfRuntime } from './platform';
import { startSession } from './session';
import { summarize } from './summary';

export async function openPdf(source: ByteSource, password: string | undefined, platform: PdfPlatform): Promise<FixedDocument> {
    return { ...asFixedDocument(await openPdfPages(source, password, platform), platform.imaging), original: { source, password } };
}

export async function openPdfPages(source: ByteSource, password: string | undefined, runtime: PdfRuntime): Promise<PagedFile> {
    if (source.size === 0) throw new Fault('FILE_EMPTY', 'The file is empty.');
    const session = startSession(source, password, runtime);
    const summary = await session.use(summarize);
    const inTurn = createTurns();
    const withPage = <Result>(index: number, task: (page: PDFPageProxy) => Promise<Result>): Promise<Result> =>
        inTurn(() => session.use(async pdf => task(await pdf.getPage(index + 1))));
    return {
        summary,
        pageSize: index => withPage(index, async page => sizeOf(page)),
        text: async () => null,
        pixels: keepingLastPage(index => withPage(index, page => drawPage(page, runtime))),
        close: () => inTurn(session.close),
    };
}
