import { router } from 'expo-router';
import { isFault } from '@facing/contract';
import pLimit from 'p-limit';
import { create } from 'zustand';

import { describeFault } from '@/shared/i18n';

import { documentRoute } from '@/entities/document';

import type { Arrival } from './arrivals';
import { type Imported, importFiles, type ImportRequest } from './import-files';

const PROGRESS_STEP = 0.02;

interface Importing {
    running: { title: string; fraction: number; cancel(): void } | null;
    question: { wasWrong: boolean; answer(password: string | null): void } | null;
    failures: { title: string; message: string }[];
    /** The sheet of captures that are kept for later is open. */
    showsKept: boolean;
}

export const useImporting = create<Importing>(() => ({ running: null, question: null, failures: [], showsKept: false }));

const oneAtATime = pLimit(1);

function askPassword(wasWrong: boolean): Promise<string | null> {
    return new Promise<string | null>(answer => useImporting.setState({ question: { wasWrong, answer } })).finally(() =>
        useImporting.setState({ question: null }),
    );
}

export function reportRefusal(title: string, message: string): void {
    useImporting.setState(({ failures }) => ({ failures: [...failures, { title, message }] }));
}

export function reportImportFailure(title: string, error: unknown): void {
    if (isFault(error, 'TIER_REQUIRED')) useImporting.setState({ showsKept: true });
    else if (!isFault(error, 'CANCELLED')) reportRefusal(title, describeFault(error));
}

/** Imports with `<ImportStatus />` showing the progress and the password prompt. */
export function importInView(arrival: Arrival & Pick<ImportRequest, 'id' | 'kind'>): Promise<Imported> {
    return oneAtATime(async () => {
        const controller = new AbortController();
        const show = (fraction: number): void => useImporting.setState({ running: { title: arrival.title, fraction, cancel: () => controller.abort() } });
        const onProgress = (fraction: number): unknown => fraction - useImporting.getState().running!.fraction >= PROGRESS_STEP && show(fraction);
        show(0);
        try {
            return await importFiles({ ...arrival, signal: controller.signal, onProgress, askPassword });
        } finally {
            useImporting.setState({ running: null });
        }
    });
}

/** Shows a failure too. Null when it failed or was cancelled. */
export function importArrival(arrival: Arrival): Promise<Imported | null> {
    return importInView(arrival).catch((error: unknown) => {
        reportImportFailure(arrival.title, error);
        return null;
    });
}

/** One that fails does not stop the others. A lone document opens; several stay in the library. */
export async function importAndOpen(arrivals: Arrival[]): Promise<void> {
    const imported = await Promise.all(arrivals.map(importArrival));
    if (imported.length === 1 && imported[0]) router.push(documentRoute(imported[0]));
}
