import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { type ColourName, type IconName, usePalette } from '../theme';

export function Glyph({ name, size = 20, colour = 'ink-soft' }: { name: IconName; size?: number; colour?: ColourName }): ReactElement {
    return <Ionicons name={name} size={size} color={usePalette()[colour]} aria-hidden />;
}
