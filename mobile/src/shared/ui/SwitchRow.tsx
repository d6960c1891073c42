import { View } from 'react-native';
import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SwitchRowProps {
    title: string;
    detail: string;
    value: boolean;
    disabled?: boolean;
    onChange: (value: boolean) => void;
}

export function SwitchRow({ title, detail, value, disabled, onChange }: SwitchRowProps): ReactElement {
    return (
        <View className="gap-1">
            <Touchable
                role="switch"
                aria-label={title}
                aria-checked={value}
                disabled={disabled}
                onPress={() => onChange(!value)}
                className="flex-row items-center gap-3"
            >
                <AppText variant="strong" fill>
                    {title}
                </AppText>
                <View className={`w-12 rounded border p-0.5 ${value ? 'items-end border-lime bg-lime' : 'items-start border-ink-faint'}`}>
                    <View className={`h-5 w-5 ${value ? 'bg-on-lime' : 'bg-ink-faint'}`} />
                </View>
            </Touchable>
            <AppText variant="small" colour="ink-faint">
                {detail}
            </AppText>
        </View>
    );
}
