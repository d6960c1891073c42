import type { FixedDocument } from '@facing/documents/model';
import type { FileStore, Imaging } from '@facing/engine/ports';

import type { PageView, StoredFile } from '../types';
import { encodeBand, MAX_TILE_SIDE, withPicture } from './pictures';

/** For each document. Without a limit, reading a long PDF would fill the phone. */
export const KEPT_VIEWS = 200;

export interface PageViews {
    draw(file: StoredFile, index: number, document: FixedDocument): Promise<PageView>;
}

const viewsOf = (file: StoredFile): string => `${file.folder}/views`;
/** Written after the tiles, so that it vouches for them. */
const recordOf = (file: StoredFile, index: number): string => `${viewsOf(file)}/${index}/view.json`;

/** The view drawn before, found without opening the document. One that cannot be read is drawn again. */
export function findView(files: Pick<FileStore, 'read'>, file: StoredFile, index: number): Promise<PageView | null> {
    return files.read(recordOf(file, index)).then(
        record => JSON.parse(new TextDecoder().decode(record)),
        () => null,
    );
}

export function createPageViews(files: FileStore, imaging: Imaging): PageViews {
    async function drawTiles(file: StoredFile, index: number, document: FixedDocument): Promise<PageView> {
        const folder = `${viewsOf(file)}/${index}`;
        const { width, height } = await document.pageSize(index);
        if (document.encodedPicture && Math.max(width, height) <= MAX_TILE_SIDE) {
            const { kind, pageCount, strip } = document.summary;
            const isOwnFile = kind === 'image' && !strip && pageCount === file.paths.length;
            const path = isOwnFile ? file.paths[index] : `${folder}/page`;
            if (!isOwnFile) await files.write(path, await document.encodedPicture(index));
            return { width, height, tiles: [{ path, top: 0, height }] };
        }
        return withPicture(document.picture(index), async picture => {
            const tiles: PageView['tiles'] = [];
            const step = Math.ceil(height / Math.ceil(height / Math.max(width, MAX_TILE_SIDE)));
            for (let top = 0; top < height; top += step) {
                const tile = { path: `${folder}/${top}.jpg`, top, height: Math.min(step, height - top) };
                await files.write(tile.path, await encodeBand(imaging, picture, tile, MAX_TILE_SIDE));
                tiles.push(tile);
            }
            return { width, height, tiles };
        });
    }

    async function forgetFarthest(file: StoredFile, index: number): Promise<void> {
        const nearestFirst = (await files.list(viewsOf(file))).map(Number).sort((a, b) => Math.abs(a - index) - Math.abs(b - index));
        for (const far of nearestFirst.slice(KEPT_VIEWS)) {
            await files.remove(recordOf(file, far));
            await files.remove(`${viewsOf(file)}/${far}`);
        }
    }

    return {
        async draw(file, index, document) {
            const view = await drawTiles(file, index, document);
            await files.write(recordOf(file, index), new TextEncoder().encode(JSON.stringify(view)));
            await forgetFarthest(file, index);
            return view;
        },
    };
}
