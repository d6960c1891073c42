import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type BilingualLayout, prefer, usePreferences } from '@/shared/preferences';
import { PillGroup, Sheet } from '@/shared/ui';

const LAYOUTS: BilingualLayout[] = ['side', 'interleaved'];

export function OptionsSheet({ open, onClose, children }: { open: boolean; onClose: () => void; children: ReactNode }): ReactElement {
    const { t } = useTranslation(['viewer', 'common']);
    const layout = usePreferences(state => state.bilingualLayout);
    return (
        <Sheet open={open} title={t('options')} onClose={onClose}>
            <PillGroup
                label={t('common:bilingualLayout.label')}
                pills={LAYOUTS.map(value => ({ value, label: t(`common:bilingualLayout.${value}`) }))}
                value={layout}
                onChange={bilingualLayout => prefer({ bilingualLayout })}
            />
            {children}
        </Sheet>
    );
}
