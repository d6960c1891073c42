import type { SpanStyle } from '@facing/contract';
import type { BlockRole } from '@facing/engine/page';

import type { Dialect, ElementKind, Look } from '../markup';
import { attribute, child, descendants, element, isElement, removeChildren, textOf, visit, type XmlElement } from '../xml';
import { isOn } from './drawing';
import { type Part, relatedById } from './package';
import { FIELD, FIELD_EDGE, fieldType } from './word-fields';
import { valueOf, type WordStyles } from './word-styles';

const kinds = (kind: ElementKind, names: string): [string, ElementKind][] => names.split(' ').map(name => [name.includes(':') ? name : `w:${name}`, kind]);

const KINDS = new Map<string, ElementKind>([
    ...kinds('block', 'body p tbl tr tc txbxContent hdr ftr footnote endnote comment'),
    ...kinds('properties', 'pPr rPr sdtPr sdtEndPr tblPr tblPrEx tblGrid trPr tcPr sectPr smartTagPr customXmlPr'),
    ...kinds('wrapper', 'hyperlink sdt sdtContent'),
    ...kinds('transparent', 'ins moveTo smartTag customXml dir bdo'),
    ...kinds('text', 't tab cr noBreakHyphen'),
    ...kinds('note', 'footnoteReference endnoteReference'),
    ...kinds('object', 'drawing pict object sym ptab m:oMath m:oMathPara mc:AlternateContent'),
    ...kinds('ignored', 'proofErr lastRenderedPageBreak softHyphen'),
    ['w:r', 'run'],
    ['w:ruby', 'ruby'],
    [FIELD_EDGE, 'properties'],
]);
const CHARACTERS = new Map([
    ['w:tab', '\t'],
    ['w:br', '\n'],
    ['w:cr', '\n'],
    ['w:noBreakHyphen', '\u2011'],
]);
const PAGE_FIELDS = ['PAGE', 'PAGEREF', 'NUMPAGES', 'SECTIONPAGES'];
const SEEN_PROPERTIES = ['w:u', 'w:strike', 'w:caps', 'w:smallCaps', 'w:vertAlign', 'w:color', 'w:highlight', 'w:sz', 'w:vanish'];
const DEFAULT_VALUES = ['auto', '000000', 'baseline'];
/** In the schema's order, what must follow `w:lang` among a run's properties. */
const AFTER_LANGUAGE = /^w:(?:eastAsianLayout|specVanish|oMath|rPrChange)$|^w14:/;
const EAST_ASIAN = /^(?:ja|zh|ko)/;

const isField = ({ name }: XmlElement): boolean => name === FIELD || name === 'w:fldSimple';

function kindOf(node: XmlElement): ElementKind {
    if (node.name === 'w:br') return ['page', 'column'].includes(attribute(node, 'type') ?? '') ? 'anchor' : 'text';
    if (!isField(node)) return KINDS.get(node.name) ?? 'anchor';
    if (fieldType(node) === 'NOTEREF') return 'note';
    if (PAGE_FIELDS.includes(fieldType(node))) return 'object';
    return descendants(node, 'w:t').some(text => textOf(text).trim()) ? 'wrapper' : 'anchor';
}

export interface WordContext {
    part: Part;
    styles: WordStyles;
    /** For all of the part's text, where it is not the body's. */
    role?: BlockRole;
    follow(pin: XmlElement): void;
}

