import { type ReactElement, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { exportContents, exportFormats } from '@facing/documents/export/formats';
import type { ExportContent, ExportFormat } from '@facing/documents/model';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { describeFault } from '@/shared/i18n';
import { openPlans } from '@/shared/routes';
import { ActionButton, AppText, Notice, PillGroup, ProgressLine, Sheet, toastFault } from '@/shared/ui';

import type { LibraryDocument } from '@/entities/document';
import { allows, allowsExport, useTier } from '@/entities/entitlement';

import { useGaps } from '../api/gaps';
import { shareCopy } from '../api/share-copy';

/** Each step draws the whole sheet again. */
const PROGRESS_STEPS = 20;

export interface ExportSheetProps {
    document: LibraryDocument;
    /** Queues every page that is not translated. */
    onTranslateRest: (document: LibraryDocument) => Promise<void>;
    onClose: () => void;
}

function formatsOf({ kind, pageCount }: LibraryDocument): ExportFormat[] {
    return exportFormats(kind === 'screen' ? 'image' : kind).filter(format => format !== 'png' || pageCount === 1);
}

function GapNotice({ document, content, onTranslateRest, onClose }: ExportSheetProps & { content: ExportContent }): ReactElement | null {
    const { t } = useTranslation('export');
    const gap = content === 'recognized' ? 'unread' : 'untranslated';
    const count = useGaps(document.id)?.[gap];
    if (!count || (gap === 'unread' && document.layout === 'flowing')) return null;
    const translateRest = (): void => {
        onClose();
        onTranslateRest(document).catch(toastFault);
    };
    return (
        <Notice message={t(gap, { count })} detail={t(`${gap}Detail`)}>
            <ActionButton label={t('translateRest')} kind="outline" small onPress={translateRest} />
        </Notice>
    );
}

/** Closing the sheet cancels a copy that is being written. */
export function ExportSheet(props: ExportSheetProps): ReactElement {
    const { document, onClose } = props;
    const { t } = useTranslation('export');
    const tier = useTier();
    const formats = formatsOf(document);
    const isOpenTo = (format: ExportFormat, content: ExportContent): boolean => allowsExport(tier, document.layout, format, content);
    const [format, setFormat] = useState(formats.find(offered => isOpenTo(offered, 'translated')) ?? formats[0]);
    const [wanted, setWanted] = useState<ExportContent>('translated');
    const content = exportContents(format).includes(wanted) ? wanted : 'translated';

    const [progress, setProgress] = useState(0);
    const running = useRef<AbortController>(null);
    useEffect(() => () => running.current?.abort(), []);
    const { mutate, isPending, error } = useMutation({
        mutationFn: () => {
            running.current = new AbortController();
            setProgress(0);
            const onProgress = (fraction: number): void => setProgress(Math.round(fraction * PROGRESS_STEPS) / PROGRESS_STEPS);
            return shareCopy(document, { format, content, signal: running.current.signal, onProgress });
        },
    });
    const unlock = (): void => {
        onClose();
        openPlans();
    };

    const footer = (
        <>
            {error && <Notice failure message={describeFault(error)} />}
            {isPending && <ProgressLine fraction={progress} label={t('progress')} />}
            <ActionButton label={t('submit', { format: t(`format.${format}`) })} busy={isPending} onPress={() => mutate(undefined, { onSuccess: onClose })} />
        </>
    );
    return (
        <Sheet open title={t('title')} onClose={onClose} footer={footer}>
            <GapNotice {...props} content={content} />
            <PillGroup
                label={t('format.label')}
                pills={formats.map(value => ({ value, label: t(`format.${value}`), locked: !isOpenTo(value, 'translated') }))}
                value={format}
                onChange={chosen => (isOpenTo(chosen, 'translated') ? setFormat(chosen) : unlock())}
            />
            <View className="gap-2">
                <PillGroup
                    label={t('content.label')}
                    pills={exportContents(format).map(value => ({ value, label: t(`content.${value}`), locked: !isOpenTo(format, value) }))}
                    value={content}
                    onChange={chosen => (isOpenTo(format, chosen) ? setWanted(chosen) : unlock())}
                />
                <AppText variant="small" colour="ink-faint">
                    {t(`hint.${content}`)} {format === 'pdf' && !allows(tier, 'no-watermark') && t('watermarkHint')}
                </AppText>
            </View>
        </Sheet>
    );
}
