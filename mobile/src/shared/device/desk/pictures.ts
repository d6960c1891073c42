import type { Imaging, Picture } from '@facing/engine/ports';

/** The largest texture that every phone draws. */
export const MAX_TILE_SIDE = 4096;
const THUMBNAIL_WIDTH = 240;
const THUMBNAIL_MAX_ASPECT = 1.5;

/** A band across the picture as a JPEG, scaled down to `maxWidth`. */
export async function encodeBand(imaging: Imaging, picture: Picture, band: { top: number; height: number }, maxWidth: number): Promise<Uint8Array> {
    const { width } = picture;
    const scale = Math.min(1, maxWidth / width);
    const region = { centre: { x: width / 2, y: band.top + band.height / 2 }, width, height: band.height, angle: 0 };
    const size = { width: Math.round(width * scale), height: Math.max(1, Math.round(band.height * scale)) };
    return imaging.encode(await picture.sample(region, size), 'jpeg');
}

/** Of a tall strip, only the top. */
export function encodeThumbnail(imaging: Imaging, picture: Picture): Promise<Uint8Array> {
    return encodeBand(imaging, picture, { top: 0, height: Math.min(picture.height, picture.width * THUMBNAIL_MAX_ASPECT) }, THUMBNAIL_WIDTH);
}

export async function withPicture<Result>(opening: Promise<Picture>, work: (picture: Picture) => Promise<Result>): Promise<Result> {
    const picture = await opening;
    try {
        return await work(picture);
    } finally {
        picture.release();
    }
}
