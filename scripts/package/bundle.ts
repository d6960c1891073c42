import { cp, readdir, readFile, writeFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';

import { build, type Metafile, type Plugin } from 'esbuild';

import { COPIED_RUNTIMES } from './copies';
import { manifestOf } from './installed';

/** By their names under dist/, which `bin` in package.json points to. */
const COMMANDS = { translate: 'packages/cli/src/translate.ts', 'check-packs': 'packages/cli/src/check-packs.ts', backend: 'api/src/main.ts' };
/** Started by its path, from beside the bundle. */
const WORKER = 'packages/node-host/src/vision/session-worker.mjs';
/** The CommonJS libraries in the bundle need a `require`. */
const PREAMBLE = `#!/usr/bin/env node
import { createRequire as createBundleRequire } from 'node:module';
const require = createBundleRequire(import.meta.url);`;

/**
 * In a split bundle, `import()` of a CommonJS library gives only a default export. A module that exports `then` decides what its import
 * resolves to, so one stands between and hands over the library's whole namespace.
 */
const wholeNamespaces: Plugin = {
    name: 'whole-namespaces',
    setup({ onResolve, onLoad, resolve }) {
        onResolve({ filter: /^[@a-z]/ }, async ({ kind, path, resolveDir }) => {
            if (kind !== 'dynamic-import') return undefined;
            const found = await resolve(path, { kind: 'import-statement', resolveDir });
            return found.external || found.errors.length > 0 ? undefined : { namespace: 'whole', path, pluginData: found.path };
        });
        onLoad({ filter: /./, namespace: 'whole' }, ({ pluginData: file }) => ({
            contents: `import * as library from ${JSON.stringify(file)}; export const then = resolve => resolve(library);`,
            resolveDir: dirname(file),
        }));
    },
};

async function noticeOf(folder: string): Promise<string> {
    const { name, version, license = '' } = manifestOf(folder);
    const files = (await readdir(folder, { withFileTypes: true })).filter(file => file.isFile() && /^(licen[cs]e|copying|notice)/i.test(file.name));
    const texts = await Promise.all(files.map(file => readFile(join(folder, file.name), 'utf8')));
    return [`===== ${name} ${version} ${license}`, ...texts].join('\n\n');
}

function bundledPackages({ inputs }: Metafile): string[] {
    const folders = Object.keys(inputs).flatMap(path => /^(?:.*\/)?node_modules\/(?:@[^/]+\/)?[^/]+/.exec(path)?.[0] ?? []);
    return [...new Set(folders.filter(folder => !folder.startsWith('(disabled)')))].sort();
}

/** Bundles everything but the root's `dependencies`, which hold native code or read files of their own, and the copied runtimes. */
export async function bundleCommands(workspace: string, dist: string): Promise<void> {
    const { metafile } = await build({
        absWorkingDir: workspace,
        entryPoints: COMMANDS,
        outdir: dist,
        bundle: true,
        // Dictionaries and writers stay behind their dynamic imports.
        splitting: true,
        format: 'esm',
        platform: 'node',
        target: 'node20',
        charset: 'utf8',
        external: [...Object.keys(manifestOf(workspace).dependencies ?? {}), ...Object.keys(COPIED_RUNTIMES)],
        banner: { js: PREAMBLE },
        plugins: [wholeNamespaces],
        metafile: true,
        logLevel: 'error',
    });
    await cp(join(workspace, WORKER), join(dist, basename(WORKER)));
    const notices = await Promise.all(bundledPackages(metafile).map(folder => noticeOf(join(workspace, folder))));
    await writeFile(join(dist, 'LICENSES.txt'), notices.join('\n\n'));
}
