import { findCast } from '@facing/cast';
import type { FastifyInstance } from 'fastify';

import type { Clock, Ledger, RateLimit, TranslatePassages } from './application/ports';
import { createTokens, type Tokens } from './application/tokens';
import { createTranslations } from './application/translations';
import { createAccounts } from './infrastructure/accounts';
import { type Database, openDatabase } from './infrastructure/database';
import { createLedger, UNMETERED_LEDGER } from './infrastructure/ledger';
import { createRateLimit } from './infrastructure/rate-limit';
import { createServer } from './presentation/server';
import type { Settings } from './settings';

export interface Backend {
    url: string;
    close(): Promise<void>;
}

export interface Parts {
    translate: TranslatePassages;
    unmetered?: boolean;
    now?: Clock;
}

const MINUTE_SECONDS = 60;
const DAY_SECONDS = 86_400;
/** Many phones share one address behind a carrier's gateway. */
const ACCOUNTS_PER_ADDRESS = 5;

async function openMeter(settings: Settings, now: Clock): Promise<{ database: Database; ledger: Ledger; tokens: Tokens }> {
    const { appleRoots, playKeyFile, proChars, passChars, leaseSeconds, passesPerDay } = settings;
    // The stores' libraries are slow to load, and most runs need neither.
    const appStore = appleRoots.length > 0 ? await (await import('./infrastructure/app-store')).openAppStore(settings) : null;
    const verifyPlay = playKeyFile ? await (await import('./infrastructure/play-store')).openPlayStore(playKeyFile, settings) : null;
    const database = await openDatabase(settings);
    const ledger = createLedger(database, { sizes: { pro: proChars, pass: passChars }, leaseSeconds, now });
    const limitNewPasses = createRateLimit(settings.passesPerAddress, DAY_SECONDS);
    const accounts = createAccounts(database, now);
    const tokens = createTokens({ accounts, ledger, appStore, verifyPlay, acceptsTestReceipts: settings.development, passesPerDay, limitNewPasses, now });
    return { database, ledger, tokens };
}

/** Wires the layers together around a translator. */
export async function assembleServer(settings: Settings, { translate, unmetered, now = () => new Date() }: Parts): Promise<FastifyInstance> {
    const meter = unmetered ? null : await openMeter(settings, now);
    const perMinute = (uses: number): RateLimit => createRateLimit(meter ? uses : Number.MAX_SAFE_INTEGER, MINUTE_SECONDS);
    const answer = createTranslations({
        ledger: meter?.ledger ?? UNMETERED_LEDGER,
        findCast: ({ glossary, ...request }, signal) => findCast({ ...request, known: glossary, signal }),
        translate,
        limitRequests: perMinute(settings.requestsPerMinute),
        limitNames: perMinute(settings.namesPerMinute),
        concurrency: settings.concurrency,
        queueLength: settings.queueLength,
    });
    const limitAddress = perMinute(ACCOUNTS_PER_ADDRESS * settings.requestsPerMinute);
    const server = createServer({ tokens: meter?.tokens ?? null, answer, limitAddress, checkHealth: async () => meter?.database.query('SELECT 1') }, settings);
    return server.addHook('onClose', async () => meter?.database.close());
}

export async function listen(server: FastifyInstance, { host, port }: Settings): Promise<Backend> {
    const close = async (): Promise<void> => server.close();
    try {
        return { url: await server.listen({ host, port }), close };
    } catch (error) {
        await close();
        throw error;
    }
}
