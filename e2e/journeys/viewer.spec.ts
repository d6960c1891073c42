import { buildCapture } from '@facing/documents/fixtures';
import sharp from 'sharp';

import { drawMangaPage, drawMangaSlices, drawMangaVolume, MANGA_LINES } from '../fixtures/manga-page';
import { button, pill } from '../fixtures/reading';
import { exportedPdfText, lettering, pageGroup, touchscreen, translatedBlocks, untilTranslated } from '../fixtures/viewing';
import { expect, importFiles, openApp, seedStore, test } from '../support';

// Recognition is real. Translations come from the prefix backend, which answers at once.
test.use({ packs: ['ja'], permissions: ['clipboard-read', 'clipboard-write'] });

test.beforeEach(async ({ page, backend: _backend }) => {
    await seedStore(page, 'preferences', { defaultEngine: 'online' });
    await openApp(page, { tier: 'pro' });
});

const boxOf = async locator => Object.fromEntries(Object.entries(await locator.boundingBox()).map(([side, value]) => [side, Math.round(value)]));
const sheet = page => page.getByRole('dialog');

async function chooseOption(page, name) {
    await button(page, 'Reading options').click();
    await pill(page, name).click();
    await button(page, 'Close').click();
}

test('a failed block is retried, copied and corrected, and the export says what is missing', async ({ page }) => {
    const failSecond = route => {
        const { texts } = route.request().postDataJSON();
        return route.fulfill({ json: { translations: texts.map((_, at) => `Balloon ${at}`), failed: [1], charsUsed: 1, charsWeekLeft: 1000 } });
    };
    await page.route('**/translate', failSecond, { times: 1 });
    await importFiles(page, await drawMangaPage(page));
    await untilTranslated(page);
    expect((await lettering(page).allTextContents()).join('').replaceAll(' ', '')).toBe('Balloon0Balloon2Balloon3Balloon4Balloon5');
    await button(page, 'Export').click();
    await expect(sheet(page)).toContainText("1 page isn't fully translated yet.");
    expect(await exportedPdfText(page)).toContain('Balloon 0');

    await button(page, `Retry: ${MANGA_LINES[1]}`).click();
    await button(page, `[en] ${MANGA_LINES[1]}`).click();
    await button(page, 'Copy the original').click();
    await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(MANGA_LINES[1]);

    await button(page, 'Correct the text').click();
    await page.getByLabel('Text on the page').fill(' ');
    await button(page, 'Translate again').click();
    await expect(sheet(page)).toContainText('Type the text as it stands on the page.');
    await page.getByLabel('Text on the page').fill('星がきれいだね。');
    await button(page, 'Close').click();
    await button(page, 'Keep editing').click();
    await button(page, 'Translate again').click();
    await expect(sheet(page)).toContainText('[en] 星がきれいだね。');
    await button(page, 'Next passage').click();
    await expect(sheet(page)).toContainText('Balloon 2');
});

test('quick taps on two balloons open the second, and zoom nothing', async ({ page }) => {
    await importFiles(page, await drawMangaPage(page));
    await untilTranslated(page);
    const whole = await boxOf(pageGroup(page, 1));
    const boxes = await Promise.all([0, 1].map(at => boxOf(translatedBlocks(page).nth(at))));
    await (await touchscreen(page)).tapQuickly(...boxes.map(({ x, y, width, height }) => [x + width / 2, y + height / 2]));
    await expect(sheet(page)).toContainText(MANGA_LINES[1]);
    expect(await boxOf(pageGroup(page, 1))).toEqual(whole);
});

test('bilingual pages zoom and pan together, or list their passages', async ({ page }) => {
    await importFiles(page, await drawMangaPage(page));
    await untilTranslated(page);
    await pill(page, 'Bilingual').click();
    const [original, translated] = [pageGroup(page, 1).first(), pageGroup(page, 1).last()];
    await expect(lettering(original)).toHaveCount(0);
    await expect(lettering(translated)).not.toHaveCount(0);

    const fingers = await touchscreen(page);
    await fingers.drag(
        [
            [100, 380],
            [100, 460],
        ],
        [
            [100, 240],
            [100, 600],
        ],
    );
    await expect.poll(async () => (await boxOf(original)).width).toBeGreaterThan(350);
    await fingers.drag([[180, 420]], [[10, 420]]);
    await expect.poll(async () => (await boxOf(original)).x).toBeLessThan(-200);
    await expect(async () => {
        const [left, right] = [await boxOf(original), await boxOf(translated)];
        expect(right).toEqual({ ...left, x: left.x + 195 });
    }).toPass();
    await fingers.doubleTap(100, 420);
    await expect.poll(() => boxOf(original)).toMatchObject({ x: 0, width: 195 });
    await expect(sheet(page)).toHaveCount(0);

    await chooseOption(page, 'Interleaved');
    await expect(page.getByRole('button', { name: `[en] ${MANGA_LINES[0]}` })).toHaveText(`1${MANGA_LINES[0]}[en] ${MANGA_LINES[0]}`);
});

