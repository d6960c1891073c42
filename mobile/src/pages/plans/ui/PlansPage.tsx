import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usesTestStore } from '@/shared/billing';
import { Notice, Screen } from '@/shared/ui';

import { PlanChoices } from '@/features/purchase-plan';

import { PlanStatus } from './PlanStatus';

function Plans({ place }: { place: 'tab' | 'stack' }): ReactElement {
    const { t } = useTranslation(['plans', 'common']);
    return (
        <Screen place={place} label={t('label')} title={t('common:plans')}>
            <PlanStatus />
            {usesTestStore() && <Notice message={t('testStore')} />}
            <PlanChoices />
        </Screen>
    );
}

export function PlansPage(): ReactElement {
    return <Plans place="tab" />;
}

/** Over the screen whose lock opened it, so that Back returns there. */
export function UnlockPage(): ReactElement {
    return <Plans place="stack" />;
}
