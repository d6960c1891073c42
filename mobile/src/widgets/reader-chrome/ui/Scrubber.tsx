import { type ReactElement, useRef, useState } from 'react';
import { type GestureResponderEvent, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { AppText, SquareButton } from '@/shared/ui';

const THUMB = 16;
const FEWEST_DIGITS = 2;
const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export interface ScrubberProps {
    /** From 0. */
    page: number;
    pageCount: number;
    onSeek: (page: number) => void;
    /** The first page is on the right. */
    reversed?: boolean;
}

export function Scrubber({ page, pageCount, onSeek, reversed }: ScrubberProps): ReactElement {
    const { t } = useTranslation('viewer');
    const track = useRef({ left: 0, width: 1 });
    const [held, setHeld] = useState<number | null>(null);
    const shown = held ?? page;
    const last = pageCount - 1;
    const share = `${(100 * shown) / last}%` as const;
    const start = reversed ? 'right' : 'left';

    const pageAt = ({ nativeEvent }: GestureResponderEvent): number => {
        const along = Math.min(1, Math.max(0, (nativeEvent.pageX - track.current.left - THUMB / 2) / (track.current.width - THUMB)));
        return Math.round((reversed ? 1 - along : along) * last);
    };
    const step = (by: number): void => onSeek(Math.min(last, Math.max(0, page + by)));
    const stepButton = (icon: 'chevron-back' | 'chevron-forward', by: number): ReactElement => (
        <SquareButton icon={icon} label={t(by < 0 ? 'previousPage' : 'nextPage')} disabled={page === (by < 0 ? 0 : last)} onPress={() => step(by)} />
    );

    return (
        <View className="flex-row items-center gap-2">
            {stepButton('chevron-back', reversed ? 1 : -1)}
            <View
                accessible
                role="slider"
                aria-label={t('page')}
                aria-valuemin={1}
                aria-valuemax={pageCount}
                aria-valuenow={shown + 1}
                aria-valuetext={t('pageOf', { number: shown + 1, total: pageCount })}
                accessibilityActions={STEP_ACTIONS}
                onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName === 'increment' ? 1 : -1)}
                onLayout={({ nativeEvent }) => void (track.current.width = nativeEvent.layout.width)}
                onStartShouldSetResponder={() => true}
                onResponderTerminationRequest={() => false}
                onResponderGrant={event => {
                    track.current.left = event.nativeEvent.pageX - event.nativeEvent.locationX;
                    setHeld(pageAt(event));
                }}
                onResponderMove={event => setHeld(pageAt(event))}
                onResponderRelease={event => {
                    setHeld(null);
                    onSeek(pageAt(event));
                }}
                onResponderTerminate={() => setHeld(null)}
                className="h-target flex-1 justify-center px-2"
            >
                <View className="h-1 justify-center bg-line" style={{ pointerEvents: 'none' }}>
                    <View className="absolute h-1 bg-lime-ink" style={{ [start]: 0, width: share }} />
                    <View className="absolute -mx-2 h-4 w-4 rounded bg-lime-ink" style={{ [start]: share }} />
                </View>
            </View>
            <AppText variant="choice" colour="ink-faint" style={{ fontVariant: ['tabular-nums'] }} aria-hidden>
                <AppText variant="choice" colour="lime-ink">
                    {String(shown + 1).padStart(Math.max(FEWEST_DIGITS, String(pageCount).length), '0')}
                </AppText>
                {` / ${String(pageCount).padStart(FEWEST_DIGITS, '0')}`}
            </AppText>
            {stepButton('chevron-forward', reversed ? -1 : 1)}
        </View>
    );
}
