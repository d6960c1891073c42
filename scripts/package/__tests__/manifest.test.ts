import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { expect, it } from 'vitest';

import { ROOT } from '../../lib/paths';
import { installedFolder, manifestOf } from '../installed';

const root = manifestOf(ROOT);
const workspaces = ['api', ...readdirSync(join(ROOT, 'packages')).map(name => `packages/${name}`)].map(folder => manifestOf(join(ROOT, folder)));

it.each(Object.entries(root.dependencies))('the package asks for %s as the workspaces that use it do', (name, range) => {
    expect(new Set(workspaces.flatMap(({ dependencies }) => dependencies[name] ?? []))).toEqual(new Set([range]));
});

it("the package asks for node-llama-cpp's own processor builds", () => {
    const { optionalDependencies } = manifestOf(installedFolder('node-llama-cpp', join(ROOT, 'packages/node-host')));
    const builds = Object.entries(optionalDependencies).filter(([name]) => !/cuda|vulkan|armv7l|riscv64/.test(name));
    expect(root.optionalDependencies).toEqual(Object.fromEntries(builds));
});

it('npm can install the root, as it does to build from a git URL', () => {
    expect(JSON.stringify([root.dependencies, root.devDependencies])).not.toContain('workspace:');
});
