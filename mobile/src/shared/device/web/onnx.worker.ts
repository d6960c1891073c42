import type { VisionSession } from '@facing/engine/ports';
import loaderUrl from 'onnxruntime-web/ort-wasm-simd-threaded.mjs?url';
import wasmUrl from 'onnxruntime-web/ort-wasm-simd-threaded.wasm?url';
import * as onnx from 'onnxruntime-web/wasm';

import { openOnnxSession } from '../onnx-session';
import { appAssetUrl, readAppAsset } from './app-assets';
import { connect } from './rpc';
import type { OnnxWorker } from './workers';

// This script runs from a blob, which has no address for paths to start from.
const absolute = (path: string): string => location.origin + path;

let session: VisionSession;

connect(self as never, {
    async open(model, threads) {
        onnx.env.wasm.numThreads = threads;
        onnx.env.wasm.wasmPaths = { mjs: await appAssetUrl(absolute(loaderUrl)) };
        onnx.env.wasm.wasmBinary = await (await readAppAsset(absolute(wasmUrl))).arrayBuffer();
        session = await openOnnxSession(onnx, model, threads);
        return { inputNames: session.inputNames, outputNames: session.outputNames };
    },
    run: (feeds, outputs) => session.run(feeds, outputs),
} satisfies OnnxWorker);
