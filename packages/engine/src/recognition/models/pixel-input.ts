import type { Pixels, Tensor } from '../../ports';
import { ELEMENT } from './onnx-format';
import type { GraphWrapping } from './wrap-model';

type Triple = [number, number, number];

const PIXELS = 'facing.pixels';
const BGR_FROM_RGBA = [2, 1, 0];

/** Steps that turn RGBA bytes into the planes of normalised BGR that a model takes as `input`. */
export function pixelInput(input: string, mean: Triple, deviation: Triple): Pick<GraphWrapping, 'inputs' | 'constants' | 'before'> {
    const dims = [1, 3, 1, 1];
    return {
        inputs: { [PIXELS]: 'uint8' },
        constants: {
            'facing.channels': { type: 'int64', dims: [3], values: BGR_FROM_RGBA },
            'facing.mean': { type: 'float32', dims, values: mean.map(value => value * 255) },
            'facing.scale': { type: 'float32', dims, values: deviation.map(value => 1 / (value * 255)) },
        },
        before: [
            { op: 'Transpose', inputs: [PIXELS], outputs: ['facing.planes'], attributes: { perm: [0, 3, 1, 2] } },
            { op: 'Gather', inputs: ['facing.planes', 'facing.channels'], outputs: ['facing.bgr'], attributes: { axis: 1 } },
            { op: 'Cast', inputs: ['facing.bgr'], outputs: ['facing.floats'], attributes: { to: ELEMENT.float32 } },
            { op: 'Sub', inputs: ['facing.floats', 'facing.mean'], outputs: ['facing.centred'] },
            { op: 'Mul', inputs: ['facing.centred', 'facing.scale'], outputs: [input] },
        ],
    };
}

export function pixelFeed({ width, height, data }: Pixels): Record<string, Tensor> {
    return { [PIXELS]: { type: 'uint8', dims: [1, height, width, 4], data: data.byteOffset === 0 ? data : new Uint8Array(data) } };
}
