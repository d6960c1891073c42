import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { languageName } from '@/shared/i18n';
import { usePreferences } from '@/shared/preferences';

import { type LibraryDocument, useChapters } from '@/entities/document';
import { ExportButton } from '@/features/export-document';
import { translatePages, TranslationOptions } from '@/features/translate-document';
import { PageCanvas, type PageCanvasHandle, PageStatus } from '@/widgets/page-canvas';
import { ReaderFrame, useBars, useReadingMode } from '@/widgets/reader-chrome';

import { FlowChoice } from './FlowChoice';

export function Viewer({ document }: { document: LibraryDocument }): ReactElement {
    const { t } = useTranslation();
    const { title, kind, sourceLang, targetLang, pageCount } = document;
    const canvas = useRef<PageCanvasHandle>(null);
    const [page, setPage] = useState(document.lastPosition.page);
    const bars = useBars();
    const mode = useReadingMode();
    const chosenFlow = usePreferences(state => state.pageFlow);
    const turnable = pageCount > 1 && !document.strip;
    const flow = turnable ? chosenFlow : 'scroll';

    return (
        <ReaderFrame
            title={title}
            subtitle={sourceLang ? `${languageName(sourceLang)} → ${languageName(targetLang)}` : t(`kind.${kind}`)}
            barsShown={bars.shown}
            page={page}
            pageCount={pageCount}
            onSeek={next => canvas.current?.seek(next)}
            reversed={flow === 'right-to-left'}
            chapters={useChapters(document.id)}
            actions={<ExportButton document={document} onTranslateRest={translatePages} />}
            options={close => (
                <>
                    {turnable && <FlowChoice flow={flow} />}
                    <TranslationOptions document={document} onLeave={close} />
                </>
            )}
            status={<PageStatus document={document} page={page} />}
        >
            {insets => (
                <PageCanvas
                    ref={canvas}
                    document={document}
                    mode={mode}
                    flow={flow}
                    insets={insets}
                    onPage={setPage}
                    onTapPage={bars.toggle}
                    onScroll={bars.onScroll}
                />
            )}
        </ReaderFrame>
    );
}
