import { recordFault } from '@facing/contract';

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
