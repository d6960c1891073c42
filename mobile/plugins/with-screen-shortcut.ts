import { mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { AndroidConfig, type ConfigPlugin, IOSConfig, withAndroidManifest, withDangerousMod, withPlugins } from 'expo/config-plugins';

const { Manifest, Permissions } = AndroidConfig;

const INTENT_FILE = 'TranslateScreenIntent.swift';
const LABEL = '@string/translate_screen';

const ACTIVITY = {
    $: {
        'android:name': '.ScreenCaptureActivity',
        'android:exported': 'false',
        'android:theme': '@android:style/Theme.Translucent.NoTitleBar',
        // In the app's own task it would bring the app to the front, and capture that.
        'android:taskAffinity': '',
        'android:launchMode': 'singleInstance',
        'android:excludeFromRecents': 'true',
        'android:configChanges': 'keyboard|keyboardHidden|orientation|screenSize|screenLayout|smallestScreenSize|uiMode',
    },
} as const;

const SERVICES = [
    { $: { 'android:name': '.ScreenCaptureService', 'android:exported': 'false', 'android:foregroundServiceType': 'mediaProjection' } },
    {
        $: {
            'android:name': '.ScreenCaptureTile',
            'android:exported': 'true',
            'android:permission': 'android.permission.BIND_QUICK_SETTINGS_TILE',
            'android:label': LABEL,
            'android:icon': '@drawable/translate_screen',
        },
        'intent-filter': [{ action: [{ $: { 'android:name': 'android.service.quicksettings.action.QS_TILE' } }] }],
    },
] as const;

const SHORTCUTS = { $: { 'android:name': 'android.app.shortcuts', 'android:resource': '@xml/shortcuts' } };

type Named = { $: { 'android:name': string } };

/** Prebuild may run again over its own output. */
function merged<Element extends Named>(elements: Element[] = [], added: readonly Named[]): Element[] {
    const others = elements.filter(({ $ }) => !added.some(element => element.$['android:name'] === $['android:name']));
    return [...others, ...(added as Element[])];
}

const withComponents: ConfigPlugin = config =>
    withAndroidManifest(config, mod => {
        const application = Manifest.getMainApplicationOrThrow(mod.modResults);
        const main: Named & { 'meta-data'?: Named[] } = Manifest.getMainActivityOrThrow(mod.modResults);
        main['meta-data'] = merged(main['meta-data'], [SHORTCUTS]);
        application.activity = merged(application.activity, [ACTIVITY]);
        application.service = merged(application.service, SERVICES);
        return mod;
    });

const withKotlin: ConfigPlugin = config =>
    withDangerousMod(config, [
        'android',
        mod => {
            const appPackage = mod.android!.package!;
            for (const [from, to] of Object.entries({ kotlin: join('java', ...appPackage.split('.')), res: 'res' })) {
                const folder = join(mod.modRequest.projectRoot, 'native/android', from);
                for (const name of readdirSync(folder, { recursive: true, encoding: 'utf8' })) {
                    if (!statSync(join(folder, name)).isFile()) continue;
                    const target = join(mod.modRequest.platformProjectRoot, 'app/src/main', to, name);
                    mkdirSync(dirname(target), { recursive: true });
                    writeFileSync(target, readFileSync(join(folder, name), 'utf8').replaceAll('APP_PACKAGE', appPackage));
                }
            }
            return mod;
        },
    ]);

const withAppIntent: ConfigPlugin = config => {
    const source = readFileSync(join(config._internal!.projectRoot, 'native/ios', INTENT_FILE), 'utf8');
    const contents = source.replaceAll('APP_SCHEME', String(config.scheme));
    return IOSConfig.XcodeProjectFile.withBuildSourceFile(config, { filePath: INTENT_FILE, contents, overwrite: true });
};

/** Puts native/ into the projects: an App Intent on iOS, and on Android a capture from a tile or a launcher shortcut. */
const withScreenShortcut: ConfigPlugin = config =>
    withPlugins(config, [
        withAppIntent,
        withKotlin,
        withComponents,
        [Permissions.withPermissions, ['android.permission.FOREGROUND_SERVICE', 'android.permission.FOREGROUND_SERVICE_MEDIA_PROJECTION']],
    ]);

export default withScreenShortcut;
