import type { ExportContent, ExportFormat, FileKind } from '@facing/documents/model';

import type { PaidTier } from '@/shared/billing';

export type Tier = 'free' | 'pass' | PaidTier;

export type Ability = 'unlimited' | 'bilingual' | 'capture' | 'no-watermark' | 'book-formats' | 'online' | 'glossary' | 'page-text';

const LOCAL_ABILITIES: readonly Ability[] = ['unlimited', 'bilingual', 'capture', 'no-watermark', 'book-formats'];
const PRO_ABILITIES: readonly Ability[] = [...LOCAL_ABILITIES, 'online', 'glossary', 'page-text'];
const ABILITIES: Record<Tier, readonly Ability[]> = { free: [], local: LOCAL_ABILITIES, pro: PRO_ABILITIES, pass: PRO_ABILITIES };

export const FREE_DAY = { pages: 10, words: 3_000, shortcutUses: 15 } as const;

export interface UsageDay {
    date: string;
    localPages: number;
    localWords: number;
    shortcutUses: number;
}

/** A Pro purchase shows as Pro during the pass: the two can do the same, and its allowance is the larger. */
export function resolveTier(purchase: PaidTier | null, passEnd: number | null, now: number): Tier {
    if (purchase !== 'pro' && passEnd !== null && now < passEnd) return 'pass';
    return purchase ?? 'free';
}

export function allows(tier: Tier, ability: Ability): boolean {
    return ABILITIES[tier].includes(ability);
}

/** Pictures are unlimited on every tier, and a screenshot has been counted as a shortcut use. */
export function isMetered(tier: Tier, kind: FileKind | 'screen'): boolean {
    return !allows(tier, 'unlimited') && kind !== 'image' && kind !== 'screen';
}

/** A page that would cross the word limit is refused whole. */
export function pageFits(usage: UsageDay, words: number): boolean {
    return usage.localPages < FREE_DAY.pages && usage.localWords < FREE_DAY.words && usage.localWords + words <= FREE_DAY.words;
}

export function shortcutFits(tier: Tier, usage: UsageDay): boolean {
    return allows(tier, 'unlimited') || usage.shortcutUses < FREE_DAY.shortcutUses;
}

export function allowsExport(tier: Tier, layout: 'flowing' | 'fixed', format: ExportFormat, content: ExportContent): boolean {
    if (content === 'bilingual' && !allows(tier, 'bilingual')) return false;
    if (format === 'pdf') return true;
    if (format === 'txt' || format === 'md') return layout === 'flowing' || allows(tier, 'page-text');
    return allows(tier, format === 'png' ? 'no-watermark' : 'book-formats');
}
