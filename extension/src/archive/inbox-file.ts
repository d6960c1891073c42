import { strFromU8 } from 'fflate';

import type { InboxMessage } from '../requests';
import type { Destination } from './capture-archive';

/** 512 KB as base64. An iOS extension is ended if it takes much memory. */
export const CHUNK_BYTES = 384 * 1_024;

/** `crypto.randomUUID` is missing on pages without HTTPS. */
function randomUuid(): string {
    const digits = Array.from(crypto.getRandomValues(new Uint8Array(16)), byte => byte.toString(16).padStart(2, '0')).join('');
    return digits.replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

/** A file in the app's inbox, written one awaited message at a time. The app sees it only once it is finished. */
export function createInboxFile(send: (message: InboxMessage) => Promise<unknown>): Destination {
    const stem = `${Date.now()}-${randomUuid()}`;
    const chunk = new Uint8Array(CHUNK_BYTES);
    let filled = 0;
    let offset = 0;

    async function sendChunk(): Promise<void> {
        await send({ action: 'append', stem, offset, data: btoa(strFromU8(chunk.subarray(0, filled), true)) });
        offset += filled;
        filled = 0;
    }

    return {
        async write(bytes) {
            for (let rest = bytes; rest.length > 0;) {
                if (filled === CHUNK_BYTES) await sendChunk();
                const part = rest.subarray(0, CHUNK_BYTES - filled);
                chunk.set(part, filled);
                filled += part.length;
                rest = rest.subarray(part.length);
            }
        },
        async finish() {
            await sendChunk();
            await send({ action: 'finish', stem });
        },
        discard: async () => void (await send({ action: 'discard', stem })),
    };
}
