import { isFault } from '@facing/contract';
import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';

import {
    buildCbz,
    buildEpub,
    buildFb2,
    docxFiles,
    DOT_PNG,
    epubFiles,
    type Files,
    pptxFiles,
    slideRun,
    slideShape,
    wordParagraph,
    wordRun,
    zipOf,
} from '../fixtures';
import { oversizedFiles } from '../fixtures/oversized';
import { openDocument, sourceOf } from '../index';
import { exported, host, open, textsOf, utf8 } from './support';

const bytesOf = (text: string) => Uint8Array.from(text, character => character.charCodeAt(0));
const chapters = [{ title: 'One', body: '<p>Some <a href="#x">linked</a> words.</p>' }];
const PACKAGES: Record<'epub' | 'docx' | 'pptx', Files> = {
    epub: epubFiles({ chapters }),
    docx: docxFiles({
        body: wordParagraph(`${wordRun('Some ')}${wordRun('words', '<w:b/>')}<w:r><w:footnoteReference w:id="1"/></w:r>`, 'Heading1'),
        footnotes: ['A note'],
    }),
    pptx: pptxFiles([{ shapes: slideShape(slideRun('Some words', 'b="1"'), 'title'), notes: 'A note' }]),
};
const FILES = {
    epub: await zipOf(PACKAGES.epub),
    docx: await zipOf(PACKAGES.docx),
    pptx: await zipOf(PACKAGES.pptx),
    fb2: utf8(buildFb2({ chapters })),
    cbz: await buildCbz([DOT_PNG, DOT_PNG]),
};

describe('the type comes from the bytes', () => {
    it("hands PDF and DjVu to the host, with a PDF's password", async () => {
        const openers = { ...host, openPdf: vi.fn(), openDjvu: vi.fn() };
        const [pdf, djvu] = ['\n%PDF-1.7\n1 0 obj\n', 'AT&TFORM\0\0\0\0DJVU'].map(head => sourceOf(bytesOf(head)));
        await openDocument({ sources: [pdf], password: 'secret' }, openers);
        await openDocument({ sources: [djvu] }, openers);
        expect([openers.openPdf.mock.calls, openers.openDjvu.mock.calls]).toEqual([[[pdf, 'secret']], [[djvu]]]);
    });

    it.each(['BMW sold more cars.', 'PK is short for something.', 'Files start with %PDF-1.4 as a rule.', 'The root is <FictionBook> there.'])(
        'reads "%s" as text',
        async text => {
            expect(await textsOf(text)).toEqual([text]);
        },
    );

    const compound = (name: string) => bytesOf(`${'\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1'.padEnd(30, '\0')}\x09`.padEnd(512, '\0') + [...name].join('\0'));
    const locked = FILES.cbz.slice();
    locked[Buffer.from(locked).indexOf('PK\x01\x02') + 8] |= 1;

    it.each<[string, string, () => Uint8Array | string | Promise<Uint8Array>]>([
        ['nothing', 'FILE_EMPTY', () => ''],
        ['white space', 'FILE_HAS_NO_TEXT', () => ' \n\n'],
        ['a program', 'FILE_UNSUPPORTED', () => Uint8Array.from({ length: 3_000 }, (_, index) => (index * index * 31 + index * 7) % 251)],
        ['a RAR archive', 'FILE_UNSUPPORTED', () => 'Rar!\x1a\x07'],
        ['a web page', 'FILE_UNSUPPORTED', () => '<!DOCTYPE html><p>Words'],
        ['an old Word file', 'FILE_UNSUPPORTED', () => compound('WordDocument')],
        ['a spreadsheet', 'FILE_UNSUPPORTED', () => zipOf({ ...PACKAGES.docx, 'word/document.xml': '<workbook/>' })],
        ['an archive in an archive', 'FILE_UNSUPPORTED', () => zipOf({ 'inner.zip': FILES.cbz })],
        ['a locked Office file', 'FILE_PROTECTED', () => compound('EncryptedPackage')],
        ['a locked archive', 'FILE_PROTECTED', () => locked],
        ['half a picture', 'FILE_CORRUPT', () => DOT_PNG.subarray(0, 50)],
        ['half a chapter', 'FILE_CORRUPT', () => buildEpub({ chapters, files: { 'OPS/chapter-1.xhtml': '<html><body><p>Some' } })],
    ])('%s is %s', async (_, code, make) => {
        await expect(open(await make())).rejects.toMatchObject({ code });
    });

    it.each(Object.entries(FILES))('a truncated %s is corrupt', async (_, bytes) => {
        for (const share of [0.3, 0.7, 0.99]) await expect(open(bytes.subarray(0, bytes.length * share))).rejects.toMatchObject({ code: 'FILE_CORRUPT' });
    });
});

describe('limits', () => {
    it.each(oversizedFiles.map(file => [file.name, file] as const))('refuses %s', async (_, { code, build }) => {
        await expect(open(await build())).rejects.toMatchObject({ code });
    });

    it('expands simple entities, and loads no outside ones', async () => {
        const doctype = '<!DOCTYPE FictionBook [<!ENTITY port "harbour"><!ENTITY outside SYSTEM "other.txt">]>';
        expect(await textsOf(buildFb2({ chapters: [{ title: '&port;', body: '<p>&outside;</p>' }] }).replace('?>', `?>${doctype}`))).toEqual([
            'harbour',
            '&outside;',
        ]);
    });
});

describe('damaged copies', () => {
    const edits = fc.array(
        fc.tuple(fc.nat(), fc.nat(12), fc.oneof(fc.uint8Array({ maxLength: 4 }), fc.constantFrom('<', '>', '</p>', '"', '&', '<w:p>', '/').map(utf8))),
        { minLength: 1, maxLength: 3 },
    );
    const edited = (bytes: Uint8Array, list: [number, number, Uint8Array][]) =>
        list.reduce(
            (copy, [at, removed, added]) => Uint8Array.from([...copy.subarray(0, at % copy.length), ...added, ...copy.subarray((at % copy.length) + removed)]),
            bytes,
        );

    async function opensOrFaults(bytes: Uint8Array) {
        try {
            const { summary } = await open(bytes);
            if (summary.layout === 'flowing') await exported(bytes, summary.kind as 'epub', { content: 'bilingual' });
        } catch (error) {
            if (!isFault(error)) throw error;
        }
    }

    it.each(Object.entries(FILES))('of %s open or give a fault', (_, bytes) =>
        fc.assert(
            fc.asyncProperty(edits, list => opensOrFaults(edited(bytes, list))),
            { numRuns: 150 },
        ),
    );

    it.each(Object.entries(PACKAGES))('of the parts of %s open or give a fault', (_, files) => {
        const names = Object.keys(files).filter(name => typeof files[name] === 'string' && files[name]);
        const property = fc.asyncProperty(fc.constantFrom(...names), edits, async (name, list) =>
            opensOrFaults(await zipOf({ ...files, [name]: edited(utf8(files[name] as string), list) })),
        );
        return fc.assert(property, { numRuns: 120 });
    });

    it('of an archive never read as other text', async () => {
        const expected = await textsOf(FILES.docx);
        const property = fc.asyncProperty(fc.integer({ min: 4, max: Buffer.from(FILES.docx).indexOf('PK\x01\x02') }), fc.nat(7), async (at, bit) => {
            const copy = FILES.docx.slice();
            copy[at] ^= 1 << bit;
            expect(await textsOf(copy).catch(error => (isFault(error) ? expected : error))).toEqual(expected);
        });
        await fc.assert(property, { numRuns: 150 });
    });
});
