import type { BlockRole } from '@facing/engine/page';

import { corrupt } from '../bytes';
import { type ChapterStart, oneLine } from '../flowing';
import type { Scanner } from '../markup';
import { attribute, child, childrenNamed, descendants, isElement, localName, type XmlElement } from '../xml';
import { scanGraphics, scanParagraphs } from './drawing';
import { type OfficePackage, type Part, related, relatedById, type Scanned } from './package';
import { slideFitter } from './slide-fit';

const TITLES = ['title', 'ctrTitle'];
const MARGINALIA = ['ftr', 'hdr', 'dt', 'sldNum'];
const MAX_TITLE_LENGTH = 120;

const placeholderOf = (shape: XmlElement): XmlElement | undefined => child(shape, 'nvSpPr', 'nvPr', 'ph');
const isTitle = (shape: XmlElement): boolean => TITLES.includes(placeholderOf(shape)?.attributes.type ?? '');

/** Each slide is a chapter: its title, its other shapes, then its speaker notes. */
export async function scanPptx(office: OfficePackage, presentation: Part): Promise<Scanned> {
    const { slots } = office.scanner;
    const entries = childrenNamed(child(presentation.root, 'sldIdLst'), 'sldId').map(slide => relatedById(presentation, slide.attributes['r:id']));
    if (!entries.every(entry => entry !== undefined)) throw corrupt('A slide is missing.');
    const chapters: ChapterStart[] = [];
    const slides = await office.newParts(entries);
    for (const slide of slides) {
        const firstPassage = slots.length;
        scanShapes(child(slide.root, 'cSld', 'spTree'), slide, office, office.scanner);
        await scanGraphics(office, slide);
        for (const notes of await office.newParts(related(slide, 'notesSlide'))) scanParagraphs(notes.root, 'caption', office.scanner);
        const opening = slots[firstPassage]?.passage;
        if (opening) chapters.push({ title: opening.text.length <= MAX_TITLE_LENGTH ? oneLine(opening.text) : '', firstPassage });
    }
    await scanTemplates(office, slides);
    return { kind: 'pptx', chapters, finish: slideFitter(office.roots()) };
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
