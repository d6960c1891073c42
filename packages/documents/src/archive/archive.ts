import type { ByteSource } from '@facing/engine/ports';
import CRC32 from 'crc-32';

import { checkSize, corrupt, MEGABYTE } from '../bytes';
import { pictureType } from '../pictures/media-type';
import { damagedArchive, type Entry, readDirectory } from './directory';
import { unpack } from './unpack';

export const MAX_ENTRY_BYTES = 64 * MEGABYTE;

export interface Archive {
    source: ByteSource;
    entries: Entry[];
    /** Books made on Windows or macOS often name their files in another case or Unicode form than the archive does. */
    find(path: string): Entry | undefined;
    /** Like `find`, for a part that the file cannot do without. */
    need(path: string): Entry;
    read(entry: Entry): Promise<Uint8Array>;
    readStart(entry: Entry, length: number): Promise<Uint8Array>;
    readIfPresent(path: string): Promise<Uint8Array | null>;
}

export async function openArchive(source: ByteSource): Promise<Archive> {
    const entries = await readDirectory(source);
    const loosely = (path: string): string => path.normalize('NFC').toLowerCase();
    const byName = new Map(entries.map(entry => [entry.name, entry]));
    const byLooseName = new Map(entries.map(entry => [loosely(entry.name), entry]));
    const find = (path: string): Entry | undefined => byName.get(path) ?? byLooseName.get(loosely(path));

    async function read(entry: Entry): Promise<Uint8Array> {
        checkSize('An entry of the archive', entry.size, MAX_ENTRY_BYTES);
        const bytes = await unpack(source, entry);
        // A picture's decoder finds damage by itself, and checksums are slow on a phone.
        if (!pictureType(bytes) && CRC32.buf(bytes) >>> 0 !== entry.crc) throw damagedArchive();
        return bytes;
    }

    return {
        source,
        entries,
        find,
        read,
        readStart: (entry, length) => unpack(source, entry, length),
        need(path) {
            const entry = find(path);
            if (!entry) throw corrupt('A part of the file is missing.');
            return entry;
        },
        async readIfPresent(path) {
            const entry = find(path);
            return entry ? read(entry) : null;
        },
    };
}
