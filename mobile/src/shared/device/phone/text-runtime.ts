import { Platform } from 'react-native';
import { Fault } from '@facing/contract';
import type { TextRuntime } from '@facing/engine/ports';

import { completeInTurn } from '../complete-in-turn';

const ALL_LAYERS = 99;

export const phoneTextRuntime: TextRuntime = {
    async load(location, { contextTokens, overrides }) {
        if (overrides && Object.keys(overrides).length > 0)
            throw new Fault('PACK_DAMAGED', "This translator's metadata needs corrections that a phone cannot apply.");
        const { initLlama }: typeof import('llama.rn') = require('llama.rn');
        const context = await initLlama({
            model: location,
            n_ctx: contextTokens,
            n_parallel: 1,
            // llama.rn falls back to the processor where Metal is missing. Android's GPU back ends are not built.
            n_gpu_layers: Platform.OS === 'ios' ? ALL_LAYERS : 0,
            ctx_shift: false,
            swa_full: true,
        }).catch(() => {
            throw new Fault('PACK_DAMAGED', 'The translator could not be loaded.');
        });
        return {
            complete: completeInTurn(async (request, onPiece, signal) => {
                signal.addEventListener('abort', () => void context.stopCompletion());
                const { text, stopping_word, stopped_eos } = await context.completion(request, ({ token }) => onPiece(token));
                // A failed decode, as when iOS takes the GPU from an app in the background, ends the answer with no flag at all.
                return { text, truncated: !stopped_eos && !stopping_word };
            }),
            release: () => context.release(),
        };
    },
};
