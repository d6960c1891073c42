import Pbf from 'pbf';

// Field numbers of onnx.proto.
export const MODEL = { graph: 7 };
export const GRAPH = { node: 1, initializer: 5, input: 11, output: 12, valueInfo: 13 };
const NODE = { input: 1, output: 2, opType: 4, attribute: 5 };
const ATTRIBUTE = { name: 1, int: 3, ints: 8, type: 20 };
const ATTRIBUTE_TYPES = { int: 2, ints: 7 };
const TENSOR = { dims: 1, dataType: 2, name: 8, rawData: 9 };
const VALUE_INFO = { name: 1, type: 2 };
const TYPE = { tensorType: 1, elementType: 1 };
export const LENGTH_DELIMITED = 2;

export const ELEMENT = { float32: 1, uint8: 2, int8: 3, int32: 6, int64: 7 } as const;

export interface GraphNode {
    op: string;
    inputs: string[];
    outputs: string[];
    attributes?: Record<string, number | number[]>;
}

/** Inputs or outputs, by name. */
export type GraphEnds = Record<string, keyof typeof ELEMENT>;

export interface GraphConstant {
    type: 'float32' | 'int8' | 'int64';
    dims: number[];
    values: number[];
}

export interface Field {
    number: number;
    /** With its tag and length. */
    whole: Uint8Array;
    content: Uint8Array;
}

export function fieldsOf(message: Uint8Array): Field[] {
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

export function write(fill: (writer: Pbf) => void): Uint8Array {
    const writer = new Pbf();
    fill(writer);
    return writer.finish();
}

const message = (number: number, fill: (writer: Pbf) => void): Uint8Array => write(writer => writer.writeBytesField(number, write(fill)));

export function writeNode({ op, inputs, outputs, attributes = {} }: GraphNode): Uint8Array {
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

export function writeConstant([name, { type, dims, values }]: [string, GraphConstant]): Uint8Array {
    const data = type === 'int64' ? new BigInt64Array(values.map(BigInt)) : new (type === 'int8' ? Int8Array : Float32Array)(values);
    return message(GRAPH.initializer, tensor => {
        for (const dim of dims) tensor.writeVarintField(TENSOR.dims, dim);
        tensor.writeVarintField(TENSOR.dataType, ELEMENT[type]);
        tensor.writeStringField(TENSOR.name, name);
        tensor.writeBytesField(TENSOR.rawData, new Uint8Array(data.buffer));
    });
}

export function writeEnds(field: number, ends: GraphEnds): Uint8Array[] {
    return Object.entries(ends).map(([name, type]) =>
        message(field, info => {
            info.writeStringField(VALUE_INFO.name, name);
            const tensorType = message(TYPE.tensorType, tensor => tensor.writeVarintField(TYPE.elementType, ELEMENT[type]));
            info.writeBytesField(VALUE_INFO.type, tensorType);
        }),
    );
}

export function firstField(fields: Field[], number: number): Uint8Array {
    const found = fields.find(field => field.number === number);
    if (!found) throw new Error('This is not an ONNX model.');
    return found.content;
}

export const nameOf = (valueInfo: Uint8Array): string => new TextDecoder().decode(firstField(fieldsOf(valueInfo), VALUE_INFO.name));

/** Of its attributes, only whole numbers are read. */
export function readNode(node: Uint8Array): GraphNode {
    const read: Required<GraphNode> = { op: '', inputs: [], outputs: [], attributes: {} };
    new Pbf(node).readFields((number, _, reader) => {
        if (number === NODE.input) read.inputs.push(reader.readString());
        else if (number === NODE.output) read.outputs.push(reader.readString());
        else if (number === NODE.opType) read.op = reader.readString();
        else if (number === NODE.attribute) {
            const [name, values] = readNumbers(reader.readBytes(), ATTRIBUTE.name, [ATTRIBUTE.int, ATTRIBUTE.ints]);
            read.attributes[name] = values;
        }
    }, null);
    return read;
}

/** A message's name, and the whole numbers in some of its fields. */
function readNumbers(message: Uint8Array, nameField: number, numberFields: number[]): [string, number[]] {
    const read: [string, number[]] = ['', []];
    new Pbf(message).readFields((number, _, reader) => {
        if (number === nameField) read[0] = reader.readString();
        else if (numberFields.includes(number)) reader.readPackedVarint(read[1], true);
    }, null);
    return read;
}

export const readShape = (tensor: Uint8Array): [string, number[]] => readNumbers(tensor, TENSOR.name, [TENSOR.dims]);
