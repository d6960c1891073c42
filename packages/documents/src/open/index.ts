import { Fault } from '@facing/contract';
import type { ByteSource, Imaging } from '@facing/engine/ports';

import { type Archive, type Entry, MAX_ENTRY_BYTES, openArchive } from '../archive';
import { byteString, corrupt, readWhole } from '../bytes';
import { CAPTURE_MANIFEST_NAME } from '../capture';
import { openCapture, openCbz, visibleEntries } from '../comic';
import { CONTAINER_PATH, openEpub } from '../epub';
import { readFb2 } from '../fb2';
import { flowingDocument } from '../flowing';
import { type DocumentHost, type DocumentInput, MAX_PAGES, type OpenDocument, tooManyPages } from '../model';
import { CONTENT_TYPES_PATH, readOffice } from '../office';
import { openPictures } from '../pictures';
import { readTxt } from '../txt';
import { HEAD_BYTES, sniff, startsLikeFb2 } from './sniff';

/** A zipped book may come with a cover and a note from its library. */
const MAX_FILES_WITH_FB2 = 3;

/** Opens a file of any supported kind, judged from its bytes, or several pictures as one document. */
export async function openDocument({ sources, password }: DocumentInput, host: DocumentHost): Promise<OpenDocument> {
    if (sources.length === 0) throw new Fault('FILE_EMPTY', 'No file was given.');
    if (sources.length > MAX_PAGES) throw tooManyPages();
    const [source, ...others] = sources;
    const container = await sniff(source);
    for (const other of others) {
        if (container !== 'picture' || (await sniff(other)) !== 'picture')
            throw new Fault('FILE_UNSUPPORTED', 'Only pictures can be joined into one document.');
    }
    switch (container) {
        case 'picture':
            return openPictures(sources, host.imaging);
        case 'pdf':
            return host.openPdf(source, password);
        case 'djvu':
            return host.openDjvu(source);
        case 'zip':
            return openZip(source, host.imaging);
        case 'fb2':
            return openFb2(() => readWhole(source, 'The book', MAX_ENTRY_BYTES));
        case 'text':
            return flowingDocument(await readTxt(source));
    }
}

async function openZip(source: ByteSource, imaging: Imaging): Promise<OpenDocument> {
    const archive = await openArchive(source);
    if (archive.find(CONTAINER_PATH)) return openEpub(archive, imaging);
    if (archive.find(CONTENT_TYPES_PATH)) return flowingDocument(await readOffice(archive));
    const manifest = archive.find(CAPTURE_MANIFEST_NAME);
    if (manifest) return openCapture(archive, manifest, imaging);
    const book = await findFb2(archive);
    if (book) return openFb2(() => archive.read(book));
    if (archive.find('mimetype')) throw await packageFault(archive);
    return openCbz(archive, imaging);
}

async function openFb2(read: () => Promise<Uint8Array>): Promise<OpenDocument> {
    return flowingDocument(readFb2(await read(), read));
}

async function findFb2(archive: Archive): Promise<Entry | undefined> {
    const entries = visibleEntries(archive);
    const books: Entry[] = [];
    for (const entry of entries.length <= MAX_FILES_WITH_FB2 ? entries : entries.filter(({ name }) => /\.fb2$/i.test(name)).slice(0, 2)) {
        if (startsLikeFb2(await archive.readStart(entry, HEAD_BYTES))) books.push(entry);
    }
    if (books.length > 1) throw new Fault('FILE_UNSUPPORTED', 'The archive holds several books. Unpack it and open one.');
    return books[0];
}

/** EPUB and OpenDocument files both name their type in this entry. */
async function packageFault(archive: Archive): Promise<Fault> {
    const type = byteString(await archive.readStart(archive.need('mimetype'), HEAD_BYTES));
    return type.includes('epub')
        ? corrupt("The book's list of contents is missing.")
        : new Fault('FILE_UNSUPPORTED', 'OpenDocument files and similar packages are not supported.');
}
