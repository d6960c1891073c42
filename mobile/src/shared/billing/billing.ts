import { config } from '../config';
import { testBilling, useTestStore } from './stand-ins';
import { storeBilling } from './store-billing';
import type { BillingService } from './types';

export function usesTestStore(): boolean {
    return config.testSettings && (storeBilling === null || useTestStore.getState().enabled);
}

export function billing(): BillingService {
    return usesTestStore() ? testBilling : storeBilling!;
}

/** Calls `onPurchase` whenever what the user owns may have changed, for as long as the app runs. */
export async function startBilling(onPurchase: () => void): Promise<void> {
    storeBilling?.watch(onPurchase);
    if (!config.testSettings) return;
    await useTestStore.load();
    testBilling.watch(onPurchase);
}
