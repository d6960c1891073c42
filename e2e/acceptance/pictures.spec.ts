import { drawMangaPage, MANGA_LINES } from '../fixtures/manga-page';
import { button, pill } from '../fixtures/reading';
import { exportedPdfText, lettering, pageGroup, translatedBlocks, untilTranslated } from '../fixtures/viewing';
import { expect, goOffline, importFiles, openApp, seedStore, test } from '../support';

test.use({ packs: ['ja'] });

test('acceptance 2: a vertical page is recognized and overlaid offline, and no request leaves the page', async ({ page }) => {
    test.slow();
    const picture = await drawMangaPage(page);
    await openApp(page, { tier: 'free' });
    const requestsThatLeft = await goOffline(page);
    await importFiles(page, picture, 'Photos');
    await untilTranslated(page);

    const names = blocks => blocks.evaluateAll(all => all.map(block => block.ariaLabel.normalize('NFKC')));
    const translations = await names(translatedBlocks(page));
    expect(translations).toHaveLength(MANGA_LINES.length);
    for (const translation of translations)
        expect(translation).toMatch(/^[^\p{Script=Han}\p{Script=Hiragana}]*[a-z]{2}[^\p{Script=Han}\p{Script=Hiragana}]*$/iu);
    expect(translations[0]).toMatch(/sea|ocean/i);
    const set = (await lettering(page).allTextContents()).join(' ');
    for (const translation of translations) expect(set).toContain(translation);

    await pill(page, 'Original').click();
    await expect(lettering(page)).toHaveCount(0);
    expect(await names(page.getByTestId('original-block'))).toEqual(MANGA_LINES.map(line => line.normalize('NFKC')));
    expect(await requestsThatLeft()).toEqual([]);
});

test.describe('without a pack', () => {
    test.use({ packs: [] });

    test('acceptance 5: after the pass, Bilingual opens Plans', async ({ page }) => {
        const picture = await drawMangaPage(page);
        await seedStore(page, 'preferences', { readingMode: 'bilingual' });
        await openApp(page, { tier: 'free' });
        await importFiles(page, picture);
        await expect(pageGroup(page, 1)).toHaveCount(1);

        await pill(page, 'Bilingual, locked').click();
        await expect(page.getByRole('heading', { name: 'Plans' })).toBeVisible();
        await button(page, 'Back').click();
        await expect(pill(page, 'Translated')).toBeChecked();
    });
});

test('acceptance 9: an exported PDF has the watermark on Free, and none on Local', async ({ page, backend: _backend }) => {
    const picture = await drawMangaPage(page);
    await seedStore(page, 'preferences', { defaultEngine: 'online' });
    await openApp(page, { tier: 'pro' });
    await importFiles(page, picture);
    await untilTranslated(page);
    const path = new URL(page.url()).pathname;

    for (const [tier, watermarked] of [
        ['free', true],
        ['local', false],
    ] as const) {
        await openApp(page, { tier, path });
        await button(page, 'Export').click();
        const text = await exportedPdfText(page);
        expect(text.replaceAll(' ', '')).toContain(`[en]${MANGA_LINES[0]}`);
        expect(text.includes('Translated with Facing Page')).toBe(watermarked);
    }
});
