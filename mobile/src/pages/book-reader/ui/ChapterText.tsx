import { type ReactElement, useRef } from 'react';
import { type NativeScrollEvent, type NativeSyntheticEvent, View } from 'react-native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { describeFault } from '@/shared/i18n';
import { usePreferences } from '@/shared/preferences';
import { ActionButton, EmptyView, useCramped } from '@/shared/ui';

import { type Chapter, DOCUMENT_KEYS, type LibraryDocument, listBlocks, type PlacedBlock, type Position } from '@/entities/document';
import { type BarInsets, useReadingMode } from '@/widgets/reader-chrome';

import type { Destination } from '../model/place';
import { Passage } from './Passage';

/** Keeps the chapter's end clear of the buttons and notices above the bottom bar, the tallest of which has two rows of actions. */
const STATUS_ROOM = 240;
/** A passage with less than this showing under the top bar has been read. */
const SLIVER = 12;

interface ChapterTextProps {
    document: LibraryDocument;
    chapter: Chapter;
    /** Where it opens. Give the component a new key to go elsewhere. */
    start: Destination;
    insets: BarInsets;
    onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
    onMove: (position: Position) => void;
    onNext?: () => void;
}

export function ChapterText({ document, chapter, start, insets, onScroll, onMove, onNext }: ChapterTextProps): ReactElement | null {
    const { t } = useTranslation(['book', 'common']);
    const mode = useReadingMode();
    const chosenLayout = usePreferences(state => state.bilingualLayout);
    // Two columns of enlarged text would break words apart.
    const layout = useCramped() ? 'interleaved' : chosenLayout;
    const list = useRef<FlashListRef<PlacedBlock>>(null);
    const arrived = useRef(false);
    const query = useQuery({ queryKey: [...DOCUMENT_KEYS.all(document.id), 'text', chapter.id], queryFn: () => listBlocks(document.id, chapter), gcTime: 0 });
    const blocks = query.data;
    if (!blocks)
        return query.error && <EmptyView message={describeFault(query.error)} action={{ label: t('common:retry'), onPress: () => void query.refetch() }} />;

    const first = Math.max(
        0,
        blocks.findIndex(block => block.pageIndex > start.page || (block.pageIndex === start.page && block.order >= start.offset)),
    );

    async function arrive(): Promise<void> {
        // The list starts with the passage under the top bar.
        if (first > 0) await list.current?.scrollToIndex({ index: first, viewOffset: -insets.top });
        arrived.current = true;
    }

    function follow(event: NativeSyntheticEvent<NativeScrollEvent>): void {
        if (!list.current || !arrived.current) return;
        onScroll(event);
        const edge = event.nativeEvent.contentOffset.y + insets.top + SLIVER - list.current.getFirstItemOffset();
        let index = Math.max(0, list.current.getFirstVisibleIndex());
        while ((list.current.getLayout(index + 1)?.y ?? Infinity) <= edge) index++;
        if (blocks?.[index]) onMove({ page: blocks[index].pageIndex, offset: blocks[index].order });
    }

    return (
        <FlashList
            ref={list}
            data={blocks}
            keyExtractor={block => String(block.id)}
            getItemType={block => (block.figure === undefined ? 'text' : 'figure')}
            renderItem={({ item, index }) => (
                <Passage document={document} opened={item} mode={mode} layout={layout} marked={!!start.marked && index === first} />
            )}
            initialScrollIndex={first > 0 ? first : undefined}
            onLoad={() => void arrive()}
            onScroll={follow}
            ListHeaderComponent={<View style={{ height: insets.top }} />}
            ListFooterComponent={
                <View className="w-full max-w-column self-center p-4" style={{ paddingBottom: insets.bottom + STATUS_ROOM }}>
                    {onNext && <ActionButton label={t('nextChapter')} kind="outline" onPress={onNext} />}
                </View>
            }
        />
    );
}
