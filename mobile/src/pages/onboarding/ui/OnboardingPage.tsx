import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import type { LanguageCode } from '@facing/contract';
import { useTranslation } from 'react-i18next';

import { formatSpan } from '@/shared/i18n';
import { prefer, usePreferences } from '@/shared/preferences';
import { ActionButton, AppText, FacingPages, LanguageField, Notice, Screen, toastFault, useCramped } from '@/shared/ui';

import { startPass, useEntitlement, usePassMsLeft } from '@/entities/entitlement';
import { PackDownload } from '@/entities/language-pack';

export function OnboardingPage(): ReactElement {
    const { t } = useTranslation(['settings', 'common']);
    const targetLang = usePreferences(state => state.targetLang);
    const passKnown = useEntitlement(state => state.passStart !== null);
    const cramped = useCramped();
    const passMsLeft = usePassMsLeft();
    const [pack, setPack] = useState<LanguageCode>(targetLang === 'ja' ? 'en' : 'ja');
    useEffect(() => void startPass().catch(toastFault), []);

    return (
        <Screen
            place="alone"
            label={t('common:appName')}
            title={t('onboarding.title')}
            aside={!cramped && <FacingPages width={104} />}
            footer={<ActionButton label={t('onboarding.start')} onPress={() => prefer({ onboarded: true })} />}
        >
            <AppText colour="ink-soft">{t('onboarding.promise')}</AppText>
            <LanguageField label={t('common:translateInto')} value={targetLang} onChange={code => prefer({ targetLang: code })} />
            <View className="gap-2">
                <LanguageField label={t('onboarding.pack')} value={pack} onChange={setPack} />
                <PackDownload code={pack} quiet />
                <AppText variant="small" colour="ink-faint">
                    {t('onboarding.packLater')}
                </AppText>
            </View>
            {passKnown &&
                (passMsLeft > 0 ? (
                    <Notice icon="ticket-outline" message={t('onboarding.pass', { time: formatSpan(passMsLeft) })} detail={t('onboarding.passDetail')} />
                ) : (
                    <Notice icon="ticket-outline" message={t('onboarding.passUsed')} />
                ))}
        </Screen>
    );
}
