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
/** A large model on a small computer takes this long over one request. */
const OWN_BACKEND_SECONDS = 7_200;

/** Not fetch, which gives up after five minutes. The text goes to the address given, never through a proxy from the environment. */
async function post(url: string, body: unknown, headers: Record<string, string>): Promise<unknown> {
    const { default: axios } = await import('axios');
    const { status, data } = await axios.post(url, body, { headers, proxy: false, validateStatus: null }).catch((error: Error) => {
        throw new Fault('OFFLINE', `Could not reach ${url} (${reasonOf(error)}).`);
    });
    if (status !== 200) throw faultOfRefusal(status, data);
    return data;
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
        const { url, close } = await startBackend({ port: 0, models, threads, unmetered: true, requestSeconds: OWN_BACKEND_SECONDS });
        const headers = { [HEADERS.installId]: randomUUID() };
        return { send: request => post(`${url}/translate`, request, headers), close };
    }
    const install = await readInstall();
    const identity = { [HEADERS.installId]: install.deviceId };
    const token = process.env.FACING_TOKEN || tokenResponseSchema.parse(await post(`${server}/token`, { kind: 'pass', ...install }, identity)).token;
    const headers = { ...identity, [HEADERS.authorization]: `Bearer ${token}` };
    return { send: request => post(`${server}/translate`, request, headers), close: async () => undefined };
}
