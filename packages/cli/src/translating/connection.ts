import { randomUUID } from 'node:crypto';

import { Fault, faultOfRefusal, HEADERS, type Send, tokenResponseSchema } from '@facing/contract';
import { cacheFolder, createNodeFiles } from '@facing/node-host/files';

import { reasonOf } from '../run-command';
import type { TranslateSettings } from './options';

export interface Connection {
    send: Send;
    close(): Promise<void>;
}

const INSTALL_FILE = 'install.json';

async function post(url: string, body: unknown, headers: Record<string, string>): Promise<unknown> {
    const response = await fetch(url, { method: 'POST', body: JSON.stringify(body), headers: { 'content-type': 'application/json', ...headers } }).catch(
        (error: Error) => {
            throw new Fault('OFFLINE', `Could not reach ${url} (${reasonOf(error.cause ?? error)}).`);
        },
    );
    const answer: unknown = await response.json().catch(() => null);
    if (!response.ok) throw faultOfRefusal(response.status, answer);
    return answer;
}

/** Like a phone, this computer has one pass, which starts at its first use. */
async function readInstall(): Promise<{ deviceId: string; passStart: string }> {
    const files = createNodeFiles(cacheFolder('command-line'));
    if ((await files.size(INSTALL_FILE)) === null) {
        await files.write(INSTALL_FILE, Buffer.from(JSON.stringify({ deviceId: randomUUID(), passStart: new Date().toISOString() })));
    }
    return JSON.parse(new TextDecoder().decode(await files.read(INSTALL_FILE)));
}

export async function connect({ server, models, threads }: TranslateSettings): Promise<Connection> {
    if (!server) {
        const { startBackend } = await import('@facing/api');
        const { url, close } = await startBackend({ port: 0, models, threads, unmetered: true });
        const headers = { [HEADERS.installId]: randomUUID() };
        return { send: request => post(`${url}/translate`, request, headers), close };
    }
    const install = await readInstall();
    const identity = { [HEADERS.installId]: install.deviceId };
    const token = process.env.FACING_TOKEN || tokenResponseSchema.parse(await post(`${server}/token`, { kind: 'pass', ...install }, identity)).token;
    const headers = { ...identity, [HEADERS.authorization]: `Bearer ${token}` };
    return { send: request => post(`${server}/translate`, request, headers), close: async () => undefined };
}
