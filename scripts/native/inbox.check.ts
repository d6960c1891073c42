import { describe, expect, it } from 'vitest';

import { androidManifest, IOS_APP, linkedPackages, packageFile, parseXml, prebuiltFile, prebuiltPlist, type XmlElement } from './project';

const APP_ID = 'app.facingpage.translator';
const GROUPS = 'com.apple.security.application-groups';

it.each(['android', 'ios'] as const)('links the share receiver on %s', platform => {
    expect(linkedPackages(platform).has('expo-share-intent')).toBe(true);
});

describe('on iOS', () => {
    function projectObject(head: string): string {
        return new RegExp(`^\\t\\t${head} = \\{$[^]*?^\\t\\t\\};$`, 'm').exec(prebuiltFile(`${IOS_APP}.xcodeproj/project.pbxproj`))![0];
    }

    function phasesOf(target: string): string {
        const project = prebuiltFile(`${IOS_APP}.xcodeproj/project.pbxproj`);
        const [, id] = new RegExp(`(\\w+) /\\* "?${target}"? \\*/ = \\{\\s+isa = PBXNativeTarget`).exec(project)!;
        const [, phases] = /buildPhases = \(([^]*?)\);/.exec(projectObject(`${id} .*`))!;
        return Array.from(phases.matchAll(/^\s+(\w+) /gm), ([, phase]) => projectObject(`${phase} .*`)).join('\n');
    }

    it('the app embeds the share extension, and the two have one app group', () => {
        expect(phasesOf('FacingPage')).toContain('ShareExtension.appex');
        expect(phasesOf('ShareExtension')).toContain('ShareViewController.swift');
        for (const path of [`${IOS_APP}/FacingPage.entitlements`, 'ios/ShareExtension/ShareExtension.entitlements']) {
            expect(prebuiltPlist(path)[GROUPS]).toEqual([`group.${APP_ID}`]);
        }
        expect(prebuiltPlist(`${IOS_APP}/Info.plist`).AppGroupIdentifier).toBe(`group.${APP_ID}`);
    });

    it('the share sheet offers the app for pictures, files and text', () => {
        expect(prebuiltPlist('ios/ShareExtension/ShareExtension-Info.plist')).toHaveProperty('NSExtension.NSExtensionAttributes.NSExtensionActivationRule', {
            NSExtensionActivationSupportsImageWithMaxCount: 100,
            NSExtensionActivationSupportsFileWithMaxCount: 20,
            NSExtensionActivationSupportsText: true,
        });
    });

    it('the share receiver has our patch', () => {
        expect(packageFile('expo-share-intent/ios/ExpoShareIntentModule.swift')).toContain('AsyncFunction("readShare")');
        expect(prebuiltFile('ios/ShareExtension/ShareViewController.swift').match(/await Task\.detached/g)).toHaveLength(3);
    });

    it('"Open with" hands over a copy of each supported type', () => {
        const info: XmlElement = prebuiltPlist(`${IOS_APP}/Info.plist`);
        const imported: XmlElement[] = info.UTImportedTypeDeclarations;
        expect(info.LSSupportsOpeningDocumentsInPlace).toBe(false);
        expect(imported.flatMap(type => type.UTTypeTagSpecification['public.filename-extension'])).toEqual(['djvu', 'djv', 'fb2', 'cbz']);
        expect(info.CFBundleDocumentTypes[0].LSItemContentTypes).toEqual(
            expect.arrayContaining(['public.image', 'com.adobe.pdf', 'org.idpf.epub-container', ...imported.map(type => type.UTTypeIdentifier)]),
        );
    });

    it("the App Intent is compiled into the app's own target, and signals by the app's scheme", () => {
        expect(phasesOf('FacingPage')).toContain('TranslateScreenIntent.swift in Sources');
        expect(phasesOf('ShareExtension')).not.toContain('TranslateScreenIntent');
        expect(prebuiltFile(`${IOS_APP}/TranslateScreenIntent.swift`)).toContain('"facingpage://inbox"');
    });
});

describe('on Android', () => {
    const source = (path: string): string => prebuiltFile(`android/app/src/main/${path}`);

    function component(tag: 'activity' | 'service', name: string): XmlElement {
        const found = androidManifest().application[0][tag].filter((element: XmlElement) => element['android:name'] === name);
        expect(found).toHaveLength(1);
        return found[0];
    }

    function valuesOf(action: string, attribute: string): string[] {
        const filters: XmlElement[] = component('activity', '.MainActivity')['intent-filter'];
        const chosen = filters.filter(filter => filter.action[0]['android:name'] === `android.intent.action.${action}`);
        return chosen.flatMap(filter => filter.data).flatMap(data => data[attribute] ?? []);
    }

    it('the one main activity takes shares of one file or many, and "Open with" by content address only', () => {
        expect(component('activity', '.MainActivity')['android:launchMode']).toBe('singleTask');
        for (const action of ['SEND', 'SEND_MULTIPLE']) expect(valuesOf(action, 'android:mimeType')).toEqual(['*/*']);
        expect(valuesOf('VIEW', 'android:mimeType')).toEqual(expect.arrayContaining(['image/*', 'application/pdf', 'application/vnd.comicbook+zip']));
        expect(valuesOf('VIEW', 'android:scheme')).toContain('content');
        expect(valuesOf('VIEW', 'android:scheme')).not.toContain('file');
    });

    it('the share receiver has our patch', () => {
        const module = packageFile('expo-share-intent/android/src/main/java/expo/modules/shareintent/ExpoShareIntentModule.kt');
        expect(module).toContain('AsyncFunction("takeShares")');
        expect(module).not.toContain('OnNewIntent');
    });

    it('only the system can reach the tile', () => {
        expect(component('service', '.ScreenCaptureTile')).toMatchObject({
            'android:exported': 'true',
            'android:permission': 'android.permission.BIND_QUICK_SETTINGS_TILE',
            'intent-filter': [{ action: [{ 'android:name': 'android.service.quicksettings.action.QS_TILE' }] }],
        });
    });

    it('the capture runs in a private task and a private projection service', () => {
        expect(component('activity', '.ScreenCaptureActivity')).toMatchObject({ 'android:exported': 'false', 'android:taskAffinity': '' });
        expect(component('service', '.ScreenCaptureService')).toMatchObject({
            'android:exported': 'false',
            'android:foregroundServiceType': 'mediaProjection',
        });
    });

    it('the launcher shortcut starts the capture', () => {
        expect(component('activity', '.MainActivity')['meta-data']).toContainEqual({
            'android:name': 'android.app.shortcuts',
            'android:resource': '@xml/shortcuts',
        });
        expect(parseXml(source('res/xml/shortcuts.xml')).shortcuts[0].shortcut[0].intent).toMatchObject([
            { 'android:targetPackage': APP_ID, 'android:targetClass': `${APP_ID}.ScreenCaptureActivity` },
        ]);
    });

    it('has each class and resource that the manifest names', () => {
        for (const name of ['ScreenCaptureActivity', 'ScreenCaptureService', 'ScreenCaptureTile']) {
            expect(source(`java/${APP_ID.replaceAll('.', '/')}/${name}.kt`)).toMatch(new RegExp(`^package ${APP_ID}$[^]*^class ${name} `, 'm'));
        }
        for (const folder of ['values', 'values-es', 'values-pt']) expect(source(`res/${folder}/shortcut_strings.xml`)).toContain('name="translate_screen"');
        expect(parseXml(source('res/drawable/translate_screen.xml')).vector).toHaveLength(1);
    });
});
