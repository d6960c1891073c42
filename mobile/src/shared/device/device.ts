import { AppState } from 'react-native';
import { fetch } from 'expo/fetch';
import { Asset } from 'expo-asset';
import { totalMemory } from 'expo-device';
import { File } from 'expo-file-system';
import { createLocalEngine } from '@facing/engine';
import type { PackShelf } from '@facing/engine/packs';
import type { Fonts } from '@facing/engine/typesetting';

import { config } from '../config';
import { createPagedOpeners } from '../page-renderer/paged-openers';
import { createDesk } from './desk/create-desk';
import { createDevicePacks } from './device-packs';
import { PACKS_FOLDER } from './folders';
import { FONT_ASSETS } from './font-assets';
import { phoneFiles, removePickerCopies } from './phone/app-files';
import { keepOutOfBackups } from './phone/backups';
import { createPhoneFileStore } from './phone/file-store';
import { phoneImaging as imaging } from './phone/imaging';
import { phoneTextRuntime } from './phone/text-runtime';
import { phoneVisionRuntime } from './phone/vision-runtime';
import { releasedWhenIdle } from './released-when-idle';
import type { AppFiles, DeviceEngine, DocumentDesk } from './types';

const packFiles = createPhoneFileStore(PACKS_FOLDER);
const packStore = createDevicePacks({ files: packFiles, fetch, mirror: config.modelMirror, memoryBytes: totalMemory ?? undefined });
const localEngine = releasedWhenIdle(createLocalEngine({ files: packFiles, packs: packStore, vision: phoneVisionRuntime, text: phoneTextRuntime }));

const fonts: Fonts = {
    async read(face) {
        // "Downloading" a bundled asset copies it out of the app, so that it can be read as a file.
        const asset = await Asset.fromModule(FONT_ASSETS[face]).downloadAsync();
        return new File(asset.localUri!).bytes();
    },
};

export const files: AppFiles = phoneFiles;
export const packs: PackShelf = packStore;
export const engine: DeviceEngine = localEngine;
export const desk: DocumentDesk = createDesk({ files, imaging, fonts, recognize: localEngine.recognize, ...createPagedOpeners({ imaging }) });

/** Call it once, before anything else here. */
export async function prepareDevice(): Promise<void> {
    await keepOutOfBackups();
    removePickerCopies();
    // Android sends no memory warning, and both systems end the largest background apps first.
    AppState.addEventListener('memoryWarning', () => void engine.release());
    AppState.addEventListener('change', state => state === 'background' && void engine.release());
}
