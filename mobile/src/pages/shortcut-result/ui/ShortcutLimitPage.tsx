import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack, openPlans } from '@/shared/routes';
import { EmptyView, Screen } from '@/shared/ui';

import { FREE_DAY, shortcutFits, useTier, useUsageToday } from '@/entities/entitlement';

/** Shortcut Result past Free's limit. It follows a purchase, and midnight. */
export function ShortcutLimitPage(): ReactElement {
    const { t } = useTranslation(['inbox', 'common', 'faults']);
    const tier = useTier();
    const usage = useUsageToday();
    return (
        <Screen list label={t('common:appName')} title={t('shortcut.title')}>
            {usage &&
                (shortcutFits(tier, usage) ? (
                    <EmptyView message={t('shortcut.runAgain')} action={{ label: t('common:close'), kind: 'outline', onPress: goBack }} />
                ) : (
                    <EmptyView
                        message={`${t('faults:SHORTCUT_LIMIT', { limit: FREE_DAY.shortcutUses })}\n\n${t('shortcut.notKept')}`}
                        action={{ label: t('common:plans'), onPress: openPlans }}
                    />
                ))}
        </Screen>
    );
}
