import { View } from 'react-native';
import { countSourceChars } from '@facing/contract';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, TextPlace, toast, toastFault } from '@/shared/ui';

import { type LibraryDocument, listTranslatedBlocks } from '@/entities/document';
import { allowanceLeftOf, useEntitlement, useTier } from '@/entities/entitlement';
import type { GlossaryEntry } from '@/entities/glossary';
import { affectedPassages } from '@/features/edit-glossary';
import { translateAgain, usesGlossary } from '@/features/translate-document';

interface RedoOfferProps {
    document: LibraryDocument;
    before: GlossaryEntry[];
    after: GlossaryEntry[];
    onSettled: () => void;
}

/** Offers to translate again only the passages that the edits affect, and says what that costs. */
export function RedoOffer({ document, before, after, onSettled }: RedoOfferProps): ReactElement | null {
    const { t } = useTranslation('glossary');
    const { id, sourceLang } = document;
    const active = usesGlossary(document, useTier());
    const charsLeft = useEntitlement(allowanceLeftOf);
    const { data: affected } = useQuery({
        queryKey: ['affected', id, before, after],
        queryFn: async () => affectedPassages(await listTranslatedBlocks(id), before, after, sourceLang!),
        enabled: sourceLang !== null,
        gcTime: 0,
    });
    if (!affected?.length) return null;

    const chars = countSourceChars(affected.map(block => block.sourceText));
    const cost = charsLeft === null ? t('redo.cost', { chars }) : t('redo.costOf', { chars, left: charsLeft });

    async function redo(blockIds: number[]): Promise<void> {
        await translateAgain(id, blockIds);
        toast(t('redo.started'));
        onSettled();
    }

    const later = { label: t('redo.leave'), onPress: onSettled };
    const now = { label: t('redo.action'), onPress: () => void redo(affected.map(block => block.id)).catch(toastFault) };
    return (
        <View className="p-4 pt-2">
            <TextPlace place="frame">
                <Notice
                    icon="refresh"
                    message={t('redo.affected', { count: affected.length })}
                    detail={active ? cost : t('redo.inactive')}
                    actions={active ? [now, later] : [later]}
                />
            </TextPlace>
        </View>
    );
}
