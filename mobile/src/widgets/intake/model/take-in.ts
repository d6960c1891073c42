import { isFault } from '@facing/contract';

import { files } from '@/shared/device';
import { i18n } from '@/shared/i18n';

import { findDocument } from '@/entities/document';
import { allows, currentTier, spendShortcutUse } from '@/entities/entitlement';
import { type InboxEntry, listEntries, pathsOfEntry, removeEntry, saveEntry } from '@/entities/inbox-entry';
import { type Imported, importInView, reportImportFailure, reportRefusal } from '@/features/import-document';

/** A file that ends the app's process must not do so at every start. */
const MOST_TRIES = 2;

/** Null when there is nothing to open. */
export type Outcome = Imported | 'limit' | null;

export async function nextEntry(): Promise<InboxEntry | undefined> {
    const unlocked = allows(currentTier(), 'capture');
    return (await listEntries()).find(({ waitsFor }) => waitsFor === null || (waitsFor === 'plan' && unlocked));
}

async function importEntry(entry: InboxEntry): Promise<Imported> {
    await saveEntry({ ...entry, tries: entry.tries + 1, waitsFor: null });
    const items = await Promise.all(pathsOfEntry(entry).map(async path => ({ uri: await files.uri(path) })));
    const request = { id: entry.documentId, title: entry.title, items };
    return entry.kind === 'screen' ? spendShortcutUse(() => importInView({ ...request, kind: 'screen' })) : importInView(request);
}

function report({ kind, title }: InboxEntry, error: unknown): void {
    if (kind === 'screen' && isFault(error, 'FILE_EMPTY', 'FILE_UNSUPPORTED')) reportRefusal(title, i18n.t('inbox:refused.no-screenshot'));
    else if (!isFault(error, 'SHORTCUT_LIMIT')) reportImportFailure(title, error);
}

/** A capture is kept unless the file itself is at fault. */
function settleFailed(entry: InboxEntry, error?: unknown): Promise<void> {
    // The import files a locked capture under its document's id, so any other entry is now a second copy.
    if (isFault(error, 'TIER_REQUIRED') && entry.key === entry.documentId) return saveEntry({ ...entry, waitsFor: 'plan' });
    const mayWorkLater = !isFault(error) || isFault(error, 'CANCELLED', 'NO_SPACE', 'UNEXPECTED');
    return entry.kind === 'capture' && mayWorkLater ? saveEntry({ ...entry, tries: 0, waitsFor: 'user' }) : removeEntry(entry);
}

/** Whatever happens, the entry is not the next one afterwards. */
export async function takeIn(entry: InboxEntry): Promise<Outcome> {
    let document: Imported | null = await findDocument(entry.documentId);
    if (!document && entry.tries >= MOST_TRIES) {
        reportRefusal(entry.title, i18n.t('inbox:refused.interrupted'));
        await settleFailed(entry);
        return null;
    }
    try {
        document ??= await importEntry(entry);
    } catch (error) {
        await settleFailed(entry, error);
        report(entry, error);
        return isFault(error, 'SHORTCUT_LIMIT') ? 'limit' : null;
    }
    await removeEntry(entry);
    return document;
}