test('a volume scrolls, keeps its place, hides its bars, and turns from right to left', async ({ page }) => {
    await importFiles(page, await drawMangaVolume(page, 41));
    const scrubber = page.getByRole('slider');
    await scrubber.click();
    await expect(scrubber).toHaveAttribute('aria-valuenow', '21');
    await untilTranslated(pageGroup(page, 21));

    const { y } = await boxOf(pageGroup(page, 21));
    await page.mouse.move(200, 400);
    for (let step = 1; step <= 2; step++) {
        await page.mouse.wheel(0, 80);
        await expect.poll(async () => (await boxOf(pageGroup(page, 21))).y).toBeLessThan(y - 20 * step);
    }
    await expect(button(page, 'Back')).not.toBeInViewport();
    const place = await boxOf(pageGroup(page, 21));
    await page.mouse.click(4, 400);
    await button(page, 'Back').click();
    await button(page, /^The Lighthouse/).click();
    await expect.poll(async () => Math.abs((await boxOf(pageGroup(page, 21))).y - place.y)).toBeLessThan(3);

    await chooseOption(page, 'Right to left');
    await (await touchscreen(page)).drag([[60, 400]], [[330, 400]]);
    await expect(scrubber).toHaveAttribute('aria-valuenow', '22');
    await expect.poll(() => boxOf(pageGroup(page, 22))).toMatchObject({ x: 0 });
    await button(page, 'Previous page').click();
    await expect(scrubber).toHaveAttribute('aria-valuenow', '21');
});

test('the slices of a strip meet without a gap, and a balloon across their edge is set whole', async ({ page }) => {
    const slices = await drawMangaSlices(page, [600]);
    await importFiles(page, { name: 'Strip.zip', mimeType: 'application/zip', buffer: Buffer.from(await buildCapture(slices)) });
    const [upper, lower] = [pageGroup(page, 1), pageGroup(page, 2)];
    await untilTranslated(upper);
    await untilTranslated(lower);

    const { y, height } = await boxOf(upper);
    expect((await boxOf(lower)).y).toBe(y + height);
    await expect(translatedBlocks(page)).toHaveCount(MANGA_LINES.length);
    for (const slice of [upper, lower]) {
        const set = (await lettering(slice).allTextContents()).join('').normalize('NFKC');
        for (const line of MANGA_LINES.slice(1, 4)) expect(set).toContain(line.normalize('NFKC'));
    }
});

test('a photo is drawn upright, and sharper when it is zoomed', async ({ page }) => {
    const redLeft = { input: { create: { width: 1500, height: 2000, channels: 3, background: 'red' } }, left: 0, top: 0 };
    const sideways = sharp({ create: { width: 3000, height: 2000, channels: 3, background: 'blue' } }).composite([redLeft]);
    await importFiles(page, { name: 'Flag.jpg', mimeType: 'image/jpeg', buffer: await sideways.withMetadata({ orientation: 6 }).jpeg().toBuffer() });
    const artwork = pageGroup(page, 1).locator('canvas');
    const drawn = () =>
        artwork.evaluate(canvas => {
            const isRed = (x, y) => canvas.getContext('2d').getImageData(x * canvas.width, y * canvas.height, 1, 1).data[0] > 200;
            return { sharpness: canvas.width / canvas.offsetWidth / devicePixelRatio, red: [isRed(0.1, 0.1), isRed(0.9, 0.4), isRed(0.1, 0.6)] };
        });
    await expect.poll(drawn).toEqual({ sharpness: 1, red: [true, true, false] });

    await (await touchscreen(page)).doubleTap(200, 420);
    await expect.poll(async () => (await drawn()).sharpness).toBeGreaterThan(1.5);
});

test('a page says that it waits while another document’s paid page is finished', async ({ page }) => {
    let answer;
    const answered = new Promise(resolve => (answer = resolve));
    await page.route('**/translate', route => answered.then(() => route.fallback()));
    const asked = page.waitForRequest('**/translate');
    await importFiles(page, await drawMangaPage(page));
    await asked;
    await button(page, 'Back').click();
    await importFiles(page, await drawMangaVolume(page, 2));
    await expect(page.getByRole('status').filter({ hasText: 'Waiting for another document' })).toBeVisible();
    answer();
    await untilTranslated(pageGroup(page, 1).last());
});
