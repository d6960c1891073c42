import { button } from '../fixtures/reading';
import { exportedPdfText, translatedBlocks, untilTranslated } from '../fixtures/viewing';
import { expect, goOffline, importFiles, openApp, test } from '../support';

test.use({ packs: ['ja'] });

test('the app starts offline, and there opens, translates and exports a PDF', async ({ page, context }) => {
    const printer = await context.newPage();
    await printer.setContent('<p lang="ja" style="font: 20pt serif">私は毎朝、海の近くで水を飲みます。</p>');
    const buffer = await printer.pdf();
    await printer.close();

    await openApp(page, { tier: 'local' });
    const requestsThatLeft = await goOffline(page);
    await page.reload();
    await importFiles(page, { name: 'Morning.pdf', mimeType: 'application/pdf', buffer });
    await untilTranslated(page);
    expect(await page.evaluate(() => crossOriginIsolated)).toBe(true);
    const translation = await translatedBlocks(page).first().getAttribute('aria-label');
    expect(translation).toMatch(/morning|water|sea/i);

    await button(page, 'Export').click();
    expect(await exportedPdfText(page)).toContain(translation);
    expect(await requestsThatLeft()).toEqual([]);
});
