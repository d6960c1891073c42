import type { Archive, Entry } from '../archive';
import { checkSize, MEGABYTE } from '../bytes';
import { decodeXml, parseXml, type XmlFile } from '../xml';

/** The markup of one book, over all its parts. */
const MAX_MARKUP_BYTES = 64 * MEGABYTE;

export function checkMarkupSize(bytes: number): void {
    checkSize("The file's text", bytes, MAX_MARKUP_BYTES);
}

export async function readXml(archive: Archive, entry: Entry): Promise<XmlFile> {
    return parseXml(decodeXml(await archive.read(entry)));
}
