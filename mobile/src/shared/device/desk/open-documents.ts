import type { OpenDocument } from '@facing/documents/model';

import type { StoredFile } from '../types';

const KEPT_OPEN = 3;

interface Entry {
    folder: string;
    document: Promise<OpenDocument>;
    users: Set<Promise<unknown>>;
}

export interface OpenDocuments {
    /** The document stays open until `work` ends. */
    use<Result>(file: StoredFile, work: (document: OpenDocument) => Promise<Result>): Promise<Result>;
    /** Waits for the work under way. */
    close(folder: string): Promise<void>;
}

/** Keeps the documents used last open. */
export function keepOpen(open: (file: StoredFile) => Promise<OpenDocument>): OpenDocuments {
    /** The least recently used comes first. */
    const entries = new Map<string, Entry>();

    async function drop(key: string, { document, users }: Entry): Promise<void> {
        entries.delete(key);
        await Promise.allSettled(users);
        await document.then(opened => opened.close()).catch(() => undefined);
    }

    function trim(): void {
        for (const [key, entry] of entries) if (entries.size > KEPT_OPEN && entry.users.size === 0) void drop(key, entry);
    }

    function take(file: StoredFile): Entry {
        const key = JSON.stringify([file.folder, file.paths, file.password ?? null]);
        let entry = entries.get(key);
        if (!entry) {
            const opening = (entry = { folder: file.folder, document: open(file), users: new Set() });
            opening.document.catch(() => entries.get(key) === opening && entries.delete(key));
        }
        entries.delete(key);
        entries.set(key, entry);
        return entry;
    }

    return {
        use(file, work) {
            const { document, users } = take(file);
            const result = document.then(work).finally(() => {
                users.delete(result);
                trim();
            });
            users.add(result);
            return result;
        },
        async close(folder) {
            await Promise.all([...entries].filter(([, entry]) => entry.folder === folder).map(([key, entry]) => drop(key, entry)));
        },
    };
}
