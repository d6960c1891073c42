import type { FileChooser, Locator, Page, Request } from '@playwright/test';

export type TestTier = 'free' | 'pass' | 'local' | 'pro';
export type PickedFiles = Parameters<FileChooser['setFiles']>[0];

const DAY_MS = 24 * 3_600_000;

/** Sets fields of a store that the app keeps in AsyncStorage. Call it before the page is loaded; later changes by the app stand. */
export async function seedStore(page: Page, name: string, state: object): Promise<void> {
    await page.context().addInitScript(
        ({ name, state, seed }) => {
            if (location.protocol !== 'http:' || localStorage.getItem(seed)) return;
            const stored = JSON.parse(localStorage.getItem(name) ?? '{"version":1}');
            localStorage.setItem(name, JSON.stringify({ ...stored, state: { ...stored.state, ...state } }));
            localStorage.setItem(seed, 'done');
        },
        { name, state, seed: `seed.${crypto.randomUUID()}` },
    );
}

/** Opens the app past onboarding, on this tier. Every tier but `pass` has had its pass. It may be called again to change tier. */
export async function openApp(page: Page, { tier = 'pass', path = '/' }: { tier?: TestTier; path?: string } = {}): Promise<void> {
    const passStart = Date.now() - (tier === 'pass' ? 0 : 30 * DAY_MS);
    const purchase = tier === 'local' || tier === 'pro' ? tier : null;
    await seedStore(page, 'preferences', { onboarded: true });
    await seedStore(page, 'test-store', { owned: purchase });
    await seedStore(page, 'entitlement', { purchase, storeTransactionId: purchase && `test-${purchase}`, passStart, passEnd: passStart + 7 * DAY_MS });
    await page.goto(path);
}

/** Presses a control that opens a picker, and picks these files. */
export async function pickFiles(page: Page, control: Locator, files: PickedFiles): Promise<void> {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), control.click()]);
    await chooser.setFiles(files);
}

/** From the library, through the import sheet. */
export async function importFiles(page: Page, files: PickedFiles, source: 'Files' | 'Photos' = 'Files'): Promise<void> {
    await page
        .getByRole('button', { name: /^Import/ })
        .first()
        .click();
    await pickFiles(page, page.getByRole('button', { name: source }), files);
}

/**
 * Turns the network off once the app has its offline copy. The function returned lists every request made since then, by the page or
 * its workers, that the copy did not answer.
 */
export async function goOffline(page: Page): Promise<() => Promise<string[]>> {
    await page.evaluate(() => navigator.serviceWorker.ready.then(() => undefined));
    await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
    const context = page.context();
    await context.setOffline(true);
    const requests: Request[] = [];
    context.on('request', request => /^https?:/.test(request.url()) && requests.push(request));
    return async () => {
        const responses = await Promise.all(requests.map(request => request.response()));
        return requests.filter((_, at) => !responses[at]?.fromServiceWorker()).map(request => request.url());
    };
}

/** The paths of the files in the app's document folder. */
export function storedFiles(page: Page): Promise<string[]> {
    return page.evaluate(async () => {
        const paths: string[] = [];
        const folders: [string, FileSystemDirectoryHandle][] = [
            ['', await (await navigator.storage.getDirectory()).getDirectoryHandle('library', { create: true })],
        ];
        for (const [prefix, folder] of folders) {
            for await (const [name, handle] of folder) {
                if (handle.kind === 'file') paths.push(prefix + name);
                else folders.push([`${prefix}${name}/`, handle]);
            }
        }
        return paths;
    });
}
