import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.facingpage.translator';
const NEAR_BLACK = '#161616';

/** Libraries and the template ask for these. The system pickers need none of them. */
const UNUSED_PERMISSIONS = [
    'ACCESS_WIFI_STATE',
    'DOWNLOAD_WITHOUT_NOTIFICATION',
    'READ_EXTERNAL_STORAGE',
    'READ_MEDIA_AUDIO',
    'READ_MEDIA_IMAGES',
    'READ_MEDIA_VIDEO',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    'WAKE_LOCK',
    'WRITE_EXTERNAL_STORAGE',
];

const config: ExpoConfig = {
    name: 'Facing Page',
    slug: 'facing-page',
    scheme: 'facingpage',
    version: '0.1.0',
    icon: './assets/images/icon.png',
    userInterfaceStyle: 'automatic',
    ios: {
        bundleIdentifier: APP_ID,
        supportsTablet: true,
        config: { usesNonExemptEncryption: false },
        // The translator needs over 2 GB. llama.rn's plugin would add these to production builds only.
        entitlements: {
            'com.apple.developer.kernel.extended-virtual-addressing': true,
            'com.apple.developer.kernel.increased-memory-limit': true,
        },
    },
    android: {
        package: APP_ID,
        allowBackup: false,
        adaptiveIcon: { backgroundColor: NEAR_BLACK, foregroundImage: './assets/images/mark.png', monochromeImage: './assets/images/mark.png' },
        blockedPermissions: UNUSED_PERMISSIONS.map(name => `android.permission.${name}`),
    },
    web: { bundler: 'metro', output: 'single', favicon: './assets/images/icon.png' },
    plugins: [
        'expo-router',
        'expo-sqlite',
        'expo-localization',
        'expo-iap',
        ['expo-splash-screen', { image: './assets/images/mark.png', imageWidth: 200, backgroundColor: NEAR_BLACK }],
        // Its backup rules also keep documents and the database out of device-to-device transfer.
        ['expo-secure-store', { faceIDPermission: false }],
        [
            'expo-image-picker',
            {
                cameraPermission: 'Facing Page uses the camera to photograph pages that you want translated.',
                photosPermission: 'Facing Page opens the pictures that you choose, to translate them on this device.',
                microphonePermission: false,
            },
        ],
        // llama.rn has no 32-bit build.
        ['expo-build-properties', { android: { buildArchs: ['arm64-v8a', 'x86_64'] } }],
        ['llama.rn', { enableEntitlements: false, enableOpenCLAndHexagon: false }],
        './plugins/with-llama-from-source.ts',
        './plugins/with-sharing.ts',
        './plugins/with-screen-shortcut.ts',
        './plugins/with-safari-extension.ts',
        '@config-plugins/react-native-blob-util',
        '@config-plugins/react-native-pdf',
    ],
};

export default config;
