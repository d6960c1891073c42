import type { Point, Size } from '../page';

/** A rectangle of a picture, turned `angle` degrees clockwise about its centre. */
export interface Region extends Size {
    centre: Point;
    angle: number;
}

/** Opaque RGBA, row after row. */
export interface Pixels extends Size {
    data: Uint8Array;
}

/** A decoded picture: upright after its EXIF rotation, with transparency laid on white. */
export interface Picture extends Size {
    /** The region, set upright and smoothly stretched to `size`. What lies outside the picture is white. */
    sample(region: Region, size: Size): Promise<Pixels>;
    release(): void;
}

export interface Imaging {
    /** JPEG, PNG, WebP, GIF or BMP. Anything else is a FILE_CORRUPT fault. */
    decode(bytes: Uint8Array): Promise<Picture>;
    fromPixels(pixels: Pixels): Promise<Picture>;
    encode(pixels: Pixels, format: 'png' | 'jpeg'): Promise<Uint8Array>;
}
