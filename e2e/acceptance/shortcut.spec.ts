import { buildCapture } from '@facing/documents/fixtures';
import type { Page } from '@playwright/test';

import { drawMangaSlices } from '../fixtures/manga-page';
import { button, pill } from '../fixtures/reading';
import { lettering, pageGroup, untilTranslated } from '../fixtures/viewing';
import { expect, importFiles, openApp, pickFiles, seedStore, storedFiles, test } from '../support';

const LABELS = ['設定', '通知', '画面の明るさ', '電池の使用状況'];

async function drawScreenshot(page: Page) {
    const tab = await page.context().newPage();
    const rows = LABELS.map(label => `<div style="padding:12px 24px">${label}</div>`).join('');
    await tab.setContent(`<meta name="viewport" content="width=device-width"><body lang="ja" style="margin:48px 0;font:20px 'Noto Sans CJK JP'">${rows}`);
    const buffer = await tab.screenshot();
    await tab.close();
    return { name: 'screenshot.png', mimeType: 'image/png', buffer };
}

async function runShortcut(page: Page) {
    const screenshot = await drawScreenshot(page);
    await page.getByRole('tab', { name: 'Settings' }).click();
    await button(page, /Screen translation/).click();
    await pickFiles(page, button(page, 'Translate a screenshot'), screenshot);
}

async function openOnFree(page: Page, uses: number) {
    await openApp(page, { tier: 'free', path: '/test-settings' });
    await page.getByLabel('Shortcut uses today').fill(String(uses));
    await button(page, 'Back').click();
}

async function expectUses(page: Page, uses: number) {
    await page.goto('/test-settings');
    await expect(page.getByLabel('Shortcut uses today')).toHaveValue(String(uses));
}

test('acceptance 4: at the limit the result screen shows the notice, and the count stays at 15', async ({ page }) => {
    await openOnFree(page, 15);
    await runShortcut(page);
    await expect(page.getByText("You've used today's 15 free screen translations.")).toBeVisible();
    expect(await storedFiles(page)).toEqual([]);
    await button(page, 'Plans').click();
    await expect(page.getByRole('heading', { name: 'Plans' })).toBeVisible();
    await expectUses(page, 15);
});

test.describe('with the pack', () => {
    test.use({ packs: ['ja'] });

    test('below the limit, the shortcut translates each label, stores a screen and counts one use', async ({ page }) => {
        await openOnFree(page, 13);
        await runShortcut(page);
        await expect(page.getByText('1 free use left today')).toBeVisible();
        await untilTranslated(page);
        expect((await lettering(page).allTextContents()).join(' ')).toMatch(/battery/i);
        await pill(page, 'Original').click();
        await expect(page.getByTestId('original-block')).toHaveCount(LABELS.length);

        await expectUses(page, 14);
        await button(page, 'Back').click();
        await expect(page.getByText(/^Screen · /)).toHaveCount(1);
        expect((await storedFiles(page)).filter(path => path.startsWith('inbox/'))).toEqual([]);
    });

    test("a screenshot's text goes online only after a tap on its result", async ({ page, backend: _backend }) => {
        const sent: string[] = [];
        page.on('request', request => request.url().endsWith('/translate') && sent.push(request.postData()));
        await seedStore(page, 'preferences', { defaultEngine: 'online' });
        await openApp(page, { tier: 'pro' });
        await runShortcut(page);
        await untilTranslated(page);
        expect(sent).toEqual([]);
        await button(page, 'Reading options').click();
        await pill(page, 'Online').click();
        await expect.poll(() => sent.join()).toContain(LABELS[0]);
    });
});

test('on Free a capture offers Plans, outlives a restart, and opens after a purchase', async ({ page }) => {
    const buffer = Buffer.from(await buildCapture(await drawMangaSlices(page, [700]), 'Chapter 7'));
    await openApp(page, { tier: 'free' });
    await importFiles(page, { name: 'download.cbz', mimeType: 'application/zip', buffer });
    await expect(page.getByRole('dialog', { name: '1 capture is waiting' })).toContainText('Chapter 7');

    await page.reload();
    await button(page, /1 capture is waiting/).click();
    await button(page, 'Plans').click();
    await button(page, 'Get Local').click();
    await expect(pageGroup(page, 1)).toBeVisible();
    await expect(page).toHaveURL(/\/viewer\//);
    expect((await storedFiles(page)).filter(path => path.startsWith('inbox/'))).toEqual([]);
});
