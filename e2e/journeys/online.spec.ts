import { textFile } from '../fixtures/novel';
import { button, openBook } from '../fixtures/reading';
import { expect, test } from '../support';

const PARAGRAPHS = ['The bridge was closed for the whole of the winter.', 'Nobody in the village could remember a colder year.'];
const BOOK = textFile('Winter.txt', PARAGRAPHS.join('\n\n'));
const translated = page => expect(page.getByText(`[es] ${PARAGRAPHS[1]}`)).toBeVisible();

test('a lost network fails the page with Retry, and the job is still queued after a restart', async ({ page, backend: _backend }) => {
    await openBook(page, BOOK);
    await page.route('/api/translate', route => route.abort());
    await button(page, 'Translate chapter').click();
    await expect(page.getByText("The server can't be reached.")).toBeVisible();
    await expect(button(page, 'Retry')).toBeVisible();

    await page.unroute('/api/translate');
    await page.reload();
    await translated(page);
});

test('an answer with one text too many shifts nothing, and its retry is charged once', async ({ page, backend }) => {
    await openBook(page, BOOK);
    const firstToken = page.waitForResponse('**/token').then(response => response.json());
    backend.answerWith('extra');
    await button(page, 'Translate chapter').click();
    await expect(page.getByText("The server didn't give a usable answer.")).toBeVisible();
    await expect(page.getByText('[es]')).toHaveCount(0);

    backend.answerWith(null);
    await button(page, 'Retry').click();
    await translated(page);
    await button(page, 'Reading options').click();
    const left = (await firstToken).charsWeekLeft - PARAGRAPHS.join('').length;
    await expect(page.getByText(`${left.toLocaleString('en')} characters left this week.`)).toBeVisible();
});

test('a reload during a request loses nothing', async ({ page, backend }) => {
    await openBook(page, BOOK);
    backend.answerWith('hang');
    const asked = page.waitForRequest(request => request.url().endsWith('/translate') && !request.postDataJSON().stage);
    await button(page, 'Translate chapter').click();
    await asked;
    await page.waitForTimeout(500);
    backend.answerWith(null);
    await page.reload();
    await translated(page);
});

test('a busy server is asked again without troubling the user', async ({ page, backend }) => {
    await openBook(page, BOOK);
    backend.answerWith(503);
    page.on('response', response => response.status() === 503 && backend.answerWith(null));
    await button(page, 'Translate chapter').click();
    await translated(page);
});
