import { type ReactElement, useState } from 'react';
import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { describeFault } from '@/shared/i18n';
import { ActionButton, Notice, Sheet, TextField } from '@/shared/ui';

const FIELD_LINES = 4;

const correctionSchema = z.object({ text: z.string().trim().min(1) });

interface CorrectionSheetProps {
    sourceText: string;
    onSubmit: (text: string) => Promise<void>;
    onClose: () => void;
}

export function CorrectionSheet({ sourceText, onSubmit, onClose }: CorrectionSheetProps): ReactElement {
    const { t } = useTranslation('viewer');
    const { control, handleSubmit, setError, formState } = useForm({ resolver: zodResolver(correctionSchema), defaultValues: { text: sourceText } });
    const { isDirty, isSubmitting, errors } = formState;
    const [leaving, setLeaving] = useState(false);
    const submit = handleSubmit(({ text }) => onSubmit(text).then(onClose, error => setError('root', { message: describeFault(error) })));

    const footer = leaving ? (
        <Notice
            message={t('correction.discardQuestion')}
            actions={[
                { label: t('correction.keep'), onPress: () => setLeaving(false) },
                { label: t('correction.discard'), onPress: onClose },
            ]}
        />
    ) : (
        <ActionButton label={t('correction.submit')} busy={isSubmitting} onPress={submit} />
    );
    return (
        <Sheet open title={t('correction.open')} onClose={() => (isDirty ? setLeaving(true) : onClose())} footer={footer}>
            <Controller
                control={control}
                name="text"
                render={({ field }) => (
                    <TextField
                        label={t('correction.field')}
                        value={field.value}
                        onChangeText={field.onChange}
                        error={errors.text ? t('correction.empty') : errors.root?.message}
                        numberOfLines={FIELD_LINES}
                        autoCorrect={false}
                        autoFocus
                        multiline
                    />
                )}
            />
        </Sheet>
    );
}
