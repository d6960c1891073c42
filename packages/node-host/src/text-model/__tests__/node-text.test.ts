import { join } from 'node:path';

import { packFile } from '@facing/engine/packs';
import { createTranslator } from '@facing/engine/translation';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { TEST_MANIFEST, testModelsFolder } from '../../test-models';
import { createThreadPool } from '../../threads';
import { createNodeText } from '..';

const [entry] = TEST_MANIFEST.translators;
const COPY = 'Say: red\nEcho: red\nSay: big old house\nEcho: big old house\nSay: seven fish\nEcho: seven fish\nSay:';
const PHRASES = [
    'apple',
    'green river stone',
    'blue sky',
    'a small black dog runs',
    'winter',
    'open the door',
    'tea and milk',
    'night train',
    'two cats',
    'warm bread',
    'moon',
];

let path, model;

async function complete(items, settings, signal, by = model) {
    const answers = [];
    await by.complete({ prefix: COPY, items, stop: ['\n'], ...settings }, (index, answer) => (answers[index] = answer), signal);
    return answers;
}

const echo = (phrase, more) => ({ prompt: ` ${phrase}\nEcho:`, maxTokens: 12, ...more });
const textsOf = answers => answers.map(({ text }) => text.trim());

beforeAll(async () => {
    path = join(await testModelsFolder(), packFile(entry).path);
    model = await createNodeText({ threads: 1, sequences: 4 }).load(path, entry);
});

afterAll(() => model.release());

describe('llama.cpp on Node', () => {
    it('never mixes up items that are decoded side by side, across batches too', async () => {
        const batches = [PHRASES, PHRASES.toReversed()];
        const answers = await Promise.all(batches.map(phrases => complete(phrases.map(phrase => echo(phrase)))));
        expect(answers.map(textsOf)).toEqual(batches);
    });

    it('shares a long batch between two contexts, within the threads, beside one that is cancelled', async () => {
        const pool = createThreadPool(2);
        const steps = [];
        let atWork = 0;
        const { together } = pool.cores;
        pool.cores.together = (job, threads) =>
            together(() => {
                steps.push({ threads, atWork: (atWork += threads) });
                return job().finally(() => (atWork -= threads));
            }, threads);
        const wide = await createNodeText({ threads: 2, sequences: 32, pool }).load(path, entry);
        const phrases = [...PHRASES, ...PHRASES.toReversed()];
        const cancel = new AbortController();
        const [answers, cancelled] = await Promise.allSettled([
            complete(
                phrases.map(phrase => echo(phrase)),
                {},
                undefined,
                wide,
            ),
            complete([echo('winter', { isHopeless: () => cancel.abort() })], { stop: [] }, cancel.signal, wide),
        ]);
        expect([textsOf(answers.value), cancelled.reason.code]).toEqual([phrases, 'CANCELLED']);
        expect(steps).toContainEqual({ threads: 1, atWork: 2 });

        steps.length = 0;
        expect(textsOf(await complete([echo('moon')], {}, undefined, wide).finally(() => wide.release()))).toEqual(['moon']);
        expect(steps.at(-1)).toEqual({ threads: 2, atWork: 2 });
    });

    it('takes a file that is no model for a damaged pack', async () => {
        await expect(createNodeText({ threads: 1 }).load(import.meta.filename, entry)).rejects.toMatchObject({ code: 'PACK_DAMAGED' });
    });

    it('applies a grammar, a limit and an early stop to their own items alone', async () => {
        const long = 'a small black dog runs';
        const items = [
            echo('apple', { grammar: 'root ::= " " [0-9]{3}' }),
            echo(long, { maxTokens: 2 }),
            echo(long, { isHopeless: text => text.includes('black') }),
        ];
        expect(await complete([...items, echo('word '.repeat(2000))])).toEqual([
            { text: expect.stringMatching(/^ \d{3}$/), truncated: false },
            { text: ' a small', truncated: true },
            { text: ' a small black', truncated: true },
            { text: '', truncated: true },
        ]);
        expect(textsOf(await complete([echo('apple')]))).toEqual(['apple']);
    });

    it('cancels or fails one batch and finishes the other', async () => {
        const cancel = new AbortController();
        const cancelled = complete([echo('winter', { isHopeless: () => cancel.abort() })], { stop: [] }, cancel.signal);
        const outcomes = await Promise.allSettled([cancelled, complete([echo('moon', { grammar: 'root ::= (' })]), complete([echo('blue sky')])]);
        expect(outcomes).toMatchObject([{ reason: { code: 'CANCELLED' } }, { status: 'rejected' }, { value: [{ text: ' blue sky' }] }]);
    });

    it('samples differently each time', async () => {
        const answers = await complete(Array(4).fill({ prompt: 'Yesterday', maxTokens: 8 }), { prefix: '', temperature: 1.5 });
        expect(new Set(textsOf(answers)).size).toBeGreaterThan(1);
    });

    it('overrides the end token', async () => {
        // Gemma's 107 is the line break.
        const corrected = await createNodeText({ threads: 1, sequences: 1 }).load(path, { ...entry, overrides: { 'tokenizer.ggml.eos_token_id': 107 } });
        const answers = await complete([echo('moon')], { stop: [] }, undefined, corrected).finally(() => corrected.release());
        expect(answers).toEqual([{ text: ' moon', truncated: false }]);
    });

    it('translates capitals as it does sentence case, and keeps prices', async () => {
        const { translate } = createTranslator(model, entry);
        const [quiet] = await translate(['Wo ist mein Buch?'], 'de', 'en');
        expect(quiet).toMatch(/book/i);
        expect(await translate(['WO IST MEIN BUCH?', 'Kaffee 3,20 €', '4,50 €'], 'de', 'en')).toEqual([
            expect.stringMatching(/book/i),
            expect.stringMatching(/3[.,]20/),
            '4,50 €',
        ]);
    });
});
