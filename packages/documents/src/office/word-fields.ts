import { attribute, child, descendants, element, GROUP_PREFIX, isElement, textOf, visit, type XmlElement, type XmlNode } from '../xml';

export const FIELD = `${GROUP_PREFIX}field`;
/** The runs that open or close a field. */
export const FIELD_EDGE = `${GROUP_PREFIX}edge`;

/** Word's own limit. */
const MAX_NESTED_FIELDS = 20;

const markOf = (node: XmlNode): string | undefined => (isElement(node) && node.name === 'w:r' ? attribute(child(node, 'w:fldChar'), 'fldCharType') : undefined);

/** Word writes a field as sibling runs: begin, its code, separate, its text, end. Each that is whole in one parent becomes one group. */
export function groupFields(root: XmlElement): void {
    const parents: XmlElement[] = [];
    visit(root, parent => parent.children.some(node => markOf(node) === 'begin') && parents.push(parent));
    for (const parent of parents) parent.children = withFieldsGrouped(parent.children.flatMap(oneThingARun));
}

/** Some programs put a whole field, and text around it, into one run. */
function oneThingARun(node: XmlNode): XmlNode[] {
    if (!isElement(node) || !markOf(node)) return [node];
    const parts = node.children.filter(isElement);
    const properties = parts.filter(part => part.name === 'w:rPr');
    return parts.filter(part => part.name !== 'w:rPr').map(part => element(node.name, node.attributes, [...properties, part]));
}

function withFieldsGrouped(nodes: XmlNode[]): XmlNode[] {
    const grouped: XmlNode[] = [];
    const begins: number[] = [];
    for (const node of nodes) {
        const mark = markOf(node);
        if (mark === 'begin') begins.push(grouped.length);
        grouped.push(node);
        const begin = mark === 'end' ? begins.pop() : undefined;
        if (begin !== undefined && begins.length < MAX_NESTED_FIELDS) grouped.push(fieldOf(grouped.splice(begin)));
    }
    return grouped;
}

function fieldOf(runs: XmlNode[]): XmlElement {
    const textStart = runs.findIndex(run => markOf(run) === 'separate') + 1 || runs.length - 1;
    const opening = element(FIELD_EDGE, {}, runs.slice(0, textStart));
    const code = descendants(opening, 'w:instrText').map(textOf).join('');
    return element(FIELD, { 'w:instr': code }, [opening, ...runs.slice(textStart, -1), element(FIELD_EDGE, {}, runs.slice(-1))]);
}

/** Such as PAGE or HYPERLINK. */
export function fieldType(field: XmlElement): string {
    return /\w+/.exec(field.attributes['w:instr'] ?? '')?.[0].toUpperCase() ?? '';
}
