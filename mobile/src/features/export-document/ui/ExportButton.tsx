import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SquareButton } from '@/shared/ui';

import { ExportSheet, type ExportSheetProps } from './ExportSheet';

export function ExportButton(props: Omit<ExportSheetProps, 'onClose'>): ReactElement {
    const { t } = useTranslation('export');
    const [open, setOpen] = useState(false);
    return (
        <>
            <SquareButton icon="share-outline" label={t('title')} onPress={() => setOpen(true)} />
            {open && <ExportSheet {...props} onClose={() => setOpen(false)} />}
        </>
    );
}
