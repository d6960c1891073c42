import { defineConfig } from 'vitest/config';

export default defineConfig({
    test: {
        include: ['{packages/*,api,extension,scripts}/**/__tests__/**/*.test.ts'],
        setupFiles: ['scripts/seed-properties.ts'],
        testTimeout: 120_000,
        hookTimeout: 300_000,
        maxWorkers: 2,
    },
});
