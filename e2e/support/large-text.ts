import type { Page } from '@playwright/test';

interface Fiber {
    return?: Fiber;
    memoizedProps?: Record<string, unknown>;
}

/** Enlarges each text as a phone would, by the props of its Text or TextInput. They never reach the DOM, so they are read from React's tree. */
function scaleTexts(systemScale: number): void {
    const sheet = new CSSStyleSheet();
    document.adoptedStyleSheets = [sheet];
    const sizes = new Set<string>();

    function scaleOf(element: Element): number {
        const props: Fiber['memoizedProps'][] = [];
        const own: Fiber | undefined = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
        for (let fiber = own; fiber; fiber = fiber.return) props.push(fiber.memoizedProps);
        const nearest = (name: string) => props.find(each => each?.[name] !== undefined)?.[name];
        return nearest('allowFontScaling') === false ? 1 : Math.min(systemScale, Number(nearest('maxFontSizeMultiplier')) || Infinity);
    }

    function enlarge(): void {
        const texts = [...document.querySelectorAll<HTMLElement>('#root :not(svg *)')].filter(
            element => element.matches('input, textarea') || [...element.childNodes].some(child => child instanceof Text),
        );
        for (const text of texts) delete text.dataset.size;
        const wanted = texts.map(text => {
            const { fontSize, lineHeight } = getComputedStyle(text);
            return [fontSize, lineHeight].map(length => (length === 'normal' ? length : `${parseFloat(length) * scaleOf(text)}px`)).join(' ');
        });
        wanted.forEach((size, at) => {
            const [fontSize, lineHeight] = size.split(' ');
            if (!sizes.has(size)) sheet.insertRule(`[data-size="${size}"] { font-size: ${fontSize} !important; line-height: ${lineHeight} !important }`);
            sizes.add(size);
            texts[at].dataset.size = size;
        });
    }

    new MutationObserver(enlarge).observe(document, { subtree: true, childList: true });
}

/** Stands in for the system's text size, which react-native-web ignores. Call it before the page is loaded; a reload may come from the offline copy, whose layout is not told. */
export async function enlargeText(page: Page, scale: number): Promise<void> {
    await page.context().addInitScript(scaleTexts, scale);
    await page.context().route('/_expo/static/js/web/*.js', async route => {
        const response = await route.fetch();
        await route.fulfill({ response, body: (await response.text()).replace(/\bfontScale:1\b/g, `fontScale:${scale}`) });
    });
}
