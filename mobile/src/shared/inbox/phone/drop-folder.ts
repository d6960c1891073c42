import { type Directory, File } from 'expo-file-system';

import type { Delivery, DeliveryKind } from '../types';

export const DROP_FOLDER = 'inbox';

/** The writer gives a file this name once it is whole. */
const FINISHED = /^((\d{13})-[\da-fA-F-]{36})\.(screen|capture)$/;
const ABANDONED_MS = 24 * 3_600_000;

export function filesIn(folder: Directory): File[] {
    return folder.exists ? folder.list().filter(entry => entry instanceof File) : [];
}

/** What the shortcut or the Safari extension has written. It also clears away what they never finished. */
export function droppedIn(folder: Directory): Delivery[] {
    return filesIn(folder).flatMap(file => {
        const [, key, sentAt, kind] = FINISHED.exec(file.name) ?? [];
        if (key) return { key, sentAt: Number(sentAt), kind: kind as DeliveryKind, files: [{ uri: file.uri }], discard: () => file.delete() };
        if (Date.now() - (file.modificationTime ?? Infinity) > ABANDONED_MS) file.delete();
        return [];
    });
}
