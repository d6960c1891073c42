export interface Task {
    documentId: string;
    /** Asked with the task that would be picked now. True ends this one early. */
    givesWayTo(next: Task | null): boolean;
    /** On screen. */
    urgent: boolean;
    run(signal: AbortSignal): Promise<void>;
}

export interface Lane {
    /** Looks for work. Safe to call at any time, any number of times. */
    wake(): void;
    /** Ends the running task if it is this document's, and waits for it. */
    stop(documentId: string): Promise<void>;
}

/** Runs one task at a time, asking `pick` for the most pressing one after each. `mayStart` has the last word, since picking takes time. */
export function createLane(pick: () => Promise<Task | null>, mayStart: (task: Task) => boolean, onError: (error: unknown, task?: Task) => void): Lane {
    let running: { task: Task; controller: AbortController; ended: Promise<void> } | null = null;
    let looking = false;
    let outdated = false;

    function start(task: Task): void {
        const controller = new AbortController();
        const ended = task
            .run(controller.signal)
            .catch((error: unknown) => onError(error, task))
            .finally(() => {
                running = null;
                wake();
            });
        running = { task, controller, ended };
    }

    async function look(): Promise<void> {
        let next: Task | null;
        looking = true;
        try {
            // What changed while picking may have outdated the pick.
            do {
                outdated = false;
                next = await pick();
            } while (outdated);
        } finally {
            looking = false;
        }
        if (running?.task.givesWayTo(next)) running.controller.abort();
        if (!running && next && mayStart(next)) start(next);
    }

    function wake(): void {
        outdated = true;
        if (!looking) look().catch(onError);
    }

    async function stop(documentId: string): Promise<void> {
        if (running?.task.documentId !== documentId) return;
        running.controller.abort();
        await running.ended;
    }

    return { wake, stop };
}
