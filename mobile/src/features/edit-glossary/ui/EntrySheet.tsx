import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { isRole } from '@facing/contract/names';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { describeFault } from '@/shared/i18n';
import { ActionButton, ConfirmSheet, FormField, Notice, Sheet } from '@/shared/ui';

import type { LibraryDocument } from '@/entities/document';
import { changeGlossary, type GlossaryChange, type GlossaryEntry } from '@/entities/glossary';

import { mergeRows } from '../lib/merge';
import { blankRow, changeOf, entrySchemaAmong, type EntryValues, valuesOf } from '../model/entry-form';
import { AliasFields } from './AliasFields';
import { ChoiceFields } from './ChoiceFields';
import { MergeSheet } from './MergeSheet';
import { NameFacts } from './NameFacts';

interface EntrySheetProps {
    document: LibraryDocument;
    /** Null adds a name. */
    entry: GlossaryEntry | null;
    others: GlossaryEntry[];
    onClose: () => void;
}

export function EntrySheet({ document, entry, others, onClose }: EntrySheetProps): ReactElement {
    const { t } = useTranslation(['glossary', 'common']);
    const row = entry ?? blankRow(document);
    const form = useForm<EntryValues>({ resolver: zodResolver(entrySchemaAmong(others, row)), defaultValues: valuesOf(row) });
    const { errors, isDirty } = form.formState;
    const { field } = useController({ control: form.control, name: 'choice' });
    const [step, setStep] = useState<'merge' | 'remove' | 'discard' | null>(null);
    const saving = useMutation({
        mutationFn: (change: GlossaryChange) => changeGlossary(document.id, change),
        onSuccess: onClose,
        onError: () => setStep(null),
    });
    const save = form.handleSubmit(values => saving.mutate(changeOf(document, row, others, values)));
    const name = entry?.original ?? t('entry.thisName');
    const back = (): void => setStep(null);

    const footer = (
        <>
            {saving.error && <Notice failure message={describeFault(saving.error)} />}
            <ActionButton label={t('common:save')} busy={saving.isPending} onPress={() => void save()} />
        </>
    );
    return (
        <>
            <Sheet open title={entry?.original ?? t('add')} footer={footer} onClose={() => (isDirty ? setStep('discard') : onClose())}>
                {entry ? (
                    <NameFacts row={entry} />
                ) : (
                    <FormField control={form.control} name="original" label={t('entry.original')} autoCorrect={false} autoFocus />
                )}
                <ChoiceFields
                    name={name}
                    isRole={!!entry && isRole(entry)}
                    choice={field.value}
                    spellingError={errors.choice?.customSpelling?.message}
                    onChange={field.onChange}
                />
                <AliasFields row={row} control={form.control} />
                {entry && (
                    <View className="flex-row flex-wrap gap-2">
                        {others.length > 0 && (
                            <ActionButton label={t('entry.merge')} icon="git-merge-outline" kind="outline" small fill onPress={() => setStep('merge')} />
                        )}
                        <ActionButton label={t('entry.remove')} icon="trash-outline" kind="outline" small fill onPress={() => setStep('remove')} />
                    </View>
                )}
            </Sheet>
            {entry && step === 'merge' && (
                <MergeSheet name={name} others={others} onClose={back} onPick={kept => saving.mutate({ save: [mergeRows(kept, entry)], drop: [entry] })} />
            )}
            <ConfirmSheet
                open={step === 'remove'}
                destructive
                title={t('entry.removeTitle', { name })}
                message={t('entry.removeDetail')}
                confirmLabel={t('entry.remove')}
                onConfirm={() => saving.mutate({ dismiss: [row] })}
                onClose={back}
            />
            <ConfirmSheet
                open={step === 'discard'}
                destructive
                title={t('entry.discardTitle')}
                message={t('entry.discardDetail')}
                confirmLabel={t('entry.discard')}
                onConfirm={onClose}
                onClose={back}
            />
        </>
    );
}
