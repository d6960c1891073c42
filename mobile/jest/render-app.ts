import { act, renderRouter } from 'expo-router/testing-library';

// Compiled here, outside any test's time limit.
import '@/application';

/** Starts the real routes. The router's helper fakes timers, which the database and the job runner need to be real. */
export function renderApp(initialUrl = '/') {
    const app = renderRouter('./app', { initialUrl });
    // A task left on the fake clock would stall React's scheduler for good.
    act(() => jest.runOnlyPendingTimers());
    jest.useRealTimers();
    return app;
}
