import { type RefObject, useCallback, useEffect, useRef, useState } from 'react';

import { toastFault } from '@/shared/ui';

import { type LibraryDocument, type Position, savePosition } from '@/entities/document';
import { usePagesInView } from '@/features/translate-document';

import { viewOf } from '../lib/scroll-position';
import type { FlowProps, PagesInView } from './types';

const SAVE_DELAY_MS = 300;

interface ReadingPlace {
    position: RefObject<Position>;
    page: number;
    onMove: FlowProps['onMove'];
}

/** Follows the reader: has the pages in view translated first, and stores the position once it rests. */
export function useReadingPlace({ id, lastPosition, pageCount }: LibraryDocument): ReadingPlace {
    const first = Math.min(lastPosition.page, pageCount - 1);
    const position = useRef({ ...lastPosition, page: first });
    const [view, setView] = useState(viewOf(first));
    const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
    const save = useCallback(() => void savePosition(id, position.current).catch(toastFault), [id]);
    usePagesInView(id, view.firstPage, view.lastPage);
    useEffect(() => save, [save]);

    const onMove = useCallback(
        (next: Position, seen: PagesInView) => {
            setView(now => (now.page === seen.page && now.firstPage === seen.firstPage && now.lastPage === seen.lastPage ? now : seen));
            if (next.page === position.current.page && next.offset === position.current.offset) return;
            position.current = next;
            clearTimeout(timer.current);
            timer.current = setTimeout(save, SAVE_DELAY_MS);
        },
        [save],
    );
    return { position, page: view.page, onMove };
}
