import { execFile } from 'node:child_process';
import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { Fault } from '@facing/contract';

const [SOURCE, RESULT] = ['source.heic', 'upright'];
const CONVERTER: [string, string[]] =
    process.platform === 'darwin'
        ? ['sips', ['-s', 'format', 'jpeg', SOURCE, '--out', `${RESULT}.jpg`]]
        : ['heif-convert', ['-q', '95', SOURCE, `${RESULT}.jpg`]];

/** A HEIC picture as JPEG, by the system's converter. */
export async function convertHeic(bytes: Uint8Array): Promise<Uint8Array> {
    const folder = await mkdtemp(join(tmpdir(), 'facing-heic-'));
    try {
        await writeFile(join(folder, SOURCE), bytes);
        await promisify(execFile)(...CONVERTER, { cwd: folder }).catch((error: NodeJS.ErrnoException) => {
            throw error.code === 'ENOENT'
                ? new Fault('FILE_UNSUPPORTED', 'Reading HEIC needs the heif-convert command, from libheif. Install it, or save the picture as JPEG.')
                : new Fault('FILE_CORRUPT', 'The HEIC picture could not be decoded.');
        });
        // A file that holds several pictures gives numbered results.
        const [first] = (await readdir(folder)).filter(name => name.startsWith(RESULT)).sort((a, b) => a.length - b.length || a.localeCompare(b));
        return await readFile(join(folder, first));
    } finally {
        await rm(folder, { recursive: true, force: true });
    }
}
