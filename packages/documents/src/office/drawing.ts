import type { SpanStyle } from '@facing/contract';
import type { BlockRole } from '@facing/engine/page';

import type { Dialect, ElementKind, Look } from '../markup';
import { child, descendants, element, isElement, localName, textOf, visit, type XmlElement } from '../xml';
import { type OfficePackage, type Part, related } from './package';

const KINDS = new Map<string, ElementKind>([
    ['p', 'block'],
    ['r', 'run'],
    ['t', 'text'],
    ['br', 'text'],
    ['pPr', 'properties'],
    ['rPr', 'properties'],
    ['endParaRPr', 'properties'],
]);

export function isOn(value: string | undefined): boolean {
    return value !== undefined && !['0', 'false', 'off', 'none', 'noStrike'].includes(value);
}

/** DrawingML text: slides, tables on them, SmartArt and charts. */
function drawingDialect(role: BlockRole): Dialect {
    return {
        mixedContent: false,
        kindOf: node => KINDS.get(localName(node)) ?? 'object',
        lookOf,
        textOf: node => (localName(node) === 'br' ? '\n' : textOf(node)),
        roleOf: () => role,
        figuresIn: () => [],
        write: text => [text === '\n' ? element('a:br') : element('a:t', {}, [text])],
        breaksOutsideRuns: true,
        adopt,
        repeats: () => true,
        hasTwin: () => false,
        appended(translation) {
            // A break without a size of its own would open a line of the default height.
            const size = translation.filter(isElement).flatMap(run => descendants(run, 'rPr'))[0]?.attributes.sz;
            return [element('a:br', {}, size ? [element('a:rPr', { sz: size })] : []), ...translation];
        },
    };
}

function lookOf(run: XmlElement): Look | null {
    const properties = child(run, 'rPr');
    if (!properties) return null;
    const { b, i, u, strike, baseline, cap, sz } = properties.attributes;
    const link = child(properties, 'hlinkClick');
    const flags: [SpanStyle, boolean][] = [
        ['bold', isOn(b)],
        ['italic', isOn(i)],
        ['link', link !== undefined],
    ];
    const colours = ['solidFill', 'highlight'].map(name => child(properties, name)?.children.find(isElement)?.attributes.val);
    const key = [...[b, i, u, strike, baseline, cap].map(value => (isOn(value) ? value : '')), sz, ...colours, link?.attributes['r:id']].join('|');
    return /[^|]/.test(key) ? { key, styles: flags.flatMap(([style, applies]) => (applies ? style : [])) } : null;
}

function adopt(copy: XmlElement, language: string): void {
    const paragraph = child(copy, 'pPr');
    if (paragraph && isOn(paragraph.attributes.rtl)) paragraph.attributes.rtl = '0';
    if (localName(copy) !== 'r') return;
    if (!child(copy, 'rPr')) copy.children.unshift(element('a:rPr'));
    const { attributes } = child(copy, 'rPr') as XmlElement;
    attributes.lang = language;
    delete attributes.altLang;
    delete attributes.err;
}

export function scanParagraphs(root: XmlElement, role: BlockRole, scanner: OfficePackage['scanner']): void {
    const dialect = drawingDialect(role);
    const paragraphs: XmlElement[] = [];
    visit(root, node => node.name === 'a:p' && paragraphs.push(node));
    for (const paragraph of paragraphs) scanner.scan(paragraph, dialect);
}

/** SmartArt and chart titles live in parts of their own. SmartArt also keeps a drawn copy of its text. */
export async function scanGraphics(office: OfficePackage, owner: Part): Promise<void> {
    for (const { root } of await office.newParts(related(owner, 'diagramData', 'chart'))) scanParagraphs(root, 'paragraph', office.scanner);
    for (const { root } of await office.newParts(related(owner, 'diagramDrawing'))) scanParagraphs(root, 'paragraph', office.echoes);
}
