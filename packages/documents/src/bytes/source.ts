import { Fault } from '@facing/contract';
import type { ByteSource } from '@facing/engine/ports';

export const MEGABYTE = 1024 * 1024;

export function sourceOf(bytes: Uint8Array): ByteSource {
    return { size: bytes.length, read: async (offset, length) => bytes.subarray(offset, offset + length) };
}

export function corrupt(cause: string): Fault {
    return new Fault('FILE_CORRUPT', cause);
}

export function checkSize(what: string, size: number, limit: number): void {
    if (size > limit) throw new Fault('FILE_TOO_LARGE', `${what} is larger than ${limit / MEGABYTE} MB.`, { limit });
}

export async function readWhole(source: ByteSource, what: string, limit: number): Promise<Uint8Array> {
    checkSize(what, source.size, limit);
    return source.read(0, source.size);
}

export function joinBytes(parts: Uint8Array[]): Uint8Array {
    const joined = new Uint8Array(parts.reduce((sum, part) => sum + part.length, 0));
    let offset = 0;
    for (const part of parts) {
        joined.set(part, offset);
        offset += part.length;
    }
    return joined;
}

/** One character a byte, for matching signatures in a short run of bytes. */
export function byteString(bytes: Uint8Array): string {
    return String.fromCharCode(...bytes);
}
