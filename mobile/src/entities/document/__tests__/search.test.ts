import '../../../../jest/app-modules';

import fc from 'fast-check';

import { addText } from '../../../../jest/library';
import { changeDocument, foldText, listDocuments, searchDocument } from '..';

const found = async (filter, document) => (await listDocuments(filter, 1_000)).some(row => row.id === document.id);

it('finds two Japanese characters, Cyrillic in either case, and half-width forms', async () => {
    const book = await addText(['Заглавие.', '夜の図書館で待っています。', 'Ёлка стояла у ОКНА.', 'ｶﾒﾗを持った。'], 'ja');
    for (const text of ['図書', 'окна', 'СТОЯЛА', 'елка', 'カメラ']) expect([text, await found({ text }, book)]).toEqual([text, true]);
    expect(await found({ text: '図館' }, book)).toBe(false);
});

it('finds a new title, and filters by type, language and date', async () => {
    const book = await addText(['Nur ein Satz.']);
    await changeDocument(book.id, { title: 'Маяк', updatedAt: 5_000 });
    expect(await found({ text: 'маяк', kinds: ['txt'], language: 'de', openedSince: 5_000 }, book)).toBe(true);
    for (const filter of [{ kinds: ['pdf'] }, { language: 'ko' }, { openedSince: 5_001 }]) expect(await found(filter, book)).toBe(false);
});

it('treats any query as text', async () => {
    const paragraphs = ['Zuerst 100% [sicher] gesagt.', "Dann a*b, wer? It's_da \\ ^-] fertig."];
    const book = await addText(paragraphs);
    const query = fc.string({ unit: fc.constantFrom(...'%_*?[]^-\\\'"absi '), minLength: 1, maxLength: 3 }).filter(text => text.trim() !== '');
    await fc.assert(
        fc.asyncProperty(query, async text => {
            const holding = paragraphs.filter(paragraph => foldText(paragraph).includes(foldText(text)));
            expect((await searchDocument(book.id, text, 9)).map(hit => hit.block.sourceText)).toEqual(holding);
            expect(await found({ text }, book)).toBe(holding.length > 0);
        }),
        { numRuns: 300 },
    );
});
