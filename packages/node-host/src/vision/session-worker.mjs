// Plain JavaScript, because a worker thread does not inherit the TypeScript loader.
import { parentPort, workerData } from 'node:worker_threads';

import { InferenceSession, Tensor } from 'onnxruntime-node';

const session = await InferenceSession.create(workerData.model, workerData.settings);
const mapValues = (record, change) => Object.fromEntries(Object.entries(record).map(([name, value]) => [name, change(value)]));

async function run({ feeds, outputs = session.outputNames }) {
    const inputs = mapValues(feeds, ({ type, data, dims }) => new Tensor(type, data, dims));
    return mapValues(await session.run(inputs, outputs), ({ type, data, dims }) => ({ type, data, dims }));
}

parentPort.on('message', async request => {
    if (request === null) {
        await session.release();
        return parentPort.close();
    }
    parentPort.postMessage(await run(request).catch(error => new Error(error.message)));
});
parentPort.postMessage({ inputNames: session.inputNames, outputNames: session.outputNames });
