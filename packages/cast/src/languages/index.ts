import type { LanguageCode } from '@facing/contract';

import { memoize } from '../core/collections';
import type { Profile } from '../core/types';

/** A language's dictionaries are loaded when it is first asked for, and kept. */
export const loadProfile = memoize(async (code: LanguageCode): Promise<Profile> => {
    switch (code) {
        case 'en':
            return (await import('./english')).profile;
        case 'ru':
            return (await import('./russian')).profile;
        case 'ja':
            return (await import('./japanese')).profile;
        case 'zh':
        case 'zh-TW':
            return (await import('./chinese')).profile;
        case 'ko':
            return (await import('./korean')).profile;
        default:
            return (await import('./tabled')).tabledProfile(code);
    }
});
