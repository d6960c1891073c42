import { type ChildProcess, execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { vi } from 'vitest';

export const PATIENCE = { timeout: 100_000, interval: 200 };

export async function serve(listener: RequestListener) {
    const server = createServer(listener).listen(0, '127.0.0.1');
    await once(server, 'listening');
    const { port } = server.address() as AddressInfo;
    return { port, url: `http://127.0.0.1:${port}`, close: () => new Promise(resolve => server.close(resolve).closeAllConnections()) };
}

export async function freePort() {
    const { port, close } = await serve(() => undefined);
    await close();
    return port;
}

export async function stop(child: ChildProcess, signal: NodeJS.Signals = 'SIGKILL') {
    if (child.exitCode === null && child.signalCode === null && child.kill(signal)) await once(child, 'exit');
}

/** A PostgreSQL server of the test's own, which will not run as root. */
export async function startPostgres() {
    const tool = (name: string) => join(execFileSync('pg_config', ['--bindir'], { encoding: 'utf8' }).trim(), name);
    const idOf = (kind: string) => Number(execFileSync('id', [kind, 'nobody'], { encoding: 'utf8' }));
    const user = process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : undefined;
    const folder = mkdtempSync(join(tmpdir(), 'facing-postgres-'));
    if (user) chownSync(folder, user.uid, user.gid);
    const options = { ...user, cwd: folder, stdio: 'ignore' as const };
    execFileSync(tool('initdb'), ['-D', 'data', '-U', 'facing', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync'], options);
    const port = String(await freePort());
    const server = spawn(tool('postgres'), ['-D', 'data', '-h', '127.0.0.1', '-p', port, '-k', '', '-F'], options);
    const url = `postgres://facing@127.0.0.1:${port}/postgres`;
    await vi.waitFor(() => execFileSync(tool('pg_isready'), ['-d', url]), PATIENCE);
    return {
        url,
        dump: () => execFileSync(tool('pg_dump'), [url], { encoding: 'utf8' }),
        async close() {
            await stop(server, 'SIGINT');
            rmSync(folder, { recursive: true, force: true });
        },
    };
}

/** The backend as `pnpm api` starts it. */
export async function startInstance(environment: Record<string, string>) {
    const main = join(import.meta.dirname, '../../main.ts');
    const child = spawn(process.execPath, ['--import', 'tsx', main, '--port', '0'], { env: { PATH: process.env.PATH, ...environment } });
    let log = '';
    for (const stream of [child.stdout, child.stderr]) stream.on('data', chunk => (log += chunk));
    await vi.waitUntil(() => /listening at/.test(log) || child.exitCode !== null, PATIENCE);
    const url = /listening at (http:[^"]+)/.exec(log)?.[1];
    if (!url) throw new Error(log);
    return { url, log: () => log, kill: () => stop(child) };
}
