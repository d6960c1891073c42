import { defineConfig } from '@playwright/test';

export default defineConfig({
    globalSetup: './support/global-setup.ts',
    outputDir: process.env.E2E_OUTPUT ?? '../test-results',
    // The models take every core, and run far slower when two browsers compete.
    workers: 1,
    timeout: 300_000,
    expect: { timeout: 30_000 },
    forbidOnly: Boolean(process.env.CI),
    // A browser on a shared machine sometimes drops an input. The report still names a test that needed its second try.
    retries: process.env.CI ? 1 : 0,
    reporter: 'list',
    projects: [
        { name: 'acceptance', testDir: 'acceptance' },
        { name: 'journeys', testDir: 'journeys' },
    ],
});
