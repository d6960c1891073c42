import { MAX_SLICES } from '../../extension/src/archive/capture-archive';
import { test, unpackCapture } from '../fixtures/capturing';
import { button } from '../fixtures/reading';
import { ADVERT, BANNER, readerPage, readStrip, SLICE } from '../fixtures/webtoon-site';
import { expect } from '../support';

const upTo = count => Array.from({ length: count }, (_, number) => number);
const chapterOf = (numbers, tag) => `<main>${numbers.map(tag).join('')}</main>`;
const plain = number => `<img src="/picture/${number}.png">`;
const panel = tab => tab.getByRole('region', { name: /Facing Page/ });
const STAND_IN = 'data:image/gif;base64,R0lGODlhAQABAAAAACH5BAEKAAEALAAAAAABAAEAAAICTAEAOw==';

const whenInView = (selector, work, delay = 0) => `
    const watcher = new IntersectionObserver(entries => entries.filter(entry => entry.isIntersecting).forEach(({ target }) => {
        watcher.unobserve(target);
        setTimeout(() => { ${work} }, ${delay});
    }));
    document.querySelectorAll('${selector}').forEach(element => watcher.observe(element));`;

/** Every slice is there once, whole and in order, and nothing else is. */
async function expectStrip(download, numbers, height = SLICE.height) {
    const capture = await unpackCapture(download);
    const strip = await readStrip(capture.slices);
    expect(strip.map(run => run.number)).toEqual(numbers);
    for (const run of strip) expect(Math.abs(run.height - height)).toBeLessThan(3);
    return capture;
}

test('100 lazy slices are captured from the top, without banners, thumbnails or bars, and the page is left as it was', async ({ reader, site }) => {
    const between = { 20: BANNER, 50: ADVERT };
    const lazy = number => `<img loading="lazy" width="600" height="700" style="height:auto" src="/picture/${number}.png?delay=${number % 9 ? 0 : 400}">`;
    const address = site.publish('/long', readerPage(chapterOf(upTo(100), number => (between[number] ?? '') + lazy(number))));
    await reader.tab.goto(`${address}?token=secret`);
    await reader.tab.evaluate(() => scrollTo({ top: 9_000, behavior: 'instant' }));

    const download = await reader.capture(reader.tab.url());
    const { manifest } = await expectStrip(download, upTo(100));
    expect(manifest).toMatchObject({ title: '塔の上 / Episode 3', pageUrl: address });
    expect(manifest.slices.at(-1)).toBe('0100.png');
    expect(download.suggestedFilename()).toMatch(/^塔の上 . Episode 3\.cbz$/);
    await expect(panel(reader.tab)).toContainText('Pictures: 100');
    expect(await reader.tab.evaluate(() => scrollY)).toBe(9_000);
});

test('a chapter hardly longer than its banners keeps a slice of another width, and leaves the banners out', async ({ reader, site }) => {
    const sizes = ['height=420', 'width=480&height=336', 'height=420'];
    const chapter = chapterOf(upTo(3), number => `<img src="/picture/${number}.png?${sizes[number]}">`);
    const page = readerPage(chapter);
    await expectStrip(await reader.capture(site.publish('/short', page)), upTo(3), 420);
});

const LOADERS = {
    'stand-ins': [number => `<img src="${STAND_IN}" data-url="/picture/${number}.png">`, 'target.src = target.dataset.url'],
    'pictures with no size yet': [number => `<img data-src="/picture/${number}.png?delay=${(7 - number) * 90}">`, 'target.src = target.dataset.src'],
    'empty boxes filled out of order': [
        number => `<div data-number="${number}" style="aspect-ratio:6/7"></div>`,
        `setTimeout(() => (target.innerHTML = '<img src="/picture/' + target.dataset.number + '.png">'), target.dataset.number % 2 ? 600 : 0)`,
    ],
};
for (const [name, [tag, work]] of Object.entries(LOADERS)) {
    test(`it waits for a script that loads ${name}`, async ({ reader, site }) => {
        const page = readerPage(chapterOf(upTo(8), tag), whenInView('main > *', work, 200));
        await expectStrip(await reader.capture(site.publish(`/${encodeURIComponent(name)}`, page)), upTo(8));
    });
}

test('identical slices are all kept, in a box that scrolls by itself and reuses its elements', async ({ reader, site }) => {
    const numbers = [0, 1, 1, 1, 2, 3, 3, 4, 1, 5, 5, 5, 5, 5, 5, 6, 7, 8, 9, 9];
    const list = `
        const [box, list, numbers] = [document.querySelector('main'), document.querySelector('main > div'), ${JSON.stringify(numbers)}];
        const height = Math.round((box.clientWidth * 7) / 6);
        const pool = [0, 1, 2, 3].map(() => list.appendChild(new Image()));
        list.style.cssText = 'position:relative;height:' + numbers.length * height + 'px';
        (box.onscroll = () => {
            const first = Math.floor(box.scrollTop / height);
            for (let at = first; at < Math.min(first + pool.length, numbers.length); at++) {
                Object.assign(pool[at % pool.length], { src: '/picture/' + numbers[at] + '.png', style: 'position:absolute;top:' + at * height + 'px' });
            }
        })();`;
    const page = readerPage('<main style="position:fixed;inset:60px 0 0;overflow-y:scroll;background:white"><div></div></main>', list);
    await expectStrip(await reader.capture(site.publish('/recycled', page)), numbers);
});

