export interface XmlElement {
    /** With its prefix. */
    name: string;
    attributes: Record<string, string>;
    children: XmlNode[];
}

export type XmlNode = XmlElement | string;

export interface XmlFile {
    /** Style sheet instructions and the document type, as the file has them. */
    prolog: string;
    root: XmlElement;
}

/** Holds nodes together while they are worked on, and leaves no tag of its own in the file. */
export const GROUP_PREFIX = '#';

export function element(name: string, attributes: Record<string, string> = {}, children: XmlNode[] = []): XmlElement {
    return { name, attributes, children };
}

export function isElement(node: XmlNode | undefined): node is XmlElement {
    return typeof node === 'object';
}

export function localName({ name }: XmlElement): string {
    return name.slice(name.indexOf(':') + 1);
}

function isNamed(node: XmlNode, name: string): node is XmlElement {
    return isElement(node) && (node.name === name || localName(node) === name);
}

/** Here and below, a name without a prefix matches under any prefix. */
export function childrenNamed(parent: XmlElement | undefined, name: string): XmlElement[] {
    return parent?.children.filter(node => isNamed(node, name)) ?? [];
}

/** Follows a path of names down from `parent`. */
export function child(parent: XmlElement | undefined, ...path: string[]): XmlElement | undefined {
    return path.reduce((at, name) => at?.children.find(node => isNamed(node, name)), parent);
}

export function attribute(owner: XmlElement | undefined, name: string): string | undefined {
    if (!owner) return undefined;
    return owner.attributes[name] ?? Object.entries(owner.attributes).find(([key]) => key.endsWith(`:${name}`))?.[1];
}

/** Visits `root` and every element under it, in the file's order. */
export function visit(root: XmlElement, action: (element: XmlElement) => void): void {
    action(root);
    for (const node of root.children) if (isElement(node)) visit(node, action);
}

export function descendants(root: XmlElement | undefined, name: string): XmlElement[] {
    const found: XmlElement[] = [];
    if (root) visit(root, candidate => isNamed(candidate, name) && found.push(candidate));
    return found;
}

export function textOf(node: XmlNode | undefined): string {
    return isElement(node) ? node.children.map(textOf).join('') : (node ?? '');
}

export function clone(original: XmlElement): XmlElement {
    return element(
        original.name,
        { ...original.attributes },
        original.children.map(node => (isElement(node) ? clone(node) : node)),
    );
}

export function removeChildren(parent: XmlElement, matches: (element: XmlElement) => boolean): void {
    parent.children = parent.children.filter(node => !isElement(node) || !matches(node));
}
