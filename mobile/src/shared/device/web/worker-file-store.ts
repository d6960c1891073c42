import type { FileStore } from '@facing/engine/ports';
import { createSHA256 } from 'hash-wasm';

import { bytesOf, fileAt, handleAt, openOpfsFolder, rethrowFullDisk } from './opfs';

const HASHED_AT_ONCE = 4 * 1024 * 1024;

/** Only workers have it, so TypeScript's DOM types do not. */
interface SyncAccess {
    getSize(): number;
    write(bytes: Uint8Array, options: { at: number }): number;
    close(): void;
}

export function createWorkerFileStore(root: string): FileStore {
    const folder = openOpfsFolder(root);
    return {
        ...folder,
        // A writable stream would first copy the whole file, and lose what it wrote if the page were closed.
        async append(path) {
            const handle = (await handleAt(folder.locate(path), true)) as FileSystemFileHandle & { createSyncAccessHandle(): Promise<SyncAccess> };
            const access = await handle.createSyncAccessHandle();
            let at = access.getSize();
            const write = async (chunk: Uint8Array): Promise<void> => {
                for (let done = 0; done < chunk.length;) done += access.write(chunk.subarray(done), { at: at + done });
                at += chunk.length;
            };
            return { write: chunk => write(chunk).catch(rethrowFullDisk), close: async () => access.close() };
        },
        async sha256(path) {
            const [file, hash] = await Promise.all([fileAt(folder.locate(path)), createSHA256()]);
            for (let at = 0; at < file.size; at += HASHED_AT_ONCE) hash.update(await bytesOf(file.slice(at, at + HASHED_AT_ONCE)));
            return hash.digest('hex');
        },
    };
}
