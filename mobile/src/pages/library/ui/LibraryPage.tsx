import { type ReactElement, useCallback, useState } from 'react';
import { useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';

import { describeFault } from '@/shared/i18n';
import { ActionButton, ConfirmSheet, EmptyView, LoadingRows, Screen, SquareButton, toastFault, useCramped } from '@/shared/ui';

import type { LibraryDocument } from '@/entities/document';
import { ImportSheet } from '@/features/import-document';
import { KeptCapturesRow } from '@/widgets/intake';

import { deleteDocument, type Filters, NO_FILTERS, useLibraryRows, useLibraryTotals } from '../model/library';
import { DocumentList } from './DocumentList';
import { LibraryFilters } from './LibraryFilters';
import { RenameSheet } from './RenameSheet';

const TYPING_MS = 80;

export function LibraryPage(): ReactElement {
    const { t } = useTranslation(['library', 'common']);
    const inFront = useIsFocused();
    const [filters, setFilters] = useState(NO_FILTERS);
    const changeFilters = useCallback((change: Partial<Filters>) => setFilters(now => ({ ...now, ...change })), []);
    const [text] = useDebounce(filters.text, TYPING_MS);
    const { documents, error, loadMore, reload } = useLibraryRows({ ...filters, text }, inFront);
    const totals = useLibraryTotals(inFront);
    const [importing, setImporting] = useState(false);
    const [renaming, setRenaming] = useState<LibraryDocument | null>(null);
    const [doomed, setDoomed] = useState<LibraryDocument | null>(null);
    const importAction = { label: t('import.title'), icon: 'add', onPress: () => setImporting(true) } as const;
    const cramped = useCramped();
    const stocked = !!totals?.documents;

    function rows(): ReactElement {
        if (error) return <EmptyView message={describeFault(error)} action={{ label: t('common:retry'), onPress: reload }} />;
        if (!documents || !totals) return <LoadingRows />;
        if (!stocked) return <EmptyView message={t('empty')} action={importAction} />;
        if (documents.length === 0)
            return <EmptyView message={t('noMatch')} action={{ label: t('showAll'), kind: 'outline', onPress: () => setFilters(NO_FILTERS) }} />;
        return <DocumentList documents={documents} onEndReached={loadMore} onRename={setRenaming} onDelete={setDoomed} />;
    }

    return (
        <Screen
            list
            place="tab"
            label={stocked ? t('count', { count: totals.documents }) : t('common:appName')}
            title={t('common:library')}
            aside={stocked && (cramped ? <SquareButton {...importAction} colour="lime-ink" /> : <ActionButton {...importAction} />)}
        >
            <KeptCapturesRow />
            {stocked && <LibraryFilters filters={filters} languages={totals.languages} onChange={changeFilters} />}
            {rows()}
            <ImportSheet open={importing} onClose={() => setImporting(false)} />
            {renaming && (
                <RenameSheet
                    document={renaming}
                    onClose={() => setRenaming(null)}
                    onDelete={() => {
                        setDoomed(renaming);
                        setRenaming(null);
                    }}
                />
            )}
            {doomed && (
                <ConfirmSheet
                    open
                    destructive
                    title={t('delete.title', { title: doomed.title })}
                    message={t('delete.detail')}
                    confirmLabel={t('common:delete')}
                    onConfirm={() => void deleteDocument(doomed).catch(toastFault)}
                    onClose={() => setDoomed(null)}
                />
            )}
        </Screen>
    );
}
