import fsd from '@feature-sliced/steiger-plugin';
import { defineConfig } from 'steiger';

export default defineConfig([
    ...fsd.configs.recommended,
    { ignores: ['./src/application/**', '**/__tests__/**'] },
    // Nouns are entities and verbs are features, however few slices use them.
    { rules: { 'fsd/insignificant-slice': 'off' } },
]);
