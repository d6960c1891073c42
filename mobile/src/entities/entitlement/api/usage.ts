import { Fault } from '@facing/contract';
import { useQuery } from '@tanstack/react-query';
import pLimit from 'p-limit';

import { refresh } from '@/shared/api';
import { db, insertRows } from '@/shared/db';

import { currentTier, tick, useEntitlement } from '../model/entitlement';
import { FREE_DAY, pageFits, shortcutFits, type UsageDay } from '../model/rules';

const USAGE_KEY = 'usage';

/** The check, the work and the count are one step, so that two jobs cannot both take the last page. */
const oneAtATime = pLimit(1);

export async function usageToday(): Promise<UsageDay> {
    const date = tick().day;
    return (await db.first<UsageDay>('SELECT * FROM usage_days WHERE date = ?', date)) ?? { date, localPages: 0, localWords: 0, shortcutUses: 0 };
}

export async function saveUsage(usage: UsageDay): Promise<void> {
    await insertRows(db, 'usage_days', [{ ...usage }], 'REPLACE');
    refresh(USAGE_KEY);
}

async function addUsage(date: string, pages: number, words: number, shortcutUses: number): Promise<void> {
    await db.run(
        `INSERT INTO usage_days VALUES (?, ?, ?, ?)
         ON CONFLICT DO UPDATE SET
            localPages = localPages + excluded.localPages, localWords = localWords + excluded.localWords, shortcutUses = shortcutUses + excluded.shortcutUses`,
        date,
        pages,
        words,
        shortcutUses,
    );
    refresh(USAGE_KEY);
}

export function useUsageToday(): UsageDay | undefined {
    const day = useEntitlement(state => state.calendar?.day);
    return useQuery({ queryKey: [USAGE_KEY, day], queryFn: usageToday }).data;
}

/** Runs `translate` if the page fits in Free's day, and counts the page if that gives true. */
export function spendPage(words: number, translate: () => Promise<boolean>): Promise<boolean> {
    return oneAtATime(async () => {
        const usage = await usageToday();
        if (!pageFits(usage, words)) throw new Fault('DAILY_LIMIT', "The page is past the day's free limit.", { pages: FREE_DAY.pages, words: FREE_DAY.words });
        const succeeded = await translate();
        if (succeeded) await addUsage(usage.date, 1, words, 0);
        return succeeded;
    });
}

const oneShortcutAtATime = pLimit(1);

/** Runs `take` if a shortcut use is left, and counts one if it does not fail. */
export function spendShortcutUse<Result>(take: () => Promise<Result>): Promise<Result> {
    return oneShortcutAtATime(async () => {
        const usage = await usageToday();
        if (!shortcutFits(currentTier(), usage)) throw new Fault('SHORTCUT_LIMIT', "The day's free shortcut uses are spent.", { limit: FREE_DAY.shortcutUses });
        const result = await take();
        await addUsage(usage.date, 0, 0, 1);
        return result;
    });
}
