import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { faultOfRefusal, findNamesOnline, REQUEST_LIMITS, translateOnline, type TranslateRequest, translateRequestSchema } from '..';

function echoServer(more = {}) {
    const requests: TranslateRequest[] = [];
    const send = async (request: TranslateRequest) => {
        requests.push(translateRequestSchema.parse(request));
        return { translations: request.texts, charsUsed: 0, charsWeekLeft: 0, ...more };
    };
    return { requests, send };
}

describe('cutting passages into requests', () => {
    it('returns every passage in its place, through requests within the limits', async () => {
        const passage = fc.tuple(fc.constantFrom('', 'あ', '😀', 'はい。'), fc.constantFrom(1, 40, 900, 25_000)).map(([text, times]) => text.repeat(times));
        await fc.assert(
            fc.asyncProperty(fc.array(passage), async texts => {
                const { requests, send } = echoServer();
                expect(await translateOnline({ texts, src: 'ja', dst: 'zh' }, send)).toEqual(texts);
                for (const request of requests) expect(request.texts.join('').length).toBeLessThanOrEqual(REQUEST_LIMITS.translateChars);
            }),
            { numRuns: 30 },
        );
    });

    it('sends the whole cast, the speakers and the passages before, also where nobody is named', async () => {
        const glossary = ['ミナ', 'サエ'].map(original => ({ original, gender: 'female' as const, spelling: 'keep' as const }));
        const { requests, send } = echoServer();
        await translateOnline({ texts: ['「行くの？」', '「行くよ」'], src: 'ja', dst: 'en', glossary, context: ['朝。'], speakers: ['ミナ', 'サエ'] }, send, {
            requestChars: 6,
        });
        expect(requests[1]).toMatchObject({ glossary, context: ['朝。', '「行くの？」'], speakers: ['サエ'] });
    });

    it("sends a picture's labels without the ones before, however many requests they take", async () => {
        const { requests, send } = echoServer();
        await translateOnline({ texts: ['焼き鳥', '生ビール'], src: 'ja', dst: 'en' }, send, { requestChars: 4 });
        expect(requests).toEqual([
            { texts: ['焼き鳥'], src: 'ja', dst: 'en' },
            { texts: ['生ビール'], src: 'ja', dst: 'en' },
        ]);
    });

    it('never shifts text when the count is wrong', async () => {
        const seen: unknown[] = [];
        const { send } = echoServer({ translations: ['a', 'b', 'c'] });
        await expect(translateOnline({ texts: ['a', 'b'], src: 'ja', dst: 'en' }, send, { onResult: index => seen.push(index) })).rejects.toMatchObject({
            code: 'SERVER_FAILED',
        });
        expect(seen).toEqual([]);
    });

    it('gives null for a failed passage', async () => {
        expect(await translateOnline({ texts: ['a', 'b'], src: 'ja', dst: 'en' }, echoServer({ failed: [0] }).send)).toEqual([null, 'b']);
    });

    it('asks for names over the whole chapter at once', async () => {
        const { requests, send } = echoServer({ translations: [], speakers: ['Nora', ''], names: [] });
        expect(await findNamesOnline({ texts: ['a'.repeat(30_000), 'b'], src: 'en', dst: 'es' }, send)).toEqual({ names: [], speakers: ['Nora', ''] });
        expect(requests).toMatchObject([{ stage: 'names', glossary: [] }]);
    });

    it("words a refusal, also a proxy's", () => {
        expect(faultOfRefusal(402, { code: 'ALLOWANCE_EMPTY', message: 'Empty.', charsWeekLeft: 3 })).toMatchObject({
            code: 'ALLOWANCE_EMPTY',
            details: { charsWeekLeft: 3 },
        });
        expect(faultOfRefusal(502, '<html>').code).toBe('SERVER_FAILED');
    });
});
