import { type ReactElement, type Ref, useCallback, useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { type ScrollViewProps, StyleSheet, View } from 'react-native';
import type { Size } from '@facing/engine/page';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { type PageFlow, type ReadingMode, usePreferences } from '@/shared/preferences';
import { toastFault, useMeasured } from '@/shared/ui';

import type { LibraryDocument } from '@/entities/document';
import { InspectBlockSheet, type PickedBlock } from '@/features/inspect-block';
import { correctSource, translateAgain } from '@/features/translate-document';

import { viewOf } from '../lib/scroll-position';
import { usePagePicture } from '../model/page-picture';
import { useReadingPlace } from '../model/reading-place';
import { type Stage, StageContext } from '../model/stage';
import type { FlowHandle } from '../model/types';
import { useZoom } from '../model/zoom';
import { ScrollingPages } from './ScrollingPages';
import { TurningPages } from './TurningPages';

const NO_INSETS = { top: 0, bottom: 0 };
const PORTRAIT = { width: 5, height: 7 };

export type PageCanvasHandle = Pick<FlowHandle, 'seek'>;

interface PageCanvasProps {
    ref?: Ref<PageCanvasHandle>;
    document: LibraryDocument;
    mode: ReadingMode;
    flow?: PageFlow;
    /** What bars cover of the canvas's two ends. */
    insets?: Stage['insets'];
    onPage?: (page: number) => void;
    onTapPage?: () => void;
    onScroll?: ScrollViewProps['onScroll'];
}

function MeasuredCanvas({
    ref,
    document,
    mode,
    flow = 'scroll',
    insets = NO_INSETS,
    viewport,
    onPage,
    onTapPage,
    onScroll,
}: PageCanvasProps & { viewport: Size }): ReactElement {
    const layout = usePreferences(state => state.bilingualLayout);
    const display = mode === 'bilingual' ? layout : mode;
    const paneWidth = viewport.width / (display === 'side' ? 2 : 1);
    const pages = useRef<FlowHandle>(null);
    const zoom = useZoom(
        paneWidth,
        viewport.height,
        useCallback(distance => pages.current?.scrollBy(distance), []),
    );
    const { position, page, onMove } = useReadingPlace(document);
    const [picked, setPicked] = useState<PickedBlock | null>(null);
    const [firstPage] = useState(page);
    const { data: usualSize = PORTRAIT, isPending } = usePagePicture(document, firstPage);
    // Until the first page is drawn there is no flow to move, only its starting place.
    useImperativeHandle(ref, () => ({ seek: next => (pages.current ? pages.current.seek(next) : onMove({ page: next, offset: 0 }, viewOf(next))) }));
    useEffect(() => onPage?.(page), [page, onPage]);

    const { id } = document;
    const pickedBlockId = picked?.blockId ?? null;
    const onRetryBlock = useCallback((blockId: number) => void translateAgain(id, [blockId]).catch(toastFault), [id]);
    const stage = useMemo<Stage>(
        () => ({
            document,
            display,
            viewport,
            insets,
            paneWidth,
            usualSize,
            zoom,
            pickedBlockId,
            onPickBlock: (index, blockId) => setPicked({ page: index, blockId }),
            onRetryBlock,
            onTapPage,
        }),
        [document, display, viewport, insets, paneWidth, usualSize, zoom, pickedBlockId, onRetryBlock, onTapPage],
    );

    const { y, scale } = zoom;
    const { height } = viewport;
    const down = useAnimatedStyle(() => ({ transform: [{ translateY: y.get() + (height * (scale.get() - 1)) / 2 }, { scaleY: scale.get() }] }));
    const flowProps = { ref: pages, start: position.current, onMove, onScroll };
    const scrolls = flow === 'scroll' && document.pageCount > 1;

    return (
        <StageContext value={stage}>
            <GestureDetector gesture={zoom.gesture} touchAction={zoom.settledScale > 1 ? 'none' : 'pan-y'}>
                <View className="flex-1 overflow-hidden" collapsable={false}>
                    <Animated.View style={[StyleSheet.absoluteFill, down]}>
                        {!isPending && (scrolls ? <ScrollingPages {...flowProps} /> : <TurningPages {...flowProps} reversed={flow === 'right-to-left'} />)}
                    </Animated.View>
                </View>
            </GestureDetector>
            {picked && (
                <InspectBlockSheet
                    document={document}
                    picked={picked}
                    onPick={setPicked}
                    onRetry={onRetryBlock}
                    onCorrect={(blockId, text) => correctSource(id, blockId, text)}
                />
            )}
        </StageContext>
    );
}

/** A fixed document's pages with their translations, to scroll or turn, zoom and tap. It fills its parent. */
export function PageCanvas(props: PageCanvasProps): ReactElement {
    const [viewport, measuring] = useMeasured();
    return (
        <View className="flex-1" {...measuring}>
            {viewport && <MeasuredCanvas key={props.document.id} {...props} viewport={viewport} />}
        </View>
    );
}
