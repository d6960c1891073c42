import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { config } from '@/shared/config';
import { INTERFACE_LANGUAGES, type InterfaceLanguage } from '@/shared/i18n';
import { type EngineChoice, prefer, type Preferences, usePreferences } from '@/shared/preferences';
import { openPlans, ROUTES } from '@/shared/routes';
import { AppText, LanguageField, LinkRow, PillGroup, Screen } from '@/shared/ui';

import { useAbility } from '@/entities/entitlement';
import { BilingualLayoutPills } from '@/widgets/reader-chrome';

import { PackList } from './PackList';

const THEMES: Preferences['theme'][] = ['system', 'dark', 'light'];

export function SettingsPage(): ReactElement {
    const { t } = useTranslation(['settings', 'common', 'inbox']);
    const preferences = usePreferences();
    const online = useAbility('online');
    return (
        <Screen place="tab" label={t('common:appName')} title={t('common:settings')}>
            <LanguageField label={t('common:translateInto')} value={preferences.targetLang} onChange={targetLang => prefer({ targetLang })} />
            <PackList />
            <LinkRow icon="scan-outline" title={t('inbox:shortcut.title')} detail={t('inbox:help.row')} onPress={() => router.push(ROUTES.shortcutHelp)} />
            <PillGroup<EngineChoice>
                label={t('defaultEngine')}
                value={online ? preferences.defaultEngine : 'local'}
                onChange={defaultEngine => (defaultEngine === 'online' && !online ? openPlans() : prefer({ defaultEngine }))}
                pills={[
                    { value: 'local', label: t('common:engine.local') },
                    { value: 'online', label: t('common:engine.online'), locked: !online },
                ]}
            />
            <BilingualLayoutPills />
            <PillGroup
                label={t('theme.label')}
                value={preferences.theme}
                onChange={theme => prefer({ theme })}
                pills={THEMES.map(value => ({ value, label: t(`theme.${value}`) }))}
            />
            <PillGroup<Preferences['interfaceLanguage']>
                label={t('interfaceLanguage')}
                value={preferences.interfaceLanguage}
                onChange={interfaceLanguage => prefer({ interfaceLanguage })}
                pills={[
                    { value: 'system', label: t('theme.system') },
                    ...Object.entries(INTERFACE_LANGUAGES).map(([value, label]) => ({ value: value as InterfaceLanguage, label })),
                ]}
            />
            {config.testSettings && <LinkRow icon="flask-outline" title={t('test.title')} onPress={() => router.push(ROUTES.testSettings)} />}
            <AppText variant="small" colour="ink-faint">
                {t('privacy')}
            </AppText>
        </Screen>
    );
}
