import { memo, type ReactElement, useRef } from 'react';
import { View } from 'react-native';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { formatDate, languageName } from '@/shared/i18n';
import { AppText, Glyph, ProgressLine, SquareButton, Tag, Touchable } from '@/shared/ui';

import { documentRoute, type LibraryDocument } from '@/entities/document';
import { isMetered, useTier } from '@/entities/entitlement';
import { engineOf, usesGlossary } from '@/features/translate-document';
import { preparePage } from '@/widgets/page-canvas';

import { DocumentCover } from './DocumentCover';

export interface DocumentActions {
    onRename: (document: LibraryDocument) => void;
    onDelete: (document: LibraryDocument) => void;
}

function DeleteEdge(): ReactElement {
    return (
        <View aria-hidden className="w-20 items-center justify-center rounded bg-coral">
            <Glyph name="trash" size={24} colour="on-coral" />
        </View>
    );
}

export const DocumentRow = memo(function DocumentRow({ document, onRename, onDelete }: DocumentActions & { document: LibraryDocument }): ReactElement {
    const { t } = useTranslation(['library', 'common']);
    const tier = useTier();
    const swipeable = useRef<SwipeableMethods>(null);
    // In a browser, the end of a swipe is also a click.
    const swiped = useRef(false);
    const percent = Math.floor(100 * document.progress);
    const source = document.sourceLang ? languageName(document.sourceLang) : t('row.undetected');

    function open(): void {
        if (document.layout === 'fixed') preparePage(document);
        router.push(documentRoute(document));
    }

    function askToDelete(): void {
        swipeable.current?.close();
        onDelete(document);
    }

    return (
        <View className="px-4 pb-2">
            <Swipeable
                ref={swipeable}
                overshootRight={false}
                renderRightActions={() => <DeleteEdge />}
                onSwipeableOpenStartDrag={() => (swiped.current = true)}
                onSwipeableOpen={askToDelete}
                onSwipeableClose={() => (swiped.current = false)}
            >
                <View className="flex-row rounded border border-line bg-surface">
                    <Touchable
                        onPress={() => !swiped.current && open()}
                        onLongPress={() => !swiped.current && onRename(document)}
                        className="flex-1 flex-row gap-3 py-3 pl-3"
                    >
                        <DocumentCover document={document} />
                        <View className="flex-1 justify-between gap-1">
                            <AppText variant="strong" numberOfLines={2}>
                                {document.title}
                            </AppText>
                            <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
                                <Tag label={t(`common:kind.${document.kind}`)} />
                                <AppText variant="caption" colour="ink-soft">
                                    {t('row.pair', { source, target: languageName(document.targetLang) })}
                                </AppText>
                                {engineOf(document, tier) === 'online' && (
                                    <Tag accent label={t(usesGlossary(document, tier) ? 'row.glossary' : 'row.online')} />
                                )}
                                {isMetered(tier, document.kind) && percent < 100 && <Tag label={t('row.metered')} />}
                            </View>
                            <AppText variant="caption" colour="ink-faint">
                                {t('row.progress', { percent, date: formatDate(document.updatedAt) })}
                            </AppText>
                            <View aria-hidden>
                                <ProgressLine fraction={document.progress} label={document.title} />
                            </View>
                        </View>
                    </Touchable>
                    <SquareButton
                        icon="ellipsis-vertical"
                        colour="ink-faint"
                        borderless
                        label={t('row.more', { title: document.title })}
                        onPress={() => onRename(document)}
                    />
                </View>
            </Swipeable>
        </View>
    );
});
