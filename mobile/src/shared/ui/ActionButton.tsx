import type { ReactElement } from 'react';
import { Button } from 'react-native-paper';

import { type ColourName, type IconName, METRICS, TYPE_SCALE, usePalette } from '../theme';
import { AppText } from './AppText';

const KINDS = {
    main: { mode: 'contained', fill: 'lime', text: 'on-lime' },
    outline: { mode: 'outlined', fill: null, text: 'ink' },
    quiet: { mode: 'text', fill: null, text: 'lime-ink' },
    danger: { mode: 'contained', fill: 'coral', text: 'on-coral' },
} as const satisfies Record<string, { mode: string; fill: ColourName | null; text: ColourName }>;

const SMALL_LABEL = { fontSize: TYPE_SCALE.caption.fontSize, letterSpacing: 0.6 };

export interface ActionButtonProps {
    label: string;
    onPress: () => void;
    kind?: keyof typeof KINDS;
    icon?: IconName;
    busy?: boolean;
    disabled?: boolean;
    /** 44 px instead of 52, for rows and notices. */
    small?: boolean;
    /** Shares a row with its neighbours. */
    fill?: boolean;
    accessibilityLabel?: string;
}

export function ActionButton({ label, onPress, kind = 'main', icon, busy, disabled, small, fill, accessibilityLabel }: ActionButtonProps): ReactElement {
    const palette = usePalette();
    const look = KINDS[kind];
    const raised = kind === 'main' && !disabled && !small;
    return (
        <Button
            mode={look.mode}
            icon={icon}
            loading={busy}
            disabled={disabled}
            onPress={() => !busy && onPress()}
            accessibilityLabel={accessibilityLabel ?? label}
            buttonColor={look.fill ? palette[look.fill] : undefined}
            textColor={palette[look.text]}
            compact={small}
            style={[
                { borderRadius: METRICS.corner },
                fill && { flexGrow: 1 },
                raised && { boxShadow: `${METRICS.lift}px ${METRICS.lift}px 0 ${palette['lime-haze']}` },
            ]}
            contentStyle={{ minHeight: small ? METRICS.target : METRICS.control, paddingHorizontal: small ? 2 : 0 }}
            labelStyle={{ fontSize: 18 }}
        >
            <AppText variant="action" colour={disabled ? 'ink-faint' : look.text} style={small && SMALL_LABEL}>
                {label}
            </AppText>
        </Button>
    );
}
