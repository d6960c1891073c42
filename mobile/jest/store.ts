// Stands in for expo-iap, after its types: a purchase's outcome goes to the listeners, not to the caller.
const updated = new Set<(purchase: unknown) => void>();
const failed = new Set<(error: unknown) => void>();
const listen = listeners => listener => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
};

export const announce = purchase => [...updated].forEach(listener => listener(purchase));
export const refuse = code => [...failed].forEach(listener => listener({ code, message: code }));

export const purchaseUpdatedListener = listen(updated);
export const purchaseErrorListener = listen(failed);
export const initConnection = jest.fn(async () => true);
export const fetchProducts = jest.fn(async ({ skus }) =>
    skus.map(id => ({ id, displayPrice: '€4.00', subscriptionOffers: [{ offerTokenAndroid: `offer-${id}` }] })),
);
export const getAvailablePurchases = jest.fn(async (): Promise<unknown[]> => []);
export const requestPurchase = jest.fn(async (_request): Promise<unknown> => null);
export const finishTransaction = jest.fn(async _request => undefined);
export const restorePurchases = jest.fn(async () => undefined);
