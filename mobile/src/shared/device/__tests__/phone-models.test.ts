import { File, Paths } from 'expo-file-system';
import type { LocalEngine } from '@facing/engine';
import type { Completion, CompletionItem } from '@facing/engine/ports';

import { phoneTextRuntime } from '../phone/text-runtime';
import { phoneVisionRuntime } from '../phone/vision-runtime';
import { IDLE_MS, releasedWhenIdle } from '../released-when-idle';

const mockLlama = { initLlama: jest.fn() };
const mockOnnx = {
    InferenceSession: { create: jest.fn() },
    Tensor: jest.fn((type, data, dims) => ({ type, data, dims })),
};
jest.mock('llama.rn', () => mockLlama);
jest.mock('onnxruntime-react-native', () => mockOnnx);

/** Streams its answer a letter at a time and, like llama.rn, returns what it has when it is stopped. */
function llamaContext(answer: string, ending: object) {
    let stopped = false;
    return {
        stopCompletion: async () => void (stopped = true),
        completion: jest.fn(async (_request, onToken) => {
            stopped = false;
            let text = '';
            for (const token of answer) {
                if (stopped) return { text, interrupted: true };
                text += token;
                onToken({ token });
            }
            return { text, ...ending };
        }),
    };
}

async function complete(context: object, item: Partial<CompletionItem>, signal?: AbortSignal) {
    mockLlama.initLlama.mockResolvedValue(context);
    const model = await phoneTextRuntime.load('/model.gguf', { contextTokens: 512 });
    const results: Completion[] = [];
    await model.complete({ prefix: 'A', items: [{ prompt: 'B', maxTokens: 9, ...item }], stop: ['<end>'] }, (_, result) => results.push(result), signal);
    return results;
}

describe('the translator', () => {
    it('decodes greedily up to the stop string', async () => {
        const context = llamaContext('Hello', { stopping_word: '<end>' });
        expect(await complete(context, {})).toEqual([{ text: 'Hello', truncated: false }]);
        expect(context.completion.mock.calls[0][0]).toEqual({ prompt: 'AB', stop: ['<end>'], temperature: 0, top_k: 1, n_predict: 9 });
    });

    it.each([{ stopped_limit: true }, { context_full: true }, {}])('reports an answer that ends with %j as cut short', async ending => {
        expect(await complete(llamaContext('Hel', ending), {})).toEqual([{ text: 'Hel', truncated: true }]);
    });

    it('gives up on a hopeless answer', async () => {
        expect(await complete(llamaContext('hahahaha', {}), { isHopeless: text => text.length > 3 })).toEqual([{ text: 'haha', truncated: true }]);
    });

    it('gives no half answer when it is cancelled', async () => {
        const controller = new AbortController();
        const isHopeless = () => Boolean(controller.abort());
        await expect(complete(llamaContext('Hello', {}), { isHopeless }, controller.signal)).rejects.toMatchObject({ code: 'CANCELLED' });
    });

    it('reports a file that does not load as damaged', async () => {
        mockLlama.initLlama.mockRejectedValue(new Error('Failed to load model'));
        await expect(phoneTextRuntime.load('/model.gguf', { contextTokens: 512 })).rejects.toMatchObject({ code: 'PACK_DAMAGED' });
    });
});

it('opens a graph by path, and feeds it from the start of a buffer', async () => {
    const run = jest.fn(async feeds => ({ out: feeds.x }));
    mockOnnx.InferenceSession.create.mockImplementation(async (path, options) => {
        expect([...(await new File(`file://${path}`).bytes())]).toEqual([7, 8]);
        expect(options).toMatchObject({ intraOpNumThreads: 1 });
        return { inputNames: ['x'], outputNames: ['out'], run };
    });
    const session = await phoneVisionRuntime.open(Uint8Array.of(7, 8), { sideBySide: true });
    const { out } = await session.run({ x: { type: 'uint8', data: Uint8Array.of(1, 2, 3).subarray(1), dims: [2] } });
    expect([out.data.byteOffset, ...out.data]).toEqual([0, 2, 3]);
    expect(Paths.cache.list()).toEqual([]);
});

it('releases the models only after a spell with no work', async () => {
    jest.useFakeTimers();
    let finish = () => {};
    const release = jest.fn();
    const engine = releasedWhenIdle({
        release,
        warmUp: async () => {},
        translate: () => new Promise(done => (finish = () => done([]))),
    } as never as LocalEngine);
    await engine.warmUp('translate');
    const translating = engine.translate([], 'ja', 'en');
    jest.advanceTimersByTime(2 * IDLE_MS);
    expect(release).not.toHaveBeenCalled();
    finish();
    await translating;
    jest.advanceTimersByTime(IDLE_MS);
    expect(release).toHaveBeenCalledTimes(1);
    jest.useRealTimers();
});
