import { View } from 'react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatSpan } from '@/shared/i18n';
import { AppText, ProgressLine, SquareButton, toastFault } from '@/shared/ui';

import { type LibraryDocument, useQueuedCount } from '@/entities/document';

import { cancelJob, pauseJob, resumeJob } from '../model/commands';
import { useJob, useTranslatesAnother } from '../model/jobs';
import { HoldNotice } from './HoldNotice';

interface JobNoticeProps {
    document: LibraryDocument;
    /** The page on screen. Work on the pages ahead of it goes on without a notice. */
    page?: number;
    /** That page is read, and its translation is next. */
    isDue?: boolean;
}

/** A document's work in one strip: its progress with Pause and Cancel, or why it waits. Nothing when there is no work. */
export function JobNotice({ document, page, isDue = false }: JobNoticeProps): ReactElement | null {
    const { t } = useTranslation('job');
    const { id, paused } = document;
    const { hold, reading, translating, msPerPage } = useJob(id, job => job);
    const queued = useQueuedCount(id);
    const waits = useTranslatesAnother(id) && isDue;
    if (hold) return <HoldNotice document={document} fault={hold.fault} />;

    const step = [reading, translating].find(work => work !== null && work.page === page);
    if (!paused && !step && !waits && queued === 0) return null;

    function status(): string {
        if (paused) return queued > 0 ? t('pausedWithPages', { count: queued }) : t('paused');
        if (waits) return t('waiting');
        if (queued > 1) return msPerPage ? t('pagesAndTimeLeft', { count: queued, time: formatSpan(queued * msPerPage) }) : t('pagesLeft', { count: queued });
        return step && step === reading ? t('reading') : t('translating');
    }

    return (
        <View className="rounded border border-line bg-surface">
            <View className="flex-row items-center pl-3">
                <AppText variant="choice" role="status" fill>
                    {status()}
                </AppText>
                {paused && <SquareButton icon="play" colour="lime-ink" label={t('resume')} borderless onPress={() => void resumeJob(id).catch(toastFault)} />}
                {!paused && queued > 1 && <SquareButton icon="pause" label={t('pause')} borderless onPress={() => void pauseJob(id).catch(toastFault)} />}
                {(!paused || queued > 0) && (
                    <SquareButton icon="close" label={t('cancel')} borderless onPress={() => void cancelJob(document).catch(toastFault)} />
                )}
            </View>
            {!paused && <ProgressLine fraction={queued > 1 ? document.progress : ((step ?? translating)?.fraction ?? 0)} label={status()} />}
        </View>
    );
}
