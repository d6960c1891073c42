import type { Pixels } from '@facing/engine/ports';

import { runTool } from '../../paged/__tests__/tools';
import { makePdf } from '../../pdf/__tests__/make-pdf';

// DjVuLibre's tools make the files and say how they should look.

/** A page of print, made with the PDF tests' drawing commands, as a PBM file. */
export const printed = (content: string[], dpi = 200) => runTool(`pdftoppm -mono -r ${dpi} in.pdf > out`, { 'in.pdf': makePdf([content]) });

/** A PPM or PGM file with gradients, edges and fine detail. */
export function painted(width: number, height: number, channels: 1 | 3 = 3) {
    const data = Uint8Array.from({ length: width * height * channels }, (_, at) => {
        const [channel, x, y] = [at % channels, Math.floor(at / channels) % width, Math.floor(at / channels / width)];
        return 128 + 80 * Math.sin(x / (9 + 7 * channel)) * Math.cos(y / 13) + (((x >> 4) + (y >> 3)) % 2 ? 30 : -30) + ((x * y) % 11);
    });
    return Buffer.concat([Buffer.from(`P${channels === 3 ? 6 : 5}\n${width} ${height}\n255\n`), data]);
}

export const bilevel = (pbm: Uint8Array, options = '') => runTool(`cjb2 ${options} in.pbm out`, { 'in.pbm': pbm });

export const photo = (picture: Uint8Array, options = '') => runTool(`c44 ${options} in.pnm out`, { 'in.pnm': picture });

export const chunkOf = (page: Uint8Array, id: string) => runTool(`djvuextract in.djvu ${id}=out`, { 'in.djvu': page });

/** Chunks in order; a string is passed to djvumake as it stands. */
export function assembled(chunks: Record<string, Uint8Array | string>) {
    const names = Object.entries(chunks).map(([id, data]) => `'${id}=${typeof data === 'string' ? data : id}'`);
    return runTool(`djvumake out ${names.join(' ')}`, chunks);
}

export function bundled(pages: Uint8Array[]) {
    const files = Object.fromEntries(pages.map((page, at) => [`p${at + 1}.djvu`, page]));
    return runTool(`djvm -c out ${Object.keys(files).join(' ')}`, files);
}

export const edited = (file: Uint8Array, script: string) => runTool('djvused -f script -s out', { out: file, script });

export const referenceText = (file: Uint8Array) => Buffer.from(runTool('djvutxt in.djvu out', { 'in.djvu': file })).toString();

/** The mean difference from ddjvu's drawing of the same page, in levels of 255. */
export function distanceFromReference(file: Uint8Array, { width, height, data }: Pixels, page = 1) {
    const ppm = runTool(`ddjvu -format=ppm -page=${page} -size=${width}x${height} -aspect=no in.djvu out`, { 'in.djvu': file });
    const reference = ppm.subarray(ppm.length - width * height * 3);
    let sum = 0;
    for (let at = 0; at < reference.length; at++) sum += Math.abs(reference[at] - data[at + Math.floor(at / 3)]);
    return sum / reference.length;
}
