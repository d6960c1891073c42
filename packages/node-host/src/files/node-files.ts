import { createHash, randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir, open, readdir, readFile, rename, rm, stat, statfs, writeFile } from 'node:fs/promises';
import { dirname, isAbsolute, relative, resolve, sep } from 'node:path';
import { pipeline } from 'node:stream/promises';

import { Fault } from '@facing/contract';
import type { ByteSource, FileStore } from '@facing/engine/ports';

const hasCode = (error: unknown, ...codes: string[]): boolean => codes.includes((error as NodeJS.ErrnoException).code ?? '');

function ifMissing<Value>(value: Value): (error: unknown) => Value {
    return error => {
        if (hasCode(error, 'ENOENT', 'ENOTDIR')) return value;
        throw error;
    };
}

function nameFullDisk(error: unknown): never {
    throw hasCode(error, 'ENOSPC', 'EDQUOT') ? new Fault('NO_SPACE', 'The disk is full.') : error;
}

/** Holds no descriptor between reads, so it needs no closing. */
export async function fileSource(location: string): Promise<ByteSource> {
    const { size } = await stat(location);
    return {
        size,
        async read(offset, length) {
            const bytes = new Uint8Array(Math.max(0, Math.min(length, size - offset)));
            const file = await open(location);
            try {
                const { bytesRead } = await file.read(bytes, 0, bytes.length, offset);
                return bytes.subarray(0, bytesRead);
            } finally {
                await file.close();
            }
        },
    };
}

export function createNodeFiles(root: string): FileStore {
    function locate(path: string): string {
        const location = resolve(root, path);
        const inside = relative(root, location);
        if (inside.split(sep)[0] === '..' || isAbsolute(inside)) throw new Error(`${path} is outside the folder.`);
        return location;
    }

    async function prepare(path: string): Promise<string> {
        await mkdir(dirname(locate(path)), { recursive: true }).catch(nameFullDisk);
        return locate(path);
    }

    return {
        locate,
        size: async path => stat(locate(path)).then(entry => (entry.isFile() ? entry.size : null), ifMissing(null)),
        read: async path => new Uint8Array(await readFile(locate(path))),
        source: async path => fileSource(locate(path)),
        move: async (from, to) => rename(locate(from), await prepare(to)),
        remove: async path => rm(locate(path), { recursive: true, force: true }),
        list: async path => readdir(locate(path)).catch(ifMissing([])),

        async write(path, bytes) {
            const location = await prepare(path);
            const draft = `${location}.${randomUUID()}.tmp`;
            try {
                await writeFile(draft, bytes).catch(nameFullDisk);
                await rename(draft, location);
            } finally {
                await rm(draft, { force: true });
            }
        },

        async append(path) {
            const file = await open(await prepare(path), 'a').catch(nameFullDisk);
            return { write: chunk => file.appendFile(chunk).catch(nameFullDisk), close: () => file.close() };
        },

        async sha256(path) {
            const hash = createHash('sha256');
            await pipeline(createReadStream(locate(path)), hash);
            return hash.digest('hex');
        },

        async freeBytes() {
            await mkdir(root, { recursive: true });
            const { bavail, bsize } = await statfs(root);
            return bavail * bsize;
        },
    };
}
