import '../../../../jest/app-modules';

import fc from 'fast-check';

import {
    allows,
    allowsExport,
    currentTier,
    FREE_DAY,
    isMetered,
    pageFits,
    resolveTier,
    saveUsage,
    spendPage,
    spendShortcutUse,
    startPass,
    usageToday,
    useEntitlement,
} from '..';
import { advanceCalendar, startCalendar } from '../model/calendar';

const HOUR = 3_600_000;
const ZONES = ['America/New_York', 'Europe/London', 'Australia/Lord_Howe', 'Asia/Kathmandu', 'Pacific/Kiritimati', 'America/Santiago', 'Pacific/Pago_Pago'];
const formats = new Map(ZONES.map(timeZone => [timeZone, new Intl.DateTimeFormat('sv', { timeZone })]));
const dateIn = (zone, time) => formats.get(zone).format(time);
const zone = fc.constantFrom(...ZONES);
// Starts near the changes of summer time in both hemispheres.
const start = fc
    .tuple(fc.constantFrom('2027-03-12', '2027-03-26', '2027-04-02', '2027-09-03', '2027-10-01', '2027-10-29', '2027-11-05'), fc.nat(72 * HOUR))
    .map(([day, after]) => Date.parse(day) + after);

describe('the calendar', () => {
    it('turns the day at local midnight, whatever the zone and summer time', () => {
        fc.assert(
            fc.property(zone, start, fc.array(fc.nat(9 * HOUR), { maxLength: 30 }), (zone, time, steps) => {
                let calendar = startCalendar(time, dateIn(zone, time));
                for (const step of steps) {
                    time += step;
                    calendar = advanceCalendar(calendar, time, dateIn(zone, time));
                    expect(calendar).toMatchObject({ day: dateIn(zone, time), now: time });
                }
            }),
        );
    });

    it('renews neither the day nor the pass when the clock is turned back, or the zone changed westward', () => {
        fc.assert(
            fc.property(start, fc.array(fc.tuple(zone, fc.nat(400 * HOUR)), { maxLength: 10 }), (time, turns) => {
                const first = startCalendar(time, dateIn('Pacific/Kiritimati', time));
                let calendar = first;
                for (const [zone, back] of turns) {
                    time -= back;
                    calendar = advanceCalendar(calendar, time, dateIn(zone, time));
                    expect(calendar.day).toBe(first.day);
                    expect(resolveTier(null, first.now, calendar.now)).toBe('free');
                }
            }),
        );
    });

    it('lets days turn again after a clock that was a year ahead is put right', () => {
        const right = Date.parse('2027-01-10T12:00Z');
        const corrected = advanceCalendar(startCalendar(right + 365 * 24 * HOUR, '2028-01-10'), right, '2027-01-10');
        expect(corrected.day).toBe('2028-01-10');
        expect(advanceCalendar(corrected, right + 26 * HOUR, '2027-01-11').day).toBe('2027-01-11');
    });
});

describe('tiers', () => {
    it('gives everything until the pass ends, and then what was bought', () => {
        fc.assert(
            fc.property(fc.constantFrom(null, 'local', 'pro'), fc.integer(), fc.integer(), (purchase, passEnd, now) => {
                const tier = resolveTier(purchase, passEnd, now);
                if (now < passEnd) expect(allows(tier, 'glossary')).toBe(true);
                else expect(tier).toBe(purchase ?? 'free');
            }),
        );
    });

    it('meters only documents on Free', () => {
        expect(['image', 'screen', 'comic', 'pdf', 'epub'].map(kind => isMetered('free', kind))).toEqual([false, false, true, true, true]);
        expect(isMetered('local', 'pdf')).toBe(false);
    });

    it.each([
        ['fixed', 'pdf', 'translated', 'free'],
        ['flowing', 'txt', 'translated', 'free'],
        ['fixed', 'pdf', 'bilingual', 'local'],
        ['flowing', 'txt', 'bilingual', 'local'],
        ['flowing', 'epub', 'translated', 'local'],
        ['flowing', 'docx', 'translated', 'local'],
        ['fixed', 'txt', 'recognized', 'pro'],
        ['fixed', 'md', 'bilingual', 'pro'],
    ])('exports a %s document as %s, %s, from %s up', (layout, format, content, lowest) => {
        const tiers = ['free', 'local', 'pro'];
        expect(tiers.filter(tier => allowsExport(tier, layout, format, content))).toEqual(tiers.slice(tiers.indexOf(lowest)));
    });

    it('starts the pass once on a device, for 7 × 24 hours, even after a reinstall', async () => {
        await startPass();
        const { passStart, passEnd } = useEntitlement.getState();
        expect([passEnd - passStart, currentTier()]).toEqual([168 * HOUR, 'pass']);

        useEntitlement.setState(useEntitlement.getInitialState());
        const clock = jest.spyOn(Date, 'now').mockReturnValue(passEnd);
        await startPass();
        clock.mockRestore();
        expect(useEntitlement.getState()).toMatchObject({ passStart, passEnd });
    });
});

describe("Free's day", () => {
    const setUsage = async usage => saveUsage({ ...(await usageToday()), localPages: 0, localWords: 0, shortcutUses: 0, ...usage });
    beforeEach(() => useEntitlement.setState({ passEnd: 0 }));

    it('refuses a page that would cross the word limit, and takes one that reaches it', () => {
        const usage = { date: '', localPages: 3, localWords: 2_900, shortcutUses: 0 };
        expect([150, 101, 100].map(words => pageFits(usage, words))).toEqual([false, false, true]);
        expect(pageFits({ ...usage, localPages: 10 }, 1)).toBe(false);
    });

    it('is never passed by jobs that run at once, and counts only what succeeds', async () => {
        await fc.assert(
            fc.asyncProperty(fc.array(fc.tuple(fc.integer({ min: 1, max: 900 }), fc.boolean()), { maxLength: 25 }), async pages => {
                await setUsage({});
                const results = await Promise.allSettled(pages.map(([words, succeeds]) => spendPage(words, async () => succeeds)));
                const counted = pages.filter((_, at) => results[at].value === true);
                const usage = await usageToday();
                expect(usage).toMatchObject({ localPages: counted.length, localWords: counted.reduce((sum, [words]) => sum + words, 0) });
                expect(usage.localPages <= FREE_DAY.pages && usage.localWords <= FREE_DAY.words).toBe(true);
            }),
            { numRuns: 25 },
        );
    });

    it('allows fifteen shortcut uses', async () => {
        await setUsage({ shortcutUses: 13 });
        const results = await Promise.allSettled([1, 2, 3].map(() => spendShortcutUse(async () => 'taken')));
        expect(results.map(result => result.value ?? result.reason.code)).toEqual(['taken', 'taken', 'SHORTCUT_LIMIT']);
        expect((await usageToday()).shortcutUses).toBe(15);
    });
});
