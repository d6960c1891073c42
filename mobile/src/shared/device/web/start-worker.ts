import { connect } from './rpc';

export interface RunningWorker<Api> {
    remote: Api;
    stop(): void;
}

export function startWorker<Api extends object>(url: string): RunningWorker<Api> {
    const worker = new Worker(url, { type: 'module' });
    const { remote, fail } = connect<Api>(worker);
    // Only a script that did not load gives a bare event. A running worker reports its failures as faults.
    worker.onerror = event => event instanceof ErrorEvent || fail(new Error('A part of the app did not load. Reload the page.'));
    return {
        remote,
        stop() {
            fail(new Error('The worker was stopped.'));
            worker.terminate();
        },
    };
}
