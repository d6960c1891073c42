import { View } from 'react-native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PaidTier } from '@/shared/billing';
import { AppText, Glyph, Tag } from '@/shared/ui';

import { FREE_DAY } from '@/entities/entitlement';

interface TierCardProps {
    tier: PaidTier | 'free';
    price?: string;
    current: boolean;
    children?: ReactNode;
}

export function TierCard({ tier, price, current, children }: TierCardProps): ReactElement {
    const { t } = useTranslation(['plans', 'common']);
    const benefits = Object.values(t(`benefits.${tier}`, { returnObjects: true, ...FREE_DAY })) as string[];
    return (
        <View className={`gap-3 rounded border bg-surface p-4 ${current ? 'border-lime-ink' : 'border-line'}`}>
            <View className="flex-row flex-wrap items-center gap-2">
                <AppText variant="heading" role="heading" style={{ flexGrow: 1 }}>
                    {t(`common:tier.${tier}`)}
                </AppText>
                {current && <Tag label={t('current')} accent />}
                {!!price && <AppText variant="strong">{t('perMonth', { price })}</AppText>}
            </View>
            {benefits.map(benefit => (
                <View key={benefit} className="flex-row gap-2">
                    <Glyph name="checkmark" colour="lime-ink" />
                    <AppText variant="small" colour="ink-soft" fill>
                        {benefit}
                    </AppText>
                </View>
            ))}
            {children}
        </View>
    );
}
