import { readFile } from 'node:fs/promises';

import { Environment, NotificationTypeV2, SignedDataVerifier, VerificationException, VerificationStatus } from '@apple/app-store-server-library';
import { Fault } from '@facing/contract';

import type { AppStore } from '../application/ports';
import { proofRefused } from '../domain/subscription';
import type { Settings } from '../settings';

const REFUNDED_AFTER: Record<string, boolean> = {
    [NotificationTypeV2.REFUND]: true,
    [NotificationTypeV2.REVOKE]: true,
    [NotificationTypeV2.REFUND_REVERSED]: false,
};

export async function openAppStore({ appleRoots, appleAppId, appleOffline, appId, storeSandbox }: Settings): Promise<AppStore> {
    if (!appleAppId) throw new Error('FACING_APPLE_ROOTS needs FACING_APPLE_APP_ID.');
    const roots = await Promise.all(appleRoots.map(path => readFile(path)));
    // Never the environment that a request names: for Xcode's, the library skips the signature.
    const environments = storeSandbox ? [Environment.PRODUCTION, Environment.SANDBOX] : [Environment.PRODUCTION];
    const verifiers = environments.map(environment => new SignedDataVerifier(roots, !appleOffline, environment, appId, appleAppId));

    async function decode<Payload>(read: (verifier: SignedDataVerifier) => Promise<Payload>): Promise<Payload> {
        for (const verifier of verifiers) {
            try {
                return await read(verifier);
            } catch (error) {
                if (!(error instanceof VerificationException)) throw error;
                if (error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE) throw new Fault('SERVER_BUSY', 'The App Store cannot be reached.');
            }
        }
        throw proofRefused('The App Store did not sign this for this app.');
    }

    const verify: AppStore['verify'] = async signedTransaction => {
        const transaction = await decode(verifier => verifier.verifyAndDecodeTransaction(signedTransaction));
        const { originalTransactionId, transactionId, productId = '', expiresDate = 0, revocationDate } = transaction;
        if (!originalTransactionId || !transactionId) throw proofRefused('The transaction has no id.');
        return { ids: [originalTransactionId], paymentId: transactionId, productId, expiresAt: new Date(expiresDate), refunded: revocationDate !== undefined };
    };

    return {
        verify,
        async readRefund(signedPayload) {
            const { notificationType = '', data } = await decode(verifier => verifier.verifyAndDecodeNotification(signedPayload));
            const refunded = REFUNDED_AFTER[notificationType];
            if (refunded === undefined || !data?.signedTransactionInfo) return null;
            return { paymentId: (await verify(data.signedTransactionInfo)).paymentId, refunded };
        },
    };
}
