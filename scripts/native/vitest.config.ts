import { defineConfig } from 'vitest/config';

const MINUTE = 60_000;

/** The phone's wiring, checked as far as a machine without the phone SDKs can. */
export default defineConfig({
    test: {
        include: ['scripts/native/*.check.ts'],
        globalSetup: ['scripts/native/prebuild.ts'],
        testTimeout: 5 * MINUTE,
        hookTimeout: 40 * MINUTE,
        fileParallelism: false,
    },
});
