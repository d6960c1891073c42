import { AppState } from 'react-native';
import { type Href, router } from 'expo-router';
import pLimit from 'p-limit';

import { onKnock } from '@/shared/inbox';
import { usePreferences } from '@/shared/preferences';
import { ROUTES } from '@/shared/routes';
import { toastFault } from '@/shared/ui';

import { documentRoute } from '@/entities/document';
import type { Imported } from '@/features/import-document';

import { receiveDeliveries } from './receive';
import { nextEntry, takeIn } from './take-in';

/** Apart, so that an import that waits for a password does not keep later arrivals outside. */
const receiving = pLimit(1);
const takingIn = pLimit(1);

type Show = (route: Href) => void;

/** As from the pickers, a lone document opens and several stay in the library. */
async function takeInAll(show: Show): Promise<void> {
    let documents: Imported[] = [];
    for (let entry = await nextEntry(); entry; entry = await nextEntry()) {
        const outcome = await takeIn(entry);
        if (outcome === null) continue;
        if (outcome !== 'limit' && entry.kind !== 'screen') {
            documents.push(outcome);
            continue;
        }
        // The user is waiting for this one, so earlier arrivals must not open over it.
        documents = [];
        show(outcome === 'limit' ? ROUTES.shortcutLimit : ROUTES.shortcutResult(outcome.id));
    }
    if (documents.length === 1) show(documentRoute(documents[0]));
    if (documents.length > 1) router.dismissTo(ROUTES.library);
}

/** Looks now, and whenever something may have arrived, until the function that it gives is called. */
export function runInbox(show: Show): () => void {
    function look(): void {
        receiving(receiveDeliveries)
            .catch(toastFault)
            .then(() => (usePreferences.getState().onboarded ? takingIn(takeInAll, show) : undefined))
            .catch(toastFault);
    }
    const appState = AppState.addEventListener('change', state => state === 'active' && look());
    onKnock(look);
    look();
    return () => {
        appState.remove();
        onKnock(null);
    };
}
