import { getLlama, LlamaLogLevel, type Token } from 'node-llama-cpp';

// node-llama-cpp's addon, as dist/bindings/AddonTypes.d.ts declares it in the pinned version. We drive it ourselves, for two reasons.
// The library's scheduler samples all sequences at once, while llama.cpp reorders its logits without a lock, so words cross between sequences.
// And its loader parses the vocabulary in JavaScript and rehearses the load several times, which takes seconds.

interface Loadable {
    /** False when it fails. */
    init(): Promise<boolean>;
    dispose(): Promise<void>;
}

export interface NativeModel extends Loadable {
    tokenize(text: string, specialTokens: boolean): Uint32Array;
    detokenize(tokens: Uint32Array, specialTokens: boolean): string;
    shouldPrependBosToken(): boolean;
    tokenBos(): Token;
    isEogToken(token: Token): boolean;
}

/** Never more than one call may be in flight. */
export interface NativeContext extends Loadable {
    getMemoryBreakdown(): { cpuRam: number };
    setThreads(threads: number): void;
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

/** The last says whether the value is a whole number (0) or not (1). */
export type Override = [key: string, value: number, type: 0 | 1];

export interface Addon {
    AddonModel: new (path: string, options: { addonExports: Addon; gpuLayers: number; useMmap: boolean; overridesList: Override[] }) => NativeModel;
    /** `contextSize` is shared out among the sequences. */
    AddonContext: new (
        model: NativeModel,
        options: { contextSize: number; batchSize: number; sequences: number; threads: number; flashAttention: 'auto'; swaFullCache: boolean },
    ) => NativeContext;
    AddonSampler: new (model: NativeModel) => NativeSampler;
    AddonGrammar: new (gbnf: string, options: { addonExports: Addon }) => unknown;
    AddonGrammarEvaluationState: new (model: NativeModel, grammar: unknown) => unknown;
}

/** The addon's backend lives as long as this does. */
let llama: Promise<unknown> | undefined;

export async function openAddon(): Promise<Addon> {
    llama ??= getLlama({ gpu: false, build: 'never', skipDownload: true, logLevel: LlamaLogLevel.disabled });
    return ((await llama) as { _bindings: Addon })._bindings;
}
