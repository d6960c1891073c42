import { type ReactElement, type Ref, useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, type SharedValue, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { OFFSET_STEPS, viewOf } from '../lib/scroll-position';
import { useStage } from '../model/stage';
import type { FlowHandle, FlowProps } from '../model/types';
import { Spread } from './Spread';

const TURN = { duration: 200 };
const SWIPE_SLOP = 16;
/** A swipe turns the page if it would carry it this share of the way, counting a fling as lasting this long. */
const TURNING_SHARE = 0.25;
const FLING_SECONDS = 0.15;

interface LeafProps {
    ref?: Ref<Pick<FlowHandle, 'scrollBy'>>;
    index: number;
    startOffset: number;
    onOffset?: (offset: number) => void;
    onScroll?: ScrollViewProps['onScroll'];
}

/** One page on the screen. It scrolls only if it is tall, or has its passages under it. */
function Leaf({ ref, index, startOffset, onOffset, onScroll }: LeafProps): ReactElement {
    const { insets, viewport, zoom } = useStage();
    const scroller = useRef<ScrollView>(null);
    const place = useRef({ y: 0, height: 0, offset: startOffset });
    const scrollTo = (y: number): void => {
        place.current.y = clamp(y, 0, Math.max(0, place.current.height - viewport.height));
        scroller.current?.scrollTo({ y: place.current.y, animated: false });
    };
    useImperativeHandle(ref, () => ({ scrollBy: distance => scrollTo(place.current.y + distance) }));
    const pageHeight = (): number => Math.max(1, place.current.height - insets.top - insets.bottom);
    return (
        <ScrollView
            ref={scroller}
            className="web:touch-pan-y"
            contentContainerStyle={{ flexGrow: 1, paddingTop: insets.top, paddingBottom: insets.bottom }}
            scrollEnabled={zoom.settledScale === 1}
            showsVerticalScrollIndicator={false}
            scrollEventThrottle={16}
            onContentSizeChange={(_, height) => {
                place.current.height = height;
                scrollTo((place.current.offset / OFFSET_STEPS) * pageHeight());
            }}
            onScroll={event => {
                const { y } = event.nativeEvent.contentOffset;
                if (zoom.settledScale === 1) place.current.y = y;
                place.current.offset = Math.max(0, (y / pageHeight()) * OFFSET_STEPS);
                onOffset?.(place.current.offset);
                onScroll?.(event);
            }}
        >
            <Spread index={index} whole />
        </ScrollView>
    );
}

export function TurningPages({ ref, start, reversed, onMove, onScroll }: FlowProps & { reversed: boolean }): ReactElement {
    const { document, viewport, zoom } = useStage();
    const [opening] = useState(start);
    const [page, setPage] = useState(start.page);
    const leaf = useRef<Pick<FlowHandle, 'scrollBy'>>(null);
    // The page in view, with a fraction while it is being turned.
    const turned = useSharedValue(start.page);
    const stride = reversed ? -viewport.width : viewport.width;
    const last = document.pageCount - 1;

    const startOffsetOf = (index: number): number => (index === opening.page ? opening.offset : 0);
    const offset = startOffsetOf(page);
    useEffect(() => onMove({ page, offset }, viewOf(page)), [page, offset, onMove]);

    useImperativeHandle(ref, () => ({
        seek: next => {
            zoom.reset();
            turned.set(Math.abs(next - page) === 1 ? withTiming(next, TURN) : next);
            setPage(next);
        },
        scrollBy: distance => leaf.current?.scrollBy(distance),
    }));

    const { settledScale, noteGesture } = zoom;
    const swipe = useMemo(
        () =>
            settledScale > 1 || last === 0
                ? Gesture.Simultaneous()
                : Gesture.Pan()
                      .maxPointers(1)
                      .activeOffsetX([-SWIPE_SLOP, SWIPE_SLOP])
                      .failOffsetY([-SWIPE_SLOP, SWIPE_SLOP])
                      .onUpdate(event => turned.set(clamp(page - event.translationX / stride, Math.max(0, page - 1), Math.min(last, page + 1))))
                      .onEnd((event, completed) => {
                          const carried = -(event.translationX + event.velocityX * FLING_SECONDS) / stride;
                          const next = completed && Math.abs(carried) > TURNING_SHARE ? clamp(page + Math.sign(carried), 0, last) : page;
                          turned.set(withTiming(next, TURN));
                          scheduleOnRN(noteGesture);
                          scheduleOnRN(setPage, next);
                      }),
        [settledScale, last, page, stride, turned, noteGesture],
    );

    const leaves = [page - 1, page, page + 1].filter(index => index >= 0 && index <= last);
    return (
        <GestureDetector gesture={swipe} touchAction="pan-y">
            <View className="flex-1" collapsable={false}>
                {leaves.map(index => (
                    <Sliding key={index} index={index} turned={turned} stride={stride} hidden={index !== page}>
                        <Leaf
                            ref={index === page ? leaf : undefined}
                            index={index}
                            startOffset={startOffsetOf(index)}
                            onOffset={index === page ? scrolled => onMove({ page, offset: scrolled }, viewOf(page)) : undefined}
                            onScroll={onScroll}
                        />
                    </Sliding>
                ))}
            </View>
        </GestureDetector>
    );
}

interface SlidingProps {
    index: number;
    turned: SharedValue<number>;
    stride: number;
    hidden: boolean;
    children: ReactElement;
}

function Sliding({ index, turned, stride, hidden, children }: SlidingProps): ReactElement {
    const slide = useAnimatedStyle(() => ({ transform: [{ translateX: (index - turned.get()) * stride }] }));
    return (
        <Animated.View aria-hidden={hidden} style={[StyleSheet.absoluteFill, slide]}>
            {children}
        </Animated.View>
    );
}
