import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { PRODUCT_IDS } from '@facing/contract';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { type Backend, settingsFromEnvironment, startBackend } from '..';
import { DAY_MS } from '../domain/allowance';
import { startPrefixBackend } from '../testing';
import { post, signIn, textOf } from './support/client';
import { createAppleSigner, startPlayStandIn } from './support/stores';

const APP = { bundleId: 'app.example.reader', appAppleId: 42, environment: 'Production' };
const folder = mkdtempSync(join(tmpdir(), 'facing-proof-'));
const [apple, stranger] = [createAppleSigner(folder), createAppleSigner(folder)];
const purchases: Record<string, object | number> = {};
let play: Awaited<ReturnType<typeof startPlayStandIn>>;
let backend: Backend;

const tokenStatus = async (proof: object) => (await post(`${backend.url}/token`, proof)).status;

beforeAll(async () => {
    play = await startPlayStandIn(folder, APP.bundleId, purchases);
    const stores = {
        appId: APP.bundleId,
        appleRoots: [apple.root],
        appleAppId: APP.appAppleId,
        appleOffline: true,
        playKeyFile: play.keyFile,
        playUrl: play.url,
    };
    backend = await startPrefixBackend({ ...stores, development: false, proChars: 100, passesPerAddress: 2 });
});

afterAll(async () => {
    await Promise.all([backend.close(), play.close()]);
    rmSync(folder, { recursive: true });
});

describe('App Store transactions', () => {
    const transaction = (changes = {}) => ({
        ...APP,
        originalTransactionId: randomUUID(),
        transactionId: randomUUID(),
        productId: PRODUCT_IDS.pro,
        expiresDate: Date.now() + DAY_MS,
        ...changes,
    });
    const proofOf = (payload: object, signer = apple) => ({ kind: 'app-store', signedTransaction: signer.sign(payload) });

    it('grant an allowance that a renewal or a new install does not refill', async () => {
        const first = transaction();
        await (await signIn(backend.url, proofOf(first))).translate(textOf(30));
        expect(await (await signIn(backend.url, proofOf({ ...first, transactionId: 'renewal' }))).left()).toBe(70);
    });

    it.each([
        ['expired', { expiresDate: Date.now() - 1 }],
        ['without an expiry', { expiresDate: undefined }],
        ['refunded', { revocationDate: Date.now() }],
        ['for the Local tier', { productId: PRODUCT_IDS.local }],
        ['of another app', { bundleId: 'app.other' }],
        ['from the sandbox', { environment: 'Sandbox' }],
        ['from Xcode', { environment: 'Xcode' }],
    ])('are refused when %s', async (_, changes) => {
        expect(await tokenStatus(proofOf(transaction(changes)))).toBe(403);
    });

    it('are refused under another root, when altered, and when garbage', async () => {
        const [header, , signature] = apple.sign(transaction({ productId: PRODUCT_IDS.local })).split('.');
        const altered = [header, apple.sign(transaction()).split('.')[1], signature].join('.');
        for (const signedTransaction of [stranger.sign(transaction()), altered, 'garbage'])
            expect(await tokenStatus({ kind: 'app-store', signedTransaction })).toBe(403);
    });

    it('stop working once Apple tells of a refund, until it is reversed', async () => {
        const bought = transaction();
        const { translate } = await signIn(backend.url, proofOf(bought));
        const notify = async (notificationType: string, signer = apple) => {
            const signedPayload = signer.sign({ notificationType, data: { ...APP, signedTransactionInfo: signer.sign(bought) } });
            return (await post(`${backend.url}/app-store/notifications`, { signedPayload })).status;
        };
        expect([await notify('REFUND', stranger), await notify('DID_RENEW'), (await translate(textOf(1))).status]).toEqual([403, 200, 200]);
        expect([await notify('REFUND'), (await translate(textOf(1))).status, await tokenStatus(proofOf(bought))]).toEqual([200, 401, 403]);
        expect([await notify('REFUND_REVERSED'), await tokenStatus(proofOf(bought))]).toEqual([200, 200]);
    });
});

