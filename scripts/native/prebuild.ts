import { cp, readdir, rm, symlink } from 'node:fs/promises';
import { join } from 'node:path';

import { CACHE, MOBILE } from '../lib/paths';
import { EXPO, run } from '../lib/run';

/** A copy of mobile/ with its native projects, so that a developer's own are left alone. */
export const PREBUILT = join(CACHE, 'prebuild');

const NOT_COPIED = ['node_modules', 'android', 'ios', '.expo'];

export default async function prebuild(): Promise<void> {
    await rm(PREBUILT, { recursive: true, force: true });
    for (const name of await readdir(MOBILE)) if (!NOT_COPIED.includes(name)) await cp(join(MOBILE, name), join(PREBUILT, name), { recursive: true });
    await symlink(join(MOBILE, 'node_modules'), join(PREBUILT, 'node_modules'));
    const template = join(MOBILE, 'node_modules/expo/template.tgz');
    // The Safari target's plugin takes its paths from the working folder.
    await run('expo', ['prebuild', '--no-install', '--template', template], { cwd: PREBUILT, env: { ...EXPO.env, NODE_ENV: 'production' } });
}
