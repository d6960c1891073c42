import { Fault } from '@facing/contract';
import type { ImageInfo, Skia, SkImage } from '@shopify/react-native-skia';

import { measurePicture } from '../imaging';
import type { Size } from '../page';
import type { Imaging, Picture, Pixels, Region } from '../ports';

type SkiaApi = typeof Skia;

// Skia's enums by value: importing them would load the native module.
const RGBA_8888 = 4;
const PREMULTIPLIED = 2;
const LINEAR_FILTER = 1;
const MIPMAPS = { none: 0, linear: 2 };
const ENCODINGS = { jpeg: 3, png: 4 };
const JPEG_QUALITY = 92;
/** Past this reduction plain interpolation skips pixels, and thin strokes with them. */
const MIPMAP_FROM = 2;

const infoOf = ({ width, height }: Size): ImageInfo => ({ width, height, colorType: RGBA_8888, alphaType: PREMULTIPLIED });

function drawRegion(skia: SkiaApi, image: SkImage, region: Region, size: Size): Pixels {
    // A surface in memory: a texture could not hold a long strip, and reading one back is slow.
    const surface = skia.Surface.Make(size.width, size.height);
    if (!surface) throw new Error(`Skia could not make a surface of ${size.width} by ${size.height}.`);
    const canvas = surface.getCanvas();
    canvas.clear(skia.Color('white'));
    canvas.translate(size.width / 2, size.height / 2);
    canvas.scale(size.width / region.width, size.height / region.height);
    canvas.rotate(-region.angle, 0, 0);
    const reduction = Math.min(region.width / size.width, region.height / size.height);
    canvas.drawImageOptions(image, -region.centre.x, -region.centre.y, LINEAR_FILTER, reduction > MIPMAP_FROM ? MIPMAPS.linear : MIPMAPS.none);
    const data = canvas.readPixels(0, 0, infoOf(size)) as Uint8Array;
    surface.dispose();
    return { width: size.width, height: size.height, data };
}

function pictureOf(skia: SkiaApi, image: SkImage): Picture {
    return {
        width: image.width(),
        height: image.height(),
        sample: async (region, size) => drawRegion(skia, image, region, size),
        release: () => image.dispose(),
    };
}

function imageOfPixels(skia: SkiaApi, pixels: Pixels): SkImage {
    const data = skia.Data.fromBytes(pixels.data);
    const image = skia.Image.MakeImage(infoOf(pixels), data, pixels.width * 4);
    if (!image) throw new Error(`Skia could not hold a picture of ${pixels.width} by ${pixels.height}.`);
    return image;
}

/** Imaging on react-native-skia's `Skia` object. Skia applies the EXIF rotation as it decodes. */
export function createSkiaImaging(skia: SkiaApi): Imaging {
    return {
        async decode(bytes) {
            measurePicture(bytes);
            const image = skia.Image.MakeImageFromEncoded(skia.Data.fromBytes(bytes));
            if (!image) throw new Fault('FILE_CORRUPT', 'The picture could not be decoded.');
            return pictureOf(skia, image);
        },
        fromPixels: async pixels => pictureOf(skia, imageOfPixels(skia, pixels)),
        async encode(pixels, format) {
            const image = imageOfPixels(skia, pixels);
            const bytes = image.encodeToBytes(ENCODINGS[format], JPEG_QUALITY);
            image.dispose();
            return bytes;
        },
    };
}
