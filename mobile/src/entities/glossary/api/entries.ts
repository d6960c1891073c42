import { formsOf, type GlossaryRow } from '@facing/contract/names';
import { useQuery } from '@tanstack/react-query';

import { refresh } from '@/shared/api';
import { db, insertRows, transaction } from '@/shared/db';

import type { Glossary, GlossaryEntry } from '../model/types';

type EntryRow = Pick<GlossaryEntry, 'id' | 'documentId' | 'original' | 'gender' | 'spelling' | 'customSpelling' | 'firstChapter'> & {
    reviewed: number;
    dismissed: number;
    extras: string;
};

const keyOf = (documentId: string): string[] => ['glossary', documentId];

function toEntry({ extras, dismissed, ...row }: EntryRow): GlossaryEntry {
    return { ...JSON.parse(extras), ...row, reviewed: !!row.reviewed };
}

function toRow(documentId: string, entry: GlossaryRow & Partial<GlossaryEntry>, dismissed: boolean): Record<string, unknown> {
    const { id = null, documentId: _documentId, original, gender, spelling, customSpelling, firstChapter, reviewed, ...extras } = entry;
    return { id, documentId, original, gender, spelling, customSpelling, firstChapter, reviewed, dismissed, extras };
}

export async function loadGlossary(documentId: string): Promise<Glossary> {
    const rows = await db.all<EntryRow>(`SELECT * FROM glossary_entries WHERE documentId = ? ORDER BY extras ->> 'count' DESC, id`, documentId);
    const entries = rows.filter(row => !row.dismissed).map(toEntry);
    const inUse = new Set(entries.flatMap(formsOf));
    return { entries, dismissed: rows.flatMap(row => (row.dismissed ? formsOf(toEntry(row)) : [])).filter(form => !inUse.has(form)) };
}

export interface GlossaryChange {
    /** New rows, and entries that replace the stored ones. */
    save?: GlossaryRow[];
    /** Never proposed again. */
    dismiss?: GlossaryRow[];
    /** Gone without a trace, as after a merge. */
    drop?: GlossaryEntry[];
}

export async function changeGlossary(documentId: string, { save = [], dismiss = [], drop = [] }: GlossaryChange): Promise<void> {
    const rows = [...dismiss.map(entry => toRow(documentId, entry, true)), ...save.map(entry => toRow(documentId, entry, false))];
    await transaction(async sql => {
        await sql.run('DELETE FROM glossary_entries WHERE id IN (SELECT value FROM json_each(?))', JSON.stringify(drop.map(entry => entry.id)));
        await insertRows(sql, 'glossary_entries', rows, 'REPLACE');
    });
    refresh(...keyOf(documentId));
}

export function useGlossary(documentId: string): Glossary | undefined {
    // Forms start from this, so it never comes from an earlier screen's cache.
    return useQuery({ queryKey: keyOf(documentId), queryFn: () => loadGlossary(documentId), gcTime: 0 }).data;
}
