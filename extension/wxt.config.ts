import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import sharp from 'sharp';
import { defineConfig } from 'wxt';

const APP_ICON = '../mobile/assets/images/icon.png';
const ICON_SIDES = [16, 32, 48, 96, 128];
const ICONS = Object.fromEntries(ICON_SIDES.map(side => [side, `icons/${side}.png`]));

/** Mozilla asks every add-on to state what it collects, which these versions are the first to read. */
const FIREFOX = {
    gecko: { id: 'capture@facingpage.app', strict_min_version: '140.0', data_collection_permissions: { required: ['none'] } },
    gecko_android: { strict_min_version: '142.0' },
};

export default defineConfig({
    srcDir: 'src',
    outDir: process.env.EXTENSION_OUTPUT ?? '.output',
    imports: false,
    zip: { name: 'facing-page-capture', zipSources: false },
    vite: () => ({ build: { target: ['chrome120', 'firefox140', 'safari16.4'] } }),
    manifest: ({ browser }) => ({
        name: '__MSG_name__',
        description: '__MSG_description__',
        default_locale: 'en',
        icons: ICONS,
        action: { default_title: '__MSG_action__', default_icon: ICONS },
        permissions: ['activeTab', 'scripting', ...(browser === 'safari' ? ['nativeMessaging'] : [])],
        ...(browser === 'firefox' && { browser_specific_settings: FIREFOX }),
    }),
    hooks: {
        'build:publicAssets': async ({ config }, files) => {
            await mkdir(join(config.wxtDir, 'icons'), { recursive: true });
            for (const side of ICON_SIDES) {
                const absoluteSrc = join(config.wxtDir, ICONS[side]);
                await sharp(join(config.root, APP_ICON)).resize(side).toFile(absoluteSrc);
                files.push({ absoluteSrc, relativeDest: ICONS[side] });
            }
        },
    },
});
