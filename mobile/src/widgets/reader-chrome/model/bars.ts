import { useCallback, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** How far the reader scrolls one way before the bars follow. */
const TRAVEL = 48;
/** A longer step is a jump to another page, which leaves the bars as they are. */
const LONGEST_STEP = 160;

export interface Bars {
    shown: boolean;
    toggle: () => void;
    /** For a vertical list: hides the bars on the way down, and shows them on the way up and at both ends. */
    onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

export function useBars(): Bars {
    const [shown, setShown] = useState(true);
    const scrolled = useRef({ offset: 0, travel: 0 });
    const toggle = useCallback(() => setShown(now => !now), []);
    const onScroll = useCallback(({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }: NativeSyntheticEvent<NativeScrollEvent>) => {
        const step = contentOffset.y - scrolled.current.offset;
        const sameWay = step * scrolled.current.travel >= 0;
        const travel = Math.abs(step) > LONGEST_STEP ? 0 : step + (sameWay ? scrolled.current.travel : 0);
        scrolled.current = { offset: contentOffset.y, travel };
        if (contentOffset.y < TRAVEL || contentOffset.y + layoutMeasurement.height > contentSize.height - TRAVEL) setShown(true);
        else if (Math.abs(travel) > TRAVEL) setShown(travel < 0);
    }, []);
    return { shown, toggle, onScroll };
}
