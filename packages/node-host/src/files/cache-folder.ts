import { homedir } from 'node:os';
import { join } from 'node:path';

/** A folder of this product's in the user's cache. */
export function cacheFolder(name: string): string {
    return join(process.env.XDG_CACHE_HOME || join(homedir(), '.cache'), 'facing-page', name);
}
