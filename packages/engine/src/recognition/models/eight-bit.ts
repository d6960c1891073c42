import { ELEMENT, type GraphNode } from './onnx-format';
import type { Graph, GraphChange } from './onnx-graph';

// Most of a recognizer's time goes into multiplying each place's channels by a matrix, which processors do faster in eight bits.
// The weights are rounded by steps of the graph, which ONNX Runtime runs once as it loads.

/** With fewer channels on either side, turning the values into bytes costs more than it saves. */
const LEAST_CHANNELS = 96;
/** Past this, a matrix gives the classes' scores. The attention's smaller ones stay exact. */
const LEAST_CLASSES = 1000;
/** AVX2 clips a pair of products at sixteen bits. At 63 nothing clips, yet the rounding misreads more. How often this clips hangs on the model. */
const LARGEST_WEIGHT = 110;
const CHANNELS_LAST = { perm: [0, 2, 3, 1] };
const CHANNELS_FIRST = { perm: [0, 3, 1, 2] };
/** Biases and activations are made of these, which work in any order of axes. */
const PER_VALUE = ['Add', 'Mul', 'Div', 'Erf', 'Relu', 'Identity'];

const CONSTANTS: GraphChange['constants'] = {
    'facing.largestWeight': { type: 'float32', dims: [], values: [LARGEST_WEIGHT] },
    'facing.leastPeak': { type: 'float32', dims: [], values: [1e-20] },
    'facing.flat': { type: 'int64', dims: [1], values: [-1] },
    'facing.one': { type: 'int64', dims: [1], values: [1] },
    'facing.unit': { type: 'float32', dims: [], values: [1] },
    'facing.zero': { type: 'int8', dims: [], values: [0] },
};

/** Appends a node, and returns the name of its result. */
function step(steps: GraphNode[], op: string, inputs: string[], attributes?: GraphNode['attributes']): string {
    const output = `facing.${steps.length}`;
    steps.push({ op, inputs, outputs: [output], attributes });
    return output;
}

/** Multiplies the last axis of `values` by a matrix, along whose `axis` those values lie: 1 in a convolution, and 0 in a plain product. */
function multiply(steps: GraphNode[], values: string, matrix: string, axis: 0 | 1): string {
    const next = step.bind(null, steps);
    // Few steps give a result as large as the matrix: each is held until the model has loaded, and WebAssembly never gives memory back.
    const [most, least] = [1, 0].map(largest => {
        const extreme = next('TopK', [matrix, 'facing.one'], { axis, largest });
        steps[steps.length - 1].outputs.push(`${extreme}.place`);
        return next('Abs', [extreme]);
    });
    const weightSteps = next('Div', [next('Max', [most, least, 'facing.leastPeak']), 'facing.largestWeight']);
    const rounded = next('QuantizeLinear', [next('Div', [matrix, weightSteps]), 'facing.unit', 'facing.zero']);
    const weights = axis === 0 ? rounded : next('Transpose', [next('Flatten', [rounded])]);
    const [bytes, valueStep, zero] = ['bytes', 'step', 'zero'].map(part => `${weights}.${part}`);
    steps.push({ op: 'DynamicQuantizeLinear', inputs: [values], outputs: [bytes, valueStep, zero] });
    const sums = next('Cast', [next('MatMulInteger', [bytes, weights, zero])], { to: ELEMENT.float32 });
    return next('Mul', [sums, next('Mul', [valueStep, next('Reshape', [weightSteps, 'facing.flat'])])]);
}

function isWidePointwise({ op, attributes = {} }: GraphNode, [outputs, inputs, ...kernel]: number[]): boolean {
    const isAll = (name: string, value: number): boolean => [attributes[name] ?? []].flat().every(each => each === value);
    return (
        op === 'Conv' && Math.min(outputs, inputs) >= LEAST_CHANNELS && kernel.join() === '1,1' && isAll('strides', 1) && isAll('pads', 0) && isAll('group', 1)
    );
}

/** The same graph, with its large products in eight bits. Whatever it does not recognise stays as it is. */
export function inEightBits({ nodes, shapes, output }: Graph): Pick<GraphChange, 'nodes' | 'constants'> {
    const steps: GraphNode[] = [];
    const next = step.bind(null, steps);
    const weights = new Map(shapes);
    /** The model's values that we hold with their channels last, and under which name. */
    const turned = new Map<string, string>();

    function turnBack(name: string): void {
        const held = turned.get(name);
        if (held) steps.push({ op: 'Transpose', inputs: [held], outputs: [name], attributes: CHANNELS_FIRST });
        turned.delete(name);
    }

    const isPerChannel = (name: string): boolean => weights.get(name)?.every((side, axis, { length }) => side === 1 || axis === length - 3) ?? false;
    const channelsLast = (name: string): string =>
        turned.get(name) ?? (weights.get(name)?.some(side => side > 1) ? next('Reshape', [name, 'facing.flat']) : name);

    for (const node of nodes) {
        const { op, inputs, outputs } = node;
        const [values, matrix, bias] = inputs;
        const shape = weights.get(matrix) ?? [];
        if (op === 'Identity' && weights.has(values)) weights.set(outputs[0], weights.get(values)!);
        if (isWidePointwise(node, shape)) {
            const product = multiply(steps, turned.get(values) ?? next('Transpose', [values], CHANNELS_LAST), matrix, 1);
            turned.set(outputs[0], bias ? next('Add', [product, bias]) : product);
        } else if (PER_VALUE.includes(op) && inputs.some(name => turned.has(name)) && inputs.every(name => turned.has(name) || isPerChannel(name))) {
            turned.set(outputs[0], next(op, inputs.map(channelsLast)));
        } else {
            inputs.forEach(turnBack);
            const givesClasses = op === 'MatMul' && shape.length === 2 && shape[1] > LEAST_CLASSES;
            steps.push(givesClasses ? { op: 'Identity', inputs: [multiply(steps, values, matrix, 0)], outputs } : node);
        }
    }
    turnBack(output);
    return { nodes: steps, constants: CONSTANTS };
}
