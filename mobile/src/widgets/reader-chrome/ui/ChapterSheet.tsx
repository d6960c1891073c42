import { View } from 'react-native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkRow, Sheet } from '@/shared/ui';

import { type Chapter, chapterAt, chapterTitle } from '@/entities/document';

interface ChapterSheetProps {
    open: boolean;
    chapters: Chapter[];
    page: number;
    describe?: (chapter: Chapter) => string;
    onSeek: (page: number) => void;
    onClose: () => void;
}

export function ChapterSheet({ open, chapters, page, describe, onSeek, onClose }: ChapterSheetProps): ReactElement {
    const { t } = useTranslation('viewer');
    const current = chapterAt(chapters, page);
    const row = ({ item }: { item: Chapter }): ReactElement => (
        <View className="px-4 pb-2">
            <LinkRow
                title={chapterTitle(item)}
                detail={describe?.(item) ?? t('pageNumber', { number: item.firstPage + 1 })}
                chosen={item === current}
                onPress={() => {
                    onClose();
                    onSeek(item.firstPage);
                }}
            />
        </View>
    );
    return (
        <Sheet open={open} title={t('chapters')} onClose={onClose} list>
            <FlashList data={chapters} keyExtractor={chapter => chapter.id} initialScrollIndex={Math.max(0, (current?.index ?? 0) - 1)} renderItem={row} />
        </Sheet>
    );
}
