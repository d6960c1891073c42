import type { SpanStyle } from '@facing/contract';

import { pack, type Parts } from '../archive';
import { modifiedNow } from '../epub/modified';
import { oneLine, stretchesOf } from '../flowing';
import type { ExportJob, FlowingDocument } from '../model';
import { pictureType } from '../pictures';
import { element, serializeXml, type XmlElement, type XmlNode } from '../xml';
import type { ExportedBlock, Rendering } from './passages';

const PACKAGE_PATH = 'book/package.opf';
const XHTML = 'application/xhtml+xml';
const EPUB_PICTURE_TYPES = ['image/jpeg', 'image/png', 'image/gif', 'image/webp'];
const TAGS: Partial<Record<SpanStyle, string>> = { italic: 'em', bold: 'strong' };
const STYLE_SHEET = 'img { max-width: 100%; }\n.caption { font-size: 0.9em; }\n';

/** Any book as an EPUB 3 of its own: chapters, headings, emphasis and pictures. */
export async function writeEpub(book: FlowingDocument, pages: ExportedBlock[][], job: ExportJob): Promise<Uint8Array> {
    const title = oneLine(job.title) || book.summary.title || job.targetLang;
    const parts: Parts = new Map([['META-INF/container.xml', serializeXml({ prolog: '', root: container() })]]);
    const items: XmlElement[] = [];
    const pictureNames = new Map<string, string | null>();

    function add(name: string, type: string, content: string | Uint8Array, properties?: string): string {
        parts.set(`book/${name}`, content);
        items.push(element('item', { id: name, href: name, 'media-type': type, ...(properties && { properties }) }));
        return name;
    }

    function addPicture(bytes: Uint8Array | null, properties?: string): string | null {
        const type = bytes && pictureType(bytes);
        return type && EPUB_PICTURE_TYPES.includes(type) ? add(`picture-${items.length}.${type.split('/')[1]}`, type, bytes, properties) : null;
    }

    async function blockElements({ role, figure, renderings }: ExportedBlock): Promise<XmlElement[]> {
        if (figure && !pictureNames.has(figure)) pictureNames.set(figure, addPicture(await book.resource(figure)));
        const src = figure && pictureNames.get(figure);
        const paragraphs = renderings.map(rendering => {
            const lang = rendering.isTranslation ? null : job.sourceLang;
            return element(role === 'heading' ? 'h2' : 'p', { ...(role === 'caption' && { class: role }), ...(lang && { lang }) }, inlineNodes(rendering));
        });
        return src ? [element('p', {}, [element('img', { src, alt: '' })]), ...paragraphs] : paragraphs;
    }

    const contents: { name: string; label: string }[] = [];
    for (const [index, chapter] of book.summary.chapters.entries()) {
        const blocks = pages.slice(chapter.firstPage, book.summary.chapters[index + 1]?.firstPage).flat();
        const body: XmlNode[] = [];
        for (const block of blocks) body.push(...(await blockElements(block)), '\n');
        const heading = blocks.find(block => block.renderings.length > 0);
        const label = oneLine(heading?.role === 'heading' ? heading.renderings.map(rendering => rendering.text).join(' / ') : chapter.title) || `${index + 1}`;
        contents.push({ name: add(`chapter-${index + 1}.xhtml`, XHTML, page(label, job.targetLang, body)), label });
    }
    const links = contents.map(({ name, label }) => element('li', {}, [element('a', { href: name }, [label])]));
    add('contents.xhtml', XHTML, page(title, job.targetLang, [element('nav', { 'epub:type': 'toc' }, [element('ol', {}, links)])]), 'nav');
    add('style.css', 'text/css', STYLE_SHEET);
    addPicture(await book.cover(), 'cover-image');
    const spine = contents.map(({ name }) => element('itemref', { idref: name }));
    parts.set(PACKAGE_PATH, serializeXml({ prolog: '', root: packageOf(title, job.targetLang, items, spine) }));
    return pack(parts, { epub: true });
}

function inlineNodes(rendering: Rendering): XmlNode[] {
    return stretchesOf(rendering).flatMap(({ text, span }) => {
        const lines = text.split('\n').flatMap((line, index): XmlNode[] => (index ? [element('br'), line] : [line]));
        const tags = span?.styles.flatMap(style => TAGS[style] ?? []) ?? [];
        return text ? tags.reduce((nodes, tag) => [element(tag, {}, nodes)], lines) : [];
    });
}

function page(title: string, lang: string, body: XmlNode[]): string {
    const head = element('head', {}, [element('title', {}, [title]), element('link', { rel: 'stylesheet', href: 'style.css' })]);
    const attributes = { xmlns: 'http://www.w3.org/1999/xhtml', 'xmlns:epub': 'http://www.idpf.org/2007/ops', lang, 'xml:lang': lang };
    return serializeXml({ prolog: '<!DOCTYPE html>\n', root: element('html', attributes, [head, element('body', {}, body)]) });
}

function container(): XmlElement {
    const rootFile = element('rootfile', { 'full-path': PACKAGE_PATH, 'media-type': 'application/oebps-package+xml' });
    return element('container', { version: '1.0', xmlns: 'urn:oasis:names:tc:opendocument:xmlns:container' }, [element('rootfiles', {}, [rootFile])]);
}

function packageOf(title: string, language: string, items: XmlElement[], spine: XmlElement[]): XmlElement {
    const metadata = element('metadata', { 'xmlns:dc': 'http://purl.org/dc/elements/1.1/' }, [
        element('dc:identifier', { id: 'identifier' }, [`${title} (${language})`]),
        element('dc:title', {}, [title]),
        element('dc:language', {}, [language]),
        element('meta', { property: 'dcterms:modified' }, [modifiedNow()]),
    ]);
    const attributes = { xmlns: 'http://www.idpf.org/2007/opf', version: '3.0', 'unique-identifier': 'identifier' };
    return element('package', attributes, [metadata, element('manifest', {}, items), element('spine', {}, spine)]);
}
