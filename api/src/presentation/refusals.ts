import { Fault, type FaultCode, isFault, type Refusal } from '@facing/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';

const STATUSES: Partial<Record<FaultCode, number>> = {
    BAD_REQUEST: 400,
    ALLOWANCE_EMPTY: 402,
    PROOF_REFUSED: 403,
    RATE_LIMITED: 429,
    CANCELLED: 499,
    SERVER_BUSY: 503,
    TIMEOUT: 504,
};
const RETRY_SECONDS = 30;

/** The message names the field and the rule, never the value. */
export function parse<Value>(schema: z.ZodType<Value>, input: unknown): Value {
    const result = schema.safeParse(input);
    if (result.success) return result.data;
    const [{ path, code, message }] = result.error.issues;
    throw new Fault('BAD_REQUEST', `${path.join('.') || 'body'}: ${code === 'unrecognized_keys' ? 'has a field that the protocol does not' : message}`);
}

function faultOf(error: Error & { statusCode?: number; code?: string }, request: FastifyRequest): Fault {
    if (isFault(error)) return error;
    const status = error.statusCode ?? 500;
    if (status < 500) return new Fault('BAD_REQUEST', status === 413 ? 'The body is too large.' : 'The body must be JSON.', { status });
    // Another library's message may quote the user's text, so only its kind and place are logged.
    const frames = error.stack?.slice(error.stack.indexOf(error.message) + error.message.length);
    request.log.error({ kind: error.name, code: error.code, frames }, 'unexpected error');
    return new Fault('SERVER_FAILED', 'The server failed.');
}

export function refuse(error: Error, request: FastifyRequest, reply: FastifyReply): void {
    const { code, message, details } = faultOf(error, request);
    const status = Number((code in STATUSES && details.status) || (STATUSES[code] ?? 500));
    if (status >= 500) request.log.warn({ code }, message);
    if (status === 429 || status === 503) reply.header('retry-after', details.retryAfter ?? RETRY_SECONDS);
    const refusal: Refusal = { code, message, ...(code === 'ALLOWANCE_EMPTY' && { charsWeekLeft: Number(details.charsWeekLeft) }) };
    reply.status(status).send(refusal);
}
