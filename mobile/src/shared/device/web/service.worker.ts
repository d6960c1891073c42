// Keeps a copy of the app, so that it starts with no network. The build puts `APP` before this script.
declare const APP: { version: string; files: string[] };

interface WorkerEvent extends Event {
    request: Request;
    waitUntil(work: Promise<unknown>): void;
    respondWith(response: Promise<Response>): void;
}

declare const self: {
    addEventListener(type: 'install' | 'activate' | 'fetch', listener: (event: WorkerEvent) => void): void;
    skipWaiting(): Promise<void>;
    clients: { claim(): Promise<void> };
};

/** Every route is this one page. */
const PAGE = '/';
const files = new Set(APP.files);

async function keepCopy(): Promise<void> {
    await (await caches.open(APP.version)).addAll([PAGE, ...files]);
    await self.skipWaiting();
}

async function takeOver(): Promise<void> {
    for (const version of await caches.keys()) if (version !== APP.version) await caches.delete(version);
    await self.clients.claim();
}

/** The server comes first, so that a new build shows at once. */
async function answer(request: Request, path: string): Promise<Response> {
    const fresh = navigator.onLine ? await fetch(request).catch(() => undefined) : undefined;
    return fresh ?? (await caches.match(path)) ?? Response.error();
}

self.addEventListener('install', event => event.waitUntil(keepCopy()));
self.addEventListener('activate', event => event.waitUntil(takeOver()));
self.addEventListener('fetch', event => {
    const { origin, pathname } = new URL(event.request.url);
    if (origin !== location.origin) return;
    if (event.request.mode === 'navigate') event.respondWith(answer(event.request, PAGE));
    else if (files.has(pathname)) event.respondWith(answer(event.request, pathname));
});
