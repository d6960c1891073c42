import { existsSync, readFileSync, realpathSync } from 'node:fs';
import { dirname, join } from 'node:path';

export interface PackageManifest {
    name: string;
    version: string;
    license?: string;
    bin?: Record<string, string>;
    dependencies?: Record<string, string>;
    optionalDependencies?: Record<string, string>;
    devDependencies?: Record<string, string>;
}

export const manifestOf = (folder: string): PackageManifest => JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8'));

/** The folder of the package that code in `from` gets by this name. */
export function installedFolder(name: string, from: string): string {
    const folder = join(from, 'node_modules', name);
    if (existsSync(folder)) return realpathSync(folder);
    if (dirname(from) === from) throw new Error(`${name} is not installed.`);
    return installedFolder(name, dirname(from));
}
