import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type BilingualLayout, prefer, usePreferences } from '@/shared/preferences';
import { PillGroup } from '@/shared/ui';

const LAYOUTS: BilingualLayout[] = ['side', 'interleaved'];

export function BilingualLayoutPills(): ReactElement {
    const { t } = useTranslation();
    const layout = usePreferences(state => state.bilingualLayout);
    return (
        <PillGroup
            label={t('bilingualLayout.label')}
            pills={LAYOUTS.map(value => ({ value, label: t(`bilingualLayout.${value}`) }))}
            value={layout}
            onChange={bilingualLayout => prefer({ bilingualLayout })}
        />
    );
}
