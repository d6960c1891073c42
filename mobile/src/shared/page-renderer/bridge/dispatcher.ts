import { Fault, reviveFault } from '@facing/contract';
import type { ByteSource } from '@facing/engine/ports';
import { fromByteArray } from 'base64-js';

import type { AppCalls, Job, RemoteFile, Results } from './protocol';

/** A web view that was killed or hangs says nothing, so this much silence counts as either. */
export const SILENCE_MS = 60_000;
/** An idle web view is taken down, which gives back its memory. */
export const IDLE_MS = 120_000;
/** A page that brings the web view down twice would do so again. */
const MOST_LOSSES = 2;

export interface Dispatcher {
    calls: AppCalls;
    register(source: ByteSource, kind: RemoteFile['kind'], password?: string): RemoteFile;
    forget(file: RemoteFile): void;
    run<Task extends keyof Results>(task: Task, file: RemoteFile, index?: number): Promise<Results[Task]>;
    /** Null while no web view is needed. It changes when the one on show must be replaced. */
    viewKey(): number | null;
    subscribe(listener: () => void): () => void;
}

interface Pending {
    job: Omit<Job, 'openIds'>;
    handedOut: boolean;
    losses: number;
    resolve(result: unknown): void;
    reject(fault: Fault): void;
}

/** The app's end of the bridge. It hands the web view one job at a time, and again if the web view is lost. */
export function createDispatcher(readAsset: AppCalls['readAsset']): Dispatcher {
    const sources = new Map<number, ByteSource>();
    const queue: Pending[] = [];
    const listeners = new Set<() => void>();
    let lastId = 0;
    let viewKey: number | null = null;
    let waitingView: ((job: Job) => void) | undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function showView(key: number | null): void {
        viewKey = key;
        waitingView = undefined;
        listeners.forEach(listener => listener());
    }

    function restartTimer(): void {
        clearTimeout(timer);
        if (queue.length > 0) timer = setTimeout(replaceSilentView, SILENCE_MS);
        else if (viewKey !== null) timer = setTimeout(() => showView(null), IDLE_MS);
    }

    function advance(): void {
        const [next] = queue;
        if (next && viewKey === null) showView(++lastId);
        if (next && !next.handedOut && waitingView) {
            next.handedOut = true;
            waitingView({ ...next.job, openIds: [...sources.keys()] });
            waitingView = undefined;
        }
        restartTimer();
    }

    function countLoss(fault: Fault): void {
        queue[0].handedOut = false;
        if (++queue[0].losses >= MOST_LOSSES) queue.shift()?.reject(fault);
    }

    function replaceSilentView(): void {
        countLoss(new Fault('TIMEOUT', 'The page took too long to draw.'));
        showView(null);
        advance();
    }

    const calls: AppCalls = {
        nextJob: fresh =>
            new Promise(resolve => {
                if (fresh && queue[0]?.handedOut) countLoss(new Fault('FILE_TOO_LARGE', 'The page needs more memory than this phone can give.'));
                waitingView = resolve;
                advance();
            }),
        async finishJob(id, outcome) {
            if (queue[0]?.job.id !== id) return;
            const [done] = queue.splice(0, 1);
            if ('fault' in outcome) done.reject(reviveFault(outcome.fault));
            else done.resolve(outcome.result);
            advance();
        },
        async readRange(fileId, offset, length) {
            restartTimer();
            const source = sources.get(fileId);
            if (!source) throw new Error('The file was closed.');
            return fromByteArray(await source.read(offset, length));
        },
        readAsset,
    };

    return {
        calls,
        register(source, kind, password) {
            sources.set(++lastId, source);
            return { id: lastId, kind, size: source.size, password };
        },
        forget: file => void sources.delete(file.id),
        run: (task, file, index = 0) =>
            new Promise((resolve, reject) => {
                const isOnlyJob = queue.push({ job: { id: ++lastId, task, file, index }, handedOut: false, losses: 0, resolve, reject }) === 1;
                if (isOnlyJob) advance();
            }),
        viewKey: () => viewKey,
        subscribe(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
    };
}
