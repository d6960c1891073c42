import type { BlockRole } from '@facing/engine/page';

import { chaptersAtHeadings, type ChapterStart, type Rewriting } from '../flowing';
import type { Scanner } from '../markup';
import { attribute, child, isElement, removeChildren, visit, type XmlElement } from '../xml';
import { scanGraphics, scanParagraphs } from './drawing';
import { type OfficePackage, type Part, related, type Scanned } from './package';
import { wordDialect } from './word-dialect';
import { groupFields } from './word-fields';
import { readStyles, valueOf, type WordStyles } from './word-styles';

const NOTE_PARTS = ['footnotes', 'endnotes', 'comments'];

/** The body, with each text box, note and comment after the paragraph that holds it; then charts, headers and footers. */
export async function scanDocx(office: OfficePackage, main: Part): Promise<Scanned> {
    const [styleSheet] = await office.newParts(related(main, 'styles'));
    const styles = readStyles(styleSheet?.root);
    const noteParts = await office.newParts(related(main, ...NOTE_PARTS));
    const margins = await office.newParts(related(main, 'header', 'footer'));
    for (const { root } of [main, ...noteParts, ...margins]) groupFields(root);

    /** By the name and id of the mark that refers to each. */
    const unplacedNotes = new Map<string, { note: XmlElement; part: Part }>();
    for (const part of noteParts) {
        for (const note of part.root.children.filter(isElement)) unplacedNotes.set(`${note.name}Reference ${attribute(note, 'id')}`, { note, part });
    }

    function scan(container: XmlElement, part: Part, scanner: Scanner, role?: BlockRole): void {
        const follow = (pin: XmlElement): void => {
            const key = `${pin.name} ${pin.attributes['w:id']}`;
            const referred = part === main && unplacedNotes.get(key);
            if (!referred) return scanTextBoxes(pin, part, scanner, role);
            unplacedNotes.delete(key);
            scan(referred.note, referred.part, office.scanner, 'caption');
        };
        scanner.scan(container, wordDialect({ part, styles, role, follow }));
    }

    function scanTextBoxes(owner: XmlElement, part: Part, scanner: Scanner, role?: BlockRole): void {
        for (const inner of owner.children.filter(isElement)) {
            if (inner.name === 'w:txbxContent') scan(inner, part, scanner, role);
            else if (inner.name === 'a:p') scanParagraphs(inner, role ?? 'paragraph', scanner);
            else scanTextBoxes(inner, part, inner.name === 'mc:Fallback' ? office.echoes : scanner, role);
        }
    }

    scan(child(main.root, 'body') ?? main.root, main, office.scanner);
    await scanGraphics(office, main);
    for (const { note, part } of unplacedNotes.values()) scan(note, part, office.scanner, 'caption');
    for (const part of margins) scan(part.root, part, office.scanner, 'caption');
    const language = child(styleSheet?.root, 'docDefaults', 'rPrDefault', 'rPr', 'lang');
    return { kind: 'docx', chapters: chaptersOf(office.scanner, styles), finish: (root, rewriting) => finish(root, language, rewriting) };
}

/** At the highest level of heading that occurs more than once. */
function chaptersOf({ slots }: Scanner, styles: WordStyles): ChapterStart[] {
    const headings = slots.flatMap(({ passage, place }, index) => {
        const level = passage.role === 'heading' && place ? styles.headingLevel(place.container) : null;
        return level === null ? [] : { level, index };
    });
    const secondHighest = headings.map(heading => heading.level).sort((a, b) => a - b)[1] ?? Infinity;
    return chaptersAtHeadings(
        slots.map(slot => slot.passage),
        headings.filter(heading => heading.level <= secondHighest).map(heading => heading.index),
    );
}

function finish(root: XmlElement, defaultLanguage: XmlElement | undefined, { bilingual, targetLang }: Rewriting): void {
    if (defaultLanguage && !bilingual) defaultLanguage.attributes['w:val'] = targetLang;
    // Word would fill a bound control from the file's properties again, in the source's language.
    const isStale = (parent: XmlElement, node: XmlElement): boolean =>
        node.name === 'w:dataBinding' ||
        (node.name === 'w:textDirection' && (parent.name === 'w:sectPr' || valueOf(node) === 'tbRlV')) ||
        (node.name === 'w:bidi' && !bilingual);
    visit(root, parent => removeChildren(parent, node => isStale(parent, node)));
}
