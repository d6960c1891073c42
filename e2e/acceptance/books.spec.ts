import { CHAPTERS, epubFile, longChapters, NOVEL_TITLE } from '../fixtures/novel';
import { button, goToChapter, openBook, spellAs } from '../fixtures/reading';
import { expect, test } from '../support';

test('acceptance 6: a book reopens where it was closed', async ({ page }) => {
    await openBook(page, await epubFile(longChapters(4, 60)));
    await goToChapter(page, 'Day 3');
    await expect(page.getByText(/^3\.1 /)).toBeInViewport();
    await page.mouse.move(190, 400);
    const passage = page.getByText(/^3\.23 /);
    await expect(async () => {
        await page.mouse.wheel(0, 120);
        await page.waitForTimeout(100);
        expect((await passage.boundingBox({ timeout: 100 })).y).toBeLessThan(300);
    }).toPass({ intervals: [0] });
    await page.mouse.wheel(0, -100);
    await button(page, 'Back').click();

    for (const reopen of [() => page.reload(), () => button(page, 'Back').click()]) {
        await expect(page.getByRole('searchbox').or(passage)).toBeVisible();
        await reopen();
        await button(page, new RegExp(`^${NOVEL_TITLE}`)).click();
        await expect(page.getByText('Day 3', { exact: true }).last()).toBeVisible();
        await expect(passage).toBeInViewport();
        await expect(page.getByText(/^3\.17 /)).not.toBeInViewport();
    }
});

test('acceptance 7: a custom spelling from the review is used in every later chapter', async ({ page }) => {
    await openBook(page, await epubFile(CHAPTERS));
    await button(page, 'Translate book').click();
    await expect(page.getByRole('heading', { name: '2 new names' })).toBeVisible();
    await expect(page.getByRole('group', { name: 'Marian' })).toContainText('Detected: female');
    await expect(page.getByRole('group', { name: 'Edmund' })).toContainText('Detected: male');
    await spellAs(page, 'Marian', 'Maryánne');
    await button(page, 'Confirm').click();

    // The book pauses for the third chapter's newcomer, and carries on.
    await expect(page.getByRole('heading', { name: '1 new name' })).toBeVisible({ timeout: 200_000 });
    await expect(page.getByRole('group', { name: 'Harriet' })).toBeVisible();
    await button(page, 'Skip').click();

    for (const { title, paragraphs } of CHAPTERS) {
        await goToChapter(page, title);
        const mentions = paragraphs.filter(text => text.includes('Marian')).length;
        await expect(page.getByText('Maryánne')).toHaveCount(mentions, { timeout: 120_000 });
        await expect(page.getByText('Marian')).toHaveCount(0);
    }
});
