import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { languageName } from '@/shared/i18n';
import { ActionButton, Notice, Sheet, SquareButton } from '@/shared/ui';

import { type LibraryDocument, usePage } from '@/entities/document';

import { CopyableText } from './CopyableText';
import { CorrectionSheet } from './CorrectionSheet';

export interface PickedBlock {
    page: number;
    blockId: number;
}

interface InspectBlockSheetProps {
    document: LibraryDocument;
    picked: PickedBlock;
    /** Null closes the sheet. */
    onPick: (picked: PickedBlock | null) => void;
    onRetry: (blockId: number) => void;
    onCorrect: (blockId: number, sourceText: string) => Promise<void>;
}

/** A block's source and its whole translation, to copy, retry or correct. */
export function InspectBlockSheet({ document, picked, onPick, onRetry, onCorrect }: InspectBlockSheetProps): ReactElement | null {
    const { t } = useTranslation(['viewer', 'common']);
    const page = usePage(document.id, picked.page);
    const [correcting, setCorrecting] = useState(false);
    const at = page?.blocks.findIndex(block => block.id === picked.blockId) ?? -1;
    if (!page || at < 0) return null;

    const { blocks } = page;
    const { id, sourceText, translatedText, failed } = blocks[at];
    if (correcting) return <CorrectionSheet sourceText={sourceText} onSubmit={text => onCorrect(id, text)} onClose={() => setCorrecting(false)} />;

    const step = (by: number): void => onPick({ page: page.index, blockId: blocks[at + by].id });
    const footer = (
        <View className="flex-row gap-2">
            <SquareButton icon="chevron-back" label={t('passage.previous')} disabled={at === 0} onPress={() => step(-1)} />
            <ActionButton label={t('correction.open')} kind="outline" small fill onPress={() => setCorrecting(true)} />
            <SquareButton icon="chevron-forward" label={t('passage.next')} disabled={at === blocks.length - 1} onPress={() => step(1)} />
        </View>
    );
    const translating = page.status === 'translating';
    return (
        <Sheet open title={t('passage.title', { number: at + 1, total: blocks.length })} onClose={() => onPick(null)} footer={footer}>
            <CopyableText
                label={document.sourceLang ? languageName(document.sourceLang) : t('passage.source')}
                text={sourceText}
                copyLabel={t('passage.copySource')}
            />
            {translatedText !== null ? (
                <CopyableText label={languageName(document.targetLang)} text={translatedText} copyLabel={t('passage.copyTranslation')} prominent />
            ) : failed && !translating ? (
                <Notice failure message={t('passage.failed')} actions={[{ label: t('common:retry'), onPress: () => onRetry(id) }]} />
            ) : (
                <Notice icon="hourglass-outline" message={t(translating ? 'passage.translating' : 'passage.waiting')} />
            )}
        </Sheet>
    );
}
