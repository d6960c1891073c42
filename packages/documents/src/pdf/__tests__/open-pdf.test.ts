import { randomBytes } from 'node:crypto';

import { isFault } from '@facing/contract';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { sourceOf } from '../../bytes/source';
import { damagedCopies, runTool } from '../../paged/__tests__/tools';
import { openPdfPages } from '..';
import { lines, makePdf, text } from './make-pdf';
import { layerOf, open, runtime, scanOf, textsOf } from './read-pdf';

const SENTENCE = 'The ferry leaves the harbour at dawn and reaches the island before the market opens.';
const PROSE = Array<string>(30).fill(SENTENCE);
const numbered = (count: number) => Array.from({ length: count }, (_, at) => [text(`Sheet number ${at}`, 60, 100)]);

describe('a text layer', () => {
    test.each([
        ['private characters', (byte: number) => 0xe000 + byte],
        ['signs', (byte: number) => (byte === 32 ? 32 : 0x21 + (byte % 14))],
        ['another code page', (byte: number) => (byte > 64 ? 0xe0 + (byte % 23) : byte)],
    ])('whose letters are mapped to %s is not used', async (_, toUnicode) => {
        expect(await layerOf(lines(PROSE, 60, 100, { font: 'remapped' }), { toUnicode })).toBeNull();
    });

    test('over a scan is used only if it reads well, lies on the print and covers it', async () => {
        const scan = await scanOf(lines(PROSE, 60, 100));
        const over = (content: string[]) => layerOf({ scan, content });
        const junk = 'T#e f3r~y l^a|es t}e h4r8o|r a+ d@w\\ a*d r3a<h3s t#e i$l4n> b3f0r3 t#e m4r|<e+ o~e^s.';

        expect(textsOf((await over(lines(PROSE, 60, 100, { hidden: true })))!).join(' ')).toBe(PROSE.join(' '));
        expect(await over([])).toBeNull();
        expect(await over(lines(Array(30).fill(junk), 60, 100, { hidden: true }))).toBeNull();
        expect(await over(lines(PROSE.slice(0, 10), 60, 600, { hidden: true }))).toBeNull();
        expect(await over([text('Scanned by the harbour library', 60, 760)])).toBeNull();
    });
});

describe('opening', () => {
    test('takes the title and chapters from the file', async () => {
        const { summary } = await open(
            makePdf(numbered(6), {
                title: 'Île',
                bookmarks: [
                    ['Out', 1],
                    ['Back', 4],
                ],
            }),
        );
        expect(summary).toMatchObject({ title: 'Île', pageCount: 6 });
        expect(summary.chapters).toEqual([
            { title: '', firstPage: 0 },
            { title: 'Out', firstPage: 1 },
            { title: 'Back', firstPage: 4 },
        ]);
    });

    test('asks for a password, and checks it', async () => {
        const locked = runTool('qpdf --encrypt clé owner 256 -- in.pdf out', { 'in.pdf': makePdf(numbered(1)) });
        await expect(open(locked)).rejects.toMatchObject({ code: 'PASSWORD_NEEDED' });
        await expect(open(locked, 'cle')).rejects.toMatchObject({ code: 'PASSWORD_WRONG' });
        expect(textsOf((await (await open(locked, 'clé')).text(0))!)).toEqual(['Sheet number 0']);
    });

    test('takes 2,000 pages and refuses more', async () => {
        expect(textsOf((await (await open(makePdf(numbered(2000)))).text(1999))!)).toEqual(['Sheet number 1999']);
        await expect(open(makePdf(numbered(2001)))).rejects.toMatchObject({ code: 'TOO_MANY_PAGES', details: { limit: 2000 } });
    });

    test('names an empty, foreign or cut file', async () => {
        await expect(open(new Uint8Array())).rejects.toMatchObject({ code: 'FILE_EMPTY' });
        await expect(open(Buffer.from(SENTENCE))).rejects.toMatchObject({ code: 'FILE_CORRUPT' });
        await expect(open(makePdf(numbered(2)).subarray(0, 600))).rejects.toMatchObject({ code: 'FILE_CORRUPT' });
    });

    test('reads only the part of a large file that a page needs, and recovers from a failed read', async () => {
        const noise = () => ({ width: 1000, height: 1000, data: new Uint8Array(randomBytes(1_000_000)) });
        const bytes = makePdf(Array.from({ length: 12 }, () => ({ content: [], scan: noise() })));
        let [served, failing] = [0, false];
        const read = async (offset: number, length: number) => {
            if (failing) throw new Error('The disk is gone.');
            served += length;
            return sourceOf(bytes).read(offset, length);
        };
        const pdf = await openPdfPages({ size: bytes.length, read }, undefined, runtime);
        await pdf.pixels(5);
        expect(served).toBeLessThan(bytes.length / 3);
        failing = true;
        await expect(pdf.pixels(8)).rejects.toThrow('The disk is gone.');
        failing = false;
        expect(await pdf.pixels(8)).toMatchObject(await pdf.pageSize(8));
    });

    test('gives every page of a long file, asked for all at once', async () => {
        const pdf = await open(makePdf(numbered(55)));
        const pages = await Promise.all(numbered(55).map((_, at) => pdf.text(at)));
        expect(pages.flatMap(page => textsOf(page!))).toEqual(pages.map((_, at) => `Sheet number ${at}`));
    });

    test('a damaged file gives a page or a fault', async () => {
        await fc.assert(
            fc.asyncProperty(damagedCopies(makePdf([lines(PROSE.slice(0, 3), 60, 100)])), async bytes => {
                const outcome = await open(bytes)
                    .then(pdf => pdf.text(0).finally(pdf.close))
                    .catch(error => error);
                expect(outcome instanceof Error && !isFault(outcome, 'FILE_CORRUPT')).toBe(false);
            }),
            { numRuns: 30 },
        );
    });
});
