import { View } from 'react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, toastFault } from '@/shared/ui';

import { type Chapter, type LibraryDocument, useQueuedCount } from '@/entities/document';
import { translatePages, useJob } from '@/features/translate-document';

/** Offered while there is something left to ask for. */
export function TranslateButtons({ document, chapter }: { document: LibraryDocument; chapter: Chapter }): ReactElement | null {
    const { t } = useTranslation('book');
    const working = useQueuedCount(document.id) > 0;
    const held = useJob(document.id, job => job.hold !== null);
    const chapterOpen = chapter.status === 'untranslated' || chapter.status === 'failed';
    if (held || document.progress === 1 || (working && !chapterOpen)) return null;
    return (
        <View className="flex-row flex-wrap gap-2 rounded bg-page">
            {chapterOpen && <ActionButton label={t('translateChapter')} small fill onPress={() => void translatePages(document, chapter).catch(toastFault)} />}
            <ActionButton label={t('translateBook')} kind="outline" small fill onPress={() => void translatePages(document).catch(toastFault)} />
        </View>
    );
}
