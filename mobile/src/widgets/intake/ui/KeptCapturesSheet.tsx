import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate } from '@/shared/i18n';
import { knock } from '@/shared/inbox';
import { openPlans } from '@/shared/routes';
import { ActionButton, AppText, ConfirmSheet, Notice, Sheet, toastFault } from '@/shared/ui';

import { useAbility } from '@/entities/entitlement';
import { type InboxEntry, removeEntry, saveEntry, useKeptCaptures } from '@/entities/inbox-entry';
import { useImporting } from '@/features/import-document';

export function KeptCapturesSheet(): ReactElement {
    const { t } = useTranslation(['inbox', 'common']);
    const captures = useKeptCaptures();
    const unlocked = useAbility('capture');
    const shown = useImporting(state => state.showsKept);
    const [doomed, setDoomed] = useState<InboxEntry | null>(null);
    const close = (): void => useImporting.setState({ showsKept: false });

    function open(entry: InboxEntry): void {
        close();
        saveEntry({ ...entry, waitsFor: null }).then(() => knock(), toastFault);
    }

    function seePlans(): void {
        close();
        openPlans();
    }

    function discard(entry: InboxEntry): void {
        if (captures.length === 1) close();
        removeEntry(entry).catch(toastFault);
    }

    if (doomed) {
        return (
            <ConfirmSheet
                open
                destructive
                title={doomed.title}
                message={t('capture.discardDetail')}
                confirmLabel={t('capture.discard')}
                onConfirm={() => discard(doomed)}
                onClose={() => setDoomed(null)}
            />
        );
    }
    return (
        <Sheet
            open={shown && captures.length > 0}
            title={t('capture.kept', { count: captures.length })}
            onClose={close}
            footer={!unlocked && <ActionButton label={t('common:plans')} onPress={seePlans} />}
        >
            {!unlocked && <AppText colour="ink-soft">{t('capture.locked')}</AppText>}
            {captures.map(entry => (
                <Notice key={entry.key} icon={unlocked ? 'albums-outline' : 'lock-closed-outline'} message={entry.title} detail={formatDate(entry.sentAt)}>
                    {unlocked && <ActionButton small label={t('capture.open')} onPress={() => open(entry)} />}
                    <ActionButton small kind="outline" label={t('capture.discard')} onPress={() => setDoomed(entry)} />
                </Notice>
            ))}
        </Sheet>
    );
}
