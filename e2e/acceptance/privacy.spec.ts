import { drawMangaPage, MANGA_LINES } from '../fixtures/manga-page';
import { button } from '../fixtures/reading';
import { expect, importFiles, openApp, seedStore, test } from '../support';

test.use({ packs: ['ja'] });

test('acceptance 8: translating a picture online sends only its text', async ({ page, context }) => {
    const picture = await drawMangaPage(page);
    await seedStore(page, 'preferences', { defaultEngine: 'online' });
    await openApp(page, { tier: 'pro' });
    const requests = [];
    context.on('request', request => /^https?:/.test(request.url()) && requests.push(request));
    await importFiles(page, picture);
    await button(page, 'Reading options').waitFor();
    await page.waitForResponse('**/translate', { timeout: 200_000 });
    await button(page, 'Back').click();
    await expect(page.getByText('100% translated')).toBeVisible();

    expect(new Set(requests.map(request => new URL(request.url()).origin))).toEqual(new Set([new URL(page.url()).origin]));
    const posts = requests.filter(request => request.postData());
    expect(posts.map(request => new URL(request.url()).pathname)).toEqual(['/api/token', '/api/translate']);
    const [token, translation] = posts.map(request => request.postDataJSON());
    expect(Object.keys(token)).toEqual(['kind', 'transactionId']);
    expect(translation).toEqual({ texts: expect.arrayContaining([MANGA_LINES[0]]), src: 'ja', dst: 'en' });
    expect(translation.texts.join('').length).toBeLessThan(1.2 * MANGA_LINES.join('').length);
});
