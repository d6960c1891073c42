import { Fault } from '@facing/contract';
import type { ByteSource } from '@facing/engine/ports';

import { checkSize, MEGABYTE } from '../bytes/source';
import { ByteReader, damaged } from './bytes';
import { inflateBzz } from './bzz';

const MAGIC = 'AT&T';
const CHUNK_HEADER_BYTES = 8;
const FORM_HEADER_BYTES = 12;
const MAX_CHUNK_BYTES = 64 * MEGABYTE;
const BUNDLED = 0x80;
const [HAS_NAME, HAS_TITLE, KIND_BITS, PAGE_KIND] = [0x80, 0x40, 0x3f, 1];

export interface Chunk {
    id: string;
    data: Uint8Array;
}

/** A page, or data that pages share. */
export interface Component {
    /** Its id first, then any other names that links may use. */
    names: string[];
    offset: number;
    isPage: boolean;
}

export interface Directory {
    components: Component[];
    /** The compressed NAVM chunk. */
    outline: Uint8Array | null;
}

export async function readDirectory(source: ByteSource): Promise<Directory> {
    const start = new ByteReader(await source.read(0, MAGIC.length + FORM_HEADER_BYTES));
    if (start.text(4) !== MAGIC || start.text(4) !== 'FORM') throw damaged('it does not start as one');
    if (start.uint(4) > source.size - MAGIC.length - CHUNK_HEADER_BYTES) throw damaged('it is cut short');
    const kind = start.text(4);
    if (kind === 'DJVU') return { components: [{ names: [], offset: MAGIC.length, isPage: true }], outline: null };
    if (kind !== 'DJVM') throw new Fault('FILE_UNSUPPORTED', 'This DjVu file holds no pages of its own.');

    const offset = MAGIC.length + FORM_HEADER_BYTES;
    const directory = await readChunk(source, offset, 'DIRM');
    if (!directory) throw damaged('it has no directory');
    const outline = await readChunk(source, offset + CHUNK_HEADER_BYTES + directory.length + (directory.length % 2), 'NAVM');
    return { components: componentsOf(directory), outline };
}

function componentsOf(directory: Uint8Array): Component[] {
    const plain = new ByteReader(directory);
    if (!(plain.uint(1) & BUNDLED)) throw new Fault('FILE_UNSUPPORTED', 'This DjVu file is only an index; its pages are in other files.');
    const offsets = Array.from({ length: plain.uint(2) }, () => plain.uint(4));
    const packed = new ByteReader(inflateBzz(plain.bytes()));
    // Sizes, which each component states again.
    packed.bytes(3 * offsets.length);
    return Array.from(packed.bytes(offsets.length), (flags, at) => ({
        names: Array.from({ length: 1 + (flags & HAS_NAME ? 1 : 0) + (flags & HAS_TITLE ? 1 : 0) }, () => packed.terminatedText()),
        offset: offsets[at],
        isPage: (flags & KIND_BITS) === PAGE_KIND,
    }));
}

/** Null when another kind of chunk stands there. */
async function readChunk(source: ByteSource, offset: number, id: string): Promise<Uint8Array | null> {
    if (offset + CHUNK_HEADER_BYTES > source.size) return null;
    const header = new ByteReader(await source.read(offset, CHUNK_HEADER_BYTES));
    if (header.text(4) !== id) return null;
    const length = header.uint(4);
    if (offset + CHUNK_HEADER_BYTES + length > source.size) throw damaged('it is cut short');
    checkSize('A page of the DjVu file', length, MAX_CHUNK_BYTES);
    return source.read(offset + CHUNK_HEADER_BYTES, length);
}

export async function readChunks(source: ByteSource, { offset }: Component): Promise<Chunk[]> {
    const form = await readChunk(source, offset, 'FORM');
    if (!form) throw damaged('a page is missing');
    const reader = new ByteReader(form.subarray(4));
    const chunks: Chunk[] = [];
    while (reader.remaining >= CHUNK_HEADER_BYTES) {
        const [id, length] = [reader.text(4), reader.uint(4)];
        chunks.push({ id, data: reader.bytes(length) });
        reader.bytes(Math.min(length % 2, reader.remaining));
    }
    return chunks;
}

/** A page's first chunk, without reading the rest. */
export async function readInfoChunk(source: ByteSource, { offset }: Component): Promise<Uint8Array> {
    const info = await readChunk(source, offset + FORM_HEADER_BYTES, 'INFO');
    if (!info) throw damaged('a page does not state its size');
    return info;
}

export function chunksNamed(chunks: Chunk[], id: string): Uint8Array[] {
    return chunks.filter(chunk => chunk.id === id).map(chunk => chunk.data);
}
