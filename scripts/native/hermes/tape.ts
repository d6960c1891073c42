// Hermes's command line has no models, so their answers are recorded on Node and played back.
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';

const ARRAYS = { Uint8Array, Int32Array, Float32Array };

/** JSON that keeps typed arrays. */
export function freeze(value: unknown): string {
    return JSON.stringify(value, function (this: Record<string, unknown>, key, converted) {
        const array = this[key];
        if (!ArrayBuffer.isView(array)) return converted;
        const type = array instanceof Float32Array ? 'Float32Array' : array instanceof Int32Array ? 'Int32Array' : 'Uint8Array';
        return { $array: type, bytes: toBase64(new Uint8Array(array.buffer, array.byteOffset, array.byteLength) as Uint8Array<ArrayBuffer>) };
    });
}

export function thaw<Value>(frozen: string): Value {
    return JSON.parse(frozen, (_, value) => (value?.$array ? new ARRAYS[value.$array as 'Uint8Array'](fromBase64(value.bytes).slice().buffer) : value));
}

export function checksum(value: unknown): string {
    const text = freeze(value);
    let hash = 0;
    for (let at = 0; at < text.length; at++) hash = (Math.imul(hash, 31) + text.charCodeAt(at)) | 0;
    return `${text.length}:${hash}`;
}

/** Answers by the checksum of their questions. */
export type Tape = Record<string, string>;

export function recording<Question, Answer>(tape: Tape, ask: (question: Question) => Promise<Answer>): (question: Question) => Promise<Answer> {
    return async question => thaw((tape[checksum(question)] ??= freeze(await ask(question))));
}

export function playing<Question, Answer>(tape: Tape): (question: Question) => Promise<Answer> {
    return recording(tape, () => Promise.reject(new Error('Hermes asked a model something that Node did not.')));
}
