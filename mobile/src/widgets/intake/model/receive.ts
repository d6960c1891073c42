import { randomUUID } from 'expo-crypto';
import { isFault } from '@facing/contract';

import { describeFault, i18n } from '@/shared/i18n';
import { collectDeliveries, type Delivery, type Refusal } from '@/shared/inbox';

import { addEntry } from '@/entities/inbox-entry';
import { type Arrival, arrivalOfText, arrivalsOfFiles, datedTitle, reportRefusal, storeItem } from '@/features/import-document';

const ONLY_AN_ADDRESS = /^\s*https?:\/\/\S+\s*$/i;

function arrivalsOf({ kind, files, text, refusal }: Delivery): Arrival[] | Refusal {
    if (refusal) return refusal;
    if (kind !== 'share') return [{ items: files, title: kind === 'screen' ? datedTitle(kind) : i18n.t('inbox:capture.untitled') }];
    if (files.length > 0) return arrivalsOfFiles(files);
    if (!text?.trim()) return 'empty';
    return ONLY_AN_ADDRESS.test(text) ? 'web-address' : [arrivalOfText(text)];
}

async function receive(delivery: Delivery): Promise<void> {
    const { key, kind, sentAt } = delivery;
    const arrivals = arrivalsOf(delivery);
    if (typeof arrivals === 'string') {
        reportRefusal('', i18n.t(`inbox:refused.${arrivals}`));
        return delivery.discard?.();
    }
    for (const [at, { items, title }] of arrivals.entries()) {
        // The fraction keeps one share's files in their order.
        const entry = { key: `${key}-${at}`, sentAt: sentAt + at / arrivals.length, documentId: randomUUID(), kind, title, fileCount: items.length };
        try {
            await addEntry({ ...entry, waitsFor: null }, (path, index) => storeItem(items[index], path));
        } catch (error) {
            reportRefusal(title, isFault(error) ? describeFault(error) : i18n.t('inbox:refused.out-of-reach'));
            // It is the only copy, so it stays where it is until there is room.
            if (kind === 'capture' && isFault(error, 'NO_SPACE')) return;
        }
    }
    delivery.discard?.();
}

/** Moves what waits outside into the inbox, since another app's file can be read only for a short while. */
export async function receiveDeliveries(): Promise<void> {
    for (const delivery of await collectDeliveries()) await receive(delivery);
}
