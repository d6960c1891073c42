import { Fault, PRODUCT_IDS } from '@facing/contract';

/** What a store vouches for. */
export interface Subscription {
    /** The store's names for it, newest first. Upgrading or signing up again adds one. */
    ids: string[];
    /** The payment that a refund would name. */
    paymentId: string;
    productId: string;
    expiresAt: Date;
    refunded: boolean;
}

export function proofRefused(reason: string): Fault {
    return new Fault('PROOF_REFUSED', reason);
}

export function requireActivePro({ productId, expiresAt, refunded }: Subscription, now: Date): void {
    if (productId !== PRODUCT_IDS.pro) throw proofRefused('Online translation needs the Pro subscription.');
    if (refunded) throw proofRefused('The purchase was refunded.');
    if (!(expiresAt > now)) throw proofRefused('The subscription has expired.');
}
