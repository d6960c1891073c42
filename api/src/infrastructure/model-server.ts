import { Fault, stopIfCancelled } from '@facing/contract';
import type { CompletionItem, TextModel } from '@facing/engine/ports';
import PQueue from 'p-queue';
import { z } from 'zod';

import type { Settings } from '../settings';

/** Of one request. The server batches them with those of the others. */
const PARALLEL_ITEMS = 4;
const BUSY_STATUSES = [429, 503];
const TOP_K = 20;

const modelsSchema = z.object({ data: z.array(z.object({ id: z.string() })).min(1) });
const completionSchema = z.object({ choices: z.array(z.object({ text: z.string(), finish_reason: z.string().nullable() })).min(1) });

/** The operator's llama-server or vLLM. It is given finished prompts, since chat templates are misdetected for our models. */
export function connectModelServer(url: string, { modelServerKind, modelServerKey }: Pick<Settings, 'modelServerKind' | 'modelServerKey'>): TextModel {
    const base = url.replace(/(\/v1)?\/?$/, '/v1');
    const headers = { 'content-type': 'application/json', ...(modelServerKey && { authorization: `Bearer ${modelServerKey}` }) };
    const constraintOf = ({ grammar }: CompletionItem): object => (grammar && modelServerKind === 'vllm' ? { structured_outputs: { grammar } } : { grammar });
    let model: string | undefined;

    // The server's own messages may quote the prompt, so they are never passed on.
    async function ask(path: string, body: object | undefined, signal: AbortSignal): Promise<{ status: number; json: unknown }> {
        const response = await fetch(base + path, { method: body ? 'POST' : 'GET', headers, body: JSON.stringify(body), signal }).catch(() => null);
        const json = await response?.json().catch(() => null);
        stopIfCancelled(signal);
        if (!response || BUSY_STATUSES.includes(response.status)) throw new Fault('SERVER_BUSY', 'The model server is not available.');
        return { status: response.status, json };
    }

    function read<Value>(schema: z.ZodType<Value>, { status, json }: { status: number; json: unknown }): Value {
        const value = schema.safeParse(json).data;
        if (!value) throw new Fault('SERVER_FAILED', `The model server gave no usable answer (status ${status}).`);
        return value;
    }

    return {
        async complete({ prefix, items, stop, temperature = 0 }, onResult, cancel) {
            const ended = new AbortController();
            const signal = AbortSignal.any(cancel ? [cancel, ended.signal] : [ended.signal]);
            model ??= read(modelsSchema, await ask('/models', undefined, signal)).data[0].id;
            const completeItem = async (item: CompletionItem, index: number): Promise<void> => {
                const body = { model, prompt: prefix + item.prompt, max_tokens: item.maxTokens, stop, temperature, top_k: TOP_K, ...constraintOf(item) };
                const answer = await ask('/completions', body, signal);
                // A prompt too long for the server's context fails its own passage, not the request.
                if (answer.status === 400) return onResult(index, { text: '', truncated: true });
                const [choice] = read(completionSchema, answer).choices;
                onResult(index, { text: choice.text, truncated: choice.finish_reason !== 'stop' });
            };
            await new PQueue({ concurrency: PARALLEL_ITEMS }).addAll(items.map((item, index) => () => completeItem(item, index))).finally(() => ended.abort());
        },
        release: async () => undefined,
    };
}
