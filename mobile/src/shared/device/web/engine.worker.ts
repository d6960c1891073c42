import { createLocalEngine, type LocalEngine } from '@facing/engine';

import { createDevicePacks, type DevicePacks } from '../device-packs';
import { PACKS_FOLDER } from '../folders';
import { releasedWhenIdle } from '../released-when-idle';
import { connect } from './rpc';
import { createWebTextRuntime } from './text-runtime';
import { createWebVisionRuntime } from './vision-runtime';
import { createWorkerFileStore } from './worker-file-store';
import type { EngineWorker, Recognizing } from './workers';

const GIB = 2 ** 30;

let packs: DevicePacks;
let engine: LocalEngine;

connect(self as never, {
    async start(desk, { mirror, threads }) {
        const files = createWorkerFileStore(PACKS_FOLDER);
        const { deviceMemory } = navigator as { deviceMemory?: number };
        packs = createDevicePacks({
            files,
            mirror,
            memoryBytes: deviceMemory && deviceMemory * GIB,
            fetch: (url, init) => fetch(url, { ...init, cache: 'no-store' }),
        });
        engine = releasedWhenIdle(createLocalEngine({ files, packs, vision: createWebVisionRuntime(threads), text: createWebTextRuntime(threads) }));
        connect(desk, { recognize: engine.recognize } satisfies Recognizing);
    },
    translate: (texts, src, dst, options) => engine.translate(texts, src, dst, options),
    detect: text => engine.detect(text),
    warmUp: stage => engine.warmUp(stage),
    release: () => engine.release(),
    listPacks: () => packs.list(),
    downloadPack: (code, options) => packs.download(code, options),
    removePack: code => packs.remove(code),
} satisfies EngineWorker);
