import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Token } from 'node-llama-cpp';

import type { NativeContext, NativeSampler } from './addon';
import { BATCH_TOKENS, type LoadedModel } from './loaded-model';

/** One of llama.cpp's sequences. */
export interface Sequence {
    id: number;
    /** What it has evaluated. */
    held: Token[];
}

export interface Feed {
    sequence: Sequence;
    tokens: Token[];
    /** Picks the token that follows. */
    sampler?: NativeSampler;
}

export interface Sequences {
    all: Sequence[];
    /** Leaves the sequence holding as long a start of `tokens` as can be had without evaluating anything. */
    recall(sequence: Sequence, tokens: Token[], prefixLength: number): Promise<void>;
    /** Evaluates the feeds in one batch. Returns the next token of each that has a sampler. */
    evaluate(feeds: Feed[]): Promise<(Token | -1)[]>;
    /** Steps each feed by its one token. */
    step(feeds: Feed[]): Promise<(Token | -1)[]>;
    clear(): void;
}

/** Fewer tokens are evaluated again sooner than they are copied. */
const COPIED_TOKENS = 8;
/** A pass over the weights costs about as much as this many more tokens in a pass. */
const BRIDGED_GAP = 2;

export function sharedLength(a: Token[], b: Token[]): number {
    let length = 0;
    while (length < a.length && a[length] === b[length]) length++;
    return length;
}

export function createSequences({ sequenceCount, contextTokens }: LoadedModel, native: NativeContext): Sequences {
    const all = Array.from({ length: sequenceCount }, (_, id): Sequence => ({ id, held: [] }));

    function rewind(sequence: Sequence, length: number): void {
        native.removeTokenCellsFromSequence(sequence.id, length, -1);
        sequence.held.length = length;
    }

    /** The addon copies only through a file. The source holds just a prefix, so no user's text reaches the disk. */
    async function copy(source: Sequence, target: Sequence): Promise<void> {
        const folder = await mkdtemp(join(tmpdir(), 'facing-prefix-'));
        try {
            const file = join(folder, 'state');
            await native.saveSequenceStateToFile(file, source.id, Uint32Array.from(source.held));
            rewind(target, 0);
            await native.loadSequenceStateFromFile(file, target.id, contextTokens);
            target.held = [...source.held];
        } finally {
            await rm(folder, { recursive: true, force: true });
        }
    }

    async function evaluate(feeds: Feed[]): Promise<(Token | -1)[]> {
        native.initBatch(BATCH_TOKENS);
        const sampled = feeds.flatMap(({ sequence, tokens, sampler }) => {
            const [logits] = native.addToBatch(
                sequence.id,
                sequence.held.length,
                Uint32Array.from(tokens),
                Uint32Array.from(sampler ? [tokens.length - 1] : []),
            );
            sequence.held.push(...tokens);
            return sampler ? [{ logits, sampler }] : [];
        });
        await native.decodeBatch();
        const next: (Token | -1)[] = [];
        for (const { logits, sampler } of sampled) next.push(await native.sampleToken(logits, sampler));
        return next;
    }

    return {
        all,
        evaluate,
        clear: () => all.forEach(sequence => rewind(sequence, 0)),

        async recall(sequence, tokens, prefixLength) {
            rewind(sequence, sharedLength(tokens, sequence.held));
            const source = all.find(({ held }) => held.length === prefixLength && sharedLength(tokens, held) === prefixLength);
            if (source && prefixLength - sequence.held.length >= COPIED_TOKENS) await copy(source, sequence);
        },

        async step(feeds) {
            // llama.cpp takes only neighbouring sequences in one pass, so a short gap is bridged with tokens that are then dropped.
            const bridges = feeds
                .flatMap(({ sequence, tokens }, at) => {
                    const gap = at === 0 ? [] : all.slice(feeds[at - 1].sequence.id + 1, sequence.id);
                    return gap.length <= BRIDGED_GAP ? gap.map(idle => ({ sequence: idle, tokens })) : [];
                })
                .filter(({ sequence }) => sequence.held.length < contextTokens);
            const next = await evaluate([...feeds, ...bridges].sort((a, b) => a.sequence.id - b.sequence.id));
            for (const { sequence } of bridges) rewind(sequence, sequence.held.length - 1);
            return next;
        },
    };
}
