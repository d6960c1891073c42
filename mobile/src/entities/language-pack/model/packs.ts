import { type FaultRecord, isFault, type LanguageCode, recordFault } from '@facing/contract';
import type { DownloadProgress, LanguagePack } from '@facing/engine/packs';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { create } from 'zustand';

import { refresh } from '@/shared/api';
import { db, insertRows } from '@/shared/db';
import { packs } from '@/shared/device';
import { whileAwake } from '@/shared/system';

const PACKS_KEY = 'packs';
const PROGRESS_STEP = 0.005;

interface Downloads {
    running: Partial<Record<LanguageCode, DownloadProgress & { cancel(): void }>>;
    faults: Partial<Record<LanguageCode, FaultRecord>>;
    /** Counts finished downloads, so that work that waits for a pack can follow it. */
    finished: number;
}

export const useDownloads = create<Downloads>(() => ({ running: {}, faults: {}, finished: 0 }));

/** The files decide what is downloaded; the table records what they last showed. */
async function listPacks(): Promise<LanguagePack[]> {
    const list = await packs.list();
    await insertRows(
        db,
        'language_packs',
        list.map(({ missingMb, ...pack }) => pack),
        'REPLACE',
    );
    return list;
}

export function usePacks(): UseQueryResult<LanguagePack[]> {
    return useQuery({ queryKey: [PACKS_KEY], queryFn: listPacks, staleTime: 0 });
}

/** It goes on when the screen that began it closes. The outcome shows in `useDownloads`. */
export async function downloadPack(code: LanguageCode): Promise<void> {
    if (useDownloads.getState().running[code]) return;
    const controller = new AbortController();
    const cancel = (): void => controller.abort();
    const show = (progress?: DownloadProgress, fault?: FaultRecord): void =>
        useDownloads.setState(({ running, faults }) => ({
            running: { ...running, [code]: progress && { ...progress, cancel } },
            faults: { ...faults, [code]: fault },
        }));
    const onProgress = (progress: DownloadProgress): void => {
        const shownBytes = useDownloads.getState().running[code]?.doneBytes ?? 0;
        if (shownBytes === 0 || Math.abs(progress.doneBytes - shownBytes) >= PROGRESS_STEP * progress.totalBytes) show(progress);
    };
    show({ doneBytes: 0, totalBytes: 0 });
    try {
        await whileAwake(() => packs.download(code, { signal: controller.signal, onProgress }));
        show();
        useDownloads.setState(({ finished }) => ({ finished: finished + 1 }));
    } catch (error) {
        show(undefined, isFault(error, 'CANCELLED') ? undefined : recordFault(error));
    }
    refresh(PACKS_KEY);
}

export async function removePack(code: LanguageCode): Promise<void> {
    await packs.remove(code).finally(() => refresh(PACKS_KEY));
}
