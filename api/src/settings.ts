import { z } from 'zod';

const flag = z.union([z.boolean(), z.stringbool()]).default(false);
const whole = z.coerce.number().int().min(0);
const positive = whole.min(1);
const list = z.union([z.array(z.string()), z.string().transform(text => text.split(',').map(item => item.trim()))]).default([]);
const httpUrl = z.url({ protocol: /^https?$/ });

/** docs/backend.md explains each. */
const settingsSchema = z.object({
    host: z.string().default('127.0.0.1'),
    port: whole.default(8787),
    corsOrigins: list,
    trustedProxies: list,
    development: flag,
    log: flag,

    databaseUrl: z.string().optional(),
    dataFolder: z.string().nullable().default('.data/ledger'),

    proChars: whole.default(1_000_000),
    passChars: whole.default(100_000),
    passesPerDay: whole.default(1_000),
    passesPerAddress: whole.default(20),
    requestsPerMinute: positive.default(600),
    namesPerMinute: positive.default(120),
    concurrency: positive.default(2),
    queueLength: whole.default(64),
    requestSeconds: positive.default(600),
    leaseSeconds: positive.default(15),

    models: z.string().optional(),
    modelUse: z.enum(['backend', 'device']).default('backend'),
    threads: positive.optional(),
    modelServer: httpUrl.optional(),
    modelServerKind: z.enum(['llama-server', 'vllm']).default('llama-server'),
    modelServerKey: z.string().optional(),

    appId: z.string().default('app.facingpage.translator'),
    storeSandbox: flag,
    appleRoots: list,
    appleAppId: positive.optional(),
    appleOffline: flag,
    playKeyFile: z.string().optional(),
    playUrl: httpUrl.optional(),
});

export type Settings = z.output<typeof settingsSchema>;

export interface BackendOptions extends Partial<Settings> {
    /** For the command line: no token, ledger or rate limit. No environment variable sets it. */
    unmetered?: boolean;
}

function variableOf(setting: string): string {
    return setting === 'databaseUrl' ? 'DATABASE_URL' : `FACING_${setting.replace(/[A-Z]/g, '_$&').toUpperCase()}`;
}

export function readSettings(given: unknown): Settings {
    const { data, error } = settingsSchema.safeParse(given);
    if (error) throw new Error(`${variableOf(String(error.issues[0].path[0]))} is not valid: ${error.issues[0].message}`);
    return data;
}

/** Only the settings that the environment has, so that a caller can lay them over its own. */
export function settingsFromEnvironment(environment = process.env): Partial<Settings> {
    const given = Object.keys(settingsSchema.shape).filter(setting => environment[variableOf(setting)]) as (keyof Settings)[];
    const settings = readSettings(Object.fromEntries(given.map(setting => [setting, environment[variableOf(setting)]])));
    return Object.fromEntries(given.map(setting => [setting, settings[setting]]));
}
