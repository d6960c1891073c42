import { Platform } from 'react-native';
import { Directory, Paths } from 'expo-file-system';

import { takeHandedIn } from './door';
import { androidShares } from './phone/android-shares';
import { DROP_FOLDER, droppedIn } from './phone/drop-folder';
import { iosDeliveries } from './phone/ios-deliveries';
import type { Delivery } from './types';

/** Everything that waits outside the app, oldest first. */
export async function collectDeliveries(): Promise<Delivery[]> {
    const found = [...droppedIn(new Directory(Paths.cache, DROP_FOLDER)), ...(await (Platform.OS === 'ios' ? iosDeliveries() : androidShares()))];
    return [...found, ...takeHandedIn()].sort((a, b) => a.sentAt - b.sentAt);
}
