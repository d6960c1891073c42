import { randomUUID } from 'node:crypto';

export async function post(url: string, body: unknown, headers: Record<string, string> = {}, signal?: AbortSignal) {
    const response = await fetch(url, {
        method: 'POST',
        headers: { 'content-type': 'application/json', 'x-install-id': randomUUID(), ...headers },
        body: typeof body === 'string' ? body : JSON.stringify(body),
        signal,
    });
    return { status: response.status, headers: response.headers, body: await response.json() };
}

export const textOf = (chars: number) => ({ texts: ['あ'.repeat(chars)], src: 'ja', dst: 'en' });

/** A signed-in install. Each call comes with a new install id, which must make no difference. */
export async function signIn(url: string, proof: object = { kind: 'test', transactionId: randomUUID() }) {
    const { token } = (await post(`${url}/token`, proof)).body;
    return {
        token,
        translate: (request: unknown, { key, at = url, signal }: { key?: string; at?: string; signal?: AbortSignal } = {}) =>
            post(`${at}/translate`, request, { authorization: `Bearer ${token}`, ...(key && { 'idempotency-key': key }) }, signal),
        left: async () => (await post(`${url}/token`, proof)).body.charsWeekLeft,
    };
}
