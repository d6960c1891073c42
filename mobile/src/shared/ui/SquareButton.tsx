import type { ReactElement } from 'react';
import { IconButton } from 'react-native-paper';

import { type ColourName, type IconName, METRICS, usePalette } from '../theme';

interface SquareButtonProps {
    icon: IconName;
    /** Read out by screen readers. */
    label: string;
    onPress: () => void;
    colour?: ColourName;
    borderless?: boolean;
    disabled?: boolean;
}

export function SquareButton({ icon, label, onPress, colour = 'ink', borderless, disabled }: SquareButtonProps): ReactElement {
    const palette = usePalette();
    return (
        <IconButton
            icon={icon}
            size={20}
            iconColor={palette[colour]}
            accessibilityLabel={label}
            disabled={disabled}
            onPress={() => onPress()}
            contentStyle={{ minWidth: METRICS.target, minHeight: METRICS.target }}
            style={{
                margin: 0,
                width: METRICS.target + 2,
                height: METRICS.target + 2,
                borderRadius: METRICS.corner,
                borderWidth: borderless ? 0 : 1,
                borderColor: palette.line,
            }}
        />
    );
}
