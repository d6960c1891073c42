import '../../../../jest/app-modules';

import { Fault } from '@facing/contract';

import { db } from '@/shared/db';
import { engine, files } from '@/shared/device';

import { eraseDocument, findDocument, listChapters, listDocuments, loadPage, queuePages, sweepOrphanFiles } from '@/entities/document';
import { saveUsage, usageToday, useEntitlement } from '@/entities/entitlement';

import { addText, blocksOf, until } from '../../../../jest/library';
import { cancelJob, changeLanguages, correctSource, interrupt, pauseJob, resumeJob, startJobs, translateAgain, translatePages } from '..';
import { jobOf } from '../model/jobs';
import { showPages } from '../model/runner';

const SIX = ['Eins kam.', 'Zwei ging.', 'Drei blieb.', 'Vier lief.', 'Fünf sang.', 'Sechs schlief.'];
const reversed = text => [...text].reverse().join('');
/** Each is a page of its own. */
const longParagraphs = count => Array.from({ length: count }, (_, at) => `Seite${at} ${'wort '.repeat(298)}Ende.`);
const translations = async document => (await blocksOf(document)).map(block => block.translatedText);
const finished = document => until(async () => (await findDocument(document.id)).progress === 1);
const held = (document, code) => until(() => jobOf(document.id).hold?.fault.code === code && !jobOf(document.id).translating);

/** Answers the first `count` texts, then waits to be cancelled. */
const stallAfter = count =>
    jest.spyOn(engine, 'translate').mockImplementationOnce((texts, _src, _dst, { signal, onResult }) => {
        texts.slice(0, count).forEach((text, at) => onResult(at, reversed(text)));
        return new Promise((_, reject) => signal.addEventListener('abort', () => reject(new Fault('CANCELLED', 'Cancelled.'))));
    });

beforeEach(async () => {
    jest.restoreAllMocks();
    useEntitlement.setState({ purchase: 'local' });
    await saveUsage({ ...(await usageToday()), localPages: 0, localWords: 0 });
});

it('resumes after a cancel with the same result as an unbroken run, translating nothing twice', async () => {
    const book = await addText(SIX);
    const translate = stallAfter(3);
    await translatePages(book);
    await until(async () => (await translations(book))[2]);
    await cancelJob(book);
    expect(await translations(book)).toEqual([...SIX.slice(0, 3).map(reversed), null, null, null]);

    await translatePages(book);
    await finished(book);
    expect(translate.mock.lastCall[0]).toEqual(SIX.slice(3));
    expect((await blocksOf(book)).map(block => [block.sourceText, block.translatedText])).toEqual(SIX.map(text => [text, reversed(text)]));
    expect((await listChapters(book.id)).map(chapter => chapter.status)).toEqual(['done']);
});

it('stores answers that arrive together in one step, so that a crash cannot keep half of a paid response', async () => {
    const book = await addText(SIX);
    const run = jest.spyOn(db, 'run');
    await translatePages(book);
    await finished(book);
    expect(run.mock.calls.filter(([statement]) => statement.startsWith('UPDATE blocks'))).toHaveLength(1);
    expect(await translations(book)).toEqual(SIX.map(reversed));
});

it('takes up a page that the last run left half done', async () => {
    const book = await addText(SIX);
    await queuePages(book.id, { firstPage: 0, lastPage: 0 });
    await db.run(`UPDATE pages SET status = 'translating' WHERE documentId = ?`, book.id);
    await startJobs();
    await finished(book);
    expect(await translations(book)).toEqual(SIX.map(reversed));
});

it('fails one block alone, and retries it another way', async () => {
    const book = await addText(SIX);
    const translate = jest
        .spyOn(engine, 'translate')
        .mockImplementationOnce(async (texts, _src, _dst, { onResult }) => texts.map((text, at) => onResult(at, at === 1 ? null : reversed(text))));
    await translatePages(book);
    await finished(book);
    const blocks = await blocksOf(book);
    expect(blocks.map(block => block.failed)).toEqual([false, true, false, false, false, false]);

    await translateAgain(book.id, [blocks[1].id]);
    await finished(book);
    expect(translate.mock.lastCall).toMatchObject([[SIX[1]], 'de', 'en', { retry: true }]);
    expect(await translations(book)).toEqual(SIX.map(reversed));
});

