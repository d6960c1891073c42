import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { findCast } from '../find-cast';

const PARAGRAPHS = 50;
const LINES = {
    en: '"Come in," said Nora.',
    ru: '— Входи, — сказала Нина.',
    ja: '「入って」と佐藤さんは言った。',
    zh: '张伟说：“进来。”',
    ko: '"들어와." 민수가 말했다.',
} as const;

/** Calls `onTurn` at each turn of the event loop until `work` ends. */
async function whileTurning<T>(work: Promise<T>, onTurn: () => void): Promise<T> {
    const turn = () => {
        onTurn();
        next = setImmediate(turn);
    };
    let next = setImmediate(turn);
    return work.finally(() => clearImmediate(next));
}

describe.each(Object.keys(LINES) as (keyof typeof LINES)[])('a long search in %s', src => {
    const request = { texts: Array(PARAGRAPHS).fill(LINES[src]), src, dst: 'de' } as const;
    let unhurried: unknown;

    beforeEach(async () => {
        unhurried = await findCast(request);
        // A clock on which every step takes a second.
        let now = 0;
        vi.spyOn(performance, 'now').mockImplementation(() => (now += 1000));
    }, 120_000);
    afterEach(() => vi.restoreAllMocks());

    it('lets other work run, and finds the same', async () => {
        let turns = 0;
        expect(await whileTurning(findCast(request), () => turns++)).toEqual(unhurried);
        expect(turns).toBeGreaterThan(4 * PARAGRAPHS);
    });

    it('stops at the next turn when the caller has gone', async () => {
        const caller = new AbortController();
        let turns = 0;
        const search = whileTurning(findCast({ ...request, signal: caller.signal }), () => ++turns === 10 && caller.abort());
        await expect(search).rejects.toMatchObject({ code: 'CANCELLED' });
        expect(turns).toBeLessThan(12);
    });
});
