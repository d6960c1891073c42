// Compiled here, outside any test's time limit.
import '@/application';

import { renderRouter } from 'expo-router/testing-library';

/** The router's helper fakes timers just before it renders, and whatever the app put on that clock would never run. */
function OnRealTimers({ children }) {
    jest.useRealTimers();
    return children;
}

/** Starts the real routes. */
export function renderApp(initialUrl = '/') {
    return renderRouter('./app', { initialUrl, wrapper: OnRealTimers });
}
