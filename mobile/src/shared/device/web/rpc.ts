import { type FaultRecord, recordFault, reviveFault } from '@facing/contract';

type Method = (...args: never[]) => unknown;

/** An argument, with the functions and the signal among its fields taken out, since those cannot be copied to another thread. */
interface Argument {
    value: unknown;
    callbacks?: string[];
    signal?: { field: string; aborted: boolean };
}

type Message =
    | { rpc: 'call'; id: number; method: string; args: Argument[] }
    | { rpc: 'abort'; id: number }
    | { rpc: 'result'; id: number; value: unknown }
    | { rpc: 'fault'; id: number; fault: FaultRecord };

export interface Channel {
    postMessage(message: unknown, transfer: Transferable[]): void;
    onmessage: ((event: MessageEvent) => void) | null;
}

export interface Connection<Remote> {
    remote: Remote;
    /** The other end is gone: fails every call, waiting or still to come. */
    fail(error: Error): void;
}

const isPlainObject = (value: unknown): value is Record<string, unknown> => Object.prototype.toString.call(value) === '[object Object]';
const callbackName = (call: number, argument: number, field: string): string => `${call}.${argument}.${field}`;

/**
 * Offers `local`'s methods to the other end, and calls the other end's. Faults keep their code, and an argument's callbacks and signal
 * work until its call ends. Everything shares one channel, so a callback always arrives before the result.
 */
export function connect<Remote extends object>(channel: Channel, local: object = {}): Connection<Remote> {
    const methods = new Map<string, Method>(Object.entries(local));
    const waiting = new Map<number, { resolve(value: unknown): void; reject(error: Error): void }>();
    const serving = new Map<number, AbortController>();
    const send = (message: Message, transfer: Transferable[] = []): void => channel.postMessage(message, transfer);
    let lastId = 0;
    let failure: Error | undefined;

    function pack(id: number, value: unknown, position: number, cleanUps: (() => void)[]): Argument {
        if (!isPlainObject(value)) return { value };
        const fields: Record<string, unknown> = {};
        const packed: Argument = { value: fields };
        for (const [field, content] of Object.entries(value)) {
            if (typeof content === 'function') {
                const name = callbackName(id, position, field);
                methods.set(name, content.bind(value));
                cleanUps.push(() => methods.delete(name));
                (packed.callbacks ??= []).push(field);
            } else if (content instanceof AbortSignal) {
                const abort = (): void => send({ rpc: 'abort', id });
                content.addEventListener('abort', abort);
                cleanUps.push(() => content.removeEventListener('abort', abort));
                packed.signal = { field, aborted: content.aborted };
            } else fields[field] = content;
        }
        return packed;
    }

    function unpack(id: number, { value, callbacks = [], signal }: Argument, position: number, controller: AbortController): unknown {
        const fields = value as Record<string, unknown>;
        for (const field of callbacks) fields[field] = (...args: unknown[]) => call(callbackName(id, position, field), args);
        if (signal) fields[signal.field] = controller.signal;
        if (signal?.aborted) controller.abort();
        return value;
    }

    async function call(method: string, args: unknown[]): Promise<unknown> {
        if (failure) throw failure;
        const id = ++lastId;
        const cleanUps: (() => void)[] = [() => waiting.delete(id)];
        try {
            return await new Promise((resolve, reject) => {
                waiting.set(id, { resolve, reject });
                const ports = args.filter(value => value instanceof MessagePort);
                send({ rpc: 'call', id, method, args: args.map((value, position) => pack(id, value, position, cleanUps)) }, ports);
            });
        } finally {
            for (const cleanUp of cleanUps) cleanUp();
        }
    }

    async function serve(id: number, method: string, args: Argument[]): Promise<void> {
        const controller = new AbortController();
        serving.set(id, controller);
        try {
            const values = args.map((argument, position) => unpack(id, argument, position, controller));
            // A callback that comes after its call has ended finds nobody.
            send({ rpc: 'result', id, value: await methods.get(method)?.(...(values as never[])) });
        } catch (error) {
            send({ rpc: 'fault', id, fault: recordFault(error) });
        } finally {
            serving.delete(id);
        }
    }

    channel.onmessage = ({ data }: MessageEvent<Message>) => {
        if (data.rpc === 'call') void serve(data.id, data.method, data.args);
        else if (data.rpc === 'abort') serving.get(data.id)?.abort();
        else if (data.rpc === 'result') waiting.get(data.id)?.resolve(data.value);
        else if (data.rpc === 'fault') waiting.get(data.id)?.reject(reviveFault(data.fault));
    };

    // Not `then`, or awaiting the proxy would call it.
    const remote = new Proxy({} as Remote, {
        get: (_, name) => (typeof name === 'string' && name !== 'then' ? (...args: unknown[]) => call(name, args) : undefined),
    });
    return {
        remote,
        fail(error) {
            failure = error;
            for (const { reject } of waiting.values()) reject(error);
        },
    };
}
