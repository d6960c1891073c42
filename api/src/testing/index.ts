import { once } from 'node:events';

import { transliterate } from '@facing/cast';
import { Fault } from '@facing/contract';
import type { Translator } from '@facing/engine/translation';
import { z } from 'zod';

import { createGlossaryTranslator } from '../application/glossary-translator';
import type { Clock, TranslatePassages } from '../application/ports';
import { assembleServer, type Backend, listen } from '../assemble';
import { allowanceEmpty } from '../domain/allowance';
import { parse } from '../presentation/refusals';
import { type BackendOptions, readSettings } from '../settings';

/** `hang` never answers, and `extra` answers with one translation too many. */
const behaviourSchema = z.literal([402, 500, 503, 'hang', 'extra', null]);
export type Behaviour = z.infer<typeof behaviourSchema>;

export interface PrefixBackend extends Backend {
    /** How POST /translate behaves from now on. Null is the ordinary answer. */
    answerWith(behaviour: Behaviour): void;
}

const REFUSALS = {
    402: allowanceEmpty(0),
    500: new Fault('SERVER_FAILED', 'The server failed.'),
    503: new Fault('SERVER_BUSY', 'The server is busy.', { retryAfter: 1 }),
};

/** Every browser of a test run comes from one address. */
const TEST_SETTINGS: BackendOptions = { port: 0, dataFolder: null, development: true, passesPerAddress: 1_000 };

const ECHO: Translator = { translate: async texts => texts };

/** For tests only: the real ledger, cast finder and spellings around a translator that puts `[dst] ` before each text. */
export async function startPrefixBackend({ now, ...options }: BackendOptions & { now?: Clock } = {}): Promise<PrefixBackend> {
    const settings = readSettings({ ...TEST_SETTINGS, ...options });
    const spell = createGlossaryTranslator(ECHO, transliterate);
    let behaviour: Behaviour = null;

    const translate: TranslatePassages = async (request, signal) => {
        if (behaviour === 'hang' && signal) await once(signal, 'abort');
        if (typeof behaviour === 'number') throw REFUSALS[behaviour];
        return (await spell(request)).map(text => `[${request.dst}] ${text}`);
    };
    const server = await assembleServer(settings, { translate, unmetered: options.unmetered, now });
    server.addHook('preHandler', async request => {
        if (behaviour === 402 && request.url === '/translate') throw REFUSALS[402];
    });
    server.addHook('preSerialization', async (_request, _reply, body: { translations?: string[] }) =>
        behaviour === 'extra' && body.translations ? { ...body, translations: [...body.translations, ''] } : body,
    );
    server.post('/test/answer', async request => {
        behaviour = parse(z.object({ with: behaviourSchema }), request.body).with;
        return {};
    });
    return { ...(await listen(server, settings)), answerWith: next => void (behaviour = next) };
}
