import { takeHandedIn } from './door';
import type { Delivery } from './types';

/** A browser has no share sheet or shortcut, so only the page itself delivers. */
export async function collectDeliveries(): Promise<Delivery[]> {
    return takeHandedIn();
}
