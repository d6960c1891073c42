import { randomBytes } from 'node:crypto';

import { Fault, PRODUCT_IDS, type TokenRequest, type TokenResponse } from '@facing/contract';

import { type Account, DAY_MS, passEndOf, passStartOf } from '../domain/allowance';
import { proofRefused, requireActivePro, type Subscription } from '../domain/subscription';
import { digest } from './digest';
import type { Accounts, AppStore, Clock, Ledger, RateLimit, VerifyPurchase } from './ports';

export interface TokenDependencies {
    accounts: Accounts;
    ledger: Ledger;
    appStore: AppStore | null;
    verifyPlay: VerifyPurchase | null;
    acceptsTestReceipts: boolean;
    passesPerDay: number;
    limitNewPasses: RateLimit;
    now: Clock;
}

export interface Tokens {
    issue(request: TokenRequest, address: string): Promise<TokenResponse>;
    accountOf(token: string): Promise<Account | null>;
    noteAppStoreEvent(signedPayload: string): Promise<void>;
}

interface Grant {
    account: Account;
    paymentId: string | null;
    endsAt: Date;
}

/** The store is asked again this often, which is when a cancelled Play purchase shows. */
const TOKEN_MS = DAY_MS;
const TOKEN_BYTES = 32;
const CAPPED_RETRY_SECONDS = 3_600;

export function createTokens({ accounts, ledger, appStore, verifyPlay, acceptsTestReceipts, passesPerDay, limitNewPasses, now }: TokenDependencies): Tokens {
    const tokenEnd = (): Date => new Date(now().getTime() + TOKEN_MS);

    async function grantPass(deviceId: string, claimedStart: Date, address: string): Promise<Grant> {
        const id = digest('pass', deviceId);
        const known = await accounts.passStart(id);
        const proposed = known ?? passStartOf(claimedStart, now());
        if (passEndOf(proposed) <= now()) throw proofRefused('The pass has ended.');
        if (!known) await limitNewPasses(address);
        const start = known ?? (await accounts.openPass(id, proposed, passesPerDay));
        if (!start) throw new Fault('RATE_LIMITED', 'No more passes can go online today.', { retryAfter: CAPPED_RETRY_SECONDS });
        return { account: { id, plan: 'pass' }, paymentId: null, endsAt: passEndOf(start) };
    }

    function verify(request: Exclude<TokenRequest, { kind: 'pass' }>): Promise<Subscription> | Subscription {
        if (request.kind === 'app-store' && appStore) return appStore.verify(request.signedTransaction);
        if (request.kind === 'play' && verifyPlay) return verifyPlay(request.purchaseToken);
        if (request.kind !== 'test' || !acceptsTestReceipts) throw proofRefused(`This server is not set up for ${request.kind} purchases.`);
        return { ids: [request.transactionId], paymentId: request.transactionId, productId: PRODUCT_IDS.pro, expiresAt: tokenEnd(), refunded: false };
    }

    async function grantPro(store: TokenRequest['kind'], subscription: Subscription): Promise<Grant> {
        const paymentId = digest(store, subscription.paymentId);
        requireActivePro({ ...subscription, refunded: subscription.refunded || (await accounts.isRefunded(paymentId)) }, now());
        const id = await accounts.openSubscription(subscription.ids.map(storeId => digest(store, storeId)));
        return { account: { id, plan: 'pro' }, paymentId, endsAt: subscription.expiresAt };
    }

    return {
        async issue(request, address) {
            const { account, paymentId, endsAt } =
                request.kind === 'pass'
                    ? await grantPass(request.deviceId, new Date(request.passStart), address)
                    : await grantPro(request.kind, await verify(request));
            const token = randomBytes(TOKEN_BYTES).toString('base64url');
            const expiresAt = endsAt < tokenEnd() ? endsAt : tokenEnd();
            await accounts.saveToken(digest(token), { accountId: account.id, paymentId, expiresAt });
            const { charsWeekLeft, weekStart } = await ledger.balance(account);
            return { token, expiresAt: expiresAt.toISOString(), charsWeekLeft, weekStart: weekStart.toISOString() };
        },

        accountOf: token => accounts.accountOfToken(digest(token)),

        async noteAppStoreEvent(signedPayload) {
            if (!appStore) throw proofRefused('This server is not set up for app-store purchases.');
            const refund = await appStore.readRefund(signedPayload);
            if (refund) await accounts.setRefunded(digest('app-store', refund.paymentId), refund.refunded);
        },
    };
}
