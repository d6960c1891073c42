import type { BlockRole } from '@facing/engine/page';

import { corrupt } from '../bytes';
import { type ChapterStart, oneLine, type Rewriting } from '../flowing';
import type { Scanner } from '../markup';
import { attribute, child, childrenNamed, descendants, element, isElement, localName, removeChildren, textOf, visit, type XmlElement } from '../xml';
import { scanGraphics, scanParagraphs } from './drawing';
import { type OfficePackage, type Part, related, relatedById, type Scanned } from './package';

const TITLES = ['title', 'ctrTitle'];
const MARGINALIA = ['ftr', 'hdr', 'dt', 'sldNum'];
const WIDE = /[\u2e80-\ud7af\uff00-\uff60]/g;
const FULL_SCALE = 100_000;
const SHRINK = { fromGrowth: 1.15, smallest: 0.5, bilingual: 0.65 };

const placeholderOf = (shape: XmlElement): XmlElement | undefined => child(shape, 'nvSpPr', 'nvPr', 'ph');
const isTitle = (shape: XmlElement): boolean => TITLES.includes(placeholderOf(shape)?.attributes.type ?? '');

/** Each slide is a chapter: its title, its other shapes, then its speaker notes. */
export async function scanPptx(office: OfficePackage, presentation: Part): Promise<Scanned> {
    const { slots } = office.scanner;
    const entries = childrenNamed(child(presentation.root, 'sldIdLst'), 'sldId').map(slide => relatedById(presentation, slide.attributes['r:id']));
    if (!entries.every(entry => entry !== undefined)) throw corrupt('A slide is missing.');
    const chapters: ChapterStart[] = [];
    const widths = new Map<XmlElement, number>();
    const slides = await office.newParts(entries);
    for (const slide of slides) {
        const firstPassage = slots.length;
        for (const body of descendants(slide.root, 'txBody')) widths.set(body, widthOf(body));
        scanShapes(child(slide.root, 'cSld', 'spTree'), slide, office, office.scanner);
        await scanGraphics(office, slide);
        for (const notes of await office.newParts(related(slide, 'notesSlide'))) scanParagraphs(notes.root, 'caption', office.scanner);
        const opening = slots[firstPassage]?.passage;
        if (opening) chapters.push({ title: opening.role === 'heading' ? oneLine(opening.text) : '', firstPassage });
    }
    await scanTemplates(office, slides);
    return { kind: 'pptx', chapters, finish: (root, rewriting) => finish(root, widths, rewriting) };
}

function scanShapes(tree: XmlElement | undefined, slide: Part, office: OfficePackage, scanner: Scanner): void {
    const shapes = tree?.children.filter(isElement) ?? [];
    for (const shape of [...shapes.filter(isTitle), ...shapes.filter(other => !isTitle(other))]) {
        const name = localName(shape);
        if (['grpSp', 'AlternateContent', 'Choice', 'Fallback'].includes(name)) scanShapes(shape, slide, office, name === 'Fallback' ? office.echoes : scanner);
        else scanParagraphs(shape, roleOf(shape), scanner);
        const figure = name === 'pic' && relatedById(slide, attribute(descendants(shape, 'blip')[0], 'embed'));
        if (figure) scanner.slots.push({ passage: { text: '', role: 'paragraph', figure: figure.name } });
    }
}

function roleOf(shape: XmlElement): BlockRole {
    if (isTitle(shape)) return 'heading';
    return MARGINALIA.includes(placeholderOf(shape)?.attributes.type ?? '') ? 'caption' : 'paragraph';
}

/** Text boxes on the layouts and masters in use show on the slides. Their placeholders only hold prompts. */
async function scanTemplates(office: OfficePackage, slides: Part[]): Promise<void> {
    const layouts = await office.newParts(slides.flatMap(slide => related(slide, 'slideLayout')));
    const masters = await office.newParts(layouts.flatMap(layout => related(layout, 'slideMaster')));
    for (const shape of [...layouts, ...masters].flatMap(({ root }) => descendants(root, 'sp'))) {
        if (!placeholderOf(shape)) scanParagraphs(shape, 'caption', office.scanner);
    }
}

function widthOf(body: XmlElement): number {
    const text = descendants(body, 't').map(textOf).join('');
    return text.length + (text.match(WIDE)?.length ?? 0);
}

function finish(root: XmlElement, widths: Map<XmlElement, number>, { bilingual }: Rewriting): void {
    visit(root, node => {
        if (node.attributes.vert === 'eaVert') node.attributes.vert = 'horz';
        const frame = widths.has(node) && node.name === 'p:txBody' && child(node, 'bodyPr');
        const growth = frame ? widthOf(node) / (widths.get(node) || Infinity) : 0;
        if (frame && growth > SHRINK.fromGrowth) shrink(frame, Math.max(SHRINK.smallest, Math.min(bilingual ? SHRINK.bilingual : 1, growth ** -0.5)));
    });
}

/** A slide cannot grow, and PowerPoint refits text only when it is edited, so the scale is stated. */
function shrink(frame: XmlElement, scale: number): void {
    const before = Number(child(frame, 'normAutofit')?.attributes.fontScale) || FULL_SCALE;
    removeChildren(frame, fit => /autofit$/i.test(fit.name));
    const afterWarp = frame.children.findIndex(node => isElement(node) && localName(node) === 'prstTxWarp') + 1;
    frame.children.splice(afterWarp, 0, element('a:normAutofit', { fontScale: `${Math.round(before * scale)}` }));
}
