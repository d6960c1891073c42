import { Fault, type TokenRequest, tokenResponseSchema } from '@facing/contract';

import { deviceId, postToBackend } from '@/shared/api';
import { billing } from '@/shared/billing';
import { vault } from '@/shared/secrets';

import { currentTier, useEntitlement } from '../model/entitlement';

const TOKEN_KEY = 'online-token';

interface KeptToken {
    token: string;
    /** The pass or purchase that it stands for. */
    holder: string;
}

function currentHolder(): string {
    const { passStart, storeTransactionId } = useEntitlement.getState();
    return currentTier() === 'pro' ? `pro ${storeTransactionId}` : `pass ${passStart}`;
}

async function currentProof(): Promise<TokenRequest> {
    const tier = currentTier();
    if (tier === 'pass') return { kind: 'pass', deviceId: await deviceId(), passStart: new Date(useEntitlement.getState().passStart!).toISOString() };
    const purchase = tier === 'pro' ? await billing().currentEntitlements() : null;
    if (purchase?.tier !== 'pro') throw new Fault('PROOF_REFUSED', 'The store shows no Pro subscription.');
    return purchase.proof;
}

/** Trades the pass or purchase for a new token, and learns the allowance with it. */
export async function renewToken(signal?: AbortSignal): Promise<string> {
    const holder = currentHolder();
    const answer = tokenResponseSchema.safeParse(await postToBackend('/token', await currentProof(), {}, signal)).data;
    if (!answer) throw new Fault('SERVER_FAILED', "The server's answer is not a token.");
    await vault.set(TOKEN_KEY, JSON.stringify({ token: answer.token, holder } satisfies KeptToken));
    useEntitlement.setState({ onlineCharsWeekLeft: answer.charsWeekLeft, weekStart: Date.parse(answer.weekStart) });
    return answer.token;
}

/** The server decides when a token has expired: on a 401, call `renewToken`. */
export async function onlineToken(signal?: AbortSignal): Promise<string> {
    const kept: KeptToken | null = JSON.parse((await vault.get(TOKEN_KEY)) ?? 'null');
    return kept?.holder === currentHolder() ? kept.token : renewToken(signal);
}
