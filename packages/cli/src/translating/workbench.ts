import { LANGUAGE_CODES, type LanguageCode } from '@facing/contract';
import type { DocumentHost } from '@facing/documents';
import type { PageContent } from '@facing/engine/page';
import type { Picture } from '@facing/engine/ports';
import { createNodeDocumentHost } from '@facing/node-host/documents';
import { type NodeEngine, openNodeEngine } from '@facing/node-host/engine';
import { createNodeImaging } from '@facing/node-host/imaging';

import { showDownload } from '../progress';
import type { TranslateSettings } from './options';

/** The engine and the file readers. Models are fetched and loaded at their first use. */
export interface Workbench extends Pick<NodeEngine, 'engine' | 'turns'> {
    host: DocumentHost;
    recognize(picture: Picture, language: LanguageCode | null): Promise<PageContent>;
    loadTranslator(): Promise<void>;
    /** Runs a job whose time does not count, such as loading a model. */
    offTheClock<Result>(job: () => Promise<Result>): Promise<Result>;
    /** The time since the last lap. */
    lap(): number;
}

export async function openWorkbench({ models, threads, from }: TranslateSettings): Promise<Workbench> {
    const { engine, packs, turns } = await openNodeEngine({ models, threads });
    const host = createNodeDocumentHost(createNodeImaging({ threads }));
    let lapStart = performance.now();
    let vision: Promise<void> | undefined;
    let translator: Promise<void> | undefined;

    async function offTheClock<Result>(job: () => Promise<Result>): Promise<Result> {
        const start = performance.now();
        return job().finally(() => (lapStart = Math.min(performance.now(), lapStart + performance.now() - start)));
    }

    async function loadVision(): Promise<void> {
        for (const code of from ? [from] : LANGUAGE_CODES) await packs.downloadVision(code, { onProgress: showDownload('the recognizer') });
        await engine.warmUp('recognize');
    }

    async function loadTranslator(): Promise<void> {
        await packs.downloadTranslator({ onProgress: showDownload('the translator') });
        await engine.warmUp('translate');
    }

    return {
        engine,
        turns,
        host,
        offTheClock,
        loadTranslator: () => (translator ??= turns.alone(() => offTheClock(loadTranslator))),
        async recognize(picture, language) {
            await (vision ??= offTheClock(loadVision));
            return engine.recognize(picture, { language });
        },
        lap() {
            const [start, now] = [lapStart, performance.now()];
            lapStart = now;
            return Math.round(now - start);
        },
    };
}
