import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { EngineChoice } from '@/shared/preferences';
import { openPlans } from '@/shared/routes';
import { AppText, Notice, PillGroup, toastFault } from '@/shared/ui';

import type { LibraryDocument } from '@/entities/document';
import { allowanceLeftOf, allows, renewToken, useEntitlement, useTier } from '@/entities/entitlement';

import { engineOf } from '../model/choices';
import { changeEngine } from '../model/commands';

export function EngineSwitch({ document, onLeave }: { document: LibraryDocument; onLeave: () => void }): ReactElement {
    const { t } = useTranslation(['job', 'common', 'faults']);
    const tier = useTier();
    const charsLeft = useEntitlement(allowanceLeftOf);
    const [asked, setAsked] = useState(false);
    const chosen = engineOf(document, tier);
    const locked = !allows(tier, 'online');

    function choose(engine: EngineChoice): void {
        if (engine === 'online' && locked) {
            onLeave();
            return openPlans();
        }
        setAsked(engine === 'online');
        // Only to learn the allowance: if the server is out of reach, the first page says so.
        if (engine === 'online') renewToken().catch(() => undefined);
        if (engine === 'local' || charsLeft !== 0) changeEngine(document, { engine }).catch(toastFault);
    }

    return (
        <View className="gap-2">
            <PillGroup<EngineChoice>
                label={t('common:engine.label')}
                value={chosen}
                onChange={choose}
                pills={[
                    { value: 'local', label: t('common:engine.local') },
                    { value: 'online', label: t('common:engine.online'), locked },
                ]}
            />
            {charsLeft === 0 && (asked || chosen === 'online') ? (
                <Notice icon="cloud-outline" message={t('faults:ALLOWANCE_EMPTY')} actions={[{ label: t('useLocal'), onPress: () => choose('local') }]} />
            ) : (
                <AppText variant="small" colour="ink-faint">
                    {chosen === 'local' ? t('localHint') : `${t('onlineHint')} ${charsLeft === null ? '' : t('charsLeft', { chars: charsLeft })}`}
                </AppText>
            )}
        </View>
    );
}
