import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';

import { buildEpub } from '@facing/documents/fixtures';

import { lines, makePdf } from '../../packages/documents/src/pdf/__tests__/make-pdf';
import { drawMangaPage } from '../fixtures/manga-page';
import { textFile } from '../fixtures/novel';
import { button } from '../fixtures/reading';
import { expect, goOffline, importFiles, openApp, storedFiles, test } from '../support';

const file = (name: string, bytes: Uint8Array) => ({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) });

test('bad files are refused with their cause, and leave nothing behind', async ({ page }) => {
    const picture = (await drawMangaPage(page)).buffer;
    await openApp(page);
    const cases = [
        [file('empty.pdf', new Uint8Array()), 'The file is empty.'],
        [file('half.jpg', picture.subarray(0, picture.length / 2)), 'The file is damaged or incomplete.'],
        [file('program.epub', new Uint8Array([0x7f, 0x45, 0x4c, 0x46, ...Array(99).fill(0)])), 'It is not a picture, PDF'],
        [file('long.pdf', await makePdf(Array(2_001).fill([]))), 'It has more than 2,000 pages.'],
    ] as const;
    for (const [bad, cause] of cases) {
        await importFiles(page, bad);
        await expect(page.getByRole('dialog', { name: "Can't open this file" })).toContainText(cause);
        await button(page, 'OK').click();
    }
    await expect(page.getByText('Nothing here yet')).toBeVisible();
    expect((await storedFiles(page)).filter(path => path.startsWith('documents/'))).toEqual([]);
});

test('a protected PDF asks for its password, and remembers it', async ({ page }, info) => {
    const plain = info.outputPath('plain.pdf');
    writeFileSync(plain, await makePdf([[lines(['The harbour office opens at nine on every weekday morning.'], 60, 100)]]));
    await openApp(page);
    await importFiles(page, file('Locked.pdf', execFileSync('qpdf', ['--encrypt', 'sésame', 'owner', '256', '--', plain, '-'])));
    await page.getByLabel('Password', { exact: true }).fill('wrong');
    await button(page, 'Open').click();
    await expect(page.getByText('That password is wrong.')).toBeVisible();
    await page.getByLabel('Password', { exact: true }).fill('sésame');
    await button(page, 'Open').click();
    await expect(page.getByText('This is already in English.')).toBeVisible();
    await page.reload();
    await expect(page.getByText('This is already in English.')).toBeVisible();
});

test.describe('pasted text', () => {
    test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

    test('opens as a book, can be renamed, and asks for its pack when offline', async ({ page }) => {
        await openApp(page);
        await page.evaluate(() => navigator.clipboard.writeText('駅までの道を教えていただけませんか。'));
        await button(page, 'Import').click();
        await button(page, /^Paste/).click();
        await button(page, 'Translate chapter').click();
        await expect(page.getByText('Download the Japanese pack to translate this')).toBeVisible();
        await goOffline(page);
        await expect(page.getByText('Download the Japanese pack when online')).toBeVisible();

        await button(page, 'Back').click();
        await button(page, /^駅までの道/).click({ delay: 900 });
        await page.getByLabel('Title', { exact: true }).fill('Directions');
        await button(page, 'Save').click();
        await expect(button(page, /^Directions/)).toContainText('Japanese → English');
    });
});

test('a book shows its emphasis and pictures, and its markup neither runs nor loads', async ({ page, context }) => {
    const trap = 'http://127.0.0.1:9/remote';
    const body = `<p>Es war <em>sehr</em> kalt in dieser Nacht.</p><script>window.ran = true</script><p><img src="${trap}.png" onerror="window.ran = true" alt=""/></p>
        <p><img src="dot.png" alt=""/></p><p>&lt;b&gt;Ende&lt;/b&gt;</p>`;
    const requested: string[] = [];
    context.on('request', request => requested.push(request.url()));
    await openApp(page);
    await importFiles(page, [file('a.epub', await buildEpub({ title: 'Nacht', chapters: [{ title: 'Eins', body }] })), textFile('b.txt', 'Zwei Worte.')]);
    await expect(page.getByText('2 documents')).toBeVisible();
    await button(page, /^Nacht/).click();

    await expect(page.getByText('sehr', { exact: true })).toHaveCSS('font-family', /Italic/);
    await expect(page.getByText('<b>Ende</b>')).toBeVisible();
    await expect(page.getByRole('img', { name: 'Picture from the book' })).toHaveCount(1);
    expect(await page.evaluate(() => 'ran' in window)).toBe(false);
    expect(requested.filter(url => url.startsWith(trap))).toEqual([]);
});
