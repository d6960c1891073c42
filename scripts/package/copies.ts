import { cp } from 'node:fs/promises';
import { join, relative, sep } from 'node:path';

import { FONT_FOLDERS } from '../../packages/node-host/src/fonts';
import { installedFolder, manifestOf } from './installed';

const HOST = 'packages/node-host';
const UNUSED_EVERYWHERE = /^node_modules$|\.(?:map|d\.[cm]?ts)$/;

interface Trimming {
    files?: RegExp;
    dependencies?: string[];
}

/**
 * As dependencies, these would run install scripts that fetch CUDA from NuGet and llama.cpp from GitHub, and bring builds for graphics cards
 * that the product never uses. So the package holds copies, less what is named here.
 */
export const COPIED_RUNTIMES: Record<string, Trimming> = {
    // The Windows builds are larger than all others together.
    'onnxruntime-node': { files: process.platform === 'win32' ? /^script$/ : /^script$|\/win32$/, dependencies: ['adm-zip', 'global-agent'] },
    // It is never compiled. Its processor builds are the root's `optionalDependencies`.
    'node-llama-cpp': { files: /^templates$|\.bundle$/, dependencies: ['cmake-js', 'node-addon-api'] },
};

/** Copies a package with all that it depends on. `above` holds the copies that Node would find from `target`, by name. */
async function copyPackage(source: string, target: string, above: Map<string, string>, trimming: Trimming = {}): Promise<void> {
    const isUsed = (path: string): boolean => !UNUSED_EVERYWHERE.test(path) && !trimming.files?.test(path);
    await cp(source, target, { recursive: true, filter: path => isUsed(relative(source, path).replaceAll(sep, '/')) });

    const needed = Object.keys(manifestOf(source).dependencies ?? {})
        .filter(name => !trimming.dependencies?.includes(name))
        .map((name): [string, string] => [name, installedFolder(name, source)])
        .filter(([name, folder]) => above.get(name) !== folder);
    const visible = new Map([...above, ...needed]);
    await Promise.all(needed.map(([name, folder]) => copyPackage(folder, join(target, 'node_modules', name), visible)));
}

export async function copyRuntimes(workspace: string, dist: string): Promise<void> {
    for (const [name, trimming] of Object.entries(COPIED_RUNTIMES)) {
        await copyPackage(installedFolder(name, join(workspace, HOST)), join(dist, 'node_modules', name), new Map(), trimming);
    }
}

/** Only the faces in use: each font package holds nine weights. */
export async function copyFonts(workspace: string, dist: string): Promise<void> {
    for (const [face, folder] of Object.entries(FONT_FOLDERS)) {
        for (const file of [`${folder}/${face}.ttf`, `${folder}/../LICENSE_FONT`]) {
            const path = join('node_modules/@expo-google-fonts', file);
            await cp(join(workspace, HOST, path), join(dist, path));
        }
    }
}
