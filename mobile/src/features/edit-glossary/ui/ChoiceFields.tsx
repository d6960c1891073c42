import { View } from 'react-native';
import { GENDERS } from '@facing/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillGroup, TextField } from '@/shared/ui';

import type { Choice } from '../model/choice';

const SPELLINGS: Choice['spelling'][] = ['keep', 'custom'];

interface ChoiceFieldsProps {
    name: string;
    /** An ordinary word, such as "the General", which is translated unless it gets a spelling. */
    isRole: boolean;
    choice: Choice;
    spellingError?: string;
    onChange: (choice: Choice) => void;
}

export function ChoiceFields({ name, isRole, choice, spellingError, onChange }: ChoiceFieldsProps): ReactElement {
    const { t } = useTranslation('glossary');
    return (
        <View className="gap-2">
            <PillGroup
                label={t('genderOf', { name })}
                hideLabel
                stretch
                value={choice.gender}
                onChange={gender => onChange({ ...choice, gender })}
                pills={GENDERS.map(value => ({ value, label: t(`gender.${value}`) }))}
            />
            <PillGroup
                label={t('spellingOf', { name })}
                hideLabel
                stretch
                value={choice.spelling}
                onChange={spelling => onChange({ ...choice, spelling })}
                pills={SPELLINGS.map(value => ({ value, label: t(isRole && value === 'keep' ? 'spelling.translate' : `spelling.${value}`) }))}
            />
            {choice.spelling === 'custom' && (
                <TextField
                    label={t('writeAs', { name })}
                    hideLabel
                    value={choice.customSpelling}
                    onChangeText={customSpelling => onChange({ ...choice, customSpelling })}
                    error={spellingError}
                    autoCapitalize="words"
                    autoCorrect={false}
                />
            )}
        </View>
    );
}
