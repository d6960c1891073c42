import { isFault } from '@facing/contract';
import type { Size } from '@facing/engine/page';

import type { FixedDocument } from '../model';
import { isBlank, sampleRows, shadesOf } from '../reading/rows';

const SAMPLED_SLICES = 10;
/** Printed pages are at most about 1.6 times as tall as wide. */
const STRIP_ASPECT = 1.7;
const SEAM_SAMPLES = 256;
const SAME_PICTURE_CORRELATION = 0.8;

/** Pages of a printed comic are equally wide too, so slices must also be tall, or carry one drawing across a cut. */
export async function looksLikeStrip(comic: FixedDocument): Promise<boolean> {
    try {
        const sizes: Size[] = [];
        while (sizes.length < Math.min(comic.summary.pageCount, SAMPLED_SLICES)) sizes.push(await comic.pageSize(sizes.length));
        if (sizes.length < 2 || sizes.slice(sizes.length > 2 ? 1 : 0).some(size => size.width !== sizes[sizes.length - 1].width)) return false;
        if (sizes.filter(size => size.height >= size.width * STRIP_ASPECT).length >= sizes.length / 2) return true;
        return await drawingCrossesCuts(comic, sizes.length);
    } catch (error) {
        // A damaged page reports itself when it is shown.
        if (isFault(error)) return false;
        throw error;
    }
}

async function drawingCrossesCuts(comic: FixedDocument, count: number): Promise<boolean> {
    let bottom: number[] = [];
    let balance = 0;
    for (let index = 0; index < count && Math.abs(balance) < 2; index++) {
        const picture = await comic.picture(index);
        try {
            const rowAt = async (y: number): Promise<number[]> => shadesOf(await sampleRows(picture, y, y + 1, SEAM_SAMPLES, 1));
            const top = await rowAt(0);
            if (index > 0 && !(isBlank(top) && isBlank(bottom))) balance += correlation(bottom, top) > SAME_PICTURE_CORRELATION ? 1 : -1;
            bottom = await rowAt(picture.height - 1);
        } finally {
            picture.release();
        }
    }
    return balance > 0;
}

function correlation(a: number[], b: number[]): number {
    const centred = (values: number[]): number[] => {
        const mean = values.reduce((sum, value) => sum + value, 0) / values.length;
        return values.map(value => value - mean);
    };
    const dot = (x: number[], y: number[]): number => x.reduce((sum, value, index) => sum + value * y[index], 0);
    const [x, y] = [centred(a), centred(b)];
    return dot(x, y) / (Math.sqrt(dot(x, x) * dot(y, y)) || 1);
}
