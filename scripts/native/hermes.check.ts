import type { Completion, Tensor, VisionSession } from '@facing/engine/ports';
import { openNodePacks } from '@facing/node-host/engine';
import { nodeFonts } from '@facing/node-host/fonts';
import { testModelsFolder } from '@facing/node-host/test-models';
import { createNodeText } from '@facing/node-host/text-model';
import { createNodeVision } from '@facing/node-host/vision';
import { describe, expect, it } from 'vitest';

import { EMPTY_GRAPH, HERMES, type Outcome, runOnHermes } from './hermes/run-on-hermes';
import { sampleBooks, samplePage } from './hermes/samples';
import { freeze, recording, type Tape } from './hermes/tape';
import { type Inputs, type Models, workloads } from './hermes/workloads';

const THREADS = { threads: 2 };

/** The two engines' `Math` differs in the last bits. */
const rounded = (value: unknown): unknown =>
    JSON.parse(JSON.stringify(value ?? null, (_, field) => (typeof field === 'number' ? Number(field.toFixed(3)) : field)));

async function runOnBoth(): Promise<{ onNode: Map<string, unknown>; onHermes: Outcome[] }> {
    const { files, packs } = await openNodePacks({ models: await testModelsFolder() });
    const { detectorPath, recognizers } = (await packs.vision())!;
    const translator = (await packs.translator())!;
    const [detector, reader, dictionary] = await Promise.all([detectorPath, recognizers[0].modelPath, recognizers[0].dictionaryPath].map(files.read));
    const fonts = { NunitoSans_400Regular: await nodeFonts.read('NunitoSans_400Regular'), NunitoSans_700Bold: await nodeFonts.read('NunitoSans_700Bold') };
    const inputs: Inputs = { books: await sampleBooks(), page: await samplePage(), packFiles: { detector, reader, dictionary }, translator, fonts };

    const tape: Tape = {};
    const sessions: VisionSession[] = [];
    const textModel = await createNodeText(THREADS).load(files.locate(translator.path), translator);
    const models: Models = {
        async vision(sideBySide, model) {
            const session = await createNodeVision(THREADS).open(model, { sideBySide });
            sessions.push(session);
            return recording(tape, (feeds: Record<string, Tensor>) => session.run(feeds));
        },
        complete: recording(
            tape,
            ({ prompt, maxTokens, ...batch }) =>
                new Promise<Completion>((resolve, reject) => {
                    textModel.complete({ ...batch, prefix: '', items: [{ prompt, maxTokens }] }, (_, completion) => resolve(completion)).catch(reject);
                }),
        ),
    };
    const onNode = new Map<string, unknown>();
    for (const [name, work] of Object.entries(workloads(inputs, models))) onNode.set(name, await work());
    await Promise.all([textModel, ...sessions].map(model => model.release()));

    const constants = { FROZEN_INPUTS: freeze({ ...inputs, packFiles: { detector: EMPTY_GRAPH, reader: EMPTY_GRAPH, dictionary } }), TAPE: tape };
    return { onNode, onHermes: await runOnHermes({ entry: new URL('hermes/main.ts', import.meta.url), constants, outcomes: onNode.size }) };
}

describe.runIf(HERMES)('on Hermes', async () => {
    if (!HERMES) return void it('has no build for this machine');
    const { onNode, onHermes } = await runOnBoth();

    it('the sample page has both its balloons', () => {
        expect(onNode.get('recognizes a page')).toMatchObject({ blocks: [{ sourceText: '今日は朝から雨が降るよ' }, { sourceText: '傘を持って行きなさい' }] });
    });

    it.each([...onNode.keys()])('the app %s as on Node', name => {
        const outcome = onHermes.find(each => each.name === name || each.name === 'main');
        expect(outcome?.error).toBeUndefined();
        expect(rounded(outcome?.result)).toEqual(rounded(onNode.get(name)));
    });
});
