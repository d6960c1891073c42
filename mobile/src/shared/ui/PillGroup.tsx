import { View } from 'react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';
import { Glyph } from './Glyph';
import { Touchable } from './Touchable';

export interface Pill<Value> {
    value: Value;
    label: string;
    /** Shows a lock. It can still be pressed, so that the caller can open Plans. */
    locked?: boolean;
}

interface PillGroupProps<Value> {
    label: string;
    pills: Pill<Value>[];
    value: Value;
    onChange: (value: Value) => void;
    hideLabel?: boolean;
    /** The pills share the row's width. */
    stretch?: boolean;
}

export function PillGroup<Value>({ label, pills, value, onChange, hideLabel, stretch }: PillGroupProps<Value>): ReactElement {
    const { t } = useTranslation();
    return (
        <View className="gap-2">
            {!hideLabel && (
                <AppText variant="label" colour="ink-faint">
                    {label}
                </AppText>
            )}
            <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
                {pills.map(pill => {
                    const chosen = pill.value === value;
                    return (
                        <Touchable
                            key={String(pill.value)}
                            role="radio"
                            aria-checked={chosen}
                            aria-label={pill.locked ? t('locked', { label: pill.label }) : pill.label}
                            onPress={() => onChange(pill.value)}
                            className={`min-w-target max-w-full flex-row items-center justify-center gap-1 rounded border ${stretch ? 'grow px-2' : 'px-3'} ${chosen ? 'border-lime bg-lime' : 'border-line'}`}
                        >
                            {pill.locked && <Glyph name="lock-closed" size={14} colour={chosen ? 'on-lime' : 'ink-faint'} />}
                            <AppText variant="choice" colour={chosen ? 'on-lime' : 'ink-soft'} style={{ flexShrink: 1 }}>
                                {pill.label}
                            </AppText>
                        </Touchable>
                    );
                })}
            </View>
        </View>
    );
}
