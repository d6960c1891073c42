import { View } from 'react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, toastFault } from '@/shared/ui';

import type { Chapter, LibraryDocument } from '@/entities/document';
import { translatePages, useJob } from '@/features/translate-document';

/** Offered while the chapter on screen has not been asked for. */
export function TranslateButtons({ document, chapter }: { document: LibraryDocument; chapter: Chapter }): ReactElement | null {
    const { t } = useTranslation('book');
    const held = useJob(document.id, job => job.hold !== null);
    if (held || (chapter.status !== 'untranslated' && chapter.status !== 'failed')) return null;
    return (
        <View className="flex-row gap-2 border-t border-line bg-page p-2">
            <ActionButton label={t('translateChapter')} small fill onPress={() => void translatePages(document, chapter).catch(toastFault)} />
            <ActionButton label={t('translateBook')} kind="outline" small fill onPress={() => void translatePages(document).catch(toastFault)} />
        </View>
    );
}
