import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { describeFault } from '@/shared/i18n';
import { ActionButton, FormField, Sheet } from '@/shared/ui';

import { changeDocument, type LibraryDocument, LONGEST_TITLE } from '@/entities/document';

interface RenameSheetProps {
    document: LibraryDocument;
    onDelete: () => void;
    onClose: () => void;
}

export function RenameSheet({ document, onDelete, onClose }: RenameSheetProps): ReactElement {
    const { t } = useTranslation(['library', 'common']);
    const schema = z.object({ title: z.string().trim().min(1, t('rename.needed')) });
    const form = useForm({ resolver: zodResolver(schema), defaultValues: { title: document.title } });
    const save = form.handleSubmit(({ title }) =>
        changeDocument(document.id, { title }).then(onClose, error => form.setError('title', { message: describeFault(error) })),
    );
    return (
        <Sheet open title={t('rename.title')} onClose={onClose}>
            <FormField
                control={form.control}
                name="title"
                label={t('rename.field')}
                onSubmitEditing={() => void save()}
                maxLength={LONGEST_TITLE}
                selectTextOnFocus
            />
            <ActionButton label={t('common:save')} onPress={() => void save()} />
            <ActionButton label={t('delete.action')} icon="trash-outline" kind="outline" onPress={onDelete} />
        </Sheet>
    );
}
