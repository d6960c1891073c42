const project = platform => {
    const { transform } = require(`jest-expo/${platform}/jest-preset`);
    return {
        preset: `jest-expo/${platform}`,
        displayName: platform,
        testMatch: ['<rootDir>/src/**/__tests__/**/*.test.{ts,tsx}'],
        setupFiles: ['react-native-gesture-handler/jestSetup'],
        setupFilesAfterEnv: ['<rootDir>/jest/setup.ts'],
        resolver: 'react-native-worklets/jest/resolver',
        moduleNameMapper: { '\\.css$': '<rootDir>/jest/empty.ts', '^@/(.*)$': '<rootDir>/src/$1' },
        transform: { ...transform, '\\.mjs$': transform['\\.[jt]sx?$'] },
        // Many packages ship only ES modules, so everything is compiled but Babel's own plugins.
        transformIgnorePatterns: ['/node_modules/(@babel|babel-[^/]+|better-sqlite3|react-native-reanimated/plugin|@react-native/babel-preset)/'],
    };
};

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 120_000 };
