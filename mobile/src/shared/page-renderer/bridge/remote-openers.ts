import type { FixedDocument } from '@facing/documents/model';
import type { Imaging } from '@facing/engine/ports';
import { toByteArray } from 'base64-js';

import type { PagedOpeners } from '../types';
import type { Dispatcher } from './dispatcher';
import type { RemoteFile } from './protocol';

/** Documents whose pages are read and drawn in the web view. */
export function createRemoteOpeners(dispatcher: Dispatcher, imaging: Imaging): PagedOpeners {
    async function open(file: RemoteFile): Promise<FixedDocument> {
        const summary = await dispatcher.run('summary', file).catch(error => {
            dispatcher.forget(file);
            throw error;
        });
        return {
            layout: 'fixed',
            summary,
            pageSize: index => dispatcher.run('pageSize', file, index),
            text: index => dispatcher.run('text', file, index),
            picture: async index => imaging.decode(toByteArray(await dispatcher.run('picture', file, index))),
            close: async () => dispatcher.forget(file),
        };
    }

    return {
        openPdf: async (source, password) => ({ ...(await open(dispatcher.register(source, 'pdf', password))), original: { source, password } }),
        openDjvu: source => open(dispatcher.register(source, 'djvu')),
    };
}
