import { Fault, isFault, stopIfCancelled } from '@facing/contract';

import type { FileStore } from '../ports';
import { type Manifest, MANIFEST_FILE, type PackFile, parseManifest } from './manifest';

/** The part of `fetch` that downloads use. On a phone it is `expo/fetch`, since React Native's own cannot stream. */
export type PackFetch = (url: string, init: { headers: Record<string, string>; signal?: AbortSignal }) => Promise<PackResponse>;

interface PackResponse {
    status: number;
    body: { getReader(): { read(): Promise<{ done: boolean; value?: Uint8Array }> } } | null;
    text(): Promise<string>;
}

export interface Transfer {
    files: FileStore;
    fetch: PackFetch;
    baseUrl: string;
    signal?: AbortSignal;
    /** How much of the file is on disk. */
    onBytes(held: number): void;
}

const HTTP = { ok: 200, partial: 206 } as const;
const STALL_MS = 60_000;
/** Connections in a row that may end without bringing the file further. */
const FRUITLESS_TRIES = 3;
const RETRY_PAUSE_MS = 400;

export function partPath(file: PackFile): string {
    return `${file.path}.part`;
}

function urlOf(baseUrl: string, path: string): string {
    return `${baseUrl.replace(/\/$/, '')}/${path}`;
}

function refusal(baseUrl: string, name: string, status: number): Fault {
    return new Fault('DOWNLOAD_REFUSED', `${baseUrl} answered HTTP ${status} for ${name}.`, { status });
}

function unreachable(baseUrl: string, name: string, error: unknown): Fault {
    const cause = error instanceof Error && error.cause instanceof Error ? error.cause : error;
    return new Fault('OFFLINE', `Could not get ${name} from ${baseUrl} (${cause instanceof Error ? cause.message : String(cause)}).`);
}

/** The manifest of a mirror that serves a folder of models. */
export async function fetchManifest(baseUrl: string, fetch: PackFetch): Promise<Manifest> {
    const response = await fetch(urlOf(baseUrl, MANIFEST_FILE), { headers: {} }).catch(error => Promise.reject(unreachable(baseUrl, MANIFEST_FILE, error)));
    if (response.status !== HTTP.ok) throw refusal(baseUrl, MANIFEST_FILE, response.status);
    return parseManifest(await response.text());
}

/** Adds to the part file what one connection brings. */
async function receive(file: PackFile, offset: number, { files, fetch, baseUrl, signal, onBytes }: Transfer): Promise<void> {
    const connection = new AbortController();
    const hangUp = (): void => connection.abort();
    let stall = setTimeout(hangUp, STALL_MS);
    signal?.addEventListener('abort', hangUp);
    try {
        const response = await fetch(urlOf(baseUrl, file.path), { headers: offset ? { Range: `bytes=${offset}-` } : {}, signal: connection.signal });
        if (!response.body || (response.status !== HTTP.ok && response.status !== HTTP.partial)) throw refusal(baseUrl, file.name, response.status);
        // A server that ignores Range sends the file from its start.
        let held = response.status === HTTP.partial ? offset : 0;
        if (held === 0) await files.remove(partPath(file));
        const reader = response.body.getReader();
        const sink = await files.append(partPath(file));
        try {
            while (held < file.bytes) {
                const { value } = await reader.read();
                if (!value) throw new Error('the connection ended early');
                clearTimeout(stall);
                stall = setTimeout(hangUp, STALL_MS);
                await sink.write(value);
                held += value.length;
                onBytes(Math.min(held, file.bytes));
            }
        } finally {
            await sink.close();
        }
    } finally {
        clearTimeout(stall);
        signal?.removeEventListener('abort', hangUp);
        hangUp();
    }
}

/** Resumes from the part file, and gives the file its name only once its hash is right. */
export async function downloadFile(file: PackFile, transfer: Transfer): Promise<void> {
    const { files, signal, baseUrl } = transfer;
    const part = partPath(file);
    const heldBytes = async (): Promise<number> => (await files.size(part)) ?? 0;
    let furthest = await heldBytes();
    let fruitless = 0;
    for (let held = furthest; held < file.bytes; held = await heldBytes()) {
        stopIfCancelled(signal);
        try {
            await receive(file, held, transfer);
        } catch (error) {
            stopIfCancelled(signal);
            if (isFault(error)) throw error;
            const reached = await heldBytes();
            fruitless = reached > furthest ? 0 : fruitless + 1;
            furthest = Math.max(furthest, reached);
            if (fruitless === FRUITLESS_TRIES) throw unreachable(baseUrl, file.name, error);
            await new Promise(resume => setTimeout(resume, fruitless * RETRY_PAUSE_MS));
        }
    }
    if ((await files.sha256(part)) !== file.sha256) {
        await files.remove(part);
        throw new Fault('DOWNLOAD_CORRUPT', `${file.name} arrived damaged: its SHA-256 is not the manifest's.`);
    }
    await files.move(part, file.path);
}
