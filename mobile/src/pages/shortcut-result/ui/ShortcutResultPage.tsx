import { View } from 'react-native';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GoneView } from '@/shared/ui';

import { type LibraryDocument, useOpenedDocument } from '@/entities/document';
import { FREE_DAY, useAbility, useUsageToday } from '@/entities/entitlement';
import { ExportButton } from '@/features/export-document';
import { translatePages, TranslationOptions } from '@/features/translate-document';
import { PageCanvas, PageStatus } from '@/widgets/page-canvas';
import { ReaderFrame, useBars, useReadingMode } from '@/widgets/reader-chrome';

function Result({ document }: { document: LibraryDocument }): ReactElement {
    const { t } = useTranslation('inbox');
    const bars = useBars();
    const mode = useReadingMode();
    const usage = useUsageToday();
    const metered = !useAbility('unlimited') && usage;
    return (
        <ReaderFrame
            title={t('shortcut.title')}
            subtitle={metered ? t('shortcut.usesLeft', { count: Math.max(0, FREE_DAY.shortcutUses - usage.shortcutUses) }) : t('shortcut.saved')}
            barsShown={bars.shown}
            page={0}
            pageCount={1}
            onSeek={() => undefined}
            actions={<ExportButton document={document} onTranslateRest={translatePages} />}
            options={close => <TranslationOptions document={document} onLeave={close} />}
            status={<PageStatus document={document} page={0} />}
        >
            {insets => <PageCanvas document={document} mode={mode} insets={insets} onTapPage={bars.toggle} onScroll={bars.onScroll} />}
        </ReaderFrame>
    );
}

export function ShortcutResultPage(): ReactElement {
    const document = useOpenedDocument(useLocalSearchParams<{ id: string }>().id);
    if (document === undefined) return <View className="flex-1 bg-well" />;
    return document?.kind === 'screen' ? <Result key={document.id} document={document} /> : <GoneView />;
}
