import { router } from 'expo-router';
import { type FaultRecord, isFault, recordFault } from '@facing/contract';
import pLimit from 'p-limit';
import { create } from 'zustand';

import { documentRoute } from '@/entities/document';

import type { Arrival } from './arrivals';
import { type Imported, importFiles } from './import-files';

const PROGRESS_STEP = 0.02;

interface Importing {
    running: { title: string; fraction: number; cancel(): void } | null;
    question: { wasWrong: boolean; answer(password: string | null): void } | null;
    failures: { title: string; fault: FaultRecord }[];
}

export const useImporting = create<Importing>(() => ({ running: null, question: null, failures: [] }));

const oneAtATime = pLimit(1);

function askPassword(wasWrong: boolean): Promise<string | null> {
    return new Promise<string | null>(answer => useImporting.setState({ question: { wasWrong, answer } })).finally(() =>
        useImporting.setState({ question: null }),
    );
}

export function reportImportFailure(title: string, error: unknown): void {
    useImporting.setState(({ failures }) => ({ failures: [...failures, { title, fault: recordFault(error) }] }));
}

/** Imports with `<ImportStatus />` showing the progress, the password prompt and any failure. Null when it failed or was cancelled. */
export function importArrival(arrival: Arrival & { kind?: 'screen' }): Promise<Imported | null> {
    return oneAtATime(async () => {
        const controller = new AbortController();
        const show = (fraction: number): void => useImporting.setState({ running: { title: arrival.title, fraction, cancel: () => controller.abort() } });
        const onProgress = (fraction: number): unknown => fraction - useImporting.getState().running!.fraction >= PROGRESS_STEP && show(fraction);
        show(0);
        try {
            return await importFiles({ ...arrival, signal: controller.signal, onProgress, askPassword });
        } catch (error) {
            if (!isFault(error, 'CANCELLED')) reportImportFailure(arrival.title, error);
            return null;
        } finally {
            useImporting.setState({ running: null });
        }
    });
}

/** One that fails does not stop the others. A lone document opens; several stay in the library. */
export async function importAndOpen(arrivals: Arrival[]): Promise<void> {
    const imported = await Promise.all(arrivals.map(importArrival));
    if (imported.length === 1 && imported[0]) router.push(documentRoute(imported[0]));
}
