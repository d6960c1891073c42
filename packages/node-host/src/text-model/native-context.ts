import type { LlamaContext, LlamaGrammarEvaluationState, Token } from 'node-llama-cpp';

/**
 * The addon behind a LlamaContext, as dist/bindings/AddonTypes.d.ts declares it in the pinned version.
 *
 * node-llama-cpp's own scheduler samples all sequences at once on libuv's threads. llama.cpp reorders its logits on first access, without a lock,
 * so words then cross between sequences. It has no setting for that, so the decoder drives the addon itself and never has two calls in flight.
 */
export interface NativeContext {
    initBatch(size: number): void;
    /** Returns, for each of `logitIndexes`, where its logits are in the batch. */
    addToBatch(sequence: number, position: number, tokens: Uint32Array, logitIndexes: Uint32Array): Uint32Array;
    decodeBatch(): Promise<void>;
    sampleToken(batchIndex: number, sampler: NativeSampler): Promise<Token | -1>;
    removeTokenCellsFromSequence(sequence: number, start: number, end: number): boolean;
    saveSequenceStateToFile(path: string, sequence: number, tokens: Uint32Array): Promise<number>;
    loadSequenceStateFromFile(path: string, sequence: number, maxTokens: number): Promise<Uint32Array>;
}

export interface NativeSampler {
    /** What is left out is switched off; without a temperature it is greedy. */
    applyConfig(config: { temperature?: number; topK?: number; topP?: number; seed?: number; grammarEvaluationState?: unknown }): void;
    dispose(): void;
}

interface Internals {
    _ctx: NativeContext;
    _model: { _model: unknown };
    _llama: { _bindings: { AddonSampler: new (model: unknown) => NativeSampler } };
}

export function nativeContext(context: LlamaContext): NativeContext {
    return (context as unknown as Internals)._ctx;
}

export function nativeSampler(context: LlamaContext): NativeSampler {
    const { _llama, _model } = context as unknown as Internals;
    return new _llama._bindings.AddonSampler(_model._model);
}

export function nativeGrammarState(state: LlamaGrammarEvaluationState): unknown {
    return (state as unknown as { _state: unknown })._state;
}
