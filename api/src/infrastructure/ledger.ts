import { randomUUID } from 'node:crypto';

import type { Clock, Hold, Ledger } from '../application/ports';
import { type Account, allowanceEmpty, currentWeek, type Plan, WEEK_MS } from '../domain/allowance';
import type { Database, Query } from './database';

export interface LedgerOptions {
    sizes: Record<Plan, number>;
    /** How long a hold outlives its instance. Leases go by the database's clock, which all instances share. */
    leaseSeconds: number;
    now: Clock;
}

interface Standing {
    weekStart: Date;
    /** Not charged yet this week. */
    left: number;
    /** Of that, what other running requests hold. */
    held: number;
    /** What earlier tries of this request paid. */
    paid: number;
}

const RENEWALS_PER_LEASE = 3;
/** A retry is free for as long as a job may wait in a phone's queue. */
const CHARGE_KEPT_MS = WEEK_MS;

export function createLedger(database: Database, { sizes, leaseSeconds, now }: LedgerOptions): Ledger {
    /** Locks the account until the transaction ends, which is what makes every change atomic across instances. */
    async function lockAccount(query: Query, { id, plan }: Account, requestKey = ''): Promise<Standing> {
        const [stored] = await query<{ start: Date; used: number }>('SELECT week_start AS start, used FROM accounts WHERE id = $1 FOR NO KEY UPDATE', [id]);
        const week = currentWeek(stored, now());
        if (week !== stored) {
            await query('UPDATE accounts SET week_start = $2, used = 0 WHERE id = $1', [id, week.start]);
            await query('DELETE FROM charges WHERE account_id = $1 AND charged_at < $2', [id, new Date(now().getTime() - CHARGE_KEPT_MS)]);
            await query('DELETE FROM holds WHERE account_id = $1 AND expires_at < clock_timestamp()', [id]);
        }
        const [{ held, paid }] = await query<{ held: number; paid: number }>(
            `SELECT (SELECT coalesce(sum(chars), 0)::integer FROM (SELECT max(chars) AS chars FROM holds
                        WHERE account_id = $1 AND request_key <> $2 AND expires_at > clock_timestamp() GROUP BY request_key) AS requests) AS held,
                    coalesce((SELECT chars FROM charges WHERE account_id = $1 AND request_key = $2), 0) AS paid`,
            [id, requestKey],
        );
        return { weekStart: week.start, left: Math.max(0, sizes[plan] - week.used), held, paid };
    }

    /** What `chars` would still cost, if the week covers it. */
    function dueFor(chars: number, { left, held, paid }: Standing): number {
        const [due, free] = [Math.max(0, chars - paid), Math.max(0, left - held)];
        if (due > free) throw allowanceEmpty(free);
        return due;
    }

    function keepHold(account: Account, requestKey: string, holdId: string): Hold {
        const hold = [account.id, holdId];
        // A hold that could not be renewed or removed lapses, and settling checks the allowance again.
        const attempt = (sql: string, values: unknown[]): Promise<unknown> => database.query(sql, values).catch(() => undefined);
        const renew = `UPDATE holds SET expires_at = clock_timestamp() + make_interval(secs => $3) WHERE account_id = $1 AND id = $2 AND expires_at > clock_timestamp()`;
        const renewal = setInterval(() => attempt(renew, [...hold, leaseSeconds]), (leaseSeconds * 1000) / RENEWALS_PER_LEASE).unref();
        return {
            settle: chars =>
                database.transaction(async query => {
                    const standing = await lockAccount(query, account, requestKey);
                    const due = dueFor(chars, standing);
                    await query('UPDATE accounts SET used = used + $2 WHERE id = $1', [account.id, due]);
                    await query(
                        `INSERT INTO charges VALUES ($1, $2, $3, $4) ON CONFLICT (account_id, request_key) DO UPDATE SET chars = charges.chars + excluded.chars`,
                        [account.id, requestKey, due, now()],
                    );
                    await query('UPDATE holds SET chars = greatest(0, chars - $3) WHERE account_id = $1 AND request_key = $2', [account.id, requestKey, due]);
                    return standing.left - due;
                }),
            async release() {
                clearInterval(renewal);
                await attempt('DELETE FROM holds WHERE account_id = $1 AND id = $2', hold);
            },
        };
    }

    return {
        async balance(account) {
            const { left, weekStart } = await database.transaction(query => lockAccount(query, account));
            return { charsWeekLeft: left, weekStart };
        },

        async hold(account, requestKey, chars) {
            const holdId = randomUUID();
            await database.transaction(async query => {
                const due = dueFor(chars, await lockAccount(query, account, requestKey));
                await query('INSERT INTO holds VALUES ($1, $2, $3, $4, clock_timestamp() + make_interval(secs => $5))', [
                    account.id,
                    holdId,
                    requestKey,
                    due,
                    leaseSeconds,
                ]);
            });
            return keepHold(account, requestKey, holdId);
        },
    };
}

const UNLIMITED = Number.MAX_SAFE_INTEGER;

/** For a backend that serves only its own process. */
export const UNMETERED_LEDGER: Ledger = {
    balance: async () => ({ charsWeekLeft: UNLIMITED, weekStart: new Date() }),
    hold: async () => ({ settle: async () => UNLIMITED, release: async () => undefined }),
};
