import { lines, makePdf } from '../../packages/documents/src/pdf/__tests__/make-pdf';
import { CHAPTERS, epubFile } from '../fixtures/novel';
import { button, goToChapter, openBook, pill, spellAs, watchTranslations } from '../fixtures/reading';
import { expect, importFiles, openApp, seedStore, test } from '../support';

test('the review keeps a draft, needs a spelling, and dismisses a name for good', async ({ page, backend: _backend }) => {
    const sent = watchTranslations(page);
    await openBook(page, await epubFile(CHAPTERS));
    await button(page, 'Translate chapter').click();
    await spellAs(page, 'Marian', ' ');
    await button(page, 'Confirm').click();
    await expect(page.getByText('Enter a spelling, or keep the original.')).toBeVisible();
    await page.getByLabel('Write Marian as').fill('Ma$&ria (.*)');
    await button(page, 'Back').click();
    expect(sent.map(body => body.stage)).toEqual(['names']);

    await button(page, 'Review names').click();
    await expect(page.getByLabel('Write Marian as')).toHaveValue('Ma$&ria (.*)');
    await page.getByRole('group', { name: 'Marian' }).getByRole('radio', { name: 'Neutral' }).click();
    await page.getByRole('group', { name: 'Edmund' }).getByRole('button', { name: 'Not a name' }).click();
    await button(page, 'Confirm').click();
    await expect(page.getByText('[es] Ma$&ria (.*) reached the quay')).toBeVisible();

    await goToChapter(page, 'The Crossing');
    await button(page, 'Translate chapter').click();
    await expect(page.getByText('[es] Ma$&ria (.*) could not sleep')).toBeVisible();
    expect(sent.at(-1)).toMatchObject({ glossary: [{ original: 'Marian', gender: 'neutral' }], dismissed: ['Edmund'] });
});

test('an edit redoes only the passages with that name, at the stated cost', async ({ page, backend: _backend }) => {
    const sent = watchTranslations(page);
    await openBook(page, await epubFile(CHAPTERS));
    await button(page, 'Translate chapter').click();
    await button(page, 'Confirm').click();
    await expect(page.getByText('[es] Edmund laughed')).toBeVisible();

    await button(page, 'Reading options').click();
    await button(page, 'Edit the glossary').click();
    await page.getByRole('searchbox').fill('edm');
    await button(page, /^Edmund/).click();
    await spellAs(page, 'Edmund', 'Edmundo');
    await button(page, 'Save').click();
    const affected = CHAPTERS[0].paragraphs.filter(text => text.includes('Edmund'));
    await expect(page.getByText('Your changes affect 2 translated passages.')).toBeVisible();
    await expect(page.getByText(`Redoing them costs ${affected.join('').length} of your`)).toBeVisible();
    await button(page, 'Redo them').click();
    await button(page, 'Back').click();
    await expect(page.getByText('[es] Edmundo laughed')).toBeVisible();
    expect(sent.at(-1).texts).toEqual(affected);

    await button(page, 'Search this book').click();
    await page.getByRole('searchbox').fill('edmundo');
    await expect(page.getByText('2 passages')).toBeVisible();
    await page.getByRole('searchbox').fill('the gate');
    await button(page, /Original · The Island/).click();
    await expect(page.getByText('“Welcome home,”')).toBeInViewport();
});

test('names can be added, merged and removed', async ({ page, backend: _backend }) => {
    await openBook(page, await epubFile(CHAPTERS));
    await button(page, 'Reading options').click();
    await button(page, 'Edit the glossary').click();
    for (const name of ['Edmund', 'Ned']) {
        await button(page, 'Add a name').click();
        await page.getByLabel('Name in the original').fill(name);
        await button(page, 'Save').click();
        await button(page, new RegExp(`^${name}`)).waitFor();
    }
    await button(page, /^Ned/).click();
    await button(page, 'Merge').click();
    await button(page, /^Edmund/).click();
    await expect(button(page, /^Edmund/)).toContainText('Also Ned');
    await expect(button(page, /^Ned/)).toBeHidden();

    await button(page, /^Edmund/).click();
    await button(page, /^Remove$/).click();
    await page.getByRole('dialog', { name: 'Remove Edmund?' }).getByRole('button', { name: 'Remove' }).click();
    await expect(page.getByText('Names appear here')).toBeVisible();
});

test('the switch is disabled, with the reason, without Pro or without Online', async ({ page, backend: _backend }) => {
    await openBook(page, await epubFile(CHAPTERS), { defaultEngine: 'local' });
    await button(page, 'Reading options').click();
    await expect(page.getByRole('switch', { name: 'Glossary' })).toBeDisabled();
    await expect(page.getByText('The glossary needs the Online engine.')).toBeVisible();
    await pill(page, 'Online').click();
    await expect(page.getByRole('switch', { name: 'Glossary' })).toBeChecked();

    const book = page.url();
    await page.goto('/test-settings');
    await pill(page, 'Local').click();
    await page.goto(book);
    await button(page, 'Reading options').click();
    await expect(page.getByText('The glossary needs Pro.')).toBeVisible();
    await expect(pill(page, 'Online, locked')).toBeVisible();
});

test("a PDF's chapters come from its outline, and get a review too", async ({ page, backend: _backend }) => {
    const pages = [CHAPTERS[0], CHAPTERS[2]].map(({ paragraphs }) => paragraphs.map((text, at) => lines([text.replace(/[“”]/g, '"')], 60, 100 + 60 * at)));
    const buffer = Buffer.from(
        await makePdf(pages, {
            bookmarks: [
                ['The Quay', 0],
                ['The Island', 1],
            ],
        }),
    );
    await seedStore(page, 'preferences', { targetLang: 'es', pageFlow: 'left-to-right' });
    await openApp(page, { tier: 'pro' });
    await importFiles(page, { name: 'Ferry.pdf', mimeType: 'application/pdf', buffer });
    await page.getByText('Download the English pack').waitFor();
    await button(page, 'Reading options').click();
    await pill(page, 'Online').click();
    await page.getByRole('switch', { name: 'Glossary' }).click();
    await button(page, 'Translate all pages').click();

    await expect(page.getByRole('group', { name: 'Marian' })).toBeVisible();
    await spellAs(page, 'Marian', 'Mariana');
    await button(page, 'Confirm').click();
    await expect(async () => {
        if (await button(page, 'Skip').isVisible()) await button(page, 'Skip').click();
        await goToChapter(page, 'The Island');
        await expect(page.getByLabel('[es] In the morning Mariana saw the island.')).toBeAttached({ timeout: 3_000 });
    }).toPass();
});
