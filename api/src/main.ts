import { parseArgs } from 'node:util';

import { settingsFromEnvironment, startBackend } from './index';

try {
    const { values } = parseArgs({
        options: { models: { type: 'string' }, host: { type: 'string' }, port: { type: 'string' }, development: { type: 'boolean' } },
    });
    const { port, ...flags } = values;
    const backend = await startBackend({ log: true, ...settingsFromEnvironment(), ...flags, ...(port && { port: Number(port) }) });
    for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => backend.close().finally(() => process.exit()));
} catch (error) {
    console.error(`The backend did not start: ${(error as Error).message || (error as NodeJS.ErrnoException).code}`);
    process.exitCode = 1;
}
