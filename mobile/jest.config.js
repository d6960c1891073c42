const SCRIPTS = '\\.[jt]sx?$';

const project = platform => {
    const { transform } = require(`jest-expo/${platform}/jest-preset`);
    const [babelJest, options] = transform[SCRIPTS];
    // Metro turns import() into a require, and Jest's own needs an experimental flag.
    const babel = [babelJest, { ...options, plugins: ['@babel/plugin-transform-dynamic-import'] }];
    return {
        preset: `jest-expo/${platform}`,
        displayName: platform,
        // No test takes snapshots, and loading the preset's resolver makes Babel compile its own plugins, which can crash Jest.
        snapshotResolver: undefined,
        testMatch: ['<rootDir>/src/**/__tests__/**/*.test.{ts,tsx}'],
        setupFiles: ['react-native-gesture-handler/jestSetup'],
        setupFilesAfterEnv: ['<rootDir>/jest/setup.ts'],
        moduleNameMapper: {
            // It is exported for `import` only.
            '^eld/small$': '<rootDir>/../packages/engine/node_modules/eld/src/entries/static.small.js',
            '\\.css$': '<rootDir>/jest/empty.ts',
            '^@/(.*)$': '<rootDir>/src/$1',
        },
        transform: { ...transform, [SCRIPTS]: babel, '\\.mjs$': babel },
        // Many packages ship only ES modules, so everything is compiled but Babel's own plugins.
        transformIgnorePatterns: ['/node_modules/(@babel|babel-[^/]+|better-sqlite3|react-native-reanimated/plugin|@react-native/babel-preset)/'],
    };
};

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 120_000 };
