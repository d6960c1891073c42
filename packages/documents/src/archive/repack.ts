import JSZip from 'jszip';

import { MEGABYTE, readWhole } from '../bytes';
import type { Archive } from './archive';
import { damagedArchive } from './directory';
import { STORED } from './unpack';

const MAX_REWRITTEN_BYTES = 512 * MEGABYTE;
const EPUB_TYPE = 'application/epub+zip';

export type Parts = Map<string, string | Uint8Array>;

/** An EPUB must start with its media type, uncompressed. */
function emptyZip(epub: boolean): JSZip {
    return epub ? new JSZip().file('mimetype', EPUB_TYPE, { compression: 'STORE' }) : new JSZip();
}

/** Text is deflated; pictures, which come as bytes, are already compressed. */
function generate(zip: JSZip, parts: Parts): Promise<Uint8Array> {
    for (const [name, content] of parts) {
        const isText = typeof content === 'string';
        zip.file(name, isText ? new TextEncoder().encode(content) : content, { createFolders: false, compression: isText ? 'DEFLATE' : 'STORE' });
    }
    return zip.generateAsync({ type: 'uint8array', compression: 'DEFLATE' });
}

export function pack(parts: Parts, { epub = false } = {}): Promise<Uint8Array> {
    return generate(emptyZip(epub), parts);
}

/** A copy with some parts replaced. The others are carried over without being unpacked. */
export async function repack(archive: Archive, parts: Parts, { epub = false } = {}): Promise<Uint8Array> {
    const bytes = await readWhole(archive.source, 'The file to export', MAX_REWRITTEN_BYTES);
    const zip = await emptyZip(epub)
        .loadAsync(bytes)
        .catch(() => Promise.reject(damagedArchive()));
    for (const [name, file] of Object.entries(zip.files)) {
        const entry = archive.find(name.replaceAll('\\', '/'));
        if (!entry || (entry.name !== name && parts.has(entry.name))) delete zip.files[name];
        else if (entry.method === STORED) file.options.compression = 'STORE';
    }
    if (epub) zip.file('mimetype', EPUB_TYPE, { compression: 'STORE' });
    return generate(zip, parts);
}
