import { CHAPTERS, epubFile, NOVEL_TITLE, textFile } from '../fixtures/novel';
import { button, openBook } from '../fixtures/reading';
import { expect, importFiles, storedFiles, test } from '../support';

test('acceptance 1: a fresh install starts the pass and shows the empty library', async ({ page }) => {
    await page.goto('/');
    await expect(page.getByText('Your pass is on: 7 days left')).toBeVisible();
    await expect(button(page, 'English')).toBeVisible();
    await button(page, 'Start reading').click();
    await expect(page.getByText('Nothing here yet – import a photo or file.')).toBeVisible();

    await page.reload();
    await page.getByRole('tab', { name: 'Plans' }).click();
    await expect(page.getByText('Pass time left').locator('..')).toContainText('7 days');
});

test('acceptance 11: a deleted document leaves the library, search and the disk', async ({ page, backend: _backend }) => {
    await openBook(page, await epubFile(CHAPTERS));
    await button(page, 'Translate chapter').click();
    await button(page, 'Confirm').click();
    await expect(page.getByText('[es] Edmund laughed')).toBeVisible();
    const folder = `documents/${page.url().split('/').pop()}/`;
    await button(page, 'Back').click();
    await importFiles(page, textFile('List.txt', 'Buy apples and pears on the way home from the station this evening.'));
    await button(page, 'Translate chapter').waitFor();
    await button(page, 'Back').click();

    const row = page.getByRole('button', { name: new RegExp(`^${NOVEL_TITLE}`) });
    await page.getByRole('searchbox').fill('LIGHTHOUSE');
    await expect(page.getByRole('button', { name: /^List/ })).toBeHidden();
    await expect(row).toContainText('Glossary');
    expect((await storedFiles(page)).filter(path => path.startsWith(folder))).not.toEqual([]);

    const { x, y, width } = await row.boundingBox();
    await page.mouse.move(x + width - 10, y + 40);
    await page.mouse.down();
    await page.mouse.move(x + 40, y + 40, { steps: 12 });
    await page.mouse.up();
    await page
        .getByRole('dialog', { name: `Delete “${NOVEL_TITLE}”?` })
        .getByRole('button', { name: 'Delete' })
        .click();

    await expect(page.getByText('Nothing matches.')).toBeVisible();
    await expect.poll(async () => (await storedFiles(page)).filter(path => path.startsWith(folder))).toEqual([]);
    await page.reload();
    await expect(page.getByRole('button', { name: /^List/ })).toBeVisible();
    await expect(row).toBeHidden();
});
