import { fromBase64 } from '@exodus/bytes/base64.js';

import { decodeSavedText } from '../bytes';
import { type Book, type ChapterStart, oneLine, type Rewriting, TITLE_JOINER } from '../flowing';
import { Scanner, translateSlots, translationsByText } from '../markup';
import {
    child,
    childrenNamed,
    descendants,
    element,
    isElement,
    legacyEncodingOf,
    parseXml,
    removeChildren,
    serializeXml,
    textOf,
    type XmlElement,
    type XmlFile,
} from '../xml';
import { fb2Dialect, isNotes, linkedId } from './dialect';

const BINARY_START = /<binary\b[^<>]*[^/]>/g;

interface ScannedFb2 {
    file: XmlFile;
    info?: XmlElement;
    scanner: Scanner;
    /** Base64, by the pictures' ids. */
    binaries: Map<string, string>;
}

export function readFb2(bytes: Uint8Array, reread: () => Promise<Uint8Array>): Book {
    const { file, info, scanner, binaries } = scanFb2(bytes);
    return {
        kind: 'fb2',
        title: oneLine(textOf(child(info, 'book-title'))) || null,
        languageTag: textOf(child(info, 'lang')).trim() || null,
        passages: scanner.slots.map(slot => slot.passage),
        chapters: chaptersOf(file.root, scanner),
        coverKey: linkedId(child(info, 'coverpage', 'image')),
        resource: async key => decodePicture(binaries.get(key)),
        rewrite: async rewriting => rewriteFb2(scanFb2(await reread()), rewriting),
    };
}

function scanFb2(bytes: Uint8Array): ScannedFb2 {
    const { markup, contents } = liftBinaries(decodeSavedText(bytes, legacyEncodingOf(bytes)));
    const file = parseXml(markup);
    const binaries = new Map<string, string>();
    for (const binary of descendants(file.root, 'binary')) {
        const content = contents[Number.parseInt(textOf(binary))] ?? '';
        binary.children = [content];
        binaries.set(binary.attributes.id, content);
    }
    const info = child(file.root, 'description', 'title-info');
    const scanner = new Scanner();
    for (const part of [...childrenNamed(info, 'annotation'), ...childrenNamed(file.root, 'body')]) scanner.scan(part, fb2Dialect);
    return { file, info, scanner, binaries };
}

/** Pictures are most of a file's bytes, so they bypass the XML parser: each leaves its number behind. */
function liftBinaries(xml: string): { markup: string; contents: string[] } {
    const pieces: string[] = [];
    const contents: string[] = [];
    let at = 0;
    for (const { 0: tag, index } of xml.matchAll(BINARY_START)) {
        const start = index + tag.length;
        const end = xml.indexOf('<', start);
        if (end < 0) break;
        pieces.push(xml.slice(at, start), `${contents.length}`);
        contents.push(xml.slice(start, end).replace(/&#\w+;|\r/g, ''));
        at = end;
    }
    return { markup: pieces.join('') + xml.slice(at), contents };
}

function decodePicture(base64: string | undefined): Uint8Array | null {
    try {
        return base64 ? fromBase64(base64.replace(/[\s=]/g, ''), { padding: false }) : null;
    } catch {
        return null;
    }
}

/** Each section of the story is a chapter, and one that only opens a part joins its first chapter. The notes are one chapter. */
function chaptersOf(root: XmlElement, { slots, starts }: Scanner): ChapterStart[] {
    const titleOf = (owner: XmlElement): string => {
        const lines = childrenNamed(child(owner, 'title'), 'p').filter(line => oneLine(textOf(line)));
        return oneLine(lines.map(line => slots[starts.get(line) ?? -1]?.passage.text ?? '').join(' '));
    };
    const chapters: ChapterStart[] = [];
    let previous = 0;
    for (const body of childrenNamed(root, 'body')) {
        for (const owner of isNotes(body) ? [body] : [body, ...descendants(body, 'section')]) {
            const chapter = { title: titleOf(owner), firstPassage: starts.get(owner) ?? 0 };
            const last = chapters.at(-1);
            const onlyOpens = last && owner !== body && slots.slice(previous, chapter.firstPassage).every(slot => slot.passage.role === 'heading');
            previous = chapter.firstPassage;
            if (onlyOpens) last.title = [...last.title.split(TITLE_JOINER).slice(-2), chapter.title].filter(Boolean).join(TITLE_JOINER);
            else chapters.push(chapter);
        }
    }
    return chapters;
}

function rewriteFb2({ file, info, scanner }: ScannedFb2, rewriting: Rewriting): Uint8Array {
    translateSlots(scanner.slots, rewriting);
    const title = child(info, 'book-title');
    const translatedTitle = translationsByText(
        scanner.slots.map(slot => slot.passage),
        rewriting,
    ).get(oneLine(textOf(title)));
    if (title && translatedTitle && !rewriting.bilingual) title.children = [translatedTitle.text];
    if (info) stateLanguage(info, rewriting.targetLang);
    for (const body of childrenNamed(file.root, 'body')) fb2Dialect.adopt(body, rewriting.targetLang);
    return new TextEncoder().encode(serializeXml(file));
}

/** The schema wants `lang`, then `src-lang`, before any translators and series. */
function stateLanguage(info: XmlElement, language: string): void {
    const source = textOf(child(info, 'src-lang') ?? child(info, 'lang')).trim();
    removeChildren(info, ({ name }) => name === 'lang' || name === 'src-lang');
    const later = info.children.findIndex(node => isElement(node) && (node.name === 'translator' || node.name === 'sequence'));
    const stated = [element('lang', {}, [language]), ...(source ? [element('src-lang', {}, [source])] : [])];
    info.children.splice(later < 0 ? info.children.length : later, 0, ...stated);
}
