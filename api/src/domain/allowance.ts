import { Fault, PASS_HOURS } from '@facing/contract';

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;
export const WEEK_MS = 7 * DAY_MS;

export type Plan = 'pass' | 'pro';

/** A subscription or a pass. The allowance is its own, whichever installs use it. */
export interface Account {
    id: string;
    plan: Plan;
}

export interface Week {
    start: Date;
    used: number;
}

/** The week that `now` falls in. Weeks follow each other without gaps, also when nothing was asked in one. */
export function currentWeek(week: Week, now: Date): Week {
    const passed = Math.floor((now.getTime() - week.start.getTime()) / WEEK_MS);
    return passed > 0 ? { start: new Date(week.start.getTime() + passed * WEEK_MS), used: 0 } : week;
}

export function allowanceEmpty(charsWeekLeft: number): Fault {
    return new Fault('ALLOWANCE_EMPTY', "This week's online allowance does not cover the request.", { charsWeekLeft });
}

/** A pass cannot start later than the server first hears of it. */
export function passStartOf(claimed: Date, now: Date): Date {
    return claimed < now ? claimed : now;
}

export function passEndOf(start: Date): Date {
    return new Date(start.getTime() + PASS_HOURS * HOUR_MS);
}
