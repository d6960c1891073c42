import '../../../../jest/app-modules';

import { inNaturalOrder } from '@facing/documents/natural-order';

import { files } from '@/shared/device';

import { findDocument, libraryTotals } from '@/entities/document';

import { blocksOf } from '../../../../jest/library';
import { arrivalOfText, arrivalsOfFiles } from '..';
import { importFiles } from '../model/import-files';

it.each([
    ['an empty file', [], 'FILE_EMPTY'],
    ['a cut-off archive', [0x50, 0x4b, 3, 4, 20, 0, 0, 0, 8, 0, 1, 2, 3], 'FILE_CORRUPT'],
    ['a program', [0x7f, 0x45, 0x4c, 0x46, 2, 1, 1, ...Array(60).fill(0)], 'FILE_UNSUPPORTED'],
])('refuses %s and leaves nothing behind', async (_, bytes, code) => {
    await expect(importFiles({ items: [{ bytes: new Uint8Array(bytes) }], title: 'page.jpg' })).rejects.toMatchObject({ code });
    expect([await files.list('documents'), (await libraryTotals()).documents]).toEqual([[], 0]);
});

it('opens pasted text as a book, in its own language, with markup as text', async () => {
    const text = 'Am Morgen ging die alte Frau zum Markt, weil sie frisches Brot und <b>Käse</b> für ihre Enkelkinder kaufen wollte.';
    const document = await findDocument((await importFiles(arrivalOfText(`\n ${text}\n`))).id);
    expect(document).toMatchObject({ kind: 'txt', layout: 'flowing', sourceLang: 'de', targetLang: 'en', engine: 'local' });
    expect((await blocksOf(document)).map(block => block.sourceText)).toEqual([text]);
});

it('makes one document of the pictures, in the order of their numbers, and one of each other file', () => {
    const picked = ['p10.JPG', 'book.fb2.zip', 'P2.png', 'scan.djvu'].map(name => ({
        uri: name,
        name,
        mimeType: name.endsWith('djvu') ? 'image/vnd.djvu' : null,
    }));
    expect(arrivalsOfFiles(inNaturalOrder(picked))).toEqual([
        { title: 'P2', items: [{ uri: 'P2.png' }, { uri: 'p10.JPG' }] },
        { title: 'book', items: [{ uri: 'book.fb2.zip' }] },
        { title: 'scan', items: [{ uri: 'scan.djvu' }] },
    ]);
});