describe('Play purchases', () => {
    function buy(state: string, { productId = PRODUCT_IDS.pro as string, days = 1, ...more } = {}) {
        const purchaseToken = `a/${randomUUID()}?b`;
        const lineItems = [{ productId, expiryTime: new Date(Date.now() + days * DAY_MS).toISOString() }];
        purchases[purchaseToken] = { subscriptionState: `SUBSCRIPTION_STATE_${state}`, lineItems, ...more };
        return { kind: 'play', purchaseToken };
    }

    it.each([
        ['ACTIVE', {}, 200],
        ['IN_GRACE_PERIOD', {}, 200],
        ['CANCELED', {}, 200],
        ['CANCELED', { days: -1 }, 403],
        ['PENDING', {}, 403],
        ['ON_HOLD', {}, 403],
        ['PAUSED', {}, 403],
        ['EXPIRED', {}, 403],
        ['ACTIVE', { productId: PRODUCT_IDS.local }, 403],
        ['ACTIVE', { testPurchase: {} }, 403],
    ])('%s with %j gives %i', async (state, changes, status) => {
        expect(await tokenStatus(buy(state, changes))).toBe(status);
    });

    it('carry their usage from Pro to Local and back', async () => {
        const first = buy('ACTIVE');
        await (await signIn(backend.url, first)).translate(textOf(30));
        const local = buy('EXPIRED', { productId: PRODUCT_IDS.local, linkedPurchaseToken: first.purchaseToken });
        expect(await (await signIn(backend.url, buy('ACTIVE', { linkedPurchaseToken: local.purchaseToken }))).left()).toBe(70);
    });

    it('tell an unknown token from a store that is down', async () => {
        purchases.down = 500;
        expect([await tokenStatus({ kind: 'play', purchaseToken: 'unknown' }), await tokenStatus({ kind: 'play', purchaseToken: 'down' })]).toEqual([403, 503]);
    });
});

it('limits the new passes of one address', async () => {
    const statuses = [];
    for (let pass = 0; pass < 3; pass++) statuses.push(await tokenStatus({ kind: 'pass', deviceId: randomUUID(), passStart: new Date().toISOString() }));
    expect(statuses).toEqual([200, 200, 429]);
});

describe('default settings', () => {
    it('listen on loopback, refuse test receipts and unverified purchases, and keep the ledger over a restart', async () => {
        const options = { port: 0, dataFolder: join(folder, 'ledger') };
        const pass = { kind: 'pass', deviceId: randomUUID(), passStart: new Date(Date.now() - DAY_MS).toISOString() };
        const first = await startBackend(options);
        expect(first.url).toMatch(/^http:\/\/127\.0\.0\.1:/);
        for (const proof of [
            { kind: 'test', transactionId: randomUUID() },
            { kind: 'play', purchaseToken: 'x' },
        ])
            expect((await post(`${first.url}/token`, proof)).status).toBe(403);
        expect((await post(`${first.url}/test/answer`, { with: 402 })).status).toBe(404);
        await post(`${first.url}/token`, pass);
        await first.close();
        const second = await startBackend(options);
        expect((await post(`${second.url}/token`, { ...pass, passStart: new Date().toISOString() })).body.weekStart).toBe(pass.passStart);
        await second.close();
    });

    it('change only by a valid variable, and never to unmetered', () => {
        expect(settingsFromEnvironment({ FACING_PRO_CHARS: '0', FACING_DEVELOPMENT: 'false', FACING_UNMETERED: 'true' })).toEqual({
            proChars: 0,
            development: false,
        });
        expect(() => settingsFromEnvironment({ FACING_PASS_CHARS: 'many' })).toThrow(/FACING_PASS_CHARS/);
    });
});
