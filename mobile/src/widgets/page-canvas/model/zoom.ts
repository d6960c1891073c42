import { useEffect, useMemo, useState } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { cancelAnimation, clamp, type SharedValue, useAnimatedReaction, useSharedValue, withDecay, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DOUBLE_TAP_MS, type Taps, useTaps } from './taps';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
/** A pinch that ends below this goes back to the whole page. */
const LEAST_ZOOM = 1.08;
const TAP_SLOP = 12;
/** How far apart the two taps of a double tap may land. The gesture's own limit starts afresh with each touch. */
const DOUBLE_TAP_REACH = 36;
const GLIDE = { duration: 200 };

/** The whole canvas is scaled down the screen, and each pane across it, so that two panes show the same part of their pages. */
export interface Zoom extends Taps {
    scale: SharedValue<number>;
    x: SharedValue<number>;
    y: SharedValue<number>;
    /** The scale after the last gesture. */
    settledScale: number;
    gesture: ComposedGesture;
    reset: () => void;
}

export function useZoom(paneWidth: number, height: number, onOverscroll: (distance: number) => void): Zoom {
    const scale = useSharedValue(1);
    const x = useSharedValue(0);
    const y = useSharedValue(0);
    // All that fingers and momentum have moved down. It goes into `y` while that has room, and then into scrolling.
    const travel = useSharedValue(0);
    const pinchedPane = useSharedValue(0);
    const firstTap = useSharedValue({ x: 0, y: 0 });
    const [settledScale, setSettledScale] = useState(1);
    const taps = useTaps();

    useAnimatedReaction(
        () => travel.get(),
        (now, before) => {
            if (before === null || now === before) return;
            const wanted = y.get() + now - before;
            y.set(clamp(wanted, height * (1 - scale.get()), 0));
            if (wanted !== y.get()) scheduleOnRN(onOverscroll, (y.get() - wanted) / scale.get());
        },
    );

    const zoom = useMemo(() => {
        const { noteTouch, noteGesture } = taps;
        const zoomTo = (next: number, focalX: number, focalY: number, glide: boolean): void => {
            'worklet';
            const by = next / scale.get();
            const nextX = clamp(focalX - (focalX - x.get()) * by, paneWidth * (1 - next), 0);
            const nextY = clamp(focalY - (focalY - y.get()) * by, height * (1 - next), 0);
            cancelAnimation(travel);
            scale.set(glide ? withTiming(next, GLIDE) : next);
            x.set(glide ? withTiming(nextX, GLIDE) : nextX);
            y.set(glide ? withTiming(nextY, GLIDE) : nextY);
        };
        const settle = (next: number): void => {
            noteGesture();
            setSettledScale(next);
        };

        const pinch = Gesture.Pinch()
            .onStart(event => pinchedPane.set(Math.floor(event.focalX / paneWidth)))
            .onChange(event => zoomTo(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE), event.focalX - pinchedPane.get() * paneWidth, event.focalY, false))
            .onEnd(() => {
                const next = scale.get() < LEAST_ZOOM ? 1 : scale.get();
                if (next === 1) zoomTo(1, 0, 0, true);
                scheduleOnRN(settle, next);
            });
        const doubleTap = Gesture.Tap()
            .numberOfTaps(2)
            .maxDelay(DOUBLE_TAP_MS)
            .maxDistance(2 * TAP_SLOP)
            .onBegin(event => {
                firstTap.set({ x: event.x, y: event.y });
                scheduleOnRN(noteTouch);
            })
            .onStart(event => {
                if (Math.hypot(event.x - firstTap.get().x, event.y - firstTap.get().y) > DOUBLE_TAP_REACH) return;
                const next = settledScale > 1 ? 1 : DOUBLE_TAP_SCALE;
                zoomTo(next, event.x % paneWidth, event.y, true);
                scheduleOnRN(settle, next);
            });
        const pan = Gesture.Pan()
            .averageTouches(true)
            .minDistance(TAP_SLOP)
            .onBegin(() => cancelAnimation(travel))
            .onChange(event => {
                x.set(clamp(x.get() + event.changeX, paneWidth * (1 - scale.get()), 0));
                travel.set(travel.get() + event.changeY);
            })
            .onEnd(event => {
                if (scale.get() >= LEAST_ZOOM) {
                    x.set(withDecay({ velocity: event.velocityX, clamp: [paneWidth * (1 - scale.get()), 0] }));
                    travel.set(withDecay({ velocity: event.velocityY }));
                }
                scheduleOnRN(noteGesture);
            });

        const reset = (): void => {
            zoomTo(1, 0, 0, false);
            setSettledScale(1);
        };
        // The pan is left out rather than disabled: in a browser, a gesture that is enabled under a finger stops working.
        const gesture = settledScale > 1 ? Gesture.Simultaneous(pinch, doubleTap, pan) : Gesture.Simultaneous(pinch, doubleTap);
        return { scale, x, y, settledScale, gesture, reset, ...taps };
    }, [paneWidth, height, settledScale, scale, x, y, travel, pinchedPane, firstTap, taps]);

    // Panes of another size keep the zoom, within their new edges.
    useEffect(() => {
        x.set(clamp(x.get(), paneWidth * (1 - scale.get()), 0));
        y.set(clamp(y.get(), height * (1 - scale.get()), 0));
    }, [paneWidth, height, scale, x, y]);

    return zoom;
}
