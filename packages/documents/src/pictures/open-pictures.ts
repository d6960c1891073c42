import { measurePicture } from '@facing/engine/imaging';
import type { ByteSource, Imaging } from '@facing/engine/ports';

import { MEGABYTE, readWhole } from '../bytes';
import type { FixedDocument } from '../model';
import { pictureDocument } from './picture-document';

const MAX_PICTURE_BYTES = 128 * MEGABYTE;

export async function openPictures(sources: ByteSource[], imaging: Imaging): Promise<FixedDocument> {
    for (const source of sources) measurePicture(await readWhole(source, 'The picture', MAX_PICTURE_BYTES));
    const pages = sources.map(source => ({
        read: () => source.read(0, source.size),
        readStart: (length: number) => source.read(0, Math.min(length, source.size)),
    }));
    return pictureDocument(pages, { kind: 'image' }, imaging);
}
