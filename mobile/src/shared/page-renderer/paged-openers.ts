import { createRemoteOpeners } from './bridge/remote-openers';
import { phoneDispatcher } from './phone-dispatcher';
import type { PagedOpenerOptions, PagedOpeners } from './types';

/** Needs `<PageRendererHost />` to be mounted. */
export function createPagedOpeners({ imaging }: PagedOpenerOptions): PagedOpeners {
    return createRemoteOpeners(phoneDispatcher, imaging);
}
