import { findDocument, type LibraryDocument, listPages, nextQueuedPages, type PageRange, type PageState } from '@/entities/document';
import { currentTier, isMetered } from '@/entities/entitlement';

import { engineOf } from './choices';
import type { Stage } from './jobs';

/** Pages worked on ahead of the reader, and read ahead of a queue's translation. */
const PAGES_AHEAD = 2;

/** What is on screen. Only a settled view spends a limit or the allowance, so that scrolling past pages costs nothing. */
export interface View extends PageRange {
    documentId: string;
    settled: boolean;
}

export interface Errand {
    document: LibraryDocument;
    page: PageState;
}

export function isFreeOfCharge(document: LibraryDocument): boolean {
    const tier = currentTier();
    return engineOf(document, tier) === 'local' && !isMetered(tier, document.kind);
}

export function shows(view: View | null, page: PageState, ahead = 0): boolean {
    return view?.documentId === page.documentId && page.index >= view.firstPage && page.index <= view.lastPage + ahead;
}

export function isNear(view: View | null, page: PageState): boolean {
    return shows(view, page, PAGES_AHEAD);
}

async function errandsInView(view: View | null, stage: Stage): Promise<Errand[]> {
    const document = view && (await findDocument(view.documentId));
    if (!view || !document || document.paused) return [];
    const pages = await listPages(document.id, { firstPage: view.firstPage, lastPage: view.lastPage + PAGES_AHEAD });
    const costless = stage === 'read' || isFreeOfCharge(document);
    // A book is translated only on request, though the part on screen goes first.
    const isWanted = (page: PageState): boolean => page.queued || (document.layout === 'fixed' && (costless || (view.settled && shows(view, page))));
    return pages.filter(isWanted).map(page => ({ document, page }));
}

/** The most pressing page for a stage: what is on screen, then what follows it, then the queue. */
export async function nextErrand(view: View | null, stage: Stage, isOpen: (documentId: string) => boolean): Promise<Errand | null> {
    const isDue = (page: PageState): boolean => page.status === (stage === 'read' ? 'pending' : 'recognized') && isOpen(page.documentId);
    const inView = (await errandsInView(view, stage)).find(({ page }) => isDue(page));
    if (inView) return inView;
    const page = (await nextQueuedPages(1 + PAGES_AHEAD)).find(isDue);
    const document = page && (await findDocument(page.documentId));
    return page && document ? { document, page } : null;
}
