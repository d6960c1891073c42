import { File, Paths } from 'expo-file-system';
import type { VisionRuntime } from '@facing/engine/ports';

import { draftOf } from '../folders';
import { openOnnxSession } from '../onnx-session';
import { plainPath } from './file-store';

/** Phones have about four fast cores, and their slow ones would hold the rest back. */
const THREADS = 4;

export const phoneVisionRuntime: VisionRuntime = {
    threads: THREADS,
    async open(model, { sideBySide = false } = {}) {
        // Each run has a native thread of its own.
        const threads = sideBySide ? 1 : THREADS;
        // The package installs its native bindings as it is imported, so that waits until a page is read.
        const onnx = require('onnxruntime-react-native');
        if (typeof model === 'string') return openOnnxSession(onnx, model, threads);
        // Given bytes, the runtime drops the session's options.
        const spooled = new File(Paths.cache, draftOf('graph'));
        spooled.create();
        try {
            spooled.write(model);
            return await openOnnxSession(onnx, plainPath(spooled.uri), threads);
        } finally {
            spooled.delete();
        }
    },
};
