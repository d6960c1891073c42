import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { isRole } from '@facing/contract/names';
import { type Control, type FieldErrors, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActionButton, AppText, useCramped } from '@/shared/ui';

import type { GlossaryEntry } from '@/entities/glossary';

import type { ReviewValues } from '../model/review';
import { ChoiceFields } from './ChoiceFields';
import { NameFacts } from './NameFacts';

interface ReviewRowProps {
    entry: GlossaryEntry;
    index: number;
    control: Control<ReviewValues>;
}

export const ReviewRow = memo(function ReviewRow({ entry, index, control }: ReviewRowProps): ReactElement {
    const { t } = useTranslation('glossary');
    const { field, fieldState } = useController({ control, name: `rows.${index}` });
    const { dismissed, choice } = field.value;
    const errors = fieldState.error as FieldErrors<ReviewValues['rows'][number]> | undefined;
    const cramped = useCramped();
    const name = entry.original;
    return (
        <View role="group" aria-label={name} className="gap-3 rounded border border-line bg-surface p-3">
            <View className={`items-start gap-2 ${cramped ? 'flex-col' : 'flex-row'}`}>
                <View className="min-h-target shrink grow justify-center">
                    <AppText variant="heading" colour={dismissed ? 'ink-faint' : 'ink'} style={dismissed && { textDecorationLine: 'line-through' }}>
                        {name}
                    </AppText>
                    {entry.aliases.length > 0 && (
                        <AppText variant="small" colour="ink-soft">
                            {t('alsoCalled', { forms: entry.aliases.join(', ') })}
                        </AppText>
                    )}
                </View>
                <ActionButton
                    label={t(dismissed ? 'review.undo' : 'review.dismiss')}
                    kind="outline"
                    small
                    onPress={() => field.onChange({ choice, dismissed: !dismissed })}
                />
            </View>
            {!dismissed && (
                <>
                    <NameFacts row={entry} />
                    <ChoiceFields
                        name={name}
                        isRole={isRole(entry)}
                        choice={choice}
                        spellingError={errors?.choice?.customSpelling?.message}
                        onChange={next => field.onChange({ dismissed, choice: next })}
                    />
                </>
            )}
        </View>
    );
});
