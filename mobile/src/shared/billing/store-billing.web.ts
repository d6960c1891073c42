import type { BillingService } from './types';

/** A browser has no store. */
export const storeBilling: BillingService | null = null;
