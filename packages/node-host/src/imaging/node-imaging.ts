import { Fault } from '@facing/contract';
import { MAX_PICTURE_PIXELS, measurePicture } from '@facing/engine/imaging';
import type { Imaging, Picture, Pixels } from '@facing/engine/ports';
import sharp from 'sharp';

import { convertHeic } from './heic';
import { halve, resample } from './resample';

const JPEG_QUALITY = 92;

function pictureOf(pixels: Pixels): Picture {
    const halvings = [pixels];
    return {
        width: pixels.width,
        height: pixels.height,
        async sample(region, size) {
            const level = Math.max(0, Math.floor(Math.log2(Math.min(region.width / size.width, region.height / size.height))));
            while (halvings.length <= level) halvings.push(halve(halvings[halvings.length - 1]));
            const scale = 2 ** -level;
            const centre = { x: region.centre.x * scale, y: region.centre.y * scale };
            return resample(halvings[level], { centre, width: region.width * scale, height: region.height * scale, angle: region.angle }, size);
        },
        release: () => void halvings.splice(0),
    };
}

async function decodeWithSharp(bytes: Uint8Array): Promise<Pixels> {
    const upright = sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: MAX_PICTURE_PIXELS });
    const { data, info } = await upright.flatten({ background: 'white' }).toColourspace('srgb').ensureAlpha().raw().toBuffer({ resolveWithObject: true });
    return { width: info.width, height: info.height, data };
}

/** sharp has no BMP decoder. */
async function decodeBmp(bytes: Uint8Array): Promise<Pixels> {
    const { createCanvas, loadImage } = await import('@napi-rs/canvas');
    const image = await loadImage(bytes);
    const context = createCanvas(image.width, image.height).getContext('2d', { alpha: false });
    context.drawImage(image, 0, 0);
    return { width: image.width, height: image.height, data: new Uint8Array(context.getImageData(0, 0, image.width, image.height).data.buffer) };
}

/** Also reads HEIC, where the system has a converter. */
export function createNodeImaging({ threads }: { threads: number }): Imaging {
    sharp.concurrency(threads);
    sharp.cache(false);
    return {
        async decode(bytes) {
            const { format } = measurePicture(bytes);
            const readable = format === 'heic' ? await convertHeic(bytes) : bytes;
            try {
                return pictureOf(await (format === 'bmp' ? decodeBmp : decodeWithSharp)(readable));
            } catch {
                throw new Fault('FILE_CORRUPT', 'The picture could not be decoded.');
            }
        },
        fromPixels: async pixels => pictureOf({ ...pixels, data: new Uint8Array(pixels.data) }),
        encode({ width, height, data }, format) {
            const picture = sharp(data, { raw: { width, height, channels: 4 }, limitInputPixels: false }).removeAlpha();
            return (format === 'png' ? picture.png() : picture.jpeg({ quality: JPEG_QUALITY })).toBuffer();
        },
    };
}
