// Stands in for expo-sqlite's native module, on real SQLite in memory. expo-sqlite's own JavaScript still runs.
import Sqlite from 'better-sqlite3';

type Params = Record<string, unknown>;

const connections = new Map<string, Sqlite.Database>();

function connect(path: string): Sqlite.Database {
    if (!connections.get(path)?.open) {
        const database = new Sqlite(':memory:');
        // As on a phone, where the app has to turn them on.
        database.pragma('foreign_keys = OFF');
        connections.set(path, database);
    }
    return connections.get(path)!;
}

/** better-sqlite3 binds every number as a float and refuses booleans. */
const bindable = (value: unknown) => (typeof value === 'boolean' || Number.isInteger(value) ? BigInt(value as number) : value);

class NativeStatement {
    statement!: Sqlite.Statement;
    private rows: unknown[] = [];

    async runAsync({ database }: NativeDatabase, values: Params, blobs: Params, positional: boolean) {
        const entries = Object.entries({ ...values, ...blobs });
        const params = positional
            ? entries.map(([, value]) => bindable(value))
            : [Object.fromEntries(entries.map(([name, value]) => [name.slice(1), bindable(value)]))];
        if (this.statement.reader) this.rows = this.statement.raw().all(...params);
        else this.statement.run(...params);
        const counts = database.prepare('SELECT last_insert_rowid() AS lastInsertRowId, changes() AS changes').get() as object;
        return { ...counts, firstRowValues: this.rows.shift() ?? [] };
    }
    async stepAsync() {
        return this.rows.shift() ?? null;
    }
    async getAllAsync() {
        return this.rows.splice(0);
    }
    async getColumnNamesAsync() {
        return this.statement.reader ? this.statement.columns().map(column => column.name) : [];
    }
    async resetAsync() {}
    async finalizeAsync() {}
}

class NativeDatabase {
    readonly database: Sqlite.Database;

    constructor(
        path: string,
        private readonly options?: { useNewConnection?: boolean },
    ) {
        this.database = connect(path);
    }
    async initAsync() {}
    async closeAsync() {
        if (!this.options?.useNewConnection) this.database.close();
    }
    async isInTransactionAsync() {
        return this.database.inTransaction;
    }
    async execAsync(sql: string) {
        this.database.exec(sql);
    }
    async prepareAsync(target: NativeStatement, sql: string) {
        target.statement = this.database.prepare(sql);
    }
}

export default {
    NativeDatabase,
    NativeStatement,
    defaultDatabaseDirectory: '/SQLite',
    ensureDatabasePathExistsAsync: async () => undefined,
    deleteDatabaseAsync: async (path: string) => void connections.get(path)?.close(),
};
