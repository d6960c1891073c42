import { execFileSync } from 'node:child_process';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join, parse } from 'node:path';
import { fileURLToPath } from 'node:url';
import { runInNewContext } from 'node:vm';

import { build, type Plugin } from 'esbuild';

import { CACHE, MOBILE, ROOT } from '../../lib/paths';

export interface Program {
    entry: URL;
    /** Set as globals before it. */
    constants: Record<string, unknown>;
    /** How many outcomes it prints. One named `main` is always the last. */
    outcomes?: number;
    /** As a release does. On a large script it takes far longer than the run. */
    optimize?: boolean;
}

export interface Outcome {
    name: string;
    ms: number;
    result?: unknown;
    error?: string;
}

const BUILDS: Record<string, string> = { 'linux x64': 'linux64-bin', 'darwin x64': 'osx-bin', 'darwin arm64': 'osx-bin' };
const BUILD = BUILDS[`${process.platform} ${process.arch}`];
export const HERMES = BUILD && join(ROOT, 'node_modules/hermes-engine-cli', BUILD, 'hermes');

/** An ONNX file with one input, one output and nothing between. A recording answers for the real graph. */
export const EMPTY_GRAPH = Buffer.from('3a0a5a030a017862030a0179', 'hex');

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

/** This compiler takes many minutes to optimize the language detector's table as a literal. */
const tableAsJson: Plugin = {
    name: 'table-as-json',
    setup: bundler =>
        bundler.onLoad({ filter: /eld.src.ngrams/ }, async ({ path }) => ({
            contents: `export const ngramsData = JSON.parse(${JSON.stringify(JSON.stringify((await import(path)).ngramsData))});`,
        })),
};

async function bundle(entry: URL): Promise<string> {
    const { outputFiles } = await build({
        entryPoints: [fileURLToPath(entry)],
        bundle: true,
        write: false,
        format: 'iife',
        minifyWhitespace: true,
        platform: 'browser',
        target: 'es2022',
        conditions: ['react-native'],
        mainFields: ['react-native', 'browser', 'main'],
        plugins: [nativeTwins, tableAsJson],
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

export async function runOnHermes({ entry, constants, outcomes = 1, optimize }: Program): Promise<Outcome[]> {
    const declarations = Object.entries(constants).map(([name, value]) => `var ${name} = ${JSON.stringify(value)};\n`);
    const script = declarations.join('') + (await bundle(entry));
    const path = join(CACHE, `hermes-${parse(entry.pathname).name}.js`);
    await mkdir(CACHE, { recursive: true });
    await writeFile(path, `var LOWERED_PATTERNS = ${JSON.stringify(await patternsBuiltBy(script, outcomes))}; ${script}`);
    execFileSync(`${HERMES}c`, ['-w', optimize ? '-O' : '-O0', '-emit-binary', '-out', `${path}.hbc`, path]);
    const output = execFileSync(HERMES, [`${path}.hbc`], { encoding: 'utf8', maxBuffer: Infinity });
    return output
        .trim()
        .split('\n')
        .map(line => JSON.parse(line));
}
