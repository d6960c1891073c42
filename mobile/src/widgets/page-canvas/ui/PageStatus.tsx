import { View } from 'react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { wordFault } from '@/shared/i18n';
import { Notice, toastFault } from '@/shared/ui';

import { type LibraryDocument, usePage } from '@/entities/document';
import { JobNotice, resumeJob } from '@/features/translate-document';

/** The work on the page in view, or why it shows no translation. */
export function PageStatus({ document, page: index }: { document: LibraryDocument; page: number }): ReactElement {
    const { t } = useTranslation(['viewer', 'common']);
    const page = usePage(document.id, index);
    const retry = { label: t('common:retry'), onPress: () => void resumeJob(document.id).catch(toastFault) };
    return (
        <View className="gap-2 p-2" style={{ pointerEvents: 'box-none' }}>
            {page?.error && !page.read && <Notice failure message={wordFault(page.error)} actions={[retry]} />}
            {document.pageCount === 1 && page?.read && page.blocks.length === 0 && <Notice message={t('noText')} />}
            <JobNotice document={document} page={index} isDue={page?.status === 'recognized'} />
        </View>
    );
}
