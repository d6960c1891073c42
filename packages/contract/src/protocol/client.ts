import { Fault, type FaultCode, stopIfCancelled } from '../fault';
import { refusalSchema } from './token';
import { type FoundName, REQUEST_LIMITS, type TranslateRequest, type TranslateResponse, translateResponseSchema } from './translate';

/** Posts one request and gives the response's body. A refusal is thrown, as `faultOfRefusal` words it. */
export type Send = (request: TranslateRequest) => Promise<unknown>;

/** A request of any size. `context` may be everything before `texts`: only its end is sent. Without it or a glossary, passages stand alone. */
export type OnlineJob = Omit<TranslateRequest, 'stage'>;

export interface OnlineOptions {
    signal?: AbortSignal;
    /** The size of a request. Small ones show results sooner and lose less to a timeout. */
    requestChars?: number;
    /** Called for each passage as its request returns; null where it failed its checks. */
    onResult?: (index: number, translation: string | null) => void;
    onResponse?: (response: TranslateResponse) => void;
}

/** A passage, or part of one that no request could hold. */
interface Piece {
    index: number;
    text: string;
    last: boolean;
}

const REQUEST_CHARS = 2_000;
const CONTEXT_CHARS = 2_000;
const CUTS = [/^[^]*[.!?。！？\n]["”»」』]?\s*/, /^[^]*\s/, /^[^]*[^\ud800-\udbff]/];
const STATUS_CODES: Record<number, FaultCode> = {
    400: 'BAD_REQUEST',
    401: 'PROOF_REFUSED',
    402: 'ALLOWANCE_EMPTY',
    403: 'PROOF_REFUSED',
    408: 'TIMEOUT',
    413: 'BAD_REQUEST',
    429: 'RATE_LIMITED',
    503: 'SERVER_BUSY',
    504: 'TIMEOUT',
};

/** Goes by the status, since a proxy's refusal has no body of ours. `details` has `status`, and `charsWeekLeft` after a 402. */
export function faultOfRefusal(status: number, body: unknown): Fault {
    const refusal = refusalSchema.safeParse(body).data;
    const details = { status, ...(refusal?.charsWeekLeft !== undefined && { charsWeekLeft: refusal.charsWeekLeft }) };
    return new Fault(STATUS_CODES[status] ?? 'SERVER_FAILED', refusal?.message ?? `The server answered ${status}.`, details);
}

/** Refuses a response that does not line up with its request, so that no text lands on another passage. */
export function checkResponse(request: TranslateRequest, body: unknown): TranslateResponse {
    const response = translateResponseSchema.safeParse(body).data;
    if (!response) throw new Fault('SERVER_FAILED', "The server's answer is not a translation.");
    const sent = request.texts.length;
    if (response.translations.length !== (request.stage === 'names' ? 0 : sent) || (response.speakers?.length ?? sent) !== sent) {
        throw new Fault('SERVER_FAILED', `The server's answer does not match the ${sent} passages sent.`);
    }
    return response;
}

function piecesOf(passage: string, index: number, limit: number): Piece[] {
    const pieces: Piece[] = [];
    let at = 0;
    while (passage.length - at > limit) {
        const head = passage.slice(at, at + limit);
        const text = CUTS.reduce<string | undefined>((found, cut) => found ?? cut.exec(head)?.[0], undefined) ?? head;
        pieces.push({ index, text, last: false });
        at += text.length;
    }
    return [...pieces, { index, text: passage.slice(at), last: true }];
}

function groupPieces(pieces: Piece[], chars: number): Piece[][] {
    const groups: Piece[][] = [];
    let room = -1;
    for (const piece of pieces) {
        if (piece.text.length > room || groups[groups.length - 1].length === REQUEST_LIMITS.texts) {
            groups.push([]);
            room = chars;
        }
        groups[groups.length - 1].push(piece);
        room -= piece.text.length;
    }
    return groups;
}

async function exchange(
    job: OnlineJob,
    stage: 'names' | 'translate',
    send: Send,
    options: OnlineOptions,
    receive: (group: Piece[], response: TranslateResponse) => void,
): Promise<void> {
    const limit = stage === 'names' ? REQUEST_LIMITS.namesChars : REQUEST_LIMITS.translateChars;
    const pieces = job.texts.flatMap((text, index) => piecesOf(text, index, limit));
    const { src, dst, glossary, speakers } = job;
    const fits = (name: string): boolean => name.length > 0 && name.length <= REQUEST_LIMITS.nameLength;
    const readings = [...new Map(job.readings?.filter(({ base, reading }) => fits(base) && fits(reading)).map(entry => [entry.base, entry])).values()];
    const isNarrative = Boolean(glossary ?? job.context);
    let before = job.context ?? [];

    for (const group of groupPieces(pieces, stage === 'names' ? limit : Math.min(limit, options.requestChars ?? REQUEST_CHARS))) {
        stopIfCancelled(options.signal);
        const texts = group.map(piece => piece.text);
        const context = before.slice(-REQUEST_LIMITS.contextPassages).map(text => text.slice(-CONTEXT_CHARS));
        const request: TranslateRequest = {
            texts,
            src,
            dst,
            ...(stage === 'names' && { stage }),
            ...(glossary && { glossary }),
            ...(isNarrative && context.length > 0 && { context }),
            ...(speakers && { speakers: group.map(piece => speakers[piece.index] ?? '') }),
            ...(readings.length > 0 && { readings: readings.slice(0, REQUEST_LIMITS.texts) }),
            ...(job.dismissed && { dismissed: job.dismissed.slice(-REQUEST_LIMITS.glossaryEntries) }),
        };
        const response = checkResponse(request, await send(request));
        options.onResponse?.(response);
        receive(group, response);
        before = [...context, ...texts];
    }
}

/** Translates passages in as many requests as they need, one after another. One answer for each, null where it failed its checks. */
export async function translateOnline(job: OnlineJob, send: Send, options: OnlineOptions = {}): Promise<(string | null)[]> {
    const results: (string | null)[] = [];
    const gap = /^(ja|zh)/.test(job.dst) ? '' : ' ';
    let parts: (string | null)[] = [];
    await exchange(job, 'translate', send, options, (group, response) => {
        const failed = new Set(response.failed);
        group.forEach(({ index, last }, at) => {
            parts.push(failed.has(at) ? null : response.translations[at]);
            if (!last) return;
            results[index] = parts.includes(null) ? null : parts.join(gap);
            parts = [];
            options.onResult?.(index, results[index]);
        });
    });
    return results;
}

/** The names stage over a whole chapter. Give `names` to `foldNames`, and `speakers` to `translateOnline`. */
export async function findNamesOnline(job: OnlineJob, send: Send, options: OnlineOptions = {}): Promise<{ names: FoundName[]; speakers: string[] }> {
    const names: FoundName[] = [];
    const speakers = job.texts.map(() => '');
    await exchange({ ...job, glossary: job.glossary ?? [] }, 'names', send, options, (group, response) => {
        names.push(...(response.names ?? []));
        group.forEach(({ index }, at) => (speakers[index] ||= response.speakers?.[at] ?? ''));
    });
    return { names, speakers };
}
