import { type ReactElement, useState } from 'react';
import { FlatList, View } from 'react-native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';

import { describeFault } from '@/shared/i18n';
import { AppText, SearchBox, Sheet, Touchable } from '@/shared/ui';

import { type Chapter, chapterAt, chapterTitle, searchDocument, type SearchHit } from '@/entities/document';

import { excerptOf } from '../lib/excerpt';

const MOST_HITS = 200;
const TYPING_MS = 150;

interface SearchSheetProps {
    documentId: string;
    chapters: Chapter[];
    open: boolean;
    onPick: (hit: SearchHit) => void;
    onClose: () => void;
}

export function SearchSheet({ documentId, chapters, open, onPick, onClose }: SearchSheetProps): ReactElement {
    const { t } = useTranslation('book');
    const [typed, setTyped] = useState('');
    const [text] = useDebounce(typed.trim(), TYPING_MS);
    const {
        data: hits,
        error,
        isPlaceholderData,
    } = useQuery({
        queryKey: ['search', documentId, text],
        queryFn: () => searchDocument(documentId, text, MOST_HITS),
        enabled: open,
        staleTime: 0,
        gcTime: 0,
        placeholderData: keepPreviousData,
    });

    function summary(): string {
        if (error) return describeFault(error);
        if (!text || !hits || (isPlaceholderData && hits.length === 0)) return t('search.hint');
        return hits.length === MOST_HITS ? t('search.first', { count: MOST_HITS }) : t('search.found', { count: hits.length });
    }

    function row({ item }: { item: SearchHit }): ReactElement {
        const chapter = chapterAt(chapters, item.block.pageIndex);
        return (
            <Touchable onPress={() => onPick(item)} className="gap-1 border-t border-line px-4 py-3">
                <AppText variant="label" colour="lime-ink" numberOfLines={1}>
                    {t(`search.${item.side}`)} · {chapter && chapterTitle(chapter)}
                </AppText>
                <AppText variant="small">{excerptOf(item.side === 'source' ? item.block.sourceText : item.block.translatedText!, text)}</AppText>
            </Touchable>
        );
    }

    return (
        <Sheet open={open} list title={t('search.title')} onClose={onClose}>
            <View className="gap-2 px-4 pb-3">
                <SearchBox label={t('search.field')} value={typed} onChange={setTyped} autoFocus />
                <AppText variant="small" colour="ink-faint" role="status">
                    {summary()}
                </AppText>
            </View>
            <FlatList data={hits} keyExtractor={hit => String(hit.block.id)} renderItem={row} keyboardShouldPersistTaps="handled" />
        </Sheet>
    );
}
