import { View } from 'react-native';
import { REQUEST_LIMITS } from '@facing/contract';
import { type GlossaryRow, termOf } from '@facing/contract/names';
import type { ReactElement } from 'react';
import { type Control, useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActionButton, FormField, Section, SquareButton, useCramped } from '@/shared/ui';

import { withChoice } from '../model/choice';
import type { EntryValues } from '../model/entry-form';

/** A character's other forms, each with a spelling of its own. */
export function AliasFields({ row, control }: { row: GlossaryRow; control: Control<EntryValues> }): ReactElement {
    const { t } = useTranslation('glossary');
    const { fields, append, remove } = useFieldArray({ control, name: 'forms' });
    const choice = useWatch({ control, name: 'choice' });
    const cramped = useCramped();
    const share = cramped ? 'flex-none' : 'flex-1';
    const derived = termOf({ ...withChoice(row, choice), aliasSpellings: [] }).aliasSpellings;
    return (
        <Section label={t('entry.forms')}>
            {fields.map(({ id, alias }, at) => (
                <View key={id} className="flex-row gap-2">
                    <View className={`flex-1 gap-2 ${cramped ? 'flex-col' : 'flex-row'}`}>
                        <View className={share}>
                            <FormField control={control} name={`forms.${at}.alias`} label={t('entry.form')} hideLabel autoCorrect={false} />
                        </View>
                        {choice.spelling === 'custom' && (
                            <View className={share}>
                                <FormField
                                    control={control}
                                    name={`forms.${at}.spelling`}
                                    label={t('writeAs', { name: alias || t('entry.form') })}
                                    placeholder={derived?.find(form => form.alias === alias)?.spelling ?? t('entry.automatic')}
                                    hideLabel
                                    autoCorrect={false}
                                />
                            </View>
                        )}
                    </View>
                    <SquareButton icon="close" label={t('entry.removeForm', { name: alias })} onPress={() => remove(at)} />
                </View>
            ))}
            {fields.length < REQUEST_LIMITS.aliases && (
                <ActionButton label={t('entry.addForm')} icon="add" kind="outline" small onPress={() => append({ alias: '', spelling: '' })} />
            )}
        </Section>
    );
}
