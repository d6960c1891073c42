import { type ReactElement, useRef, useState } from 'react';
import { FlatList, View } from 'react-native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { describeFault } from '@/shared/i18n';
import { ActionButton, AppText, Notice, Screen } from '@/shared/ui';

import type { GlossaryEntry } from '@/entities/glossary';

import { CONFIRM, type ReviewValues, SKIP, useReview } from '../model/review';
import { ReviewRow } from './ReviewRow';

interface GlossaryReviewProps {
    documentId: string;
    /** The chapter that waits. */
    label: string;
    entries: GlossaryEntry[];
    onReviewed: () => Promise<void>;
}

export function GlossaryReview({ documentId, label, entries: current, onReviewed }: GlossaryReviewProps): ReactElement {
    const { t } = useTranslation('glossary');
    const [entries] = useState(current);
    const { form, finish } = useReview(documentId, entries);
    const list = useRef<FlatList>(null);
    const saving = useMutation({ mutationFn: ([values, decide]: [ReviewValues, typeof CONFIRM]) => finish(values, decide).then(onReviewed) });
    const confirm = form.handleSubmit(
        values => saving.mutate([values, CONFIRM]),
        errors =>
            list.current?.scrollToIndex({
                index: Math.max(
                    0,
                    entries.findIndex((_, at) => errors.rows?.[at]),
                ),
            }),
    );

    const footer = (
        <>
            {saving.error && <Notice failure message={describeFault(saving.error)} />}
            <View className="flex-row flex-wrap gap-3">
                <ActionButton label={t('review.skip')} kind="outline" disabled={saving.isPending} onPress={() => saving.mutate([form.getValues(), SKIP])} />
                <ActionButton label={t('review.confirm')} fill busy={saving.isPending} onPress={() => void confirm()} />
            </View>
        </>
    );
    return (
        <Screen list label={label} title={t('review.title', { count: entries.length })} footer={footer}>
            <FlatList
                ref={list}
                data={entries}
                keyExtractor={entry => String(entry.id)}
                renderItem={({ item, index }) => <ReviewRow entry={item} index={index} control={form.control} />}
                ListHeaderComponent={
                    <AppText variant="small" colour="ink-soft">
                        {t('review.hint')}
                    </AppText>
                }
                onScrollToIndexFailed={({ index, averageItemLength }) => list.current?.scrollToOffset({ offset: index * averageItemLength })}
                keyboardShouldPersistTaps="handled"
                contentContainerClassName="gap-3 px-4 pb-4"
            />
        </Screen>
    );
}
