import { memo, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { describeFault } from '@/shared/i18n';
import { AppText, Notice } from '@/shared/ui';

import { usePage } from '@/entities/document';

import { usePagePicture } from '../model/page-picture';
import { useStage } from '../model/stage';
import { PageFace } from './PageFace';
import { Passages } from './Passages';

/** On a tablet a scrolling page stops growing here. */
const WIDEST_PAGE = 900;
/** A page that would shrink below this share of the pane to fit its height is scrolled instead. */
const NARROWEST_FIT = 0.6;
const GUTTER = 2;

/** Holds its place on screen while its content zooms across inside it. */
function Pane({ children }: { children: ReactNode }): ReactElement {
    const { paneWidth, zoom } = useStage();
    const { x, scale } = zoom;
    const across = useAnimatedStyle(() => ({ transform: [{ translateX: x.get() + (paneWidth * (scale.get() - 1)) / 2 }, { scaleX: scale.get() }] }));
    return (
        <View style={styles.pane}>
            <Animated.View style={[styles.content, { width: paneWidth }, across]}>{children}</Animated.View>
        </View>
    );
}

/** A page as the reading mode shows it: alone, beside its translation, or above its passages. With `whole` it fits the screen's height. */
export const Spread = memo(function Spread({ index, whole }: { index: number; whole?: boolean }): ReactElement {
    const { t } = useTranslation(['viewer', 'common']);
    const { document, display, paneWidth, viewport, insets, usualSize, zoom, onTapPage } = useStage();
    const { data: picture, error, refetch } = usePagePicture(document, index);
    const page = usePage(document.id, index);
    const size = picture ?? (page?.read ? page : usualSize);

    const room = viewport.height - insets.top - insets.bottom;
    const fitted = (room * size.width) / size.height;
    const fits = whole && display !== 'interleaved' && fitted >= NARROWEST_FIT * Math.min(paneWidth, room);
    const width = Math.floor(Math.min(paneWidth, fits ? fitted : WIDEST_PAGE));
    const height = Math.max(1, Math.round((width * size.height) / size.width));

    const face = (translated: boolean): ReactElement => (
        <View role="group" aria-label={t('pageNumber', { number: index + 1 })} style={{ width, height }}>
            {picture ? (
                <PageFace index={index} picture={picture} width={width} height={height} translated={translated} />
            ) : (
                <View className="flex-1 items-center justify-center bg-surface p-4">
                    {error ? (
                        <View className="w-full">
                            <Notice failure message={describeFault(error)} actions={[{ label: t('common:retry'), onPress: () => void refetch() }]} />
                        </View>
                    ) : (
                        <AppText variant="display" colour="ink-faint">
                            {index + 1}
                        </AppText>
                    )}
                </View>
            )}
        </View>
    );

    return (
        <Pressable accessible={false} focusable={false} onPress={() => onTapPage && zoom.onSingleTap(onTapPage)} style={[styles.row, whole && styles.whole]}>
            {display === 'side' && <Pane>{face(false)}</Pane>}
            <Pane>
                {face(display === 'translated' || display === 'side')}
                {display === 'interleaved' && page && <Passages page={page} />}
            </Pane>
            {display === 'side' && <View className="absolute bottom-0 top-0 bg-well" style={{ left: paneWidth - GUTTER / 2, width: GUTTER }} />}
        </Pressable>
    );
});

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', cursor: 'auto' },
    whole: { flexGrow: 1 },
    pane: { flex: 1, overflow: 'hidden' },
    content: { alignItems: 'center' },
});
