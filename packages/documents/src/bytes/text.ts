import { legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding.js';
import { Fault } from '@facing/contract';
import { detect } from 'chardet';

const SAMPLE_BYTES = 32 * 1024;

/** A byte-order mark outranks the label. */
export function decodeText(bytes: Uint8Array, label: string | null): string {
    const encoding = label && normalizeEncoding(label);
    if (!encoding || encoding === 'replacement') throw new Fault('ENCODING_UNKNOWN', 'The text is in an encoding that is not supported.');
    return legacyHookDecode(bytes, encoding);
}

/** The detector is slow on a whole novel, so it gets the stretch where plain ASCII ends. */
export function decodePlainText(bytes: Uint8Array): string {
    const start = bytes.findIndex(byte => byte > 0x7f);
    const from = start < SAMPLE_BYTES / 2 ? 0 : start;
    return decodeText(bytes, detect(bytes.subarray(from, from + SAMPLE_BYTES)));
}
