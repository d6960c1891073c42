// What the web build needs beside Metro's bundle. It stays out of mobile/public, which Expo would copy into the phone apps too.
import { createHash } from 'node:crypto';
import { cp, mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { basename, extname, join } from 'node:path';

import { build, type BuildOptions, context, type Plugin } from 'esbuild';

import { MOBILE } from '../lib/paths';

export const WORKER_SOURCES = join(MOBILE, 'src/shared/device/web');

/** The Liberation fonts beside pdf.js's own are GPL, so only these are shipped. */
const PDFJS_FILES = { cmaps: /\.bcmap$/, standard_fonts: /\.pfb$/, wasm: /(jbig2|openjpeg)\.wasm$/ };

const fromMobile = createRequire(join(MOBILE, 'package.json'));

/** `import url from 'file?url'` copies the file, or bundles it if it is a worker, under a name that changes with its content. */
function servedFiles(folder: string): Plugin {
    return {
        name: 'served-files',
        setup(bundler) {
            bundler.onResolve({ filter: /\?url$/ }, async ({ path, resolveDir, kind }) => ({
                ...(await bundler.resolve(path.replace(/\?url$/, ''), { resolveDir, kind })),
                namespace: 'served',
            }));
            bundler.onLoad({ filter: /./, namespace: 'served' }, async ({ path }) => {
                const isSource = extname(path) === '.ts';
                const content = isSource ? await bundleAlone(path, folder) : await readFile(path);
                const hash = createHash('sha256').update(content).digest('hex').slice(0, 12);
                const url = `/workers/${basename(path, extname(path))}-${hash}${isSource ? '.js' : extname(path)}`;
                await mkdir(join(folder, 'workers'), { recursive: true });
                await writeFile(join(folder, url), content, { flag: 'wx' }).catch(error => error.code === 'EEXIST' || Promise.reject(error));
                return { contents: `export default ${JSON.stringify(url)};` };
            });
        },
    };
}

function workerOptions(folder: string): BuildOptions {
    return {
        bundle: true,
        format: 'esm',
        target: 'es2022',
        minifyWhitespace: true,
        minifySyntax: true,
        resolveExtensions: ['.web.ts', '.ts', '.js', '.json'],
        conditions: ['onnxruntime-web-use-extern-wasm'],
        plugins: [servedFiles(folder)],
        logLevel: 'error',
    };
}

export async function bundleAlone(source: string, folder: string): Promise<string> {
    const { outputFiles } = await build({ ...workerOptions(folder), entryPoints: [source], write: false });
    return outputFiles[0].text;
}

export interface Runtime {
    /** Bundles the workers again from their sources as they are now. */
    rebuild(): Promise<unknown>;
    dispose(): Promise<void>;
}

/** Puts pdf.js's data in `folder`, and the workers with their WebAssembly at each rebuild. */
export async function prepareRuntime(folder: string): Promise<Runtime> {
    for (const [name, shipped] of Object.entries(PDFJS_FILES)) {
        const source = join(fromMobile.resolve('pdfjs-dist/package.json'), '..', name);
        await cp(source, join(folder, 'pdfjs', name), { recursive: true, filter: path => path === source || shipped.test(path) });
    }
    const entryPoints = { desk: join(WORKER_SOURCES, 'desk.worker.ts'), engine: join(WORKER_SOURCES, 'engine.worker.ts') };
    return context({ ...workerOptions(folder), entryPoints, outdir: join(folder, 'workers') });
}