it('puts the page on screen ahead of a running book', async () => {
    const book = await addText(longParagraphs(8));
    const translate = stallAfter(0);
    await translatePages(book);
    await until(() => translate.mock.calls.length === 1);
    const leave = showPages(book.id, { firstPage: 5, lastPage: 5 });
    await finished(book);
    leave();
    expect(translate.mock.calls.map(([texts]) => texts[0].slice(5, 6)).join('')).toBe('056701234');
});

it('waits while paused, and for a missing pack', async () => {
    const book = await addText(SIX);
    jest.spyOn(engine, 'translate').mockRejectedValueOnce(new Fault('PACK_MISSING', 'No pack.', { language: 'de' }));
    await translatePages(book);
    await held(book, 'PACK_MISSING');
    expect(await loadPage(book.id, 0)).toMatchObject({ status: 'recognized', queued: true });
    await pauseJob(book.id);
    expect((await findDocument(book.id)).paused).toBe(true);
    await resumeJob(book.id);
    await finished(book);
});

it('stops two books at ten pages a day between them on Free, and goes on after a purchase', async () => {
    useEntitlement.setState({ purchase: null });
    const books = [await addText(longParagraphs(7)), await addText(longParagraphs(7))];
    await Promise.all(books.map(book => translatePages(book)));
    await until(() => books.some(book => jobOf(book.id).hold));
    expect(await usageToday()).toMatchObject({ localPages: 10, localWords: 3_000 });
    expect((await Promise.all(books.map(translations))).flat().filter(Boolean)).toHaveLength(10);

    useEntitlement.setState({ purchase: 'local' });
    await Promise.all(books.map(book => resumeJob(book.id).then(() => finished(book))));
    expect((await usageToday()).localPages).toBe(10);
});

it('counts a page once, however often a passage on it is corrected', async () => {
    useEntitlement.setState({ purchase: null });
    const book = await addText(SIX);
    await translatePages(book);
    await finished(book);
    await correctSource(book.id, (await blocksOf(book))[0].id, 'Null kam.');
    await finished(book);
    expect((await translations(book))[0]).toBe('.mak lluN');
    expect(await usageToday()).toMatchObject({ localPages: 1, localWords: 12 });
});

it('drops the old translation, from search too, when the languages change', async () => {
    const book = await addText(['Ein Zitronenfalter.']);
    await translatePages(book);
    await finished(book);
    expect(await listDocuments({ text: reversed('zitronen') }, 9)).toHaveLength(1);
    await changeLanguages(book, 'de', 'fr');
    expect(await findDocument(book.id)).toMatchObject({ targetLang: 'fr', progress: 0 });
    expect(await listDocuments({ text: reversed('zitronen') }, 9)).toHaveLength(0);
});

it('deletes a document in the middle of its job, with every row and file', async () => {
    const book = await addText(SIX);
    stallAfter(2);
    await translatePages(book);
    await until(async () => (await translations(book))[1]);
    await interrupt(book.id, () => eraseDocument(book));
    for (const table of ['pages', 'chapters', 'page_texts']) expect(await db.all(`SELECT 1 FROM ${table} WHERE documentId = ?`, book.id)).toEqual([]);
    expect(await db.all('SELECT 1 FROM blocks WHERE pageId LIKE ?', `${book.id}%`)).toEqual([]);
    expect(await files.list('documents')).not.toContain(book.id);
});

it('sweeps the files of an import that was cut off, and no others', async () => {
    const book = await addText(SIX);
    await files.write('documents/cut-off/source-0', new Uint8Array(3));
    await sweepOrphanFiles();
    expect(await files.list('documents')).toContain(book.id);
    expect(await files.list('documents')).not.toContain('cut-off');
});
