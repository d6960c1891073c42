import type { DeliveryKind } from '@/shared/inbox';

/** What has arrived and is not yet a document. It outlives the app's process. */
export interface InboxEntry {
    /** Names its folder. */
    key: string;
    /** Chosen on arrival, so that an entry whose import ended just before the app did is not imported again. */
    documentId: string;
    sentAt: number;
    kind: DeliveryKind;
    title: string;
    fileCount: number;
    /** Imports begun and never ended. */
    tries: number;
    /** A capture has no original to go back to, so one that cannot be opened now is kept. */
    waitsFor: 'plan' | 'user' | null;
}
