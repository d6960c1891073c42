import { Fault } from '@facing/contract';
import type { ByteSource } from '@facing/engine/ports';

import { byteString } from '../bytes';
import { pictureType } from '../pictures';

export type Container = 'picture' | 'pdf' | 'djvu' | 'zip' | 'fb2' | 'text';

export const HEAD_BYTES = 2_048;
const COMPOUND_FILE = '\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1';
const COMPOUND_DIRECTORY_BYTES = 4_096;

const KNOWN_BUT_UNSUPPORTED: [what: string, matches: (head: string) => boolean][] = [
    ['RAR archives (CBR)', head => head.startsWith('Rar!\x1a')],
    ['7-Zip archives (CB7)', head => head.startsWith('7z\xbc\xaf')],
    ['Gzip archives', head => head.startsWith('\x1f\x8b')],
    ['Kindle books', head => head.startsWith('BOOKMOBI', 60) || head.startsWith('\xeaDRMION')],
    ['TIFF pictures', head => head.startsWith('II*\0') || head.startsWith('MM\0*')],
    ['AVIF pictures and videos', head => head.startsWith('\0\0') && head.startsWith('ftyp', 4)],
    ['RTF documents', head => head.startsWith('{\\rtf')],
    ['Web pages and XML files other than FB2', head => /^(?:\xef\xbb\xbf)?\s*<(?:\?xml|!doctype html|html|svg)[\s>]/i.test(head)],
];

/** Also true of UTF-16, whose zero bytes are passed over. */
export function startsLikeFb2(bytes: Uint8Array): boolean {
    return /^[^\w<]*<(?:[?!][^]*<)?FictionBook[\s>]/.test(byteString(bytes.subarray(0, HEAD_BYTES)).replaceAll('\0', ''));
}

/** What a file's first bytes say it is. Whatever has no signature is tried as plain text. */
export async function sniff(source: ByteSource): Promise<Container> {
    if (source.size === 0) throw new Fault('FILE_EMPTY', 'The file is empty.');
    const bytes = await source.read(0, Math.min(source.size, HEAD_BYTES));
    const head = byteString(bytes);
    if (pictureType(bytes)) return 'picture';
    if (head.startsWith('PK\x03\x04') || head.startsWith('PK\x05\x06')) return 'zip';
    if (head.startsWith('AT&TFORM')) return 'djvu';
    if (head.startsWith('%PDF-') || /%PDF-\d\.\d[^]*\d obj\b/.test(head)) return 'pdf';
    if (startsLikeFb2(bytes)) return 'fb2';
    if (head.startsWith(COMPOUND_FILE)) throw await compoundFileFault(source, bytes);
    const [unsupported] = KNOWN_BUT_UNSUPPORTED.find(([, matches]) => matches(head)) ?? [];
    if (unsupported) throw new Fault('FILE_UNSUPPORTED', `${unsupported} are not supported.`);
    return 'text';
}

/** Office keeps both its old formats and password-protected new ones in a compound file, whose directory tells them apart. */
async function compoundFileFault(source: ByteSource, head: Uint8Array): Promise<Fault> {
    const [sectorShift = 0, firstDirectorySector] = [head[30], head.subarray(48, 52).reduceRight((sum, byte) => sum * 256 + byte, 0)];
    const offset = Math.min(source.size, (firstDirectorySector + 1) * 2 ** sectorShift);
    const names = byteString(await source.read(offset, COMPOUND_DIRECTORY_BYTES)).replaceAll('\0', '');
    if (/EncryptedPackage|EncryptionInfo|DataSpaces/.test(names))
        return new Fault('FILE_PROTECTED', 'The Office file is locked with a password or rights management.');
    return new Fault('FILE_UNSUPPORTED', 'Older Office files (.doc, .ppt, .xls) are not supported. Save it as .docx or .pptx.');
}
