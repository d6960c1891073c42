// Plays the other apps and our own Swift and Kotlin: it leaves things where their sources put them, in jest-expo's in-memory files.
import { randomUUID } from 'node:crypto';

import { Platform } from 'react-native';
import { Directory, File, Paths } from 'expo-file-system';

export const APP_ID = 'app.facingpage.translator';
export const GROUP = 'file:///mock/group/';
const isIos = Platform.OS === 'ios';

const mockNative = { stored: null as string | null, shares: [] as unknown[] };
jest.mock('expo-share-intent', () => ({
    getShareExtensionKey: () => 'facingpageShareKey',
    ShareIntentModule: {
        takeShares: async () => mockNative.shares.splice(0),
        readShare: async () => mockNative.stored,
        clearShareIntent: () => void (mockNative.stored = null),
    },
}));
jest.requireMock('expo-application').applicationId = APP_ID;
Object.defineProperty(Paths, 'appleSharedContainers', { get: () => (isIos ? { [`group.${APP_ID}`]: new Directory(GROUP) } : {}) });

export function put(uri: string, content: string | Uint8Array) {
    const file = new File(uri);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    return file;
}

export function drop(ending: 'screen' | 'capture' | 'part', content: string | Uint8Array, sentAt = Date.now()) {
    return put(`${ending === 'capture' && isIos ? GROUP : Paths.cache.uri}inbox/${sentAt}-${randomUUID().toUpperCase()}.${ending}`, content);
}

export function shareAddresses(files: { uri: string; name: string }[]) {
    if (isIos) mockNative.stored = JSON.stringify(files.map(({ uri, name }) => ({ path: uri, fileName: name, mimeType: 'application/octet-stream' })));
    else mockNative.shares.push({ files, text: null });
}

export function shareFiles(files: [name: string, content: string | Uint8Array][]) {
    const addressOf = name => (isIos ? `${GROUP}${randomUUID().toUpperCase()}.${name.split('.').pop()}` : `content://com.example.files/${randomUUID()}`);
    shareAddresses(files.map(([name, content]) => ({ name, uri: put(addressOf(name), content).uri })));
}

export function shareText(text: string) {
    if (isIos) mockNative.stored = JSON.stringify([text]);
    else mockNative.shares.push({ files: [], text });
}

/** Gives the link that the system opens the app with. */
export function openWith(name: string, content: string | Uint8Array) {
    if (isIos) return put(`${Paths.document.uri}Inbox/${name}`, content).uri;
    shareFiles([[name, content]]);
    return 'content://com.example.files/1';
}

export function temporaryCopies() {
    const folders = [GROUP, `${GROUP}inbox`, `${Paths.cache.uri}inbox`, `${Paths.document.uri}Inbox`].map(uri => new Directory(uri));
    return folders.flatMap(folder => (folder.exists ? folder.list().filter(entry => entry instanceof File) : [])).map(file => file.uri);
}
