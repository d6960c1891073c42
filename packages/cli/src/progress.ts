import type { DownloadProgress } from '@facing/engine/packs';

const STEPS = 10;

/** Prints to standard error at each tenth of the way. */
export function showProgress(label: (done: number, total: number) => string): (done: number, total: number) => void {
    let shown = -1;
    return (done, total) => {
        const step = Math.floor((STEPS * done) / total);
        if (step > shown) console.error(label(done, total));
        shown = Math.max(shown, step);
    };
}

export function showDownload(what: string): (progress: DownloadProgress) => void {
    const megabytes = (bytes: number): number => Math.round(bytes / 1e6);
    const show = showProgress((done, total) => `Downloading ${what}: ${megabytes(done)} of ${megabytes(total)} MB`);
    return ({ doneBytes, totalBytes }) => show(doneBytes, totalBytes);
}
