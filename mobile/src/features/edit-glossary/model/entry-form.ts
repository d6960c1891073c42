import { REQUEST_LIMITS } from '@facing/contract';
import { formsOf, type GlossaryRow, newRow } from '@facing/contract/names';
import { z } from 'zod';

import { i18n } from '@/shared/i18n';

import type { LibraryDocument } from '@/entities/document';
import type { GlossaryChange } from '@/entities/glossary';

import { choiceOf, choiceSchema, nameText, withChoice } from './choice';

const entrySchema = z.object({
    original: nameText.min(1, { error: () => i18n.t('glossary:nameNeeded') }),
    choice: choiceSchema,
    /** An empty spelling leaves it to follow the main one. */
    forms: z.array(z.object({ alias: nameText, spelling: nameText })).max(REQUEST_LIMITS.aliases),
});

export type EntryValues = z.infer<typeof entrySchema>;

/** Each name belongs to one entry. A form that two entries already share, such as a surname, may stay. */
export function entrySchemaAmong(others: GlossaryRow[], row: GlossaryRow): z.ZodType<EntryValues, EntryValues> {
    const owners = new Map(others.flatMap(other => formsOf(other).map(form => [form, other.original])));
    for (const form of formsOf(row)) owners.delete(form);
    return entrySchema.superRefine(({ original, forms }, context) => {
        const names: [string, (string | number)[]][] = [
            [original, ['original']],
            ...forms.map(({ alias }, at): [string, (string | number)[]] => [alias, ['forms', at, 'alias']]),
        ];
        for (const [name, path] of names) {
            if (owners.has(name)) context.addIssue({ code: 'custom', path, message: i18n.t('glossary:taken', { name: owners.get(name) }) });
        }
    });
}

export function blankRow(document: LibraryDocument, original = ''): GlossaryRow {
    return newRow({ original }, { chapter: 0, dst: document.targetLang });
}

export function valuesOf(row: GlossaryRow): EntryValues {
    const forms = row.aliases.map(alias => ({ alias, spelling: row.aliasSpellings.find(chosen => chosen.alias === alias)?.spelling ?? '' }));
    return { original: row.original, choice: choiceOf(row), forms };
}

/** A form that the user took away is dismissed, or the next chapter would add it again. */
export function changeOf(document: LibraryDocument, row: GlossaryRow, others: GlossaryRow[], { original, choice, forms }: EntryValues): GlossaryChange {
    const kept = [...new Map(forms.filter(({ alias }) => alias && alias !== original).map(form => [form.alias, form])).values()];
    const saved = {
        ...withChoice(row, choice),
        original,
        aliases: kept.map(form => form.alias),
        aliasSpellings: kept.filter(form => form.spelling),
        reviewed: true,
    };
    const inUse = new Set([saved, ...others].flatMap(formsOf));
    return { save: [saved], dismiss: row.aliases.filter(alias => !inUse.has(alias)).map(alias => blankRow(document, alias)) };
}
