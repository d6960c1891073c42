import { stopIfCancelled } from '@facing/contract';
import type { Size } from '@facing/engine/page';
import { createQueue } from '@facing/engine/queue';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import { queryClient } from '@/shared/api';
import { desk, files } from '@/shared/device';

import { type LibraryDocument, pageQuery, storedFileOf } from '@/entities/document';

/** Long enough for a change of mode, and short enough that the URIs stay valid. */
const KEPT_MS = 3_000;

export interface PagePicture extends Size {
    tiles: { uri: string; top: number; height: number }[];
}

const inTurn = createQueue();

/** Pages are drawn one at a time, and one that has scrolled past before its turn is skipped. */
function pictureQuery(document: LibraryDocument, index: number): UseQueryOptions<PagePicture> {
    return {
        queryKey: ['page-picture', document.id, index],
        gcTime: KEPT_MS,
        queryFn: ({ signal }) =>
            inTurn(async () => {
                stopIfCancelled(signal);
                const { tiles, ...size } = await desk.viewPage(await storedFileOf(document), index);
                return { ...size, tiles: await Promise.all(tiles.map(async ({ path, ...band }) => ({ ...band, uri: await files.uri(path) }))) };
            }),
    };
}

export function usePagePicture(document: LibraryDocument, index: number): UseQueryResult<PagePicture> {
    return useQuery(pictureQuery(document, index));
}

/** Starts on the picture and text of the page that a document will open at, while its screen is being built. */
export function preparePage(document: LibraryDocument): void {
    void queryClient.prefetchQuery(pictureQuery(document, document.lastPosition.page));
    void queryClient.prefetchQuery(pageQuery(document.id, document.lastPosition.page));
}
