import { Platform } from 'react-native';
import { Directory, Paths } from 'expo-file-system';
import BlobUtil from 'react-native-blob-util';

import { LIBRARY_FOLDER, PACKS_FOLDER } from '../folders';
import { plainPath } from './file-store';

/** expo-sqlite's default. The database holds the recognized text. */
const DATABASE_FOLDER = 'SQLite';

/** iOS can lose the flag, so every launch sets it. Android's manifest turns backups off. */
export async function keepOutOfBackups(): Promise<void> {
    if (Platform.OS !== 'ios') return;
    for (const name of [LIBRARY_FOLDER, PACKS_FOLDER, DATABASE_FOLDER]) {
        const folder = new Directory(Paths.document, name);
        folder.create({ idempotent: true });
        await BlobUtil.ios.excludeFromBackupKey(plainPath(folder.uri));
    }
}
