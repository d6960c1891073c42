import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { BilingualLayout, ReadingMode } from '@/shared/preferences';
import type { ColourName } from '@/shared/theme';
import { ActionButton, AppText, toastFault } from '@/shared/ui';

import { type LibraryDocument, type PlacedBlock, usePage } from '@/entities/document';
import { translateAgain } from '@/features/translate-document';

import { Figure } from './Figure';
import { PassageText } from './PassageText';

interface PassageProps {
    document: LibraryDocument;
    /** As it was when the chapter opened. It stands in until the live page has loaded. */
    opened: PlacedBlock;
    mode: ReadingMode;
    layout: BilingualLayout;
    /** A search led here. */
    marked: boolean;
}

export const Passage = memo(function Passage({ document, opened, mode, layout, marked }: PassageProps): ReactElement {
    const { t } = useTranslation(['book', 'common']);
    const block = usePage(document.id, opened.pageIndex)?.blocks.find(live => live.id === opened.id) ?? opened;
    const { role, translatedText } = block;
    const source = (colour: ColourName): ReactElement => (
        <PassageText passage={{ text: block.sourceText, spans: block.spans ?? [] }} role={role} language={document.sourceLang} colour={colour} />
    );

    function texts(): ReactElement {
        if (mode === 'original') return source('ink');
        if (translatedText === null) return source(mode === 'translated' ? 'ink-faint' : 'ink-soft');
        const translation = (
            <PassageText passage={{ text: translatedText, spans: block.translatedSpans ?? [] }} role={role} language={document.targetLang} colour="ink" />
        );
        if (mode === 'translated' || translatedText === block.sourceText) return translation;
        const side = layout === 'side';
        return (
            <View className={side ? 'flex-row gap-3' : 'gap-2'}>
                <View className={side ? 'flex-1' : ''}>{source('ink-soft')}</View>
                <View className={side ? 'flex-1 border-l border-line pl-3' : 'border-l-2 border-lime-ink pl-3'}>{translation}</View>
            </View>
        );
    }

    return (
        <View
            className={`w-full max-w-column gap-2 self-center px-4 pb-2 ${role === 'heading' ? 'pt-6' : 'pt-2'} ${marked ? 'bg-lime-haze' : 'bg-transparent'}`}
        >
            {block.figure !== undefined && <Figure document={document} figure={block.figure} />}
            {block.sourceText !== '' && texts()}
            {block.failed && mode !== 'original' && (
                <View className="flex-row flex-wrap items-center justify-between gap-2">
                    <AppText variant="small" colour="coral" style={{ flexShrink: 1 }}>
                        {t('passageFailed')}
                    </AppText>
                    <ActionButton
                        label={t('common:retry')}
                        kind="outline"
                        small
                        onPress={() => void translateAgain(document.id, [block.id]).catch(toastFault)}
                    />
                </View>
            )}
        </View>
    );
});
