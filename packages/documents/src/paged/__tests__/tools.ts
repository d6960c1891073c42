import { execSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import fc from 'fast-check';

/** Runs a command in a new folder that holds `files`, and returns the file named `out` that it leaves. */
export function runTool(command: string, files: Record<string, Uint8Array | string>) {
    const cwd = mkdtempSync(join(tmpdir(), 'paged-'));
    try {
        for (const [name, content] of Object.entries(files)) writeFileSync(join(cwd, name), content);
        execSync(command, { cwd, stdio: 'pipe' });
        return new Uint8Array(readFileSync(join(cwd, 'out')));
    } finally {
        rmSync(cwd, { recursive: true });
    }
}

export function damagedCopies(bytes: Uint8Array) {
    const place = fc.oneof(fc.nat(Math.min(120, bytes.length - 1)), fc.nat(bytes.length - 1));
    return fc.array(fc.tuple(place, fc.nat(255)), { minLength: 1, maxLength: 4 }).map(changes => {
        const copy = bytes.slice();
        for (const [at, value] of changes) copy[at] = value;
        return copy;
    });
}
