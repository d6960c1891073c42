import { Fault } from '@facing/contract';
import { measurePicture } from '@facing/engine/imaging';
import type { Size } from '@facing/engine/page';
import type { Imaging, Picture, Pixels } from '@facing/engine/ports';

import { bytesOf } from './opfs';

const JPEG_QUALITY = 0.92;
/** Past this reduction plain interpolation skips pixels, and thin strokes with them. */
const MIPMAP_FROM = 2;

/** In memory, since reading pixels back from the GPU is slow. */
const canvasOf = ({ width, height }: Size): OffscreenCanvasRenderingContext2D =>
    new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true })!;

const imageDataOf = ({ data, width, height }: Pixels): ImageData =>
    new ImageData(new Uint8ClampedArray(data.buffer as ArrayBuffer, data.byteOffset, data.length), width, height);

function pictureOf(bitmap: ImageBitmap): Picture {
    return {
        width: bitmap.width,
        height: bitmap.height,
        async sample(region, { width, height }) {
            const context = canvasOf({ width, height });
            context.fillStyle = 'white';
            context.fillRect(0, 0, width, height);
            context.translate(width / 2, height / 2);
            context.scale(width / region.width, height / region.height);
            context.rotate((-region.angle * Math.PI) / 180);
            context.imageSmoothingQuality = Math.min(region.width / width, region.height / height) > MIPMAP_FROM ? 'medium' : 'low';
            context.drawImage(bitmap, -region.centre.x, -region.centre.y);
            return { width, height, data: new Uint8Array(context.getImageData(0, 0, width, height).data.buffer) };
        },
        release: () => bitmap.close(),
    };
}

/** The browser's own decoders and canvas, which are Skia compiled for the machine rather than to WebAssembly. */
export const webImaging: Imaging = {
    async decode(bytes) {
        const { format } = measurePicture(bytes);
        const bitmap = await createImageBitmap(new Blob([bytes as BlobPart])).catch(() => {
            throw format === 'heic'
                ? new Fault('FILE_UNSUPPORTED', 'This browser cannot read HEIC pictures.')
                : new Fault('FILE_CORRUPT', 'The picture could not be decoded.');
        });
        return pictureOf(bitmap);
    },
    fromPixels: async pixels => pictureOf(await createImageBitmap(imageDataOf(pixels))),
    async encode(pixels, format) {
        const context = canvasOf(pixels);
        context.putImageData(imageDataOf(pixels), 0, 0);
        return bytesOf(await context.canvas.convertToBlob({ type: `image/${format}`, quality: JPEG_QUALITY }));
    },
};
