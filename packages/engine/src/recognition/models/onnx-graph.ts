import {
    type Field,
    fieldsOf,
    firstField,
    GRAPH,
    type GraphConstant,
    type GraphEnds,
    type GraphNode,
    LENGTH_DELIMITED,
    MODEL,
    nameOf,
    readNode,
    readShape,
    write,
    writeConstant,
    writeEnds,
    writeNode,
} from './onnx-format';

/** A model's steps, in an order in which they can run. */
export interface Graph {
    input: string;
    output: string;
    nodes: GraphNode[];
    /** Of its weights, by name. */
    shapes: Map<string, number[]>;
}

/** The inputs, outputs and steps that take the place of a model's own. */
export interface GraphChange {
    inputs: GraphEnds;
    outputs: GraphEnds;
    constants: Record<string, GraphConstant>;
    nodes: GraphNode[];
}

const totalLength = (parts: Uint8Array[]): number => parts.reduce((sum, part) => sum + part.length, 0);

/** Changes the steps of a model that has one input and one output. Its weights, and the nodes that `plan` hands back, are copied as they are. */
export function changeModel(model: Uint8Array, plan: (graph: Graph) => GraphChange): Uint8Array {
    const modelFields = fieldsOf(model);
    const graphFields = fieldsOf(firstField(modelFields, MODEL.graph));
    const all = (number: number): Field[] => graphFields.filter(field => field.number === number);
    const ownNodes = new Map(all(GRAPH.node).map(({ content, whole }) => [readNode(content), whole]));
    const { inputs, outputs, constants, nodes } = plan({
        input: nameOf(firstField(graphFields, GRAPH.input)),
        output: nameOf(firstField(graphFields, GRAPH.output)),
        nodes: [...ownNodes.keys()],
        shapes: new Map(all(GRAPH.initializer).map(({ content }) => readShape(content))),
    });
    const replaced = [GRAPH.node, GRAPH.input, GRAPH.output, GRAPH.valueInfo];
    const graph = [
        ...nodes.map(node => ownNodes.get(node) ?? writeNode(node)),
        ...graphFields.filter(field => !replaced.includes(field.number)).map(field => field.whole),
        ...Object.entries(constants).map(writeConstant),
        ...writeEnds(GRAPH.input, inputs),
        ...writeEnds(GRAPH.output, outputs),
    ];
    const graphHeader = write(writer => {
        writer.writeTag(MODEL.graph, LENGTH_DELIMITED);
        writer.writeVarint(totalLength(graph));
    });
    const parts = [...modelFields.filter(field => field.number !== MODEL.graph).map(field => field.whole), graphHeader, ...graph];
    const changed = new Uint8Array(totalLength(parts));
    parts.reduce((at, part) => (changed.set(part, at), at + part.length), 0);
    return changed;
}
