import { applicationId } from 'expo-application';

import { deliveryOf } from '../door';
import type { DeliveredFile, Delivery } from '../types';
import { shareModule } from './share-module';

/** A work profile's files have the user's number before the provider's name. */
const PROVIDER = /^content:\/\/(?:\d+@)?([\w.-]+)\//;

/** The sender chooses the address but the app reads it, so a path or one of the app's own providers could name a private file. */
function isAnotherApps({ uri }: DeliveredFile): boolean {
    const provider = PROVIDER.exec(uri)?.[1];
    return !!provider && !`${provider}.`.toLowerCase().startsWith(`${applicationId}.`);
}

export async function androidShares(): Promise<Delivery[]> {
    const shares = (await shareModule?.takeShares()) ?? [];
    return shares.map(share => deliveryOf(share.files.every(isAnotherApps) ? share : { refusal: 'out-of-reach' }));
}
