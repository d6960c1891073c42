import { execFileSync } from 'node:child_process';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { runInNewContext } from 'node:vm';

import { build, type Plugin } from 'esbuild';

import { CACHE, MOBILE, ROOT } from '../../lib/paths';
import { freeze, type Tape } from './tape';
import type { Inputs } from './workloads';

export interface Outcome {
    name: string;
    ms: number;
    result?: unknown;
    error?: string;
}

const BUILDS: Record<string, string> = { 'linux x64': 'linux64-bin', 'darwin x64': 'osx-bin', 'darwin arm64': 'osx-bin' };
const BUILD = BUILDS[`${process.platform} ${process.arch}`];
export const HERMES = BUILD && join(ROOT, 'node_modules/hermes-engine-cli', BUILD, 'hermes');

const fromMobile = createRequire(join(MOBILE, 'package.json'));

/** With the app's own Babel preset, set for the older Hermes. */
function lower(code: string): string {
    const options = { enableBabelRuntime: false, reanimated: false, worklets: false, unstable_transformProfile: 'hermes-v0' };
    return fromMobile('@babel/core').transformSync(code, {
        filename: 'bundle.js',
        configFile: false,
        babelrc: false,
        sourceType: 'script',
        compact: true,
        caller: { name: 'metro', platform: 'android', engine: 'hermes', isDev: false },
        presets: [[fromMobile.resolve('babel-preset-expo'), options]],
    }).code;
}

/** Metro follows this package's "react-native" map of files, where esbuild knows only its "browser" one. */
const nativeTwins: Plugin = {
    name: 'native-twins',
    setup: bundler =>
        bundler.onLoad({ filter: /@exodus.*\.browser\.js$/ }, async ({ path }) => ({ contents: await readFile(path.replace(/browser\.js$/, 'native.js')) })),
};

async function bundle(): Promise<string> {
    const { outputFiles } = await build({
        entryPoints: [join(import.meta.dirname, 'main.ts')],
        bundle: true,
        write: false,
        format: 'iife',
        minifyWhitespace: true,
        platform: 'browser',
        target: 'es2022',
        conditions: ['react-native'],
        mainFields: ['react-native', 'browser', 'main'],
        plugins: [nativeTwins],
        define: { global: 'globalThis' },
    });
    return lower(outputFiles[0].text);
}

/** Runs the script on Node once, to learn which patterns it builds. */
async function patternsBuiltBy(script: string, workloadCount: number): Promise<Record<string, [string, string]>> {
    const keys = new Set<string>();
    await new Promise<void>(done => {
        let printed = 0;
        const print = (line: string): unknown => (++printed === workloadCount || line.startsWith('{"name":"main"')) && done();
        runInNewContext(script, { print, setTimeout, clearTimeout, setImmediate, LOWERED_PATTERNS: {}, onUnknownPattern: (key: string) => keys.add(key) });
    });
    return Object.fromEntries(
        Array.from(keys, key => {
            const cut = key.lastIndexOf('/');
            const { source, flags } = runInNewContext(lower(`${new RegExp(key.slice(1, cut), key.slice(cut + 1))};`));
            return [key, [source, flags]];
        }),
    );
}

export async function runOnHermes(inputs: Inputs, tape: Tape, workloadCount: number): Promise<Outcome[]> {
    const script = `var FROZEN_INPUTS = ${JSON.stringify(freeze(inputs))}, TAPE = ${JSON.stringify(tape)};\n${await bundle()}`;
    const path = join(CACHE, 'hermes.js');
    await mkdir(CACHE, { recursive: true });
    await writeFile(path, `var LOWERED_PATTERNS = ${JSON.stringify(await patternsBuiltBy(script, workloadCount))}; ${script}`);
    // Optimizing so large a script takes far longer than running it.
    execFileSync(`${HERMES}c`, ['-w', '-O0', '-emit-binary', '-out', `${path}.hbc`, path]);
    const output = execFileSync(HERMES, [`${path}.hbc`], { encoding: 'utf8', maxBuffer: Infinity });
    return output
        .trim()
        .split('\n')
        .map(line => JSON.parse(line));
}
