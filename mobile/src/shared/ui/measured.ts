import { type RefObject, useLayoutEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';

interface ViewSize {
    width: number;
    height: number;
}

interface Measuring {
    ref: RefObject<View | null>;
    onLayout: (event: LayoutChangeEvent) => void;
}

/** A view's size, and the props to give that view. The first size is read before the view is painted, since `onLayout` comes a frame later. */
export function useMeasured(): [ViewSize | null, Measuring] {
    const ref = useRef<View>(null);
    const [size, setSize] = useState<ViewSize | null>(null);

    function note({ width, height }: ViewSize): void {
        // A screen that is covered by another reports no size.
        if (width > 0) setSize(now => (now?.width === width && now.height === height ? now : { width, height }));
    }

    useLayoutEffect(() => {
        const box = ref.current?.getBoundingClientRect?.();
        if (box) note(box);
    }, []);
    return [size, { ref, onLayout: event => note(event.nativeEvent.layout) }];
}
