import { createRequire } from 'node:module';

import { measurePicture, wholeRegion } from '@facing/engine/imaging';
import type { Imaging, Pixels } from '@facing/engine/ports';
import { createSkiaImaging } from '@facing/engine/skia';
import fc from 'fast-check';
import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';

import { createNodeImaging } from '..';

/** The app's own `Skia` object, on CanvasKit. */
async function loadSkia() {
    const require = createRequire(createRequire(import.meta.url).resolve('@facing/engine/skia'));
    await require('@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb').LoadSkiaWeb();
    return require('@shopify/react-native-skia/lib/commonjs/skia/web').JsiSkApi(globalThis.CanvasKit);
}

const block = (background: string, width: number, height: number) => sharp({ create: { width, height, channels: 4, background } });
/** 80 by 40: red on the left, transparent on the right. */
const flag = async () => sharp(await block('red', 40, 40).extend({ right: 40, background: '#0000' }).png().toBuffer());
const coloursOf = ({ data }: Pixels) =>
    Array.from({ length: data.length / 4 }, (_, index) =>
        data[4 * index + 1] > 200 ? 'white' : data[4 * index] > 200 && data[4 * index + 1] < 60 ? 'red' : 'mixed',
    );

describe.each([
    ['Node', async () => createNodeImaging({ threads: 1 })],
    ['Skia', async () => createSkiaImaging(await loadSkia())],
])('imaging on %s', (_, create) => {
    let imaging: Imaging;
    beforeAll(async () => void (imaging = await create()));

    it.each(['png', 'webp', 'gif'] as const)('decodes %s onto white', async format => {
        const picture = await imaging.decode(await (await flag()).toFormat(format).toBuffer());
        const colours = coloursOf(await picture.sample(wholeRegion(picture), { width: 8, height: 4 }));
        expect([colours[9], colours[14]]).toEqual(['red', 'white']);
    });

    it('sets a picture upright by its EXIF rotation', async () => {
        const bytes = await (await flag()).flatten({ background: 'white' }).withMetadata({ orientation: 6 }).jpeg().toBuffer();
        const picture = await imaging.decode(bytes);
        expect(picture).toMatchObject({ width: 40, height: 80 });
        expect(measurePicture(bytes)).toEqual({ format: 'jpg', width: 40, height: 80 });
        const colours = coloursOf(await picture.sample(wholeRegion(picture), { width: 4, height: 8 }));
        expect([colours[5], colours[25]]).toEqual(['red', 'white']);
    });

    it('samples a turned region, with white outside the picture', async () => {
        const picture = await imaging.decode(await block('red', 40, 40).png().toBuffer());
        const overTheTop = { centre: { x: 20, y: 0 }, width: 4, height: 1, angle: 90 };
        expect(coloursOf(await picture.sample(overTheTop, { width: 4, height: 1 }))).toEqual(['white', 'white', 'red', 'red']);
    });

    it('averages fine lines when it reduces', async () => {
        const data = new Uint8Array(64 * 64 * 4).map((_, at) => (at % 4 === 3 || (at >> 2) % 8 !== 0 ? 255 : 0));
        const picture = await imaging.fromPixels({ width: 64, height: 64, data });
        expect((await picture.sample(wholeRegion(picture), { width: 8, height: 8 })).data[4 * 27]).toBeCloseTo(223, -1.3);
    });

    it('encodes what it can decode again', async () => {
        const pixels = { width: 2, height: 1, data: new Uint8Array([255, 0, 0, 255, 255, 255, 255, 255]) };
        const picture = await imaging.decode(await imaging.encode(pixels, 'png'));
        expect([...(await picture.sample(wholeRegion(picture), picture)).data]).toEqual([...pixels.data]);
    });

    it('refuses what is no picture', async () => {
        await expect(imaging.decode(new TextEncoder().encode('Just some words.'))).rejects.toMatchObject({ code: 'FILE_CORRUPT' });
        await expect(imaging.decode(new Uint8Array())).rejects.toMatchObject({ code: 'FILE_EMPTY' });
    });
});

describe('measurePicture', () => {
    it.each(['jpeg', 'png', 'webp'] as const)('refuses a %s wherever it is cut, and allows bytes after its end', async format => {
        const bytes = await (await flag()).toFormat(format).toBuffer();
        fc.assert(
            fc.property(fc.integer({ min: 1, max: bytes.length - 1 }), length => {
                expect(() => measurePicture(bytes.subarray(0, length))).toThrow(expect.objectContaining({ code: 'FILE_CORRUPT' }));
            }),
        );
        expect(measurePicture(Buffer.concat([bytes, Buffer.alloc(500, 7)]))).toMatchObject({ width: 80, height: 40 });
    });

    it('refuses too many pixels by the header', async () => {
        const bytes = await (await flag()).png().toBuffer();
        for (const side of [16, 20]) bytes.writeUInt32BE(20_000, side);
        expect(() => measurePicture(bytes)).toThrow(expect.objectContaining({ code: 'TOO_MANY_PIXELS' }));
    });
});
