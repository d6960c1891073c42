import { Linking, Platform, View } from 'react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { knock } from '@/shared/inbox';
import { ActionButton, AppText, Screen, Section, toastFault } from '@/shared/ui';

const STEPS = { ios: ['create', 'actions', 'backTap', 'actionButton'], android: ['addTile', 'run', 'launcher'] } as const;

/** A browser has no shortcut, so a picked screenshot takes its place. */
async function pickScreenshot(): Promise<void> {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
    if (assets?.length) knock({ kind: 'screen', files: [{ uri: assets[0].uri }] });
}

function Steps({ label, steps }: { label: string; steps: string[] }): ReactElement {
    return (
        <Section label={label}>
            {steps.map((step, index) => (
                <View key={step} className="flex-row gap-3 rounded border border-line bg-surface p-3">
                    <AppText variant="strong" colour="lime-ink">
                        {index + 1}
                    </AppText>
                    <AppText fill>{step}</AppText>
                </View>
            ))}
        </Section>
    );
}

export function ShortcutHelpPage(): ReactElement {
    const { t } = useTranslation(['inbox', 'common']);
    const action = Platform.select({
        ios: { label: t('help.openShortcuts'), run: () => Linking.openURL('shortcuts://create-shortcut') },
        web: { label: t('help.pick'), run: pickScreenshot },
    });
    return (
        <Screen
            label={t('common:settings')}
            title={t('shortcut.title')}
            footer={action && <ActionButton label={action.label} onPress={() => void action.run().catch(toastFault)} />}
        >
            <AppText colour="ink-soft">{t('help.intro')}</AppText>
            {Platform.OS !== 'android' && <Steps label="iPhone" steps={STEPS.ios.map(step => t(`help.ios.${step}`))} />}
            {Platform.OS !== 'ios' && <Steps label="Android" steps={STEPS.android.map(step => t(`help.android.${step}`))} />}
            <AppText variant="small" colour="ink-faint">
                {t('help.privacy')}
            </AppText>
        </Screen>
    );
}
