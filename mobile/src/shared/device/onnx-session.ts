import type { Tensor, VisionSession } from '@facing/engine/ports';

/** The API that ONNX Runtime's browser and phone packages share. */
type Onnx = Pick<typeof import('onnxruntime-react-native'), 'InferenceSession' | 'Tensor'>;

function mapValues<From, To>(record: Readonly<Record<string, From>>, convert: (value: From) => To): Record<string, To> {
    return Object.fromEntries(Object.entries(record).map(([name, value]) => [name, convert(value)]));
}

/** The phone's runtime ignores `byteOffset`, and would silently read the wrong numbers. */
const fromOffsetZero = (data: Tensor['data']): Tensor['data'] => (data.byteOffset === 0 ? data : data.slice());

export async function openOnnxSession(onnx: Onnx, model: string | Uint8Array, threads: number): Promise<VisionSession> {
    const options = { executionProviders: ['cpu'], intraOpNumThreads: threads, graphOptimizationLevel: 'all' } as const;
    // The overloads do not take a union.
    const session = await onnx.InferenceSession.create(model as string, options);
    return {
        inputNames: session.inputNames,
        outputNames: session.outputNames,
        async run(feeds, outputs = session.outputNames) {
            const inputs = mapValues(feeds, ({ type, data, dims }) => new onnx.Tensor(type, fromOffsetZero(data), dims));
            return mapValues(await session.run(inputs, outputs), ({ type, data, dims }) => ({ type, data, dims }) as Tensor);
        },
        release: () => session.release(),
    };
}
