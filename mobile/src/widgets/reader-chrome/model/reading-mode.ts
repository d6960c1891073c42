import { type ReadingMode, usePreferences } from '@/shared/preferences';

import { useAbility } from '@/entities/entitlement';

/** The mode that the user chose, or Translated while Bilingual is locked. */
export function useReadingMode(): ReadingMode {
    const chosen = usePreferences(state => state.readingMode);
    const bilingualAllowed = useAbility('bilingual');
    return chosen === 'bilingual' && !bilingualAllowed ? 'translated' : chosen;
}
