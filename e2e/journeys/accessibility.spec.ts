import AxeBuilder from '@axe-core/playwright';

import { drawMangaPage } from '../fixtures/manga-page';
import { CHAPTERS, epubFile } from '../fixtures/novel';
import { button, pill } from '../fixtures/reading';
import { expect, importFiles, seedStore, test } from '../support';
import { enlargeText } from '../support/large-text';

/** Controls in view that are smaller than a thumb, or that run off the screen's side. */
function awkwardControls(): string[] {
    const controls = document.querySelectorAll('input, textarea, button, [role=button], [role=radio], [role=switch], [role=slider], [role=tab]');
    return [...controls].flatMap(control => {
        const { width, height, left, right } = control.getBoundingClientRect();
        const scrollsSideways = control.closest('[role=tablist]') !== null;
        const awkward = Math.min(width, height) < 43.5 || (!scrollsSideways && (left < 0 || right > innerWidth + 0.5));
        return awkward && control.checkVisibility() && !control.closest('[aria-hidden=true]')
            ? [`${control.ariaLabel ?? control.textContent}: ${width} × ${height}`]
            : [];
    });
}

/** Labels of buttons, pills and tabs that are cut off, and words that are broken in two. */
function crampedTexts(): string[] {
    const cramped: string[] = [];
    const texts = document.createTreeWalker(document.getElementById('root'), NodeFilter.SHOW_TEXT);
    for (let text = texts.nextNode(); text; text = texts.nextNode()) {
        const holder = text.parentElement;
        if (!holder.checkVisibility() || holder.closest('svg, [aria-hidden=true]')) continue;
        const isLabel = holder.closest('[aria-label]')?.ariaLabel === text.textContent;
        if (isLabel && (holder.scrollWidth > holder.clientWidth + 1 || holder.getBoundingClientRect().width === 0)) cramped.push(text.textContent);
        for (const word of text.textContent.matchAll(/[a-z]+/gi)) {
            const range = new Range();
            range.setStart(text, word.index);
            range.setEnd(text, word.index + word[0].length);
            if (new Set([...range.getClientRects()].map(line => Math.round(line.top))).size > 1) cramped.push(word[0]);
        }
    }
    return cramped;
}

for (const [colorScheme, textScale] of [
    ['dark', 1],
    ['light', 1],
    ['dark', 2],
] as const) {
    test.describe(`in the ${colorScheme} theme at 360 px, with text at ${100 * textScale}%`, () => {
        test.use({ colorScheme, viewport: { width: 360, height: 740 } });

        test('axe finds nothing serious on any screen, every control fits a thumb, and no label is cut', async ({ page, backend: _backend }, info) => {
            test.slow();
            const audit = async (screen: string) => {
                // Colours are judged once the fades have ended.
                await page.waitForTimeout(600);
                await page.screenshot({ path: info.outputPath(`${screen}.png`), scale: 'css' });
                const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
                const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
                expect
                    .soft(
                        serious.flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html.slice(0, 300)}`)),
                        screen,
                    )
                    .toEqual([]);
                expect.soft(await page.evaluate(awkwardControls), screen).toEqual([]);
                expect.soft(await page.evaluate(crampedTexts), screen).toEqual([]);
            };
            const auditSheet = async (opener: string | RegExp, screen: string) => {
                await button(page, opener).click();
                await audit(screen);
                await button(page, 'Close').click();
            };
            const picture = await drawMangaPage(page);
            await seedStore(page, 'preferences', { defaultEngine: 'online', targetLang: 'es' });
            if (textScale > 1) await enlargeText(page, textScale);
            await page.goto('/');
            await page.getByText('Your pass is on').waitFor();
            await audit('onboarding');
            await button(page, 'Start reading').click();
            await auditSheet('Import', 'import');

            await importFiles(page, await epubFile(CHAPTERS));
            await button(page, 'Translate chapter').click();
            await button(page, 'Confirm').waitFor();
            await audit('review');
            await button(page, 'Confirm').click();
            await pill(page, 'Bilingual').click();
            await page.getByText('[es] Edmund laughed').waitFor();
            await audit('book');
            await auditSheet(/, chapters$/, 'chapters');
            await auditSheet('Export', 'export');
            await button(page, 'Reading options').click();
            await audit('options');
            await button(page, 'Edit the glossary').click();
            await audit('glossary');
            await auditSheet(/^Marian/, 'entry');
            await button(page, 'Back').click();
            await button(page, 'Back').click();

            await importFiles(page, picture);
            await button(page, 'Choose its language').waitFor();
            await audit('viewer');
            await button(page, 'Back').click();
            await audit('library');
            for (const tab of ['Plans', 'Settings']) {
                await page.getByRole('tab', { name: tab }).click();
                await audit(tab.toLowerCase());
            }
        });
    });
}
