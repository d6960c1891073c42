import type { FaultRecord } from '@facing/contract';
import { create } from 'zustand';

export type Stage = 'read' | 'translate';

/** Why a document's work waits for the user. A hold on reading stops both stages; one on translating leaves outlines and source text coming. */
export interface Hold {
    stage: Stage;
    fault: FaultRecord;
}

export interface Job {
    hold: Hold | null;
    /** The page being recognized, and how far that is. */
    reading: { page: number; fraction: number } | null;
    /** The page being translated, and the share of its passages that are done. */
    translating: { page: number; fraction: number } | null;
    /** A running average over translated pages. */
    msPerPage: number | null;
}

const IDLE: Job = { hold: null, reading: null, translating: null, msPerPage: null };

export const useJobs = create<Record<string, Job>>(() => ({}));

export const jobOf = (documentId: string): Job => useJobs.getState()[documentId] ?? IDLE;

export function updateJob(documentId: string, change: Partial<Job>): void {
    useJobs.setState({ [documentId]: { ...jobOf(documentId), ...change } });
}

export function useJob<Part>(documentId: string, select: (job: Job) => Part): Part {
    return useJobs(jobs => select(jobs[documentId] ?? IDLE));
}

export function useTranslatesAnother(documentId: string): boolean {
    return useJobs(jobs => Object.entries(jobs).some(([id, job]) => id !== documentId && job.translating !== null));
}
