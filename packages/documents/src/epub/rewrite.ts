import { stopIfCancelled } from '@facing/contract';

import { type Archive, type Parts, repack } from '../archive';
import { decodeText } from '../bytes';
import { oneLine, type Passage, type Rewriting } from '../flowing';
import { translateSlots } from '../markup';
import { attribute, child, descendants, element, GROUP_PREFIX, serializeXml, textOf, visit, type XmlElement } from '../xml';
import { readContents } from './contents';
import { modifiedNow } from './modified';
import { readPackage } from './package';
import { scanSpine } from './spine';
import { setInRows } from './styles';
import { setLanguage } from './xhtml';

/** `targets` gives the passage that each link target leads to. */
export async function rewriteEpub(archive: Archive, passages: Passage[], targets: Map<string, number>, rewriting: Rewriting): Promise<Uint8Array> {
    const { translations, bilingual, targetLang, signal } = rewriting;
    const book = await readPackage(archive);
    const parts: Parts = new Map();
    const indexByText = new Map(passages.flatMap(({ text }, index) => (translations[index] ? [[oneLine(text), index] as const] : [])));

    /** Titles and contents entries are not passages. They take the translation of the same words, or of the heading that they lead to. */
    function relabel(label: XmlElement | undefined, title = oneLine(textOf(label)), target = -1): void {
        const translation = translations[indexByText.get(title) ?? (passages[target]?.role === 'heading' ? target : -1)];
        if (label && translation) label.children = [bilingual ? `${title} / ${oneLine(translation.text)}` : oneLine(translation.text)];
    }

    let first = 0;
    await scanSpine(archive, book, ({ entry, file, scanner: { slots } }) => {
        stopIfCancelled(signal);
        const own = translations.slice(first, (first += slots.length));
        if (!file) return;
        translateSlots(slots, { ...rewriting, translations: own });
        relabel(child(file.root, 'head', 'title'));
        updatePage(file.root, rewriting, own.some(Boolean) || !slots.some(slot => slot.place));
        parts.set(entry.name, serializeXml(file));
    });

    for (const entry of [book.navigation, book.ncx]) {
        const contents = entry && !parts.has(entry.name) ? await readContents(archive, entry) : null;
        if (!contents) continue;
        for (const { label, title, target } of contents.entries) relabel(label, title, targets.get(target));
        relabel(child(contents.file.root, 'docTitle', 'text'));
        updatePage(contents.file.root, rewriting, true);
        parts.set(contents.entry.name, serializeXml(contents.file));
    }

    for (const sheet of book.styleSheets) {
        const css = decodeText(await archive.read(sheet), 'utf-8');
        if (setInRows(css, bilingual) !== css) parts.set(sheet.name, setInRows(css, bilingual));
    }
    relabel(descendants(book.file.root, 'title')[0]);
    updatePackage(book.file.root, targetLang, bilingual);
    parts.set(book.path, serializeXml(book.file));
    return repack(archive, parts, { epub: true });
}

function updatePage(root: XmlElement, { bilingual, targetLang }: Rewriting, isTranslated: boolean): void {
    const changesLanguage = isTranslated && !bilingual;
    if (changesLanguage) setLanguage(root, targetLang);
    visit(root, node => {
        const { name, attributes } = node;
        if (attributes.style) attributes.style = setInRows(attributes.style, bilingual);
        if (name === 'style') node.children = [setInRows(textOf(node), bilingual)];
        if (changesLanguage && attributes.dir === 'rtl') attributes.dir = 'ltr';
        if (changesLanguage && name === 'body' && attribute(node, 'lang')) setLanguage(node, targetLang);
        if (name === 'meta' && attributes.charset) attributes.charset = 'utf-8';
        if (name === 'meta' && /^content-type$/i.test(attributes['http-equiv'] ?? ''))
            attributes.content &&= attributes.content.replace(/(charset=).*/i, '$1utf-8');
    });
}

function updatePackage(root: XmlElement, targetLang: string, bilingual: boolean): void {
    const metadata = child(root, 'metadata');
    const [language] = descendants(metadata, 'language');
    const stated = element(language?.name ?? 'dc:language', { 'xmlns:dc': 'http://purl.org/dc/elements/1.1/' }, [targetLang]);
    if (!language) metadata?.children.push(stated);
    else if (bilingual) Object.assign(language, element(`${GROUP_PREFIX}languages`, {}, [stated, { ...language }]));
    else language.children = [targetLang];
    for (const meta of descendants(metadata, 'meta')) {
        if (meta.attributes.property === 'dcterms:modified' && !meta.attributes.refines) meta.children = [modifiedNow()];
        if (meta.attributes.name === 'primary-writing-mode') meta.attributes.content = 'horizontal-lr';
    }
    const spine = child(root, 'spine');
    if (spine?.attributes['page-progression-direction']) spine.attributes['page-progression-direction'] = 'ltr';
}
