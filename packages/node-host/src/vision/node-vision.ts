import type { Tensor, VisionRuntime, VisionSession } from '@facing/engine/ports';
import * as ort from 'onnxruntime-node';

const ERRORS_ONLY = 3;

function adapt(session: ort.InferenceSession): VisionSession {
    return {
        inputNames: session.inputNames,
        outputNames: session.outputNames,
        async run(feeds, outputs = session.outputNames) {
            const inputs = Object.entries(feeds).map(([name, { type, data, dims }]) => [name, new ort.Tensor(type, data, dims)]);
            return (await session.run(Object.fromEntries(inputs), outputs)) as Record<string, Tensor>;
        },
        release: () => session.release(),
    };
}

export function createNodeVision({ threads }: { threads: number }): VisionRuntime {
    return {
        threads,
        async open(model, options) {
            const settings = { intraOpNumThreads: options?.threads ?? threads, logSeverityLevel: ERRORS_ONLY } as const;
            return adapt(await (typeof model === 'string' ? ort.InferenceSession.create(model, settings) : ort.InferenceSession.create(model, settings)));
        },
    };
}
