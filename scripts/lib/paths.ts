import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const MOBILE = join(ROOT, 'mobile');
/** Build products. Git ignores it. */
export const CACHE = join(ROOT, '.cache');
