import { type ReactElement, useMemo } from 'react';
import { Pressable, View } from 'react-native';
import { hasLetters } from '@facing/contract';
import { type Box, growBox } from '@facing/engine/page';
import type { TypesetBlock } from '@facing/engine/typesetting';
import { useTranslation } from 'react-i18next';

import { METRICS } from '@/shared/theme';
import { AppText, Glyph, Touchable } from '@/shared/ui';

import type { Block, Page } from '@/entities/document';

import { placedAt, scaledBox, thumbSized } from '../lib/targets';
import { useStage } from '../model/stage';

const OUTLINE_MARGIN = 3;
const RETRY_WIDTH = 140;

interface BlockTargetsProps {
    page: Page;
    /** The translations that show on this copy of the page; null on the original. */
    set: TypesetBlock[] | null;
    scale: number;
}

function RetryButton({ block, under, pageHeight }: { block: Block; under: Box; pageHeight: number }): ReactElement {
    const { t } = useTranslation(['viewer', 'common']);
    const { onRetryBlock } = useStage();
    const y = Math.min(under.y + under.h - METRICS.target / 4, pageHeight - METRICS.target);
    const place = { x: under.x + (under.w - RETRY_WIDTH) / 2, y, w: RETRY_WIDTH, h: METRICS.target };
    return (
        <View className="items-center" style={[placedAt(place), { pointerEvents: 'box-none' }]}>
            <Touchable aria-label={t('retryPassage', { text: block.sourceText })} onPress={() => onRetryBlock(block.id)} className="justify-center">
                <View className="flex-row items-center gap-1 rounded bg-coral px-1.5 py-0.5">
                    <Glyph name="refresh" size={12} colour="on-coral" />
                    <AppText variant="label" colour="on-coral" maxFontSizeMultiplier={1.2}>
                        {t('common:retry')}
                    </AppText>
                </View>
            </Touchable>
        </View>
    );
}

/** A button over each block, with an outline while it waits, has failed or is picked. */
export function BlockTargets({ page, set, scale }: BlockTargetsProps): ReactElement {
    const { display, pickedBlockId, onPickBlock, zoom } = useStage();
    const { boxes, targets } = useMemo(() => {
        const bounds = new Map(set?.map(block => [block.order, block.bounds]));
        const boxes = page.blocks.map(block => growBox(scaledBox(bounds.get(block.order) ?? block.bbox, scale), OUTLINE_MARGIN));
        return { boxes, targets: thumbSized(boxes, METRICS.target) };
    }, [page, set, scale]);

    const isUntranslated = (block: Block): boolean => set !== null && block.translatedText === null && hasLetters(block.sourceText);

    function outlineOf(block: Block): string | null {
        if (block.id === pickedBlockId) return 'border-2 border-lime';
        if (!isUntranslated(block)) return null;
        return block.failed ? 'border-2 border-coral' : 'border border-lime bg-lime-haze';
    }

    return (
        <>
            {page.blocks.map((block, at) => {
                const outline = outlineOf(block);
                const inside = placedAt({ ...boxes[at], x: boxes[at].x - targets[at].x, y: boxes[at].y - targets[at].y });
                return (
                    <Pressable
                        key={block.id}
                        role="button"
                        testID={set ? 'translated-block' : 'original-block'}
                        aria-label={(set && block.translatedText) || block.sourceText}
                        aria-busy={isUntranslated(block) && !block.failed}
                        onPress={() => zoom.onSingleTap(() => onPickBlock(page.index, block.id))}
                        className="rounded active:bg-lime-haze"
                        style={placedAt(targets[at])}
                    >
                        {outline && <View className={`rounded ${outline}`} style={inside} />}
                        {display === 'interleaved' && hasLetters(block.sourceText) && (
                            <View className="absolute rounded bg-lime px-0.5" style={{ left: inside.left - 8, top: inside.top - 12 }}>
                                <AppText variant="label" colour="on-lime" allowFontScaling={false} numberOfLines={1}>
                                    {at + 1}
                                </AppText>
                            </View>
                        )}
                    </Pressable>
                );
            })}
            {page.blocks.map(
                (block, at) =>
                    block.failed && isUntranslated(block) && <RetryButton key={block.id} block={block} under={boxes[at]} pageHeight={page.height * scale} />,
            )}
        </>
    );
}
