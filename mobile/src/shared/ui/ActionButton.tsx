import { View } from 'react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, TouchableRipple } from 'react-native-paper';

import { type ColourName, type IconName, METRICS, TYPE_SCALE, usePalette } from '../theme';
import { AppText } from './AppText';
import { Glyph } from './Glyph';

const KINDS = {
    main: { fill: 'lime', border: 'lime', text: 'on-lime' },
    outline: { border: 'line', text: 'ink' },
    quiet: { text: 'lime-ink' },
    danger: { fill: 'coral', border: 'coral', text: 'on-coral' },
    disabled: { border: 'line', text: 'ink-faint' },
} as const;

const ICON_SIZE = 18;
const SMALL_LABEL = { fontSize: TYPE_SCALE.caption.fontSize, letterSpacing: 0.6 };

export interface ActionButtonProps {
    label: string;
    onPress: () => void;
    kind?: Exclude<keyof typeof KINDS, 'disabled'>;
    icon?: IconName;
    busy?: boolean;
    disabled?: boolean;
    /** 44 px instead of 52, for rows and notices. */
    small?: boolean;
    /** Shares a row with its neighbours. */
    fill?: boolean;
    accessibilityLabel?: string;
}

/** Built on Paper's ripple, since its Button cuts a long or enlarged label off after one line. */
export function ActionButton({ label, onPress, kind = 'main', icon, busy, disabled, small, fill, accessibilityLabel }: ActionButtonProps): ReactElement {
    const palette = usePalette();
    const look: { fill?: ColourName; border?: ColourName; text: ColourName } = KINDS[disabled ? 'disabled' : kind];
    const raised = kind === 'main' && !disabled && !small;
    return (
        <View style={[fill && { flexGrow: 1, flexShrink: 1 }, raised && { boxShadow: `${METRICS.lift}px ${METRICS.lift}px 0 ${palette['lime-haze']}` }]}>
            <TouchableRipple
                accessibilityRole="button"
                accessibilityLabel={accessibilityLabel ?? label}
                disabled={disabled}
                onPress={() => !busy && onPress()}
                style={{
                    flexGrow: 1,
                    justifyContent: 'center',
                    minHeight: small ? METRICS.target : METRICS.control,
                    borderRadius: METRICS.corner,
                    borderWidth: 1,
                    borderColor: look.border ? palette[look.border] : 'transparent',
                    backgroundColor: look.fill && palette[look.fill],
                }}
            >
                <View className={`flex-row items-center justify-center gap-2 py-1.5 ${small ? 'px-2' : 'px-4'}`}>
                    {busy ? (
                        <ActivityIndicator size={ICON_SIZE} color={palette[look.text]} />
                    ) : (
                        icon && <Glyph name={icon} size={ICON_SIZE} colour={look.text} />
                    )}
                    <AppText variant="action" colour={look.text} centred selectable={false} style={[{ flexShrink: 1 }, small && SMALL_LABEL]}>
                        {label}
                    </AppText>
                </View>
            </TouchableRipple>
        </View>
    );
}
