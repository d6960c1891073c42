import { Fault } from '@facing/contract';

import type { Archive } from '../archive';
import { corrupt } from '../bytes';
import type { Book } from '../flowing';
import { localName } from '../xml';
import { scanDocx } from './docx';
import { OfficePackage, related, type Scanned } from './package';
import { scanPptx } from './pptx';

export { CONTENT_TYPES_PATH } from './package';

export async function readOffice(archive: Archive): Promise<Book> {
    const office = new OfficePackage(archive);
    const { kind, chapters } = await scan(office);
    const [thumbnail] = related({ relations: await office.relationsOf('') }, 'thumbnail');
    return {
        kind,
        chapters,
        title: await office.title(),
        // Office files state the language of the author's keyboard, which often is not the text's.
        languageTag: null,
        passages: office.scanner.slots.map(slot => slot.passage),
        coverKey: thumbnail && /\.(?:jpe?g|png)$/i.test(thumbnail.name) ? thumbnail.name : undefined,
        resource: archive.readIfPresent,
        rewrite: rewriterOf(archive),
    };
}

/** Reads the file afresh each time, so that no tree is held between exports. */
function rewriterOf(archive: Archive): Book['rewrite'] {
    return async rewriting => {
        const office = new OfficePackage(archive);
        return office.rewrite(rewriting, await scan(office));
    };
}

async function scan(office: OfficePackage): Promise<Scanned> {
    const [entry] = related({ relations: await office.relationsOf('') }, 'officeDocument');
    if (!entry) throw corrupt("The file's main part is missing.");
    const main = await office.part(entry);
    if (localName(main.root) === 'document') return scanDocx(office, main);
    if (localName(main.root) === 'presentation') return scanPptx(office, main);
    throw new Fault('FILE_UNSUPPORTED', 'Of Office files, only documents and presentations are supported.');
}
