import fc from 'fast-check';

import { CHAPTERS, epubFile, longChapters, NOVEL_TITLE } from '../fixtures/novel';
import { button, goToChapter, openBook } from '../fixtures/reading';
import { expect, importFiles, openApp, seedStore, storedFiles, test } from '../support';

const moments = (count: number, latestMs: number) => fc.sample(fc.noBias(fc.nat(latestMs)), { numRuns: count, seed: 7 });
const documentFolders = async page => new Set((await storedFiles(page)).flatMap(path => /^documents\/([^/]+)/.exec(path)?.[1] ?? []));

async function reloadAfter(page, ms: number, path: string) {
    await page.waitForTimeout(ms);
    await page.goto(path);
}

test('a reload during an import leaves a whole document or nothing', async ({ page }) => {
    const book = await epubFile(longChapters(30, 60));
    await openApp(page);
    for (const ms of moments(4, 900)) {
        await importFiles(page, book);
        await reloadAfter(page, ms, '/');
    }
    await importFiles(page, book);
    await button(page, 'Translate chapter').waitFor();
    await page.goto('/');

    const rows = page.getByRole('button', { name: new RegExp(`^${NOVEL_TITLE}`) });
    await rows.first().waitFor();
    const { size } = await documentFolders(page);
    await expect(rows).toHaveCount(size);
    await page.getByRole('searchbox').fill('30.60 the tide');
    await page.waitForTimeout(1_000);
    await expect(rows).toHaveCount(size);
});

test('reloads during a book and its export lose no passage, and charge each once', async ({ page, backend: _backend }) => {
    const chapters = longChapters(4, 60);
    await openBook(page, await epubFile(chapters));
    const path = new URL(page.url()).pathname;
    const firstToken = page.waitForResponse('**/token').then(response => response.json());
    await button(page, 'Translate book').click();
    const allowance = (await firstToken).charsWeekLeft;
    for (const ms of moments(4, 400)) {
        await reloadAfter(page, ms, path);
        await button(page, 'Reading options').waitFor();
    }
    await goToChapter(page, 'Day 4');
    await expect(page.getByText('[es] 4.1 The')).toBeVisible();
    await expect(page.getByText(/pages left|Translating…/)).toBeHidden();

    await button(page, 'Export').click();
    await button(page, 'Export EPUB').click();
    await reloadAfter(page, 30, '/plans');
    const cost = chapters.flatMap(({ title, paragraphs }) => [title, ...paragraphs]).join('').length;
    await expect(page.getByText('Online characters left this week').locator('..')).toContainText((allowance - cost).toLocaleString('en'));

    await page.goto(path);
    await button(page, 'Export').click();
    const download = page.waitForEvent('download');
    await button(page, 'Export EPUB').click();
    expect((await download).suggestedFilename()).toMatch(/\.epub$/);
    expect((await storedFiles(page)).filter(file => file.includes('/export/'))).toHaveLength(1);
});

test('a pack survives reloads during its download, and a damaged one is named and fetched again', async ({ page }) => {
    test.slow();
    const download = () => button(page, /^Download .*, English$/).click();
    await openBook(page, await epubFile([{ title: '', paragraphs: [CHAPTERS[1].paragraphs[0]] }]), { defaultEngine: 'local' });
    const path = new URL(page.url()).pathname;
    await button(page, 'Translate chapter').click();
    for (const ms of moments(2, 500)) {
        await download();
        await reloadAfter(page, ms, path);
    }
    await download();
    await expect(button(page, 'Translate chapter').or(page.getByText(/Download the English|Translating…|MB of/))).toHaveCount(0, { timeout: 240_000 });
    await button(page, 'Back').click();
    await expect(page.getByText('100% translated')).toBeVisible({ timeout: 240_000 });

    await page.reload();
    await page.evaluate(async () => {
        const folders = [await (await navigator.storage.getDirectory()).getDirectoryHandle('packs')];
        for (const folder of folders) {
            for await (const [name, handle] of folder) {
                if (handle.kind === 'directory') folders.push(handle);
                if (!name.endsWith('.gguf')) continue;
                const writer = await handle.createWritable({ keepExistingData: true });
                await writer.write('rubbish');
                await writer.close();
            }
        }
    });
    await page.goto(path);
    await button(page, 'Reading options').click();
    await button(page, 'Translate again').click();
    await button(page, 'Translate chapter').click();
    await expect(page.getByText('The language pack is damaged.')).toBeVisible({ timeout: 120_000 });
    await download();
    await button(page, 'Back').click();
    await expect(page.getByText('100% translated')).toBeVisible({ timeout: 240_000 });
});

test('a full disk refuses an import and a pack with its cause, and keeps the library', async ({ page, context }) => {
    await seedStore(page, 'preferences', { targetLang: 'es' });
    await openApp(page);
    await importFiles(page, await epubFile(CHAPTERS));
    await button(page, 'Translate chapter').waitFor();
    await page.evaluate(() => navigator.serviceWorker.ready.then(() => undefined));
    const { usage } = await page.evaluate(() => navigator.storage.estimate());
    const devtools = await context.newCDPSession(page);
    await devtools.send('Storage.overrideQuotaForOrigin', { origin: new URL(page.url()).origin, quotaSize: usage + 8_000_000 });

    await button(page, 'Translate chapter').click();
    await button(page, /^Download .*, English$/).click();
    await expect(page.getByText("There isn't enough free space")).toBeVisible();
    await button(page, 'Back').click();
    await importFiles(page, { name: 'large.txt', mimeType: 'text/plain', buffer: Buffer.alloc(12_000_000, 'Word after word. ') });
    await expect(page.getByRole('dialog')).toContainText("There isn't enough free space");
    await page.reload();
    await expect(page.getByText('1 document', { exact: true })).toBeVisible();
    expect((await documentFolders(page)).size).toBe(1);
});
