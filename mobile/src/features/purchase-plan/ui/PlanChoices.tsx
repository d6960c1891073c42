import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { billing, type PaidTier } from '@/shared/billing';
import { ActionButton, AppText, Notice, toast } from '@/shared/ui';

import { useEntitlement, useTier } from '@/entities/entitlement';

import { buy, restore } from '../model/purchases';
import { TierCard } from './TierCard';

const PAID_TIERS: PaidTier[] = ['local', 'pro'];

export function PlanChoices(): ReactElement {
    const { t } = useTranslation(['plans', 'common']);
    const tier = useTier();
    const owned = useEntitlement(state => state.purchase);
    const products = useQuery({ queryKey: ['products'], queryFn: () => billing().getProducts(), staleTime: 0 });
    const order = useMutation({ mutationFn: (wanted: PaidTier | 'restore') => (wanted === 'restore' ? restore() : buy(wanted)) });
    const result = order.data;
    useEffect(() => {
        if (result) toast(t(`result.${result}`));
    }, [result, t]);

    const failure = (retry: () => void): ReactElement => <Notice failure message={t('storeFailed')} actions={[{ label: t('common:retry'), onPress: retry }]} />;
    const control = (wanted: PaidTier | 'restore', label: string): ReactElement =>
        order.isError && order.variables === wanted ? (
            failure(() => order.mutate(wanted))
        ) : (
            <ActionButton
                label={label}
                kind={wanted === 'pro' ? 'main' : 'outline'}
                busy={(order.isPending && order.variables === wanted) || (wanted !== 'restore' && products.isPending)}
                disabled={order.isPending && order.variables !== wanted}
                onPress={() => order.mutate(wanted)}
            />
        );

    return (
        <View className="gap-4">
            {products.isError && !order.isError && failure(() => void products.refetch())}
            <TierCard tier="free" current={tier === 'free'} />
            {PAID_TIERS.map(paid => (
                <TierCard key={paid} tier={paid} price={products.data?.find(product => product.tier === paid)?.price} current={owned === paid}>
                    {owned !== paid && owned !== 'pro' && control(paid, t('subscribe', { tier: t(`common:tier.${paid}`) }))}
                </TierCard>
            ))}
            {control('restore', t('restore'))}
            <AppText variant="small" colour="ink-faint">
                {t('renewal')}
            </AppText>
        </View>
    );
}
