import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/shared/ui';

import type { GlossaryEntry } from '@/entities/glossary';

import { EntryList } from './EntryList';

interface MergeSheetProps {
    name: string;
    others: GlossaryEntry[];
    onPick: (entry: GlossaryEntry) => void;
    onClose: () => void;
}

export function MergeSheet({ name, others, onPick, onClose }: MergeSheetProps): ReactElement {
    const { t } = useTranslation('glossary');
    return (
        <Sheet open list title={t('entry.mergeTitle', { name })} onClose={onClose}>
            <EntryList entries={others} onPick={onPick} />
        </Sheet>
    );
}
