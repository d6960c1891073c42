import { type ReactNode, useEffect } from 'react';
import { SplashScreen } from 'expo-router';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { describeFault } from '@/shared/i18n';
import { useTypefaces } from '@/shared/theme';
import { EmptyView } from '@/shared/ui';

import { followClock, startApp } from './start-app';

void SplashScreen.preventAutoHideAsync();

export function StartupGate({ children }: { children: ReactNode }): ReactNode {
    const { t } = useTranslation();
    const typefaces = useTypefaces();
    const startup = useQuery({ queryKey: ['startup'], queryFn: () => startApp().then(() => true), gcTime: Infinity });
    const waiting = startup.isPending || !typefaces;
    useEffect(() => {
        if (!waiting) SplashScreen.hide();
    }, [waiting]);
    useEffect(() => (startup.isSuccess ? followClock() : undefined), [startup.isSuccess]);

    if (waiting) return null;
    if (startup.error)
        return (
            <EmptyView
                message={`${t('cannotStart')}\n\n${describeFault(startup.error)}`}
                action={{ label: t('retry'), onPress: () => void startup.refetch() }}
            />
        );
    return children;
}
