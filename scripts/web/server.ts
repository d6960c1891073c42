import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';

import { MANIFEST_FILE } from '@facing/engine/packs';

import { type Handler, passTo, serveFolder, type Site } from './site';

export interface WebServerOptions {
    /** 0 takes any free one. */
    port: number;
    site: Site;
    /** A folder of models, which the app then takes its packs from. */
    models?: string;
    backendUrl?: string;
    /** For the models in the browser. By default the app chooses. */
    threads?: number;
}

const HOST = '127.0.0.1';
/** A page of another site can point its own name at this machine, and must get nothing. */
const OWN_NAME = /^(127\.0\.0\.1|localhost)(:\d+)?$/;
/** Without these the browser gives WebAssembly no threads. */
const ISOLATION = { 'Cross-Origin-Opener-Policy': 'same-origin', 'Cross-Origin-Embedder-Policy': 'require-corp' };

/** The app keeps a mirror's manifest for as long as its address stays, so the address follows the manifest. */
async function mirrorPath(models: string): Promise<string> {
    const manifest = await readFile(join(models, MANIFEST_FILE)).catch(() => Promise.reject(new Error(`${models} has no ${MANIFEST_FILE}.`)));
    return `/models/${createHash('sha256').update(manifest).digest('hex').slice(0, 12)}`;
}

const wantsPage = ({ url, headers }: IncomingMessage): boolean => url === '/' || (headers.accept ?? '').includes('text/html');

/** Serves the app on this machine only, with the backend under /api. */
export async function serveWeb({ port, site, models, backendUrl, threads }: WebServerOptions): Promise<{ url: string; close(): void }> {
    const mirror = models && (await mirrorPath(models));
    const mounts = new Map<string, Handler>();
    if (models && mirror) mounts.set(mirror, serveFolder(models));
    if (backendUrl) mounts.set('/api', passTo(backendUrl));
    const settings = Object.entries({ 'model-mirror': mirror, threads }).flatMap(([name, value]) => (value ? `<meta name="${name}" content="${value}">` : []));

    async function answer(request: IncomingMessage, response: ServerResponse): Promise<unknown> {
        if (!OWN_NAME.test(request.headers.host ?? '')) return response.writeHead(403).end();
        for (const [name, value] of Object.entries(ISOLATION)) response.setHeader(name, value);
        for (const [path, serve] of mounts) {
            if (request.url?.startsWith(`${path}/`)) return serve(Object.assign(request, { url: request.url.slice(path.length) }), response);
        }
        if (!wantsPage(request)) return site.serveFile(request, response);
        const page = (await site.page()).replace('</head>', `${settings.join('')}</head>`);
        return response.writeHead(200, { 'Content-Type': 'text/html; charset=utf-8', 'Cache-Control': 'no-cache' }).end(page);
    }

    const server = createServer((request, response) => void answer(request, response).catch(error => response.writeHead(500).end(String(error))));
    await once(server.listen(port, HOST), 'listening');
    return { url: `http://${HOST}:${(server.address() as AddressInfo).port}`, close: () => void server.close().closeAllConnections() };
}
