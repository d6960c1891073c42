import type { Imaging } from '@facing/engine/ports';
import { createSkiaImaging } from '@facing/engine/skia';

let imaging: Imaging | undefined;

/** Skia installs its native bindings as it is imported, so that waits for the first picture. */
const skia = (): Imaging => (imaging ??= createSkiaImaging(require('@shopify/react-native-skia').Skia));

export const phoneImaging: Imaging = {
    decode: bytes => skia().decode(bytes),
    fromPixels: pixels => skia().fromPixels(pixels),
    encode: (pixels, format) => skia().encode(pixels, format),
};
