import { useCallback, useEffect, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { toastFault } from '@/shared/ui';

import { type LibraryDocument, type Position, savePosition } from '@/entities/document';

const SAVE_MS = 400;

export interface Destination extends Position {
    /** Marks the passage, for a search result. */
    marked?: boolean;
}

export interface Place {
    /** Where the text last opened. `jumps` counts the times that it did. */
    start: Destination;
    jumps: number;
    page: number;
    jump(to: Destination): void;
    move(to: Position): void;
}

/** Where the reader is in a book, kept for the next visit. */
export function usePlace({ id, lastPosition }: LibraryDocument): Place {
    const [{ start, jumps }, setStart] = useState<Pick<Place, 'start' | 'jumps'>>({ start: lastPosition, jumps: 0 });
    const [page, setPage] = useState(lastPosition.page);
    const save = useDebouncedCallback((position: Position) => savePosition(id, position).catch(toastFault), SAVE_MS, { leading: true, maxWait: SAVE_MS });
    useEffect(() => () => void save.flush(), [save]);

    const move = useCallback(
        (to: Position) => {
            setPage(to.page);
            void save(to);
        },
        [save],
    );
    function jump(to: Destination): void {
        setStart({ start: to, jumps: jumps + 1 });
        move(to);
    }
    return { start, jumps, page, jump, move };
}
