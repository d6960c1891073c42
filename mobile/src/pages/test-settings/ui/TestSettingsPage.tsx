import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';
import { useTranslation } from 'react-i18next';

import { type PaidTier, type TestStore, useTestStore } from '@/shared/billing';
import { ActionButton, PillGroup, Screen, SwitchRow, TextField, toastFault } from '@/shared/ui';

import { saveUsage, tick, useEntitlement, usePassMsLeft, useUsageToday } from '@/entities/entitlement';

const OWNED: (PaidTier | null)[] = [null, 'local', 'pro'];
const OUTCOMES: TestStore['outcome'][] = ['purchased', 'pending', 'cancelled', 'failed'];
const DELAYS_MS = [0, 4_000];
const COUNTERS = ['localPages', 'localWords', 'shortcutUses'] as const;

export function TestSettingsPage(): ReactElement {
    const { t } = useTranslation(['settings', 'common']);
    const store = useTestStore();
    const usage = useUsageToday();
    const [typed, setTyped] = useState<Record<string, string>>({});
    const passRuns = usePassMsLeft() > 0;
    return (
        <Screen label={t('common:settings')} title={t('test.title')}>
            {Platform.OS !== 'web' && (
                <SwitchRow
                    title={t('test.store')}
                    detail={t('test.storeDetail')}
                    value={store.enabled}
                    onChange={enabled => useTestStore.setState({ enabled })}
                />
            )}
            <PillGroup
                label={t('test.owned')}
                value={store.owned}
                onChange={owned => useTestStore.setState({ owned })}
                pills={OWNED.map(value => ({ value, label: t(`common:tier.${value ?? 'free'}`) }))}
            />
            <PillGroup
                label={t('test.outcome')}
                value={store.outcome}
                onChange={outcome => useTestStore.setState({ outcome })}
                pills={OUTCOMES.map(value => ({ value, label: t(`test.${value}`) }))}
            />
            <PillGroup
                label={t('test.delay')}
                value={store.delayMs}
                onChange={delayMs => useTestStore.setState({ delayMs })}
                pills={DELAYS_MS.map(value => ({ value, label: t('test.seconds', { seconds: value / 1_000 }) }))}
            />
            <ActionButton label={t('test.endPass')} kind="outline" disabled={!passRuns} onPress={() => useEntitlement.setState({ passEnd: tick().now })} />
            {usage &&
                COUNTERS.map(counter => (
                    <TextField
                        key={counter}
                        label={t(`test.${counter}`)}
                        inputMode="numeric"
                        value={typed[counter] ?? String(usage[counter])}
                        onChangeText={text => {
                            setTyped({ ...typed, [counter]: text });
                            saveUsage({ ...usage, [counter]: parseInt(text, 10) || 0 }).catch(toastFault);
                        }}
                    />
                ))}
        </Screen>
    );
}
