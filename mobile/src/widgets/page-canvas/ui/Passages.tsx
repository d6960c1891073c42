import { View } from 'react-native';
import { hasLetters } from '@facing/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, SquareButton, Tag, Touchable } from '@/shared/ui';

import type { Block, Page } from '@/entities/document';

import { useStage } from '../model/stage';

function Passage({ page, block, number }: { page: number; block: Block; number: number }): ReactElement {
    const { t } = useTranslation('viewer');
    const { zoom, onPickBlock, onRetryBlock } = useStage();
    const { sourceText, translatedText } = block;
    const failed = block.failed && translatedText === null;
    return (
        <View className="flex-row items-center border-b border-line px-4">
            <Touchable onPress={() => zoom.onSingleTap(() => onPickBlock(page, block.id))} className="flex-1 flex-row items-start gap-3 py-3">
                <View className="mt-1">
                    <Tag label={String(number)} accent />
                </View>
                <View className="flex-1 gap-0.5">
                    {translatedText !== sourceText && (
                        <AppText variant="book" colour="ink-soft">
                            {sourceText}
                        </AppText>
                    )}
                    <AppText variant={translatedText === null ? 'small' : 'strong'} colour={failed ? 'coral' : translatedText === null ? 'ink-faint' : 'ink'}>
                        {translatedText ?? t(failed ? 'passage.failed' : 'passage.waiting')}
                    </AppText>
                </View>
            </Touchable>
            {failed && <SquareButton icon="refresh" label={t('retryPassage', { text: sourceText })} onPress={() => onRetryBlock(block.id)} />}
        </View>
    );
}

/** Each passage followed by its translation, numbered as on the page above. */
export function Passages({ page }: { page: Page }): ReactElement {
    return (
        <View className="w-full max-w-column self-center bg-page">
            {page.blocks.map((block, at) => hasLetters(block.sourceText) && <Passage key={block.id} page={page.index} block={block} number={at + 1} />)}
        </View>
    );
}
