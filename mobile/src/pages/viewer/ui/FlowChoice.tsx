import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type PageFlow, prefer } from '@/shared/preferences';
import { PillGroup } from '@/shared/ui';

const FLOWS: PageFlow[] = ['scroll', 'left-to-right', 'right-to-left'];

export function FlowChoice({ flow }: { flow: PageFlow }): ReactElement {
    const { t } = useTranslation('viewer');
    return (
        <PillGroup
            label={t('flow.label')}
            pills={FLOWS.map(value => ({ value, label: t(`flow.${value}`) }))}
            value={flow}
            onChange={pageFlow => prefer({ pageFlow })}
        />
    );
}
