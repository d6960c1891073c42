import { recordFault } from '@facing/contract';

import { engine } from '@/shared/device';
import { whileAwake } from '@/shared/system';
import { toastFault } from '@/shared/ui';

import type { PageRange } from '@/entities/document';
import { currentTier } from '@/entities/entitlement';

import { type Errand, isFreeOfCharge, isNear, nextErrand, shows, type View } from './agenda';
import { engineOf } from './choices';
import { jobOf, type Stage, updateJob } from './jobs';
import { createLane, type Lane, type Task } from './lane';
import { readPage } from './read-page';
import { translatePage } from './translate-page';

const SETTLE_MS = 600;

let view: View | null = null;
let translating: Errand | null = null;
let settling: ReturnType<typeof setTimeout> | undefined;

/** Documents that are being changed, once for each change under way. */
const interrupted: string[] = [];

function isOpen(documentId: string, stage: Stage): boolean {
    const { hold } = jobOf(documentId);
    return !interrupted.includes(documentId) && (hold === null || (hold.stage === 'translate' && stage === 'read'));
}

const runsOnDevice = ({ document }: Errand): boolean => engineOf(document, currentTier()) === 'local';

const dueErrand = (stage: Stage): Promise<Errand | null> => nextErrand(view, stage, documentId => isOpen(documentId, stage));

/** Both models take every core, so only a page on screen is recognized while the translator has work. */
async function readingErrand(): Promise<Errand | null> {
    const errand = await dueErrand('read');
    if (!errand || shows(view, errand.page)) return errand;
    const translation = translating ?? (await dueErrand('translate'));
    return [translation, translating].some(work => work && runsOnDevice(work)) ? null : errand;
}

function readingTask(errand: Errand): Pick<Task, 'givesWayTo' | 'run'> {
    return {
        givesWayTo: next => !!next?.urgent && !isNear(view, errand.page),
        run: signal => {
            // The translator loads while the page is recognized. If it cannot, translating says why.
            if (runsOnDevice(errand)) engine.warmUp('translate').catch(() => undefined);
            return readPage(errand, signal).finally(wake);
        },
    };
}

function translationTask(errand: Errand): Pick<Task, 'givesWayTo' | 'run'> {
    return {
        // A page that costs something is finished, so that what it shows is counted.
        givesWayTo: next => !!next?.urgent && !shows(view, errand.page) && isFreeOfCharge(errand.document),
        run: signal => {
            translating = errand;
            return whileAwake(() => translatePage(errand, signal)).finally(() => {
                translating = null;
                wake();
            });
        },
    };
}

function laneFor(stage: Stage, pick: () => Promise<Errand | null>, taskOf: typeof readingTask): Lane {
    return createLane(
        async () => {
            const errand = await pick();
            return errand && { ...taskOf(errand), documentId: errand.document.id, urgent: shows(view, errand.page) };
        },
        task => isOpen(task.documentId, stage),
        // Only the database fails here. The hold keeps the page from being picked again at once.
        (error, task) => (task ? updateJob(task.documentId, { hold: { stage: 'read', fault: recordFault(error) } }) : toastFault(error)),
    );
}

/** Two lanes, so that outlines never wait for the translator. */
const LANES = [laneFor('read', readingErrand, readingTask), laneFor('translate', () => dueErrand('translate'), translationTask)];

export function wake(): void {
    for (const lane of LANES) lane.wake();
}

/** Stops a document's work, makes a change to it, and lets the work go on. */
export async function interrupt(documentId: string, change: () => Promise<void>): Promise<void> {
    interrupted.push(documentId);
    try {
        await Promise.all(LANES.map(lane => lane.stop(documentId)));
        await change();
    } finally {
        interrupted.splice(interrupted.indexOf(documentId), 1);
        wake();
    }
}

export function pagesInView(documentId: string): PageRange | null {
    return view?.documentId === documentId ? view : null;
}

/** Puts the pages on screen ahead of all other work. Gives a function that ends this. */
export function showPages(documentId: string, range: PageRange): () => void {
    const shown: View = { documentId, ...range, settled: false };
    view = shown;
    // A shorter page may still fit in the day.
    if (jobOf(documentId).hold?.fault.code === 'DAILY_LIMIT') updateJob(documentId, { hold: null });
    clearTimeout(settling);
    settling = setTimeout(() => {
        shown.settled = true;
        wake();
    }, SETTLE_MS);
    wake();
    return () => {
        if (view !== shown) return;
        view = null;
        clearTimeout(settling);
    };
}
