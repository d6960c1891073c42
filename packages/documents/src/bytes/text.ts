import { legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding.js';
import { Fault } from '@facing/contract';
import { analyse } from 'chardet';

const SAMPLE_BYTES = 16 * 1024;
/** The detector's score for ten sound UTF-8 sequences to each broken one. Its letter statistics can rank Latin-1 above even faultless UTF-8. */
const MOSTLY_VALID_UTF8 = 25;

/** A byte-order mark outranks the label. */
export function decodeText(bytes: Uint8Array, label: string | null): string {
    const encoding = label && normalizeEncoding(label);
    if (!encoding || encoding === 'replacement') throw new Fault('ENCODING_UNKNOWN', 'The text is in an encoding that is not supported.');
    return legacyHookDecode(bytes, encoding);
}

/** For files that people edit and save again, so that what they declare may be stale: text that is plainly UTF-8 is read so. */
export function decodeSavedText(bytes: Uint8Array, declared?: string): string {
    // The detector is slow on a whole novel, so it gets the stretch where plain ASCII ends.
    const start = bytes.findIndex(byte => byte > 0x7f);
    const from = start < SAMPLE_BYTES / 2 ? 0 : start;
    const matches = analyse(bytes.subarray(from, from + SAMPLE_BYTES));
    const isUtf8 = matches.some(match => match.name === 'UTF-8' && match.confidence >= MOSTLY_VALID_UTF8);
    return decodeText(bytes, isUtf8 ? 'utf-8' : (declared ?? matches[0]?.name ?? null));
}