test('a list that drops its off-screen pictures loses none, though it guesses their heights wrong', async ({ reader, site }) => {
    const list = `
        const watcher = new IntersectionObserver(entries => entries.forEach(({ target, isIntersecting }) => {
            target.innerHTML = isIntersecting ? '<img src="/picture/' + target.dataset.number + '.png">' : '';
        }));
        document.querySelectorAll('main > div').forEach(row => watcher.observe(row));`;
    const rows = chapterOf(upTo(25), number => `<div data-number="${number}" style="min-height:400px"></div>`);
    await expectStrip(await reader.capture(site.publish('/dropped', readerPage(rows, list))), upTo(25));
});

test('canvases are read once they are drawn, and formats that phones lack become JPEG', async ({ reader, site }) => {
    const tag = number => (number === 3 ? '<img src="/picture/3.avif">' : `<canvas width="600" height="700" data-number="${number}"></canvas>`);
    const draw = `Object.assign(new Image(), { src: '/picture/' + target.dataset.number + '.png', onload() { target.getContext('2d').drawImage(this, 0, 0); } })`;
    const download = await reader.capture(site.publish('/canvas', readerPage(chapterOf(upTo(6), tag), whenInView('canvas', draw, 300))));
    const { manifest } = await expectStrip(download, upTo(6));
    expect(manifest.slices).toEqual(upTo(6).map(number => `000${number + 1}.jpg`));
});

for (const [place, style] of [
    ['the page', ''],
    ['a box of their own', 'position:fixed;inset:30px 0 0;overflow-y:scroll'],
]) {
    test(`another site's pictures in ${place} are taken from the screen, with no bar over them`, async ({ reader, site }) => {
        const source = number => `${site.otherOrigin}/picture/${number}.png?height=1500`;
        const chapter = `<main style="${style}"><img src="${source(0)}"><canvas width="600" height="1500"></canvas>${`<img src="${source(2)}">`.repeat(2)}</main>`;
        const script = `
            document.querySelectorAll('main ~ div').forEach(footer => footer.remove());
            Object.assign(new Image(), { src: '${source(1)}', onload() { document.querySelector('canvas').getContext('2d').drawImage(this, 0, 0); } });`;
        await expectStrip(await reader.capture(site.publish(`/foreign${style.length}`, readerPage(chapter, script))), [0, 1, 2, 2], 1_500);
        await expect(reader.tab.locator('header')).toHaveCSS('opacity', '1');
    });
}

test('a picture that does not load is reported, on a page with a strict content policy', async ({ reader, site }) => {
    const page = `<!doctype html>${chapterOf(upTo(4), number => `<div>${number === 2 ? '<img src="/gone.png">' : plain(number)}</div>`)}`;
    const headers = { 'content-type': 'text/html', 'content-security-policy': "default-src 'none'; img-src 'self'" };
    await expectStrip(await reader.capture(site.publish('/broken', page, headers)), [0, 1, 3]);
    await expect(panel(reader.tab)).toContainText('did not load and are missing: 1.');
    await expect(panel(reader.tab)).toHaveCSS('position', 'fixed');
});

test('an endless page ends at the limit, and says so', async ({ reader, site }) => {
    const more = `(onscroll = () => {
        const main = document.querySelector('main');
        if (main.getBoundingClientRect().bottom < 3 * innerHeight) main.insertAdjacentHTML('beforeend', '<img width="600" height="12" src="/picture/1.png?height=12">'.repeat(200));
    })()`;
    const download = await reader.capture(site.publish('/endless', `<!doctype html><style>img{display:block}</style><main></main><script>${more}</script>`));
    expect((await unpackCapture(download)).slices).toHaveLength(MAX_SLICES);
    await expect(panel(reader.tab)).toContainText('the rest was left out');
});

test('it shows its progress, runs once however often it is pressed, and saves nothing when cancelled', async ({ reader: { tab, press }, site }) => {
    const slow = number => `<img src="/picture/${number}.png?delay=${number < 3 ? 0 : 25_000}" loading="lazy" style="aspect-ratio:6/7">`;
    await tab.goto(site.publish('/slow', readerPage(chapterOf(upTo(6), slow))), { waitUntil: 'domcontentloaded' });
    const downloads = [];
    tab.on('download', download => downloads.push(download));
    await press();
    await expect(panel(tab)).toContainText('Pictures: 3');
    await press();
    expect(await tab.getByRole('progressbar').evaluate(bar => bar.position)).toBeGreaterThan(0.3);

    await button(tab, 'Cancel').click();
    await expect(panel(tab)).toHaveCount(0);
    expect(await tab.evaluate(() => scrollY)).toBe(0);
    expect(downloads).toEqual([]);
});

test('a page without a chapter is told so', async ({ reader: { tab, press }, site }) => {
    await tab.goto(site.publish('/article', '<!doctype html><p>Only words.</p><img src="/picture/1.png?width=80&height=80">'));
    await press();
    await expect(panel(tab)).toContainText('No chapter found');
    await button(tab, 'Close').click();
    await expect(panel(tab)).toHaveCount(0);
});