export function wordDialect({ part, styles, role, follow }: WordContext): Dialect {
    const looks = new Map<XmlElement, Look | null>();
    return {
        mixedContent: false,
        kindOf,
        follow,
        lookOf: wrapper => (looks.has(wrapper) ? looks : looks.set(wrapper, lookOf(wrapper, styles))).get(wrapper) ?? null,
        textOf: node => CHARACTERS.get(node.name) ?? textOf(node).replaceAll('\n', ' '),
        rubyOf(ruby) {
            const [base, reading] = ['w:rubyBase', 'w:rt'].map(name => descendants(child(ruby, name), 'w:t').map(textOf).join(''));
            return { base: child(ruby, 'w:rubyBase')?.children ?? [], readings: [{ base, reading }] };
        },
        roleOf(paragraph) {
            if (role || styles.styleName(paragraph) === 'caption') return role ?? 'caption';
            return styles.headingLevel(paragraph) !== null || styles.styleName(paragraph) === 'title' ? 'heading' : 'paragraph';
        },
        figuresIn(object) {
            const drawn = child(object, 'mc:Choice') ?? object;
            const ids = [
                ...descendants(drawn, 'blip').map(blip => attribute(blip, 'embed')),
                ...descendants(drawn, 'imagedata').map(data => data.attributes['r:id']),
            ];
            return ids.flatMap(id => relatedById(part, id)?.name ?? []);
        },
        write: text => [text === '\t' ? element('w:tab') : text === '\n' ? element('w:br') : element('w:t', { 'xml:space': 'preserve' }, [text])],
        adopt,
        repeats: pin => ['w:sym', 'w:ptab', 'm:oMath'].includes(pin.name) || (isField(pin) && kindOf(pin) !== 'anchor'),
        staysSingle: wrapper => wrapper.name.startsWith('w:sdt') || (isField(wrapper) && fieldType(wrapper) !== 'HYPERLINK'),
        endsPage: pin => pin.name === 'w:br',
        // A twin would take a list number of its own, or end the section twice.
        hasTwin: paragraph => paragraph.name === 'w:p' && !styles.property(paragraph, 'w:numPr') && !child(paragraph, 'w:pPr', 'w:sectPr'),
        // The tab keeps a justified line from being stretched before the break.
        appended: (translation, paragraph) => [
            element('w:r', {}, valueOf(styles.property(paragraph, 'w:jc')) === 'both' ? [element('w:tab'), element('w:br')] : [element('w:br')]),
            ...translation,
        ],
    };
}

function lookOf(wrapper: XmlElement, styles: WordStyles): Look | null {
    if (wrapper.name !== 'w:r') {
        const isLink = wrapper.name === 'w:hyperlink' || fieldType(wrapper) === 'HYPERLINK';
        return { key: wrapper.name, styles: [isLink ? 'link' : 'other'], isUnit: true };
    }
    if (!child(wrapper, 'w:rPr')) return null;
    const setting = (name: string): string => {
        const property = styles.property(wrapper, name);
        const value = property && (valueOf(property) ?? 'on');
        return value && isOn(value) && !DEFAULT_VALUES.includes(value) ? value : '';
    };
    const emphasis: SpanStyle[] = [...(setting('w:b') ? (['bold'] as const) : []), ...(setting('w:i') ? (['italic'] as const) : [])];
    const key = [emphasis.join(), ...SEEN_PROPERTIES.map(setting)].join('|');
    return /[^|]/.test(key) ? { key, styles: emphasis } : null;
}

function adopt(copy: XmlElement, language: string): void {
    delete copy.attributes['w14:paraId'];
    delete copy.attributes['w14:textId'];
    for (const list of copy.children.filter(isElement).filter(node => kindOf(node) === 'properties')) {
        visit(list, node => removeChildren(node, ({ name }) => ['w:bidi', 'w:rtl', 'w:cs', 'w:lang', 'w:id'].includes(name)));
    }
    if (copy.name !== 'w:r') return;
    if (!child(copy, 'w:rPr')) copy.children.unshift(element('w:rPr'));
    const { children } = child(copy, 'w:rPr') as XmlElement;
    const later = children.findIndex(node => isElement(node) && AFTER_LANGUAGE.test(node.name));
    children.splice(later < 0 ? children.length : later, 0, element('w:lang', { [EAST_ASIAN.test(language) ? 'w:eastAsia' : 'w:val']: language }));
    // The hint would set quotation marks and the like in the source's East Asian font.
    if (!EAST_ASIAN.test(language)) delete child(copy, 'w:rPr', 'w:rFonts')?.attributes['w:hint'];
}
