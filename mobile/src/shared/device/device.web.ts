import { Asset } from 'expo-asset';
import type { PackShelf } from '@facing/engine/packs';

import { findView } from './desk/page-views';
import { LIBRARY_FOLDER } from './folders';
import { FONT_ASSETS } from './font-assets';
import type { AppFiles, DeviceEngine, DocumentDesk } from './types';
import { createObjectUrls } from './web/object-urls';
import { keepAppOffline } from './web/offline';
import { fileAt, openOpfsFolder } from './web/opfs';
import { engineSettings } from './web/page-settings';
import { startWorker } from './web/start-worker';
import type { DeskWorker, EngineWorker, FontUrls } from './web/workers';

// Documents have a thread of their own, so that showing a page never waits for a model.
const deskWorker = startWorker<DeskWorker>('/workers/desk.js').remote;
const engineWorker = startWorker<EngineWorker>('/workers/engine.js').remote;
const keptOffline = keepAppOffline();

const library = openOpfsFolder(LIBRARY_FOLDER);
const urls = createObjectUrls(path => fileAt(library.locate(path)));

export const files: AppFiles = {
    ...library,
    sha256: deskWorker.sha256,
    append: async path => ({ write: chunk => deskWorker.appendBytes(path, chunk), close: async () => undefined }),
    uri: urls.get,
    copyIn: async (uri, path) => library.write(path, await (await fetch(uri)).blob()),
    async remove(path) {
        urls.forget(path);
        await library.remove(path);
    },
};

export const packs: PackShelf = {
    list: engineWorker.listPacks,
    remove: engineWorker.removePack,
    async download(code, options) {
        // Whoever has a pack expects to work offline, and to keep it when the disk fills up.
        void navigator.storage.persist();
        await Promise.all([engineWorker.downloadPack(code, options), keptOffline]);
    },
};

export const engine: DeviceEngine = engineWorker;

/** A page that was drawn before does not wait for the worker, which may be loading or writing an export. */
const viewPage: DocumentDesk['viewPage'] = async (file, index) => (await findView(library, file, index)) ?? deskWorker.viewPage(file, index);

export const desk: DocumentDesk = Object.create(deskWorker, { viewPage: { value: viewPage } });

/** Call it once, before anything else here. */
export async function prepareDevice(): Promise<void> {
    const fontUrls = Object.fromEntries(Object.entries(FONT_ASSETS).map(([face, asset]) => [face, Asset.fromModule(asset).uri])) as FontUrls;
    const { port1, port2 } = new MessageChannel();
    // The workers answer in order, so the first screen need not wait for them to load.
    void engineWorker.start(port1, engineSettings());
    void deskWorker.start(port2, fontUrls);
}
