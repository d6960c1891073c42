import { fromMarked, hasLetters, MARKER, toMarked } from '@facing/contract';

import { createNodeImaging } from '../../../node-host/src/imaging';
import { exportDocument } from '../export';
import { type DocumentHost, type ExportContent, type ExportFormat, type OpenDocument, openDocument, sourceOf } from '../index';

export const imaging = await createNodeImaging({ threads: 1 });
const notHere = () => Promise.reject(new Error('Not in these tests.'));
export const host: DocumentHost = { imaging, openPdf: notHere, openDjvu: notHere };

export const utf8 = (text: string) => new TextEncoder().encode(text);
export const open = (...files: (Uint8Array | string)[]) =>
    openDocument({ sources: files.map(file => sourceOf(typeof file === 'string' ? utf8(file) : file)) }, host);

export async function blocksOf(file: OpenDocument | Uint8Array | string) {
    const opened = typeof file === 'string' || file instanceof Uint8Array ? await open(file) : file;
    const pages = await Promise.all(Array.from({ length: opened.summary.pageCount }, (_, index) => opened.text(index)));
    return pages.flatMap(page => page?.blocks ?? []);
}

export const textsOf = async (file: Parameters<typeof blocksOf>[0]) => (await blocksOf(file)).map(block => block.sourceText).filter(Boolean);

/** Each passage with its spans written as `[styles:words]`. */
export async function styledTextsOf(file: Parameters<typeof blocksOf>[0]) {
    return (await blocksOf(file))
        .filter(block => block.sourceText)
        .map(({ sourceText, spans = [] }) =>
            spans.reduceRight((text, { start, end, styles }) => `${text.slice(0, start)}[${styles}:${text.slice(start, end)}]${text.slice(end)}`, sourceText),
        );
}

/** Translators for tests: they get and return marked text. */
export const shout = (marked: string) => marked.toUpperCase().replace(/<(\/?)S(\d+\/?)>/g, '<$1s$2>');
export const shoutWithoutMarkers = (marked: string) => marked.replace(MARKER, '').toUpperCase();

interface Options {
    content?: ExportContent;
    translate?: (marked: string) => string | null;
    targetLang?: string;
    signal?: AbortSignal;
}

export async function exported(
    file: Uint8Array | string,
    format: ExportFormat,
    { content = 'translated', translate = shout, targetLang = 'de', signal }: Options = {},
) {
    const opened = await open(file);
    async function page(index: number) {
        const read = (await opened.text(index))!;
        const blocks = read.blocks.map(block => {
            const source = { text: block.sourceText, spans: block.spans ?? [] };
            const answer = hasLetters(source.text) ? translate(toMarked(source)) : null;
            const translation = answer === null ? null : fromMarked(answer, source);
            return { ...block, translatedText: translation?.text ?? null, translatedSpans: translation?.spans };
        });
        return { ...read, blocks };
    }
    return exportDocument(opened, { format, content, title: 'Export <&>', sourceLang: 'en', targetLang, page, signal }, { imaging, fonts: { read: notHere } });
}

export function drawPng(width: number, height: number, shade: (x: number, y: number) => number = () => 255) {
    const data = new Uint8Array(width * height * 4).fill(255);
    for (let pixel = 0; pixel < width * height; pixel++) data.fill(shade(pixel % width, Math.floor(pixel / width)), pixel * 4, pixel * 4 + 3);
    return imaging.encode({ width, height, data }, 'png');
}
