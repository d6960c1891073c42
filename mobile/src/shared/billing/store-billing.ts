import { Platform } from 'react-native';
import * as iap from 'expo-iap';
import { PRODUCT_IDS } from '@facing/contract';

import type { BillingService, PaidTier, PurchaseOutcome, StorePurchase } from './types';

const HIGHEST_FIRST: PaidTier[] = ['pro', 'local'];
const PENDING_CODES: unknown[] = ['deferred-payment', 'pending'];

const tierOf = (productId: string): PaidTier | undefined => HIGHEST_FIRST.find(tier => PRODUCT_IDS[tier] === productId);

let connection: Promise<unknown> | undefined;

function connect(): Promise<unknown> {
    return (connection ??= iap.initConnection().catch((error: unknown) => {
        connection = undefined;
        throw error;
    }));
}

function isActive(purchase: iap.Purchase): boolean {
    const suspended = 'isSuspendedAndroid' in purchase && purchase.isSuspendedAndroid;
    const refunded = 'revocationDateIOS' in purchase && purchase.revocationDateIOS;
    return purchase.purchaseState === 'purchased' && !!purchase.purchaseToken && !suspended && !refunded;
}

function describe(purchase: iap.Purchase, tier: PaidTier): StorePurchase {
    const token = purchase.purchaseToken!;
    return {
        tier,
        transactionId: purchase.id,
        proof: Platform.OS === 'ios' ? { kind: 'app-store', signedTransaction: token } : { kind: 'play', purchaseToken: token },
    };
}

/** Google refunds a purchase that is not finished within three days, and Apple replays it at every launch. */
async function finish(purchase: iap.Purchase): Promise<void> {
    // The next launch tries again, and the user has paid either way.
    await iap.finishTransaction({ purchase, isConsumable: false }).catch(() => undefined);
}

async function currentEntitlements(): Promise<StorePurchase | null> {
    await connect();
    const active = (await iap.getAvailablePurchases({ onlyIncludeActiveItemsIOS: true })).filter(isActive);
    for (const purchase of active) if ('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid === false) await finish(purchase);
    const owned = HIGHEST_FIRST.flatMap(tier => active.filter(purchase => tierOf(purchase.productId) === tier).map(purchase => describe(purchase, tier)));
    return owned[0] ?? null;
}

async function subscriptions(): Promise<iap.ProductSubscription[]> {
    await connect();
    return ((await iap.fetchProducts({ skus: Object.values(PRODUCT_IDS), type: 'subs' })) ?? []) as iap.ProductSubscription[];
}

/** Play needs the offer's token, and the subscription to replace: without it the user would pay for both. */
async function playRequest(tier: PaidTier): Promise<iap.RequestSubscriptionAndroidProps> {
    const sku = PRODUCT_IDS[tier];
    const offerToken = (await subscriptions()).find(product => product.id === sku)?.subscriptionOffers?.[0]?.offerTokenAndroid;
    const held = await currentEntitlements();
    return {
        skus: [sku],
        ...(offerToken && { subscriptionOffers: [{ sku, offerToken }] }),
        ...(held?.proof.kind === 'play' &&
            held.tier !== tier && {
                purchaseToken: held.proof.purchaseToken,
                subscriptionProductReplacementParams: { oldProductId: PRODUCT_IDS[held.tier], replacementMode: 'charge-prorated-price' },
            }),
    };
}

async function purchase(tier: PaidTier): Promise<PurchaseOutcome> {
    await connect();
    const request = Platform.OS === 'ios' ? { apple: { sku: PRODUCT_IDS[tier] } } : { google: await playRequest(tier) };
    const listeners: { remove(): void }[] = [];
    try {
        // The outcome comes to the listeners, not as the call's result.
        const bought = await new Promise<iap.Purchase>((resolve, reject) => {
            listeners.push(
                iap.purchaseUpdatedListener(update => tierOf(update.productId) === tier && resolve(update)),
                iap.purchaseErrorListener(reject),
            );
            iap.requestPurchase({ type: 'subs', request }).catch(reject);
        });
        return isActive(bought) ? describe(bought, tier) : 'pending';
    } catch (error) {
        const { code } = error as { code?: string };
        if (code === 'user-cancelled') return 'cancelled';
        if (PENDING_CODES.includes(code)) return 'pending';
        const owned = code === 'already-owned' && (await currentEntitlements());
        if (owned) return owned;
        throw error;
    } finally {
        for (const listener of listeners) listener.remove();
    }
}

export const storeBilling: BillingService | null = {
    purchase,
    currentEntitlements,
    async getProducts() {
        const products = await subscriptions();
        return HIGHEST_FIRST.flatMap(tier =>
            products.filter(product => product.id === PRODUCT_IDS[tier]).map(product => ({ tier, price: product.displayPrice })),
        );
    },
    async restore() {
        await connect();
        await iap.restorePurchases();
        return currentEntitlements();
    },
    watch(onPurchase) {
        iap.purchaseUpdatedListener(update => isActive(update) && void finish(update).then(onPurchase));
    },
};
