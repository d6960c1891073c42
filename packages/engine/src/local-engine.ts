import { isFault, unlessCancelled } from '@facing/contract';

import { detectLanguage, loadDetector } from './detection';
import type { LocalEngine } from './local-engine.types';
import { type InstalledTranslator, packMissing, type PackStore } from './packs';
import type { FileStore, TextModel, TextRuntime, VisionRuntime } from './ports';
import { createQueue } from './queue';
import { createRecognizer } from './recognition';
import { createTranslator } from './translation';

export interface LocalEngineHost {
    files: FileStore;
    packs: Pick<PackStore, 'vision' | 'translator' | 'verify'>;
    vision: VisionRuntime;
    text: TextRuntime;
}

export function createLocalEngine({ files, packs, vision, text }: LocalEngineHost): LocalEngine {
    const recognizer = createRecognizer({ vision, files, installed: () => packs.vision() });
    // Loading, starting a batch and releasing take turns.
    const inTurn = createQueue();
    let loaded: TextModel | null = null;

    /** After a model fails to load, the shelf finds the damaged file and offers its pack for download again. */
    async function noticeDamage(error: unknown): Promise<never> {
        if (isFault(error, 'PACK_DAMAGED')) await packs.verify();
        throw error;
    }

    async function load(entry: InstalledTranslator): Promise<TextModel> {
        const { contextTokens, overrides } = entry;
        return (loaded ??= await text.load(files.locate(entry.path), { contextTokens, overrides }).catch(noticeDamage));
    }

    const releaseModel = (): Promise<void> =>
        inTurn(async () => {
            const model = loaded;
            loaded = null;
            await model?.release();
        });

    /** Loads only when some text really needs it. */
    function onDemand(entry: InstalledTranslator): TextModel {
        return {
            sideBySide: true,
            release: releaseModel,
            async complete(batch, onResult, signal) {
                await unlessCancelled(
                    inTurn(() => load(entry)),
                    signal,
                );
                const { done } = await inTurn(async () => {
                    const model = await load(entry);
                    const done = model.complete(batch, onResult, signal);
                    if (!model.sideBySide) await done;
                    return { done };
                });
                return done;
            },
        };
    }

    return {
        recognize: (picture, options) => recognizer.recognize(picture, options).catch(noticeDamage),
        detect: detectLanguage,

        async translate(texts, src, dst, options) {
            const entry = await packs.translator();
            if (!entry) throw packMissing(src);
            return createTranslator(onDemand(entry), entry).translate(texts, src, dst, options);
        },

        async warmUp(stage) {
            if (stage === 'recognize') return (await packs.vision()) ? recognizer.warmUp().catch(noticeDamage) : undefined;
            const entry = await packs.translator();
            if (entry) await Promise.all([inTurn(() => load(entry)), loadDetector()]);
        },

        async release() {
            await Promise.all([recognizer.release(), releaseModel()]);
        },
    };
}
