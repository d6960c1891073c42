import { type ReactElement, useCallback } from 'react';
import { View } from 'react-native';
import { useFocusEffect } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { formatDate, formatSpan } from '@/shared/i18n';
import { AppText } from '@/shared/ui';

import { allowanceLeftOf, allows, FREE_DAY, renewToken, useEntitlement, usePassMsLeft, useTier, useUsageToday, weekEndOf } from '@/entities/entitlement';

export function PlanStatus(): ReactElement {
    const { t, i18n } = useTranslation(['plans', 'common']);
    const tier = useTier();
    const passMsLeft = usePassMsLeft();
    const usage = useUsageToday();
    const charsLeft = useEntitlement(allowanceLeftOf);
    const weekEnd = useEntitlement(weekEndOf);
    const online = allows(tier, 'online');

    useFocusEffect(
        useCallback(() => {
            // Out of reach, the last known figure stays on screen.
            if (allows(tier, 'online')) renewToken().catch(() => undefined);
        }, [tier]),
    );

    const leftOf = (used: number, total: number): string => t('status.leftOf', { left: Math.max(0, total - used), total });
    const lines: [string, string][] = [[t('status.plan'), t(`common:tier.${tier}`)]];
    if (tier === 'pass') lines.push([t('status.passLeft'), formatSpan(passMsLeft)]);
    if (allows(tier, 'unlimited')) lines.push([t('status.onDevice'), t('status.unlimited')]);
    else if (usage) {
        lines.push(
            [t('status.pages'), leftOf(usage.localPages, FREE_DAY.pages)],
            [t('status.words'), leftOf(usage.localWords, FREE_DAY.words)],
            [t('status.shortcuts'), leftOf(usage.shortcutUses, FREE_DAY.shortcutUses)],
        );
    }
    if (online) lines.push([t('status.chars'), charsLeft?.toLocaleString(i18n.language) ?? t('status.unknown')]);
    if (tier === 'pro' && weekEnd !== null && charsLeft !== null) lines.push([t('status.renews'), formatDate(weekEnd)]);

    return (
        <View className="gap-2 border-l-2 border-lime-ink pl-4">
            {lines.map(([label, value]) => (
                <View key={label} className="flex-row flex-wrap justify-between gap-x-3">
                    <AppText variant="small" colour="ink-soft" style={{ flexShrink: 1 }}>
                        {label}
                    </AppText>
                    <AppText variant="choice">{value}</AppText>
                </View>
            ))}
        </View>
    );
}
