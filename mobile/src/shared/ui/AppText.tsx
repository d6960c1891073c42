import type { ReactElement } from 'react';
import type { TextProps } from 'react-native';
import { Text } from 'react-native-paper';

import { type ColourName, TYPE_SCALE, usePalette } from '../theme';
import { useTextGrowth } from './text-size';

interface AppTextProps extends TextProps {
    variant?: keyof typeof TYPE_SCALE;
    colour?: ColourName;
    centred?: boolean;
    /** Takes the room left in a row, and wraps there. */
    fill?: boolean;
}

export function AppText({ variant = 'body', colour = 'ink', centred, fill, style, children, ...rest }: AppTextProps): ReactElement {
    const palette = usePalette();
    const growth = useTextGrowth();
    return (
        <Text
            maxFontSizeMultiplier={variant === 'book' ? undefined : growth}
            {...rest}
            style={[TYPE_SCALE[variant], { color: palette[colour], minWidth: 0 }, centred && { textAlign: 'center' }, fill && { flex: 1 }, style]}
        >
            {children}
        </Text>
    );
}
