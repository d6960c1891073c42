import { type FaultCode, recordFault } from '@facing/contract';

import { changeDocument, settlePage } from '@/entities/document';

import type { Errand } from './agenda';
import { type Stage, updateJob } from './jobs';

/** Nothing is wrong with the page: the whole document waits for the user. */
const WAITS_FOR_USER: FaultCode[] = [
    'PACK_MISSING',
    'PACK_DAMAGED',
    'LANGUAGE_UNKNOWN',
    'LANGUAGE_UNSUPPORTED',
    'SAME_LANGUAGE',
    'REVIEW_NEEDED',
    'DAILY_LIMIT',
    'ALLOWANCE_EMPTY',
    'PROOF_REFUSED',
    'NO_SPACE',
];

/** Records why a step ended early. Finished passages are already stored. */
export async function recordSetback({ document, page }: Errand, stage: Stage, error: unknown): Promise<void> {
    const fault = recordFault(error);
    const waiting = stage === 'read' ? 'pending' : 'recognized';
    if (fault.code === 'CANCELLED') return settlePage(page, { status: waiting });

    const oddPage = stage === 'read' && fault.code === 'LANGUAGE_UNKNOWN' && document.sourceLang !== null;
    if (WAITS_FOR_USER.includes(fault.code) && !oddPage) {
        updateJob(document.id, { hold: { stage, fault } });
        // Left running, the queue would spend tomorrow's limit before the user chose what to read.
        if (fault.code === 'DAILY_LIMIT' && page.queued) await changeDocument(document.id, { paused: true });
        return settlePage(page, { status: waiting });
    }
    // A page that cannot be read says nothing about the next one.
    if (stage === 'read') return settlePage(page, { status: 'failed', error: fault, queued: false });

    // A translator or network that failed would fail the next page too, so the job stays queued and waits for Retry.
    updateJob(document.id, { hold: { stage, fault } });
    return settlePage(page, { status: 'failed', error: fault, queued: true });
}
