import { isFault } from '@facing/contract';
import { openDocument, readPage } from '@facing/documents';
import { exportDocument } from '@facing/documents/export';
import type { DocumentHost, FixedDocument, OpenDocument } from '@facing/documents/model';
import type { LocalEngine } from '@facing/engine';
import type { FileStore } from '@facing/engine/ports';
import type { Fonts } from '@facing/engine/typesetting';
import fnv1a from '@sindresorhus/fnv1a';

import type { DocumentDesk, StoredFile } from '../types';
import { newestFirst } from './newest-first';
import { keepOpen } from './open-documents';
import { createPageViews, findView } from './page-views';
import { encodeThumbnail, withPicture } from './pictures';

export interface DeskHost extends DocumentHost {
    files: FileStore;
    fonts: Fonts;
    recognize: LocalEngine['recognize'];
}

function fixed(document: OpenDocument): FixedDocument {
    if (document.layout !== 'fixed') throw new Error('A book has no fixed pages.');
    return document;
}

/** A key comes from inside the book, so only its extension, which tells a viewer that it is an SVG, gets into the path. */
const figureName = (key: string): string => fnv1a(key, { size: 64 }).toString(36) + (/\.[a-z]{3,4}$/i.exec(key)?.[0] ?? '');

export function createDesk(host: DeskHost): DocumentDesk {
    const { files, imaging } = host;
    const documents = keepOpen(async ({ paths, password }) => openDocument({ sources: await Promise.all(paths.map(files.source)), password }, host));
    const views = createPageViews(files, imaging);
    // A decoded page is tens of megabytes, so they are drawn one at a time.
    const inTurn = newestFirst();

    async function cached(file: StoredFile, name: string, make: (document: OpenDocument) => Promise<Uint8Array | null>): Promise<string | null> {
        const path = `${file.folder}/${name}`;
        if ((await files.size(path)) !== null) return path;
        return documents.use(file, async document => {
            const bytes = await make(document);
            if (bytes) await files.write(path, bytes);
            return bytes && path;
        });
    }

    async function drawCover(document: OpenDocument): Promise<Uint8Array | null> {
        if (document.layout === 'fixed') return withPicture(document.picture(0), picture => encodeThumbnail(imaging, picture));
        const cover = await document.cover();
        try {
            return cover && (await withPicture(imaging.decode(cover), picture => encodeThumbnail(imaging, picture)));
        } catch (error) {
            // A book is readable without its cover.
            if (isFault(error)) return null;
            throw error;
        }
    }

    return {
        inspect: file => documents.use(file, async document => document.summary),
        pageSize: (file, index) => documents.use(file, document => fixed(document).pageSize(index)),
        readPage: (file, index, options) => documents.use(file, document => readPage(document, index, picture => host.recognize(picture, options))),
        viewPage: async (file, index) =>
            (await findView(files, file, index)) ??
            documents.use(file, document => inTurn(async () => (await findView(files, file, index)) ?? views.draw(file, index, fixed(document)))),
        figure: (file, key) => cached(file, `figures/${figureName(key)}`, async document => (document.layout === 'flowing' ? document.resource(key) : null)),
        thumbnail: file => cached(file, 'thumbnail.jpg', document => inTurn(() => drawCover(document))),
        writeCopy: (file, job, path) => documents.use(file, async document => files.write(path, await exportDocument(document, job, host))),
        close: file => documents.close(file.folder),
    };
}
