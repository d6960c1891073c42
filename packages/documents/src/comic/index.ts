import { Fault } from '@facing/contract';
import type { Imaging } from '@facing/engine/ports';

import { type Archive, type Entry, MAX_ENTRY_BYTES } from '../archive';
import { checkSize, corrupt, decodeText, MEGABYTE } from '../bytes';
import { type CaptureManifest, captureManifestSchema } from '../capture';
import type { ChapterOutline, DocumentSummary, FixedDocument } from '../model';
import { inNaturalOrder } from '../natural-order';
import { pictureDocument, pictureType, SIGNATURE_BYTES } from '../pictures';
import { looksLikeStrip } from './strip';

const MAX_MANIFEST_BYTES = MEGABYTE;
const PICTURE_NAME = /\.(?:jpe?g|jfif|png|webp|gif|bmp)$/i;
const NO_EXTENSION = /(?:^|\/)[^./]+$/;
const HIDDEN = /(?:^|\/)(?:__MACOSX\/|\.[^./])/;
const MAX_SNIFFED_ENTRIES = 2_001;

type Description = Partial<Pick<DocumentSummary, 'title' | 'languageTag' | 'chapters'>>;

export async function comicOf(archive: Archive, entries: Entry[], description: Description, imaging: Imaging): Promise<FixedDocument> {
    for (const entry of entries) checkSize('A page', entry.size, MAX_ENTRY_BYTES);
    const pages = entries.map(entry => ({ read: () => archive.read(entry), readStart: (length: number) => archive.readStart(entry, length) }));
    return pictureDocument(pages, { kind: 'comic', ...description }, imaging);
}

function asStrip(comic: FixedDocument, imaging: Imaging): FixedDocument {
    return { ...comic, summary: { ...comic.summary, strip: true }, joinSlicesWith: imaging };
}

export function visibleEntries(archive: Archive): Entry[] {
    return archive.entries.filter(entry => !HIDDEN.test(entry.name));
}

export async function openCbz(archive: Archive, imaging: Imaging): Promise<FixedDocument> {
    const visible = visibleEntries(archive);
    const entries = visible.filter(entry => PICTURE_NAME.test(entry.name));
    for (const entry of visible.filter(({ name }) => NO_EXTENSION.test(name)).slice(0, MAX_SNIFFED_ENTRIES)) {
        if (pictureType(await archive.readStart(entry, SIGNATURE_BYTES))) entries.push(entry);
    }
    if (entries.length === 0) throw new Fault('FILE_UNSUPPORTED', 'The archive holds no book or pictures. Archives inside it are not opened.');
    const pages = inNaturalOrder(entries);
    const comic = await comicOf(archive, pages, { chapters: chaptersByFolder(pages) }, imaging);
    return (await looksLikeStrip(comic)) ? asStrip(comic, imaging) : comic;
}

function chaptersByFolder(pages: Entry[]): ChapterOutline[] {
    const folders = pages.map(page => page.name.split('/').slice(0, -1));
    const chapters = folders.flatMap((folder, firstPage) =>
        folder.join('/') === folders[firstPage - 1]?.join('/') ? [] : { title: folder.at(-1) ?? '', firstPage },
    );
    // Old archives name folders in a local code page, which shows as replacement characters.
    return chapters.map(chapter => (chapters.length === 1 || chapter.title.includes('\ufffd') ? { ...chapter, title: '' } : chapter));
}

export async function openCapture(archive: Archive, manifestEntry: Entry, imaging: Imaging): Promise<FixedDocument> {
    checkSize("The capture's manifest", manifestEntry.size, MAX_MANIFEST_BYTES);
    const { title, slices } = parseManifest(decodeText(await archive.read(manifestEntry), 'utf-8'));
    if (!slices.every(name => archive.find(name))) throw corrupt("The capture's manifest lists a picture that is missing.");
    const strip = asStrip(await comicOf(archive, slices.map(archive.need), { title: title.trim() || null }, imaging), imaging);
    return { ...strip, summary: { ...strip.summary, capture: true } };
}

function parseManifest(json: string): CaptureManifest {
    let value: unknown;
    try {
        value = JSON.parse(json);
    } catch {
        throw corrupt("The capture's manifest is not JSON.");
    }
    const { data, error } = captureManifestSchema.safeParse(value);
    if (error) throw corrupt(`The capture's manifest has no valid ${String(error.issues[0].path[0] ?? 'content')}.`);
    return data;
}
