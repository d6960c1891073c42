import js from '@eslint/js';
import prettier from 'eslint-config-prettier';
import reactHooks from 'eslint-plugin-react-hooks';
import importSort from 'eslint-plugin-simple-import-sort';
import tseslint from 'typescript-eslint';

const TESTS = ['**/__tests__/**', 'e2e/**', 'mobile/jest/**'];
const PORTABLE = ['packages/{contract,engine,documents}/src/**'];
const NOT_ON_HERMES = 'Hermes does not have this.';

export default tseslint.config(
    { ignores: ['**/{dist,.cache,.data,.expo,.output,.wxt,test-results}/**', 'mobile/{android,ios,public}/**', 'mobile/targets/*/assets/**'] },
    js.configs.recommended,
    ...tseslint.configs.recommended,
    {
        plugins: { 'simple-import-sort': importSort },
        rules: {
            'no-undef': 'off',
            'simple-import-sort/exports': 'error',
            'simple-import-sort/imports': [
                'error',
                { groups: [['^\\u0000'], ['^node:'], ['^react$', '^react-native$', '^expo', '^@?\\w'], ['^@/shared'], ['^@/'], ['^\\.']] },
            ],
            '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
        },
    },
    {
        files: ['**/*.{ts,tsx}'],
        ignores: TESTS,
        rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
    },
    {
        files: ['mobile/**'],
        plugins: { 'react-hooks': reactHooks },
        rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error', '@typescript-eslint/no-require-imports': 'off' },
    },
    {
        files: [...PORTABLE, 'mobile/src/**'],
        ignores: TESTS,
        rules: {
            'no-restricted-properties': [
                'error',
                { property: 'toSorted', message: NOT_ON_HERMES },
                { property: 'throwIfAborted', message: NOT_ON_HERMES },
                { object: 'Object', property: 'groupBy', message: NOT_ON_HERMES },
                { object: 'Map', property: 'groupBy', message: NOT_ON_HERMES },
                { object: 'Intl', property: 'Segmenter', message: NOT_ON_HERMES },
                { object: 'Uint8Array', property: 'fromBase64', message: NOT_ON_HERMES },
            ],
        },
    },
    {
        files: PORTABLE,
        ignores: TESTS,
        rules: {
            'no-restricted-imports': [
                'error',
                { patterns: [{ group: ['node:*', 'react', 'react-native', 'expo*'], message: 'Reach the host through a port.' }] },
            ],
            'no-restricted-globals': ['error', 'Buffer', 'process', 'window', 'document'],
        },
    },
    prettier,
);
