import { View } from 'react-native';
import type { ReactElement } from 'react';

import type { IconName } from '../theme';
import { AppText } from './AppText';
import { Glyph } from './Glyph';
import { Touchable } from './Touchable';

interface LinkRowProps {
    title: string;
    detail?: string;
    icon?: IconName;
    trailingIcon?: IconName | null;
    chosen?: boolean;
    disabled?: boolean;
    onPress: () => void;
}

export function LinkRow({ title, detail, icon, trailingIcon = 'chevron-forward', chosen, disabled, onPress }: LinkRowProps): ReactElement {
    const trailing = chosen ? 'checkmark' : trailingIcon;
    return (
        <Touchable
            onPress={onPress}
            disabled={disabled}
            className={`flex-row items-center gap-3 rounded border bg-surface p-3 ${chosen ? 'border-lime-ink' : 'border-line'}`}
        >
            {icon && <Glyph name={icon} size={24} colour="lime-ink" />}
            <View className="flex-1">
                <AppText variant="strong">{title}</AppText>
                {!!detail && (
                    <AppText variant="small" colour="ink-faint">
                        {detail}
                    </AppText>
                )}
            </View>
            {trailing && <Glyph name={trailing} colour={chosen ? 'lime-ink' : 'ink-faint'} />}
        </Touchable>
    );
}
