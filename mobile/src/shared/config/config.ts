import { Platform } from 'react-native';

const onWeb = Platform.OS === 'web';

/** The web build's server passes /api on to the backend. A phone in development reaches it on the developer's machine. */
function defaultBackendUrl(): string {
    if (onWeb) return `${location.origin}/api`;
    return __DEV__ ? `http://${Platform.OS === 'android' ? '10.0.2.2' : '127.0.0.1'}:8787` : '';
}

/** Settings fixed when the app is built. */
export const config = {
    /** "" when the build has no backend. */
    backendUrl: process.env.EXPO_PUBLIC_BACKEND_URL ?? defaultBackendUrl(),
    /** A folder of models with its own manifest, served over HTTP, that takes the place of the model hub. */
    modelMirror: process.env.EXPO_PUBLIC_MODEL_MIRROR,
    /** When false, metro.config.js empties every `stand-ins` and `test-settings` module, so use them only behind this flag. */
    testSettings: onWeb || __DEV__ || process.env.EXPO_PUBLIC_TEST_SETTINGS === '1',
} as const;
