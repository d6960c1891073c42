import { availableParallelism } from 'node:os';

import { recordFault } from '@facing/contract';
import { InvalidArgumentError, Option } from 'commander';

export function reasonOf(error: unknown): string {
    return recordFault(error).message.replace(/\s*\n\s*/g, ' ');
}

/** A failure becomes one line on standard error and a non-zero exit. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
    try {
        await command();
    } catch (error) {
        console.error(reasonOf(error));
        process.exitCode = 1;
    }
}

export function threadsOption(): Option {
    return new Option('--threads <N>', 'how many threads may work at once').default(availableParallelism()).argParser(text => {
        if (!/^[1-9]\d{0,2}$/.test(text)) throw new InvalidArgumentError('It must be a whole number from 1.');
        return Number(text);
    });
}
