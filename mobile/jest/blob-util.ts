import { createHash } from 'node:crypto';

import { File } from 'expo-file-system';

/** Stands in for the native module, over jest-expo's in-memory files. */
export default {
    fs: {
        hash: async (path: string, algorithm: string) =>
            createHash(algorithm)
                .update(await new File(`file://${path}`).bytes())
                .digest('hex'),
    },
    ios: { excludeFromBackupKey: jest.fn(async () => undefined) },
};
