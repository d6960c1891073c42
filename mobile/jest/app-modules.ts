// Import this first in a test of the app's own logic or screens. It replaces the native modules that have no usable mock.
jest.mock('@/shared/device', () => require('./device'));
jest.mock('@/shared/page-renderer', () => ({ PageRendererHost: () => null, PdfOriginalPage: () => null, SHOWS_NATIVE_PDF: false }));
jest.mock('expo-crypto', () => ({
    randomUUID: () => require('node:crypto').randomUUID(),
    digestStringAsync: async () => 'hashed-device-id',
    CryptoDigestAlgorithm: {},
}));
jest.mock('expo-application', () => ({ getAndroidId: () => 'android-id' }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-GB', languageCode: 'en' }] }));
jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: async () => undefined, deactivateKeepAwake: async () => undefined }));
jest.mock('expo-network', () => ({
    NetworkStateType: { CELLULAR: 'CELLULAR' },
    useNetworkState: jest.fn(() => ({ isConnected: true, type: 'WIFI' })),
    addNetworkStateListener: () => ({ remove() {} }),
}));
jest.mock('expo-secure-store', () => {
    const keychain = new Map();
    return {
        getItemAsync: async key => keychain.get(key) ?? null,
        setItemAsync: async (key, value) => void keychain.set(key, value),
        deleteItemAsync: async key => void keychain.delete(key),
    };
});
jest.mock('expo-iap', () => require('./store'));
