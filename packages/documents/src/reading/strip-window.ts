import type { Imaging, Picture } from '@facing/engine/ports';

import { joinBytes } from '../bytes';
import type { FixedDocument } from '../model';
import { sampleRows } from './rows';

/** Rows of RGBA pixels. */
export interface Band {
    rows: Uint8Array;
    height: number;
}

/** Up to `reach` rows of the strip at this width, from the slice at `index` on: downward from its top, or upward from its bottom. */
export async function bandFrom(strip: FixedDocument, index: number, step: 1 | -1, width: number, reach: number): Promise<Band> {
    const parts: Uint8Array[] = [];
    let height = 0;
    for (let at = index; height < reach && at >= 0 && at < strip.summary.pageCount; at += step) {
        // A damaged neighbour fails on its own page, not on this one.
        const slice = await strip.picture(at).catch(() => null);
        if (!slice) break;
        try {
            const scale = width / slice.width;
            const rows = Math.min(reach - height, Math.ceil(slice.height * scale));
            const taken = Math.min(slice.height, rows / scale);
            const top = step === 1 ? 0 : slice.height - taken;
            parts.push((await sampleRows(slice, top, top + taken, width, rows)).data);
            height += rows;
        } finally {
            slice.release();
        }
    }
    return { rows: joinBytes(step === 1 ? parts : parts.reverse()), height };
}

export async function wholeBand(slice: Picture): Promise<Band> {
    return { rows: (await sampleRows(slice, 0, slice.height, slice.width, slice.height)).data, height: slice.height };
}

export function stackBands(bands: Band[], width: number, imaging: Imaging): Promise<Picture> {
    return imaging.fromPixels({ width, height: bands.reduce((sum, band) => sum + band.height, 0), data: joinBytes(bands.map(band => band.rows)) });
}
