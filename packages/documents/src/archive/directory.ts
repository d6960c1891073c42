import { Fault } from '@facing/contract';
import type { ByteSource } from '@facing/engine/ports';

import { checkSize, corrupt, decodeText, MEGABYTE } from '../bytes';

const MAX_ENTRIES = 20_000;
const MAX_UNPACKED_BYTES = 4_096 * MEGABYTE;
const MAX_FOLDER_DEPTH = 32;
const MAX_DIRECTORY_BYTES = 16 * MEGABYTE;

/** Signatures and fixed lengths from PKWARE's APPNOTE, section 4.3. */
export const END = { signature: 0x06054b50, length: 22 };
export const RECORD = { signature: 0x02014b50, length: 46 };
export const LOCAL = { signature: 0x04034b50, length: 30 };
const END64 = { signature: 0x06064b50, length: 56 };
const LOCATOR64 = { signature: 0x07064b50, length: 20 };
const MAX_COMMENT = 0xffff;
const IN_ZIP64_FIELD = 0xffffffff;
const ZIP64_FIELD_ID = 1;
const ENCRYPTED_FLAG = 1;

export interface Entry {
    name: string;
    method: number;
    crc: number;
    packedSize: number;
    size: number;
    headerOffset: number;
}

export function viewOf(bytes: Uint8Array): DataView {
    return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

export function damagedArchive(): Fault {
    return corrupt('The archive is damaged or cut short.');
}

/** jszip wants a whole archive in memory, so the list of entries is read here, and limits are checked before anything is unpacked. */
export async function readDirectory(source: ByteSource): Promise<Entry[]> {
    try {
        const { count, offset, size } = await locateDirectory(source);
        if (count > MAX_ENTRIES) throw new Fault('FILE_TOO_LARGE', `The archive has more than ${MAX_ENTRIES} entries.`, { limit: MAX_ENTRIES });
        if (offset + size > source.size) throw damagedArchive();
        checkSize("The archive's list of entries", size, MAX_DIRECTORY_BYTES);
        const entries = readRecords(await source.read(offset, size), count);
        checkEntries(entries, source.size);
        return entries.filter(entry => !entry.name.endsWith('/'));
    } catch (error) {
        throw error instanceof RangeError ? damagedArchive() : error;
    }
}

async function locateDirectory(source: ByteSource): Promise<{ count: number; offset: number; size: number }> {
    const tailSize = Math.min(source.size, LOCATOR64.length + END.length + MAX_COMMENT);
    const tail = viewOf(await source.read(source.size - tailSize, tailSize));
    let at = tail.byteLength - END.length;
    while (tail.getUint32(at, true) !== END.signature) at--;
    const locator = at - LOCATOR64.length;
    if (locator < 0 || tail.getUint32(locator, true) !== LOCATOR64.signature) {
        return { count: tail.getUint16(at + 10, true), size: tail.getUint32(at + 12, true), offset: tail.getUint32(at + 16, true) };
    }
    const end = viewOf(await source.read(Math.min(uint64(tail, locator + 8), source.size), END64.length));
    if (end.getUint32(0, true) !== END64.signature) throw damagedArchive();
    return { count: uint64(end, 32), size: uint64(end, 40), offset: uint64(end, 48) };
}

function readRecords(bytes: Uint8Array, count: number): Entry[] {
    const view = viewOf(bytes);
    const entries: Entry[] = [];
    for (let at = 0; entries.length < count;) {
        if (view.getUint32(at, true) !== RECORD.signature) throw damagedArchive();
        if (view.getUint16(at + 8, true) & ENCRYPTED_FLAG) throw new Fault('FILE_PROTECTED', 'The archive is locked with a password.');
        const nameEnd = at + RECORD.length + view.getUint16(at + 28, true);
        const extraEnd = nameEnd + view.getUint16(at + 30, true);
        const fields = [24, 20, 42].map(field => view.getUint32(at + field, true));
        const [size, packedSize, headerOffset] = widen(fields, viewOf(bytes.subarray(nameEnd, extraEnd)));
        const name = decodeText(bytes.subarray(at + RECORD.length, nameEnd), 'utf-8').replaceAll('\\', '/');
        entries.push({ name, method: view.getUint16(at + 10, true), crc: view.getUint32(at + 16, true), size, packedSize, headerOffset });
        at = extraEnd + view.getUint16(at + 32, true);
    }
    return entries;
}

function widen(fields: number[], extra: DataView): number[] {
    if (!fields.includes(IN_ZIP64_FIELD)) return fields;
    let at = 0;
    while (extra.getUint16(at, true) !== ZIP64_FIELD_ID) at += 4 + extra.getUint16(at + 2, true);
    let taken = 0;
    return fields.map(field => (field === IN_ZIP64_FIELD ? uint64(extra, at + 4 + 8 * taken++) : field));
}

function uint64(view: DataView, at: number): number {
    return view.getUint32(at, true) + view.getUint32(at + 4, true) * 2 ** 32;
}

function checkEntries(entries: Entry[], fileSize: number): void {
    const total = (field: 'size' | 'packedSize'): number => entries.reduce((sum, entry) => sum + entry[field], 0);
    checkSize("The archive's content", total('size'), MAX_UNPACKED_BYTES);
    // Entries that share their bytes add up to more than the file.
    if (total('packedSize') > fileSize || entries.some(entry => entry.headerOffset + entry.packedSize > fileSize)) throw damagedArchive();
    if (entries.some(entry => entry.name.split('/').length > MAX_FOLDER_DEPTH)) {
        throw new Fault('FILE_TOO_LARGE', `The archive's folders are nested more than ${MAX_FOLDER_DEPTH} deep.`, { limit: MAX_FOLDER_DEPTH });
    }
}
