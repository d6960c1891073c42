import Pbf from 'pbf';

// Field numbers of onnx.proto.
const MODEL = { graph: 7 };
const GRAPH = { node: 1, initializer: 5, input: 11, output: 12, valueInfo: 13 };
const NODE = { input: 1, output: 2, opType: 4, attribute: 5 };
const ATTRIBUTE = { name: 1, int: 3, ints: 8, type: 20 };
const ATTRIBUTE_TYPES = { int: 2, ints: 7 };
const TENSOR = { dims: 1, dataType: 2, name: 8, rawData: 9 };
const VALUE_INFO = { name: 1, type: 2 };
const TYPE = { tensorType: 1, elementType: 1 };
const LENGTH_DELIMITED = 2;

export const ELEMENT = { float32: 1, uint8: 2, int32: 6, int64: 7 } as const;

export interface GraphNode {
    op: string;
    inputs: string[];
    outputs: string[];
    attributes?: Record<string, number | number[]>;
}

export interface GraphConstant {
    type: 'float32' | 'int64';
    dims: number[];
    values: number[];
}

/** Steps to put around a model, with the inputs and outputs that take the place of its own. */
export interface GraphWrapping {
    inputs: Record<string, keyof typeof ELEMENT>;
    outputs: Record<string, keyof typeof ELEMENT>;
    constants: Record<string, GraphConstant>;
    before: GraphNode[];
    after: GraphNode[];
}

interface Field {
    number: number;
    /** With its tag and length. */
    whole: Uint8Array;
    content: Uint8Array;
}

function fieldsOf(message: Uint8Array): Field[] {
    const reader = new Pbf(message);
    const fields: Field[] = [];
    while (reader.pos < reader.length) {
        const start = reader.pos;
        const tag = reader.readVarint();
        let content = message.subarray(0, 0);
        if ((tag & 7) === LENGTH_DELIMITED) content = reader.readBytes();
        else reader.skip(tag);
        fields.push({ number: tag >> 3, whole: message.subarray(start, reader.pos), content });
    }
    return fields;
}

function write(fill: (writer: Pbf) => void): Uint8Array {
    const writer = new Pbf();
    fill(writer);
    return writer.finish();
}

const message = (number: number, fill: (writer: Pbf) => void): Uint8Array => write(writer => writer.writeBytesField(number, write(fill)));

function writeNode({ op, inputs, outputs, attributes = {} }: GraphNode): Uint8Array {
    return message(GRAPH.node, node => {
        for (const input of inputs) node.writeStringField(NODE.input, input);
        for (const output of outputs) node.writeStringField(NODE.output, output);
        node.writeStringField(NODE.opType, op);
        for (const [name, value] of Object.entries(attributes)) {
            const attribute = write(writer => {
                writer.writeStringField(ATTRIBUTE.name, name);
                writer.writeVarintField(ATTRIBUTE.type, Array.isArray(value) ? ATTRIBUTE_TYPES.ints : ATTRIBUTE_TYPES.int);
                for (const item of [value].flat()) writer.writeVarintField(Array.isArray(value) ? ATTRIBUTE.ints : ATTRIBUTE.int, item);
            });
            node.writeBytesField(NODE.attribute, attribute);
        }
    });
}

function writeConstant([name, { type, dims, values }]: [string, GraphConstant]): Uint8Array {
    const data = type === 'int64' ? new BigInt64Array(values.map(BigInt)) : new Float32Array(values);
    return message(GRAPH.initializer, tensor => {
        for (const dim of dims) tensor.writeVarintField(TENSOR.dims, dim);
        tensor.writeVarintField(TENSOR.dataType, ELEMENT[type]);
        tensor.writeStringField(TENSOR.name, name);
        tensor.writeBytesField(TENSOR.rawData, new Uint8Array(data.buffer));
    });
}

function writeEnds(field: number, ends: GraphWrapping['inputs']): Uint8Array[] {
    return Object.entries(ends).map(([name, type]) =>
        message(field, info => {
            info.writeStringField(VALUE_INFO.name, name);
            const tensorType = message(TYPE.tensorType, tensor => tensor.writeVarintField(TYPE.elementType, ELEMENT[type]));
            info.writeBytesField(VALUE_INFO.type, tensorType);
        }),
    );
}

function firstField(fields: Field[], number: number): Uint8Array {
    const found = fields.find(field => field.number === number);
    if (!found) throw new Error('This is not an ONNX model.');
    return found.content;
}

const totalLength = (parts: Uint8Array[]): number => parts.reduce((sum, part) => sum + part.length, 0);

/**
 * Adds steps before and after a model of one input and one output, so that per-pixel and per-class work runs inside ONNX Runtime.
 * The weights are copied, never parsed. Steps must be written the same in every operator set from 11 on.
 */
export function wrapModel(model: Uint8Array, plan: (input: string, output: string) => GraphWrapping): Uint8Array {
    const modelFields = fieldsOf(model);
    const graphFields = fieldsOf(firstField(modelFields, MODEL.graph));
    const nameOf = (end: number): string => new TextDecoder().decode(firstField(fieldsOf(firstField(graphFields, end)), VALUE_INFO.name));
    const { inputs, outputs, constants, before, after } = plan(nameOf(GRAPH.input), nameOf(GRAPH.output));
    const replaced = [GRAPH.input, GRAPH.output, GRAPH.valueInfo];
    const graph = [
        ...before.map(writeNode),
        ...graphFields.filter(field => !replaced.includes(field.number)).map(field => field.whole),
        ...after.map(writeNode),
        ...Object.entries(constants).map(writeConstant),
        ...writeEnds(GRAPH.input, inputs),
        ...writeEnds(GRAPH.output, outputs),
    ];
    const graphHeader = write(writer => {
        writer.writeTag(MODEL.graph, LENGTH_DELIMITED);
        writer.writeVarint(totalLength(graph));
    });
    const parts = [...modelFields.filter(field => field.number !== MODEL.graph).map(field => field.whole), graphHeader, ...graph];
    const wrapped = new Uint8Array(totalLength(parts));
    parts.reduce((at, part) => (wrapped.set(part, at), at + part.length), 0);
    return wrapped;
}
