import { db } from '@/shared/db';
import { desk, files, type StoredFile } from '@/shared/device';
import { vault } from '@/shared/secrets';

import type { LibraryDocument } from '../model/types';
import { announceEverything } from './changes';

const DOCUMENTS_FOLDER = 'documents';

type Filed = Pick<LibraryDocument, 'id' | 'filePath' | 'fileNames'>;

const passwordKey = (id: string): string => `password.${id}`;

export const folderOf = (id: string): string => `${DOCUMENTS_FOLDER}/${id}`;

export function rememberPassword(id: string, password: string): Promise<void> {
    return vault.set(passwordKey(id), password);
}

/** What the desk opens a document by. */
export async function storedFileOf({ id, filePath, fileNames }: Filed): Promise<StoredFile> {
    return { folder: filePath, paths: fileNames.map(name => `${filePath}/${name}`), password: (await vault.get(passwordKey(id))) ?? undefined };
}

export async function discardFiles(document: Filed): Promise<void> {
    await desk.close(await storedFileOf(document));
    await vault.remove(passwordKey(document.id));
    await files.remove(document.filePath);
}

/** The rows go first: files without rows are swept at the next start, while rows without files would be a broken document. */
export async function eraseDocument(document: Filed): Promise<void> {
    await db.run('DELETE FROM documents WHERE id = ?', document.id);
    announceEverything(document.id);
    await discardFiles(document);
}

/** Removes what an import or a deletion left when the app was closed half-way. Run before any import. */
export async function sweepOrphanFiles(): Promise<void> {
    const folders = await files.list(DOCUMENTS_FOLDER);
    const orphans = await db.all<{ id: string }>('SELECT value AS id FROM json_each(?) WHERE value NOT IN (SELECT id FROM documents)', JSON.stringify(folders));
    for (const { id } of orphans) await discardFiles({ id, filePath: folderOf(id), fileNames: [] });
}
