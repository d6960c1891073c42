import { Fault } from '@facing/contract';

import { type Archive, type Entry, resolveLink } from '../archive';
import { corrupt } from '../bytes';
import { oneLine } from '../flowing';
import { checkMarkupSize, readXml } from '../markup';
import { attribute, child, childrenNamed, descendants, textOf, type XmlFile } from '../xml';

export const CONTAINER_PATH = 'META-INF/container.xml';
const ENCRYPTION_PATH = 'META-INF/encryption.xml';
/** These scramble embedded fonts only, and any reader can undo them. */
const FONT_OBFUSCATION = ['http://www.idpf.org/2008/embedding', 'http://ns.adobe.com/pdf/enc#RC'];
const FONT_FILE = /\.(?:otf|ttf|ttc|woff2?)$/i;

export interface Item {
    entry: Entry;
    type: string;
}

export interface EpubPackage {
    path: string;
    file: XmlFile;
    title: string | null;
    languageTag: string | null;
    spine: Item[];
    styleSheets: Entry[];
    navigation?: Entry;
    ncx?: Entry;
    cover?: Entry;
}

export function protectedBook(): Fault {
    return new Fault('FILE_PROTECTED', 'The book is protected by DRM.');
}

export async function readPackage(archive: Archive): Promise<EpubPackage> {
    await refuseDrm(archive);
    const container = await readXml(archive, archive.need(CONTAINER_PATH));
    const entry = archive.need(attribute(descendants(container.root, 'rootfile')[0], 'full-path') ?? '');
    const file = await readXml(archive, entry);
    const metadata = child(file.root, 'metadata');
    const stated = (name: string): string | null => oneLine(textOf(descendants(metadata, name)[0])) || null;

    const items = childrenNamed(child(file.root, 'manifest'), 'item').map(({ attributes }) => ({
        id: attributes.id,
        type: attributes['media-type'] ?? '',
        properties: attributes.properties?.split(' ') ?? [],
        entry: archive.find(resolveLink(entry.name, attributes.href ?? '')?.path ?? ''),
    }));
    const byId = new Map(items.map(item => [item.id, item]));
    const listed = childrenNamed(child(file.root, 'spine'), 'itemref').flatMap(({ attributes }) => byId.get(attributes.idref) ?? []);
    if (listed.length === 0 || listed.some(item => !item.entry)) throw corrupt('A chapter of the book is missing.');
    const spine = [...new Map(listed.map(item => [item.entry, item as Item])).values()];
    const styleSheets = [...new Set(items.flatMap(item => (item.type === 'text/css' && item.entry) || []))];
    checkMarkupSize([...spine.filter(item => !isPicture(item)).map(item => item.entry), ...styleSheets].reduce((sum, part) => sum + part.size, 0));

    const coverId = descendants(metadata, 'meta').find(meta => meta.attributes.name === 'cover')?.attributes.content;
    return {
        path: entry.name,
        file,
        title: stated('title'),
        languageTag: stated('language'),
        spine,
        styleSheets,
        navigation: items.find(item => item.properties.includes('nav'))?.entry,
        ncx: items.find(item => item.type === 'application/x-dtbncx+xml')?.entry,
        cover: items.find(item => item.properties.includes('cover-image') || (coverId && item.id === coverId))?.entry,
    };
}

export function isPicture({ type }: Item): boolean {
    return type.startsWith('image/') && !type.includes('svg');
}

async function refuseDrm(archive: Archive): Promise<void> {
    const entry = archive.find(ENCRYPTION_PATH);
    for (const data of entry ? descendants((await readXml(archive, entry)).root, 'EncryptedData') : []) {
        const isObfuscated = FONT_OBFUSCATION.includes(attribute(child(data, 'EncryptionMethod'), 'Algorithm') ?? '');
        if (!isObfuscated && !FONT_FILE.test(attribute(child(data, 'CipherData', 'CipherReference'), 'URI') ?? '')) throw protectedBook();
    }
}
