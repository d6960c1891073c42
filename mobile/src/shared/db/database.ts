import { openDatabaseAsync, type SQLiteBindValue, type SQLiteDatabase } from 'expo-sqlite';
import { Fault } from '@facing/contract';
import pLimit from 'p-limit';

import { MIGRATIONS } from './migrations';

const FILE_NAME = 'library.db';

/** Search scans every page's text, which large pages and a large cache keep quick. Deleted text is overwritten. */
const SETTINGS = 'PRAGMA page_size = 16384; PRAGMA journal_mode = WAL; PRAGMA cache_size = -49152; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;';

export interface Sql {
    all<Row>(statement: string, ...values: SQLiteBindValue[]): Promise<Row[]>;
    first<Row>(statement: string, ...values: SQLiteBindValue[]): Promise<Row | null>;
    /** Gives the number of rows changed. */
    run(statement: string, ...values: SQLiteBindValue[]): Promise<number>;
}

async function migrate(connection: SQLiteDatabase): Promise<void> {
    const { user_version: version } = (await connection.getFirstAsync<{ user_version: number }>('PRAGMA user_version'))!;
    if (version > MIGRATIONS.length) throw new Fault('UNEXPECTED', 'The library was saved by a newer version of the app.');
    for (let step = version; step < MIGRATIONS.length; step++) {
        await connection.withTransactionAsync(() => connection.execAsync(`${MIGRATIONS[step]}; PRAGMA user_version = ${step + 1};`));
    }
}

async function connect(): Promise<Sql> {
    const connection = await openDatabaseAsync(FILE_NAME);
    await connection.execAsync(SETTINGS);
    await migrate(connection);
    return {
        all: (statement, ...values) => connection.getAllAsync(statement, values),
        first: (statement, ...values) => connection.getFirstAsync(statement, values),
        run: async (statement, ...values) => (await connection.runAsync(statement, values)).changes,
    };
}

let connected: Sql | undefined;

/** There is one connection, so a statement that ran during another caller's transaction would join it. */
const oneAtATime = pLimit(1);

function inTurn<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result> {
    return oneAtATime(async () => work((connected ??= await connect()))).catch((error: unknown) => {
        throw /database or disk is full/.test(String(error)) ? new Fault('NO_SPACE', 'The disk is full.') : error;
    });
}

export const db: Sql = {
    all: (statement, ...values) => inTurn(sql => sql.all(statement, ...values)),
    first: (statement, ...values) => inTurn(sql => sql.first(statement, ...values)),
    run: (statement, ...values) => inTurn(sql => sql.run(statement, ...values)),
};

/** `work` must use the `sql` that it is given: `db` would wait for the transaction to end. */
export function transaction<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result> {
    return inTurn(async sql => {
        await sql.run('BEGIN');
        try {
            const result = await work(sql);
            await sql.run('COMMIT');
            return result;
        } catch (error) {
            // After some errors, such as a full disk, SQLite has already rolled back.
            await sql.run('ROLLBACK').catch(() => undefined);
            throw error;
        }
    });
}

/** Inserts any number of rows in one statement. Table and column names come from the code, never from users. */
export async function insertRows(sql: Sql, table: string, rows: Record<string, unknown>[], verb: 'INSERT' | 'REPLACE' = 'INSERT'): Promise<void> {
    if (rows.length === 0) return;
    const columns = Object.keys(rows[0]);
    const values = JSON.stringify(rows.map(row => columns.map(column => row[column])));
    await sql.run(
        `${verb} INTO ${table} (${columns.map(column => `"${column}"`)}) SELECT ${columns.map((_, at) => `value ->> ${at}`)} FROM json_each(?)`,
        values,
    );
}

/** The SET list and values for an UPDATE. */
export function assignments(change: Record<string, SQLiteBindValue>): [string, SQLiteBindValue[]] {
    return [String(Object.keys(change).map(column => `"${column}" = ?`)), Object.values(change)];
}
