import { useQuery } from '@tanstack/react-query';
import pLimit from 'p-limit';

import { refresh } from '@/shared/api';
import { files } from '@/shared/device';

import type { InboxEntry } from '../model/types';

const INBOX = 'inbox';

const folderOf = (key: string): string => `${INBOX}/${key}`;
/** Written after the files and removed before them, so an entry is whole or absent. */
const recordOf = (key: string): string => `${folderOf(key)}/entry.json`;

/** So that a listing never meets an entry that is half written, other than one left by an earlier run. */
const oneAtATime = pLimit(1);

export function pathsOfEntry({ key, fileCount }: InboxEntry): string[] {
    return Array.from({ length: fileCount }, (_, index) => `${folderOf(key)}/${index}`);
}

async function writeRecord(entry: InboxEntry): Promise<void> {
    await files.write(recordOf(entry.key), new TextEncoder().encode(JSON.stringify(entry)));
    refresh(INBOX);
}

const hasRecord = async (key: string): Promise<boolean> => !!(await files.size(recordOf(key)));

/** `fill` writes the entry's files. An entry that is already there is left as it is. */
export function addEntry(details: Omit<InboxEntry, 'tries'>, fill: (path: string, index: number) => Promise<void>): Promise<void> {
    const entry = { ...details, tries: 0 };
    return oneAtATime(async () => {
        if (await hasRecord(entry.key)) return;
        for (const [index, path] of pathsOfEntry(entry).entries()) await fill(path, index);
        await writeRecord(entry);
    });
}

export function saveEntry(entry: InboxEntry): Promise<void> {
    return oneAtATime(() => writeRecord(entry));
}

export function removeEntry({ key }: InboxEntry): Promise<void> {
    return oneAtATime(async () => {
        await files.remove(recordOf(key));
        await files.remove(folderOf(key));
        refresh(INBOX);
    });
}

/** Oldest first. It removes the files of entries that were never completed. */
export function listEntries(): Promise<InboxEntry[]> {
    return oneAtATime(async () => {
        const entries: InboxEntry[] = [];
        for (const key of (await files.list(INBOX)).sort()) {
            if (await hasRecord(key)) entries.push(JSON.parse(new TextDecoder().decode(await files.read(recordOf(key)))));
            else await files.remove(folderOf(key));
        }
        return entries.sort((a, b) => a.sentAt - b.sentAt);
    });
}

export function useKeptCaptures(): InboxEntry[] {
    return useQuery({ queryKey: [INBOX], queryFn: async () => (await listEntries()).filter(entry => entry.waitsFor) }).data ?? [];
}
