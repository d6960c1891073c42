import { AppState } from 'react-native';

import { prepareDevice } from '@/shared/device';
import { speak } from '@/shared/i18n';
import { usePreferences } from '@/shared/preferences';

import { sweepOrphanFiles } from '@/entities/document';
import { tick, useEntitlement } from '@/entities/entitlement';
import { followStore } from '@/features/purchase-plan';
import { startJobs } from '@/features/translate-document';

/** How soon a screen notices midnight or the end of the pass. Decisions read the clock themselves. */
const TICK_MS = 30_000;

/** Everything that must be ready before the first screen. If it fails, it may be called again. */
export async function startApp(): Promise<void> {
    await Promise.all([usePreferences.load(), useEntitlement.load()]);
    speak(usePreferences.getState().interfaceLanguage);
    await prepareDevice();
    await sweepOrphanFiles();
    await Promise.all([startJobs(), followStore()]);

    usePreferences.subscribe((now, before) => now.interfaceLanguage !== before.interfaceLanguage && speak(now.interfaceLanguage));
    tick();
}

/** Keeps the screens in step with the clock. Gives a function that ends this. */
export function followClock(): () => void {
    const timer = setInterval(tick, TICK_MS);
    const listener = AppState.addEventListener('change', tick);
    return () => {
        clearInterval(timer);
        listener.remove();
    };
}
