import { Fault } from '@facing/contract';
import type { PageContent } from '@facing/engine/page';
import type { ByteSource, Pixels } from '@facing/engine/ports';
import { createQueue } from '@facing/engine/queue';
import type { PDFPageProxy } from 'pdfjs-dist';

import { checkSize, MEGABYTE } from '../bytes/source';
import { checkPageIndex, type FixedDocument } from '../model';
import { asFixedDocument, keepingLastPage, type PagedFile, readTextLayer } from '../paged';
import { drawPage, sizeOf } from './draw';
import type { PdfPlatform, PdfRuntime } from './platform';
import { type PdfSession, startSession } from './session';
import { summarize } from './summary';
import { readTextContent, runsOf } from './text-runs';

// pdf.js keeps the bytes, fonts and objects of every page that it has seen. Loading the file afresh now and then keeps memory flat.
const DRAWINGS_IN_A_SESSION = 50;
const BYTES_IN_A_SESSION = 32 * MEGABYTE;
/** pdf.js reserves one array of the file's size, though it fills only what it reads. */
const MAX_BYTES = 2000 * MEGABYTE;

export async function openPdf(source: ByteSource, password: string | undefined, platform: PdfPlatform): Promise<FixedDocument> {
    return { ...asFixedDocument(await openPdfPages(source, password, platform), platform.imaging), original: { source, password } };
}

export async function openPdfPages(source: ByteSource, password: string | undefined, runtime: PdfRuntime): Promise<PagedFile> {
    if (source.size === 0) throw new Fault('FILE_EMPTY', 'The file is empty.');
    checkSize('The PDF', source.size, MAX_BYTES);
    // Only one page is in memory at a time.
    const inTurn = createQueue();
    let session: PdfSession | undefined = startSession(source, password, runtime);
    let drawings = 0;

    async function endSession(): Promise<void> {
        const ending = session;
        session = undefined;
        drawings = 0;
        await ending?.close();
    }

    function failAfterEnding(error: unknown): never {
        // Not awaited: pdf.js never finishes closing a file whose read has failed.
        void endSession();
        throw error;
    }

    const summary = await session.use(summarize).catch(failAfterEnding);
    const bytesToOpen = session.bytesRead();

    const withPage = <Result>(index: number, task: (page: PDFPageProxy) => Promise<Result>): Promise<Result> =>
        inTurn(async () => {
            checkPageIndex(index, summary.pageCount);
            if (session && (drawings >= DRAWINGS_IN_A_SESSION || session.bytesRead() > bytesToOpen + BYTES_IN_A_SESSION)) await endSession();
            session ??= startSession(source, password, runtime);
            return session
                .use(async pdf => {
                    const page = await pdf.getPage(index + 1);
                    return task(page).finally(() => page.cleanup());
                })
                .catch(failAfterEnding);
        });

    const drawn = keepingLastPage();
    const draw = (page: PDFPageProxy): Promise<Pixels> => {
        drawings++;
        return drawPage(page, runtime);
    };

    async function readText(page: PDFPageProxy): Promise<PageContent | null> {
        const content = await readTextContent(page);
        if (content.items.every(item => !item.str.trim())) return null;
        const pixels = await drawn(page.pageNumber - 1, () => draw(page));
        // A drawing from an earlier session has not told this one about its fonts.
        if (drawings === 0) await page.getOperatorList();
        const { runs, isScan } = runsOf(page, content);
        return readTextLayer(runs, pixels, isScan);
    }

    return {
        summary,
        pageSize: index => withPage(index, async page => sizeOf(page)),
        text: index => withPage(index, readText),
        pixels: index => drawn(index, () => withPage(index, draw)),
        close: () => inTurn(endSession),
    };
}
