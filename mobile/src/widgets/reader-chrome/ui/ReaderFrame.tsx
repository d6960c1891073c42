import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TextPlace, useMeasured } from '@/shared/ui';

import type { Chapter } from '@/entities/document';

import { ChapterSheet } from './ChapterSheet';
import { ModeSwitch } from './ModeSwitch';
import { OptionsSheet } from './OptionsSheet';
import { Scrubber, type ScrubberProps } from './Scrubber';
import { TopBar } from './TopBar';

const SLIDE = { duration: 200 };

/** The bars lie over the content, which pads its two ends by this much. */
export interface BarInsets {
    top: number;
    bottom: number;
}

interface ReaderFrameProps extends ScrubberProps {
    title: string;
    subtitle: string;
    barsShown: boolean;
    /** With more than one, the title opens their list. */
    chapters?: Chapter[];
    describeChapter?: (chapter: Chapter) => string;
    /** Square buttons in the top bar. */
    actions?: ReactNode;
    /** Groups for the options sheet, after the bilingual layout. */
    options?: (close: () => void) => ReactNode;
    /** Progress and notices, above the bottom bar. They stay when the bars hide. */
    status?: ReactNode;
    children: (insets: BarInsets) => ReactNode;
}

export function ReaderFrame({
    title,
    subtitle,
    barsShown,
    chapters = [],
    describeChapter,
    actions,
    options,
    status,
    children,
    ...paging
}: ReaderFrameProps): ReactElement {
    const safe = useSafeAreaInsets();
    const [sheet, setSheet] = useState<'chapters' | 'options' | null>(null);
    const [topBar, measuringTop] = useMeasured();
    const [bottomBar, measuringBottom] = useMeasured();
    const [top, bottom] = [topBar?.height ?? 0, bottomBar?.height ?? 0];
    const insets = useMemo(() => ({ top, bottom }), [top, bottom]);
    const close = (): void => setSheet(null);

    const rising = useAnimatedStyle(() => ({ transform: [{ translateY: withTiming(barsShown ? 0 : -top, SLIDE) }] }));
    const sinking = useAnimatedStyle(() => ({ transform: [{ translateY: withTiming(barsShown ? 0 : bottom, SLIDE) }] }));
    const following = useAnimatedStyle(() => ({ transform: [{ translateY: withTiming(barsShown ? 0 : bottom - safe.bottom, SLIDE) }] }));
    const sides = { paddingLeft: safe.left, paddingRight: safe.right };

    return (
        <View className="flex-1 overflow-hidden bg-well">
            <View className="flex-1" style={sides}>
                {top > 0 && bottom > 0 && children(insets)}
            </View>
            <TextPlace place="bar">
                <Animated.View style={[styles.across, { top: 0 }, rising]}>
                    <View {...measuringTop} className="border-b border-line bg-page" style={[sides, { paddingTop: safe.top }]}>
                        <TopBar
                            title={title}
                            subtitle={subtitle}
                            actions={actions}
                            onChapters={chapters.length > 1 ? () => setSheet('chapters') : undefined}
                            onOptions={() => setSheet('options')}
                        />
                    </View>
                </Animated.View>
                <Animated.View style={[styles.across, styles.passThrough, sides, { bottom }, following]}>
                    <View className="w-full max-w-column self-center" style={styles.passThrough}>
                        {status}
                    </View>
                </Animated.View>
                <Animated.View style={[styles.across, { bottom: 0 }, sinking]}>
                    <View {...measuringBottom} className="border-t border-line bg-page" style={[sides, { paddingBottom: safe.bottom }]}>
                        <View className="w-full max-w-column gap-2 self-center p-2">
                            {paging.pageCount > 1 && <Scrubber {...paging} />}
                            <ModeSwitch />
                        </View>
                    </View>
                </Animated.View>
            </TextPlace>
            <ChapterSheet
                open={sheet === 'chapters'}
                chapters={chapters}
                page={paging.page}
                describe={describeChapter}
                onSeek={paging.onSeek}
                onClose={close}
            />
            <OptionsSheet open={sheet === 'options'} onClose={close}>
                {options?.(close)}
            </OptionsSheet>
        </View>
    );
}

const styles = StyleSheet.create({
    across: { position: 'absolute', left: 0, right: 0 },
    passThrough: { pointerEvents: 'box-none' },
});
