import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { prefer, type ReadingMode } from '@/shared/preferences';
import { openPlans } from '@/shared/routes';
import { PillGroup } from '@/shared/ui';

import { useAbility } from '@/entities/entitlement';

import { useReadingMode } from '../model/reading-mode';

const MODES: ReadingMode[] = ['translated', 'original', 'bilingual'];

export function ModeSwitch(): ReactElement {
    const { t } = useTranslation('viewer');
    const bilingualAllowed = useAbility('bilingual');
    const isLocked = (mode: ReadingMode): boolean => mode === 'bilingual' && !bilingualAllowed;
    return (
        <PillGroup
            label={t('mode.label')}
            pills={MODES.map(value => ({ value, label: t(`mode.${value}`), locked: isLocked(value) }))}
            value={useReadingMode()}
            onChange={readingMode => (isLocked(readingMode) ? openPlans() : prefer({ readingMode }))}
            hideLabel
            stretch
        />
    );
}
