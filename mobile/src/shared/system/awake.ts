import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let holders = 0;

/** Keeps the screen on during `work`, since a phone suspends an app whose screen is off. A browser may refuse, which stops nothing. */
export async function whileAwake<Result>(work: () => Promise<Result>): Promise<Result> {
    const tag = `work-${holders++}`;
    const awake = activateKeepAwakeAsync(tag).catch(() => undefined);
    try {
        return await work();
    } finally {
        void awake.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
    }
}
