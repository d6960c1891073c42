import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TEXT_GROWTH, TYPEFACES, usePalette } from '@/shared/theme';
import { AppText, Glyph } from '@/shared/ui';

const BAR_HEIGHT = 60;

const TABS = [
    { name: 'index', title: 'library', icon: 'library' },
    { name: 'plans', title: 'plans', icon: 'ticket' },
    { name: 'settings', title: 'settings', icon: 'settings' },
] as const;

export function TabsLayout(): ReactElement {
    const { t } = useTranslation();
    const palette = usePalette();
    const { bottom } = useSafeAreaInsets();
    return (
        <Tabs
            screenOptions={{
                headerShown: false,
                sceneStyle: { backgroundColor: palette.page },
                tabBarStyle: { backgroundColor: palette.surface, borderColor: palette.line, height: BAR_HEIGHT + bottom },
                tabBarLabelPosition: 'below-icon',
                tabBarHideOnKeyboard: true,
            }}
        >
            {TABS.map(({ name, title, icon }) => (
                <Tabs.Screen
                    key={name}
                    name={name}
                    options={{
                        title: t(title),
                        tabBarAccessibilityLabel: t(title),
                        tabBarLabel: ({ focused }) => (
                            <AppText
                                variant="caption"
                                colour={focused ? 'lime-ink' : 'ink-faint'}
                                maxFontSizeMultiplier={TEXT_GROWTH.bar}
                                style={{ fontFamily: TYPEFACES.bold }}
                            >
                                {t(title)}
                            </AppText>
                        ),
                        tabBarIcon: ({ focused }) => <Glyph name={focused ? icon : `${icon}-outline`} size={24} colour={focused ? 'lime-ink' : 'ink-faint'} />,
                    }}
                />
            ))}
        </Tabs>
    );
}
