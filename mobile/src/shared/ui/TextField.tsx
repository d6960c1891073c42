import { View } from 'react-native';
import type { ReactElement } from 'react';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { METRICS, TYPE_SCALE, usePalette } from '../theme';
import { AppText } from './AppText';

interface TextFieldProps extends Omit<TextInputProps, 'label' | 'error' | 'theme'> {
    label: string;
    hideLabel?: boolean;
    error?: string;
}

export function TextField({ label, hideLabel, error, style, ...rest }: TextFieldProps): ReactElement {
    const palette = usePalette();
    return (
        <View className="gap-2">
            {!hideLabel && (
                <AppText variant="label" colour="ink-faint">
                    {label}
                </AppText>
            )}
            <TextInput
                {...rest}
                mode="outlined"
                accessibilityLabel={label}
                error={!!error}
                placeholderTextColor={palette['ink-faint']}
                outlineStyle={{ borderRadius: METRICS.corner }}
                style={[{ backgroundColor: palette.well, fontSize: TYPE_SCALE.body.fontSize }, !rest.multiline && { height: METRICS.control - 4 }, style]}
            />
            {!!error && (
                <AppText variant="small" colour="coral" role="alert">
                    {error}
                </AppText>
            )}
        </View>
    );
}
