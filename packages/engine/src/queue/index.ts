export type Queue = <Result>(job: () => Promise<Result>) => Promise<Result>;

/** Jobs of one kind start in the order given. A job's failure is its caller's alone. */
export interface Turns {
    /** Runs beside other such jobs, as many as there are places. */
    together: Queue;
    /** Runs with no other job under way, and lets those that run together go first. */
    alone: Queue;
}

interface Line {
    /** The places that each of its jobs takes. */
    needs: number;
    starts: (() => void)[];
}

export function createTurns(places: number): Turns {
    const sharing: Line = { needs: 1, starts: [] };
    const solitary: Line = { needs: places, starts: [] };
    let free = places;

    function admit(): void {
        for (const { needs, starts } of [sharing, solitary]) {
            for (; starts.length > 0 && needs <= free; free -= needs) starts.shift()?.();
        }
    }

    function queueOf({ needs, starts }: Line): Queue {
        return async job => {
            await new Promise<void>(start => {
                starts.push(start);
                admit();
            });
            try {
                return await job();
            } finally {
                free += needs;
                admit();
            }
        };
    }

    return { together: queueOf(sharing), alone: queueOf(solitary) };
}

/** Runs jobs one at a time. */
export function createQueue(): Queue {
    return createTurns(1).alone;
}
