import { Fault } from '@facing/contract';
import type { ByteSource, Imaging } from '@facing/engine/ports';

import { openArchive } from '../archive';
import { CAPTURE_MANIFEST_NAME } from '../capture';
import { openCapture, openCbz } from '../comic';
import { flowingDocument } from '../flowing';
import { type DocumentHost, type DocumentInput, MAX_PAGES, type OpenDocument, tooManyPages } from '../model';
import { openPictures } from '../pictures';
import { readTxt } from '../txt';
import { sniff } from './sniff';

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
        case 'text':
            return flowingDocument(await readTxt(source));
    }
}

async function openZip(source: ByteSource, imaging: Imaging): Promise<OpenDocument> {
    const archive = await openArchive(source);
    const manifest = archive.find(CAPTURE_MANIFEST_NAME);
    return manifest ? openCapture(archive, manifest, imaging) : openCbz(archive, imaging);
}
