import { Fault, HEADERS, tokenRequestSchema, translateRequestSchema } from '@facing/contract';
import cors from '@fastify/cors';
import Fastify, { type FastifyInstance, type FastifyReply, type FastifyRequest, LogController } from 'fastify';
import { z } from 'zod';

import type { RateLimit } from '../application/ports';
import type { Tokens } from '../application/tokens';
import type { AnswerRequest } from '../application/translations';
import type { Account } from '../domain/allowance';
import type { Settings } from '../settings';
import { parse, refuse } from './refusals';

export interface Services {
    /** Null when the backend is unmetered. */
    tokens: Tokens | null;
    answer: AnswerRequest;
    limitAddress: RateLimit;
    checkHealth(): Promise<unknown>;
}

const TRANSLATE_BODY_BYTES = 4 * 1024 * 1024;
const OTHER_BODY_BYTES = 64 * 1024;
const UPLOAD_MS = 60_000;
const PREFLIGHT_SECONDS = 7_200;
const LOOPBACK_ORIGIN = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;
const OWN_PROCESS: Account = { id: 'unmetered', plan: 'pro' };

const id = z.string().min(8).max(200);
const headersSchema = z.object({ [HEADERS.installId]: id, [HEADERS.idempotencyKey]: id.optional() });
const notificationSchema = z.object({ signedPayload: z.string() });

async function authenticate(tokens: Tokens, request: FastifyRequest): Promise<Account> {
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const account = token && (await tokens.accountOf(token));
    if (!account) throw new Fault('PROOF_REFUSED', 'The token is missing or has expired. Ask POST /token for one.', { status: 401 });
    return account;
}

/** Runs `work` until it ends, the client leaves, or the time is up. */
async function whileAwaited<Result>(reply: FastifyReply, seconds: number, work: (signal: AbortSignal) => Promise<Result>): Promise<Result> {
    const controller = new AbortController();
    const leave = (): void => controller.abort(new Fault('CANCELLED', 'The client left.'));
    const timer = setTimeout(() => controller.abort(new Fault('TIMEOUT', `The request took over ${seconds} seconds.`)), seconds * 1000);
    reply.raw.once('close', leave);
    if (reply.raw.destroyed) leave();
    try {
        return await work(controller.signal);
    } catch (error) {
        throw controller.signal.reason ?? error;
    } finally {
        clearTimeout(timer);
    }
}

export function createServer({ tokens, answer, limitAddress, checkHealth }: Services, settings: Settings): FastifyInstance {
    const server = Fastify({
        logger: settings.log,
        // The standard lines hold addresses and query strings.
        logController: new LogController({ disableRequestLogging: true }),
        bodyLimit: OTHER_BODY_BYTES,
        requestTimeout: UPLOAD_MS,
        trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
        forceCloseConnections: true,
    });
    server.removeContentTypeParser('text/plain');
    server.register(cors, { origin: [LOOPBACK_ORIGIN, ...settings.corsOrigins], exposedHeaders: ['retry-after'], maxAge: PREFLIGHT_SECONDS });
    server.setErrorHandler(refuse);
    server.setNotFoundHandler(async () => {
        throw new Fault('BAD_REQUEST', 'There is no such route.', { status: 404 });
    });
    server.addHook('onResponse', async (request, reply) => {
        request.log.info({ route: request.routeOptions.url, status: reply.statusCode, ms: Math.round(reply.elapsedTime) }, 'answered');
    });
    const throttle = (request: FastifyRequest): Promise<void> => limitAddress(request.ip);

    server.get('/health', async () => {
        await checkHealth().catch(() => {
            throw new Fault('SERVER_BUSY', 'The database cannot be reached.');
        });
        return { status: 'ok' };
    });

    // The token is checked before the body is read.
    const identify = async (request: FastifyRequest): Promise<void> =>
        request.setDecorator('account', tokens ? await authenticate(tokens, request) : OWN_PROCESS);
    server.decorateRequest('account', null);
    server.post('/translate', { bodyLimit: TRANSLATE_BODY_BYTES, onRequest: [throttle, identify] }, (request, reply) => {
        const idempotencyKey = tokens ? parse(headersSchema, request.headers)[HEADERS.idempotencyKey] : undefined;
        const [body, account] = [parse(translateRequestSchema, request.body), request.getDecorator<Account>('account')];
        return whileAwaited(reply, settings.requestSeconds, signal => answer(body, { account, idempotencyKey, signal }));
    });

    if (tokens) {
        server.post('/token', { onRequest: throttle }, request => tokens.issue(parse(tokenRequestSchema, request.body), request.ip));
        server.post('/app-store/notifications', { onRequest: throttle }, async request => {
            await tokens.noteAppStoreEvent(parse(notificationSchema, request.body).signedPayload);
            return {};
        });
    }
    return server;
}
