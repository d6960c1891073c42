import { ShareIntentModule } from 'expo-share-intent';

import type { DeliveredFile } from '../types';

/** Our patch adds the first two. */
interface PatchedModule {
    /** Android: each share or "Open with" since the last call. */
    takeShares(): Promise<{ files: DeliveredFile[]; text: string | null }[]>;
    /** iOS: what the share extension stored, as JSON, until it is cleared. */
    readShare(key: string): Promise<string | null>;
    clearShareIntent(key: string): void;
}

export const shareModule = ShareIntentModule as PatchedModule | null;
