import '../../../global.css';

import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { PageRendererHost } from '@/shared/page-renderer';
import { usePreferences } from '@/shared/preferences';
import { usePalette } from '@/shared/theme';
import { Toasts } from '@/shared/ui';

import { ImportStatus } from '@/features/import-document';
import { Inbox } from '@/widgets/intake';

import { Providers } from '../providers/Providers';
import { StartupGate } from '../startup/StartupGate';

function Screens(): ReactElement {
    const onboarded = usePreferences(state => state.onboarded);
    return (
        <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: usePalette().page } }}>
            <Stack.Protected guard={onboarded}>
                <Stack.Screen name="(tabs)" />
            </Stack.Protected>
            <Stack.Protected guard={!onboarded}>
                <Stack.Screen name="onboarding" />
            </Stack.Protected>
        </Stack>
    );
}

export function RootLayout(): ReactElement {
    return (
        <Providers>
            <PageRendererHost />
            <StartupGate>
                <Screens />
                <Inbox />
                <ImportStatus />
                <Toasts />
            </StartupGate>
        </Providers>
    );
}
