import { CHAPTERS, epubFile, textFile } from '../fixtures/novel';
import { button, openBook, pill } from '../fixtures/reading';
import { expect, importFiles, openApp, seedStore, test } from '../support';

test('acceptance 3: a page that would cross the daily word limit is refused whole', async ({ page }) => {
    await seedStore(page, 'preferences', { targetLang: 'es' });
    await openApp(page, { tier: 'free', path: '/test-settings' });
    await page.getByLabel('Words used today').fill('2900');
    await button(page, 'Back').click();
    await importFiles(page, textFile('Page.txt', 'The old ferry left the harbour long before the sunrise. '.repeat(15)));
    await button(page, 'Translate chapter').click();

    await expect(page.getByText("This page is past today's free limit of 10 pages or 3,000 words.")).toBeVisible();
    await button(page, 'Plans').click();
    await expect(page.getByText('Words left today').locator('..')).toContainText('100 of 3,000');
    await expect(page.getByText('Pages left today').locator('..')).toContainText('10 of 10');
});

test('acceptance 10: with an empty allowance, choosing Online gives a message and offers the Local engine', async ({ page, context }) => {
    const { startBackend } = await import('@facing/api');
    const backend = await startBackend({ port: 0, dataFolder: null, development: true, proChars: 0 });
    await context.route('/api/**', async route =>
        route.fulfill({ response: await route.fetch({ url: backend.url + route.request().url().split('/api')[1] }) }),
    );

    await openBook(page, await epubFile(CHAPTERS.slice(1, 2)), { defaultEngine: 'local' });
    await button(page, 'Reading options').click();
    await pill(page, 'Online').click();
    const message = page.getByText("This week's online allowance is used up.");
    await expect(message).toBeVisible();
    await expect(button(page, 'Use Local')).toBeVisible();
    await button(page, 'Close').click();

    await button(page, 'Translate chapter').click();
    await expect(message).toBeVisible();
    await button(page, 'Use Local').click();
    await expect(page.getByText('Download the English pack to translate this on your device.')).toBeVisible();
    await backend.close();
});
