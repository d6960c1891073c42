import { type ComponentProps, createContext, type ReactElement, type ReactNode, useContext, useMemo } from 'react';
import { View } from 'react-native';
import Ionicons from '@expo/vector-icons/Ionicons';
import { vars } from 'nativewind';
import { PaperProvider } from 'react-native-paper';

import { paperTheme } from './paper-theme';
import { type Palette, PALETTES, type Scheme } from './tokens';

export type IconName = ComponentProps<typeof Ionicons>['name'];

const SchemeContext = createContext<Scheme>('dark');

const PAPER_SETTINGS = {
    icon: ({ name, color, size }: { name: string; color?: string; size: number }) => <Ionicons name={name as IconName} color={color} size={size} aria-hidden />,
};

export function Themed({ scheme, children }: { scheme: Scheme; children: ReactNode }): ReactElement {
    const theme = useMemo(() => paperTheme(scheme), [scheme]);
    const variables = useMemo(() => vars(Object.fromEntries(Object.entries(PALETTES[scheme]).map(([name, value]) => [`--${name}`, value]))), [scheme]);
    return (
        <SchemeContext value={scheme}>
            <View style={variables} className="flex-1 bg-page">
                <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
                    {children}
                </PaperProvider>
            </View>
        </SchemeContext>
    );
}

export function usePalette(): Palette {
    return PALETTES[useContext(SchemeContext)];
}
