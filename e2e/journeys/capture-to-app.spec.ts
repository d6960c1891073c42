import { readFile } from 'node:fs/promises';

import { test, unpackCapture } from '../fixtures/capturing';
import { drawMangaSlices, MANGA_LINES } from '../fixtures/manga-page';
import { lettering, pageGroup, translatedBlocks, untilTranslated } from '../fixtures/viewing';
import { readerPage } from '../fixtures/webtoon-site';
import { expect, importFiles, openApp, seedStore } from '../support';

test.use({ packs: ['ja'] });

// Recognition is real. Translations come from the prefix backend.
test('the app opens what the extension captured, and a balloon cut by the site is one block', async ({ page, reader, site, backend: _backend }) => {
    const slices = await drawMangaSlices(page, [600]);
    const pictures = slices.map((slice, at) => `<img src="${site.publish(`/slice-${at}`, slice, { 'content-type': 'image/jpeg' })}">`);
    const download = await reader.capture(site.publish('/manga', readerPage(`<main>${pictures.join('')}</main>`)));
    expect((await unpackCapture(download)).slices.map((slice, at) => slices[at]?.equals(slice))).toEqual([true, true]);

    await seedStore(page, 'preferences', { defaultEngine: 'online' });
    await openApp(page, { tier: 'pro' });
    await importFiles(page, { name: download.suggestedFilename(), mimeType: 'application/vnd.comicbook+zip', buffer: await readFile(await download.path()) });

    await expect(page).toHaveURL(/\/viewer\//);
    await expect(page.getByText('塔の上 / Episode 3').last()).toBeVisible();
    const groups = [pageGroup(page, 1), pageGroup(page, 2)];
    for (const group of groups) await untilTranslated(group);
    await expect(translatedBlocks(page)).toHaveCount(MANGA_LINES.length);
    for (const group of groups) expect((await lettering(group).allTextContents()).join('').normalize('NFKC')).toContain(MANGA_LINES[1].normalize('NFKC'));
});
