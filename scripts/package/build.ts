// Builds dist/, the backend and the command line for plain Node. npm runs it for `npm pack` and for an install from a git URL.
import { existsSync } from 'node:fs';
import { cp, mkdtemp, realpath, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';

import { ROOT } from '../lib/paths';
import { run } from '../lib/run';
import { bundleCommands } from './bundle';
import { copyFonts, copyRuntimes } from './copies';

const DIST = join(ROOT, 'dist');

async function build(workspace: string): Promise<void> {
    await rm(DIST, { recursive: true, force: true });
    await Promise.all([bundleCommands(workspace, DIST), copyRuntimes(workspace, DIST), copyFonts(workspace, DIST)]);
}

/** npm's clone has only the root's dependencies. The commands' own, as the lockfile has them, go into a copy of it. */
async function buildFromClone(): Promise<void> {
    const workspace = await realpath(await mkdtemp(join(tmpdir(), 'facing-page-build-')));
    try {
        await cp(ROOT, workspace, { recursive: true, filter: path => !['.git', 'dist', 'node_modules'].includes(basename(path)) });
        const only = ['--prod', '--ignore-scripts', '--filter-prod', '@facing/cli...'];
        // `npm install --global` passes its settings down.
        await run('npm', ['run', '-s', 'setup', '--', ...only], { cwd: workspace, env: { npm_config_global: 'false', npm_config_location: 'project' } });
        await build(workspace);
    } finally {
        await rm(workspace, { recursive: true, force: true });
    }
}

if (existsSync(join(ROOT, 'packages/cli/node_modules'))) await build(ROOT);
// npm runs this twice in its clone.
else if (!existsSync(DIST)) await buildFromClone();
