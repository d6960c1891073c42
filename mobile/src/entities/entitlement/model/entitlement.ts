import { PASS_HOURS } from '@facing/contract';
import dayjs from 'dayjs';

import type { PaidTier } from '@/shared/billing';
import { persistedStore } from '@/shared/preferences';
import { vault } from '@/shared/secrets';

import { advanceCalendar, type Calendar, startCalendar } from './calendar';
import { type Ability, allows, resolveTier, type Tier } from './rules';

const PASS_MS = PASS_HOURS * 3_600_000;
const WEEK_MS = 7 * 24 * 3_600_000;

/** In the keychain too, which on iOS outlives a reinstall. */
const PASS_KEY = 'pass-start';

export interface Entitlement {
    purchase: PaidTier | null;
    storeTransactionId: string | null;
    passStart: number | null;
    passEnd: number | null;
    /** As the server last said. Null until it has been asked. */
    onlineCharsWeekLeft: number | null;
    weekStart: number | null;
    calendar: Calendar | null;
}

export const useEntitlement = persistedStore<Entitlement>('entitlement', {
    purchase: null,
    storeTransactionId: null,
    passStart: null,
    passEnd: null,
    onlineCharsWeekLeft: null,
    weekStart: null,
    calendar: null,
});

/** Reads the clock. Every decision starts here, and screens follow it through the store. */
export function tick(): Calendar {
    const before = useEntitlement.getState().calendar;
    const clock = dayjs();
    const today = clock.format('YYYY-MM-DD');
    const calendar = before ? advanceCalendar(before, clock.valueOf(), today) : startCalendar(clock.valueOf(), today);
    useEntitlement.setState({ calendar });
    return calendar;
}

export function tierOf({ purchase, passEnd, calendar }: Entitlement): Tier {
    return resolveTier(purchase, passEnd, calendar?.now ?? Date.now());
}

export function currentTier(): Tier {
    tick();
    return tierOf(useEntitlement.getState());
}

export function useTier(): Tier {
    return useEntitlement(tierOf);
}

export function useAbility(ability: Ability): boolean {
    return allows(useTier(), ability);
}

export function usePassMsLeft(): number {
    return useEntitlement(({ passEnd, calendar }) => Math.max(0, (passEnd ?? 0) - (calendar?.now ?? Date.now())));
}

/** Starts the pass, unless this device has had one. */
export async function startPass(): Promise<void> {
    if (useEntitlement.getState().passStart !== null) return;
    const passStart = Number((await vault.get(PASS_KEY)) ?? tick().now);
    await vault.set(PASS_KEY, String(passStart));
    useEntitlement.setState({ passStart, passEnd: passStart + PASS_MS });
}

export function recordPurchase(purchase: PaidTier | null, storeTransactionId: string | null): void {
    const changed = purchase !== useEntitlement.getState().purchase;
    useEntitlement.setState({ purchase, storeTransactionId, ...(changed && { onlineCharsWeekLeft: null, weekStart: null }) });
}

export function weekEndOf({ weekStart }: Entitlement): number | null {
    return weekStart === null ? null : weekStart + WEEK_MS;
}

/** Null when it is not known, which includes a week that has ended since the server last spoke. */
export function allowanceLeftOf(entitlement: Entitlement): number | null {
    return Date.now() < (weekEndOf(entitlement) ?? Infinity) ? entitlement.onlineCharsWeekLeft : null;
}

export function recordAllowance(onlineCharsWeekLeft: number): void {
    // A figure from a week that began since the last token has no known start.
    useEntitlement.setState(state => ({ onlineCharsWeekLeft, weekStart: Date.now() < (weekEndOf(state) ?? 0) ? state.weekStart : null }));
}
