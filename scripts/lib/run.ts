import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { delimiter, join } from 'node:path';

import { MOBILE, ROOT } from './paths';

export interface RunOptions {
    cwd?: string;
    env?: Record<string, string>;
}

/** Starts a program, which may be one of the workspace's own tools, on this terminal. */
export function launch(command: string, args: string[], { cwd = ROOT, env }: RunOptions = {}): ChildProcess {
    const PATH = [join(cwd, 'node_modules/.bin'), join(ROOT, 'node_modules/.bin'), process.env.PATH].join(delimiter);
    return spawn(command, args, { cwd, env: { ...process.env, PATH, ...env }, stdio: ['ignore', 'inherit', 'inherit'] });
}

export async function run(command: string, args: string[], options?: RunOptions): Promise<void> {
    const [code] = await once(launch(command, args, options), 'exit');
    if (code !== 0) throw new Error(`${command} ${args.join(' ')} failed.`);
}

/** Expo's command line then asks no server and reports nothing. */
export const EXPO: RunOptions = { cwd: MOBILE, env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } };
