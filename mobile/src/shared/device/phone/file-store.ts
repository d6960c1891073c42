import { Directory, File, type FileHandle, FileMode, Paths } from 'expo-file-system';
import { Fault } from '@facing/contract';
import type { FileStore } from '@facing/engine/ports';
import BlobUtil from 'react-native-blob-util';

import { draftOf } from '../folders';

/** Native libraries take a plain path, and do not decode a URI's escapes. */
export const plainPath = (uri: string): string => decodeURIComponent(uri.replace(/^file:\/\//, ''));

export interface PhoneFileStore extends FileStore {
    file(path: string): File;
    /** Has `fill` write `size` bytes to a draft, which then takes the place of `path`. */
    writeWhole(path: string, size: number, fill: (draft: File) => void | Promise<void>): Promise<void>;
}

/** The systems word a full disk in many ways and languages, so the free space is what tells. */
async function reportingFullDisk(size: number, write: () => void | Promise<void>): Promise<void> {
    try {
        await write();
    } catch (error) {
        throw Paths.availableDiskSpace <= size ? new Fault('NO_SPACE', 'The device has no space left.') : error;
    }
}

function withHandle<Result>(handle: FileHandle, work: (handle: FileHandle) => Result): Result {
    try {
        return work(handle);
    } finally {
        handle.close();
    }
}

/** A folder in the app's document folder. */
export function createPhoneFileStore(root: string): PhoneFileStore {
    const file = (path: string): File => new File(Paths.document, root, path);
    const folder = (path: string): Directory => new Directory(Paths.document, root, path);

    function inFolder(target: File): File {
        target.parentDirectory.create({ intermediates: true, idempotent: true });
        return target;
    }

    const store: PhoneFileStore = {
        file,
        locate: path => plainPath(file(path).uri),
        size: async path => (file(path).exists ? file(path).size : null),
        read: path => file(path).bytes(),
        async source(path) {
            const { size } = file(path);
            // A source is never closed, so it holds no handle between reads.
            const read = async (offset: number, length: number): Promise<Uint8Array> =>
                withHandle(file(path).open(FileMode.ReadOnly), handle => {
                    handle.offset = Math.min(offset, size);
                    return handle.readBytes(Math.max(0, Math.min(length, size - offset)));
                });
            return { size, read };
        },
        async writeWhole(path, size, fill) {
            const draft = draftOf(path);
            try {
                await reportingFullDisk(size, () => fill(inFolder(file(draft))));
                await store.move(draft, path);
            } finally {
                await store.remove(draft);
            }
        },
        write: (path, bytes) =>
            store.writeWhole(path, bytes.length, draft => {
                draft.create();
                draft.write(bytes);
            }),
        async append(path) {
            const target = file(path);
            if (!target.exists) inFolder(target).create();
            const handle = target.open(FileMode.Append);
            return { write: chunk => reportingFullDisk(chunk.length, () => handle.writeBytes(chunk)), close: async () => handle.close() };
        },
        move: (from, to) => file(from).move(inFolder(file(to)), { overwrite: true }),
        async remove(path) {
            const target = Paths.info(Paths.join(Paths.document, root, path));
            if (target.exists) (target.isDirectory ? folder(path) : file(path)).delete();
        },
        list: async path =>
            folder(path).exists
                ? folder(path)
                      .list()
                      .map(entry => entry.name)
                : [],
        sha256: path => BlobUtil.fs.hash(store.locate(path), 'sha256'),
        freeBytes: async () => Paths.availableDiskSpace,
    };
    return store;
}
