import { QueryClient } from '@tanstack/react-query';

const UNUSED_MS = 30_000;

/** Most queries read the device, so none waits for a network, and each is refreshed by the write that outdates it. */
export const queryClient = new QueryClient({
    defaultOptions: {
        queries: { networkMode: 'always', staleTime: Infinity, gcTime: UNUSED_MS, retry: false },
        mutations: { networkMode: 'always', gcTime: 0 },
    },
});

export function refresh(...queryKey: unknown[]): void {
    // Invalidating alone would let a first read that began before the write stand.
    void queryClient.cancelQueries({ queryKey }).then(() => queryClient.invalidateQueries({ queryKey }));
}
