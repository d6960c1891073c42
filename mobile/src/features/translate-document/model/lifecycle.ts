import { useCallback } from 'react';
import { addNetworkStateListener } from 'expo-network';
import { useFocusEffect } from 'expo-router';
import type { FaultCode } from '@facing/contract';

import { toastFault } from '@/shared/ui';

import { reopenInterruptedPages } from '@/entities/document';
import { tierOf, useEntitlement } from '@/entities/entitlement';
import { useDownloads } from '@/entities/language-pack';

import { resumeJob } from './commands';
import { useJobs } from './jobs';
import { showPages, wake } from './runner';

function resumeHeldBy(...codes: FaultCode[]): void {
    for (const [documentId, { hold }] of Object.entries(useJobs.getState())) {
        if (hold && codes.includes(hold.fault.code)) resumeJob(documentId).catch(toastFault);
    }
}

/** Takes up the queue where the last run left it, and resumes held work when its cause goes away. Call once. */
export async function startJobs(): Promise<void> {
    await reopenInterruptedPages();
    useDownloads.subscribe((now, before) => now.finished !== before.finished && resumeHeldBy('PACK_MISSING', 'PACK_DAMAGED', 'LANGUAGE_UNKNOWN'));
    useEntitlement.subscribe((now, before) => tierOf(now) !== tierOf(before) && resumeHeldBy('DAILY_LIMIT', 'ALLOWANCE_EMPTY', 'PROOF_REFUSED'));
    addNetworkStateListener(({ isConnected }) => isConnected && resumeHeldBy('OFFLINE', 'TIMEOUT'));
    wake();
}

/** While its screen is in front, these pages go ahead of all other work. Pictures and fixed pages are read and translated for that alone. */
export function usePagesInView(documentId: string, firstPage: number, lastPage: number): void {
    useFocusEffect(useCallback(() => showPages(documentId, { firstPage, lastPage }), [documentId, firstPage, lastPage]));
}
