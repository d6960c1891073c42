import { randomUUID } from 'expo-crypto';

import type { Delivery } from './types';

const handedIn: Delivery[] = [];
let listener: (() => void) | null = null;

/** For what cannot be found a second time. */
export function deliveryOf(content: Partial<Delivery>): Delivery {
    return { key: randomUUID(), sentAt: Date.now(), kind: 'share', files: [], ...content };
}

/** Says that something may have arrived. Before anyone listens, it waits. */
export function knock(content?: Partial<Delivery>): void {
    if (content) handedIn.push(deliveryOf(content));
    listener?.();
}

export function onKnock(next: (() => void) | null): void {
    listener = next;
}

export function takeHandedIn(): Delivery[] {
    return handedIn.splice(0);
}
