import type { PageContent } from '@facing/engine/page';
import type { Picture } from '@facing/engine/ports';

import type { OpenDocument } from '../model';
import { readSlice } from './read-slice';

export type Recognize = (picture: Picture) => Promise<PageContent>;

/** A page's passages: its own text where it has sound text, and otherwise what `recognize` finds in its picture. */
export async function readPage(opened: OpenDocument, index: number, recognize: Recognize): Promise<PageContent> {
    if (opened.layout === 'flowing') return opened.text(index);
    const ownText = await opened.text(index);
    if (ownText) return ownText;
    const picture = await opened.picture(index);
    try {
        return await (opened.joinSlicesWith ? readSlice(opened, index, picture, opened.joinSlicesWith, recognize) : recognize(picture));
    } finally {
        picture.release();
    }
}
