import type { LaunchOptions } from '@playwright/test';

import { which } from './which';

export function findChromium(): string | undefined {
    return process.env.CHROMIUM_PATH ?? which('chromium', 'chromium-browser', 'google-chrome');
}

export function chromiumOptions(): LaunchOptions {
    const executablePath = findChromium();
    if (!executablePath) throw new Error('Chromium was not found. Install it, or set CHROMIUM_PATH.');
    return { executablePath, args: ['--disable-gpu', '--disable-quic', '--disable-background-networking', '--disable-component-update', '--disable-sync'] };
}
