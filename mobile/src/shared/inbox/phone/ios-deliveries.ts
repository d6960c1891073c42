import { applicationId } from 'expo-application';
import { Directory, type File, Paths } from 'expo-file-system';
import { getShareExtensionKey } from 'expo-share-intent';
import fnv1a from '@sindresorhus/fnv1a';
import BlobUtil from 'react-native-blob-util';
import { z } from 'zod';

import { plainPath } from '../../device/phone/file-store';
import type { Delivery } from '../types';
import { DROP_FOLDER, droppedIn, filesIn } from './drop-folder';
import { shareModule } from './share-module';

/** Where iOS puts its copy of a file for "Open with". */
const OPENED_FOLDER = 'Inbox';
/** The share extension names its copies by a UUID, at the root of the app group, and never removes them. */
const COPY_NAME = /(?:^|\/)((?:screenshot_)?[\dA-F-]{36})\.[^/]*$/i;
const HASHED_CHARS = 1_000;

const storedShare = z.union([
    z.array(z.object({ path: z.string(), fileName: z.string(), mimeType: z.string() })).transform(files => ({ files })),
    z.array(z.string()).transform(texts => ({ text: texts.join('\n\n') })),
    z.array(z.object({ url: z.string() })).transform(([{ url }]) => ({ text: url })),
]);

const keyOf = (text: string): string => `${fnv1a(text.slice(0, HASHED_CHARS), { size: 64 }).toString(36)}-${text.length}`;
const copyIdOf = (path: string): string | undefined => COPY_NAME.exec(path)?.[1];

function openedWithApp(file: File): Delivery {
    const key = keyOf(`${file.name} ${file.size} ${file.modificationTime}`);
    return { key, sentAt: Date.now(), kind: 'share', files: [{ uri: file.uri, name: file.name }], discard: () => file.delete() };
}

/** A listed path only picks among the extension's copies, and is never opened itself. */
function contentOf(json: string, copies: File[]): Partial<Delivery> {
    try {
        const share = storedShare.parse(JSON.parse(json));
        if ('text' in share) return share;
        const uris = new Map(copies.map(copy => [copyIdOf(copy.name), copy.uri]));
        const files = share.files.map(({ path, fileName, mimeType }) => ({ uri: uris.get(copyIdOf(path)) ?? '', name: fileName, mimeType }));
        return files.every(file => file.uri) ? { files } : { refusal: 'out-of-reach' };
    } catch {
        return { refusal: 'out-of-reach' };
    }
}

async function sharedInto(group: Directory): Promise<Delivery[]> {
    const json = await shareModule?.readShare(getShareExtensionKey());
    if (!json) return [];
    const copies = filesIn(group).filter(file => copyIdOf(file.name));
    function discard(): void {
        shareModule?.clearShareIntent(getShareExtensionKey());
        for (const copy of copies) copy.delete();
    }
    return [{ key: keyOf(json), sentAt: Date.now(), kind: 'share', files: [], discard, ...contentOf(json, copies) }];
}

export async function iosDeliveries(): Promise<Delivery[]> {
    const opened = filesIn(new Directory(Paths.document, OPENED_FOLDER)).map(openedWithApp);
    const group = Paths.appleSharedContainers[`group.${applicationId}`];
    if (!group) return opened;
    const captures = new Directory(group, DROP_FOLDER);
    if (captures.exists) await BlobUtil.ios.excludeFromBackupKey(plainPath(captures.uri));
    return [...droppedIn(captures), ...opened, ...(await sharedInto(group))];
}
