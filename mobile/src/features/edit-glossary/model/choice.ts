import { GENDERS, REQUEST_LIMITS } from '@facing/contract';
import type { GlossaryRow } from '@facing/contract/names';
import { z } from 'zod';

import { i18n } from '@/shared/i18n';

export const nameText = z
    .string()
    .trim()
    .max(REQUEST_LIMITS.nameLength, { error: () => i18n.t('glossary:tooLong', { limit: REQUEST_LIMITS.nameLength }) });

/** What the user decides about one name, in the review and in the glossary. */
export const choiceSchema = z
    .object({ gender: z.enum(GENDERS), spelling: z.enum(['keep', 'custom']), customSpelling: nameText })
    .refine(choice => choice.spelling === 'keep' || choice.customSpelling !== '', { path: ['customSpelling'], error: () => i18n.t('glossary:spellingNeeded') });

export type Choice = z.infer<typeof choiceSchema>;

export function choiceOf({ gender, spelling, customSpelling, suggestedSpelling, original }: GlossaryRow): Choice {
    return { gender, spelling, customSpelling: customSpelling ?? suggestedSpelling ?? original };
}

/** A gender that the user changed is theirs for good. One left as unknown may still be settled by a later chapter. */
export function withChoice<Row extends GlossaryRow>(row: Row, { gender, spelling, customSpelling }: Choice): Row {
    return { ...row, gender, genderChosen: row.genderChosen || gender !== row.gender, spelling, customSpelling: spelling === 'custom' ? customSpelling : null };
}
