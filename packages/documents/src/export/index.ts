import { Fault, stopIfCancelled } from '@facing/contract';

import type { ExportJob, OpenDocument } from '../model';
import { exportContents, exportFormats } from './formats';
import { writeEpub } from './new-epub';
import { exportedPages } from './passages';
import { writeMarkdown, writeTxt } from './plain';
import type { ExportTools } from './sheets';

export * from './formats';

export type { ExportTools };

/** The finished file. Nothing is written anywhere, so a failure leaves nothing behind. */
export async function exportDocument(opened: OpenDocument, job: ExportJob, tools: ExportTools): Promise<Uint8Array> {
    const { kind } = opened.summary;
    if (!exportFormats(kind).includes(job.format)) {
        throw new Fault('EXPORT_UNSUPPORTED', `A document of the kind ${kind} is exported as ${exportFormats(kind).join(' or ')}, not as ${job.format}.`);
    }
    if (!exportContents(job.format).includes(job.content)) throw new Fault('EXPORT_UNSUPPORTED', `The ${job.content} text is not exported as ${job.format}.`);
    const bytes = await write(opened, job, tools);
    stopIfCancelled(job.signal);
    job.onProgress?.(1);
    return bytes;
}

async function write(opened: OpenDocument, job: ExportJob, tools: ExportTools): Promise<Uint8Array> {
    if (job.format === 'txt') return writeTxt(await exportedPages(opened, job));
    if (job.format === 'md') return writeMarkdown(await exportedPages(opened, job));
    if (opened.layout === 'fixed') {
        // The PDF and font libraries are large, so they load only when they are needed.
        const writer = job.format === 'png' ? (await import('./png')).exportPng : (await import('./pdf')).exportPdf;
        return writer(opened, job, tools);
    }
    if (opened.rewrite && job.format === opened.summary.kind) return opened.rewrite(job);
    return writeEpub(opened, await exportedPages(opened, job), job);
}
