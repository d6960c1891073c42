import '../../../../jest/app-modules';

import { Platform } from 'react-native';
import { PRODUCT_IDS } from '@facing/contract';

import * as store from '../../../../jest/store';
import { storeBilling } from '../store-billing';

const bought = (tier, more = {}) => ({
    id: `order-${tier}`,
    productId: PRODUCT_IDS[tier],
    purchaseState: 'purchased',
    purchaseToken: `token-${tier}`,
    ...more,
});
const proof = tier => (Platform.OS === 'ios' ? { kind: 'app-store', signedTransaction: `token-${tier}` } : { kind: 'play', purchaseToken: `token-${tier}` });

beforeEach(() => store.getAvailablePurchases.mockResolvedValue([]));

it('moves from Local to Pro, replacing the old subscription on Play', async () => {
    store.getAvailablePurchases.mockResolvedValue([bought('local')]);
    store.requestPurchase.mockImplementationOnce(async () => store.announce(bought('pro')));
    expect(await storeBilling.purchase('pro')).toEqual({ tier: 'pro', transactionId: 'order-pro', proof: proof('pro') });
    const google = {
        subscriptionOffers: [{ sku: PRODUCT_IDS.pro, offerToken: `offer-${PRODUCT_IDS.pro}` }],
        purchaseToken: 'token-local',
        subscriptionProductReplacementParams: { oldProductId: PRODUCT_IDS.local },
    };
    expect(store.requestPurchase.mock.lastCall[0].request).toMatchObject(Platform.OS === 'ios' ? { apple: { sku: PRODUCT_IDS.pro } } : { google });
});

it.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'pending'],
])('reads %s as %s', async (code, outcome) => {
    store.requestPurchase.mockImplementationOnce(async () => store.refuse(code));
    expect(await storeBilling.purchase('local')).toBe(outcome);
});

it('rejects when the store cannot be reached', async () => {
    store.requestPurchase.mockImplementationOnce(async () => store.refuse('network-error'));
    await expect(storeBilling.purchase('local')).rejects.toMatchObject({ code: 'network-error' });
});

it('grants and finishes a pending purchase only once it is paid', async () => {
    const paid = new Promise(resolve => storeBilling.watch(resolve));
    store.requestPurchase.mockImplementationOnce(async () => store.announce(bought('pro', { purchaseState: 'pending' })));
    expect(await storeBilling.purchase('pro')).toBe('pending');
    expect(store.finishTransaction).not.toHaveBeenCalled();
    store.announce(bought('pro'));
    await paid;
    expect(store.finishTransaction).toHaveBeenCalledWith({ purchase: bought('pro'), isConsumable: false });
});

it('gives the highest purchase that is neither refunded nor suspended', async () => {
    store.getAvailablePurchases.mockResolvedValue([bought('local'), bought('pro')]);
    expect((await storeBilling.restore()).tier).toBe('pro');
    store.getAvailablePurchases.mockResolvedValue([bought('pro', { revocationDateIOS: 1 }), bought('pro', { isSuspendedAndroid: true }), bought('local')]);
    expect((await storeBilling.currentEntitlements()).tier).toBe('local');
});
