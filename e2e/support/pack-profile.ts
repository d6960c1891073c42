import type { LanguageCode } from '@facing/contract';

import { appUrl, launchProfile, scratchFolder } from './browser';

/** Has the app's own engine download the packs, from a page without the app, which so stays a fresh install. */
function downloadPacks({ mirror, codes }: { mirror: string; codes: string[] }): Promise<void> {
    const worker = new Worker('/workers/engine.js', { type: 'module' });
    const { port1 } = new MessageChannel();
    worker.postMessage({ rpc: 'call', id: 0, method: 'start', args: [{ value: port1 }, { value: { mirror, threads: 1 } }] }, [port1]);
    codes.forEach((code, at) => worker.postMessage({ rpc: 'call', id: at + 1, method: 'downloadPack', args: [{ value: code }] }));
    return new Promise((resolve, reject) => {
        worker.onerror = () => reject(new Error('The engine did not load.'));
        worker.onmessage = ({ data }) => {
            if (data.rpc === 'fault') reject(new Error(data.fault.message));
            else if (data.id === codes.length) resolve();
        };
    });
}

/** A browser profile that holds these packs and nothing else. The caller removes it. */
export async function profileWithPacks(codes: LanguageCode[]): Promise<string> {
    const mirrorPath = /name="model-mirror" content="([^"]+)"/.exec(await (await fetch(appUrl())).text())?.[1];
    if (!mirrorPath) throw new Error('The app was started without --models.');
    const profile = await scratchFolder();
    const context = await launchProfile(profile);
    try {
        const [page] = context.pages();
        await page.route('/', route => route.fulfill({ contentType: 'text/html', body: '' }));
        await page.goto('/');
        await page.evaluate(downloadPacks, { mirror: new URL(mirrorPath, appUrl()).href, codes });
    } finally {
        await context.close();
    }
    return profile;
}
