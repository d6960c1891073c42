import { useEffect, useRef } from 'react';
import { skipRow } from '@facing/contract/names';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { toastFault } from '@/shared/ui';

import { changeGlossary, type GlossaryEntry, loadGlossary } from '@/entities/glossary';

import { type Choice, choiceOf, choiceSchema, withChoice } from './choice';

const rowSchema = z.discriminatedUnion('dismissed', [
    z.object({ dismissed: z.literal(false), choice: choiceSchema }),
    z.object({ dismissed: z.literal(true), choice: z.custom<Choice>() }),
]);
const reviewSchema = z.object({ rows: z.array(rowSchema) });

export type ReviewValues = z.infer<typeof reviewSchema>;

type Decide = (entry: GlossaryEntry, choice: Choice) => GlossaryEntry;

export const CONFIRM: Decide = (entry, choice) => ({ ...withChoice(entry, choice), reviewed: true });
export const SKIP: Decide = skipRow;

async function saveReview(documentId: string, shown: GlossaryEntry[], { rows }: ReviewValues, decide: Decide): Promise<void> {
    const stored = new Map((await loadGlossary(documentId)).entries.map(entry => [entry.id, entry]));
    const decided = shown.flatMap(({ id }, at) => (stored.has(id) ? [{ entry: stored.get(id)!, ...rows[at] }] : []));
    await changeGlossary(documentId, {
        save: decided.filter(row => !row.dismissed).map(row => decide(row.entry, row.choice)),
        dismiss: decided.filter(row => row.dismissed).map(row => row.entry),
    });
}

export interface Review {
    form: UseFormReturn<ReviewValues>;
    finish(values: ReviewValues, decide: Decide): Promise<void>;
}

/** `entries` must not change. Leaving without finishing keeps what was entered as a draft for the next visit. */
export function useReview(documentId: string, entries: GlossaryEntry[]): Review {
    const form = useForm<ReviewValues>({
        resolver: zodResolver(reviewSchema),
        defaultValues: { rows: entries.map(entry => ({ dismissed: false, choice: choiceOf(entry) })) },
    });
    const finished = useRef(false);
    useEffect(
        () => () => {
            if (!finished.current) saveReview(documentId, entries, form.getValues(), withChoice).catch(toastFault);
        },
        [documentId, entries, form],
    );
    async function finish(values: ReviewValues, decide: Decide): Promise<void> {
        await saveReview(documentId, entries, values, decide);
        finished.current = true;
    }
    return { form, finish };
}
