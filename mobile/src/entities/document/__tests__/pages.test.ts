import '../../../../jest/app-modules';

import { addText } from '../../../../jest/library';
import { readAhead, restartDocument } from '..';

const paragraphs = Array.from({ length: 240 }, (_, at) => `Absatz ${at}: ${'ein Wort nach dem anderen, '.repeat(25)}Ende.`);

it('reads ahead through a long book, in order and backwards, and gives no page that is unread', async () => {
    const book = await addText(paragraphs);
    expect(book.pageCount).toBeGreaterThan(60);
    const page = readAhead(book.id);
    const texts = [];
    for (let index = 0; index < book.pageCount; index++) texts.push(...(await page(index)).blocks.map(block => block.sourceText));
    expect(texts).toEqual(paragraphs);
    expect((await page(0)).blocks[0].sourceText).toBe(paragraphs[0]);
    expect(await page(book.pageCount)).toBeNull();

    await restartDocument(book.id, 'de', 'en', true);
    expect(await readAhead(book.id)(0)).toBeNull();
});
