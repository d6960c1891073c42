import { Fault } from '@facing/contract';
import type { ByteSource } from '@facing/engine/ports';
import JSZip from 'jszip';

import { corrupt } from '../bytes';
import { damagedArchive, END, type Entry, LOCAL, RECORD, viewOf } from './directory';

export const STORED = 0;
const DEFLATED = 8;
const ONLY_NAME = 'x';
/** Deflate may grow data a little, and the inflater hands its output over only in whole chunks of 16 KB. */
const READ_AHEAD = { share: 1.1, bytes: 20 * 1024 };

/** jszip's typings leave out this documented method. */
interface Streamable {
    internalStream(type: 'uint8array'): JSZip.JSZipStreamHelper<Uint8Array>;
}

/** The entry's content, or only its first `wanted` bytes. Never unpacks much more than the entry declares. */
export async function unpack(source: ByteSource, entry: Entry, wanted = entry.size): Promise<Uint8Array> {
    const header = await source.read(entry.headerOffset, LOCAL.length);
    const view = viewOf(header);
    if (header.length < LOCAL.length || view.getUint32(0, true) !== LOCAL.signature) throw damagedArchive();
    const start = entry.headerOffset + LOCAL.length + view.getUint16(26, true) + view.getUint16(28, true);
    if (start + entry.packedSize > source.size) throw damagedArchive();
    if (entry.size === 0) return new Uint8Array();
    if (entry.method === STORED) {
        if (entry.packedSize !== entry.size) throw damagedArchive();
        return source.read(start, Math.min(wanted, entry.size));
    }
    if (entry.method !== DEFLATED) throw new Fault('FILE_UNSUPPORTED', 'The archive is compressed by a method other than deflate.');
    const packed = await source.read(start, Math.min(entry.packedSize, Math.ceil(wanted * READ_AHEAD.share) + READ_AHEAD.bytes));
    return inflate(packed, entry, wanted);
}

async function inflate(packed: Uint8Array, entry: Entry, wanted: number): Promise<Uint8Array> {
    const zip = await JSZip.loadAsync(archiveOfOne(packed, entry));
    const stream = (zip.files[ONLY_NAME] as unknown as Streamable).internalStream('uint8array');
    const content = new Uint8Array(Math.min(wanted, entry.size));
    let length = 0;
    await new Promise<void>((resolve, reject) => {
        stream.on('data', chunk => {
            if (length < content.length) content.set(chunk.subarray(0, content.length - length), length);
            length += chunk.length;
            if (length > entry.size) {
                stream.pause();
                reject(corrupt('An entry of the archive is larger than it claims.'));
            } else if (wanted < entry.size && length >= wanted) {
                stream.pause();
                resolve();
            }
        });
        stream.on('error', () => reject(damagedArchive()));
        stream.on('end', resolve);
        stream.resume();
    });
    return content;
}

/** The smallest archive that holds these deflated bytes. */
function archiveOfOne(packed: Uint8Array, { crc, size }: Entry): Uint8Array {
    const record = LOCAL.length + 1 + packed.length;
    const end = record + RECORD.length + 1;
    const bytes = new Uint8Array(end + END.length);
    const view = viewOf(bytes);
    const put = (fields: [at: number, value: number][]): void => fields.forEach(([at, value]) => view.setUint32(at, value, true));
    put([
        [0, LOCAL.signature],
        [26, ONLY_NAME.length],
    ]);
    put([
        [record, RECORD.signature],
        [record + 10, DEFLATED],
        [record + 16, crc],
        [record + 20, packed.length],
        [record + 24, size],
        [record + 28, ONLY_NAME.length],
    ]);
    put([
        [end, END.signature],
        [end + 8, 0x10001],
        [end + 12, end - record],
        [end + 16, record],
    ]);
    bytes[LOCAL.length] = bytes[record + RECORD.length] = ONLY_NAME.charCodeAt(0);
    bytes.set(packed, LOCAL.length + 1);
    return bytes;
}
