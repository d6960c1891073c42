import { inEightBits } from './eight-bit';
import type { GraphNode } from './onnx-format';
import { changeModel, type GraphChange } from './onnx-graph';

/** Steps to put around a model. They must be written the same in every operator set from 11 on. */
export interface GraphWrapping extends Omit<GraphChange, 'nodes'> {
    before: GraphNode[];
    after: GraphNode[];
}

/** Adds steps before and after a model, so that per-pixel and per-class work runs inside ONNX Runtime. */
export function wrapModel(model: Uint8Array, plan: (input: string, output: string) => GraphWrapping, { eightBit = false } = {}): Uint8Array {
    return changeModel(model, graph => {
        const { before, after, constants, ...ends } = plan(graph.input, graph.output);
        const own = eightBit ? inEightBits(graph) : { nodes: graph.nodes, constants: {} };
        return { ...ends, constants: { ...constants, ...own.constants }, nodes: [...before, ...own.nodes, ...after] };
    });
}
