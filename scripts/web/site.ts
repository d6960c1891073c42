import { readFile } from 'node:fs/promises';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { join } from 'node:path';

import { createProxyServer } from 'http-proxy-3';
import sirv from 'sirv';

export type Handler = (request: IncomingMessage, response: ServerResponse, next?: () => void) => unknown;

/** The app's files, from an export or from Metro. */
export interface Site {
    /** The one page that serves every route. */
    page(): Promise<string>;
    serveFile: Handler;
    close(): Promise<void>;
}

/** Expo keeps assets under their paths in node_modules, which hold `.pnpm`. */
export const serveFolder = (folder: string): Handler => sirv(folder, { dev: true, etag: true, dotfiles: true, extensions: [] });

export function passTo(target: string): Handler {
    const proxy = createProxyServer({ target });
    return (request, response) => proxy.web(request, response, {}, () => (response.headersSent ? response.destroy() : response.writeHead(502).end()));
}

export function exportedSite(folder: string): Site {
    return { page: () => readFile(join(folder, 'index.html'), 'utf8'), serveFile: serveFolder(folder), close: async () => undefined };
}
