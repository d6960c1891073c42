import { randomUUID } from 'node:crypto';

import { countSourceChars, Fault, REQUEST_LIMITS, stopIfCancelled, type TranslateRequest, type TranslateResponse } from '@facing/contract';
import { formsOf } from '@facing/contract/names';
import PQueue from 'p-queue';

import { type Account, allowanceEmpty } from '../domain/allowance';
import { digest } from './digest';
import type { FindCast, Ledger, RateLimit, TranslatePassages } from './ports';

export interface TranslationDependencies {
    ledger: Ledger;
    findCast: FindCast;
    translate: TranslatePassages;
    limitRequests: RateLimit;
    limitNames: RateLimit;
    concurrency: number;
    queueLength: number;
}

export interface Caller {
    account: Account;
    idempotencyKey?: string;
    signal: AbortSignal;
}

export type AnswerRequest = (request: TranslateRequest, caller: Caller) => Promise<TranslateResponse>;

const BUSY_RETRY_SECONDS = 5;

function checkSize({ texts, context = [], glossary = [], speakers, stage }: TranslateRequest): void {
    const limit = stage === 'names' ? REQUEST_LIMITS.namesChars : REQUEST_LIMITS.translateChars;
    const refuse = (message: string): never => {
        throw new Fault('BAD_REQUEST', message);
    };
    if (texts.join('').length > limit) refuse(`texts: over ${limit} characters in all.`);
    if (context.join('').length > REQUEST_LIMITS.translateChars) refuse(`context: over ${REQUEST_LIMITS.translateChars} characters in all.`);
    if (glossary.flatMap(formsOf).length > REQUEST_LIMITS.glossaryForms) refuse(`glossary: over ${REQUEST_LIMITS.glossaryForms} names and aliases in all.`);
    if (speakers && speakers.length !== texts.length) refuse('speakers: there must be one for each text.');
}

/** Runs `concurrency` jobs at once, lets `length` wait, and refuses the rest. A cancelled job leaves the line at once. */
function createLine(concurrency: number, length: number): <Result>(job: () => Promise<Result>, signal: AbortSignal) => Promise<Result> {
    const queue = new PQueue({ concurrency });
    let inLine = 0;
    return async (job, signal) => {
        stopIfCancelled(signal);
        if (inLine >= concurrency + length) throw new Fault('SERVER_BUSY', 'The server is busy.', { retryAfter: BUSY_RETRY_SECONDS });
        inLine++;
        try {
            return await queue.add(job, { signal, throwOnTimeout: true });
        } finally {
            inLine--;
        }
    };
}

export function createTranslations(dependencies: TranslationDependencies): AnswerRequest {
    const { ledger, findCast, translate, limitRequests, limitNames, concurrency, queueLength } = dependencies;
    // Names need no model, so a review never waits behind translations.
    const [namesLine, modelLine] = [createLine(1, queueLength), createLine(concurrency, queueLength)];

    const answerNames: AnswerRequest = async (request, { account, signal }) => {
        await limitNames(account.id);
        const { charsWeekLeft } = await ledger.balance(account);
        if (charsWeekLeft < countSourceChars(request.texts)) throw allowanceEmpty(charsWeekLeft);
        return { translations: [], failed: [], charsUsed: 0, charsWeekLeft, ...(await namesLine(() => findCast(request, signal), signal)) };
    };

    async function translateWithCast(request: TranslateRequest, signal: AbortSignal): Promise<Omit<TranslateResponse, 'charsUsed' | 'charsWeekLeft'>> {
        const cast = request.glossary && (await findCast(request, signal));
        const speakers = request.speakers ?? cast?.speakers;
        const answers = await translate({ ...request, speakers }, signal);
        return {
            translations: request.texts.map((text, index) => answers[index] ?? text),
            failed: request.texts.flatMap((_, index) => (answers[index] === null ? [index] : [])),
            ...(cast && { names: cast.names, speakers }),
        };
    }

    const answerTexts: AnswerRequest = async (request, { account, idempotencyKey = randomUUID(), signal }) => {
        await limitRequests(account.id);
        const hold = await ledger.hold(account, digest(idempotencyKey, request), countSourceChars(request.texts));
        try {
            const answer = await modelLine(() => translateWithCast(request, signal), signal);
            stopIfCancelled(signal);
            const charsUsed = countSourceChars(request.texts) - countSourceChars(answer.failed.map(index => request.texts[index]));
            return { ...answer, charsUsed, charsWeekLeft: await hold.settle(charsUsed) };
        } finally {
            await hold.release();
        }
    };

    return (request, caller) => {
        checkSize(request);
        return request.stage === 'names' ? answerNames(request, caller) : answerTexts(request, caller);
    };
}
