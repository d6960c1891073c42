import { Fault, faultOfRefusal, HEADERS } from '@facing/contract';
import axios, { isAxiosError, isCancel } from 'axios';

import { config } from '../config';
import { installId } from './install';

/** Long enough for a request that waits behind others on a busy server. */
const TIMEOUT_MS = 180_000;

const client = axios.create({ baseURL: config.backendUrl, timeout: TIMEOUT_MS, transitional: { clarifyTimeoutError: true } });

function faultOf(error: unknown): unknown {
    if (isCancel(error)) return new Fault('CANCELLED', 'Cancelled.');
    if (!isAxiosError(error)) return error;
    if (error.code === 'ETIMEDOUT') return new Fault('TIMEOUT', 'The server did not answer in time.');
    if (!error.response) return new Fault('OFFLINE', 'The server cannot be reached.');
    const fault = faultOfRefusal(error.response.status, error.response.data);
    fault.details.retryAfter = Number(error.response.headers['retry-after']) || 0;
    return fault;
}

/** The only place where the app talks to its backend. */
export async function postToBackend(path: string, body: object, headers: Record<string, string> = {}, signal?: AbortSignal): Promise<unknown> {
    if (!config.backendUrl) throw new Fault('OFFLINE', 'This build has no backend address.');
    try {
        return (await client.post(path, body, { signal, headers: { ...headers, [HEADERS.installId]: await installId() } })).data;
    } catch (error) {
        throw faultOf(error);
    }
}
