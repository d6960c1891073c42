import { isFault } from '@facing/contract';

import type { Archive, Entry } from '../archive';
import { decodeText } from '../bytes';
import { Scanner } from '../markup';
import { child, descendants, textOf, type XmlFile } from '../xml';
import { type EpubPackage, isPicture, protectedBook } from './package';
import { type ClassStyles, learnClasses } from './styles';
import { markNavigationLabels, parseXhtml, xhtmlDialect } from './xhtml';

/** Kobo's scheme lists its keys here, and has no encryption.xml. */
const RIGHTS_PATHS = ['rights.xml', 'META-INF/rights.xml', 'META-INF/sinf.xml'];
const RIGHT_TO_LEFT = /^(?:ar|he|fa|ur|yi)\b/i;

export interface SpineDocument {
    entry: Entry;
    /** Missing where the spine lists a picture itself. */
    file?: XmlFile;
    scanner: Scanner;
}

/** Hands over the spine's documents one at a time, so that only one tree is in memory. */
export async function scanSpine(archive: Archive, book: EpubPackage, take: (scanned: SpineDocument) => void): Promise<void> {
    const classes: ClassStyles = new Map();
    for (const sheet of book.styleSheets) learnClasses(decodeText(await archive.read(sheet), 'utf-8'), classes);
    for (const item of book.spine) {
        const { entry } = item;
        const scanner = new Scanner();
        if (isPicture(item)) {
            scanner.slots.push({ passage: { text: '', role: 'paragraph', figure: entry.name } });
            take({ entry, scanner });
            continue;
        }
        const file = await readDocument(archive, entry);
        for (const style of descendants(child(file.root, 'head'), 'style')) learnClasses(textOf(style), classes);
        const body = child(file.root, 'body');
        const rightToLeft = RIGHT_TO_LEFT.test(book.languageTag ?? '') || [file.root, body].some(outer => outer?.attributes.dir === 'rtl');
        const dialect = xhtmlDialect({ path: entry.name, classes, rightToLeft });
        if (body) markNavigationLabels(body);
        // An SVG page has no body, and is one object.
        scanner.scan(body ?? { name: 'body', attributes: {}, children: file.root.name === 'html' ? [] : [file.root] }, dialect);
        take({ entry, file, scanner });
    }
}

async function readDocument(archive: Archive, entry: Entry): Promise<XmlFile> {
    try {
        return parseXhtml(await archive.read(entry));
    } catch (error) {
        throw isFault(error, 'FILE_CORRUPT') && RIGHTS_PATHS.some(archive.find) ? protectedBook() : error;
    }
}
