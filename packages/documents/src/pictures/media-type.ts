import { byteString } from '../bytes';

const SIGNATURES: [type: string, matches: (head: string) => boolean][] = [
    ['image/jpeg', head => head.startsWith('\xff\xd8\xff')],
    ['image/png', head => head.startsWith('\x89PNG')],
    ['image/gif', head => /^GIF8[79]a/.test(head)],
    ['image/webp', head => head.startsWith('RIFF') && head.startsWith('WEBP', 8)],
    ['image/heic', head => /^.{4}ftyp(?:he[iv][cxms]|mif1|msf1)/s.test(head)],
    ['image/bmp', head => head.startsWith('BM') && head.startsWith('\0\0\0', 15)],
];
export const SIGNATURE_BYTES = 18;

/** The media type of a picture that the app can decode, or null. */
export function pictureType(bytes: Uint8Array): string | null {
    const head = byteString(bytes.subarray(0, SIGNATURE_BYTES));
    return SIGNATURES.find(([, matches]) => matches(head))?.[0] ?? null;
}
