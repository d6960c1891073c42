import { rm } from 'node:fs/promises';

import type { LanguageCode } from '@facing/contract';
import { expect, test as base } from '@playwright/test';

import { launchPhone, PHONE } from './browser';
import { profileWithPacks } from './pack-profile';

type PrefixBackend = Awaited<ReturnType<typeof import('@facing/api/testing').startPrefixBackend>>;

interface TestFixtures {
    /** Installed before the test starts: `test.use({ packs: ['ja'] })`. */
    packs: LanguageCode[];
    /** Naming it in a test sends the app's /api to a backend of that test's own, whose translations are `[dst] text`. */
    backend: PrefixBackend;
}

interface WorkerFixtures {
    packProfiles: Map<string, string>;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
    packs: [[], { option: true }],
    viewport: PHONE.viewport,

    packProfiles: [
        // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
        async ({}, provide) => {
            const profiles = new Map<string, string>();
            await provide(profiles);
            for (const profile of profiles.values()) await rm(profile, { recursive: true, force: true });
        },
        { scope: 'worker' },
    ],

    context: async ({ packs, packProfiles, colorScheme, viewport, locale, timezoneId, permissions }, provide) => {
        const key = String(packs);
        if (packs.length > 0 && !packProfiles.has(key)) packProfiles.set(key, await profileWithPacks(packs));
        const { context, close } = await launchPhone({ startingProfile: packProfiles.get(key), colorScheme, viewport, locale, timezoneId, permissions });
        context.setDefaultTimeout(60_000);
        const uncaught: string[] = [];
        context.on('weberror', failure => uncaught.push(String(failure.error().stack)));
        await provide(context);
        await close();
        expect(uncaught, 'uncaught errors in the app').toEqual([]);
    },

    page: ({ context }, provide) => provide(context.pages()[0]),

    backend: async ({ context }, provide) => {
        const { startPrefixBackend } = await import('@facing/api/testing');
        const backend = await startPrefixBackend({ port: 0, dataFolder: null, development: true });
        await context.route('/api/**', async route => {
            const url = backend.url + new URL(route.request().url()).pathname.slice('/api'.length);
            // A page that was reloaded or closed takes no answer. Unrouting first can hang on a worker that has ended.
            await route
                .fetch({ url, timeout: 0 })
                .then(
                    response => route.fulfill({ response }),
                    () => route.abort(),
                )
                .catch(() => undefined);
        });
        await provide(backend);
        await backend.close();
    },
});
