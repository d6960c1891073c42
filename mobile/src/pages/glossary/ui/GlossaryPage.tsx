import { type ReactElement, useState } from 'react';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyView, GoneView, LoadingRows, Screen, SquareButton } from '@/shared/ui';

import { useDocument } from '@/entities/document';
import { type GlossaryEntry, useGlossary } from '@/entities/glossary';
import { EntryList, EntrySheet } from '@/features/edit-glossary';

import { RedoOffer } from './RedoOffer';

export function GlossaryPage(): ReactElement | null {
    const { t } = useTranslation('glossary');
    const { id } = useLocalSearchParams<{ id: string }>();
    const document = useDocument(id);
    const entries = useGlossary(id)?.entries;
    const [editing, setEditing] = useState<{ entry: GlossaryEntry | null } | null>(null);
    /** The glossary that the translation was made with, from the first edit until the offer to redo is answered. */
    const [before, setBefore] = useState<GlossaryEntry[] | null>(null);
    if (!document) return document === null ? <GoneView /> : null;

    function edit(entry: GlossaryEntry | null): void {
        setBefore(before ?? entries ?? null);
        setEditing({ entry });
    }

    function list(): ReactElement {
        if (!entries) return <LoadingRows />;
        return entries.length > 0 ? (
            <EntryList entries={entries} onPick={edit} />
        ) : (
            <EmptyView message={t('empty')} action={{ label: t('add'), onPress: () => edit(null) }} />
        );
    }

    return (
        <Screen
            list
            label={document.title}
            title={t('title')}
            aside={!!entries?.length && <SquareButton icon="add" colour="lime-ink" label={t('add')} onPress={() => edit(null)} />}
        >
            {list()}
            {before && entries && !editing && <RedoOffer document={document} before={before} after={entries} onSettled={() => setBefore(null)} />}
            {editing && entries && (
                <EntrySheet
                    document={document}
                    entry={editing.entry}
                    others={entries.filter(entry => entry.id !== editing.entry?.id)}
                    onClose={() => setEditing(null)}
                />
            )}
        </Screen>
    );
}
