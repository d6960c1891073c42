import { recordFault } from '@facing/contract';
import type { PagedFile } from '@facing/documents/paged';
import type { ByteSource, Pixels } from '@facing/engine/ports';
import { fromByteArray, toByteArray } from 'base64-js';

import { type AppCalls, type Job, RANGE_BYTES, type RemoteFile, type Results } from './protocol';

export interface Workshop {
    open(file: RemoteFile, source: ByteSource): Promise<PagedFile>;
    encodeJpeg(pixels: Pixels): Promise<Uint8Array>;
}

/** The web view's end of the bridge. It runs for as long as its page lives, and opens each file when a job first names it. */
export async function serveJobs(app: AppCalls, workshop: Workshop): Promise<never> {
    const files = new Map<number, PagedFile>();

    async function work({ task, file, index, openIds }: Job): Promise<Results[keyof Results]> {
        for (const [id, closed] of files) if (!openIds.includes(id) && files.delete(id)) await closed.close();
        const paged = files.get(file.id) ?? (await workshop.open(file, sourceOf(file, app)));
        files.set(file.id, paged);
        if (task === 'summary') return paged.summary;
        return task === 'picture' ? fromByteArray(await workshop.encodeJpeg(await paged.pixels(index))) : paged[task](index);
    }

    for (let fresh = true; ; fresh = false) {
        const job = await app.nextJob(fresh);
        const outcome = await work(job).then(
            result => ({ result }),
            error => ({ fault: recordFault(error) }),
        );
        await app.finishJob(job.id, outcome);
    }
}

function sourceOf({ id, size }: RemoteFile, app: AppCalls): ByteSource {
    return {
        size,
        async read(offset, length) {
            const bytes = new Uint8Array(Math.max(0, Math.min(length, size - offset)));
            for (let at = 0; at < bytes.length; at += RANGE_BYTES) {
                bytes.set(toByteArray(await app.readRange(id, offset + at, Math.min(RANGE_BYTES, bytes.length - at))), at);
            }
            return bytes;
        },
    };
}
