export type Queue = <Result>(job: () => Promise<Result>) => Promise<Result>;

/** Jobs of one kind start in the order given. A job's failure is its caller's alone. */
export interface Turns {
    /** Runs beside other such jobs, as far as the places go. It waits for the places that it `needs`, and takes further free ones up to what it `wants`. */
    together<Result>(job: (places: number) => Promise<Result>, needs?: number, wants?: number): Promise<Result>;
    /** Runs with no other job under way, and lets those that run together go first. */
    alone: Queue;
}

interface Waiting {
    needs: number;
    wants: number;
    start(places: number): void;
}

export function createTurns(places: number): Turns {
    const sharing: Waiting[] = [];
    const solitary: Waiting[] = [];
    let free = places;

    function admit(): void {
        for (const line of [sharing, solitary]) {
            while (line.length > 0 && line[0].needs <= free) {
                const [{ needs, wants, start }] = line.splice(0, 1);
                const taken = line.length > 0 ? needs : Math.min(wants, free);
                free -= taken;
                start(taken);
            }
        }
    }

    async function run<Result>(line: Waiting[], job: (places: number) => Promise<Result>, needs: number, wants = needs): Promise<Result> {
        const taken = await new Promise<number>(start => {
            line.push({ needs, wants, start });
            admit();
        });
        try {
            return await job(taken);
        } finally {
            free += taken;
            admit();
        }
    }

    return { together: (job, needs = 1, wants) => run(sharing, job, needs, wants), alone: job => run(solitary, () => job(), places) };
}

/** Runs jobs one at a time. */
export function createQueue(): Queue {
    return createTurns(1).alone;
}
