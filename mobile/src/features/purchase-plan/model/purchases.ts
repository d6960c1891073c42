import { AppState } from 'react-native';

import { billing, type PaidTier, startBilling, type StorePurchase } from '@/shared/billing';

import { recordPurchase } from '@/entities/entitlement';

export type StoreResult = 'purchased' | 'pending' | 'cancelled' | 'restored' | 'nothing-to-restore';

/** Counts answers recorded, so that a slow check cannot undo a purchase made while it ran. */
let recorded = 0;

function record(purchase: StorePurchase | null): void {
    recorded += 1;
    recordPurchase(purchase?.tier ?? null, purchase?.transactionId ?? null);
}

export async function buy(tier: PaidTier): Promise<StoreResult> {
    const outcome = await billing().purchase(tier);
    if (typeof outcome === 'string') return outcome;
    record(outcome);
    return 'purchased';
}

export async function restore(): Promise<StoreResult> {
    const purchase = await billing().restore();
    record(purchase);
    return purchase ? 'restored' : 'nothing-to-restore';
}

async function checkStore(): Promise<void> {
    const before = recorded;
    try {
        const purchase = await billing().currentEntitlements();
        if (recorded === before) record(purchase);
    } catch {
        // Only the store's own answer ends a plan, so a paid tier keeps working offline.
    }
}

/** Keeps the tier in line with the store: now, after each purchase, and whenever the app comes to the front. */
export async function followStore(): Promise<void> {
    await startBilling(() => void checkStore());
    AppState.addEventListener('change', state => state === 'active' && void checkStore());
    void checkStore();
}
