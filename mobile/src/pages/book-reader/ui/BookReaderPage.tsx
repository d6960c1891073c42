import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { GoneView, SquareButton } from '@/shared/ui';

import { type Chapter, chapterAt, chapterTitle, type LibraryDocument, type SearchHit, useChapters, useOpenedDocument } from '@/entities/document';
import { ExportButton } from '@/features/export-document';
import { JobNotice, translatePages, TranslationOptions, usePagesInView } from '@/features/translate-document';
import { ReaderFrame, useBars } from '@/widgets/reader-chrome';

import { usePlace } from '../model/place';
import { ChapterText } from './ChapterText';
import { SearchSheet } from './SearchSheet';
import { TranslateButtons } from './TranslateButtons';

function BookReader({ document, chapters }: { document: LibraryDocument; chapters: Chapter[] }): ReactElement {
    const { t } = useTranslation('book');
    const bars = useBars();
    const { start, jumps, page, jump, move } = usePlace(document);
    const [searching, setSearching] = useState(false);
    const chapter = chapterAt(chapters, start.page) ?? chapters[0];
    const next = chapters.at(chapter.index + 1);
    usePagesInView(document.id, page, page);

    function showHit({ block }: SearchHit): void {
        setSearching(false);
        jump({ page: block.pageIndex, offset: block.order, marked: true });
    }

    return (
        <>
            <ReaderFrame
                title={document.title}
                subtitle={chapterTitle(chapter)}
                barsShown={bars.shown}
                chapters={chapters}
                describeChapter={({ status }) => t(`status.${status}`)}
                page={page}
                pageCount={document.pageCount}
                onSeek={to => jump({ page: to, offset: 0 })}
                actions={
                    <>
                        <SquareButton icon="search" label={t('search.title')} onPress={() => setSearching(true)} />
                        <ExportButton document={document} onTranslateRest={translatePages} />
                    </>
                }
                options={close => <TranslationOptions document={document} onLeave={close} />}
                status={
                    <>
                        <View className="p-2" style={{ pointerEvents: 'box-none' }}>
                            <JobNotice document={document} page={page} />
                        </View>
                        {bars.shown && <TranslateButtons document={document} chapter={chapter} />}
                    </>
                }
            >
                {insets => (
                    <ChapterText
                        key={jumps}
                        document={document}
                        chapter={chapter}
                        start={start}
                        insets={insets}
                        onScroll={bars.onScroll}
                        onMove={move}
                        onNext={next && (() => jump({ page: next.firstPage, offset: 0 }))}
                    />
                )}
            </ReaderFrame>
            <SearchSheet documentId={document.id} chapters={chapters} open={searching} onPick={showHit} onClose={() => setSearching(false)} />
        </>
    );
}

export function BookReaderPage(): ReactElement | null {
    const { id } = useLocalSearchParams<{ id: string }>();
    const document = useOpenedDocument(id);
    const chapters = useChapters(id);
    if (document === null) return <GoneView />;
    return document && chapters?.length ? <BookReader document={document} chapters={chapters} /> : null;
}
