import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/shared/ui';

import { BilingualLayoutPills } from './BilingualLayoutPills';

export function OptionsSheet({ open, onClose, children }: { open: boolean; onClose: () => void; children: ReactNode }): ReactElement {
    const { t } = useTranslation('viewer');
    return (
        <Sheet open={open} title={t('options')} onClose={onClose}>
            <BilingualLayoutPills />
            {children}
        </Sheet>
    );
}
