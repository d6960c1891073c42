import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { latin1fromString, latin1toString } from '@exodus/bytes/single-byte.js';

const quiet = (): void => undefined;

Object.assign(globalThis, {
    TextDecoder,
    atob: (text: string) => latin1toString(fromBase64(text)),
    btoa: (text: string) => toBase64(latin1fromString(text)),
    queueMicrotask: (task: () => void) => void Promise.resolve().then(task),
    console: { log: quiet, warn: quiet, error: quiet },
});

Object.assign(Promise, {
    allSettled: (work: Iterable<unknown>) =>
        Promise.all(
            Array.from(work, each =>
                Promise.resolve(each).then(
                    value => ({ status: 'fulfilled', value }),
                    reason => ({ status: 'rejected', reason }),
                ),
            ),
        ),
});
