import { type ReactElement, useCallback, useImperativeHandle, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';

import { locate, OFFSET_STEPS } from '../lib/scroll-position';
import { useStage } from '../model/stage';
import type { FlowProps } from '../model/types';
import { Spread } from './Spread';

/**
 * Rows are measured as they appear, and a new list makes jumps of its own, so the list is held at its place for a few steps.
 * Steps, unlike a deadline, still come after those jumps when the thread is busy.
 */
const HOLD = { steps: 3, stepMs: 90 };
const UNMEASURED = { y: 0, height: 0 };

export function ScrollingPages({ ref, start, onMove, onScroll }: FlowProps): ReactElement {
    const { document, display, viewport, paneWidth, insets, zoom } = useStage();
    const { pageCount, strip } = document;
    const list = useRef<FlashListRef<number>>(null);
    const [firstIndex] = useState(start.page);
    const place = useRef({ position: start, offset: 0, held: true, sought: start.page });
    const pages = useMemo(() => Array.from({ length: pageCount }, (_, index) => index), [pageCount]);
    const room = viewport.height - insets.top - insets.bottom;

    // The header is as tall as the top bar, so a scroll offset is also the point of the column that lies just under that bar.
    const follow = useCallback(() => {
        const rowOf = (page: number): typeof UNMEASURED => list.current?.getLayout(page) ?? UNMEASURED;
        const now = place.current;
        const row = rowOf(now.position.page);
        if (row.height === 0) return;
        if (now.held) {
            const last = rowOf(pageCount - 1);
            now.offset = Math.max(0, Math.min(row.y + (row.height * now.position.offset) / OFFSET_STEPS, last.y + last.height - room));
            list.current?.scrollToOffset({ offset: now.offset, animated: false });
        }
        const { position, view } = locate({ pageCount, rowOf }, now.offset, room);
        if (!now.held && now.sought < 0) now.position = position;
        // Near the end a page cannot come to the top, yet it is the one that was asked for.
        onMove(now.position, now.sought > view.firstPage && now.sought <= view.lastPage ? { ...view, page: now.sought } : view);
    }, [pageCount, room, onMove]);

    const [jumps, setJumps] = useState(0);
    const [loaded, setLoaded] = useState(false);
    const shape = `${display === 'original' ? 'translated' : display} ${viewport.width}`;
    const [heldShape, setHeldShape] = useState(shape);
    if (shape !== heldShape) {
        // Before the list lays out its rows anew, which would move the position.
        place.current.held = true;
        setHeldShape(shape);
    }
    useLayoutEffect(() => {
        place.current.held = true;
        follow();
        const step = (left: number): void => {
            follow();
            if (left > 1) timer = setTimeout(step, HOLD.stepMs, left - 1);
            else place.current.held = false;
        };
        let timer = loaded ? setTimeout(step, HOLD.stepMs, HOLD.steps) : undefined;
        return () => clearTimeout(timer);
    }, [follow, shape, jumps, loaded]);

    useImperativeHandle(ref, () => ({
        seek: page => {
            Object.assign(place.current, { position: { page, offset: 0 }, sought: page, held: true });
            setJumps(count => count + 1);
        },
        scrollBy: distance => {
            place.current.offset = Math.max(0, Math.min(place.current.offset + distance, list.current!.getChildContainerDimensions().height - room));
            place.current.sought = -1;
            list.current?.scrollToOffset({ offset: place.current.offset, animated: false });
        },
    }));

    const row = useCallback(
        ({ item }: { item: number }) => (
            <View className={strip || item === pageCount - 1 ? '' : 'pb-1'}>
                <Spread key={item} index={item} />
            </View>
        ),
        [strip, pageCount],
    );

    return (
        <FlashList
            ref={list}
            testID="scrolling-pages"
            data={pages}
            extraData={shape}
            keyExtractor={String}
            renderItem={row}
            initialScrollIndex={firstIndex || undefined}
            drawDistance={paneWidth}
            maxItemsInRecyclePool={0}
            scrollEnabled={zoom.settledScale === 1}
            showsVerticalScrollIndicator={false}
            ListHeaderComponent={<View style={{ height: insets.top }} />}
            ListFooterComponent={<View style={{ height: insets.bottom }} />}
            onCommitLayoutEffect={follow}
            onScrollBeginDrag={() => void (place.current.held = false)}
            onLoad={() => setLoaded(true)}
            scrollEventThrottle={16}
            onScroll={event => {
                const now = place.current;
                const offset = event.nativeEvent.contentOffset.y;
                if (!now.held && Math.abs(offset - now.offset) > 1) now.sought = -1;
                // While zoomed, the pan is ahead of these events.
                if (zoom.settledScale === 1) now.offset = offset;
                if (!now.held) onScroll?.(event);
                follow();
            }}
        />
    );
}
