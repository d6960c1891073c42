import { Fault } from '@facing/contract';
import type { FileStore } from '@facing/engine/ports';

import { draftOf } from '../folders';

/** TypeScript's DOM types lack `move`. */
type MovableHandle = FileSystemFileHandle & { move(folder: FileSystemDirectoryHandle, name: string): Promise<void> };

/** What can be done on any thread. A worker adds the rest. */
export interface OpfsFolder extends Omit<FileStore, 'append' | 'sha256'> {
    /** The file appears whole or not at all. */
    write(path: string, content: Uint8Array | Blob): Promise<void>;
}

const isNamed = (error: unknown, ...names: string[]): boolean => error instanceof DOMException && names.includes(error.name);

export function rethrowFullDisk(error: unknown): never {
    throw isNamed(error, 'QuotaExceededError') ? new Fault('NO_SPACE', "The browser's storage is full.") : error;
}

function orIfMissing<Value>(value: Value): (error: unknown) => Value {
    return error => {
        if (isNamed(error, 'NotFoundError', 'TypeMismatchError')) return value;
        throw error;
    };
}

const namesIn = (location: string): string[] => location.split('/').filter(name => name !== '' && name !== '.');

async function folderAt(names: string[], create: boolean): Promise<FileSystemDirectoryHandle> {
    let folder = await navigator.storage.getDirectory();
    for (const name of names) folder = await folder.getDirectoryHandle(name, { create });
    return folder;
}

async function placeOf(location: string, create = false): Promise<[FileSystemDirectoryHandle, string]> {
    const names = namesIn(location);
    return [await folderAt(names.slice(0, -1), create), names[names.length - 1]];
}

export async function handleAt(location: string, create = false): Promise<FileSystemFileHandle> {
    const [folder, name] = await placeOf(location, create);
    return folder.getFileHandle(name, { create });
}

/** `location` comes from `locate`. */
export const fileAt = async (location: string): Promise<File> => (await handleAt(location)).getFile();

export const bytesOf = async (blob: Blob): Promise<Uint8Array> => new Uint8Array(await blob.arrayBuffer());

/** A folder in the origin-private file system. */
export function openOpfsFolder(root: string): OpfsFolder {
    const locate = (path: string): string => `${root}/${path}`;

    const store: OpfsFolder = {
        locate,
        size: path => fileAt(locate(path)).then(file => file.size, orIfMissing(null)),
        read: async path => bytesOf(await fileAt(locate(path))),
        async source(path) {
            const file = await fileAt(locate(path));
            return { size: file.size, read: (offset, length) => bytesOf(file.slice(offset, offset + length)) };
        },
        async write(path, content) {
            const draft = draftOf(path);
            try {
                const stream = await (await handleAt(locate(draft), true)).createWritable();
                await stream.write(content as FileSystemWriteChunkType);
                await stream.close();
                await store.move(draft, path);
            } catch (error) {
                await store.remove(draft);
                rethrowFullDisk(error);
            }
        },
        async move(from, to) {
            const handle = (await handleAt(locate(from))) as MovableHandle;
            await handle.move(...(await placeOf(locate(to), true)));
        },
        remove: path =>
            placeOf(locate(path))
                .then(([folder, name]) => folder.removeEntry(name, { recursive: true }))
                .catch(orIfMissing(undefined)),
        list: path =>
            folderAt(namesIn(locate(path)), false)
                .then(folder => Array.fromAsync(folder.keys()))
                .catch(orIfMissing([])),
        async freeBytes() {
            const { quota = 0, usage = 0 } = await navigator.storage.estimate();
            return quota - usage;
        },
    };
    return store;
}
