import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, realpathSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { type ConfigPlugin, withDangerousMod, withPlugins } from 'expo/config-plugins';

function buildExtension(projectRoot: string): void {
    const extension = realpathSync(join(projectRoot, 'node_modules/@facing/extension'));
    const assets = join(projectRoot, 'targets/safari/assets');
    const output = mkdtempSync(join(tmpdir(), 'facing-page-extension-'));
    try {
        const env = { ...process.env, EXTENSION_OUTPUT: output };
        execFileSync(process.execPath, ['node_modules/wxt/bin/wxt.mjs', 'build', '--browser', 'safari'], { cwd: extension, env, stdio: 'pipe' });
        rmSync(assets, { recursive: true, force: true });
        cpSync(join(output, 'safari-mv2'), assets, { recursive: true });
    } finally {
        rmSync(output, { recursive: true, force: true });
    }
}

/** Adds the Safari target. Its folders are registered when the Xcode project is written, so the extension is built before that. */
const withSafariExtension: ConfigPlugin = config =>
    withDangerousMod(withPlugins(config, ['@bacons/apple-targets']), [
        'ios',
        mod => {
            buildExtension(mod.modRequest.projectRoot);
            return mod;
        },
    ]);

export default withSafariExtension;
