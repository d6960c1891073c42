import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { LIBRARY_FOLDER } from '../folders';
import type { AppFiles } from '../types';
import { createPhoneFileStore } from './file-store';

const JPEG_QUALITY = 0.92;
const HEIF_HEADER = /^....ftyp(hei[cxms]|hev[cx]|m[is]f1|avif)/s;
const HEIF_HEADER_BYTES = 12;

const { file, writeWhole, ...store } = createPhoneFileStore(LIBRARY_FOLDER);

/** By its bytes, since pickers and share sheets misname it. */
async function isHeif(path: string): Promise<boolean> {
    const header = await (await store.source(path)).read(0, HEIF_HEADER_BYTES);
    return HEIF_HEADER.test(String.fromCharCode(...header));
}

/** If the system cannot decode it, it stays as it is, and opening it says why. */
async function convertToJpeg(path: string): Promise<void> {
    const context = ImageManipulator.manipulate(file(path).uri);
    const image = await context.renderAsync().catch(() => null);
    try {
        if (!image) return;
        const jpeg = new File((await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri);
        await writeWhole(path, jpeg.size, draft => jpeg.move(draft));
    } finally {
        image?.release();
        context.release();
    }
}

export const phoneFiles: AppFiles = {
    ...store,
    uri: async path => file(path).uri,
    async copyIn(uri, path) {
        const original = new File(uri);
        await writeWhole(path, original.size, draft => original.copy(draft));
        if (await isHeif(path)) await convertToJpeg(path);
    },
};

/** Pickers leave copies in the cache folder, which would outlive a deleted document. */
export function removePickerCopies(): void {
    for (const entry of Paths.cache.list()) if (/^(DocumentPicker|ImagePicker|ImageManipulator)$/.test(entry.name)) entry.delete();
}
