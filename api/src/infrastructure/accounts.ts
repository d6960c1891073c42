import type { Accounts, Clock } from '../application/ports';
import { type Account, DAY_MS, type Plan } from '../domain/allowance';
import { type Database, LOCKS, type Query } from './database';

export function createAccounts(database: Database, now: Clock): Accounts {
    async function passStart(query: Query, id: string): Promise<Date | null> {
        const [pass] = await query<{ start: Date }>('SELECT started_at AS start FROM accounts WHERE id = $1', [id]);
        return pass?.start ?? null;
    }

    /** One at a time over all instances, so that a cap holds and a subscription gets one account. */
    function opening<Result>(work: (query: Query) => Promise<Result>): Promise<Result> {
        return database.transaction(async query => {
            await query('SELECT pg_advisory_xact_lock($1)', [LOCKS.newAccounts]);
            return work(query);
        });
    }

    async function open(query: Query, id: string, plan: Plan, start: Date): Promise<void> {
        await query('INSERT INTO accounts (id, plan, opened_at, started_at, week_start) VALUES ($1, $2, $3, $4, $4)', [id, plan, now(), start]);
    }

    return {
        passStart: id => passStart(database.query, id),

        openPass: (id, start, dailyCap) =>
            opening(async query => {
                const known = await passStart(query, id);
                if (known) return known;
                const dayAgo = new Date(now().getTime() - DAY_MS);
                const [{ opened }] = await query<{ opened: number }>(
                    "SELECT count(*)::integer AS opened FROM accounts WHERE plan = 'pass' AND opened_at > $1",
                    [dayAgo],
                );
                if (opened >= dailyCap) return null;
                await open(query, id, 'pass', start);
                return start;
            }),

        openSubscription: ids =>
            opening(async query => {
                const [known] = await query<{ id: string }>('SELECT account_id AS id FROM store_ids WHERE id = ANY($1) ORDER BY array_position($1, id)', [ids]);
                const id = known?.id ?? ids[0];
                if (!known) await open(query, id, 'pro', now());
                await query('INSERT INTO store_ids SELECT unnest($1::text[]), $2 ON CONFLICT DO NOTHING', [ids, id]);
                return id;
            }),

        async saveToken(token, { accountId, paymentId, expiresAt }) {
            await database.query('DELETE FROM tokens WHERE id IN (SELECT id FROM tokens WHERE expires_at < $1 FOR UPDATE SKIP LOCKED)', [now()]);
            await database.query('INSERT INTO tokens VALUES ($1, $2, $3, $4)', [token, accountId, paymentId, expiresAt]);
        },

        async accountOfToken(token) {
            const [account] = await database.query<Account>(
                `SELECT accounts.id, plan FROM tokens JOIN accounts ON accounts.id = account_id
                 WHERE tokens.id = $1 AND expires_at > $2 AND NOT EXISTS (SELECT FROM refunds WHERE payment_id = tokens.payment_id)`,
                [token, now()],
            );
            return account ?? null;
        },

        isRefunded: async paymentId => (await database.query('SELECT 1 FROM refunds WHERE payment_id = $1', [paymentId])).length > 0,

        async setRefunded(paymentId, refunded) {
            await database.query(refunded ? 'INSERT INTO refunds VALUES ($1) ON CONFLICT DO NOTHING' : 'DELETE FROM refunds WHERE payment_id = $1', [
                paymentId,
            ]);
        },
    };
}
