import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { type BrowserContext, type BrowserContextOptions, chromium } from '@playwright/test';

import { chromiumOptions } from '../../scripts/lib/chromium';

export interface PhoneOptions extends BrowserContextOptions {
    /** A profile to start from. It is copied, and stays as it is. */
    startingProfile?: string;
}

export const PHONE = { viewport: { width: 390, height: 844 }, deviceScaleFactor: 2, hasTouch: true, isMobile: true } satisfies BrowserContextOptions;

export function appUrl(): string {
    if (!process.env.E2E_URL) throw new Error('Set E2E_URL to the address of a running app.');
    return process.env.E2E_URL;
}

export const scratchFolder = (): Promise<string> => mkdtemp(join(tmpdir(), 'facing-page-profile-'));

export function launchProfile(profile: string, options: BrowserContextOptions = {}): Promise<BrowserContext> {
    return chromium.launchPersistentContext(profile, { ...chromiumOptions(), ...PHONE, baseURL: appUrl(), locale: 'en-US', ...options });
}

/** Chromium at a phone's size. Its profile is on disk, since a private window has no room for a pack. */
export async function launchPhone({ startingProfile, ...options }: PhoneOptions = {}): Promise<{ context: BrowserContext; close(): Promise<void> }> {
    const profile = await scratchFolder();
    if (startingProfile) await cp(startingProfile, profile, { recursive: true });
    const context = await launchProfile(profile, options);
    return { context, close: () => context.close().finally(() => rm(profile, { recursive: true, force: true, maxRetries: 3 })) };
}
