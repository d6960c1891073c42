import { memo, type ReactElement } from 'react';
import { FlashList } from '@shopify/flash-list';

import type { LibraryDocument } from '@/entities/document';

import { type DocumentActions, DocumentRow } from './DocumentRow';

interface DocumentListProps extends DocumentActions {
    documents: LibraryDocument[];
    onEndReached: () => void;
}

/** Memoized, since the library draws again as it loses focus, just when a document should be opening. */
export const DocumentList = memo(function DocumentList({ documents, onEndReached, ...actions }: DocumentListProps): ReactElement {
    return (
        <FlashList
            data={documents}
            keyExtractor={document => document.id}
            renderItem={({ item }) => <DocumentRow document={item} {...actions} />}
            onEndReached={onEndReached}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            maintainVisibleContentPosition={{ disabled: true }}
        />
    );
});
