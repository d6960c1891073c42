import { Image } from 'expo-image';
import { useRecyclingState } from '@shopify/flash-list';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { desk } from '@/shared/device';

import { type LibraryDocument, storedFileOf, useFileUri } from '@/entities/document';

const BEFORE_LOADING = { width: 240, height: 160 };

export function Figure({ document, figure }: { document: LibraryDocument; figure: string }): ReactElement | null {
    const { t } = useTranslation('book');
    const path = useQuery({ queryKey: ['figure', document.id, figure], queryFn: async () => desk.figure(await storedFileOf(document), figure) });
    const uri = useFileUri(path.data ?? null).data;
    const [{ width, height }, setSize] = useRecyclingState(BEFORE_LOADING, [figure]);
    if (path.isError || path.data === null) return null;
    return (
        <Image
            source={uri}
            recyclingKey={figure}
            cachePolicy="none"
            accessibilityLabel={t('picture')}
            contentFit="contain"
            onLoad={({ source }) => source.width > 0 && source.height > 0 && setSize(source)}
            style={{ width: '100%', maxWidth: width, aspectRatio: width / height, alignSelf: 'center' }}
        />
    );
}
