import { GROUP_PREFIX, type XmlFile, type XmlNode } from './tree';

const ESCAPES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', '\t': '&#9;', '\n': '&#10;', '\r': '&#13;' };
/** XML 1.0 has no way to write control characters or half a surrogate pair. */
const UNWRITABLE = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

function escape(text: string, special: RegExp): string {
    return text.replace(UNWRITABLE, '').replace(special, character => ESCAPES[character]);
}

/** Always to be saved as UTF-8. */
export function serializeXml({ prolog, root }: XmlFile): string {
    const pieces = ['<?xml version="1.0" encoding="UTF-8"?>\n', prolog];
    const write = (node: XmlNode): void => {
        if (typeof node === 'string') return void pieces.push(escape(node, /[&<>\r]/g));
        if (node.name.startsWith(GROUP_PREFIX)) return node.children.forEach(write);
        const attributes = Object.entries(node.attributes).map(([name, value]) => ` ${name}="${escape(value, /[&<"\t\n\r]/g)}"`);
        pieces.push(`<${node.name}${attributes.join('')}${node.children.length ? '>' : '/>'}`);
        node.children.forEach(write);
        if (node.children.length) pieces.push(`</${node.name}>`);
    };
    write(root);
    return pieces.join('');
}
