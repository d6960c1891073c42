import { Fault } from '@facing/contract';
import { decodeHTMLStrict } from 'entities/decode';
import { XMLParser } from 'fast-xml-parser';

import { byteString, corrupt, decodeText } from '../bytes';
import { element, isElement, type XmlFile, type XmlNode } from './tree';

const MAX_XML_DEPTH = 200;
const MAX_XML_TAGS = 2_000_000;
/** The parser builds a text one character at a time, at some 32 bytes each. */
const MAX_XML_TEXT_RUN = 2_000_000;
const MAX_ENTITY_EXPANSION = 1_000_000;
const DECLARATION_BYTES = 200;
const MAX_TAG_OPENING = 1_000;

const PROLOG_ITEM = /\s*(?:<\?[^]*?\?>|<!--[^]*?-->|<!DOCTYPE[^>[]*(?:\[[^]*?\]\s*)?>)/iy;
const ENTITY_DECLARATION = /<!ENTITY\s+([\w.-]{1,64})\s+(?:"([^"]*)"|'([^']*)')/g;
const REFERENCE = /&(#?[\w.-]{1,64});/g;
const NOT_A_NAME = /[^\w:.\u00b7-\ufffd-]/;
const CDATA = '#cdata';
const TEXT = '#text';
const ATTRIBUTES = ':@';

type ParsedNode = Record<string, unknown>;
type Unescape = (text: string) => string;

const parser = new XMLParser({
    preserveOrder: true,
    ignoreAttributes: false,
    attributeNamePrefix: '',
    trimValues: false,
    parseTagValue: false,
    processEntities: false,
    ignorePiTags: true,
    cdataPropName: CDATA,
    jPath: false,
    maxNestedTags: MAX_XML_DEPTH,
});

function tooLarge(what: string, limit: number): Fault {
    return new Fault('FILE_TOO_LARGE', `The file's markup ${what}.`, { limit });
}

/** The encoding that the declaration names, unless that is a Unicode one, which the bytes themselves show. */
export function legacyEncodingOf(bytes: Uint8Array): string | undefined {
    const declared = /^\s*<\?xml[^>]*?encoding\s*=\s*["']([^"']+)/i.exec(byteString(bytes.subarray(0, DECLARATION_BYTES)))?.[1];
    return declared && !/^utf/i.test(declared) ? declared : undefined;
}

export function decodeXml(bytes: Uint8Array): string {
    return decodeText(bytes, legacyEncodingOf(bytes) ?? 'utf-8');
}

/** Comments are dropped, HTML's named characters are understood, and nothing outside the file is ever loaded. */
export function parseXml(xml: string): XmlFile {
    checkBulk(xml);
    const { items, body } = splitProlog(xml);
    const root = toNodes(parse(body), unescaperFor(items.join(''))).find(isElement);
    if (!root || !isClosed(body, root.name, root.children.length === 0)) throw corrupt("The file's markup is damaged or cut short.");
    const kept = items.filter(item => /^<(?:\?xml-stylesheet|!DOCTYPE)/i.test(item));
    return { prolog: kept.map(item => `${item}\n`).join(''), root };
}

function checkBulk(xml: string): void {
    for (let at = 0, tags = 0; at < xml.length; tags++) {
        const found = xml.indexOf('<', at);
        const next = found < 0 ? xml.length : found;
        if (tags > MAX_XML_TAGS) throw tooLarge(`has more than ${MAX_XML_TAGS} tags in one part`, MAX_XML_TAGS);
        if (next - at > MAX_XML_TEXT_RUN && next - endOfEmbeddedPicture(xml, at) > MAX_XML_TEXT_RUN) {
            throw tooLarge(`has a text of more than ${MAX_XML_TEXT_RUN} characters without a tag`, MAX_XML_TEXT_RUN);
        }
        at = next + 1;
    }
}

/** A picture in a `data:` address is long, but the parser steps over it. */
function endOfEmbeddedPicture(xml: string, tagStart: number): number {
    const opening = /^[^>]*="data:/.exec(xml.slice(tagStart, tagStart + MAX_TAG_OPENING));
    return opening ? xml.indexOf('"', tagStart + opening[0].length) : tagStart;
}

function splitProlog(xml: string): { items: string[]; body: string } {
    const items: string[] = [];
    let end = (PROLOG_ITEM.lastIndex = 0);
    for (let item = PROLOG_ITEM.exec(xml); item; item = PROLOG_ITEM.exec(xml)) {
        items.push(item[0].trimStart());
        end = PROLOG_ITEM.lastIndex;
    }
    return { items, body: xml.slice(end) };
}

function parse(body: string): ParsedNode[] {
    try {
        return parser.parse(body) as ParsedNode[];
    } catch (error) {
        if (error instanceof Error && error.message.includes('Maximum nested tags')) throw tooLarge(`is nested more than ${MAX_XML_DEPTH} deep`, MAX_XML_DEPTH);
        throw corrupt("The file's markup is damaged or cut short.");
    }
}

/** The parser takes a file that just stops as complete. */
function isClosed(body: string, rootName: string, isEmpty: boolean): boolean {
    return body.lastIndexOf(`</${rootName}`) >= 0 || (isEmpty && body.trimEnd().endsWith('/>'));
}

function unescaperFor(prolog: string): Unescape {
    const declared = new Map([...prolog.matchAll(ENTITY_DECLARATION)].map(([, name, double, single]) => [name, double ?? single]));
    const refersToAnother = (value: string): boolean => [...value.matchAll(REFERENCE)].some(([, name]) => declared.has(name));
    if ([...declared.values()].some(refersToAnother)) throw tooLarge('defines entities in terms of other entities', MAX_ENTITY_EXPANSION);
    let expanded = 0;
    const expand = (reference: string, name: string): string => {
        const value = declared.get(name);
        expanded += value?.length ?? 0;
        if (expanded > MAX_ENTITY_EXPANSION) throw tooLarge(`expands its entities to more than ${MAX_ENTITY_EXPANSION} characters`, MAX_ENTITY_EXPANSION);
        return value ?? reference;
    };
    return text => (text.includes('&') ? decodeHTMLStrict(declared.size ? text.replace(REFERENCE, expand) : text) : text);
}

function toNodes(parsed: ParsedNode[], unescape: Unescape): XmlNode[] {
    return parsed.map(node => {
        if (TEXT in node) return unescape(node[TEXT] as string);
        if (CDATA in node) return (node[CDATA] as ParsedNode[])[0][TEXT] as string;
        const name = Object.keys(node)[0];
        if (!name || NOT_A_NAME.test(name)) throw corrupt("The file's markup has a damaged tag.");
        const attributes = (node[ATTRIBUTES] ?? {}) as Record<string, string>;
        for (const key in attributes) {
            if (NOT_A_NAME.test(key)) delete attributes[key];
            else attributes[key] = unescape(attributes[key]);
        }
        return element(name, attributes, toNodes(node[name] as ParsedNode[], unescape));
    });
}
