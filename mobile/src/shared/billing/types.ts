import type { PRODUCT_IDS, TokenRequest } from '@facing/contract';

export type PaidTier = keyof typeof PRODUCT_IDS;

export interface StoreProduct {
    tier: PaidTier;
    /** As the store words it, in the user's currency. */
    price: string;
}

export interface StorePurchase {
    tier: PaidTier;
    transactionId: string;
    /** What the backend takes in exchange for a token. */
    proof: TokenRequest;
}

/** A pending purchase, such as one that awaits a parent's approval, arrives later through `watch`. */
export type PurchaseOutcome = StorePurchase | 'pending' | 'cancelled';

/** Every call rejects when the store is unreachable or refuses. */
export interface BillingService {
    getProducts(): Promise<StoreProduct[]>;
    purchase(tier: PaidTier): Promise<PurchaseOutcome>;
    restore(): Promise<StorePurchase | null>;
    /** The highest active purchase. */
    currentEntitlements(): Promise<StorePurchase | null>;
    /** Finishes and reports every purchase from now on, also one that ends outside a `purchase` call. */
    watch(onPurchase: () => void): void;
}
