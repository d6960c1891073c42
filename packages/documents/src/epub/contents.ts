import { isFault } from '@facing/contract';

import { type Archive, type Entry, resolveLink } from '../archive';
import { oneLine } from '../flowing';
import { attribute, child, descendants, isElement, type XmlElement, type XmlFile, type XmlNode } from '../xml';
import { hasType, parseXhtml } from './xhtml';

export interface ContentsEntry {
    title: string;
    /** The archive's entry and the fragment, as `targetKey` joins them. */
    target: string;
    /** The element whose text is the title. */
    label: XmlElement;
}

export interface Contents {
    entry: Entry;
    file: XmlFile;
    entries: ContentsEntry[];
}

export function targetKey(entry: Entry | undefined, fragment = ''): string {
    return `${entry?.name}#${fragment}`;
}

/** EPUB 3's navigation document or EPUB 2's NCX. A damaged one is as good as none, since the book reads without it. */
export async function readContents(archive: Archive, entry: Entry | undefined): Promise<Contents | null> {
    if (!entry) return null;
    try {
        const file = parseXhtml(await archive.read(entry));
        const entries = linksIn(file.root).flatMap(({ label, link }) => {
            const target = link === undefined ? null : resolveLink(entry.name, link);
            return label && target ? { label, title: oneLine(baseText(label)), target: targetKey(archive.find(target.path), target.fragment) } : [];
        });
        return { entry, file, entries };
    } catch (error) {
        if (isFault(error, 'FILE_CORRUPT')) return null;
        throw error;
    }
}

function linksIn(root: XmlElement): { label?: XmlElement; link?: string }[] {
    const lists = descendants(root, 'nav');
    const anchors = descendants(lists.find(nav => hasType(nav, 'toc')) ?? lists[0], 'a').map(label => ({ label, link: label.attributes.href }));
    const points = descendants(root, 'navPoint').map(point => ({ label: child(point, 'navLabel', 'text'), link: attribute(child(point, 'content'), 'src') }));
    return [...anchors, ...points];
}

function baseText(node: XmlNode): string {
    if (!isElement(node)) return node;
    return node.name === 'rt' || node.name === 'rp' ? '' : node.children.map(baseText).join('');
}
