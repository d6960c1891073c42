import { Fault, isFault } from '@facing/contract';
import type { ByteSource } from '@facing/engine/ports';
import type { PDFDocumentProxy } from 'pdfjs-dist';

import { factoriesFor } from './factories';
import type { PdfRuntime } from './platform';

const RANGE_BYTES = 128 * 1024;
/** An A0 sheet scanned at 300 dpi passes. */
const MAX_IMAGE_PIXELS = 150_000_000;
const ERRORS_ONLY = 0;

/** One loading of a file in pdf.js, which keeps every byte that it has read until it is closed. */
export interface PdfSession {
    bytesRead(): number;
    /** Fails with a Fault, also when a read fails, which pdf.js would wait for without end. */
    use<Result>(task: (pdf: PDFDocumentProxy) => Promise<Result>): Promise<Result>;
    close(): Promise<void>;
}

export function startSession(source: ByteSource, password: string | undefined, runtime: PdfRuntime): PdfSession {
    let bytesRead = 0;
    const waiting = new Set<(error: unknown) => void>();
    const range = new runtime.pdfjs.PDFDataRangeTransport(source.size, null);
    range.requestDataRange = (begin, end) => {
        bytesRead += end - begin;
        source
            .read(begin, end - begin)
            .then(bytes => {
                if (bytes.length < end - begin) throw new Fault('FILE_CORRUPT', 'The PDF ends before its stated size.');
                // pdf.js takes the buffer over, and the source may have lent a view of its own.
                range.onDataRange(begin, new Uint8Array(bytes));
            })
            .catch(error => waiting.forEach(reject => reject(error)));
    };
    const loading = runtime.pdfjs.getDocument({
        ...factoriesFor(runtime),
        range,
        password,
        rangeChunkSize: RANGE_BYTES,
        disableAutoFetch: true,
        disableStream: true,
        useWorkerFetch: false,
        isEvalSupported: false,
        disableFontFace: true,
        useSystemFonts: false,
        maxImageSize: MAX_IMAGE_PIXELS,
        verbosity: ERRORS_ONLY,
    });

    return {
        bytesRead: () => bytesRead,
        use: task =>
            new Promise((resolve, reject) => {
                waiting.add(reject);
                loading.promise
                    .then(task)
                    .then(resolve, error => reject(asFault(error, password)))
                    .finally(() => waiting.delete(reject));
            }),
        close: () => loading.destroy(),
    };
}

function asFault(error: unknown, password: string | undefined): Fault {
    if (isFault(error)) return error;
    const { name, message } = error as Error;
    if (name === 'PasswordException') {
        return password ? new Fault('PASSWORD_WRONG', 'The password does not open this PDF.') : new Fault('PASSWORD_NEEDED', 'This PDF needs a password.');
    }
    if (/encryption|crypto/i.test(message)) return new Fault('FILE_PROTECTED', 'This PDF is protected by DRM or a certificate.');
    return new Fault('FILE_CORRUPT', `The PDF is damaged: ${message}`);
}
