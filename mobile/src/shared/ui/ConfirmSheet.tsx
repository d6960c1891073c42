import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
    open: boolean;
    title: string;
    message: string;
    confirmLabel: string;
    cancelLabel?: string;
    destructive?: boolean;
    onConfirm: () => void;
    onClose: () => void;
}

export function ConfirmSheet({ open, title, message, confirmLabel, cancelLabel, destructive, onConfirm, onClose }: ConfirmSheetProps): ReactElement {
    const { t } = useTranslation();
    const confirm = (): void => {
        onClose();
        onConfirm();
    };
    return (
        <Sheet open={open} title={title} onClose={onClose}>
            <AppText colour="ink-soft">{message}</AppText>
            <ActionButton label={confirmLabel} kind={destructive ? 'danger' : 'main'} onPress={confirm} />
            <ActionButton label={cancelLabel ?? t('cancel')} kind="outline" onPress={onClose} />
        </Sheet>
    );
}
