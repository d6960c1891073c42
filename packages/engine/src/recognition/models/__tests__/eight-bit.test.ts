import fc from 'fast-check';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import Pbf from 'pbf';
import { expect, it } from 'vitest';

import { inEightBits } from '../eight-bit';
import { changeModel } from '../onnx-graph';

const ENDS = { inputs: { x: 'float32' }, outputs: { y: 'float32' } };
const [CHANNELS, CLASSES, ROWS, COLUMNS] = [96, 1001, 2, 4];

function emptyModel(operatorSet) {
    const model = new Pbf();
    model.writeVarintField(1, 8);
    model.writeMessage(8, () => model.writeVarintField(2, operatorSet), null);
    const writeEnds = () => [11, 12].forEach(end => model.writeMessage(end, () => model.writeStringField(1, 'x'), null));
    model.writeMessage(7, writeEnds, null);
    return model.finish();
}

/** Exporters differ in where they put a bias, and in how they name weights. */
const layer = fc.record({
    bias: fc.constantFrom('none', 'input', 'added', 'by column'),
    isRenamed: fc.boolean(),
    shape: fc.constantFrom('pointwise', 'pointwise', 'strided', 'padded', 'grouped'),
    then: fc.constantFrom('nothing', 'activation', 'residual', 'pooling'),
});

function modelOf({ operatorSet, layers, endsInClasses }, noise) {
    const [nodes, constants] = [[], { slope: { type: 'float32', dims: [], values: [0.7] } }];
    const step = (op, inputs, attributes) => nodes[nodes.push({ op, inputs, outputs: [`value${nodes.length}`], attributes }) - 1].outputs[0];
    const weights = (dims, size) => {
        const name = `weights${Object.keys(constants).length}`;
        constants[name] = { type: 'float32', dims, values: noise(dims).map(value => value * size) };
        return name;
    };
    let x = 'x';
    for (const { bias, isRenamed, shape, then } of layers) {
        const matrix = weights([CHANNELS, shape === 'grouped' ? CHANNELS / 2 : CHANNELS, 1, 1], 0.15);
        const attributes = { strided: { strides: [2, 1] }, padded: { pads: [1, 0, 0, 0] }, grouped: { group: 2 } }[shape];
        let y = step('Conv', [x, isRenamed ? step('Identity', [matrix]) : matrix, ...(bias === 'input' ? [weights([CHANNELS], 1)] : [])], attributes);
        if (bias === 'added') y = step('Add', [y, weights([1, CHANNELS, 1, 1], 1)]);
        if (bias === 'by column') y = step('Add', [y, weights([COLUMNS], 1)]);
        if (then === 'activation') y = step('Mul', [y, step('Erf', [step('Mul', [y, 'slope'])])]);
        if (then === 'residual' && shape === 'pointwise') y = step('Add', [x, y]);
        x = then === 'pooling' ? step('Add', [y, step('GlobalAveragePool', [y])]) : y;
    }
    if (endsInClasses) x = step('MatMul', [step('Transpose', [x], { perm: [0, 2, 3, 1] }), weights([CHANNELS, CLASSES], 0.15)]);
    nodes.push({ op: 'Identity', inputs: [x], outputs: ['y'] });
    return changeModel(emptyModel(operatorSet), () => ({ ...ENDS, nodes, constants }));
}

async function run(model, values) {
    const session = await InferenceSession.create(model, { intraOpNumThreads: 1, logSeverityLevel: 3 });
    const { y } = await session.run({ x: new Tensor('float32', values, [1, CHANNELS, ROWS, COLUMNS]) });
    await session.release();
    return y;
}

it('gives nearly the same numbers, however a model was exported', async () => {
    const plans = fc.record({ operatorSet: fc.constantFrom(11, 14, 19), layers: fc.array(layer, { minLength: 1, maxLength: 3 }), endsInClasses: fc.boolean() });
    await fc.assert(
        fc.asyncProperty(plans, async plan => {
            let drawn = 0;
            // As with trained weights, most are far smaller than the largest.
            const bell = () => [1, 2, 3].reduce(product => product * Math.sin((++drawn) ** 2), 2);
            const noise = dims => Array.from({ length: dims.reduce((size, side) => size * side, 1) }, bell);
            const exact = modelOf(plan, noise);
            let products = 0;
            const rounded = changeModel(exact, graph => {
                const change = inEightBits(graph);
                products = change.nodes.filter(({ op }) => op === 'MatMulInteger').length;
                return { ...ENDS, ...change };
            });
            const values = noise([CHANNELS, ROWS, COLUMNS]);
            const [wanted, got] = [await run(exact, values), await run(rounded, values)];
            const errors = wanted.data.map((value, at) => value - got.data[at]);

            expect(products).toBe(plan.layers.filter(({ shape }) => shape === 'pointwise').length + Number(plan.endsInClasses));
            expect(got.dims).toEqual(wanted.dims);
            expect(Math.hypot(...errors) / Math.hypot(...wanted.data)).toBeLessThan(0.1);
        }),
        { numRuns: 60 },
    );
});
