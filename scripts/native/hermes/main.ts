// Runs on Hermes, after a script that sets the constants below. Prints one line a workload.
import './globals';

import { playing, type Tape, thaw } from './tape';
import { type Inputs, workloads } from './workloads';

declare const FROZEN_INPUTS: string;
declare const TAPE: Tape;
declare function print(line: string): void;

async function main(): Promise<void> {
    const all = workloads(thaw<Inputs>(FROZEN_INPUTS), { vision: async () => playing(TAPE), complete: playing(TAPE) });
    for (const [name, work] of Object.entries(all)) {
        const started = Date.now();
        const outcome = await work().then(
            result => ({ result }),
            error => ({ error: String(error.stack ?? error) }),
        );
        print(JSON.stringify({ name, ms: Date.now() - started, ...outcome }));
    }
}

main().catch(error => print(JSON.stringify({ name: 'main', error: String(error.stack) })));
