import { useColorScheme } from 'react-native';
import { StatusBar } from 'expo-status-bar';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { queryClient } from '@/shared/api';
import { usePreferences } from '@/shared/preferences';
import { Themed } from '@/shared/theme';

export function Providers({ children }: { children: ReactNode }): ReactElement {
    const chosen = usePreferences(state => state.theme);
    const system = useColorScheme() === 'light' ? 'light' : 'dark';
    const scheme = chosen === 'system' ? system : chosen;
    return (
        <GestureHandlerRootView style={{ flex: 1 }}>
            <QueryClientProvider client={queryClient}>
                <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
                <Themed scheme={scheme}>{children}</Themed>
            </QueryClientProvider>
        </GestureHandlerRootView>
    );
}
