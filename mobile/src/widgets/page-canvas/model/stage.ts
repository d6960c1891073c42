import { createContext, useContext } from 'react';
import type { Size } from '@facing/engine/page';

import type { BilingualLayout } from '@/shared/preferences';

import type { LibraryDocument } from '@/entities/document';

import type { Zoom } from './zoom';

/** What every page on the canvas is shown by. */
export interface Stage {
    document: LibraryDocument;
    display: 'translated' | 'original' | BilingualLayout;
    viewport: Size;
    insets: { top: number; bottom: number };
    /** The viewport's width, or half of it side by side. */
    paneWidth: number;
    /** Stands in for the size of a page that is not drawn yet. */
    usualSize: Size;
    zoom: Zoom;
    pickedBlockId: number | null;
    onPickBlock: (page: number, blockId: number) => void;
    onRetryBlock: (blockId: number) => void;
    onTapPage?: () => void;
}

export const StageContext = createContext<Stage | null>(null);

export function useStage(): Stage {
    return useContext(StageContext)!;
}
