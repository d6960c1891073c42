import { readFile } from 'node:fs/promises';

import { Fault, PRODUCT_IDS } from '@facing/contract';
import { JWT } from 'google-auth-library';
import { z } from 'zod';

import type { VerifyPurchase } from '../application/ports';
import { proofRefused } from '../domain/subscription';
import type { Settings } from '../settings';

const API = 'https://androidpublisher.googleapis.com/androidpublisher/v3/applications';
const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const TIMEOUT_MS = 10_000;
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];
/** A cancelled subscription runs until the time that was paid for. */
const PAID_STATES = ['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'].map(state => `SUBSCRIPTION_STATE_${state}`);
const LINKS_FOLLOWED = 5;

const keySchema = z.object({ client_email: z.string(), private_key: z.string() });

const purchaseSchema = z.object({
    subscriptionState: z.string(),
    lineItems: z.array(z.object({ productId: z.string(), expiryTime: z.string().optional() })).default([]),
    linkedPurchaseToken: z.string().optional(),
    testPurchase: z.object({}).optional(),
});

export async function openPlayStore(keyFile: string, { playUrl, appId, storeSandbox }: Settings): Promise<VerifyPurchase> {
    const key = keySchema.parse(JSON.parse(await readFile(keyFile, 'utf8')));
    const client = new JWT({ email: key.client_email, key: key.private_key, scopes: SCOPE, transporterOptions: { timeout: TIMEOUT_MS } });
    // The library has no setting for where it signs in.
    if (playUrl)
        client.transporter.interceptors.request.add({ resolved: async request => ({ ...request, url: new URL(new URL(request.url).pathname, playUrl) }) });

    /** Null when Google does not know the token. */
    async function lookUp(token: string): Promise<z.infer<typeof purchaseSchema> | null> {
        const url = `${API}/${appId}/purchases/subscriptionsv2/tokens/${encodeURIComponent(token)}`;
        const response = await client.request({ url, validateStatus: status => status === 200 || UNKNOWN_TOKEN_STATUSES.includes(status) }).catch(() => {
            throw new Fault('SERVER_BUSY', 'Google Play cannot be asked now.');
        });
        return response.status === 200 ? purchaseSchema.parse(response.data) : null;
    }

    return async token => {
        const purchase = await lookUp(token);
        if (!purchase) throw proofRefused('Google Play does not know this purchase.');
        if (purchase.testPurchase && !storeSandbox) throw proofRefused('This server does not take test purchases.');
        if (!PAID_STATES.includes(purchase.subscriptionState)) throw proofRefused('The subscription is not active.');

        // From Pro to Local and back, the server never saw the token in the middle.
        const ids = [token];
        for (let link = purchase.linkedPurchaseToken; link && ids.length <= LINKS_FOLLOWED; link = (await lookUp(link))?.linkedPurchaseToken) ids.push(link);
        const item = purchase.lineItems.find(({ productId }) => productId === PRODUCT_IDS.pro);
        // A refunded purchase that Google revoked is no longer in a paid state.
        return { ids, paymentId: token, productId: item?.productId ?? '', expiresAt: new Date(item?.expiryTime ?? 0), refunded: false };
    };
}
